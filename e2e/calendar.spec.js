import { goOffline, openTab, restartApp } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { createAssignedJob, postJob } from "./support/jobs.js";

const NOTE_TEXT = "Courtroom is in block C, 4th floor.";

test("check 1: a new user's calendar is empty", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());

  await openTab(page, "Calendar");
  await expect(page.getByText("No jobs on this day")).toBeVisible();

  await openTab(page, "Agenda");
  await expect(page.getByRole("heading", { name: "No upcoming jobs" })).toBeVisible();
});

test("check 10: a note survives a restart and an alarm fires 30 minutes before the start", async ({
  createUser,
  openApp,
  advanceTimeTo,
}) => {
  const owner = await createUser();
  const job = await postJob(owner, { startAt: "2027-01-12T10:00:00+03:00" });
  const page = await openApp(owner, { path: `jobs/${job.id}` });
  const alarm = page.getByText("In 30 minutes · Today 10:00 · Ankara Adliyesi");

  await page.getByRole("button", { name: "Notes and alarms" }).click();
  await page.getByRole("button", { name: "Add note" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill(NOTE_TEXT);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("button", { name: "Add alarm: 30 minutes before" }).click();
  await expect(page.getByText("1 of 5")).toBeVisible();
  await restartApp(page, "calendar");
  await expect(page.getByRole("radio", { name: "12 January, 1 job" })).toBeVisible();

  await advanceTimeTo("2027-01-12T09:28:00+03:00");
  await expect(page.getByText("In 1 hour · Today 10:00")).toBeVisible();
  await expect(alarm).toBeHidden();

  await advanceTimeTo("2027-01-12T09:30:00+03:00");
  await alarm.click();
  await expect(page.getByText(NOTE_TEXT)).toBeVisible();
});

test("a 01:30 job stays on its Turkish date on a phone in New York", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await postJob(owner, { startAt: "2027-01-14T01:30:00+03:00" });
  const page = await openApp(owner, { path: "calendar", timezoneId: "America/New_York" });

  await page.getByRole("radio", { name: "Thursday 14 January, 1 job" }).click();

  await expect(page.getByRole("button", { name: "01:30 – 02:15" })).toBeVisible();
});

test("notes and alarms that were never opened are readable after an offline start", async ({
  createUser,
  openApp,
}) => {
  const [owner, assignee] = [await createUser(), await createUser()];
  const job = await createAssignedJob({ owner, assignee });
  await assignee.post(`/jobs/${job.id}/notes`, { text: NOTE_TEXT });
  await assignee.post(`/jobs/${job.id}/alarms`, { minutesBefore: 30 });
  const page = await openApp(assignee, { path: "calendar" });
  await expect(page.getByRole("radio", { name: "12 January, 1 job" })).toBeVisible();

  await goOffline(page);
  await restartApp(page, `calendar/${job.id}`);

  await expect(page.getByText(NOTE_TEXT)).toBeVisible();
  await expect(page.getByText("30 minutes before")).toBeVisible();
});

test("swiping the grid to the left shows the next month", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: "calendar" });
  const getDay = (name) => page.getByRole("radio", { name });

  await getDay("Saturday 16 January").dragTo(getDay("Tuesday 12 January"), { steps: 5 });

  await expect(page.getByRole("heading", { name: "February 2027" })).toBeVisible();
});

test("Today scrolls the agenda back to its start", async ({ createUser, openApp }) => {
  const owner = await createUser();
  for (let day = 11; day <= 20; day += 1)
    await postJob(owner, { startAt: `2027-01-${day}T14:00:00+03:00` });
  const page = await openApp(owner, { path: "calendar" });
  const todayHeading = page.getByRole("heading", { name: "Monday 11 January" });
  await openTab(page, "Agenda");
  await page.getByRole("heading", { name: "Tuesday 12 January" }).hover();
  await page.mouse.wheel(0, 400);
  await expect(todayHeading).not.toBeInViewport();

  await page.getByRole("button", { name: "Today" }).click();

  await expect(todayHeading).toBeInViewport();
});
