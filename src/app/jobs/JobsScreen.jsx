import { useTranslation } from "react-i18next";

import MyJobsSegment from "@/app/jobs/MyJobsSegment";
import OpenJobsSegment from "@/app/jobs/OpenJobsSegment";
import { useOpenJobSearch } from "@/app/jobs/useOpenJobSearch";
import NotificationBell from "@/app/notifications/NotificationBell";
import AppBar from "@/components/common/AppBar";
import FloatingButton from "@/components/common/FloatingButton";
import Screen from "@/components/common/Screen";
import SearchField from "@/components/common/SearchField";
import SegmentedControl from "@/components/common/SegmentedControl";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useListMyJobsInfiniteQuery } from "@/store/jobsApi";

const SEGMENTS = ["open", "mine"];

export default function JobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { segment = "open", relation, venue, postedJobId } = route.params ?? {};
  // Both lists stay subscribed, so each is current when selected and cached for offline use.
  const openJobSearch = useOpenJobSearch(venue);
  const myJobsQuery = useListMyJobsInfiniteQuery({ relation });
  // In a short window the segments replace the title, which leaves room for a whole card.
  const hasTitle = !useIsShortWindow();

  const segmentedControl = (
    <SegmentedControl
      label={t("jobs.list.title")}
      options={SEGMENTS.map((value) => ({ value, label: t(`jobs.list.segments.${value}`) }))}
      value={segment}
      onChange={(value) => navigation.setParams({ segment: value })}
    />
  );

  return (
    <Screen>
      <AppBar
        variant="large"
        title={t("jobs.list.title")}
        titleContent={!hasTitle && segmentedControl}
        actions={<NotificationBell />}
      >
        {hasTitle && segmentedControl}
        {segment === "open" && (
          <SearchField
            placeholder={t("jobs.list.search")}
            value={openJobSearch.filters.searchText}
            onChange={(searchText) => openJobSearch.changeFilters({ searchText })}
          />
        )}
      </AppBar>

      {segment === "open" ? (
        <OpenJobsSegment search={openJobSearch} venue={venue} />
      ) : (
        <MyJobsSegment query={myJobsQuery} relation={relation} postedJobId={postedJobId} />
      )}

      <FloatingButton
        label={t("jobs.list.postJob")}
        onPress={() => navigation.navigate("JobForm")}
      />
    </Screen>
  );
}
