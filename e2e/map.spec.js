import { expect, test } from "./support/fixtures.js";
import { postJob } from "./support/jobs.js";
import { buildLocationOptions, createVenue, getPin, startPresence } from "./support/venues.js";

function getPresenceSwitch(page) {
  return page.getByRole("switch", { name: "Be visible here" });
}

async function turnOnPresence(page) {
  await getPresenceSwitch(page).click();
  await page.getByRole("radio", { name: "3 hours" }).click();
  await page.getByRole("button", { name: /^Be visible until/ }).click();
}

test("check 8: Contact opens Paywall, then the thread after the purchase", async ({
  createUser,
  openApp,
  server,
}) => {
  const venue = await createVenue(server);
  await startPresence(await createUser({ fullName: "Deniz Şahin" }), venue);
  const page = await openApp(await createUser({ fullName: "Elif Aydın" }), { path: "map" });
  await getPin(page, venue.name).click();

  await page.getByRole("button", { name: "Contact Av. Deniz Şahin" }).click();
  await page.getByRole("button", { name: /^Subscribe for/ }).click();

  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
  await expect(page.getByText("Av. Deniz Şahin").filter({ visible: true })).toBeVisible();
});

test("check 9: visibility 2 km from the courthouse is refused with the distance", async ({
  createUser,
  openApp,
  server,
}) => {
  const venue = await createVenue(server);
  const user = await createUser();
  const position = { lat: venue.lat + 0.018, lng: venue.lng };
  const page = await openApp(user, {
    path: `map/${venue.id}`,
    ...buildLocationOptions({ position }),
  });

  await turnOnPresence(page);

  await expect(page.getByText("You are 2.0 km from this venue")).toBeVisible();
  expect(await user.get("/presence")).toEqual({});
});

test("a presence at the nearest venue is visible to others", async ({
  createUser,
  openApp,
  server,
}) => {
  const venue = await createVenue(server);
  const [user, viewer] = [await createUser(), await createUser()];
  const page = await openApp(user, { path: "map" });

  await turnOnPresence(page);

  await expect(getPresenceSwitch(page)).toBeChecked();
  expect(await viewer.get(`/venues/${venue.id}/presence`)).toMatchObject({
    items: [{ userId: user.id }],
  });
});

test("an active presence is marked on the tab bar", async ({ createUser, openApp, server }) => {
  const user = await createUser();
  await startPresence(user, await createVenue(server));

  const page = await openApp(user);

  await expect(page.getByRole("tab", { name: "Map, you are visible" })).toBeVisible();
});

test("the switch turns off when the presence expires", async ({
  advanceTimeTo,
  createUser,
  openApp,
  server,
}) => {
  const user = await createUser();
  await startPresence(user, await createVenue(server), { durationHours: 1 });
  const page = await openApp(user, { path: "map" });
  await expect(getPresenceSwitch(page)).toBeChecked();

  await advanceTimeTo("2027-01-11T10:05:00+03:00");

  await expect(getPresenceSwitch(page)).not.toBeChecked();
});

test("the counts refresh while the map is open", async ({
  advanceTimeTo,
  createUser,
  openApp,
  server,
}) => {
  const venue = await createVenue(server);
  const page = await openApp(await createUser(), { path: "map" });
  await expect(getPin(page, venue.name)).toBeVisible();
  await startPresence(await createUser(), venue);

  await advanceTimeTo("2027-01-11T09:10:00+03:00");

  await expect(getPin(page, `${venue.name}, 1 lawyer here`)).toBeVisible();
});

test("a venue picked on the map is saved with the job", async ({ createUser, openApp, server }) => {
  const venue = await createVenue(server, { name: "Sıhhiye Adliyesi" });
  const owner = await createUser();
  const job = await postJob(owner);
  const page = await openApp(owner, { path: `jobs/${job.id}` });
  await page.getByRole("button", { name: "Edit" }).click();

  await page.getByRole("button", { name: "Pick on map" }).click();
  await getPin(page, venue.name).click();
  await page.getByRole("button", { name: "Use this venue" }).click();
  await page.getByRole("button", { name: /^Save/ }).click();

  await expect(page.getByRole("button", { name: "Show on map" })).toBeVisible();
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({
    venueId: venue.id,
    venueName: venue.name,
    venuePoint: { lat: venue.lat, lng: venue.lng },
  });
});
