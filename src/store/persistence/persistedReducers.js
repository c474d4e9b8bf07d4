import { createMigrate, createTransform, persistReducer } from "redux-persist";

import { api, CACHE_STORAGE_KEY } from "@/store/api";
import { selectOfflineJobIds } from "@/store/offlineJobs";
import { createCacheSnapshot } from "@/store/persistence/cacheSnapshot";
import { logger } from "@/utils/logger";

/** Increment when the shape of a cached response changes. A cache of another version is dropped. */
const CACHE_VERSION = 1;
const DEFAULT_CACHE_WRITE_INTERVAL_MS = 1000;

const SHARED_OPTIONS = {
  // By default, a read slower than 5 s counts as empty and the stored state is then overwritten.
  timeout: 0,
  writeFailHandler: (error) => logger.error("Writing the persisted state failed:", error),
};

/**
 * Persists a slice that the device owns under its own storage `key`, so that nothing that happens
 * to the cache affects it. When its shape changes, increment `version` and add to `migrations`.
 */
export function persistSlice(reducer, { version = 1, migrations = {}, ...options }) {
  return persistReducer(
    { ...SHARED_OPTIONS, ...options, version, migrate: createMigrate(migrations) },
    reducer,
  );
}

/** Persists a bounded snapshot of the API cache in `rootReducer`. */
export function persistCache(
  rootReducer,
  { storage, writeIntervalMs = DEFAULT_CACHE_WRITE_INTERVAL_MS },
) {
  const whitelist = [api.reducerPath];
  const snapshotTransform = createTransform(
    (apiState, key, state) => createCacheSnapshot(apiState, selectOfflineJobIds(state)),
    null,
    { whitelist },
  );

  return persistReducer(
    {
      ...SHARED_OPTIONS,
      key: CACHE_STORAGE_KEY,
      storage,
      version: CACHE_VERSION,
      migrate: async (stored) => (stored?._persist.version === CACHE_VERSION ? stored : undefined),
      whitelist,
      transforms: [snapshotTransform],
      throttle: writeIntervalMs,
      // The API slice merges the snapshot itself, through `extractRehydrationInfo`.
      stateReconciler: false,
    },
    rootReducer,
  );
}
