import { addDaysToKey, combineDateAndTime } from "@/utils/turkeyTime";

/**
 * A preset is relative to the current day, so it stays valid when it is remembered.
 *
 * @typedef {{ preset: string } | { firstDay: string, lastDay: string }} DateRange
 * @typedef {object} JobFilters
 * @property {string} city
 * @property {string} district
 * @property {string} type
 * @property {DateRange | null} dateRange
 * @property {string} searchText
 */

/** @type {JobFilters} */
export const EMPTY_JOB_FILTERS = {
  city: "",
  district: "",
  type: "",
  dateRange: null,
  searchText: "",
};

/** The first and last day of each preset, in days from the current day. */
export const DATE_PRESET_OFFSETS = { today: [0, 0], tomorrow: [1, 1], nextSevenDays: [0, 6] };

const MAX_SEARCH_LENGTH = 100;

function getDateParams(dateRange, todayKey) {
  const [firstDay, lastDay] = dateRange.preset
    ? DATE_PRESET_OFFSETS[dateRange.preset].map((offset) => addDaysToKey(todayKey, offset))
    : [dateRange.firstDay, dateRange.lastDay];
  return {
    from: combineDateAndTime(firstDay).toISOString(),
    to: combineDateAndTime(addDaysToKey(lastDay, 1)).toISOString(),
  };
}

/** Converts `filters` to the query parameters of `GET /jobs`. */
export function buildJobSearchParams({ city, district, type, dateRange, searchText }, todayKey) {
  const q = Array.from(searchText.trim()).slice(0, MAX_SEARCH_LENGTH).join("");
  return {
    ...(city && { city }),
    ...(district && { district }),
    ...(type && { type }),
    ...(dateRange && getDateParams(dateRange, todayKey)),
    ...(q && { q }),
  };
}

/** Drops a remembered date range that ended before `todayKey`, since it can match no open job. */
export function removeElapsedDateRange(filters, todayKey) {
  const lastDay = filters.dateRange?.lastDay;
  return lastDay && lastDay < todayKey ? { ...filters, dateRange: null } : filters;
}

export function hasNonCityFilters({ district, type, dateRange, searchText }) {
  return Boolean(district || type || dateRange || searchText.trim());
}
