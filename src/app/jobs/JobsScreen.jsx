import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import JobFilterBar from "@/app/jobs/JobFilterBar";
import MyJobList from "@/app/jobs/MyJobList";
import OpenJobList from "@/app/jobs/OpenJobList";
import OpenJobsEmptyState from "@/app/jobs/OpenJobsEmptyState";
import { useOpenJobSearch } from "@/app/jobs/useOpenJobSearch";
import NotificationBell from "@/app/notifications/NotificationBell";
import AppBar from "@/components/common/AppBar";
import FloatingButton from "@/components/common/FloatingButton";
import Screen from "@/components/common/Screen";
import SearchField from "@/components/common/SearchField";
import SegmentedControl from "@/components/common/SegmentedControl";
import MyJobsEmptyState from "@/components/jobs/MyJobsEmptyState";
import RelationFilterBar from "@/components/jobs/RelationFilterBar";
import { useListMyJobsInfiniteQuery } from "@/store/jobsApi";

const SEGMENTS = ["open", "mine"];

export default function JobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { segment = "open", relation, venue, postedJobId } = route.params ?? {};
  // Both lists stay subscribed, so each is current when selected and cached for offline use.
  const { filters, changeFilters, params, query: openJobsQuery } = useOpenJobSearch(venue);
  const myJobsQuery = useListMyJobsInfiniteQuery({ relation });

  const handleOpenJob = useCallback(
    (jobId) => navigation.navigate("JobDetail", { jobId }),
    [navigation],
  );
  const filterProps = {
    filters,
    venue,
    onChange: changeFilters,
    onClearVenue: () => navigation.setParams({ venue: undefined }),
  };

  return (
    <Screen>
      <AppBar variant="large" title={t("jobs.list.title")} actions={<NotificationBell />}>
        <SegmentedControl
          label={t("jobs.list.title")}
          options={SEGMENTS.map((value) => ({ value, label: t(`jobs.list.segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
        {segment === "open" && (
          <SearchField
            placeholder={t("jobs.list.search")}
            value={filters.searchText}
            onChange={(searchText) => changeFilters({ searchText })}
          />
        )}
      </AppBar>

      {/* A change of `key` returns a list to its first row. */}
      {segment === "open" ? (
        <>
          <JobFilterBar {...filterProps} />
          <OpenJobList
            key={JSON.stringify(params)}
            query={openJobsQuery}
            emptyState={<OpenJobsEmptyState {...filterProps} />}
            onOpenJob={handleOpenJob}
          />
        </>
      ) : (
        <>
          <RelationFilterBar
            relation={relation}
            onChange={(value) => navigation.setParams({ relation: value })}
          />
          <MyJobList
            key={`${relation}:${postedJobId}`}
            query={myJobsQuery}
            emptyState={
              <MyJobsEmptyState
                relation={relation}
                onBrowse={() => navigation.setParams({ segment: "open" })}
              />
            }
            onOpenJob={handleOpenJob}
          />
        </>
      )}

      <FloatingButton
        label={t("jobs.list.postJob")}
        onPress={() => navigation.navigate("JobForm")}
      />
    </Screen>
  );
}
