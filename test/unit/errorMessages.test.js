import { i18n } from "@/locales/i18n";
import { getErrorMessage } from "@/utils/errorMessages";

const t = i18n.getFixedT("en");

test("an error is described by its code, never by the server's detail", () => {
  const error = { code: "already_applied", detail: "The user already has a pending application." };

  expect(getErrorMessage(error, t)).toBe("You have already applied to this job.");
});

test.each([[{ code: "added_in_a_later_release" }], [new TypeError("x is undefined")], [undefined]])(
  "%p gets the general message",
  (error) => {
    expect(getErrorMessage(error, t)).toBe("Something went wrong. Try again.");
  },
);

test.each([
  [20, "Try again in 1 minute."],
  [61, "Try again in 2 minutes."],
  [3600, "Try again in 60 minutes."],
  [80_000, "Try again in 23 hours."],
  [undefined, "Try again later."],
])("a rate limit with retryAfterSeconds %p says %p", (retryAfterSeconds, expected) => {
  expect(getErrorMessage({ code: "rate_limited", retryAfterSeconds }, t)).toContain(expected);
});
