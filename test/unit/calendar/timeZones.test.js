import { i18n } from "@/locales/i18n";
import { computeAlarmNotifications } from "@/utils/alarmSchedule";
import {
  addMonthsToKey,
  getMonthRange,
  groupItemsByDate,
  listMonthWeeks,
} from "@/utils/calendarDates";
import { createFormatters } from "@/utils/formatters";
import { combineDateAndTime } from "@/utils/turkeyTime";

import { buildCalendarItem } from "../../fixtures/calendar";

const LOCALE = { language: "en", t: i18n.getFixedT("en") };
const formatters = createFormatters({ ...LOCALE, todayKey: "2027-01-11" });

describe.each([
  { timeZone: "UTC", januaryOffsetMinutes: 0 },
  { timeZone: "Europe/Berlin", januaryOffsetMinutes: -60 },
  { timeZone: "America/New_York", januaryOffsetMinutes: 300 },
])("with the process in $timeZone", ({ timeZone, januaryOffsetMinutes }) => {
  beforeAll(() => globalThis.setProcessTimeZone(timeZone));

  test("local dates use that zone", () => {
    expect(new Date("2027-01-12").getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test.each(["00:00", "01:30", "23:59"])("a %s job stays on its date in Turkey", (time) => {
    const item = buildCalendarItem({ startAt: `2027-01-12T${time}:00+03:00` });

    expect(groupItemsByDate([item])).toEqual({ "2027-01-12": [item] });
  });

  test.each([
    ["2027-01-12T01:30:00+03:00", "Tomorrow 01:30"],
    // Local times that daylight saving skips in New York and in Berlin.
    ["2027-03-14T02:30:00+03:00", "Sun 14 Mar 02:30"],
    ["2027-03-28T02:30:00+03:00", "Sun 28 Mar 02:30"],
  ])("%s is shown as %s", (instant, expectedText) => {
    expect(formatters.formatDateTime(instant)).toBe(expectedText);
  });

  test("a date key is shown as that date", () => {
    expect(formatters.formatDayHeading("2027-02-01")).toBe("Monday 1 February");
  });

  test("an entered date and time are read as Turkey time", () => {
    expect(combineDateAndTime("2027-01-12", "01:30")).toEqual(new Date("2027-01-11T22:30:00Z"));
  });

  test("a month runs between two Turkish midnights", () => {
    expect(getMonthRange("2027-03")).toEqual({
      from: "2027-02-28T21:00:00.000Z",
      to: "2027-03-31T21:00:00.000Z",
    });
  });

  test.each([
    ["2027-01", -1, "2026-12"],
    ["2027-12", 1, "2028-01"],
  ])("%s plus %i months is %s", (monthKey, monthCount, expectedKey) => {
    expect(addMonthsToKey(monthKey, monthCount)).toBe(expectedKey);
  });

  test.each([
    { monthKey: "2027-01", firstKey: "2026-12-28", lastKey: "2027-01-31", dayCount: 35 },
    { monthKey: "2027-02", firstKey: "2027-02-01", lastKey: "2027-02-28", dayCount: 28 },
    { monthKey: "2027-03", firstKey: "2027-03-01", lastKey: "2027-04-04", dayCount: 35 },
    { monthKey: "2027-08", firstKey: "2027-07-26", lastKey: "2027-09-05", dayCount: 42 },
    { monthKey: "2028-02", firstKey: "2028-01-31", lastKey: "2028-03-05", dayCount: 35 },
  ])(
    "the grid of $monthKey runs from Monday $firstKey to $lastKey",
    ({ monthKey, ...expected }) => {
      const dateKeys = listMonthWeeks(monthKey).flat();

      expect({
        firstKey: dateKeys[0],
        lastKey: dateKeys.at(-1),
        dayCount: new Set(dateKeys).size,
      }).toEqual(expected);
    },
  );

  test.each([
    ["2027-03-14T15:00:00+03:00", "2027-03-13T15:00:00+03:00"],
    ["2027-03-28T15:00:00+03:00", "2027-03-27T15:00:00+03:00"],
  ])("a one-day alarm for %s ignores the local clock change", (startAt, expectedTime) => {
    const item = buildCalendarItem({ startAt, alarmOffsets: [1440] });
    const context = {
      ...LOCALE,
      userId: "user",
      defaultReminderMinutes: null,
      now: new Date("2027-01-11"),
    };

    const [notification] = computeAlarmNotifications([item], context);

    expect(notification.fireAt).toEqual(new Date(expectedTime));
  });
});
