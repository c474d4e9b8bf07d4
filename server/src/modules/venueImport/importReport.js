function formatSkippedRecord({ reference, reason, name, lat, lng }) {
  const [nameText, latText, lngText] = [name, lat, lng].map((value) => JSON.stringify(value ?? ""));
  return `Skipped ${reference}: ${reason} (name ${nameText}, lat ${latText}, lng ${lngText})`;
}

/** Formats the result of `importVenues`: each skipped record, then the totals. */
export function formatImportReport({ addedCount, updatedCount, unchangedCount, skippedRecords }) {
  const countsByReason = new Map();
  for (const { reason } of skippedRecords) {
    countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
  }

  return [
    ...skippedRecords.map(formatSkippedRecord),
    `Added: ${addedCount}`,
    `Updated: ${updatedCount}`,
    `Unchanged: ${unchangedCount}`,
    `Skipped: ${skippedRecords.length}`,
    ...[...countsByReason].map(([reason, count]) => `  ${reason}: ${count}`),
  ].join("\n");
}
