import { act, screen, waitFor } from "@testing-library/react-native";

import MapScreen from "@/app/map/MapScreen";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";

import { throwProblem } from "../../fakeApi/responses";
import { buildPresence, buildVenue } from "../../fixtures/venues";
import { renderScreen } from "../../support/renderScreen";
import { findPin, findVenueRow, getMapCamera, panMap, renderMapScreen } from "./mapScreenActions";

const courthouse = buildVenue();
const station = buildVenue({
  kind: "police",
  name: "Esat Polis Merkezi",
  lat: 39.9164,
  lng: 32.8673,
});
const state = { venues: [station, courthouse], presences: [buildPresence(courthouse)] };

function listRequestedBounds(fakeApi) {
  return fakeApi.getRequests("GET /venues").flatMap(({ query }) => query.bbox ?? []);
}

describe("the venue list", () => {
  test("shows the nearest venue first, with distances and counts", async () => {
    await renderMapScreen({ state });

    const rows = await screen.findAllByLabelText(/ · .* k?m/);

    expect(rows[0]).toHaveAccessibleName("Ankara Adliyesi, Courthouse · 121 m, 1 here now");
    expect(rows[1]).toHaveAccessibleName("Esat Polis Merkezi, Police station · 1.9 km");
  });

  test("narrows to the venues that match a search", async () => {
    const { user } = await renderMapScreen({ state });
    await findVenueRow(courthouse);

    await user.paste(screen.getByLabelText("Search venues"), "ESAT");

    await waitFor(() => expect(screen.queryByText("Ankara Adliyesi")).not.toBeOnTheScreen());
    expect(await findVenueRow(station)).toBeOnTheScreen();
  });

  test("says when a search matches nothing", async () => {
    const { user } = await renderMapScreen({ state });

    await user.paste(screen.getByLabelText("Search venues"), "Van");

    expect(await screen.findByText("No matching venues")).toBeOnTheScreen();
  });

  test("says when there are no venues", async () => {
    await renderMapScreen();

    expect(await screen.findByText("No venues yet")).toBeOnTheScreen();
  });

  test("is shown in a build without a map", async () => {
    await renderScreen(MapScreen, { state, services: { MapView: null } });

    expect(await findVenueRow(courthouse)).toBeOnTheScreen();
  });

  test("credits OpenStreetMap", async () => {
    await renderMapScreen({ state });

    expect(await screen.findByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  test("reloads the list and the pins on Retry after a failure", async () => {
    const handlers = { "GET /venues": () => throwProblem("internal_error") };
    const { fakeApi, user } = await renderMapScreen({ state, handlers });
    await screen.findByText("Nearby");
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    fakeApi.resetHandler("GET /venues");

    await user.press(retryButton);

    expect(await findVenueRow(courthouse)).toBeOnTheScreen();
    expect(await findPin(courthouse)).toBeOnTheScreen();
  });

  test("stays on screen while offline", async () => {
    const { setOnline } = await renderMapScreen({ state });
    await findPin(courthouse);

    await setOnline(false);

    expect(screen.getByText(/offline/i)).toBeOnTheScreen();
    expect(await findVenueRow(courthouse)).toBeOnTheScreen();
  });

  test("filters the loaded venues while offline", async () => {
    const { setOnline, user } = await renderMapScreen({ state });
    await findPin(courthouse);
    await setOnline(false);

    await user.press(screen.getByRole("radio", { name: "Police" }));

    expect(await findVenueRow(station)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Ankara Adliyesi/)).not.toBeOnTheScreen();
  });
});

describe("the map", () => {
  test("starts at the user's position", async () => {
    await renderMapScreen({ state });

    await findPin(courthouse);

    expect(screen.getByLabelText("Your position")).toBeOnTheScreen();
    expect(getMapCamera().center).toEqual({ lat: 39.9301, lng: 32.8549 });
  });

  test("moves to a user who returns to the tab at another position", async () => {
    const { navigationRef, services } = await renderMapScreen({ state });
    const position = { lat: 41.068, lng: 28.98 };
    await act(async () => navigationRef.navigate("Settings"));
    services.location.changeSettings({ position });

    await act(async () => navigationRef.goBack());

    await waitFor(() => expect(getMapCamera().center).toEqual(position));
  });

  test("moves to the current position with the locate button", async () => {
    const { services, user } = await renderMapScreen({ state });
    const position = { lat: 41.068, lng: 28.98 };
    await act(async () => services.location.changeSettings({ position }));

    await user.press(screen.getByRole("button", { name: "Show my position" }));

    expect(getMapCamera().center).toEqual(position);
  });

  test("hides the pins and rows of other kinds under a kind filter", async () => {
    const { user } = await renderMapScreen({ state });
    await findPin(station);

    await user.press(screen.getByRole("radio", { name: "Courthouses" }));

    await waitFor(() => expect(screen.queryByLabelText(/Esat/)).not.toBeOnTheScreen());
    expect(await findPin(courthouse)).toBeOnTheScreen();
  });

  test("shows the present users after zooming in", async () => {
    await renderMapScreen({ state });

    panMap({ center: courthouse, zoom: ZOOM_LEVELS.venue });

    expect(await findPin({ name: "Av. Deniz Şahin at Ankara Adliyesi" })).toBeOnTheScreen();
  });

  test("requests only the viewport at which a pan ends", async () => {
    const { fakeApi } = await renderMapScreen({ state });
    await findPin(courthouse);
    const initialBounds = listRequestedBounds(fakeApi);

    for (const lng of [33.005, 34.005, 35.005]) panMap({ center: { lat: 40.005, lng }, zoom: 18 });

    await waitFor(() =>
      expect(listRequestedBounds(fakeApi)).toEqual([...initialBounds, "35.00,40.00,35.01,40.01"]),
    );
  });

  test("refreshes the counts when the tab regains the focus", async () => {
    const { fakeApi, navigationRef } = await renderMapScreen({ state });
    await findPin(courthouse);
    await act(async () => navigationRef.navigate("Settings"));
    fakeApi.state.presences.push(buildPresence(courthouse));

    await act(async () => navigationRef.goBack());

    expect(await screen.findByLabelText(/Ankara Adliyesi, 2 lawyers here/)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/2 here now/)).toBeOnTheScreen();
  });
});
