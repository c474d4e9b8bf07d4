// Runs the config plugins in a temporary copy of the project and checks the permissions and
// system colours of the generated Android and iOS projects. It needs neither platform's SDK.
import assert from "node:assert/strict";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import configPlugins from "expo/config-plugins.js";

import { runExpoCommand } from "./expoCli.mjs";

const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.USE_EXACT_ALARM",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client adds this key, and its build phase removes it from a release build.
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

/** Like the Android build, merges the app's manifest with those of its dependencies. */
async function listAndroidPermissions(projectDirectory) {
  const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
  const manifestPaths = [
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
    ...Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync),
  ];
  const manifests = await Promise.all(
    manifestPaths.map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const declarations = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);

  const permissions = new Set(declarations.map(({ $: attributes }) => attributes["android:name"]));
  for (const { $: attributes } of declarations) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
  }
  return [...permissions].sort();
}

/** Returns the usage descriptions that `pattern` captures in a file of the iOS target, by key. */
function readUsageDescriptions(projectDirectory, fileName, pattern) {
  const content = readFileSync(path.join(projectDirectory, "ios/Yerime", fileName), "utf8");
  const entries = [...content.matchAll(pattern)].map(([, key, text]) => [key, text]);
  return Object.fromEntries(entries.filter(([key]) => key !== DEVELOPMENT_USAGE_KEY));
}

function checkIosUsageDescriptions(projectDirectory) {
  const defaults = readUsageDescriptions(
    projectDirectory,
    "Info.plist",
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.+)<\/string>/g,
  );
  const [english, turkish] = ["en", "tr"].map((language) =>
    readUsageDescriptions(
      projectDirectory,
      `Supporting/${language}.lproj/InfoPlist.strings`,
      /(\w+UsageDescription) = "(.+)";/g,
    ),
  );

  assert.deepEqual(Object.keys(defaults).sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(english, defaults);
  for (const key of EXPECTED_IOS_USAGE_KEYS) {
    assert.ok(turkish[key] && turkish[key] !== english[key], `${key} has no Turkish text.`);
  }
}

function checkSystemColors(projectDirectory) {
  const readProjectFile = (fileName) => readFileSync(path.join(projectDirectory, fileName), "utf8");

  assert.match(readProjectFile("ios/Yerime/Info.plist"), /UIStatusBarStyleLightContent/);
  for (const fileName of ["values/styles.xml", "values/colors.xml", "values-night/colors.xml"]) {
    assert.match(readProjectFile(`android/app/src/main/res/${fileName}`), /name="colorAccent"/);
  }
}

function checkIosSceneLifecycle(projectDirectory) {
  const plistPath = path.join(projectDirectory, "ios/Yerime/Info.plist");
  assert.match(readFileSync(plistPath, "utf8"), /UIApplicationSceneManifest/);
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), "yerime-prebuild-"));
try {
  for (const name of ["app.config.js", "assets", "config", "package.json"]) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runExpoCommand(["prebuild", "--no-install"], { cwd: projectDirectory });

  assert.deepEqual(await listAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);
  checkIosUsageDescriptions(projectDirectory);
  checkSystemColors(projectDirectory);
  checkIosSceneLifecycle(projectDirectory);
  console.log("Both native projects are as expected.");
} finally {
  rmSync(projectDirectory, { recursive: true });
}
