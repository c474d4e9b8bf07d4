import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import SelectableCard from "@/components/memberships/SelectableCard";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { formatPrice, getMonthlyPrice } from "@/utils/prices";

/** A tile of half the width or, in a narrow window, a row of the whole width. */
export default function TermOption({ product, savingPercent, ...cardProps }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const term = t("memberships.paywall.term", { count: product.termMonths });
  const price = formatPrice(product, formatters);
  const monthlyPrice = t("memberships.paywall.monthlyPrice", {
    price: formatPrice(getMonthlyPrice(product), formatters),
  });
  const label = `${term}, ${price}, ${monthlyPrice}`;
  const savingBadge =
    savingPercent > 0 ? (
      <Badge label={t("memberships.paywall.saving", { percent: savingPercent })} tone="success" />
    ) : null;

  if (isNarrowWindow) {
    return (
      <SelectableCard label={label} className="w-full" {...cardProps}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold">{term}</AppText>
          <AppText variant="title">{price}</AppText>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption">{monthlyPrice}</AppText>
          {savingBadge}
        </View>
      </SelectableCard>
    );
  }
  return (
    <SelectableCard label={label} className="grow basis-2/5" {...cardProps}>
      <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-1">
        <AppText variant="label">{term}</AppText>
        {savingBadge}
      </View>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </AppText>
      <AppText variant="caption">{monthlyPrice}</AppText>
    </SelectableCard>
  );
}
