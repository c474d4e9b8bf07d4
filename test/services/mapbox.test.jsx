import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, NativeModules } from "react-native";

import MapScreen from "@/app/map/MapScreen";
import { createMapView } from "@/services/device/createMapView";

import { buildPresence, buildVenue } from "../fixtures/venues";
import { findPin, findVenueRow, layOutMapScreen } from "../screens/map/mapScreenActions";
import { renderScreen } from "../support/renderScreen";

const { RNMBXCameraModule, RNMBXModule } = NativeModules;
const STYLE_URL = "mapbox://styles/mapbox/light-v11";
const venue = buildVenue();

// The library's Jest set-up omits two event types that both native modules export.
Object.assign(RNMBXModule.EventTypes, {
  CameraChanged: "CameraChanged",
  MapLoadingError: "MapLoadingError",
});

function findNativeViews(type) {
  return screen.root.findAll((node) => node.type === type);
}

function getNativeMapProps() {
  return findNativeViews("RNMBXMapView")[0].props;
}

function emitMapChange(type) {
  return act(async () => getNativeMapProps().onMapChange({ nativeEvent: { type, payload: "{}" } }));
}

function renderWithToken(accessToken) {
  return renderScreen(MapScreen, {
    state: { venues: [venue], presences: [buildPresence(venue)] },
    services: { MapView: createMapView(accessToken) },
  });
}

/** Mapbox mounts its native view and its children only after a layout event. */
async function renderMapbox() {
  const result = await renderWithToken("pk.test");
  await layOutMapScreen();
  const container = await waitFor(
    () => screen.UNSAFE_getByProps({ projection: "mercator" }).children[0],
  );
  fireEvent(container, "layout", { nativeEvent: { layout: { width: 390, height: 760 } } });
  await findPin(venue);
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe("with a token", () => {
  test("sets the token and turns telemetry off", async () => {
    await renderMapbox();

    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith("pk.test");
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test("draws markers at the user's position and at the venue", async () => {
    await renderMapbox();

    expect(findNativeViews("RNMBXMarkerView").map((marker) => marker.props.coordinate)).toEqual([
      [32.8549, 39.9301],
      [venue.lng, venue.lat],
    ]);
  });

  test("selects the venue of a pressed pin", async () => {
    const { user } = await renderMapbox();

    await user.press(await findPin(venue));

    expect(await screen.findByText("Av. Deniz Şahin")).toBeOnTheScreen();
    expect(await findPin(venue)).toBeSelected();
  });

  test("moves the native camera to the selected venue", async () => {
    const { user } = await renderMapbox();

    await user.press(await findVenueRow(venue));

    await screen.findByText("Av. Deniz Şahin");
    const [, stop] = RNMBXCameraModule.updateCameraStop.mock.lastCall;
    expect(JSON.parse(stop.centerCoordinate).geometry.coordinates).toEqual([venue.lng, venue.lat]);
  });

  test("requests the venues of the viewport that the native camera reports", async () => {
    const { fakeApi } = await renderMapbox();
    const payload = JSON.stringify({ properties: { center: [28.975, 41.065], zoom: 18 } });

    getNativeMapProps().onCameraChanged({ nativeEvent: { payload } });

    await waitFor(() =>
      expect(fakeApi.getRequests("GET /venues").map(({ query }) => query.bbox)).toContain(
        "28.97,41.06,28.98,41.07",
      ),
    );
  });
});

describe("when loading fails", () => {
  test("replaces a failed style with an inline one that needs no network", async () => {
    await renderMapbox();

    await emitMapChange("MapLoadingError");

    expect(JSON.parse(getNativeMapProps().styleURL)).toMatchObject({
      layers: [{ type: "background" }],
    });
    expect(await findPin(venue)).toBeOnTheScreen();
  });

  test("keeps a loaded style when a tile fails", async () => {
    await renderMapbox();
    await emitMapChange("DidFinishLoadingStyle");

    await emitMapChange("MapLoadingError");

    expect(getNativeMapProps().styleURL).toBe(STYLE_URL);
  });

  test("tries the style again when the app returns to the foreground", async () => {
    await renderMapbox();
    await emitMapChange("MapLoadingError");

    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
    await act(async () => listeners.forEach(([, listener]) => listener("active")));

    expect(getNativeMapProps().styleURL).toBe(STYLE_URL);
  });

  test("tries the style again after a reconnection", async () => {
    const { setOnline } = await renderMapbox();
    await setOnline(false);
    await emitMapChange("MapLoadingError");

    await setOnline(true);

    await waitFor(() => expect(getNativeMapProps().styleURL).toBe(STYLE_URL));
  });
});

describe("without a token", () => {
  test("neither initialises nor mounts the native map", async () => {
    await renderWithToken(undefined);

    await findVenueRow(venue);

    expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryByProps({ projection: "mercator" })).toBeNull();
  });

  test("reaches the users at a venue through the list", async () => {
    const { user } = await renderWithToken(undefined);

    await user.press(await findVenueRow(venue));

    expect(await screen.findByRole("button", { name: /^Contact Av. Deniz Şahin/ })).toBeEnabled();
    expect(screen.getByRole("switch", { name: "Be visible here" })).toBeEnabled();
  });
});
