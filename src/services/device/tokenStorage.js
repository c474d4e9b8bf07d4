import * as SecureStore from "expo-secure-store";

const SESSION_STORAGE_KEY = "sessionToken";

// Readable when iOS launches the app on a locked phone, and never restored to another device.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session token in the iOS keychain or the Android keystore. */
export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(SESSION_STORAGE_KEY, KEYCHAIN_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(SESSION_STORAGE_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(SESSION_STORAGE_KEY, KEYCHAIN_OPTIONS),
};
