import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import { useEntitlements } from "@/hooks/useEntitlements";
import { useListCityFeedInfiniteQuery } from "@/store/cityAlertsApi";
import { ENTITLEMENT_APPEARANCE } from "@/styles/entitlementAppearance";

function describeFeed(firstPage, t) {
  if (!firstPage) return t("memberships.feed.summaryUnknown");

  const count = firstPage.items.length;
  if (count === 0) return t("memberships.feed.summaryEmpty");
  if (firstPage.nextCursor) return t("memberships.feed.summaryMany", { minimum: count });
  return t("memberships.feed.summary", { count });
}

/** The link from Activity to the city feed, for users with `cityAlerts`. */
export default function CityFeedRow({ className }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cityAlerts } = useEntitlements();
  const { currentData } = useListCityFeedInfiniteQuery(undefined, { skip: !cityAlerts });
  if (!cityAlerts) return null;

  return (
    <Card variant="list" className={className}>
      <ListRow
        {...ENTITLEMENT_APPEARANCE.cityAlerts}
        title={t("memberships.feed.title")}
        subtitle={describeFeed(currentData?.pages[0], t)}
        onPress={() => navigation.navigate("CityFeed")}
      />
    </Card>
  );
}
