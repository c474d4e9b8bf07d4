import { useScrollToTop } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import NotificationsDeniedBanner from "@/app/notifications/NotificationsDeniedBanner";
import CalendarItemCard from "@/components/calendar/CalendarItemCard";
import CalendarSkeleton from "@/components/calendar/CalendarSkeleton";
import DayHeading from "@/components/calendar/DayHeading";
import EmptyState from "@/components/common/EmptyState";
import FloatingButton from "@/components/common/FloatingButton";
import PagedList from "@/components/common/PagedList";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useUpcomingJobs } from "@/hooks/useUpcomingJobs";
import { groupItemsByDate } from "@/utils/calendarDates";

const TODAY_BUTTON_SCROLL_OFFSET = 160;

/** Returns a heading row for each day from `todayKey` on, followed by a row for each of its items. */
function buildRows(items, todayKey) {
  return Object.entries(groupItemsByDate(items))
    .filter(([dateKey]) => dateKey >= todayKey)
    .flatMap(([dateKey, dayItems]) => [
      { id: dateKey, type: "heading", items: dayItems },
      ...dayItems.map((item) => ({ id: item.id, type: "item", item })),
    ]);
}

export default function AgendaView({ onItemPress, onBrowseJobs }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const query = useUpcomingJobs();
  const listRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const rows = useMemo(
    () => query.currentData && buildRows(query.currentData, todayKey),
    [query.currentData, todayKey],
  );
  useScrollToTop(listRef);

  function renderRow({ item: row }) {
    if (row.type === "heading") return <DayHeading dateKey={row.id} items={row.items} />;
    return <CalendarItemCard item={row.item} onPress={onItemPress} />;
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TODAY_BUTTON_SCROLL_OFFSET)
        }
        hasFloatingButton
        ListHeaderComponent={
          <NotificationsDeniedBanner message={t("calendar.alarms.denied")} className="mb-3" />
        }
        skeleton={<CalendarSkeleton rowCount={5} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t("calendar.agenda.emptyTitle")}
            message={t("calendar.agenda.emptyMessage")}
            actionLabel={t("calendar.browseJobs")}
            onAction={onBrowseJobs}
          />
        }
      />
      {isScrolled ? (
        <FloatingButton
          icon="arrow-up"
          label={t("common.days.today")}
          onPress={() => listRef.current.scrollToTop({ animated: true })}
        />
      ) : null}
    </>
  );
}
