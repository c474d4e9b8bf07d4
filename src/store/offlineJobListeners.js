import { OFFLINE_JOB_ENDPOINTS, selectOfflineJobIds } from "@/store/offlineJobs";
import { selectIsSessionActive } from "@/store/sessionSlice";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";

function haveOfflineJobsChanged(action, state, previousState) {
  return (
    selectUpcomingJobs(state) !== selectUpcomingJobs(previousState) ||
    selectIsSessionActive(state) !== selectIsSessionActive(previousState)
  );
}

/**
 * Subscribes to the job details and case details of the offline jobs. A prefetch would not do:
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
      const subscriptions = OFFLINE_JOB_ENDPOINTS.map((endpoint) =>
        dispatch(endpoint.initiate(jobId, options)),
      );
      subscriptionsByJobId.set(jobId, subscriptions);
    }
  }

  startListening({ predicate: haveOfflineJobsChanged, effect: updateSubscriptions });
}
