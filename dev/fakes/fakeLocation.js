/** Positions near the demo venues. */
export const FAKE_POSITIONS = {
  atAnkaraCourthouse: { lat: 39.9301, lng: 32.8549, accuracyMeters: 20 },
  twoKilometersFromAnkaraCourthouse: { lat: 39.949, lng: 32.8541, accuracyMeters: 20 },
  atIstanbulCourthouse: { lat: 41.0681, lng: 28.9798, accuracyMeters: 20 },
};

/**
 * Creates a stand-in for the `location` service. A null `position` makes every request for one
 * fail, and its settings page grants the permission.
 */
export function createFakeLocation(initialSettings, onSettingsChange) {
  const listeners = new Set();
  let settings = {
    isGranted: true,
    position: FAKE_POSITIONS.atAnkaraCourthouse,
    ...initialSettings,
  };

  function changeSettings(changes) {
    settings = { ...settings, ...changes };
    onSettingsChange?.(settings);
    if (changes.position) listeners.forEach((listener) => listener(changes.position));
  }

  return {
    hasPermission: async () => settings.isGranted,
    requestPermission: async () => settings.isGranted,
    openSettings: async () => changeSettings({ isGranted: true }),
    async openInMapsApp() {},

    async getCurrentPosition() {
      if (!settings.position) throw new Error("The fake location's position setting is null.");
      return settings.position;
    },

    watchPosition(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getSettings: () => settings,
    changeSettings,
  };
}
