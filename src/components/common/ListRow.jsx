import IconTile from "@/components/common/IconTile";
import RowLayout from "@/components/common/RowLayout";
import RowText from "@/components/common/RowText";

/** A row with an icon tile or a `leading` node. The remaining props are those of RowLayout. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  isDestructive = false,
  ...layoutProps
}) {
  return (
    <RowLayout label={subtitle ? `${title}, ${subtitle}` : title} {...layoutProps}>
      {icon ? <IconTile icon={icon} tone={isDestructive ? "accent" : tone} /> : leading}
      <RowText title={title} subtitle={subtitle} color={isDestructive ? "accent" : undefined} />
    </RowLayout>
  );
}
