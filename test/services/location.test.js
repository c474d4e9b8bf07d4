import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { location } from "@/services/device/location";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const NATIVE_POSITION = { coords: { latitude: 39.93, longitude: 32.85, accuracy: 35 } };
const POSITION = { lat: 39.93, lng: 32.85, accuracyMeters: 35 };

afterEach(() => {
  jest.useRealTimers();
});

test.each([true, false])("resolves the foreground permission request to %s", async (granted) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await location.requestPermission()).toBe(granted);
});

test("converts the current position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_POSITION);

  expect(await location.getCurrentPosition()).toEqual(POSITION);
});

test("rejects when no position arrives within 15 seconds", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const request = location.getCurrentPosition();
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toThrow("No position within 15000 ms");
});

test("passes watched positions to the listener", () => {
  const listener = jest.fn();
  Location.watchPositionAsync.mockImplementation(async (options, callback) =>
    callback(NATIVE_POSITION),
  );

  location.watchPosition(listener);

  expect(listener).toHaveBeenCalledWith(POSITION);
});

test("removes a subscription that is stopped before it has started", async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stopWatching = location.watchPosition(jest.fn());

  await stopWatching();

  expect(remove).toHaveBeenCalledTimes(1);
});

test("opens a labelled point in the platform's maps app", () => {
  location.openInMapsApp(POSITION, "Adliye (A&B)");

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      android: "geo:0,0?q=39.93,32.85(Adliye%20A%26B)",
      ios: "https://maps.apple.com/?ll=39.93,32.85&q=Adliye%20A%26B",
    }),
  );
});
