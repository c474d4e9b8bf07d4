import { subMinutes } from "date-fns/subMinutes";

import { createFormatters } from "@/utils/formatters";
import { getDateKey } from "@/utils/turkeyTime";

export const ALARM_PRESET_MINUTES = [15, 30, 60, 120, 1440];

/** iOS keeps at most this many pending notifications of an app. */
const MAX_SCHEDULED_ALARM_COUNT = 64;

/**
 * @typedef {import("@/generated/api").components["schemas"]["CalendarItem"]} CalendarItem
 * @typedef {{ id: string, fireAt: Date, title: string, body: string, url: string }} AlarmNotification
 */

export function getAlarmTime({ startAt }, minutesBefore) {
  return subMinutes(new Date(startAt), minutesBefore);
}

export function canHaveAlarms({ state, status }) {
  return state === "active" && status !== "completed";
}

/** Returns whether an alarm `minutesBefore` the start of `item` has yet to ring. */
export function isAlarmPending(item, minutesBefore, now) {
  return canHaveAlarms(item) && minutesBefore !== null && getAlarmTime(item, minutesBefore) > now;
}

/** Returns "30 minutes", "2 hours" or, where units are mixed, the shorter "1 h 30 min". */
export function formatAlarmOffset(minutesBefore, { formatDuration, formatLongDuration }) {
  const hasMixedUnits = minutesBefore > 60 && minutesBefore % 60 !== 0;
  return hasMixedUnits ? formatDuration(minutesBefore) : formatLongDuration(minutesBefore);
}

/** The identifier of every notification of `userId` starts with this text. */
export function getAlarmIdPrefix(userId) {
  return `alarm:${userId}:`;
}

function listPendingAlarms(item, { defaultReminderMinutes, now }) {
  // An alarm at the offset of the default reminder rings once.
  const offsets = new Set([
    ...item.alarms.map((alarm) => alarm.minutesBefore),
    defaultReminderMinutes,
  ]);

  return [...offsets]
    .filter((minutesBefore) => isAlarmPending(item, minutesBefore, now))
    .map((minutesBefore) => ({ item, minutesBefore, fireAt: getAlarmTime(item, minutesBefore) }));
}

function buildNotification({ item, minutesBefore, fireAt }, { userId, language, t }) {
  // "Today" and "Tomorrow" are relative to the day on which the notification is read.
  const formatters = createFormatters({ language, t, todayKey: getDateKey(fireAt) });
  const remainingTime =
    minutesBefore === 0
      ? t("calendar.notification.startsNow")
      : t("calendar.notification.startsIn", {
          offset: formatAlarmOffset(minutesBefore, formatters),
        });

  return {
    id: `${getAlarmIdPrefix(userId)}${item.id}:${minutesBefore}`,
    fireAt,
    title: item.title,
    body: [remainingTime, formatters.formatDateTime(item.startAt), item.venueName].join(" · "),
    url: `yerime://calendar/${item.id}`,
  };
}

/**
 * Returns the notifications that the device should hold for `items`, soonest first.
 *
 * @param {CalendarItem[]} items
 * @param {object} context
 * @param {string} context.userId
 * @param {number | null} context.defaultReminderMinutes Null when the reminder is off.
 * @param {Date} context.now
 * @param {"en" | "tr"} context.language
 * @param {import("i18next").TFunction} context.t
 * @returns {AlarmNotification[]}
 */
export function computeAlarmNotifications(items, context) {
  return items
    .flatMap((item) => listPendingAlarms(item, context))
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_ALARM_COUNT)
    .map((alarm) => buildNotification(alarm, context));
}
