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
  numberOfLines,
  isDestructive = false,
  ...layoutProps
}) {
  return (
    <RowLayout label={subtitle ? `${title}, ${subtitle}` : title} {...layoutProps}>
      {icon ? <IconTile icon={icon} tone={isDestructive ? "accent" : tone} /> : leading}
      <RowText
        title={title}
        subtitle={subtitle}
        numberOfLines={numberOfLines}
        color={isDestructive ? "accent" : undefined}
      />
    </RowLayout>
  );
}
