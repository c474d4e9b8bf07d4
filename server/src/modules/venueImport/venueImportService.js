import { runInTransaction } from "../../db/transaction.js";
import { readVenueFile } from "./venueFileReader.js";
import { lockAllVenues, upsertVenues } from "./venueImportQueries.js";
import { markDuplicates, matchStoredVenues } from "./venueMatching.js";
import { parseVenueRecord } from "./venueRecords.js";

function hasChanged(venue, storedVenue) {
  return ["kind", "name", "lat", "lng"].some((field) => venue[field] !== storedVenue[field]);
}

/**
 * Adds and updates the venues of `filePath` in one transaction. No venue is deleted, and an
 * updated one keeps its id. With `isDryRun`, only the report is computed.
 *
 * @throws {import("./unreadableFileError.js").UnreadableFileError} Before any change.
 */
export async function importVenues({ pool, clock }, { filePath, encoding, isDryRun = false }) {
  const records = await readVenueFile(filePath, encoding);
  const parsedVenues = markDuplicates(records.map(parseVenueRecord));
  const validVenues = parsedVenues.filter((venue) => !venue.skipReason);

  return runInTransaction(pool, async (client) => {
    const matches = matchStoredVenues(validVenues, await lockAllVenues(client));
    const venues = validVenues.map((venue) => ({ ...venue, id: matches.get(venue)?.id }));
    if (!isDryRun) await upsertVenues(client, { venues, now: clock.now() });

    const updatedCount = [...matches].filter((pair) => hasChanged(...pair)).length;
    return {
      addedCount: validVenues.length - matches.size,
      updatedCount,
      unchangedCount: matches.size - updatedCount,
      skippedRecords: parsedVenues
        .filter((venue) => venue.skipReason)
        .map(({ record, name, skipReason }) => ({ ...record, name, reason: skipReason })),
    };
  });
}
