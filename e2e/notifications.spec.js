import { getButton } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { createAssignedJob, postJob } from "./support/jobs.js";

test("an assignment reaches the bell live and opens its job from Activity", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const assignee = await createUser();
  const page = await openApp(assignee);
  await expect(getButton(page, "Activity")).toBeVisible();

  await createAssignedJob({ owner, assignee });
  await getButton(page, "Activity, 1 unread").click();
  await page.getByRole("button", { name: /^Unread, Av. Elif Aydın assigned you/ }).click();

  await expect(page.getByText("Assigned to you")).toBeVisible();
});

test("an open Job Detail shows a new applicant live", async ({ createUser, openApp }) => {
  const owner = await createUser();
  const applicant = await createUser();
  const job = await postJob(owner);
  const page = await openApp(owner, { path: `jobs/${job.id}` });
  await expect(page.getByRole("heading", { name: job.title })).toBeVisible();

  await applicant.post(`/jobs/${job.id}/apply`, {});

  await expect(page.getByText("Av. Deniz Şahin")).toBeVisible();
});
