import { addMinutes } from "date-fns/addMinutes";

import { jobsApi } from "@/store/jobsApi";
import { appBackgrounded, appForegrounded } from "@/store/lifecycleActions";

import { buildJob } from "../../fixtures/jobs";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore } from "../../support/startTestStore";

const { listOpenJobs } = jobsApi.endpoints;
const PAGE_COUNT = 6;

/** Starts a store in which Open jobs is on screen and scrolled to page `PAGE_COUNT`. */
async function startWithScrolledList() {
  const jobs = Array.from({ length: PAGE_COUNT * 20 }, () => buildJob());
  const { store, fakeApi, services } = await startTestStore({ state: { jobs } });
  await store.dispatch(listOpenJobs.initiate({}));
  for (let pageCount = 1; pageCount < PAGE_COUNT; pageCount += 1) {
    await store.dispatch(listOpenJobs.initiate({}, { direction: "forward", subscribe: false }));
  }

  function spendInBackground(minuteCount) {
    store.dispatch(appBackgrounded());
    services.clock.setTime(addMinutes(services.clock.now(), minuteCount));
    store.dispatch(appForegrounded());
    return flushPromises();
  }

  return { store, fakeApi, spendInBackground };
}

test("a list keeps its pages through 9 minutes in the background", async () => {
  const { store, spendInBackground } = await startWithScrolledList();

  await spendInBackground(9);

  expect(listOpenJobs.select({})(store.getState()).data.pages).toHaveLength(PAGE_COUNT);
});

test("a list refetches only 3 pages after 10 minutes in the background", async () => {
  const { fakeApi, spendInBackground } = await startWithScrolledList();
  const previousCount = fakeApi.getRequests("GET /jobs").length;

  await spendInBackground(10);

  expect(fakeApi.getRequests("GET /jobs")).toHaveLength(previousCount + 3);
});
