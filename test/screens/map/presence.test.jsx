import { act, screen, waitFor } from "@testing-library/react-native";

import { appBackgrounded, appForegrounded } from "@/store/lifecycleActions";

import { createFakeLocation, FAKE_POSITIONS } from "../../../dev/fakes/fakeLocation";
import { throwProblem } from "../../fakeApi/responses";
import { buildMe } from "../../fixtures/users";
import { buildPresence, buildVenue } from "../../fixtures/venues";
import { findPin, findVenueRow, getMapCamera, renderMapScreen } from "./mapScreenActions";

const nearestVenue = buildVenue();
const distantVenue = buildVenue({ name: "Balgat Adliyesi", lat: 39.8963, lng: 32.8114 });
const venues = [distantVenue, nearestVenue];
const ownPresence = buildPresence(nearestVenue, { user: buildMe() });
const TOO_FAR_HANDLERS = {
  "POST /presence": () => throwProblem("too_far_from_venue", { distanceMeters: 2040 }),
};

async function renderPresence({ locationSettings, presences = [], ...options } = {}) {
  const services = { location: createFakeLocation(locationSettings) };
  const result = await renderMapScreen({ state: { venues, presences }, services, ...options });
  await findPin(nearestVenue);
  return result;
}

function getSwitch() {
  return screen.getByRole("switch", { name: "Be visible here" });
}

async function turnOnPresence(user) {
  await user.press(getSwitch());
  await user.press(screen.getByRole("button", { name: /^Be visible until/ }));
}

describe("turning presence on", () => {
  test("sends the nearest venue, the position and the chosen duration", async () => {
    const { fakeApi, user } = await renderPresence();
    const { lat, lng } = FAKE_POSITIONS.atAnkaraCourthouse;

    await user.press(getSwitch());
    await user.press(screen.getByRole("radio", { name: "4 hours" }));
    await user.press(screen.getByRole("button", { name: "Be visible until 13:00" }));

    await waitFor(() => expect(getSwitch()).toBeChecked());
    expect(fakeApi.getRequests("POST /presence")).toMatchObject([
      { body: { venueId: nearestVenue.id, lat, lng, durationHours: 4 } },
    ]);
  });

  test("uses the selected venue instead of the nearest", async () => {
    const { fakeApi, user } = await renderPresence();
    await user.press(await findVenueRow(distantVenue));

    await turnOnPresence(user);

    await waitFor(() => expect(getSwitch()).toBeChecked());
    expect(fakeApi.getRequests("POST /presence")[0].body.venueId).toBe(distantVenue.id);
  });

  test("states the distance when the server refuses", async () => {
    const { user } = await renderPresence({ handlers: TOO_FAR_HANDLERS });

    await turnOnPresence(user);

    expect(await screen.findByText(/^You are 2.0 km from this venue/)).toBeOnTheScreen();
  });

  test("asks for precise location when an approximate position is refused", async () => {
    const position = { lat: 39.95, lng: 32.85, accuracyMeters: 3000 };
    const { user } = await renderPresence({
      handlers: TOO_FAR_HANDLERS,
      locationSettings: { position },
    });

    await turnOnPresence(user);

    expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
  });

  test("sends nothing when no fresh position arrives", async () => {
    const { fakeApi, services, user } = await renderPresence();
    services.location.changeSettings({ position: null });

    await turnOnPresence(user);

    expect(await screen.findByText(/^Your position could not be found/)).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /presence")).toEqual([]);
  });

  test("needs a connection", async () => {
    const { setOnline, user } = await renderPresence();
    await setOnline(false);

    await turnOnPresence(user);

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  });
});

describe("an active presence", () => {
  test("stays evident while another venue is selected", async () => {
    await renderPresence({ presences: [ownPresence], params: { venueId: distantVenue.id } });

    expect(await screen.findByText("Visible until 13:00")).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });

  test.each([
    ["switch", "Be visible here"],
    ["button", "End visibility"],
  ])("ends with the %s named %s", async (role, name) => {
    const { fakeApi, user } = await renderPresence({ presences: [ownPresence] });

    await user.press(screen.getByRole(role, { name }));

    await waitFor(() => expect(screen.queryByText("Visible until 13:00")).not.toBeOnTheScreen());
    expect(fakeApi.state.presences).toEqual([]);
  });

  test("is not shown past its expiresAt", async () => {
    await renderPresence({
      presences: [{ ...ownPresence, expiresAt: "2027-01-11T05:59:00.000Z" }],
    });

    expect(screen.queryByText(/^Visible until/)).not.toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });
});

describe("with location denied", () => {
  const locationSettings = { isGranted: false };

  test("centres the map on the home city", async () => {
    await renderPresence({ locationSettings });

    expect(getMapCamera().center).toEqual({ lat: 39.92, lng: 32.85 });
  });

  test("disables the switch and explains why", async () => {
    await renderPresence({ locationSettings, params: { venueId: nearestVenue.id } });

    expect(getSwitch()).toBeDisabled();
    expect(screen.getByText(/^Location is off for Yerime/)).toBeOnTheScreen();
  });

  test("still lets an active presence be ended", async () => {
    await renderPresence({
      locationSettings,
      presences: [ownPresence],
      params: { venueId: nearestVenue.id },
    });

    expect(getSwitch()).toBeEnabled();
  });

  test("links to the system settings", async () => {
    const { services, user } = await renderPresence({ locationSettings });
    const openSettings = jest.spyOn(services.location, "openSettings").mockResolvedValue();

    await user.press(screen.getByRole("button", { name: /settings/i }));

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("enables the switch after the user returns with the permission", async () => {
    const { services, store } = await renderPresence({ locationSettings });
    await act(async () => store.dispatch(appBackgrounded()));
    services.location.changeSettings({ isGranted: true });

    await act(async () => store.dispatch(appForegrounded()));

    await waitFor(() => expect(getSwitch()).toBeEnabled());
  });
});

describe("the position", () => {
  test("is requested again with Retry after it has failed", async () => {
    const { services, user } = await renderPresence({ locationSettings: { position: null } });
    jest
      .spyOn(services.location, "getCurrentPosition")
      .mockResolvedValue(FAKE_POSITIONS.atAnkaraCourthouse);

    await user.press(screen.getByRole("button", { name: "Retry" }));

    expect(await screen.findByText("Nearest: Ankara Adliyesi")).toBeOnTheScreen();
  });

  test("is not followed in the background", async () => {
    const { services, store } = await renderPresence();
    await act(async () => store.dispatch(appBackgrounded()));

    await act(async () => services.location.changeSettings({ position: distantVenue }));

    expect(screen.getByText("Nearest: Ankara Adliyesi")).toBeOnTheScreen();
  });
});
