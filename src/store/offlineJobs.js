import { createSelector } from "@reduxjs/toolkit";

import { handoverApi } from "@/store/handoverApi";
import { jobsApi } from "@/store/jobsApi";
import { selectIsSessionActive } from "@/store/sessionSlice";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";

/** Each job costs two requests at every refresh. */
const MAX_OFFLINE_JOB_COUNT = 50;
const DETAIL_ENDPOINTS = [jobsApi.endpoints.getJob, handoverApi.endpoints.getCaseDetails];

/** Returns the user's own jobs that must open offline even if never opened, soonest first. */
export const selectOfflineJobIds = createSelector([selectUpcomingJobs], (jobs) =>
  (jobs ?? [])
    .filter(({ state }) => state === "active")
    .slice(0, MAX_OFFLINE_JOB_COUNT)
    .map(({ id }) => id),
);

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

  function updateSubscriptions(action, { dispatch, getState }) {
    const jobIds = selectIsSessionActive(getState()) ? selectOfflineJobIds(getState()) : [];

    for (const [jobId, subscriptions] of subscriptionsByJobId) {
      if (jobIds.includes(jobId)) continue;
      subscriptionsByJobId.delete(jobId);
      for (const subscription of subscriptions) subscription.unsubscribe();
    }
    for (const jobId of jobIds.filter((id) => !subscriptionsByJobId.has(id))) {
      const subscriptions = DETAIL_ENDPOINTS.map((endpoint) => dispatch(endpoint.initiate(jobId)));
      subscriptionsByJobId.set(jobId, subscriptions);
    }
  }

  startListening({ predicate: haveOfflineJobsChanged, effect: updateSubscriptions });
}
