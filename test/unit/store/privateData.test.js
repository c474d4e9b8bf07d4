import { attachmentsApi } from "@/store/attachmentsApi";
import { handoverApi } from "@/store/handoverApi";
import { jobsApi } from "@/store/jobsApi";
import { catchUpRequested, jobChanged } from "@/store/realtimeActions";
import { reportDraftChanged, selectReportDraft } from "@/store/reportDraftsSlice";
import { signedOut } from "@/store/sessionSlice";

import { buildAttachment, buildCaseDetails } from "../../fixtures/handover";
import { buildGivenJob, buildTakenJob } from "../../fixtures/jobs";
import { startTestStore, waitForState } from "../../support/startTestStore";

const DRAFT = { summary: "First witness heard." };
const PRIVATE_VALUES = ["2026/418 E.", "Duruşma tutanağı.pdf", "+905320000001", DRAFT.summary];

/** Starts a store that has cached the private data of `job`, with no screen open. */
async function startWithPrivateData(job) {
  const testStore = await startTestStore({
    state: { jobs: [job], caseDetails: buildCaseDetails(), attachments: [buildAttachment()] },
  });
  const { store, services, flushStorage } = testStore;
  const fetchQuery = (endpoint) =>
    store.dispatch(endpoint.initiate(job.id, { subscribe: false, forceRefetch: true }));
  await fetchQuery(jobsApi.endpoints.getJob);
  await fetchQuery(handoverApi.endpoints.getCaseDetails);
  await fetchQuery(attachmentsApi.endpoints.listAttachments);
  store.dispatch(reportDraftChanged({ jobId: job.id, values: DRAFT }));
  services.fileSharing.deleteCachedFiles.mockClear();
  services.filePicker.deleteCachedFiles.mockClear();

  async function getStoredPrivateValues() {
    await flushStorage();
    const storedText = [...services.storage.items.values()].join();
    return PRIVATE_VALUES.filter((value) => storedText.includes(value));
  }

  const waitForEviction = () => waitForState(store, (state) => !selectReportDraft(state, job.id));
  return { ...testStore, fetchQuery, getStoredPrivateValues, waitForEviction };
}

test("keeps private data in storage while the assignment is active", async () => {
  const { fetchQuery, getStoredPrivateValues } = await startWithPrivateData(buildTakenJob());

  await fetchQuery(jobsApi.endpoints.getJob);

  expect(await getStoredPrivateValues()).toEqual(PRIVATE_VALUES);
});

test("restores a report draft after a restart", async () => {
  const job = buildTakenJob();
  const { restartStore } = await startWithPrivateData(job);

  const store = await restartStore();

  expect(selectReportDraft(store.getState(), job.id)).toEqual(DRAFT);
});

test.each([
  ["a job:changed event", (job) => jobChanged({ jobId: job.id })],
  ["a reconnection", () => catchUpRequested()],
])(
  "removes a former assignee's private data from storage after %s",
  async (trigger, createAction) => {
    const job = buildTakenJob();
    const { store, fakeApi, getStoredPrivateValues, waitForEviction } =
      await startWithPrivateData(job);
    fakeApi.state.jobs = [buildTakenJob({ id: job.id, status: "cancelled" })];

    store.dispatch(createAction(job));
    await waitForEviction();

    expect(await getStoredPrivateValues()).toEqual([]);
  },
);

test("removes private data on reconnection if only a mutation reported the end", async () => {
  const job = buildTakenJob();
  const { store, fakeApi, getStoredPrivateValues, waitForEviction } =
    await startWithPrivateData(job);
  const endedJob = buildTakenJob({ id: job.id, status: "cancelled" });
  fakeApi.state.jobs = [endedJob];
  store.dispatch(jobsApi.util.updateQueryData("getJob", job.id, () => endedJob));

  store.dispatch(catchUpRequested());
  await waitForEviction();

  expect(await getStoredPrivateValues()).toEqual([]);
});

test("deletes downloaded files when the job is no longer visible", async () => {
  const job = buildTakenJob();
  const { store, fakeApi, services, waitForEviction } = await startWithPrivateData(job);
  fakeApi.state.jobs = [];

  store.dispatch(jobChanged({ jobId: job.id }));
  await waitForEviction();

  expect(services.fileSharing.deleteCachedFiles).toHaveBeenCalled();
});

test("keeps the owner's case details after a cancellation", async () => {
  const { fetchQuery, getStoredPrivateValues } = await startWithPrivateData(
    buildGivenJob({ status: "cancelled" }),
  );

  await fetchQuery(jobsApi.endpoints.getJob);

  expect(await getStoredPrivateValues()).toContain("2026/418 E.");
});

test("deletes picked and downloaded files at sign-out", async () => {
  const { store, services } = await startWithPrivateData(buildTakenJob());

  store.dispatch(signedOut());

  expect(services.filePicker.deleteCachedFiles).toHaveBeenCalled();
  expect(services.fileSharing.deleteCachedFiles).toHaveBeenCalled();
});
