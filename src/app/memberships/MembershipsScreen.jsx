import { useTranslation } from "react-i18next";

import { useRestore } from "@/app/memberships/useRestore";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import PillButton from "@/components/common/PillButton";
import QueryContent from "@/components/common/QueryContent";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SkeletonList from "@/components/common/SkeletonList";
import MembershipCard from "@/components/memberships/MembershipCard";
import { useEntitlements } from "@/hooks/useEntitlements";
import { ENTITLEMENT_NAMES } from "@/services/billing/productCatalog";

export default function MembershipsScreen({ navigation }) {
  const { t } = useTranslation();
  const entitlements = useEntitlements();
  const { restore, isRestoring } = useRestore();

  const renderMemberships = (periods) => (
    <>
      {ENTITLEMENT_NAMES.map((entitlement) => (
        <MembershipCard
          key={entitlement}
          entitlement={entitlement}
          period={periods[entitlement]}
          isActive={entitlements[entitlement]}
          onSeePrices={() => navigation.navigate("Paywall", { entitlement })}
        />
      ))}
      <PillButton
        variant="text"
        size="small"
        icon="refresh"
        label={t("memberships.restore")}
        onPress={restore}
        isLoading={isRestoring}
      />
      <AppText variant="caption" className="px-4 text-center">
        {t("memberships.list.footnote")}
      </AppText>
    </>
  );

  return (
    <Screen>
      <AppBar title={t("memberships.title")} onBack={navigation.goBack} />
      <ScrollContent onRefresh={entitlements.query.refetch} hasBottomInset>
        <QueryContent query={entitlements.query} skeleton={<SkeletonList />}>
          {renderMemberships}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
