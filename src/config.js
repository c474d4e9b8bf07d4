/** Returns the build-time settings. Expo inlines each `EXPO_PUBLIC_` variable into the bundle. */
export function readConfig() {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    operatorName: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    operatorEmail: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  };
}

/** @throws {Error} If `config` lacks a setting that a release build requires. */
export function assertReleaseConfig({ apiUrl, operatorName, operatorEmail }) {
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL; received "${apiUrl ?? ""}".`);
  }
  if (!operatorName) throw new Error("EXPO_PUBLIC_OPERATOR_NAME is required.");
  if (!operatorEmail) throw new Error("EXPO_PUBLIC_OPERATOR_EMAIL is required.");
}
