import { screen, waitFor } from "@testing-library/react-native";

import DefaultReminderRow from "@/app/calendar/DefaultReminderRow";
import { getTimeKey } from "@/utils/turkeyTime";

import { createFakeNotifications } from "../../../dev/fakes/fakeNotifications";
import { throwProblem } from "../../fakeApi/responses";
import { buildCalendarItem } from "../../fixtures/calendar";
import { renderScreen } from "../../support/renderScreen";
import { pressButton } from "../../support/screenActions";
import { renderCalendarItem } from "./renderCalendarItem";

function expectFireTimes({ alarms }, expectedTimes) {
  return waitFor(() => {
    expect(alarms.getScheduledAlarms().map(({ fireAt }) => getTimeKey(fireAt))).toEqual(
      expectedTimes,
    );
  });
}

async function submitCustomAlarm({ user }, amount, unit) {
  await pressButton("Add alarm: Other");
  await user.press(await screen.findByRole("tab", { name: unit }));
  await user.paste(screen.getByLabelText(`${unit} before the start`), amount);
  await pressButton("Add alarm");
}

test("a preset alarm is listed and scheduled", async () => {
  const { services } = await renderCalendarItem();

  await pressButton("Add alarm: 30 minutes before");

  expect(await screen.findByText("Tomorrow 09:30")).toBeOnTheScreen();
  await expectFireTimes(services, ["09:00", "09:30"]);
});

test("a deleted alarm is cancelled", async () => {
  const { services } = await renderCalendarItem({ alarmOffsets: [30] });
  await expectFireTimes(services, ["09:00", "09:30"]);

  await pressButton("Delete alarm: 30 minutes before");

  expect(await screen.findByText("0 of 5")).toBeOnTheScreen();
  await expectFireTimes(services, ["09:00"]);
});

test("the first alarm asks for the notification permission", async () => {
  const { services } = await renderCalendarItem({
    startAt: "2027-01-11T09:45:00+03:00",
  });
  const requestPermission = jest.spyOn(services.notifications, "requestPermission");

  await pressButton("Add alarm: 15 minutes before");

  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

test("a refusal by the server is shown with its reason", async () => {
  const handlers = { "POST /jobs/{id}/alarms": () => throwProblem("alarm_in_past") };
  await renderCalendarItem({}, { handlers });

  await pressButton("Add alarm: 1 day before");

  expect(await screen.findByText("That time has already passed.")).toBeOnTheScreen();
});

test("a custom offset is converted from its unit", async () => {
  const context = await renderCalendarItem();

  await submitCustomAlarm(context, " 3 ", "Hours");

  expect(await screen.findByText("3 hours before")).toBeOnTheScreen();
  await expectFireTimes(context.services, ["07:00", "09:00"]);
});

test.each([
  ["1,5", "Hours", "Enter a whole number, such as 3."],
  ["31", "Days", "An alarm can be at most 30 days before the start."],
  ["2", "Days", "That time has already passed."],
  ["30", "Minutes", "You already have an alarm for that time."],
])("a custom offset of %s %s is refused: %s", async (amount, unit, expectedError) => {
  const context = await renderCalendarItem({ alarmOffsets: [30] });

  await submitCustomAlarm(context, amount, unit);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(context.fakeApi.getRequests("POST /jobs/{id}/alarms")).toEqual([]);
});

test.each([
  ["has five alarms", { alarmOffsets: [5, 10, 20, 40, 50] }, /Delete one to add another/],
  ["is cancelled", { state: "cancelled" }, /This job was cancelled/],
  ["is unassigned", { state: "unassigned" }, /no longer yours/],
  ["is completed", { status: "completed" }, /This job is completed/],
  ["has started", { startAt: "2027-01-11T08:00:00+03:00" }, /The start time has passed/],
])(
  "a job that %s offers no new alarm and says why",
  async (description, overrides, expectedReason) => {
    await renderCalendarItem(overrides);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: /Add alarm/ })).toEqual([]);
  },
);

test("with notifications denied, a banner opens the system settings", async () => {
  const notifications = createFakeNotifications({ permissionStatus: "denied" });
  const openSettings = jest.spyOn(notifications, "openSettings");
  await renderCalendarItem({}, { services: { notifications } });

  await pressButton("Settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe("default reminder", () => {
  test("is listed without counting toward the five alarms", async () => {
    await renderCalendarItem();

    expect(screen.getByText("Tomorrow 09:00 · Default reminder")).toBeOnTheScreen();
    expect(screen.getByText("0 of 5")).toBeOnTheScreen();
  });

  test("is listed among the alarms in firing order", async () => {
    await renderCalendarItem({ alarmOffsets: [30, 120] });

    const titles = screen.getAllByText(/ before$/).map((title) => title.props.children);

    expect(titles).toEqual(["2 hours before", "1 hour before", "30 minutes before"]);
  });

  test("is not offered again as a preset", async () => {
    await renderCalendarItem();

    expect(screen.queryByLabelText("Add alarm: 1 hour before")).not.toBeOnTheScreen();
  });

  test.each([
    ["2 hours before", ["07:40"]],
    ["Off", []],
  ])("the setting %p reschedules it", async (optionName, expectedTimes) => {
    const { user, services } = await renderScreen(DefaultReminderRow, {
      state: { calendarItems: [buildCalendarItem()] },
    });
    await expectFireTimes(services, ["08:40"]);
    await user.press(screen.getByRole("button", { name: "Default reminder, 1 hour before" }));

    await user.press(await screen.findByRole("radio", { name: optionName }));

    await expectFireTimes(services, expectedTimes);
  });
});
