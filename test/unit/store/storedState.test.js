import { handoverApi } from "@/store/handoverApi";
import { selectJobFilters } from "@/store/jobFiltersSlice";
import { selectDraft, selectOutboxMessages } from "@/store/outboxSlice";
import { selectReportDraft } from "@/store/reportDraftsSlice";
import { selectCurrentUser, selectSessionStatus } from "@/store/sessionSlice";
import { selectLanguage, selectTheme } from "@/store/settingsSlice";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";
import { createReportInput } from "@/utils/completionReportForm";
import { buildJobSearchParams } from "@/utils/jobFilters";
import { getTimeKey } from "@/utils/turkeyTime";

import { operations } from "../../fakeApi/contract";
import { buildThread } from "../../fixtures/messages";
import {
  STORED_CALENDAR_ITEM,
  STORED_CASE_DETAILS,
  STORED_JOB_ID,
  STORED_SLICES,
  STORED_THREAD_ID,
  STORED_USER,
} from "../../fixtures/storedState";
import { createMemoryStorage, createMemoryTokenStorage } from "../../support/deviceFakes";
import { flushPromises } from "../../support/flushPromises";
import { startTestStore, TEST_TOKEN } from "../../support/startTestStore";

const selectCaseDetails = (state) =>
  handoverApi.endpoints.getCaseDetails.select(STORED_JOB_ID)(state).data;

/** redux-persist encodes each field as JSON, and then the whole slice. */
function encodeSlice(slice) {
  const entries = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** Launches the store offline, so that all of its state comes from `STORED_SLICES`. */
async function startFromStoredState() {
  const storage = createMemoryStorage();
  for (const [key, slice] of Object.entries(STORED_SLICES)) {
    await storage.setItem(`persist:${key}`, encodeSlice(slice));
  }
  const tokenStorage = createMemoryTokenStorage();
  await tokenStorage.setToken(TEST_TOKEN);

  const testStore = await startTestStore({
    services: { storage, tokenStorage },
    state: { threads: [buildThread({ id: STORED_THREAD_ID })] },
    isSignedIn: false,
    isOnline: false,
  });
  await flushPromises();
  return testStore;
}

test("every persisted slice has a stored literal", async () => {
  const { services, flushStorage } = await startTestStore();

  await flushStorage();

  const expectedKeys = Object.keys(STORED_SLICES).map((key) => `persist:${key}`);
  expect([...services.storage.items.keys()].sort()).toEqual(expectedKeys.sort());
});

test.each([
  ["the session", selectSessionStatus, "active"],
  ["the profile", selectCurrentUser, STORED_USER],
  ["the language", selectLanguage, "tr"],
  ["the theme", selectTheme, "dark"],
  ["a message draft", (state) => selectDraft(state, STORED_THREAD_ID), "Unfinished"],
  ["the outbox", selectOutboxMessages, STORED_SLICES.outbox.messages],
  ["the upcoming jobs", selectUpcomingJobs, [STORED_CALENDAR_ITEM]],
  ["the cache", selectCaseDetails, STORED_CASE_DETAILS],
])("restores %s", async (_, selectValue, expectedValue) => {
  const { store } = await startFromStoredState();

  expect(selectValue(store.getState())).toEqual(expectedValue);
});

test("the stored filters give the same search", async () => {
  const { store } = await startFromStoredState();

  const params = buildJobSearchParams(selectJobFilters(store.getState()), "2027-01-11");

  expect(params).toEqual({
    city: "İzmir",
    district: "Konak",
    type: "hearing",
    from: "2027-01-11T21:00:00.000Z",
    to: "2027-01-14T21:00:00.000Z",
    q: "tanık",
  });
});

test("the stored report draft gives the same report", async () => {
  const { store } = await startFromStoredState();

  const input = createReportInput(selectReportDraft(store.getState(), STORED_JOB_ID));

  expect(input).toEqual({
    summary: "First witness heard.",
    nextHearingAt: "2027-04-06T07:20:00.000Z",
    expensesKurus: 12_050,
  });
});

test("the stored default reminder and alarm are scheduled", async () => {
  const { services } = await startFromStoredState();

  const fireTimes = services.alarms.getScheduledAlarms().map(({ fireAt }) => getTimeKey(fireAt));

  expect(fireTimes).toEqual(["07:40", "09:10"]);
});

test("only the stored message that was waiting is sent", async () => {
  const { fakeApi, setOnline } = await startFromStoredState();

  await setOnline(true);
  await flushPromises();

  expect(fakeApi.state.messages).toMatchObject([{ text: "Waiting" }]);
});

test.each([
  ["GET /me", selectCurrentUser],
  ["GET /me/calendar/{id}", (state) => selectUpcomingJobs(state)[0]],
  ["GET /jobs/{id}/case-details", selectCaseDetails],
])("the restored response of %s matches the OpenAPI document", async (route, selectResponse) => {
  const { store } = await startFromStoredState();
  const operation = operations.find((candidate) => candidate.route === route);

  const data = selectResponse(store.getState());

  expect(() => operation.assertValidResponse({ status: 200, data })).not.toThrow();
});
