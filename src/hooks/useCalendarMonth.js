import { useMemo } from "react";

import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useUpcomingJobs } from "@/hooks/useUpcomingJobs";
import { useListMonthItemsQuery } from "@/store/calendarApi";
import { getFirstDateKey, getMonthKey, groupItemsByDate } from "@/utils/calendarDates";
import { getDateKey } from "@/utils/turkeyTime";

/**
 * Returns the calendar around `dateKey`. Past days come from the query of their month, and all
 * other days from the upcoming jobs, which are current and complete even offline.
 *
 * @returns `itemsByDate`, `dayItems` (undefined until loaded) and the `dayQuery` that loads them.
 */
export function useCalendarMonth(dateKey) {
  const todayKey = useTodayKey();
  const monthKey = getMonthKey(dateKey);
  const hasPastDays = getFirstDateKey(monthKey) < todayKey;
  const monthQuery = useListMonthItemsQuery(monthKey, { skip: !hasPastDays });
  const upcomingQuery = useUpcomingJobs();

  const itemsByDate = useMemo(() => {
    const isPast = (item) => getDateKey(item.startAt) < todayKey;
    const pastItems = monthQuery.currentData?.filter(isPast) ?? [];
    const upcomingItems = upcomingQuery.currentData?.filter((item) => !isPast(item)) ?? [];
    return groupItemsByDate([...pastItems, ...upcomingItems]);
  }, [monthQuery.currentData, upcomingQuery.currentData, todayKey]);

  const refetch = () => Promise.all([upcomingQuery.refetch(), hasPastDays && monthQuery.refetch()]);
  const dayQuery = { ...(dateKey < todayKey ? monthQuery : upcomingQuery), refetch };
  const dayItems = dayQuery.currentData && (itemsByDate[dateKey] ?? []);

  return { itemsByDate, dayItems, dayQuery };
}
