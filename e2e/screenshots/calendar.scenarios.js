import { getButton } from "../support/controls.js";
import { openDeepLink, openTab } from "../support/device.js";
import { createAssignedJob, postJob } from "../support/jobs.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLongText } from "../support/text.js";

const NOTIFICATIONS_DENIED = { storage: { notificationPermission: "denied" } };
const ISTANBUL_VENUE = { city: "İstanbul", district: "Kağıthane", venueName: "İstanbul Adliyesi" };

const getStartAt = (day, time) => `2027-01-${day}T${time}:00+03:00`;

async function createBusyWeek(createUser) {
  const [user, colleague] = [await createUser(), await createUser({ fullName: "Mert Koç" })];
  const takeJob = (fields) =>
    createAssignedJob({ owner: colleague, assignee: user, ...ISTANBUL_VENUE, ...fields });

  await createAssignedJob({
    owner: user,
    assignee: colleague,
    title: "Witness hearing",
    startAt: getStartAt(12, "09:40"),
  });
  const job = await takeJob({
    title: "Preliminary hearing",
    startAt: getStartAt(12, "11:00"),
    durationMin: 30,
  });
  await takeJob({ type: "file_review", title: "File review", startAt: getStartAt(12, "14:00") });
  const cancelledJob = await takeJob({
    type: "filing",
    title: "Petition filing",
    startAt: getStartAt(12, "15:30"),
  });
  await colleague.post(`/jobs/${cancelledJob.id}/cancel`);
  await takeJob({ title: "Expert report hearing", startAt: getStartAt(14, "10:15") });
  await postJob(user, { startAt: getStartAt(27, "13:30") });

  await user.post(`/jobs/${job.id}/alarms`, { minutesBefore: 1440 });
  await user.post(`/jobs/${job.id}/alarms`, { minutesBefore: 30 });
  await user.post(`/jobs/${job.id}/notes`, {
    text: "Courtroom is in block C, 4th floor. Pick up the stamp from the bar room first.",
  });
  return { user, job, cancelledJob };
}

defineScenario("calendar", {
  setUp: async ({ createUser }) => ({ ...(await createBusyWeek(createUser)), path: "calendar" }),
  requestPath: /^\/me\/calendar$/,
  navigate: (page) => page.getByRole("radio", { name: "Tuesday 12 January" }).click(),
  getContent: (page) => page.getByText("3 jobs"),
});

defineScenario("calendar-agenda", {
  setUp: async ({ createUser }) => ({ ...(await createBusyWeek(createUser)), path: "calendar" }),
  requestPath: /^\/me\/calendar$/,
  navigate: (page) => openTab(page, "Agenda"),
  getContent: (page) => page.getByRole("heading", { name: "Thursday 14 January" }),
});

defineScenario("calendar-item", {
  async setUp({ createUser }) {
    const data = await createBusyWeek(createUser);
    return { ...data, path: `calendar/${data.job.id}` };
  },
  requestPath: /^\/me\/calendar/,
  getContent: (page) => page.getByText("2 of 5"),
  states: {
    async "custom-alarm"(page) {
      await getButton(page, "Add alarm: Other").click();
      await page.getByRole("textbox", { name: "Minutes before the start" }).fill("45");
    },
    async "note-editor"(page) {
      await getButton(page, "Close").click();
      await getButton(page, "Edit note").click();
      await page.getByRole("dialog", { name: "Edit note" }).waitFor();
    },
    async cancelled(page, { cancelledJob }) {
      await getButton(page, "Close").click();
      await openDeepLink(page, `calendar/${cancelledJob.id}`);
      await page.getByText("This job was cancelled").waitFor();
    },
  },
});

defineScenario("calendar-empty", {
  setUp: async ({ createUser }) => ({ user: await createUser(), path: "calendar" }),
  getContent: (page) => page.getByText("No jobs on this day"),
  states: {
    async agenda(page) {
      await openTab(page, "Agenda");
      await page.getByText("No upcoming jobs").waitFor();
    },
    async "item-not-found"(page) {
      await openDeepLink(page, `calendar/${crypto.randomUUID()}`);
      await page.getByText("Not on your calendar").waitFor();
    },
  },
});

defineScenario("calendar-long-text-denied", {
  async setUp({ createUser }) {
    const [user, owner] = [await createUser(), await createUser({ fullName: buildLongText(80) })];
    const job = await createAssignedJob({
      owner,
      assignee: user,
      title: buildLongText(80),
      venueName: buildLongText(120),
      feeKurus: 10_000_000,
      startAt: getStartAt(11, "23:30"),
    });
    for (const minutesBefore of [0, 15, 60, 95, 600])
      await user.post(`/jobs/${job.id}/alarms`, { minutesBefore });
    await user.post(`/jobs/${job.id}/notes`, { text: buildLongText(500) });
    return { user, path: "calendar", appOptions: NOTIFICATIONS_DENIED };
  },
  getContent: (page) => page.getByText("1 job"),
  states: {
    async item(page) {
      await page.getByRole("button", { name: "23:30" }).click();
      await page.getByText("5 of 5").waitFor();
    },
    note: (page) => page.getByRole("button", { name: "Add note" }).scrollIntoViewIfNeeded(),
  },
});
