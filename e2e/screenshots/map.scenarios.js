import { getButton } from "../support/controls.js";
import { expect } from "../support/fixtures.js";
import { createCompletedJob, postJob } from "../support/jobs.js";
import { defineScenario } from "../support/scenarios.js";
import { buildLocationOptions, createVenue, getPin, startPresence } from "../support/venues.js";

const LONG_VENUE_NAME =
  "T.C. Çankaya Kaymakamlığı İlçe Emniyet Müdürlüğü Şehit Erkan Ataman Polis Merkezi Amirliği";
const LONG_USER_NAME = "Ayşe Gülsüm Şehnaz Karaosmanoğlu Büyükçekmeceli";

async function setUpVenues({ createUser, server }) {
  const courthouse = await createVenue(server);
  const bar = await createVenue(server, {
    kind: "bar",
    name: "Ankara Barosu",
    lat: 39.9345,
    lng: 32.864,
  });
  await createVenue(server, {
    kind: "police",
    name: "Kızılay Polis Merkezi",
    lat: 39.9255,
    lng: 32.847,
  });
  await createVenue(server, { kind: "police", name: LONG_VENUE_NAME, lat: 39.9355, lng: 32.8445 });

  const user = await createUser();
  for (const [index, venue] of [courthouse, courthouse, courthouse, bar].entries()) {
    const presentUser = await createUser(index === 2 ? { fullName: LONG_USER_NAME } : {});
    const job = await createCompletedJob({ owner: user, assignee: presentUser });
    if (index !== 1) await user.post(`/jobs/${job.id}/rate`, { stars: 5 - (index % 3) / 2 });
    await startPresence(presentUser, venue, { durationHours: 6 - index });
  }
  return { user, job: await postJob(user, { venueId: courthouse.id }) };
}

async function pressAndWait(page, buttonName, expectedText) {
  await getButton(page, buttonName).click();
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}

async function openPresenceSheet(page) {
  await page.getByRole("switch", { name: "Be visible here" }).click();
  await expect(page.getByText("For how long?")).toBeVisible();
}

defineScenario("map", {
  setUp: async (fixtures) => ({ ...(await setUpVenues(fixtures)), path: "map" }),
  requestPath: /^\/venues$/,
  getContent: (page) => getPin(page, "Ankara Adliyesi"),
  states: {
    expanded: (page) => getButton(page, "Expand list").click(),
    "no-match": async (page) => {
      await page.getByRole("searchbox").fill("Van");
      await expect(page.getByText("No matching venues")).toBeVisible();
    },
    "long-text": async (page) => {
      await page.getByRole("searchbox").clear();
      await pressAndWait(page, /^T\.C\. Çankaya/, "Nobody is visible here now");
    },
    "too-far": async (page) => {
      await openPresenceSheet(page);
      await pressAndWait(page, /^Be visible until/, /^You are .* from this venue/);
    },
    venue: async (page) => {
      await getButton(page, "Close").click();
      await getButton(page, "Back to venues").click();
      await pressAndWait(page, /^Ankara Adliyesi/, "Av. Deniz Şahin");
    },
    duration: openPresenceSheet,
    visible: async (page) => {
      await pressAndWait(page, /^Be visible until/, "4 here now");
      await expect(getPin(page, "Av. Deniz Şahin")).toBeVisible();
    },
  },
});

defineScenario("map-location-denied", {
  setUp: async (fixtures) => ({
    ...(await setUpVenues(fixtures)),
    path: "map",
    appOptions: buildLocationOptions({ isGranted: false }),
  }),
  getContent: (page) => getPin(page, "Ankara Adliyesi"),
});

defineScenario("map-empty", {
  setUp: async ({ createUser }) => ({
    user: await createUser(),
    path: "map",
    appOptions: buildLocationOptions({ position: null }),
  }),
  navigate: (page) => page.getByText("Your position could not be found").waitFor(),
  getContent: (page) => page.getByText("No venues yet"),
});

async function setUpLinkedJob(fixtures) {
  const { user, job } = await setUpVenues(fixtures);
  return { user, path: `jobs/${job.id}` };
}

defineScenario("job-location", {
  setUp: setUpLinkedJob,
  navigate: (page) => getButton(page, "Show on map").click(),
  getContent: (page) => getButton(page, "Open in Maps"),
  hasOfflineState: true,
  states: {
    "linked-venue": async (page) => {
      await getButton(page, "Back").click();
      await pressAndWait(page, "Edit", "Venue on map");
    },
    suggestions: async (page) => {
      await page.getByRole("textbox", { name: "Venue" }).fill("ankara");
      await expect(getButton(page, /^Ankara Barosu/)).toBeVisible();
    },
  },
});

defineScenario("venue-picker", {
  setUp: setUpLinkedJob,
  async navigate(page) {
    await getButton(page, "Edit").click();
    await getButton(page, "Pick on map").click();
    await page.getByRole("searchbox").fill("polis");
  },
  requestPath: /^\/venues$/,
  getContent: (page) => getButton(page, /^Kızılay Polis Merkezi, Police station ·/),
  states: {
    venue: (page) => pressAndWait(page, /^T\.C\. Çankaya/, "Use this venue"),
    point: async (page) => {
      await page
        .getByTestId("map")
        .last()
        .click({ position: { x: 90, y: 90 } });
      await expect(getButton(page, "Use this point")).toBeVisible();
    },
    "city-mismatch": async (page) => {
      await getButton(page, "Use this point").click();
      await page.getByRole("combobox", { name: "City" }).selectOption({ label: "Kahramanmaraş" });
      await expect(page.getByText("The venue’s nearest province centre is Ankara")).toBeVisible();
    },
  },
});
