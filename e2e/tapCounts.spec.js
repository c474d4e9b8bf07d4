import { expect, test } from "./support/fixtures.js";
import { createCompletedJob, postJob } from "./support/jobs.js";

test("applying takes 3 taps from the Jobs tab", async ({ createUser, openApp }) => {
  const job = await postJob(await createUser());
  const page = await openApp(await createUser());

  await page.getByRole("button", { name: job.title }).click();
  await page.getByRole("button", { name: "Apply" }).click();
  await page.getByRole("button", { name: "Send application" }).click();

  await expect(page.getByRole("heading", { name: "Your application" })).toBeVisible();
});

test("assigning takes 3 taps from a notification", async ({ createUser, openApp }) => {
  const owner = await createUser();
  const applicant = await createUser();
  const job = await postJob(owner);
  await applicant.post(`/jobs/${job.id}/apply`, {});
  const page = await openApp(owner, { path: "notifications" });

  await page.getByRole("button", { name: `${applicant.fullName} applied` }).click();
  await page.getByRole("button", { name: `Assign Av. ${applicant.fullName}` }).click();
  await page.getByRole("button", { name: "Assign", exact: true }).click();

  await expect(page.getByRole("img", { name: "Step 2 of 4: Assigned" })).toBeVisible();
});

test("posting a repeat job takes 5 taps from the Jobs tab", async ({ createUser, openApp }) => {
  const owner = await createUser();
  const startAt = "2027-01-11T10:00:00+03:00";
  const job = await createCompletedJob({ owner, assignee: await createUser(), startAt });
  const page = await openApp(owner);

  await page.getByRole("tab", { name: "My jobs" }).click();
  await page.getByRole("button", { name: job.title }).click();
  await page.getByRole("button", { name: "Post again" }).click();
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await page.getByRole("button", { name: "Post job" }).click();

  await expect(page.getByRole("button", { name: /^Open.*Tomorrow 10:00/ })).toContainText(
    job.title,
  );
});
