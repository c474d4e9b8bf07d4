import { addMinutes } from "date-fns/addMinutes";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";

import { countDaysBetween, getDateKey, getTimeKey, toTurkeyTime } from "@/utils/turkeyTime";

const DATE_LOCALES = { en: enGB, tr };
const RELATIVE_DAY_KEYS = {
  [-1]: "common.days.yesterday",
  0: "common.days.today",
  1: "common.days.tomorrow",
};
const DAYS_PER_WEEK = 7;

/** Creates formatters that show an instant in Turkey time, relative to the date `todayKey`. */
export function createDateTimeFormatters({ language, t, todayKey }) {
  const formatPattern = (instant, pattern) =>
    format(toTurkeyTime(instant), pattern, { locale: DATE_LOCALES[language] });
  const getDayOffset = (instant) => countDaysBetween(todayKey, getDateKey(instant));

  function formatWithOptionalYear(instant, pattern) {
    const isCurrentYear = getDateKey(instant).slice(0, 4) === todayKey.slice(0, 4);
    return formatPattern(instant, isCurrentYear ? pattern : `${pattern} yyyy`);
  }

  function getRelativeDayName(instant) {
    const translationKey = RELATIVE_DAY_KEYS[getDayOffset(instant)];
    return translationKey ? t(translationKey) : null;
  }

  const formatShortDate = (instant) => formatWithOptionalYear(instant, "d MMM");
  const formatCalendarDate = (instant) => formatWithOptionalYear(instant, "d MMMM");
  const formatWeekdayDate = (instant) =>
    t("common.days.withWeekday", {
      weekday: formatPattern(instant, "EEE"),
      date: formatShortDate(instant),
    });
  const formatDayHeading = (instant) =>
    t("common.days.withWeekday", {
      weekday: formatPattern(instant, "EEEE"),
      date: formatCalendarDate(instant),
    });
  const formatRelativeDay = (instant) => getRelativeDayName(instant) ?? formatWeekdayDate(instant);

  function formatLongDateTime(instant) {
    const dayName = getRelativeDayName(instant);
    const day = dayName ? `${dayName}, ${formatCalendarDate(instant)}` : formatDayHeading(instant);
    return `${day} · ${getTimeKey(instant)}`;
  }

  /** The shortest text that identifies a past instant: "09:31", "Yesterday", "Thu" or "7 Jan". */
  function formatTimestamp(instant) {
    const ageInDays = -getDayOffset(instant);
    if (ageInDays <= 0) return getTimeKey(instant);
    if (ageInDays === 1) return getRelativeDayName(instant);
    return ageInDays < DAYS_PER_WEEK ? formatPattern(instant, "EEE") : formatShortDate(instant);
  }

  return {
    formatTime: getTimeKey,
    formatTimeRange: (startAt, durationMin) =>
      `${getTimeKey(startAt)} – ${getTimeKey(addMinutes(new Date(startAt), durationMin))}`,
    formatShortDate,
    formatWeekdayDate,
    formatCalendarDate,
    formatFullDate: (instant) => formatPattern(instant, "d MMMM yyyy"),
    formatDayHeading,
    formatMonth: (instant) => formatPattern(instant, "LLLL yyyy"),
    formatRelativeDay,
    formatDateTime: (instant) => `${formatRelativeDay(instant)} ${getTimeKey(instant)}`,
    formatLongDateTime,
    formatTimestamp,
  };
}
