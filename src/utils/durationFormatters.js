const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Splits `totalMinutes` into its non-zero units, largest first. A negative value counts as zero. */
function splitDuration(totalMinutes) {
  const minutes = Math.max(0, Math.floor(totalMinutes));
  if (minutes === 0) return [{ unit: "minutes", count: 0 }];
  return [
    { unit: "days", count: Math.floor(minutes / MINUTES_PER_DAY) },
    { unit: "hours", count: Math.floor((minutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR) },
    { unit: "minutes", count: minutes % MINUTES_PER_HOUR },
  ].filter(({ count }) => count > 0);
}

export function createDurationFormatters({ t }) {
  const formatUnits = (totalMinutes, width) =>
    splitDuration(totalMinutes)
      .map(({ unit, count }) => t(`common.durations.${width}.${unit}`, { count }))
      .join(" ");

  /** Spells the units out, and omits the minutes from one day on: "2 days 21 hours". */
  function formatLongDuration(totalMinutes) {
    const omittedMinutes = totalMinutes >= MINUTES_PER_DAY ? totalMinutes % MINUTES_PER_HOUR : 0;
    return formatUnits(totalMinutes - omittedMinutes, "long");
  }

  return {
    formatDuration: (totalMinutes) => formatUnits(totalMinutes, "short"),
    formatLongDuration,
  };
}
