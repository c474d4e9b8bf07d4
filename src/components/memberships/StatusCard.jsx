import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";

/** Stands in for the terms on Paywall when there is nothing to buy. */
export default function StatusCard({ icon, tone, title, message, children }) {
  return (
    <Card className="items-center gap-2">
      <IconTile icon={icon} tone={tone} className="mt-1" />
      <AppText variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="mb-1 text-center">
        {message}
      </AppText>
      {children}
    </Card>
  );
}
