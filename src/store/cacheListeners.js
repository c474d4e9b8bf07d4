import { isAnyOf, isRejectedWithValue } from "@reduxjs/toolkit";

import { api } from "@/store/api";
import { connectionRestored, selectIsOnline } from "@/store/connectivitySlice";
import { appForegrounded } from "@/store/lifecycleActions";
import { isOfflineJobQuery, selectOfflineJobIds } from "@/store/offlineJobs";
import { refetchQuery } from "@/store/queryUpdates";
import { catchUpRequested } from "@/store/realtimeActions";
import { sessionActivated } from "@/store/sessionSlice";
import { usersApi } from "@/store/usersApi";

const EVICTING_ERROR_CODES = [
  "forbidden",
  "not_found",
  "entitlement_required",
  "account_suspended",
];
const PROVINCES_MAX_AGE_SECONDS = 24 * 60 * 60;

/**
 * Only these entries are refetched. RTK Query's `refetchOnFocus` and `refetchOnReconnect` would
 * also delete all others, which offline use depends on.
 */
function listSubscribedEntries({ dispatch, getState }) {
  const { getSubscriptionCount } = dispatch(api.util.getMiddlewareState());
  return api.util
    .selectAllQueryEntries(getState())
    .map((entry) => ({ ...entry, subscriptionCount: getSubscriptionCount(entry.queryCacheKey) }))
    .filter(({ subscriptionCount }) => subscriptionCount > 0);
}

/** Skips the offline copies that no screen shows. The socket and its catch-up keep them current. */
function refetchDisplayedQueries(action, listenerApi) {
  const state = listenerApi.getState();
  if (!selectIsOnline(state)) return;

  const offlineJobIds = selectOfflineJobIds(state);
  for (const entry of listSubscribedEntries(listenerApi)) {
    const endpoint = api.endpoints[entry.endpointName];
    const isOfflineCopy = entry.subscriptionCount === 1 && isOfflineJobQuery(entry, offlineJobIds);
    if (isOfflineCopy && endpoint.select(entry.originalArgs)(state).isSuccess) continue;

    const options = { subscribe: false, forceRefetch: true };
    listenerApi.dispatch(endpoint.initiate(entry.originalArgs, options));
  }
}

function refetchSubscribedQueries(action, listenerApi) {
  return Promise.all(
    listSubscribedEntries(listenerApi).map(({ endpointName, originalArgs }) =>
      refetchQuery(listenerApi, api.endpoints[endpointName], originalArgs),
    ),
  );
}

function isQueryRefusal(action) {
  return (
    isRejectedWithValue(action) &&
    action.meta.arg?.type === "query" &&
    EVICTING_ERROR_CODES.includes(action.payload.code)
  );
}

/** Clears the data and keeps the entry: removing it would make its subscribers fetch again. */
function evictQueryData({ meta }, { dispatch }) {
  const { endpointName, originalArgs } = meta.arg;
  const patch = { op: "replace", path: [], value: undefined };
  dispatch(api.util.patchQueryData(endpointName, originalArgs, [patch]));
}

function prefetchProvinces(action, { dispatch }) {
  const options = { ifOlderThan: PROVINCES_MAX_AGE_SECONDS };
  dispatch(usersApi.util.prefetch("listProvinces", undefined, options));
}

export function addCacheListeners(startListening) {
  startListening({
    matcher: isAnyOf(appForegrounded, connectionRestored),
    effect: refetchDisplayedQueries,
  });
  startListening({ actionCreator: catchUpRequested, effect: refetchSubscribedQueries });
  startListening({ predicate: isQueryRefusal, effect: evictQueryData });
  startListening({ actionCreator: sessionActivated, effect: prefetchProvinces });
}
