import { clearAllListeners } from "@reduxjs/toolkit";
import { act } from "@testing-library/react-native";

import { api } from "@/store/api";
import { createAppStore } from "@/store/createAppStore";
import { selectSessionStatus } from "@/store/sessionSlice";
import { startSession } from "@/store/sessionThunks";

import { createFakeApi } from "../fakeApi/createFakeApi";
import { createTestServices } from "./createTestServices";

export const TEST_TOKEN = "test-session-token";

const STATE_TIMEOUT_MS = 15_000;
/**
 * redux-persist cannot stop its timer, which ends one interval after the last write. Jest gives a
 * worker 500 ms to exit.
 */
const CACHE_WRITE_INTERVAL_MS = 100;

const teardowns = [];

afterEach(async () => {
  for (const tearDown of teardowns.splice(0)) await tearDown();
});

/** Resolves when `predicate(state)` is true. */
export function waitForState(store, predicate) {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`The state did not match within ${STATE_TIMEOUT_MS} ms.`);
    const timeoutId = setTimeout(() => reject(timeoutError), STATE_TIMEOUT_MS);
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

async function launchStore(services) {
  const { store, persistor } = createAppStore(services, {
    cacheWriteIntervalMs: CACHE_WRITE_INTERVAL_MS,
  });
  await waitForState(store, (state) => selectSessionStatus(state) !== "restoring");
  return { store, persistor };
}

/** Writes the state to storage, then ends the store's requests, timers and listeners. */
async function stopStore({ store, persistor }) {
  await persistor.flush();
  persistor.pause();
  store.dispatch(clearAllListeners());
  store.dispatch(api.util.resetApiState());
}

/**
 * Starts the real store on test services and a fake API. The test fails at its end if the fake
 * saw a request without a handler or a violation of the OpenAPI document.
 *
 * @param {object} [options]
 * @param {object} [options.state] Merged into the fake API's state. `me` is the signed-in user.
 * @param {object} [options.handlers] Replaces handlers of the fake API, by route.
 * @param {object} [options.services] Replaces test services.
 * @param {string} [options.url] The deep link that launches the app.
 */
export async function startTestStore({
  state,
  handlers,
  services: serviceOverrides,
  url,
  isSignedIn = true,
  isOnline = true,
} = {}) {
  const fakeApi = createFakeApi({ state, handlers });
  const services = { ...createTestServices({ fakeApi, url }), ...serviceOverrides };

  function applyConnectivity(isConnected) {
    fakeApi.setReachable(isConnected);
    services.network.setConnected(isConnected);
  }

  applyConnectivity(isOnline);
  let instance = await launchStore(services);
  teardowns.push(async () => {
    await stopStore(instance);
    if (fakeApi.failures.length > 0) throw fakeApi.failures[0];
  });
  if (isSignedIn) {
    await instance.store.dispatch(
      startSession({ token: TEST_TOKEN, user: { ...fakeApi.state.me } }),
    );
  }

  return {
    fakeApi,
    services,
    store: instance.store,
    setOnline: (isConnected) => act(async () => applyConnectivity(isConnected)),
    flushStorage: () => instance.persistor.flush(),
    /** Resolves to a new store on the same storage and fake API, as after a cold start. */
    async restartStore() {
      await stopStore(instance);
      instance = await launchStore(services);
      return instance.store;
    },
  };
}
