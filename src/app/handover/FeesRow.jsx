import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import { useGetFeeSummaryQuery } from "@/store/feesApi";

/** The Profile row that shows the outstanding amounts and opens Fees. */
export default function FeesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { toReceiveKurus = 0, toPayKurus = 0 } = useGetFeeSummaryQuery().currentData ?? {};
  const outstandingAmounts = [
    toReceiveKurus > 0 &&
      t("handover.fees.amountToReceive", { amount: formatMoney(toReceiveKurus) }),
    toPayKurus > 0 && t("handover.fees.amountToPay", { amount: formatMoney(toPayKurus) }),
  ].filter(Boolean);

  return (
    <ListRow
      icon="wallet-outline"
      title={t("handover.fees.title")}
      subtitle={outstandingAmounts.join(" · ") || t("handover.fees.description")}
      onPress={() => navigation.navigate("Fees")}
    />
  );
}
