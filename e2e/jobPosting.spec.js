import { goOffline, openTab, restartApp } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { fillJobForm } from "./support/jobForm.js";
import { postJob } from "./support/jobs.js";

const TITLE = "Witness hearing, 12th Labour Court";
const YESTERDAY = "2027-01-10";
const TOMORROW = "2027-01-12";

async function openFilledForm(page, date) {
  await page.getByRole("button", { name: "Post job" }).click();
  await fillJobForm(page, { title: TITLE, date });
}

test("check 2: a posted hearing is open in My jobs and on tomorrow's calendar", async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({ homeCity: "İzmir" }));
  await openFilledForm(page, TOMORROW);

  await page.getByRole("button", { name: "Post job" }).click();

  await expect(page.getByRole("tab", { name: "My jobs", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: TITLE })).toContainText(
    /^Open.*₺2,500.*Tomorrow 10:00/,
  );
  await openTab(page, "Calendar");
  await page.getByRole("radio", { name: /^Tuesday 12 January/ }).click();
  await expect(page.getByRole("button", { name: TITLE })).toContainText(/10:00.*Given/);
});

test("check 3: a start in the past blocks saving", async ({ createUser, openApp }) => {
  const owner = await createUser();
  const page = await openApp(owner);
  await openFilledForm(page, YESTERDAY);

  await page.getByRole("button", { name: "Post job" }).click();

  await expect(page.getByText("Check the marked fields.")).toBeVisible();
  await expect(page.getByText("Choose a date and time in the future.")).toBeVisible();
  expect((await owner.get("/me/jobs")).items).toEqual([]);
});

test("check 12: saving offline needs a connection and keeps the form", async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await expect(page.getByText("No jobs yet")).toBeVisible();
  await goOffline(page);
  await openFilledForm(page, TOMORROW);

  await page.getByRole("button", { name: "Post job" }).click();

  await expect(page.getByText("Needs connection")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(TITLE);
  await expect(page.getByRole("textbox", { name: "Fee" })).toHaveValue("2,500");
  await expect(page.getByRole("button", { name: "Time" })).toContainText("10:00");
});

test("a retry after a lost response creates one job", async ({ createUser, openApp, server }) => {
  const owner = await createUser();
  const page = await openApp(owner);
  await openFilledForm(page, TOMORROW);
  const loseResponse = async (route) => {
    await route.fetch();
    await route.fulfill({ status: 504 });
  };
  await page.route(`${server.url}/jobs`, loseResponse, { times: 1 });
  await page.getByRole("button", { name: "Post job" }).click();
  await expect(page.getByRole("alert")).toBeVisible();

  await page.getByRole("textbox", { name: "Fee" }).fill("3000");
  await page.getByRole("button", { name: "Post job" }).click();

  await expect(page.getByText("Job posted")).toBeVisible();
  expect((await owner.get("/me/jobs")).items).toMatchObject([{ feeKurus: 300_000 }]);
});

test("a search without Turkish letters and a city filter survive a restart", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const istanbul = { city: "İstanbul", district: "Kağıthane" };
  await postJob(owner, { ...istanbul, title: "Matching hearing", venueName: "Çağlayan Adliyesi" });
  await postJob(owner, { ...istanbul, title: "Hearing at another venue" });
  await postJob(owner, { title: "Hearing for a Çağlayan file in Ankara" });
  const page = await openApp(await createUser());
  const cards = page.getByRole("button", { name: "₺2,500" });
  await page.getByRole("button", { name: "City", exact: true }).click();
  await page.getByRole("radio", { name: "İstanbul" }).click();
  await page.getByRole("searchbox").fill("caglayan");
  await expect(cards).toHaveText([/Matching hearing/]);

  await restartApp(page);

  await expect(page.getByRole("searchbox")).toHaveValue("caglayan");
  await expect(cards).toHaveText([/Matching hearing/]);
});
