const { version } = require("./package.json");

const APPLICATION_ID = "com.yerime.app";
const BRAND_COLOR = "#B3202C";
const DARK_ACCENT_COLOR = "#FF8D94";
const SPLASH_COLOR = "#181818";

// iOS needs two keys that the app's own code never uses. App Store Connect rejects a build without
// the motion key, because expo-location links Core Motion. The share sheet's Save Image action runs
// with the app's permission to add photos.
const USAGE_DESCRIPTIONS = {
  en: {
    NSCameraUsageDescription: "Yerime uses the camera to photograph documents you attach to a job.",
    NSLocationWhenInUseUsageDescription:
      "Yerime uses your location to show nearby venues and to confirm that you are at the one you choose. Your location is not stored.",
    NSMotionUsageDescription: "Yerime does not read or store your motion activity.",
    NSPhotoLibraryAddUsageDescription: "Yerime adds an attachment to your photos when you save it.",
    NSPhotoLibraryUsageDescription: "Yerime uses the photos you choose as attachments to a job.",
  },
  tr: {
    NSCameraUsageDescription:
      "Yerime, göreve ekleyeceğiniz belgelerin fotoğrafını çekmek için kamerayı kullanır.",
    NSLocationWhenInUseUsageDescription:
      "Yerime, yakındaki görev yerlerini göstermek ve seçtiğiniz yerde olduğunuzu doğrulamak için konumunuzu kullanır. Konumunuz saklanmaz.",
    NSMotionUsageDescription: "Yerime, hareket verilerinizi okumaz ve saklamaz.",
    NSPhotoLibraryAddUsageDescription: "Yerime, kaydettiğiniz ekleri fotoğraf arşivinize ekler.",
    NSPhotoLibraryUsageDescription: "Yerime, seçtiğiniz fotoğrafları göreve ek olarak yükler.",
  },
};

module.exports = {
  name: "Yerime",
  slug: "yerime",
  scheme: "yerime",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: SPLASH_COLOR,
  primaryColor: BRAND_COLOR,
  icon: "./assets/images/icon.png",
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, tr: { ios: USAGE_DESCRIPTIONS.tr } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: { ...USAGE_DESCRIPTIONS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // The offline cache holds case details and messages, which must stay out of cloud backups.
    allowBackup: false,
    // Android issues push tokens only to a build that has a Firebase configuration.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Without these, expo-notifications schedules inexact alarms. Android 12 grants the first at
    // installation, and Android 13 and later the second.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.USE_EXACT_ALARM"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    // A build from Xcode 27 stops at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 120, backgroundColor: SPLASH_COLOR },
    ],
    // Applies on the splash screen, before the app's own StatusBar has mounted.
    ["expo-status-bar", { style: "light" }],
    ["./config/withAndroidAccentColor", { light: BRAND_COLOR, dark: DARK_ACCENT_COLOR }],
  ],
};
