import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import IconTile from "@/components/common/IconTile";
import SelectionMark from "@/components/common/SelectionMark";
import SelectableCard from "@/components/memberships/SelectableCard";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { ENTITLEMENT_APPEARANCE } from "@/styles/entitlementAppearance";

/** `activeUntil` is set only while the user has `entitlement`. */
export default function ProductOption({ entitlement, activeUntil, isSelected, onPress, disabled }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const name = t(`memberships.products.${entitlement}.name`);
  const description = activeUntil
    ? t("memberships.status.until", { date: formatFullDate(activeUntil) })
    : t(`memberships.products.${entitlement}.benefit`);

  return (
    <SelectableCard
      label={`${name}, ${description}`}
      isSelected={isSelected}
      onPress={onPress}
      disabled={disabled}
      className="flex-row items-center gap-3"
    >
      {isNarrowWindow ? null : <IconTile {...ENTITLEMENT_APPEARANCE[entitlement]} />}
      <View className="flex-1">
        <AppText weight="semibold">{name}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      {activeUntil ? (
        <Badge label={t("memberships.status.active")} tone="success" />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
    </SelectableCard>
  );
}
