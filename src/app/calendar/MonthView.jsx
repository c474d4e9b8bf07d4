import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyDayCard from "@/app/calendar/EmptyDayCard";
import NotificationsDeniedBanner from "@/app/notifications/NotificationsDeniedBanner";
import CalendarItemCard from "@/components/calendar/CalendarItemCard";
import CalendarSkeleton from "@/components/calendar/CalendarSkeleton";
import DayHeading from "@/components/calendar/DayHeading";
import MonthGrid from "@/components/calendar/MonthGrid";
import NoticeBanner from "@/components/common/NoticeBanner";
import PagedList from "@/components/common/PagedList";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useCalendarMonth } from "@/hooks/useCalendarMonth";
import { getErrorMessage } from "@/utils/errorMessages";

export default function MonthView({ onItemPress, onBrowseJobs }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const [selectedDateKey, setSelectedDateKey] = useState(todayKey);
  const { itemsByDate, dayItems, dayQuery } = useCalendarMonth(selectedDateKey);

  return (
    <PagedList
      query={dayQuery}
      items={dayItems}
      renderItem={({ item }) => <CalendarItemCard item={item} onPress={onItemPress} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <NotificationsDeniedBanner message={t("calendar.alarms.denied")} />
          <MonthGrid
            selectedDateKey={selectedDateKey}
            itemsByDate={itemsByDate}
            onSelect={setSelectedDateKey}
          />
          <DayHeading dateKey={selectedDateKey} items={dayItems} />
        </View>
      }
      skeleton={<CalendarSkeleton rowCount={2} />}
      errorState={
        <NoticeBanner
          message={getErrorMessage(dayQuery.error, t)}
          actionLabel={t("common.actions.retry")}
          onAction={dayQuery.refetch}
        />
      }
      emptyState={
        <EmptyDayCard
          dateKey={selectedDateKey}
          onSelectDate={setSelectedDateKey}
          onBrowseJobs={onBrowseJobs}
        />
      }
    />
  );
}
