import { buildFakeReceipt } from "../../server/dev/fakeReceiptValidators.js";
import { getButton } from "../support/controls.js";
import { foregroundApp, goOffline } from "../support/device.js";
import { expect } from "../support/fixtures.js";
import { postJob } from "../support/jobs.js";
import { JOB_SAMPLES } from "../support/jobSamples.js";
import { getSubscribeButton, postNumberedJobs, setStoreOutcome } from "../support/memberships.js";
import { defineScenario } from "../support/scenarios.js";

function buyProduct(user, productId) {
  const receipt = buildFakeReceipt({
    productId,
    userId: user.id,
    purchasedAt: new Date("2026-12-03"),
  });
  return user.post("/purchases", { platform: "ios", receipt });
}

async function subscribeWithOutcome(page, outcomeLabel, expectedText) {
  await setStoreOutcome(page, outcomeLabel);
  await getSubscribeButton(page).click();
  await expect(page.getByText(expectedText)).toBeVisible();
}

defineScenario("memberships", {
  setUp: async ({ createUser }) => {
    const user = await createUser();
    await buyProduct(user, "city_alerts_6m");
    await buyProduct(user, "no_ads_1m");
    return { user, path: "memberships" };
  },
  requestPath: /^\/me\/entitlements$/,
  getContent: (page) => page.getByText("Until 3 June 2027"),
});

defineScenario("paywall", {
  setUp: async ({ createUser }) => {
    const user = await createUser();
    await buyProduct(user, "no_ads_3m");
    return { user, path: "memberships" };
  },
  navigate: (page) => getButton(page, "See prices: Map contact").click(),
  getContent: getSubscribeButton,
  hasOfflineState: true,
  states: {
    "term-selected": async (page) => {
      await page.getByRole("radio", { name: /^12 months/ }).click();
      await expect(getButton(page, "Subscribe for ₺1,199.99")).toBeVisible();
    },
    cancelled: (page) => subscribeWithOutcome(page, "Cancel", "Purchase cancelled"),
    failed: (page) => subscribeWithOutcome(page, "Fail", "could not complete the purchase"),
    pending: (page) => subscribeWithOutcome(page, "Await approval", "awaiting approval"),
    "already-active": async (page) => {
      await page.getByRole("radio", { name: /^No ads/ }).click();
      await expect(getButton(page, "Continue")).toBeVisible();
    },
    unavailable: async (page) => {
      await getButton(page, "Continue").click();
      await setStoreOutcome(page, "Unavailable");
      await getButton(page, "See prices: City alerts").click();
      await expect(page.getByText("The store is unavailable")).toBeVisible();
    },
    "offline-without-prices": async (page) => {
      await goOffline(page);
      await expect(page.getByText("Prices appear here")).toBeVisible();
    },
  },
});

defineScenario("followed-cities", {
  setUp: async ({ createUser }) => {
    const user = await createUser();
    const districts = ["Büyükçekmece", "Gaziosmanpaşa", "Kartal"];
    const cities = [
      { city: "İstanbul", districts, types: ["hearing", "police_statement"] },
      { city: "Kocaeli" },
    ];
    await user.put("/me/city-follows", { cities, alertsEnabled: true });
    const appOptions = { storage: { notificationPermission: "denied" } };
    return { user, path: "followed-cities", appOptions };
  },
  requestPath: /^\/me\/city-follows$/,
  getContent: (page) => page.getByRole("checkbox", { name: "Kocaeli" }),
  states: {
    filters: async (page) => {
      await getButton(page, "Filter İstanbul").click();
      await expect(page.getByRole("dialog", { name: "İstanbul" })).toBeVisible();
    },
    search: async (page) => {
      await getButton(page, "Close").click();
      await page.getByRole("searchbox").fill("ka");
      await page.getByRole("checkbox", { name: "Kahramanmaraş" }).click();
      await expect(getButton(page, "Filter Kahramanmaraş")).toBeVisible();
    },
    "no-match": async (page) => {
      await page.getByRole("searchbox").fill("Gebze");
      await expect(page.getByText("No city found")).toBeVisible();
    },
    "alerts-on": async (page, { user }) => {
      await getButton(page, "Show all cities").click();
      await getButton(page, "Settings").click();
      await buyProduct(user, "city_alerts_6m");
      await foregroundApp(page);
      await expect(page.getByRole("switch")).toBeChecked();
    },
  },
});

defineScenario("city-feed", {
  setUp: async ({ createUser, advanceTimeTo }) => {
    const [owner, user] = [await createUser(), await createUser()];
    await buyProduct(user, "city_alerts_3m");
    await user.put("/me/city-follows", { cities: [{ city: "Ankara" }], alertsEnabled: true });
    await postJob(owner, JOB_SAMPLES.fileReview);
    await postJob(owner, JOB_SAMPLES.hearing);
    return { user, path: "city-feed", advanceTimeTo };
  },
  requestPath: /^\/me\/city-feed$/,
  getContent: (page) => page.getByRole("button", { name: JOB_SAMPLES.fileReview.title }),
  states: {
    empty: async (page, { user }) => {
      await user.put("/me/city-follows", { cities: [], alertsEnabled: true });
      await foregroundApp(page);
      await expect(page.getByText("Nothing new yet")).toBeVisible();
    },
    locked: async (page, { advanceTimeTo }) => {
      await advanceTimeTo("2027-03-04T09:00:00+03:00");
      await expect(page.getByText("Part of City alerts")).toBeVisible();
    },
  },
});

defineScenario("ad-banner", {
  setUp: async ({ createUser }) => {
    await postNumberedJobs(await createUser(), 9);
    return { user: await createUser() };
  },
  navigate: async (page) => {
    await page.getByText("Hearing 1").hover();
    await page.mouse.wheel(0, 1250);
  },
  getContent: (page) => page.getByText("Advertisement"),
});
