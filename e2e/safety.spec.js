import { foregroundApp, openDeepLink } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { createAssignedJob, createCompletedJob, postJob } from "./support/jobs.js";

async function chooseMenuItem(page, name) {
  await page.getByRole("button", { name: "More" }).click();
  await page.getByRole("button", { name }).click();
}

async function sendReport(page, reason) {
  await page.getByRole("radio", { name: reason }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  await expect(page.getByText("Report sent. Thank you.")).toBeVisible();
}

async function selectRows(server, statement) {
  return (await server.dependencies.pool.query(statement)).rows;
}

test("a reported job reaches the operators with its reason", async ({
  createUser,
  openApp,
  server,
}) => {
  const job = await postJob(await createUser());
  const page = await openApp(await createUser(), { path: `jobs/${job.id}` });

  await chooseMenuItem(page, "Report job");
  await sendReport(page, "Reveals client details");

  const reports = await selectRows(server, "SELECT target_id, reason FROM abuse_reports");
  expect(reports).toEqual([{ target_id: job.id, reason: "client_details" }]);
});

test("a reported review is marked for moderation", async ({ createUser, openApp, server }) => {
  const owner = await createUser();
  const assignee = await createUser();
  const job = await createCompletedJob({ owner, assignee });
  await owner.post(`/jobs/${job.id}/rate`, { stars: 1, comment: "Never came." });
  const page = await openApp(assignee, { path: "profile" });

  await page.getByRole("button", { name: "Report review" }).click();
  await sendReport(page, "False or misleading");

  expect(await selectRows(server, "SELECT reported FROM reviews")).toEqual([{ reported: true }]);
});

test("a block hides the user's jobs until it is lifted", async ({ createUser, openApp }) => {
  const job = await postJob(await createUser());
  const page = await openApp(await createUser(), { path: `jobs/${job.id}` });

  await chooseMenuItem(page, "Block member");
  await page.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();
  await expect(page.getByText("No jobs yet")).toBeVisible();

  await openDeepLink(page, "settings");
  await page.getByRole("button", { name: "Blocked members" }).click();
  await page.getByRole("button", { name: "Unblock Av. Elif Aydın" }).click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();

  await openDeepLink(page, "jobs");
  await expect(page.getByText(job.title)).toBeVisible();
});

test("a block ends the assignment between the two, after saying so", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const assignee = await createUser();
  const job = await createAssignedJob({ owner, assignee });
  const page = await openApp(owner, { path: `users/${assignee.id}` });
  await chooseMenuItem(page, "Block member");
  await expect(page.getByText("You have a job in progress together.")).toBeVisible();

  await page.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();

  await expect(page.getByText("You have blocked this member")).toBeVisible();
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({ status: "open", assigneeId: null });
});

test("an operator's suspension reaches a running app", async ({ createUser, openApp, server }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText("No jobs yet")).toBeVisible();

  await server.dependencies.pool.query("UPDATE users SET suspended_at = now()");
  await foregroundApp(page);

  await expect(page.getByRole("heading", { name: "Your account is suspended" })).toBeVisible();
});
