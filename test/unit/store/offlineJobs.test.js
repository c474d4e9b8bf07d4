import { api } from "@/store/api";
import { handoverApi } from "@/store/handoverApi";
import { jobsApi } from "@/store/jobsApi";
import { appForegrounded } from "@/store/lifecycleActions";
import { catchUpRequested, jobChanged, pushReceived } from "@/store/realtimeActions";

import { buildCalendarItem } from "../../fixtures/calendar";
import { buildTakenJob } from "../../fixtures/jobs";
import { flushPromises } from "../../support/flushPromises";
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

describe("the request count", () => {
  const CALENDAR_ROUTE = "GET /me/calendar";
  const JOB_ROUTE = "GET /jobs/{id}";

  /** Resolves to the number of requests to `route` that `trigger` causes in an idle store. */
  async function countRequests(fakeApi, route, trigger) {
    await flushPromises();
    const previousCount = fakeApi.getRequests(route).length;
    await trigger();
    await flushPromises();
    return fakeApi.getRequests(route).length - previousCount;
  }

  test.each([
    ["a return to the foreground", JOB_ROUTE, 0, appForegrounded()],
    ["a socket connection", JOB_ROUTE, 1, catchUpRequested()],
    ["a socket connection", CALENDAR_ROUTE, 1, catchUpRequested()],
    ["a job event", JOB_ROUTE, 1, jobChanged({ jobId: JOB.id })],
    ["a job's push", CALENDAR_ROUTE, 1, pushReceived({ type: "job_cancelled", jobId: JOB.id })],
  ])("of %s to %s is %i", async (_, route, expectedCount, action) => {
    const { store, fakeApi } = await startStoreWithUpcomingJob();

    const requestCount = await countRequests(fakeApi, route, () => store.dispatch(action));

    expect(requestCount).toBe(expectedCount);
  });

  test("of a launch is one for each cached job", async () => {
    const { fakeApi, restartStore } = await startStoreWithUpcomingJob();

    const requestCount = await countRequests(fakeApi, JOB_ROUTE, restartStore);

    expect(requestCount).toBe(1);
  });

  test("of a return to the foreground is one for a job that is on screen", async () => {
    const { store, fakeApi } = await startStoreWithUpcomingJob();
    store.dispatch(jobsApi.endpoints.getJob.initiate(JOB.id));

    const requestCount = await countRequests(fakeApi, JOB_ROUTE, () =>
      store.dispatch(appForegrounded()),
    );

    expect(requestCount).toBe(1);
  });
});
