import { getButton } from "./support/controls.js";
import { openTab } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { createAssignedJob, postJob } from "./support/jobs.js";

async function rateCounterpart(page, { stars, comment }) {
  await getButton(page, "Rate").click();
  await page.getByRole("radio", { name: `${stars} stars` }).click();
  await page.getByRole("textbox", { name: "Comment" }).fill(comment);
  await getButton(page, "Send rating").click();
  await expect(page.getByRole("heading", { name: "Your rating" })).toBeVisible();
}

test("check 4: a second application is refused and the owner sees one applicant", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const applicant = await createUser();
  const job = await postJob(owner);
  const ownerPage = await openApp(owner, { path: `jobs/${job.id}` });
  const applicantPage = await openApp(applicant, { path: `jobs/${job.id}` });

  await getButton(applicantPage, "Apply").click();
  await applicantPage.getByRole("textbox", { name: "Message" }).fill("Available all morning.");
  await getButton(applicantPage, "Send application").click();

  await expect(getButton(applicantPage, "Withdraw")).toBeVisible();
  await expect(getButton(applicantPage, "Apply")).toBeHidden();
  await expect(applicant.post(`/jobs/${job.id}/apply`, {})).rejects.toThrow("already_applied");
  await expect(ownerPage.getByRole("heading", { name: "1 applicant" })).toBeVisible();
  await expect(ownerPage.getByText("Available all morning.")).toBeVisible();
});

test("check 5: assigning rejects the others and adds the job to the assignee's calendar", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const assignee = await createUser();
  const otherApplicant = await createUser();
  const job = await postJob(owner);
  await otherApplicant.post(`/jobs/${job.id}/apply`, {});
  await assignee.post(`/jobs/${job.id}/apply`, {});
  const ownerPage = await openApp(owner, { path: `jobs/${job.id}` });

  await getButton(ownerPage, `Assign Av. ${assignee.fullName}`).click();
  await expect(ownerPage.getByRole("alertdialog")).toContainText(assignee.barRegistryNo);
  await getButton(ownerPage, "Assign").click();

  await expect(ownerPage.getByRole("img", { name: "Step 2 of 4: Assigned" })).toBeVisible();
  expect((await otherApplicant.get(`/jobs/${job.id}`)).myApplication.status).toBe("rejected");
  const assigneePage = await openApp(assignee, { path: "calendar" });
  await assigneePage.getByRole("radio", { name: /^Tuesday 12 January/ }).click();
  await expect(assigneePage.getByRole("button", { name: job.title })).toContainText("Taken");
});

test("check 6: after completion both sides rate each other, once", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const assignee = await createUser();
  const job = await createAssignedJob({ owner, assignee });
  const ownerPage = await openApp(owner, { path: `jobs/${job.id}` });
  const assigneePage = await openApp(assignee, { path: `jobs/${job.id}` });

  await getButton(assigneePage, "Mark done").click();
  await expect(assigneePage.getByRole("heading", { name: "Completion report" })).toBeVisible();
  await getButton(assigneePage, "Mark done").click();
  await getButton(assigneePage, "Mark done early").click();
  await getButton(ownerPage, "Confirm done").click();
  await rateCounterpart(ownerPage, { stars: 5, comment: "Well prepared." });
  await rateCounterpart(assigneePage, { stars: 4, comment: "Clear instructions." });

  await expect(getButton(ownerPage, "Rate")).toBeHidden();
  await expect(owner.post(`/jobs/${job.id}/rate`, { stars: 1 })).rejects.toThrow("already_rated");
  for (const [page, rating, comment] of [
    [ownerPage, "4.0", "Clear instructions."],
    [assigneePage, "5.0", "Well prepared."],
  ]) {
    await getButton(page, "Back").click();
    await openTab(page, "Profile");
    await expect(page.getByText(rating, { exact: true })).toBeVisible();
    await expect(page.getByText(comment)).toBeVisible();
  }
});

test("an unconfirmed job completes on screen 72 hours after the claim", async ({
  createUser,
  openApp,
  advanceTimeTo,
}) => {
  const owner = await createUser();
  const assignee = await createUser();
  const job = await createAssignedJob({ owner, assignee });
  const { autoCompleteAt } = await assignee.post(`/jobs/${job.id}/mark-done`, {});
  const page = await openApp(owner, { path: `jobs/${job.id}` });
  await expect(
    page.getByText(/^Confirms automatically in (2 days 23 hours|3 days)$/),
  ).toBeVisible();

  await advanceTimeTo(autoCompleteAt);

  await expect(getButton(page, "Rate")).toBeVisible();
});
