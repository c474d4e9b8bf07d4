import { isRejectedWithValue } from "@reduxjs/toolkit";

import { calendarApi } from "@/store/calendarApi";
import { selectIsOnline } from "@/store/connectivitySlice";
import { pushReceived } from "@/store/realtimeActions";
import { selectIsSessionActive, sessionActivated } from "@/store/sessionSlice";

const { listUpcomingJobs } = calendarApi.endpoints;

const RETRY_DELAY_MS = 10_000;

/**
 * The subscription lasts for the session. It refetches the upcoming jobs on foreground, on
 * reconnect and whenever the tag "Calendar" is invalidated, whichever screen is open.
 */
function subscribeToUpcomingJobs(action, { dispatch }) {
  dispatch(listUpcomingJobs.initiate(undefined, { forceRefetch: true }));
}

/** After a job's push, this joins the request that the job's invalidation has just started. */
function refetchUpcomingJobs(action, { dispatch, getState }) {
  if (!selectIsSessionActive(getState())) return;
  dispatch(listUpcomingJobs.initiate(undefined, { subscribe: false, forceRefetch: true }));
}

/** A failure while offline needs no retry, because reconnecting refetches. */
function isOnlineFetchFailure(action, state) {
  return (
    listUpcomingJobs.matchRejected(action) && isRejectedWithValue(action) && selectIsOnline(state)
  );
}

/** A new job has no alarm until a fetch succeeds, and the stored copy hides a failure. */
async function retryFetch(action, listenerApi) {
  const hasRestarted = await listenerApi.condition(listUpcomingJobs.matchPending, RETRY_DELAY_MS);
  if (!hasRestarted) refetchUpcomingJobs(action, listenerApi);
}

/** Keeps the upcoming jobs current. */
export function addUpcomingJobsListeners(startListening) {
  startListening({ actionCreator: sessionActivated, effect: subscribeToUpcomingJobs });
  startListening({ actionCreator: pushReceived, effect: refetchUpcomingJobs });
  startListening({ predicate: isOnlineFetchFailure, effect: retryFetch });
}
