import { createFakeLocation } from "../fakes/fakeLocation";

const SETTINGS_STORAGE_KEY = "yerime.dev.location";

/** Creates the preview's `location` service, whose permission and position survive a reload. */
export function createBrowserLocation() {
  const location = createFakeLocation(
    JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY)),
    (settings) => localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings)),
  );

  return {
    ...location,
    async openInMapsApp({ lat, lng }) {
      window.open(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`);
    },
  };
}
