import { resolveDeepLink } from "@/app/navigation/resolveDeepLink";

const ID = "3f0c1a52-9a51-4c0e-8d3b-5b1f7e2a9c44";

test.each([
  [`yerime://jobs/${ID}`, { name: "JobDetail", params: { jobId: ID }, isTab: false }],
  [`yerime://threads/${ID}`, { name: "Thread", params: { threadId: ID }, isTab: false }],
  [`yerime://calendar/${ID}`, { name: "CalendarItem", params: { jobId: ID }, isTab: false }],
  [`yerime://users/${ID}/`, { name: "UserProfile", params: { userId: ID }, isTab: false }],
  ["yerime://messages", { name: "Messages", isTab: true }],
])("%s opens its route", (url, expectedRoute) => {
  expect(resolveDeepLink(url)).toEqual(expectedRoute);
});

test("a query string sets no parameter", () => {
  expect(resolveDeepLink(`yerime://users/${ID}?userId=../me`).params).toEqual({ userId: ID });
});

test.each([
  "yerime://",
  "yerime://unknown",
  "yerime://users/42",
  "yerime://users/..%2Fme",
  "yerime://expo-development-client/?url=x",
  `https://example.com/users/${ID}`,
])("%s opens nothing", (url) => {
  expect(resolveDeepLink(url)).toBeNull();
});
