import { readFileSync } from "node:fs";
import { createAppStoreValidator } from "./stores/appStoreValidator.js";
import { createGooglePlayValidator } from "./stores/googlePlayValidator.js";

/** @throws {Error} If only some of `settings`, keyed by variable name, have a value. */
function isConfigured(settings) {
  const names = Object.keys(settings);
  const setCount = names.filter((name) => settings[name]).length;
  if (setCount > 0 && setCount < names.length) {
    throw new Error(`${names.join(" and ")} must be set together`);
  }
  return setCount > 0;
}

function loadAppStoreValidator(config) {
  const settings = {
    APP_STORE_BUNDLE_ID: config.appStoreBundleId,
    APP_STORE_ROOT_CERTIFICATE_PATH: config.appStoreRootCertificatePath,
  };
  if (!isConfigured(settings)) return undefined;

  return createAppStoreValidator({
    bundleId: config.appStoreBundleId,
    rootCertificate: readFileSync(config.appStoreRootCertificatePath),
    allowSandbox: config.allowSandboxPurchases,
  });
}

function loadGooglePlayValidator(config, clock) {
  const settings = {
    GOOGLE_PLAY_PACKAGE_NAME: config.googlePlayPackageName,
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: config.googlePlayServiceAccountPath,
  };
  if (!isConfigured(settings)) return undefined;

  return createGooglePlayValidator({
    apiUrl: config.googlePlayApiUrl,
    packageName: config.googlePlayPackageName,
    serviceAccount: JSON.parse(readFileSync(config.googlePlayServiceAccountPath, "utf8")),
    allowSandbox: config.allowSandboxPurchases,
    clock,
  });
}

/** Returns the validators by platform. A store without settings has none. */
export function createReceiptValidators(config, clock) {
  return {
    ios: loadAppStoreValidator(config),
    android: loadGooglePlayValidator(config, clock),
  };
}
