import { isAnyOf, isRejectedWithValue } from "@reduxjs/toolkit";

import { api } from "@/store/api";
import { connectionRestored, selectIsOnline } from "@/store/connectivitySlice";
import { appForegrounded } from "@/store/lifecycleActions";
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
 * Refetches the queries that have a subscriber. RTK Query's `refetchOnFocus` and
 * `refetchOnReconnect` would also delete all other entries, which offline use depends on.
 */
function refetchSubscribedQueries(action, { dispatch, getState }) {
  if (!selectIsOnline(getState())) return;

  const { getSubscriptionCount } = dispatch(api.util.getMiddlewareState());
  const subscribedEntries = api.util
    .selectAllQueryEntries(getState())
    .filter(({ queryCacheKey }) => getSubscriptionCount(queryCacheKey) > 0);
  for (const { endpointName, originalArgs } of subscribedEntries) {
    const endpoint = api.endpoints[endpointName];
    dispatch(endpoint.initiate(originalArgs, { subscribe: false, forceRefetch: true }));
  }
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
    matcher: isAnyOf(appForegrounded, connectionRestored, catchUpRequested),
    effect: refetchSubscribedQueries,
  });
  startListening({ predicate: isQueryRefusal, effect: evictQueryData });
  startListening({ actionCreator: sessionActivated, effect: prefetchProvinces });
}
