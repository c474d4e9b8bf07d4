// A date key is `yyyy-MM-dd` and a month key `yyyy-MM`, both in Turkey time.
import { addDaysToKey, combineDateAndTime, countDaysBetween, getDateKey } from "@/utils/turkeyTime";

export const WEEKDAYS = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
];

export function getMonthKey(dateKey) {
  return dateKey.slice(0, 7);
}

export function getFirstDateKey(monthKey) {
  return `${monthKey}-01`;
}

export function addMonthsToKey(monthKey, monthCount) {
  const [year, month] = monthKey.split("-").map(Number);
  return getMonthKey(getDateKey(Date.UTC(year, month - 1 + monthCount)));
}

/** Returns the inclusive start and the exclusive end of the month, as RFC 3339 timestamps. */
export function getMonthRange(monthKey) {
  const getStart = (key) => combineDateAndTime(getFirstDateKey(key)).toISOString();
  return { from: getStart(monthKey), to: getStart(addMonthsToKey(monthKey, 1)) };
}

/** Returns the weeks that cover the month, each as its seven date keys from Monday. */
export function listMonthWeeks(monthKey) {
  const firstDateKey = getFirstDateKey(monthKey);
  const daysSinceMonday = (new Date(firstDateKey).getUTCDay() + 6) % WEEKDAYS.length;
  const firstMondayKey = addDaysToKey(firstDateKey, -daysSinceMonday);
  const dayCount = countDaysBetween(firstMondayKey, getFirstDateKey(addMonthsToKey(monthKey, 1)));

  return Array.from({ length: Math.ceil(dayCount / WEEKDAYS.length) }, (_, weekIndex) =>
    WEEKDAYS.map((_, dayIndex) =>
      addDaysToKey(firstMondayKey, weekIndex * WEEKDAYS.length + dayIndex),
    ),
  );
}

/** Returns `items` by the date key of their `startAt`, in their original order. */
export function groupItemsByDate(items) {
  const itemsByDate = {};
  for (const item of items) {
    const dateKey = getDateKey(item.startAt);
    itemsByDate[dateKey] ??= [];
    itemsByDate[dateKey].push(item);
  }
  return itemsByDate;
}
