import { isAcknowledgementDue } from "@/utils/assignments";

test.each([
  ["2027-01-11T17:59:00+03:00", false],
  ["2027-01-11T18:00:00+03:00", true],
])("at %s, whether the acknowledgement of the next day's job is due is %s", (now, expected) => {
  expect(isAcknowledgementDue({ startAt: "2027-01-12T06:40:00Z" }, new Date(now))).toBe(expected);
});
