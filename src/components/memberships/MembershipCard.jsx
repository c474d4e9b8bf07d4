import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import PillButton from "@/components/common/PillButton";
import ManageSubscriptionButton from "@/components/memberships/ManageSubscriptionButton";
import { useFormatters } from "@/hooks/useFormatters";
import { ENTITLEMENT_APPEARANCE } from "@/styles/entitlementAppearance";

/** `period` is the entitlement as the API returns it. */
export default function MembershipCard({ entitlement, period, isActive, onSeePrices }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const name = t(`memberships.products.${entitlement}.name`);
  const statusKey = isActive ? "memberships.status.until" : "memberships.status.ended";
  const subtitle = period.expiresAt
    ? t(statusKey, { date: formatFullDate(period.expiresAt) })
    : t(`memberships.products.${entitlement}.benefit`);

  return (
    <Card variant="list">
      <View className="pb-3.5">
        <ListRow
          {...ENTITLEMENT_APPEARANCE[entitlement]}
          title={name}
          subtitle={subtitle}
          trailing={
            isActive ? <Badge label={t("memberships.status.active")} tone="success" /> : null
          }
        />
        {isActive ? (
          <View className="gap-3">
            <AppText variant="caption">{t(`memberships.sources.${period.source}`)}</AppText>
            <ManageSubscriptionButton source={period.source} />
          </View>
        ) : (
          <PillButton
            variant="secondary"
            size="small"
            label={t("memberships.list.seePrices")}
            aria-label={t("memberships.list.seePricesOf", { name })}
            onPress={onSeePrices}
          />
        )}
      </View>
    </Card>
  );
}
