import { foregroundApp, openTab, restartApp } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { createCompletedJob, postJob } from "./support/jobs.js";
import { signInWithCode } from "./support/signIn.js";

const getSendCodeButton = (page) => page.getByRole("button", { name: "Send code" });

function confirmDialog(page, name) {
  return page.getByRole("alertdialog").getByRole("button", { name }).click();
}

async function signOut(page) {
  await openTab(page, "Profile");
  await page.getByRole("button", { name: "Sign out" }).click();
  await confirmDialog(page, "Sign out");
  await expect(getSendCodeButton(page)).toBeVisible();
}

async function deleteAccount(page) {
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await confirmDialog(page, "Delete");
  await expect(page.getByText("Your account has been deleted")).toBeVisible();
}

test("check 1: a new user signs up and finds no jobs and an empty calendar", async ({
  openApp,
  server,
}) => {
  const page = await openApp();

  await signInWithCode(page, server, " IPEK@Example.com ");
  await page.getByLabel("Full name").fill("İpek Ünal");
  await page.getByLabel("Bar association").selectOption({ label: "İzmir" });
  await page.getByLabel("Bar registry number").fill("12345");
  await page.getByLabel("Phone (optional)").fill("(532) 000 0001");
  await page.getByRole("button", { name: "Save and continue" }).click();

  await expect(page.getByText("No jobs yet")).toBeVisible();
  await openTab(page, "Calendar");
  await page.getByRole("tab", { name: "Agenda" }).click();
  await expect(page.getByText("No upcoming jobs")).toBeVisible();
});

test("the session survives a restart", async ({ createUser, openApp, server }) => {
  const user = await createUser();
  const page = await openApp();
  await signInWithCode(page, server, user.email);
  await expect(page.getByText("No jobs yet")).toBeVisible();

  await restartApp(page, "profile");

  await expect(page.getByRole("heading", { name: "Av. Elif Aydın" })).toBeVisible();
});

test("a shared job link opens after sign-in", async ({ createUser, openApp, server }) => {
  const job = await postJob(await createUser());
  const recipient = await createUser();
  const page = await openApp(undefined, { path: `jobs/${job.id}` });

  await signInWithCode(page, server, recipient.email);

  await expect(page.getByRole("button", { name: "Apply" })).toBeVisible();
});

test("signing out revokes the session", async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user);

  await signOut(page);

  await expect(user.get("/me")).rejects.toThrow("401");
});

test("signing out clears the device's storage", async ({ createUser, openApp }) => {
  const user = await createUser();
  const job = await postJob(user);
  const page = await openApp(user);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(job.description);

  await signOut(page);

  await expect.poll(readStorage).not.toMatch(new RegExp(`${user.token}|${user.id}|${job.id}`));
});

test("signing out of other devices returns them to Sign-in", async ({
  createUser,
  openApp,
  server,
}) => {
  const user = await createUser();
  const otherPage = await openApp(await server.post("/dev/sessions", { email: user.email }));
  const page = await openApp(user, { path: "settings" });

  await page.getByRole("button", { name: "Sign out of other devices" }).click();
  await confirmDialog(page, "Sign them out");

  await expect(page.getByText("Signed out of other devices")).toBeVisible();
  await foregroundApp(otherPage);
  await expect(getSendCodeButton(otherPage)).toBeVisible();
});

test("a deleted account's review is shown as anonymous", async ({ createUser, openApp }) => {
  const [owner, assignee] = [await createUser(), await createUser()];
  const job = await createCompletedJob({ owner, assignee });
  await owner.post(`/jobs/${job.id}/rate`, { stars: 5, comment: "Well prepared." });

  await deleteAccount(await openApp(owner, { path: "profile" }));

  const assigneePage = await openApp(assignee, { path: "profile" });
  await expect(assigneePage.getByText("Former member")).toBeVisible();
  await expect(assigneePage.getByText("Well prepared.")).toBeVisible();
});

test("a deleted account's open job is no longer listed", async ({ createUser, openApp }) => {
  const owner = await createUser();
  await postJob(owner);

  await owner.delete("/me");

  const page = await openApp(await createUser());
  await expect(page.getByText("No jobs yet")).toBeVisible();
});

test("the e-mail of a deleted account starts a new account", async ({
  createUser,
  openApp,
  server,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: "profile" });
  await deleteAccount(page);

  await signInWithCode(page, server, user.email);

  await expect(page.getByLabel("Full name")).toHaveValue("");
});
