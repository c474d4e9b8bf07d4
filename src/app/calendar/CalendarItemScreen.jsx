import { useTranslation } from "react-i18next";

import AlarmSection from "@/app/calendar/AlarmSection";
import NoteSection from "@/app/calendar/NoteSection";
import CalendarItemHeadline from "@/components/calendar/CalendarItemHeadline";
import CalendarItemHeadlineSkeleton from "@/components/calendar/CalendarItemHeadlineSkeleton";
import CalendarItemSkeleton from "@/components/calendar/CalendarItemSkeleton";
import JobLinkCard from "@/components/calendar/JobLinkCard";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import QueryContent from "@/components/common/QueryContent";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useFormatters } from "@/hooks/useFormatters";
import { useUpcomingJobs } from "@/hooks/useUpcomingJobs";
import { useGetCalendarItemQuery } from "@/store/calendarApi";

/** Reads the item from the upcoming jobs, and fetches it only if it is not among them. */
function useCalendarItem(jobId) {
  const upcomingQuery = useUpcomingJobs();
  const upcomingItem = upcomingQuery.currentData?.find(({ id }) => id === jobId);
  const itemQuery = useGetCalendarItemQuery(jobId, { skip: Boolean(upcomingItem) });

  return upcomingItem ? { ...upcomingQuery, currentData: upcomingItem } : itemQuery;
}

export default function CalendarItemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const { jobId } = route.params;
  const query = useCalendarItem(jobId);
  const item = query.currentData;

  const renderSections = () => (
    <>
      <JobLinkCard
        item={item}
        onPress={() => navigation.navigate("JobDetail", { jobId }, { pop: true })}
      />
      <AlarmSection item={item} />
      <NoteSection key={jobId} jobId={jobId} notes={item.notes} />
    </>
  );

  return (
    <Screen>
      <AppBar
        title={item ? formatDayHeading(item.startAt) : t("calendar.title")}
        onBack={navigation.goBack}
      >
        {item ? <CalendarItemHeadline item={item} /> : null}
        {item || query.isError ? null : <CalendarItemHeadlineSkeleton />}
      </AppBar>
      <ScrollContent onRefresh={query.refetch} hasBottomInset>
        {query.error?.code === "not_found" ? (
          <EmptyState
            icon="calendar-clear-outline"
            title={t("calendar.item.notFoundTitle")}
            message={t("calendar.item.notFoundMessage")}
            actionLabel={t("calendar.item.openCalendar")}
            onAction={() => navigation.popTo("Tabs", { screen: "Calendar" })}
          />
        ) : (
          <QueryContent query={query} skeleton={<CalendarItemSkeleton />}>
            {renderSections}
          </QueryContent>
        )}
      </ScrollContent>
    </Screen>
  );
}
