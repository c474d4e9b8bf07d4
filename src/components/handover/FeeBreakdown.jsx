import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Divider from "@/components/common/Divider";
import { useFormatters } from "@/hooks/useFormatters";
import { getFeeTotal } from "@/utils/fees";

function BreakdownLine({ label, value, valueVariant = "body" }) {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText color="foregroundMuted">{label}</AppText>
      <AppText variant={valueVariant}>{value}</AppText>
    </View>
  );
}

/** The amounts of `fee` and the dates on which each party marked it. */
export default function FeeBreakdown({ fee }) {
  const { t } = useTranslation();
  const { formatMoney, formatCalendarDate } = useFormatters();

  return (
    <View className="gap-2 rounded-card bg-surface-muted p-4">
      <BreakdownLine label={t("handover.payment.fee")} value={formatMoney(fee.feeKurus)} />
      <BreakdownLine
        label={t("handover.payment.expenses")}
        value={formatMoney(fee.expensesKurus)}
      />
      <Divider />
      <BreakdownLine
        label={t("handover.payment.total")}
        value={formatMoney(getFeeTotal(fee))}
        valueVariant="title"
      />
      {fee.paidAt ? (
        <BreakdownLine
          label={t("handover.payment.paidAt")}
          value={formatCalendarDate(fee.paidAt)}
        />
      ) : null}
      {fee.receivedAt ? (
        <BreakdownLine
          label={t("handover.payment.receivedAt")}
          value={formatCalendarDate(fee.receivedAt)}
        />
      ) : null}
    </View>
  );
}
