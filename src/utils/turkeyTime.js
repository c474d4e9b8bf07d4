import { parseISO } from "date-fns/parseISO";

/** Turkey has no daylight saving time. A fixed offset needs no time zone data in Hermes. */
const TURKEY_UTC_OFFSET = "+03:00";
const TURKEY_UTC_OFFSET_MS = 3 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** @typedef {Date | string | number} Instant */

function getLocalIsoString(instant) {
  return new Date(new Date(instant).getTime() + TURKEY_UTC_OFFSET_MS).toISOString();
}

/**
 * Returns a date for formatting only: its local fields are those of `instant` in Turkey. A time
 * that the device's zone skips for daylight saving moves an hour on, so show `getTimeKey` instead.
 */
export function toTurkeyTime(instant) {
  return parseISO(getLocalIsoString(instant).replace("Z", ""));
}

/** Returns the date of `instant` in Turkey, as `yyyy-MM-dd`. */
export function getDateKey(instant) {
  return getLocalIsoString(instant).slice(0, 10);
}

/** Returns the time of `instant` in Turkey, as `HH:mm`. */
export function getTimeKey(instant) {
  return getLocalIsoString(instant).slice(11, 16);
}

/** Returns the instant at which clocks in Turkey show `timeKey` on `dateKey`. */
export function combineDateAndTime(dateKey, timeKey = "00:00") {
  return new Date(`${dateKey}T${timeKey}:00${TURKEY_UTC_OFFSET}`);
}

export function addDaysToKey(dateKey, dayCount) {
  return getDateKey(combineDateAndTime(dateKey).getTime() + dayCount * DAY_MS);
}

/** Returns the signed number of calendar days from `fromKey` to `toKey`. */
export function countDaysBetween(fromKey, toKey) {
  return (combineDateAndTime(toKey) - combineDateAndTime(fromKey)) / DAY_MS;
}
