import { createAssignedJob, createCompletedJob, postJob } from "../support/jobs.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLongText } from "../support/text.js";

async function createNotificationHistory({ user, createUser, advanceTimeTo }) {
  const owner = await createUser();
  const completedJob = await createCompletedJob({
    owner,
    assignee: user,
    title: "Preliminary hearing",
  });
  await owner.post(`/jobs/${completedJob.id}/rate`, { stars: 5 });
  await user.post("/me/notifications/read", {});

  await advanceTimeTo("2027-01-12T08:00:00+03:00");
  const ownJob = await postJob(user, { title: "File a petition" });
  await (await createUser()).post(`/jobs/${ownJob.id}/apply`, {});
  await createAssignedJob({ owner, assignee: user, title: "Witness hearing" });
}

defineScenario("notification-list", {
  async setUp({ createUser, advanceTimeTo }) {
    const user = await createUser();
    await createNotificationHistory({ user, createUser, advanceTimeTo });
    return { user, path: "notifications", createUser };
  },
  requestPath: /^\/me\/notifications$/,
  getContent: (page) => page.getByRole("heading", { name: "Earlier" }),
  states: {
    async "long-text"(page, { user, createUser }) {
      const owner = await createUser({ fullName: buildLongText(80) });
      const job = await createAssignedJob({ owner, assignee: user, title: buildLongText(80) });
      await owner.post(`/jobs/${job.id}/cancel`);
      await page.getByText("A job was cancelled").waitFor();
    },
  },
});

defineScenario("notification-list-empty-denied", {
  setUp: async ({ createUser }) => ({
    user: await createUser(),
    path: "notifications",
    appOptions: { storage: { notificationPermission: "denied" } },
  }),
  getContent: (page) => page.getByRole("heading", { name: "No activity yet" }),
});
