import * as SecureStore from "expo-secure-store";

import { tokenStorage } from "@/services/device/tokenStorage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test("returns the token that was stored", async () => {
  await tokenStorage.setToken("secret");

  expect(await tokenStorage.getToken()).toBe("secret");
});

test("returns null after a deletion", async () => {
  await tokenStorage.setToken("secret");

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test("binds the token to this device", async () => {
  await tokenStorage.setToken("secret");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
