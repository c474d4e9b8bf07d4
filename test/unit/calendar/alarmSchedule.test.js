import { addHours } from "date-fns/addHours";

import { i18n } from "@/locales/i18n";
import { computeAlarmNotifications } from "@/utils/alarmSchedule";
import { getTimeKey } from "@/utils/turkeyTime";

import { buildCalendarItem } from "../../fixtures/calendar";

const START_AT = "2027-01-12T10:00:00+03:00";

function computeNotifications(items, { language = "en", ...overrides } = {}) {
  return computeAlarmNotifications(items, {
    userId: "user",
    defaultReminderMinutes: null,
    now: new Date("2027-01-11T09:00:00+03:00"),
    language,
    t: i18n.getFixedT(language),
    ...overrides,
  });
}

function computeFireTimes(itemOverrides, context) {
  const item = buildCalendarItem({ startAt: START_AT, ...itemOverrides });
  return computeNotifications([item], context).map(({ fireAt }) => getTimeKey(fireAt));
}

test("an alarm names its job and links to the calendar item", () => {
  const item = buildCalendarItem({ startAt: START_AT, alarmOffsets: [30] });

  expect(computeNotifications([item])).toEqual([
    {
      id: `alarm:user:${item.id}:30`,
      fireAt: new Date("2027-01-12T09:30:00+03:00"),
      title: item.title,
      body: "In 30 minutes · Today 10:00 · Ankara Adliyesi",
      url: `yerime://calendar/${item.id}`,
    },
  ]);
});

test.each([
  [0, "en", "Starts now · Today 10:00 · Ankara Adliyesi"],
  [90, "en", "In 1 h 30 min · Today 10:00 · Ankara Adliyesi"],
  [1440, "en", "In 1 day · Tomorrow 10:00 · Ankara Adliyesi"],
  [1450, "en", "In 1 day 10 min · Tomorrow 10:00 · Ankara Adliyesi"],
  [120, "tr", "2 saat sonra · Bugün 10:00 · Ankara Adliyesi"],
])("an alarm %i minutes before reads, in %s, %p", (minutesBefore, language, expectedBody) => {
  const item = buildCalendarItem({ startAt: START_AT, alarmOffsets: [minutesBefore] });

  const [notification] = computeNotifications([item], { language });

  expect(notification.body).toBe(expectedBody);
});

test("a job that was completed before its start has no alarm", () => {
  expect(computeFireTimes({ status: "completed", alarmOffsets: [30] })).toEqual([]);
});

test("a job that is marked done but not confirmed keeps its alarms", () => {
  expect(computeFireTimes({ status: "done_claimed", alarmOffsets: [30] })).toEqual(["09:30"]);
});

test("the default reminder rings in addition to five alarms", () => {
  const fireTimes = computeFireTimes(
    { alarmOffsets: [5, 10, 15, 30, 120] },
    { defaultReminderMinutes: 60 },
  );

  expect(fireTimes).toEqual(["08:00", "09:00", "09:30", "09:45", "09:50", "09:55"]);
});

test("an alarm at the offset of the default reminder rings once", () => {
  expect(computeFireTimes({ alarmOffsets: [60] }, { defaultReminderMinutes: 60 })).toEqual([
    "09:00",
  ]);
});

test("an alarm whose time has come is dropped", () => {
  const now = new Date("2027-01-12T09:30:00+03:00");

  expect(computeFireTimes({ alarmOffsets: [29, 30, 31] }, { now })).toEqual(["09:31"]);
});

test.each(["cancelled", "unassigned"])("an item that is %s has no notification", (state) => {
  expect(computeFireTimes({ state, alarmOffsets: [30] }, { defaultReminderMinutes: 60 })).toEqual(
    [],
  );
});

test("only the nearest 64 alarms are scheduled, whichever job they belong to", () => {
  const hourlyItems = Array.from({ length: 70 }, (_, index) =>
    buildCalendarItem({ startAt: addHours(START_AT, index).toISOString(), alarmOffsets: [0] }),
  );
  const distantItem = buildCalendarItem({
    startAt: "2027-02-10T12:00:00+03:00",
    alarmOffsets: [43_200],
  });

  const notifications = computeNotifications([...hourlyItems, distantItem]);

  const expectedItems = [distantItem, ...hourlyItems.slice(0, 63)];
  expect(notifications.map(({ url }) => url)).toEqual(
    expectedItems.map(({ id }) => `yerime://calendar/${id}`),
  );
});
