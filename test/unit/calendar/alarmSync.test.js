import { api } from "@/store/api";
import { calendarApi } from "@/store/calendarApi";
import { jobsApi } from "@/store/jobsApi";
import { appForegrounded } from "@/store/lifecycleActions";
import { catchUpRequested, jobChanged, pushReceived } from "@/store/realtimeActions";
import { selectToken, sessionExpired } from "@/store/sessionSlice";
import { signOut, startSession } from "@/store/sessionThunks";
import { languageChanged } from "@/store/settingsSlice";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";
import { combineDateAndTime } from "@/utils/turkeyTime";

import { createPage, throwProblem, throwTimeout } from "../../fakeApi/responses";
import { buildCalendarItem } from "../../fixtures/calendar";
import { createId } from "../../fixtures/ids";
import { buildOwnJob } from "../../fixtures/jobs";
import { buildMe } from "../../fixtures/users";
import { flushPromises } from "../../support/flushPromises";
import { startAlarmStore } from "../../support/startAlarmStore";

const JOB_ID = createId();
const CALENDAR_ROUTE = "GET /me/calendar";

const getTomorrowAt = (timeKey) => combineDateAndTime("2027-01-12", timeKey);
const failRequest = () => throwProblem("internal_error");

const INITIAL_FIRE_TIMES = [getTomorrowAt("09:00"), getTomorrowAt("09:30")];

/** Starts with the user's own job tomorrow at 10:00, which has a 30-minute alarm. */
async function startWithJob() {
  const startAt = getTomorrowAt("10:00").toISOString();
  const item = buildCalendarItem({
    id: JOB_ID,
    startAt,
    relation: "given",
    status: "open",
    alarmOffsets: [30],
  });
  const job = buildOwnJob({ id: JOB_ID, startAt });
  return { item, job, ...(await startAlarmStore([item], { state: { jobs: [job] } })) };
}

describe("on a new phone", () => {
  test("the alarms and the default reminder are scheduled after sign-in", async () => {
    const { getFireTimes } = await startWithJob();

    expect(await getFireTimes()).toEqual(INITIAL_FIRE_TIMES);
  });

  test("jobs beyond the first page get their reminders", async () => {
    const { getFireTimes } = await startAlarmStore(
      Array.from({ length: 25 }, () => buildCalendarItem()),
    );

    expect(await getFireTimes()).toHaveLength(25);
  });

  test("the notification permission is requested when there are alarms", async () => {
    const { services } = await startWithJob();

    expect(await services.notifications.getPermissionStatus()).toBe("granted");
  });

  test("the notification permission is not requested for an empty calendar", async () => {
    const { services } = await startAlarmStore([]);

    expect(await services.notifications.getPermissionStatus()).toBe("undetermined");
  });
});

describe("after a change on the server", () => {
  test.each([
    ["on foreground", appForegrounded()],
    ["on a push", pushReceived({ type: "city_alert" })],
    ["on a socket event", jobChanged({ jobId: JOB_ID })],
    ["when the socket reconnects", catchUpRequested()],
  ])("the alarms move %s", async (trigger, action) => {
    const { item, store, getFireTimes } = await startWithJob();
    item.startAt = getTomorrowAt("14:00").toISOString();

    store.dispatch(action);

    expect(await getFireTimes()).toEqual([getTomorrowAt("13:00"), getTomorrowAt("13:30")]);
  });

  test("unchanged items keep their identity", async () => {
    const { store, fakeApi } = await startWithJob();
    const [previousItem] = selectUpcomingJobs(store.getState());
    fakeApi.state.calendarItems.push(
      buildCalendarItem({ startAt: getTomorrowAt("08:00").toISOString() }),
    );

    store.dispatch(appForegrounded());
    await flushPromises();

    expect(selectUpcomingJobs(store.getState())[1]).toBe(previousItem);
  });
});

describe("while the calendar cannot be fetched", () => {
  async function startWithFailingCalendar() {
    const context = await startWithJob();
    context.fakeApi.setHandler(CALENDAR_ROUTE, failRequest);
    return context;
  }

  test("an added alarm is scheduled", async () => {
    const { store, getFireTimes } = await startWithFailingCalendar();

    await store.dispatch(
      calendarApi.endpoints.createAlarm.initiate({ jobId: JOB_ID, minutesBefore: 15 }),
    );

    expect(await getFireTimes()).toEqual([...INITIAL_FIRE_TIMES, getTomorrowAt("09:45")]);
  });

  test("an edit of the start moves the alarms", async () => {
    const { job, store, getFireTimes } = await startWithFailingCalendar();
    const { type, title, city, district, venueName, durationMin, feeKurus } = job;
    const input = {
      type,
      title,
      city,
      district,
      venueName,
      durationMin,
      feeKurus,
      startAt: getTomorrowAt("14:00"),
    };

    await store.dispatch(jobsApi.endpoints.updateJob.initiate({ jobId: JOB_ID, ...input }));

    expect(await getFireTimes()).toEqual([getTomorrowAt("13:00"), getTomorrowAt("13:30")]);
  });

  test("cancelling the job cancels its alarms", async () => {
    const { store, getFireTimes } = await startWithFailingCalendar();

    await store.dispatch(jobsApi.endpoints.cancelJob.initiate({ jobId: JOB_ID }));

    expect(await getFireTimes()).toEqual([]);
  });

  test("a failed fetch cancels no alarm", async () => {
    const { store, getFireTimes } = await startWithFailingCalendar();

    store.dispatch(appForegrounded());

    expect(await getFireTimes()).toEqual(INITIAL_FIRE_TIMES);
  });

  test("an evicted cache cancels no alarm", async () => {
    const { store, getFireTimes } = await startWithFailingCalendar();

    store.dispatch(api.util.resetApiState());
    store.dispatch(appForegrounded());

    expect(await getFireTimes()).toEqual(INITIAL_FIRE_TIMES);
  });

  test("a launch with empty storage cancels no alarm", async () => {
    const { services, restartStore, getFireTimes } = await startWithFailingCalendar();
    jest.spyOn(services.storage, "getItem").mockResolvedValue(null);

    await restartStore();

    expect(await getFireTimes()).toEqual(INITIAL_FIRE_TIMES);
  });

  test("another user's sign-in cancels the previous user's alarms", async () => {
    const { store, getFireTimes } = await startWithFailingCalendar();
    store.dispatch(sessionExpired());

    await store.dispatch(startSession({ token: "other-token", user: buildMe({ id: createId() }) }));

    expect(await getFireTimes()).toEqual([]);
  });
});

describe("after a failed fetch of a new job", () => {
  const RETRY_DELAY_MS = 10_000;

  async function startWithFailedFetch(handler) {
    const context = await startAlarmStore([]);
    const { store, fakeApi } = context;
    fakeApi.state.calendarItems.push(buildCalendarItem({ id: JOB_ID }));
    fakeApi.setHandler(CALENDAR_ROUTE, handler);
    jest.useFakeTimers();
    store.dispatch(jobChanged({ jobId: JOB_ID }));
    await flushPromises();
    fakeApi.resetHandler(CALENDAR_ROUTE);
    return context;
  }

  afterEach(() => jest.useRealTimers());

  test.each([
    ["a timeout", throwTimeout],
    ["a 500", failRequest],
  ])("a retry after %s schedules its reminder", async (_, handler) => {
    const { getFireTimes } = await startWithFailedFetch(handler);

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(await getFireTimes()).toEqual([getTomorrowAt("08:40")]);
  });

  test("no retry follows a sign-out", async () => {
    const { store, fakeApi } = await startWithFailedFetch(failRequest);
    await store.dispatch(signOut());
    const previousCount = fakeApi.getRequests(CALENDAR_ROUTE).length;

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(fakeApi.getRequests(CALENDAR_ROUTE)).toHaveLength(previousCount);
  });
});

test("a failed second page cancels no alarm", async () => {
  const items = Array.from({ length: 25 }, () => buildCalendarItem());
  const { store, fakeApi, getFireTimes } = await startAlarmStore(items);
  fakeApi.setHandler(CALENDAR_ROUTE, ({ query }) =>
    query.cursor ? failRequest() : createPage(items, query),
  );

  store.dispatch(appForegrounded());

  expect(await getFireTimes()).toHaveLength(25);
});

test("an expired session cancels no alarm, even after a restart", async () => {
  const { store, fakeApi, restartStore, getFireTimes } = await startWithJob();
  fakeApi.setHandler(CALENDAR_ROUTE, () => throwProblem("unauthorized"));
  store.dispatch(appForegrounded());
  await flushPromises();

  const restartedStore = await restartStore();

  expect(selectToken(restartedStore.getState())).toBeNull();
  expect(await getFireTimes()).toEqual(INITIAL_FIRE_TIMES);
});

test("signing out cancels every alarm", async () => {
  const { store, getFireTimes } = await startWithJob();

  await store.dispatch(signOut());

  expect(await getFireTimes()).toEqual([]);
});

test("a change of language rewrites the scheduled text", async () => {
  const { store, services } = await startWithJob();

  store.dispatch(languageChanged("tr"));
  await flushPromises();

  expect(services.alarms.getScheduledAlarms()[0].body).toMatch(/^1 saat sonra/);
});
