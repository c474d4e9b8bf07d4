import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import CalendarScreen from "@/app/calendar/CalendarScreen";
import { appForegrounded } from "@/store/lifecycleActions";
import { jobChanged } from "@/store/realtimeActions";

import { createFakeNotifications } from "../../../dev/fakes/fakeNotifications";
import { throwProblem } from "../../fakeApi/responses";
import { buildCalendarItem } from "../../fixtures/calendar";
import { renderScreen } from "../../support/renderScreen";

const TODAY_AFTERNOON = "2027-01-11T14:00:00+03:00";
const DENIED_MESSAGE = "Notifications are off, so alarms will not ring.";

function renderCalendar(itemOverrides = [], options = {}) {
  return renderScreen(CalendarScreen, {
    state: { calendarItems: itemOverrides.map(buildCalendarItem) },
    ...options,
  });
}

const findButton = (name) => screen.findByRole("button", { name });
const findDay = (name) => screen.findByRole("radio", { name });

describe("month view", () => {
  test("opens on today's jobs with their times, venue, alarms and notes", async () => {
    await renderCalendar([
      {
        title: "File review",
        startAt: TODAY_AFTERNOON,
        alarmOffsets: [15, 30],
        noteTexts: ["Block C"],
      },
    ]);

    expect(
      await findButton("14:00 – 14:45, File review, Taken, Ankara Adliyesi, 2 alarms, 1 note"),
    ).toBeOnTheScreen();
  });

  test.each([
    ["Given", { relation: "given" }],
    ["Taken", { relation: "taken" }],
    ["Cancelled", { state: "cancelled" }],
    ["Unassigned", { state: "unassigned" }],
  ])("labels a job %s", async (label, overrides) => {
    await renderCalendar([{ startAt: TODAY_AFTERNOON, ...overrides }]);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test("a day's job count leaves out cancelled jobs", async () => {
    await renderCalendar([{ relation: "given" }, { relation: "taken" }, { state: "cancelled" }]);

    expect(await findDay("Tuesday 12 January, 2 jobs")).toBeOnTheScreen();
  });

  test.each([
    ["a past day", "2027-01-05T10:00:00+03:00", "Tuesday 5 January, 1 job"],
    ["yesterday", "2027-01-10T10:00:00+03:00", "Sunday 10 January, 1 job"],
    ["the Turkish date of a 01:30 job", "2027-01-13T22:30:00Z", "Thursday 14 January, 1 job"],
  ])("selecting %s lists its job", async (description, startAt, dayLabel) => {
    const { user } = await renderCalendar([{ title: "Police statement", startAt }]);

    await user.press(await findDay(dayLabel));

    expect(await findButton(/Police statement/)).toBeOnTheScreen();
  });

  test.each([
    ["Next month", "2027-02-01T10:00:00+03:00"],
    ["Previous month", "2026-12-01T10:00:00+03:00"],
  ])("%s lists the jobs of its first day", async (buttonName, startAt) => {
    const { user } = await renderCalendar([{ title: "Petition filing", startAt }]);

    await user.press(await findButton(buttonName));

    expect(await findButton(/Petition filing/)).toBeOnTheScreen();
  });

  test("Today returns from another month", async () => {
    const { user } = await renderCalendar();
    await user.press(await findButton("Next month"));

    await user.press(await findButton("Today"));

    expect(await findDay("Monday 11 January, Today")).toBeChecked();
  });

  test("a job opens its calendar item", async () => {
    const { user, fakeApi, getCurrentRoute } = await renderCalendar([{ startAt: TODAY_AFTERNOON }]);

    await user.press(await findButton(/Witness hearing/));

    expect(getCurrentRoute()).toEqual({
      name: "CalendarItem",
      params: { jobId: fakeApi.state.calendarItems[0].id },
    });
  });

  test("an empty day leads to the day of the next job", async () => {
    const { user } = await renderCalendar([{ startAt: "2027-02-01T10:00:00+03:00" }]);

    await user.press(await findButton("No jobs on this day, Next job: Mon 1 Feb 10:00"));

    expect(await findDay("Monday 1 February, 1 job")).toBeChecked();
  });

  test("an empty day with no later job leads to the open jobs", async () => {
    const { user, getCurrentRoute } = await renderCalendar();

    await user.press(await findButton(/No jobs on this day/));

    expect(getCurrentRoute()).toEqual({ name: "Jobs", params: { segment: "open" } });
  });

  test("a newly assigned job appears without a refresh", async () => {
    const { store, fakeApi } = await renderCalendar();
    await findButton(/No jobs on this day/);
    const item = buildCalendarItem({ startAt: TODAY_AFTERNOON });
    fakeApi.state.calendarItems.push(item);

    await act(async () => store.dispatch(jobChanged({ jobId: item.id })));

    expect(await findButton(/Witness hearing/)).toBeOnTheScreen();
  });

  test("a month that was never opened is readable offline", async () => {
    const { user, setOnline } = await renderCalendar([{ startAt: "2027-02-01T10:00:00+03:00" }]);
    await findButton(/No jobs on this day/);
    await setOnline(false);

    await user.press(await findButton("Next month"));

    expect(await findButton(/Witness hearing/)).toBeOnTheScreen();
  });

  test("shows a skeleton while loading", async () => {
    await renderCalendar([], { handlers: { "GET /me/calendar": () => new Promise(() => {}) } });

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("Retry recovers from a failed load", async () => {
    const handlers = { "GET /me/calendar": () => throwProblem("internal_error") };
    const { user, fakeApi } = await renderCalendar([{ startAt: TODAY_AFTERNOON }], { handlers });
    const retryButton = await findButton("Retry");
    fakeApi.resetHandler("GET /me/calendar");

    await user.press(retryButton);

    expect(await findButton(/Witness hearing/)).toBeOnTheScreen();
  });
});

describe("agenda view", () => {
  test("groups the jobs from today on under their dates", async () => {
    const { user } = await renderCalendar([
      { startAt: "2027-01-10T10:00:00+03:00" },
      { startAt: TODAY_AFTERNOON },
      { startAt: "2027-03-03T10:00:00+03:00" },
    ]);

    await user.press(screen.getByRole("tab", { name: "Agenda" }));

    const headings = await screen.findAllByRole("heading", { name: /day/ });
    expect(headings.map(({ props }) => props.children)).toEqual([
      "Today · Monday 11 January",
      "Wednesday 3 March",
    ]);
  });

  test("says when there is no upcoming job", async () => {
    const { user } = await renderCalendar();

    await user.press(screen.getByRole("tab", { name: "Agenda" }));

    expect(await screen.findByRole("heading", { name: "No upcoming jobs" })).toBeOnTheScreen();
  });
});

describe("a narrow window", () => {
  beforeEach(() => {
    jest
      .spyOn(Dimensions, "get")
      .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
  });
  afterEach(() => Dimensions.get.mockRestore());

  test("opens the agenda with a toggle button", async () => {
    const { user } = await renderCalendar();

    await user.press(await findButton("Show agenda"));

    expect(await screen.findByRole("heading", { name: "No upcoming jobs" })).toBeOnTheScreen();
  });

  test("returns to the month with the same button", async () => {
    const { user } = await renderCalendar();
    await user.press(await findButton("Show agenda"));

    await user.press(await findButton("Show month"));

    expect(await findButton(/No jobs on this day/)).toBeOnTheScreen();
  });
});

test("the notifications banner disappears once the permission is granted", async () => {
  const notifications = createFakeNotifications({ permissionStatus: "denied" });
  const { store } = await renderCalendar([], { services: { notifications } });
  await screen.findByText(DENIED_MESSAGE);
  notifications.setPermissionStatus("granted");

  await act(async () => store.dispatch(appForegrounded()));

  expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
});
