import { api } from "@/store/api";
import { handoverApi } from "@/store/handoverApi";
import { jobsApi } from "@/store/jobsApi";

import { buildCalendarItem } from "../../fixtures/calendar";
import { buildTakenJob } from "../../fixtures/jobs";
import { startTestStore, waitForState } from "../../support/startTestStore";

const JOB = buildTakenJob({ status: "assigned" });

const selectJob = (state) => jobsApi.endpoints.getJob.select(JOB.id)(state).data;
const selectCaseDetails = (state) =>
  handoverApi.endpoints.getCaseDetails.select(JOB.id)(state).data;

async function startStoreWithUpcomingJob(otherCalendarItems = []) {
  const calendarItems = [...otherCalendarItems, buildCalendarItem({ id: JOB.id })];
  const testStore = await startTestStore({ state: { jobs: [JOB], calendarItems } });
  await waitForState(testStore.store, (state) => selectJob(state) && selectCaseDetails(state));
  return testStore;
}

test("an upcoming job that was never opened is readable after an offline cold start", async () => {
  const { setOnline, restartStore } = await startStoreWithUpcomingJob();
  await setOnline(false);

  const store = await restartStore();

  expect(selectJob(store.getState())).toEqual(JOB);
  expect(selectCaseDetails(store.getState())).toBeDefined();
});

test("an invalidation whose refetch fails keeps an upcoming job", async () => {
  const { store, setOnline } = await startStoreWithUpcomingJob();
  await setOnline(false);

  store.dispatch(api.util.invalidateTags(["Job"]));

  expect(selectJob(store.getState())).toEqual(JOB);
});

test("a cancelled job is not prefetched", async () => {
  const cancelledItem = buildCalendarItem({ state: "cancelled" });

  const { fakeApi } = await startStoreWithUpcomingJob([cancelledItem]);

  const fetchedJobIds = fakeApi.getRequests("GET /jobs/{id}").map(({ params }) => params.id);
  expect(fetchedJobIds).not.toContain(cancelledItem.id);
});
