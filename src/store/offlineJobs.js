import { createSelector } from "@reduxjs/toolkit";

import { handoverApi } from "@/store/handoverApi";
import { jobsApi } from "@/store/jobsApi";
import { selectIsSessionActive } from "@/store/sessionSlice";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";

/** Each job costs two requests whenever the socket connects. */
const MAX_OFFLINE_JOB_COUNT = 50;
const DETAIL_ENDPOINTS = [jobsApi.endpoints.getJob, handoverApi.endpoints.getCaseDetails];

/** Returns the user's own jobs that must open offline even if never opened, soonest first. */
export const selectOfflineJobIds = createSelector([selectUpcomingJobs], (jobs) =>
  (jobs ?? [])
    .filter(({ state }) => state === "active")
    .slice(0, MAX_OFFLINE_JOB_COUNT)
    .map(({ id }) => id),
);

/** Returns whether a cache entry holds the job details or case details of one of `jobIds`. */
export function isOfflineJobQuery({ endpointName, originalArgs }, jobIds) {
  return (
    DETAIL_ENDPOINTS.some(({ name }) => name === endpointName) && jobIds.includes(originalArgs)
  );
}

function haveOfflineJobsChanged(action, state, previousState) {
  return (
    selectUpcomingJobs(state) !== selectUpcomingJobs(previousState) ||
    selectIsSessionActive(state) !== selectIsSessionActive(previousState)
  );
}

/**
 * Subscribes to the job details and case details of those jobs. A plain prefetch would not do:
 * an invalidation deletes an entry without subscribers, and refetches one that has them.
 */
export function addOfflineJobListeners(startListening) {
  const subscriptionsByJobId = new Map();

  function updateSubscriptions(action, { dispatch, getState, getOriginalState }) {
    const jobIds = selectIsSessionActive(getState()) ? selectOfflineJobIds(getState()) : [];
    // When the session becomes active, the socket's first catch-up refreshes the cached jobs.
    const options = { forceRefetch: selectIsSessionActive(getOriginalState()) };

    for (const [jobId, subscriptions] of subscriptionsByJobId) {
      if (jobIds.includes(jobId)) continue;
      subscriptionsByJobId.delete(jobId);
      for (const subscription of subscriptions) subscription.unsubscribe();
    }
    for (const jobId of jobIds.filter((id) => !subscriptionsByJobId.has(id))) {
      const subscriptions = DETAIL_ENDPOINTS.map((endpoint) =>
        dispatch(endpoint.initiate(jobId, options)),
      );
      subscriptionsByJobId.set(jobId, subscriptions);
    }
  }

  startListening({ predicate: haveOfflineJobsChanged, effect: updateSubscriptions });
}
