import { getButton } from "./support/controls.js";
import { restartApp } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { postJob } from "./support/jobs.js";
import { getSubscribeButton, openProfileRow, postNumberedJobs } from "./support/memberships.js";

const IZMIR_JOB = { city: "İzmir", district: "Bayraklı", venueName: "İzmir Adliyesi" };
// Tall enough for the list to render nine cards without scrolling.
const TALL_VIEWPORT = { width: 390, height: 2400 };

/** Returns the pushes that were sent to the device of `user`, once every queued task has run. */
async function fetchPushes({ dependencies: { pool, pushGateway } }, user) {
  const countTasks = async () => (await pool.query("SELECT FROM graphile_worker.jobs")).rowCount;
  await expect.poll(countTasks).toBe(0);

  const { rows } = await pool.query("SELECT push_token AS token FROM sessions WHERE user_id = $1", [
    user.id,
  ]);
  expect(rows).toEqual([{ token: expect.any(String) }]);
  return pushGateway.getPushes(rows[0].token);
}

async function buyNoAdsForOneMonth(page) {
  await getButton(page, "Remove ads").click();
  await page.getByRole("radio", { name: /^1 month/ }).click();
  await getSubscribeButton(page).click();
  await expect(page.getByText("Hearing 9")).toBeVisible();
}

test("check 7: a follower of İzmir gets one push, and only with City alerts", async ({
  createUser,
  openApp,
  server,
}) => {
  const [owner, follower] = [await createUser(), await createUser()];
  const page = await openApp(follower);

  await test.step("without the membership", async () => {
    await openProfileRow(page, "Followed cities");
    await page.getByRole("searchbox", { name: "Search cities" }).fill("izmir");
    await page.getByRole("checkbox", { name: "İzmir" }).click();
    await getButton(page, "Save").click();
    await expect(page.getByText("İzmir · alerts off")).toBeVisible();

    await postJob(owner, IZMIR_JOB);

    expect(await fetchPushes(server, follower)).toEqual([]);
  });

  await test.step("after buying it", async () => {
    await openProfileRow(page, "Followed cities");
    await page.getByRole("switch", { name: "New job alerts" }).click();
    await getSubscribeButton(page).click();
    await expect(page.getByRole("switch", { name: "New job alerts" })).toBeChecked();

    const job = await postJob(owner, IZMIR_JOB);

    expect(await fetchPushes(server, follower)).toMatchObject([
      { title: "New job: Bayraklı, İzmir", data: { jobId: job.id } },
    ]);
  });
});

test("check 11: buying No ads removes the banner without a restart", async ({
  createUser,
  openApp,
}) => {
  await postNumberedJobs(await createUser(), 9);
  const page = await openApp(await createUser(), { viewport: TALL_VIEWPORT });
  await expect(page.getByText("Advertisement")).toBeVisible();

  await buyNoAdsForOneMonth(page);

  await expect(page.getByText("Advertisement")).toHaveCount(0);
});

test("the banner returns when No ads expires, without a restart", async ({
  createUser,
  openApp,
  advanceTimeTo,
}) => {
  await postNumberedJobs(await createUser(), 9);
  const page = await openApp(await createUser(), { viewport: TALL_VIEWPORT });
  await buyNoAdsForOneMonth(page);
  await expect(page.getByText("Advertisement")).toHaveCount(0);

  await advanceTimeTo("2027-02-12T09:00:00+03:00");

  await expect(page.getByText("Advertisement")).toBeVisible();
});

test("a purchase whose submission failed is submitted at the next launch", async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), { path: "memberships" });
  await page.route("**/purchases", (route) => route.abort(), { times: 1 });
  await getButton(page, "See prices: Map contact").click();
  await getSubscribeButton(page).click();
  await expect(page.getByText("there is no need to pay again")).toBeVisible();

  await restartApp(page, "memberships");

  await expect(page.getByText("Until 11 July 2027")).toBeVisible();
});
