import {
  buildJobSearchParams,
  EMPTY_JOB_FILTERS,
  removeElapsedDateRange,
} from "@/utils/jobFilters";

const TODAY_KEY = "2027-01-11";

const buildParams = (filters) =>
  buildJobSearchParams({ ...EMPTY_JOB_FILTERS, ...filters }, TODAY_KEY);

describe("buildJobSearchParams", () => {
  test("omits unset filters and blank search text", () => {
    expect(buildParams({ searchText: "  " })).toEqual({});
  });

  test.each([
    [{ preset: "today" }, "2027-01-10T21:00:00.000Z", "2027-01-11T21:00:00.000Z"],
    [{ preset: "tomorrow" }, "2027-01-11T21:00:00.000Z", "2027-01-12T21:00:00.000Z"],
    [{ preset: "nextSevenDays" }, "2027-01-10T21:00:00.000Z", "2027-01-17T21:00:00.000Z"],
    [
      { firstDay: "2027-01-30", lastDay: "2027-01-31" },
      "2027-01-29T21:00:00.000Z",
      "2027-01-31T21:00:00.000Z",
    ],
  ])("covers whole Turkey days for %j", (dateRange, from, to) => {
    expect(buildParams({ dateRange })).toEqual({ from, to });
  });

  test("truncates the search text to the API limit without splitting a character", () => {
    expect(buildParams({ searchText: "𝒜".repeat(101) })).toEqual({ q: "𝒜".repeat(100) });
  });
});

describe("removeElapsedDateRange", () => {
  test("drops a range that ended yesterday", () => {
    const dateRange = { firstDay: "2027-01-08", lastDay: "2027-01-10" };

    expect(removeElapsedDateRange({ dateRange }, TODAY_KEY)).toEqual({ dateRange: null });
  });

  test.each([{ firstDay: "2027-01-08", lastDay: TODAY_KEY }, { preset: "today" }])(
    "keeps %j",
    (dateRange) => {
      expect(removeElapsedDateRange({ dateRange }, TODAY_KEY)).toEqual({ dateRange });
    },
  );
});
