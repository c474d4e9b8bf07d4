import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { jobsApi } from "@/store/jobsApi";
import { appForegrounded } from "@/store/lifecycleActions";
import { catchUpRequested } from "@/store/realtimeActions";
import { selectSessionStatus } from "@/store/sessionSlice";

import { throwNetworkError, throwProblem, throwTimeout } from "../../fakeApi/responses";
import { buildJob } from "../../fixtures/jobs";
import { createDeferred } from "../../support/createDeferred";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore } from "../../support/startTestStore";

const JOB = buildJob();
const JOB_ROUTE = "GET /jobs/{id}";
const CACHE_ITEM_KEY = "persist:cache";
const { getJob, applyToJob } = jobsApi.endpoints;

const getCachedJob = (store) => getJob.select(JOB.id)(store.getState()).data;
const fetchJob = (store, { subscribe = false } = {}) =>
  store.dispatch(getJob.initiate(JOB.id, { subscribe, forceRefetch: true }));

async function startStoreWithCachedJob(fetchOptions) {
  const testStore = await startTestStore({ state: { jobs: [JOB] } });
  await fetchJob(testStore.store, fetchOptions);
  return testStore;
}

describe("cached data", () => {
  test.each([
    ["a network error", throwNetworkError],
    ["a timeout", throwTimeout],
    ["a 500", () => throwProblem("internal_error")],
  ])("outlives %s and a restart", async (_, handler) => {
    const { store, fakeApi, restartStore } = await startStoreWithCachedJob();
    fakeApi.setHandler(JOB_ROUTE, handler);

    await fetchJob(store);

    expect(getCachedJob(await restartStore())).toEqual(JOB);
  });

  test.each(["forbidden", "not_found"])("is evicted from memory and disk by %s", async (code) => {
    const { store, fakeApi, restartStore } = await startStoreWithCachedJob();
    fakeApi.setHandler(JOB_ROUTE, () => throwProblem(code));

    await fetchJob(store);

    expect(getCachedJob(store)).toBeUndefined();
    expect(getCachedJob(await restartStore())).toBeUndefined();
  });

  test("is not invalidated by a mutation that fails offline", async () => {
    const { store, setOnline } = await startStoreWithCachedJob();
    await setOnline(false);

    await store.dispatch(applyToJob.initiate({ jobId: JOB.id }));

    expect(getCachedJob(store)).toEqual(JOB);
  });

  test("of a closed screen outlives a return to the foreground", async () => {
    const { store } = await startTestStore({ state: { jobs: [JOB] } });
    const subscription = fetchJob(store, { subscribe: true });
    await subscription;
    subscription.unsubscribe();

    store.dispatch(appForegrounded());

    expect(getCachedJob(store)).toEqual(JOB);
  });
});

describe("a subscribed query", () => {
  test("is refetched when the app returns to the foreground", async () => {
    const { store, fakeApi } = await startStoreWithCachedJob({ subscribe: true });
    fakeApi.state.jobs = [{ ...JOB, title: "Changed" }];

    store.dispatch(appForegrounded());

    await waitFor(() => expect(getCachedJob(store).title).toBe("Changed"));
  });

  test.each([
    ["background", 1],
    ["inactive", 0],
  ])("after the app state %s, is refetched %i times", async (appState, expectedCount) => {
    const { fakeApi } = await startStoreWithCachedJob({ subscribe: true });
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    const previousCount = fakeApi.getRequests(JOB_ROUTE).length;

    emitAppState(appState);
    emitAppState("active");
    await flushPromises();

    expect(fakeApi.getRequests(JOB_ROUTE)).toHaveLength(previousCount + expectedCount);
  });

  test("is refetched if its request started before the socket connected", async () => {
    const { store, fakeApi } = await startTestStore({
      state: { jobs: [{ ...JOB, title: "Changed" }] },
    });
    const staleResponse = createDeferred();
    fakeApi.setHandler(JOB_ROUTE, () => staleResponse.promise);
    fetchJob(store, { subscribe: true });
    await flushPromises();
    fakeApi.resetHandler(JOB_ROUTE);

    store.dispatch(catchUpRequested());
    staleResponse.resolve(JOB);

    await waitFor(() => expect(getCachedJob(store).title).toBe("Changed"));
  });

  test("is refetched when the connection returns", async () => {
    const { store, fakeApi, setOnline } = await startStoreWithCachedJob({ subscribe: true });
    await setOnline(false);
    fakeApi.state.jobs = [{ ...JOB, title: "Changed" }];

    await setOnline(true);

    await waitFor(() => expect(getCachedJob(store).title).toBe("Changed"));
  });
});

describe("the persisted cache", () => {
  test.each([
    ["of another version", (text) => text.replace(/version\\":\d+/, 'version\\":0')],
    ["that is corrupt", (text) => text.slice(0, 100)],
  ])("%s is dropped, and the session kept", async (_, alterText) => {
    const { services, restartStore } = await startStoreWithCachedJob();
    const { items } = services.storage;
    services.storage.getItem = async (key) =>
      key === CACHE_ITEM_KEY ? alterText(items.get(key)) : items.get(key);
    jest.spyOn(console, "log").mockImplementationOnce(() => {});

    const store = await restartStore();

    expect(getCachedJob(store)).toBeUndefined();
    expect(selectSessionStatus(store.getState())).toBe("active");
  });

  test("stays under 1.5 MB however much is fetched", async () => {
    const { store, services, flushStorage } = await startTestStore();
    const jobs = Array.from({ length: 1000 }, () => buildJob({ description: 'ş"\n'.repeat(333) }));

    store.dispatch(
      jobsApi.util.upsertQueryEntries(
        jobs.map((job) => ({ endpointName: "getJob", arg: job.id, value: job })),
      ),
    );
    await flushStorage();

    const byteCount = Buffer.byteLength(services.storage.items.get(CACHE_ITEM_KEY));
    expect(byteCount).toBeGreaterThan(1_400_000);
    expect(byteCount).toBeLessThan(1_500_000);
  });
});
