import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import MapScreen from "@/app/map/MapScreen";

import { renderScreen } from "../../support/renderScreen";

/** The map mounts once the area around the sheet has been measured. */
export function layOutMapScreen() {
  const layout = { x: 0, y: 100, width: 390, height: 660 };
  return fireEventAsync(screen.getByLabelText("Expand list"), "layout", {
    nativeEvent: { layout },
  });
}

export async function renderMapScreen(options) {
  const result = await renderScreen(MapScreen, options);
  await layOutMapScreen();
  return result;
}

export function findPin({ name }) {
  return screen.findByLabelText(new RegExp(`^Map pin: ${name}`));
}

export function findVenueRow({ name }) {
  return screen.findByLabelText(new RegExp(`^${name}, `));
}

export function getMapCamera() {
  return screen.getByTestId("map").props.camera;
}

export function panMap(camera) {
  fireEvent(screen.getByTestId("map"), "cameraChange", camera);
}
