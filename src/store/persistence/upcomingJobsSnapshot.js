import { createTransform } from "redux-persist";

import { countStoredBytes } from "@/store/persistence/countStoredBytes";

// Together these keep the row under the 2 MB that Android can read.
const MAX_JOB_COUNT = 500;
const MAX_NOTE_BYTES = 600_000;

/** Keeps the soonest jobs. Later jobs lose their notes first, because alarms do not need them. */
function createUpcomingJobsSnapshot(items) {
  if (items === null) return null;

  let noteByteCount = 0;
  return items.slice(0, MAX_JOB_COUNT).map((item) => {
    noteByteCount += countStoredBytes(item.notes);
    return noteByteCount <= MAX_NOTE_BYTES ? item : { ...item, notes: [] };
  });
}

export const upcomingJobsTransform = createTransform(createUpcomingJobsSnapshot, null, {
  whitelist: ["items"],
});
