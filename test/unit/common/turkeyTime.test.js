import {
  addDaysToKey,
  combineDateAndTime,
  countDaysBetween,
  getDateKey,
  getTimeKey,
  toTurkeyTime,
} from "@/utils/turkeyTime";

test.each([
  ["2027-01-11T20:59:59Z", "2027-01-11"],
  ["2027-01-11T21:00:00Z", "2027-01-12"],
  ["2027-01-12", "2027-01-12"],
])("the date of %s in Turkey is %s", (instant, expected) => {
  expect(getDateKey(instant)).toBe(expected);
});

test.each(["2027-01-12T06:40:00Z", "2027-07-12T06:40:00Z"])(
  "%s is 09:40 in Turkey, which has no daylight saving time",
  (instant) => {
    expect(getTimeKey(instant)).toBe("09:40");
  },
);

test("combines a date and a time in Turkey into an instant", () => {
  expect(combineDateAndTime("2027-01-12", "01:30").toISOString()).toBe("2027-01-11T22:30:00.000Z");
});

test("returns a date whose getters use Turkey time", () => {
  expect(toTurkeyTime("2027-01-11T22:30:00Z").getHours()).toBe(1);
});

test.each([
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-01-01", -1, "2026-12-31"],
])("%s plus %i days is %s", (dateKey, dayCount, expected) => {
  expect(addDaysToKey(dateKey, dayCount)).toBe(expected);
});

test("counts the days to an earlier date as negative", () => {
  expect(countDaysBetween("2027-04-02", "2027-03-26")).toBe(-7);
});
