import { createAlarmReconciler } from "@/services/alarmReconciler";
import { logger } from "@/utils/logger";

import { createFakeAlarms } from "../../../dev/fakes/fakeAlarms";

const FIRST = { id: "first", fireAt: new Date("2027-01-12T06:00:00Z") };
const SECOND = { id: "second", fireAt: new Date("2027-01-12T07:00:00Z") };

function createReconciler(alarms = createFakeAlarms()) {
  const reconcileAlarms = createAlarmReconciler(alarms);
  return { alarms, reconcileTo: (notifications) => reconcileAlarms(() => ({ notifications })) };
}

afterEach(() => jest.restoreAllMocks());

test("leaves an unchanged notification alone", async () => {
  const { alarms, reconcileTo } = createReconciler();
  await reconcileTo([FIRST]);
  const scheduleAlarm = jest.spyOn(alarms, "scheduleAlarm");

  await reconcileTo([FIRST, SECOND]);

  expect(scheduleAlarm.mock.calls).toEqual([[SECOND]]);
});

test("schedules a listed notification again after a launch", async () => {
  const { alarms, reconcileTo } = createReconciler();
  await reconcileTo([FIRST]);
  const scheduleAlarm = jest.spyOn(alarms, "scheduleAlarm");

  await createReconciler(alarms).reconcileTo([FIRST]);

  expect(scheduleAlarm.mock.calls).toEqual([[FIRST]]);
});

test("restores a notification that the system dropped", async () => {
  const { alarms, reconcileTo } = createReconciler();
  await reconcileTo([FIRST]);
  await alarms.cancelAlarm(FIRST.id);

  await reconcileTo([FIRST]);

  expect(alarms.getScheduledAlarms()).toEqual([FIRST]);
});

test("the last of two overlapping calls decides", async () => {
  const { alarms, reconcileTo } = createReconciler();

  await Promise.all([reconcileTo([FIRST]), reconcileTo([SECOND])]);

  expect(alarms.getScheduledAlarms()).toEqual([SECOND]);
});

test("one refused notification does not stop the others", async () => {
  const { alarms, reconcileTo } = createReconciler();
  jest.spyOn(logger, "warn").mockReturnValue();
  jest.spyOn(alarms, "scheduleAlarm").mockRejectedValueOnce(new Error("Refused"));

  await reconcileTo([FIRST, SECOND]);

  expect(alarms.getScheduledAlarms()).toEqual([SECOND]);
});

test.each([
  ["scheduleAlarm", "warn"],
  ["listAlarmIds", "error"],
])("the next run recovers from a failure of %s", async (methodName, logLevel) => {
  const { alarms, reconcileTo } = createReconciler();
  jest.spyOn(logger, logLevel).mockReturnValue();
  jest.spyOn(alarms, methodName).mockRejectedValueOnce(new Error("Refused"));
  await reconcileTo([FIRST]);

  await reconcileTo([FIRST]);

  expect(alarms.getScheduledAlarms()).toEqual([FIRST]);
});
