import { addHours } from "date-fns/addHours";
import { subHours } from "date-fns/subHours";
import { getStartOfTurkeyDay } from "../../utils/turkeyTime.js";

const FIXED_TIME_JOB_TYPES = ["hearing", "police_statement"];
const FIXED_TIME_EXPIRY_HOURS = 2;
const REMINDER_HOUR = 18;
const AUTO_COMPLETION_HOURS = 72;
const COMPLETION_WARNING_HOURS = 24;

/** No job expires later than this after its `startAt`. */
export const MAX_EXPIRY_HOURS = 24;

/** Returns the deadlines that follow from `startAt`. `reminderAt` is null if it has passed. */
export function getScheduleDeadlines({ type, startAt }, now) {
  const startOfDay = getStartOfTurkeyDay(startAt);
  const reminderAt = subHours(startOfDay, 24 - REMINDER_HOUR);
  return {
    expiresAt: FIXED_TIME_JOB_TYPES.includes(type)
      ? addHours(startAt, FIXED_TIME_EXPIRY_HOURS)
      : addHours(startOfDay, 24),
    reminderAt: reminderAt > now ? reminderAt : null,
  };
}

/** Returns the timestamps of a job that enters `status` at `now`; null where one does not apply. */
export function getStatusTimestamps(status, now) {
  const autoCompleteAt = status === "done_claimed" ? addHours(now, AUTO_COMPLETION_HOURS) : null;
  return {
    autoCompleteAt,
    completionWarningAt: autoCompleteAt && subHours(autoCompleteAt, COMPLETION_WARNING_HOURS),
    closedAt: status === "completed" || status === "cancelled" ? now : null,
  };
}
