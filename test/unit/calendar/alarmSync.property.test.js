import * as fc from "fast-check";

import { calendarApi } from "@/store/calendarApi";
import { defaultReminderChanged } from "@/store/defaultReminderSlice";
import { appForegrounded } from "@/store/lifecycleActions";
import { jobChanged } from "@/store/realtimeActions";

import { buildCalendarItem } from "../../fixtures/calendar";
import { TEST_NOW } from "../../support/createTestServices";
import { flushPromises } from "../../support/flushPromises";
import { startAlarmStore } from "../../support/startAlarmStore";

const MINUTE_MS = 60_000;
const IOS_NOTIFICATION_LIMIT = 64;
const MAX_ALARMS_PER_JOB = 5;
const { createAlarm, deleteAlarm } = calendarApi.endpoints;

const toTimestamp = (startMinutes) =>
  new Date(TEST_NOW.getTime() + startMinutes * MINUTE_MS).toISOString();

/** Each step receives the running system, the item that it acts on, and random values. */
const STEPS = {
  moveJob(system, item, { startMinutes }) {
    item.startAt = toTimestamp(startMinutes);
    system.store.dispatch(jobChanged({ jobId: item.id }));
  },
  cancelJob(system, item) {
    item.state = "cancelled";
    system.services.push.deliver({ data: { type: "job_cancelled", jobId: item.id } });
  },
  async moveJobWhileClosed(system, item, { startMinutes }) {
    item.startAt = toTimestamp(startMinutes);
    system.store = await system.restartStore();
  },
  async restartApp(system) {
    system.store = await system.restartStore();
  },
  async addAlarm(system, { id: jobId, alarms }, { minutesBefore }) {
    const isDuplicate = alarms.some((alarm) => alarm.minutesBefore === minutesBefore);
    if (isDuplicate || alarms.length >= MAX_ALARMS_PER_JOB) return;
    await system.store.dispatch(createAlarm.initiate({ jobId, minutesBefore }));
  },
  async deleteAlarm(system, { id: jobId, alarms: [alarm] }) {
    if (alarm) await system.store.dispatch(deleteAlarm.initiate({ jobId, alarmId: alarm.id }));
  },
  changeReminder(system, item, { reminderMinutes }) {
    system.reminderMinutes = reminderMinutes;
    system.store.dispatch(defaultReminderChanged(reminderMinutes));
  },
  advanceClock({ store, services: { clock, alarms } }, item, { elapsedMinutes }) {
    clock.setTime(new Date(clock.now().getTime() + elapsedMinutes * MINUTE_MS));
    alarms.deliverDueAlarms(clock.now());
    store.dispatch(appForegrounded());
  },
};

/** The oracle. It derives `[fireTime, url]` pairs from the server's state, without the app's code. */
function listExpectedAlarms({ fakeApi, services, reminderMinutes }) {
  return fakeApi.state.calendarItems
    .filter(({ state }) => state === "active")
    .sort((first, second) => first.startAt.localeCompare(second.startAt))
    .flatMap(({ id, startAt, alarms }) => {
      const offsets = new Set(alarms.map(({ minutesBefore }) => minutesBefore));
      if (reminderMinutes !== null) offsets.add(reminderMinutes);
      return [...offsets].map((offset) => [
        Date.parse(startAt) - offset * MINUTE_MS,
        `yerime://calendar/${id}`,
      ]);
    })
    .filter(([fireTime]) => fireTime > services.clock.now().getTime())
    .sort(([firstTime], [secondTime]) => firstTime - secondTime)
    .slice(0, IOS_NOTIFICATION_LIMIT);
}

function listScheduledAlarms({ services }) {
  return services.alarms.getScheduledAlarms().map(({ fireAt, url }) => [fireAt.getTime(), url]);
}

const startMinutesArbitrary = fc.integer({ min: 1, max: 20_000 });
const offsetArbitrary = fc.constantFrom(0, 5, 15, 30, 60, 120, 1440);

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  itemIndex: fc.nat(),
  startMinutes: startMinutesArbitrary,
  minutesBefore: offsetArbitrary,
  reminderMinutes: fc.constantFrom(null, 15, 60, 1440),
  elapsedMinutes: fc.integer({ min: 1, max: 3000 }),
});

async function assertAlarmsAfterEachStep(jobs, steps) {
  const items = jobs.map(({ startMinutes, alarmOffsets }) =>
    buildCalendarItem({ startAt: toTimestamp(startMinutes), alarmOffsets }),
  );
  const system = { ...(await startAlarmStore(items)), reminderMinutes: 60 };

  for (const step of steps) {
    await STEPS[step.name](system, items[step.itemIndex % items.length], step);
    await flushPromises();

    expect(listScheduledAlarms(system)).toEqual(listExpectedAlarms(system));
  }
}

test.each([
  { jobCount: 3, minAlarmCount: 0, numRuns: 30 },
  // Enough alarms to exceed the limit of iOS.
  { jobCount: 16, minAlarmCount: 4, numRuns: 4 },
])(
  "the scheduled notifications of $jobCount jobs equal the expected set after any sequence of steps",
  async ({ jobCount, minAlarmCount, numRuns }) => {
    const jobArbitrary = fc.record({
      startMinutes: startMinutesArbitrary,
      alarmOffsets: fc.uniqueArray(offsetArbitrary, {
        minLength: minAlarmCount,
        maxLength: MAX_ALARMS_PER_JOB,
      }),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(jobArbitrary, { minLength: jobCount, maxLength: jobCount }),
        fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }),
        assertAlarmsAfterEachStep,
      ),
      { seed: 20270111, numRuns },
    );
  },
);
