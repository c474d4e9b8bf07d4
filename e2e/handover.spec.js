import { readFile } from "node:fs/promises";

import { pressButton } from "./support/controls.js";
import { goOffline, restartApp } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { CASE_DETAILS, chooseFile, OFFICE_PROFILE, PDF_CONTENT } from "./support/handover.js";
import { createAssignedJob } from "./support/jobs.js";
import { buildLongText } from "./support/text.js";

async function createHandover(createUser, profile = OFFICE_PROFILE) {
  const owner = await createUser(profile);
  const assignee = await createUser(profile);
  const job = await createAssignedJob({ owner, assignee });
  return { owner, assignee, jobPath: `/jobs/${job.id}`, deepLink: { path: `jobs/${job.id}` } };
}

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return readFile(await (await downloadEvent).path());
}

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("the owner sees the acknowledgement without reloading", async ({ createUser, openApp }) => {
  const { owner, assignee, deepLink } = await createHandover(createUser);
  const ownerPage = await openApp(owner, deepLink);
  const page = await openApp(assignee, deepLink);

  await pressButton(page, "I will attend");
  await pressButton(page.getByRole("alertdialog"), "I will attend");

  await expect(ownerPage.getByText("Av. Deniz Şahin will attend.", { exact: true })).toBeVisible();
});

test("the assignee reads the owner's case details offline", async ({ createUser, openApp }) => {
  const { owner, assignee, deepLink } = await createHandover(createUser);
  const ownerPage = await openApp(owner, deepLink);
  await pressButton(ownerPage, /^Case details/);
  await ownerPage.getByLabel("File number").fill("2026/418 E.");
  await pressButton(ownerPage, "Save");
  const page = await openApp(assignee, deepLink);
  await expect.poll(() => readStorage(page)).toContain("2026/418 E.");

  await goOffline(page);
  await restartApp(page, deepLink.path);

  await expect(page.getByText("2026/418 E.")).toBeVisible();
});

test("the return key moves through the case details form", async ({ createUser, openApp }) => {
  const { owner, deepLink } = await createHandover(createUser);
  const page = await openApp(owner, deepLink);
  await pressButton(page, /^Case details/);

  await page.getByLabel("Court", { exact: true }).press("Enter");

  await expect(page.getByLabel("File number")).toBeFocused();
});

test("a certificate with every field at its limit is one page of text", async ({
  createUser,
  openApp,
  browser,
}) => {
  const fullName = `<b>Çağrı</b> ${buildLongText(67)}`;
  const profile = {
    ...OFFICE_PROFILE,
    fullName,
    officeAddress: buildLongText(300),
    taxOffice: buildLongText(80),
  };
  const { owner, assignee, jobPath, deepLink } = await createHandover(createUser, profile);
  await assignee.post(`${jobPath}/acknowledge`);
  await owner.put(`${jobPath}/case-details`, {
    court: buildLongText(120),
    fileNumber: buildLongText(60),
  });
  const page = await openApp(owner, deepLink);
  await pressButton(page, /^Authorisation certificate/);
  await pressButton(page, "Prepare certificate");
  await page.getByLabel("Client's name").fill(buildLongText(120));
  await page.getByLabel("Client's address").fill(buildLongText(300));
  await page.getByLabel("Notary").fill(buildLongText(60));
  await page.getByLabel("Journal number").fill(buildLongText(20));
  await page.getByLabel("Acts allowed").fill(buildLongText(500));

  await pressButton(page, "Preview");
  const printPage = await browser.newPage();
  await printPage.setContent(String(await downloadFile(page, "Share PDF")));
  const pdf = await printPage.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath("certificate.pdf"),
  });

  await expect(printPage.getByRole("cell", { name: `Av. ${fullName}` })).toHaveCount(2);
  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test("attaching a signed copy changes the certificate's status", async ({
  createUser,
  openApp,
}) => {
  const { owner, deepLink } = await createHandover(createUser);
  const page = await openApp(owner, deepLink);
  await pressButton(page, "Authorisation certificate, Missing");

  await chooseFile(page, "Attach signed copy", { name: "İmzalı yetki belgesi.pdf" });
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: "Signed copy attached" })).toBeVisible();
});

test("a mislabelled file is refused and not stored", async ({ createUser, openApp }) => {
  const { owner, jobPath, deepLink } = await createHandover(createUser);
  const page = await openApp(owner, deepLink);
  await pressButton(page, /^Files/);

  await chooseFile(page, "Add files", { name: "Notes.pdf", buffer: Buffer.from("Plain text") });

  await expect(page.getByText(/the content must match the extension/)).toBeVisible();
  expect((await owner.get(`${jobPath}/attachments`)).items).toEqual([]);
});

test("a report drafted before a restart reaches the owner with its file", async ({
  createUser,
  openApp,
}) => {
  const { owner, assignee, deepLink } = await createHandover(createUser);
  const page = await openApp(assignee, deepLink);
  await pressButton(page, "Mark done");
  await page.getByLabel("What happened").fill("Both witnesses were heard.");
  await chooseFile(page, "Add files", { name: "Duruşma tutanağı.pdf" });
  await expect(page.getByRole("button", { name: "Delete Duruşma tutanağı.pdf" })).toBeVisible();

  await restartApp(page, deepLink.path);
  await pressButton(page, "Mark done");
  await expect(page.getByRole("heading", { name: "Completion report" })).toBeVisible();
  await pressButton(page, "Mark done");
  await pressButton(page, "Mark done early");

  const ownerPage = await openApp(owner, deepLink);
  await expect(ownerPage.getByText("Both witnesses were heard.")).toBeVisible();
  expect(await downloadFile(ownerPage, /^Duruşma tutanağı\.pdf/)).toEqual(PDF_CONTENT);
});

test("the owner posts the next hearing from the report", async ({ createUser, openApp }) => {
  const { owner, assignee, jobPath, deepLink } = await createHandover(createUser);
  const nextHearingAt = "2027-04-06T07:20:00.000Z";
  await assignee.post(`${jobPath}/mark-done`, { nextHearingAt });
  const page = await openApp(owner, deepLink);

  await pressButton(page, "Post next hearing");
  await pressButton(page, "Post job");

  await expect
    .poll(() => assignee.get("/jobs"))
    .toMatchObject({
      items: [{ startAt: nextHearingAt, venueName: "Ankara Adliyesi", feeKurus: 250_000 }],
    });
});

test("the assignee marks a fee received that the owner marked paid", async ({
  createUser,
  openApp,
}) => {
  const { owner, assignee, jobPath, deepLink } = await createHandover(createUser);
  await assignee.post(`${jobPath}/mark-done`, {});
  const ownerPage = await openApp(owner, deepLink);
  await pressButton(ownerPage, /^Payment/);
  await pressButton(ownerPage, "Mark paid");
  const page = await openApp(assignee, { path: "fees" });

  await pressButton(page, /^Paid.*Witness hearing/);
  await pressButton(page, "Mark received");

  await expect(page.getByText("Received", { exact: true })).toBeVisible();
});

test("the exported CSV has a fee's amounts and payment dates", async ({ createUser, openApp }) => {
  const { owner, assignee, jobPath } = await createHandover(createUser);
  const { assignment } = await assignee.post(`${jobPath}/mark-done`, { expensesKurus: 8550 });
  for (const user of [owner, assignee])
    await user.put(`/assignments/${assignment.id}/payment`, { isSettled: true });
  const page = await openApp(assignee, { path: "fees" });

  const csv = await downloadFile(page, "Export CSV");

  expect(String(csv)).toContain('"2500,00";"85,50";"2585,50";"11.01.2027";"11.01.2027"');
});

test("unassigning removes the case details from the former assignee's phone", async ({
  createUser,
  openApp,
}) => {
  const { owner, assignee, jobPath, deepLink } = await createHandover(createUser);
  await owner.put(`${jobPath}/case-details`, CASE_DETAILS);
  const assigneePage = await openApp(assignee, deepLink);
  await expect.poll(() => readStorage(assigneePage)).toContain(CASE_DETAILS.fileNumber);
  const page = await openApp(owner, deepLink);

  await pressButton(page, "More");
  await pressButton(page, "Remove substitute");
  await page.getByRole("radio", { name: "Conflict of interest" }).click();
  await pressButton(page, "Remove substitute");

  await expect(assigneePage.getByText(/Your assignment has ended/)).toBeVisible();
  await expect.poll(() => readStorage(assigneePage)).not.toContain(CASE_DETAILS.fileNumber);
});

test("Not done returns the job to the assignee", async ({ createUser, openApp }) => {
  const { owner, assignee, jobPath, deepLink } = await createHandover(createUser);
  await assignee.post(`${jobPath}/mark-done`, {});
  const page = await openApp(owner, deepLink);

  await pressButton(page, "Not done");
  await page.getByLabel("What is missing").fill("The record is missing.");
  await pressButton(page, "Send back");

  await expect(page.getByText(/You marked this job as not done/)).toBeVisible();
  expect(await assignee.get(jobPath)).toMatchObject({ status: "assigned", autoCompleteAt: null });
});

test("the history shows the note of a rejected completion", async ({ createUser, openApp }) => {
  const { owner, assignee, jobPath, deepLink } = await createHandover(createUser);
  await assignee.post(`${jobPath}/mark-done`, {});
  await owner.post(`${jobPath}/reject-completion`, { note: "The record is missing." });
  const page = await openApp(owner, deepLink);

  await pressButton(page, "More");
  await pressButton(page, "History");

  await expect(page.getByText("The record is missing.", { exact: true })).toBeVisible();
});
