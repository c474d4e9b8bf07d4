import Constants from "expo-constants";
import { Platform } from "react-native";

import { readConfig } from "@/config";
import { createDeviceServices } from "@/services/device/createDeviceServices";

import { createBrowserServices } from "./browser/createBrowserServices";
import { createFakeStoreClient } from "./fakes/createFakeStoreClient";
import FakeAdSlot from "./fakes/FakeAdSlot";
import { createPollingPush } from "./fakes/pollingPush";

const IS_BROWSER = Platform.OS === "web";
/** Lets a browser test point one build at its own server. */
const API_URL_STORAGE_KEY = "yerime.dev.apiUrl";

/** The API runs on the machine that serves the bundle. */
function getDefaultApiUrl() {
  const { hostname } = IS_BROWSER
    ? window.location
    : new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

function readDevelopmentConfig() {
  const config = readConfig();
  const storedApiUrl = IS_BROWSER ? window.localStorage.getItem(API_URL_STORAGE_KEY) : null;
  return {
    ...config,
    apiUrl: storedApiUrl || config.apiUrl || getDefaultApiUrl(),
    operatorName: config.operatorName || "Örnek Yazılım A.Ş.",
    operatorEmail: config.operatorEmail || "destek@example.com",
  };
}

/** The device's services, with fakes for the vendors and, in a browser, for the native modules. */
export function createDevelopmentServices() {
  const deviceServices = createDeviceServices(readDevelopmentConfig());

  return {
    ...deviceServices,
    ...(IS_BROWSER ? createBrowserServices() : {}),
    AdSlot: FakeAdSlot,
    storeClient: createFakeStoreClient(deviceServices),
    push: createPollingPush(deviceServices),
  };
}
