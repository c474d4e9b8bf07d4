import { configureStore, createListenerMiddleware, isAnyOf } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { api } from "@/store/api";
import { appBackgrounded, appStarted } from "@/store/lifecycleActions";
import { offlineMutationMiddleware } from "@/store/offlineMutationMiddleware";
import { addRootListeners } from "@/store/rootListeners";
import { createRootReducer } from "@/store/rootReducer";
import { restoreSession } from "@/store/sessionThunks";
import { logger } from "@/utils/logger";

/**
 * Creates the store and starts restoring the persisted state and the session.
 * `services` is the extra argument of thunks, listeners and the base query.
 */
export function createAppStore(services, { cacheWriteIntervalMs } = {}) {
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware({
    extra: services,
    onError: (error) => logger.error("A store listener failed:", error),
  });
  addRootListeners(startListening);

  const store = configureStore({
    reducer: createRootReducer({ storage: services.storage, cacheWriteIntervalMs }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks would traverse the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(offlineMutationMiddleware, api.middleware),
  });

  const persistor = persistStore(store, null, () => {
    store.dispatch(appStarted());
    store.dispatch(restoreSession());
  });
  // The system may end a background app at any time, and cleared data must leave the disk at once.
  startListening({
    matcher: isAnyOf(appBackgrounded, api.util.resetApiState),
    effect: () => persistor.flush(),
  });

  return { store, persistor };
}
