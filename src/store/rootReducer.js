import { combineReducers } from "@reduxjs/toolkit";

import { api } from "@/store/api";
import { connectivitySlice } from "@/store/connectivitySlice";
import { deepLinkSlice } from "@/store/deepLinkSlice";
import { defaultReminderSlice } from "@/store/defaultReminderSlice";
import { jobFiltersSlice } from "@/store/jobFiltersSlice";
import { locationPermissionSlice } from "@/store/locationPermissionSlice";
import { notificationPermissionSlice } from "@/store/notificationPermissionSlice";
import { outboxSlice } from "@/store/outboxSlice";
import { persistCache, persistSlice } from "@/store/persistence/persistedReducers";
import { upcomingJobsTransform } from "@/store/persistence/upcomingJobsSnapshot";
import { reportDraftsSlice } from "@/store/reportDraftsSlice";
import { isUserResetAction, sessionSlice } from "@/store/sessionSlice";
import { settingsSlice } from "@/store/settingsSlice";
import { upcomingJobsSlice } from "@/store/upcomingJobsSlice";
import { uploadsSlice } from "@/store/uploadsSlice";
import { visibilitySlice } from "@/store/visibilitySlice";

/** Resets `slice` at sign-out and when another user signs in, but not when a session expires. */
function scopeToUser({ name, reducer }) {
  return {
    name,
    reducer: (state, action) => reducer(isUserResetAction(action) ? undefined : state, action),
  };
}

export function createRootReducer({ storage, cacheWriteIntervalMs }) {
  const persist = ({ name, reducer }, options) =>
    persistSlice(reducer, { key: name, storage, ...options });

  const rootReducer = combineReducers({
    [api.reducerPath]: api.reducer,
    connectivity: connectivitySlice.reducer,
    deepLink: deepLinkSlice.reducer,
    // The token stays out of AsyncStorage; `tokenStorage` keeps it.
    session: persist(sessionSlice, {
      whitelist: ["user", "userId", "isSuspended", "isRevocationUnconfirmed"],
    }),
    settings: persist(settingsSlice),

    jobFilters: persist(scopeToUser(jobFiltersSlice)),
    outbox: persist(scopeToUser(outboxSlice)),
    visibility: visibilitySlice.reducer,
    notificationPermission: notificationPermissionSlice.reducer,
    uploads: scopeToUser(uploadsSlice).reducer,
    reportDrafts: persist(scopeToUser(reportDraftsSlice)),
    upcomingJobs: persist(scopeToUser(upcomingJobsSlice), { transforms: [upcomingJobsTransform] }),
    defaultReminder: persist(scopeToUser(defaultReminderSlice)),
    locationPermission: locationPermissionSlice.reducer,
  });
  return persistCache(rootReducer, { storage, writeIntervalMs: cacheWriteIntervalMs });
}
