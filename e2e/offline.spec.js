import { goOffline, goOnline, openTab, restartApp } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { createAssignedJob, postJob } from "./support/jobs.js";

const getOfflineBar = (page) => page.getByRole("status").filter({ hasText: "Offline" });

function waitUntilPersisted(page, text) {
  return expect
    .poll(() => page.evaluate(() => localStorage.getItem("persist:cache") ?? ""))
    .toContain(text);
}

test("an offline cold start opens an upcoming job that was never opened", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const assignee = await createUser();
  const job = await createAssignedJob({ owner, assignee });
  await owner.put(`/jobs/${job.id}/case-details`, { fileNumber: "2026/418" });
  const page = await openApp(assignee);
  await waitUntilPersisted(page, "2026/418");
  await waitUntilPersisted(page, job.description);

  await goOffline(page);
  await restartApp(page, `jobs/${job.id}`);

  await expect(getOfflineBar(page)).toBeVisible();
  await expect(page.getByText(job.description)).toBeVisible();
  await expect(page.getByText("2026/418")).toBeVisible();
});

test("an unreachable server leaves the cache readable and the user signed in", async ({
  createUser,
  openApp,
  server,
}) => {
  const job = await postJob(await createUser());
  const page = await openApp(await createUser());
  await waitUntilPersisted(page, job.title);

  await page.route(`${server.url}/**`, (route) => route.abort("connectionrefused"));
  await restartApp(page);

  await expect(getOfflineBar(page)).toBeVisible();
  await expect(page.getByText(job.title)).toBeVisible();
  await openTab(page, "Profile");
  await expect(page.getByRole("heading", { name: "Av. Deniz Şahin" })).toBeVisible();
});

test("reconnecting refreshes the open screen", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText("No jobs yet")).toBeVisible();
  await goOffline(page);
  const job = await postJob(await createUser());

  await goOnline(page);

  await expect(page.getByText(job.title)).toBeVisible();
  await expect(getOfflineBar(page)).toBeHidden();
});
