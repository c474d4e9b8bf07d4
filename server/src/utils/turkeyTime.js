import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

// Turkey has no daylight saving time.
const UTC_OFFSET_MS = 3 * millisecondsInHour;

/**
 * Returns 00:00 of the Turkey day that contains `date`.
 *
 * @param {Date | string} date
 */
export function getStartOfTurkeyDay(date) {
  const dayIndex = Math.floor((new Date(date).getTime() + UTC_OFFSET_MS) / millisecondsInDay);
  return new Date(dayIndex * millisecondsInDay - UTC_OFFSET_MS);
}

export function isSameTurkeyDay(firstDate, secondDate) {
  return getStartOfTurkeyDay(firstDate).getTime() === getStartOfTurkeyDay(secondDate).getTime();
}
