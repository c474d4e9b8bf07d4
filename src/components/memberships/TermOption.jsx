import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import SelectableCard from "@/components/memberships/SelectableCard";
import { useFormatters } from "@/hooks/useFormatters";
import { formatPrice, getMonthlyPrice } from "@/utils/prices";

export default function TermOption({ product, savingPercent, ...cardProps }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const term = t("memberships.paywall.term", { count: product.termMonths });
  const price = formatPrice(product, formatters);
  const monthlyPrice = t("memberships.paywall.monthlyPrice", {
    price: formatPrice(getMonthlyPrice(product), formatters),
  });

  return (
    <SelectableCard
      label={`${term}, ${price}, ${monthlyPrice}`}
      className="grow basis-2/5"
      {...cardProps}
    >
      <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-1">
        <AppText variant="label">{term}</AppText>
        {savingPercent > 0 ? (
          <Badge
            label={t("memberships.paywall.saving", { percent: savingPercent })}
            tone="success"
          />
        ) : null}
      </View>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </AppText>
      <AppText variant="caption">{monthlyPrice}</AppText>
    </SelectableCard>
  );
}
