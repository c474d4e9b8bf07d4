import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";

import { buildCalendarItem } from "../../fixtures/calendar";
import { startTestStore, waitForState } from "../../support/startTestStore";

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

/** Stores 60 upcoming jobs with 3 MB of notes, and restarts offline. */
async function restartWithManyNotes() {
  const noteTexts = Array(50).fill("ş".repeat(500));
  const calendarItems = Array.from({ length: 60 }, () =>
    buildCalendarItem({ noteTexts, state: "cancelled" }),
  );
  const { store, services, setOnline, restartStore } = await startTestStore({
    state: { calendarItems },
  });
  await waitForState(store, selectUpcomingJobs);
  await setOnline(false);
  const restoredItems = selectUpcomingJobs((await restartStore()).getState());

  return { restoredItems, storedText: services.storage.items.get("persist:upcomingJobs") };
}

test("3 MB of notes are cut to a row that Android can read", async () => {
  const { storedText } = await restartWithManyNotes();

  expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test("the later jobs lose their notes, and no job is dropped", async () => {
  const { restoredItems } = await restartWithManyNotes();

  const noteCounts = restoredItems.map(({ notes }) => notes.length);

  expect(noteCounts).toEqual([...Array(10).fill(50), ...Array(50).fill(0)]);
});
