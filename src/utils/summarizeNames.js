const MAX_LISTED_NAMES = 2;

/** Formats `names` as "Adana, Bursa +3". */
export function summarizeNames(names) {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(", ");
  const remainingCount = names.length - MAX_LISTED_NAMES;
  return remainingCount > 0 ? `${listedNames}\u00a0+${remainingCount}` : listedNames;
}
