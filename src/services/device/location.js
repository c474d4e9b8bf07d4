import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { logger } from "@/utils/logger";

const POSITION_TIMEOUT_MS = 15_000;
const WATCH_DISTANCE_METERS = 20;

const POSITION_OPTIONS = {
  // Indoors, iOS takes seconds to give up on High. Android never turns on GPS for Balanced.
  accuracy: Platform.OS === "ios" ? Location.Accuracy.Balanced : Location.Accuracy.High,
  // Android's dialog backgrounds the app, and the map requests a position on each return.
  mayShowUserSettingsDialog: false,
};

function toPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

/** The user's position, in the foreground only. */
export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,

  /** Prompts if the system still allows it. Resolves to whether the permission is granted. */
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Rejects if location is turned off or no position arrives within `POSITION_TIMEOUT_MS`. */
  getCurrentPosition() {
    let timeoutId;
    const timeout = new Promise((resolve, reject) => {
      const error = new Error(`No position within ${POSITION_TIMEOUT_MS} ms`);
      timeoutId = setTimeout(() => reject(error), POSITION_TIMEOUT_MS);
    });
    return Promise.race([Location.getCurrentPositionAsync(POSITION_OPTIONS), timeout])
      .then(toPosition)
      .finally(() => clearTimeout(timeoutId));
  },

  /** Calls `listener(position)` as the user moves. Returns a function that stops watching. */
  watchPosition(listener) {
    const options = { ...POSITION_OPTIONS, distanceInterval: WATCH_DISTANCE_METERS };
    const pendingSubscription = Location.watchPositionAsync(options, (update) =>
      listener(toPosition(update)),
    ).catch((error) => logger.warn("watchPositionAsync failed:", error.code));
    return () => pendingSubscription.then((subscription) => subscription?.remove());
  },

  openSettings: () => Linking.openSettings(),

  /** Shows a point in the phone's own maps app. Rejects if there is none. */
  openInMapsApp({ lat, lng }, label) {
    // The label of a geo: URI is delimited by parentheses.
    const query = encodeURIComponent(label.replace(/[()]/g, ""));
    return Linking.openURL(
      Platform.OS === "android"
        ? `geo:0,0?q=${lat},${lng}(${query})`
        : `https://maps.apple.com/?ll=${lat},${lng}&q=${query}`,
    );
  },
};
