const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

// Turkey has no daylight saving time.
const UTC_OFFSET_MS = 3 * HOUR_MS;

/**
 * Returns 00:00 of the Turkey day that contains `date`.
 *
 * @param {Date | string} date
 */
export function getStartOfTurkeyDay(date) {
  const dayIndex = Math.floor((new Date(date).getTime() + UTC_OFFSET_MS) / DAY_MS);
  return new Date(dayIndex * DAY_MS - UTC_OFFSET_MS);
}

export function isSameTurkeyDay(firstDate, secondDate) {
  return getStartOfTurkeyDay(firstDate).getTime() === getStartOfTurkeyDay(secondDate).getTime();
}
