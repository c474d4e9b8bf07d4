import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import IconButton from "@/components/common/IconButton";
import PagedList from "@/components/common/PagedList";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SkeletonList from "@/components/common/SkeletonList";
import JobCard from "@/components/jobs/JobCard";
import { useEntitlements } from "@/hooks/useEntitlements";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useListCityFeedInfiniteQuery } from "@/store/cityAlertsApi";

export default function CityFeedScreen({ navigation }) {
  const { t } = useTranslation();
  const { isLoaded, cityAlerts } = useEntitlements();
  const isLocked = isLoaded && !cityAlerts;
  const query = useListCityFeedInfiniteQuery(undefined, { skip: isLocked });
  const jobs = usePagedItems(query);

  const openFollowedCities = () => navigation.navigate("FollowedCities");
  const openJob = useCallback((jobId) => navigation.push("JobDetail", { jobId }), [navigation]);
  const renderJob = useCallback(({ item }) => <JobCard job={item} onPress={openJob} />, [openJob]);

  return (
    <Screen>
      <AppBar
        title={t("memberships.feed.title")}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="options-outline"
            label={t("memberships.cities.title")}
            onPress={openFollowedCities}
          />
        }
      />
      {isLocked ? (
        <ScrollContent hasBottomInset>
          <EmptyState
            icon="lock-closed-outline"
            title={t("memberships.feed.lockedTitle")}
            message={t("memberships.feed.lockedMessage")}
            actionLabel={t("memberships.list.seePrices")}
            onAction={() => navigation.navigate("Paywall", { entitlement: "cityAlerts" })}
          />
        </ScrollContent>
      ) : (
        <PagedList
          query={query}
          items={jobs}
          renderItem={renderJob}
          skeleton={<SkeletonList />}
          emptyState={
            <EmptyState
              icon="notifications-outline"
              title={t("memberships.feed.emptyTitle")}
              message={t("memberships.feed.emptyMessage")}
              actionLabel={t("memberships.feed.chooseCities")}
              onAction={openFollowedCities}
            />
          }
          hasBottomInset
        />
      )}
    </Screen>
  );
}
