import { createSelector } from "@reduxjs/toolkit";

import { handoverApi } from "@/store/handoverApi";
import { jobsApi } from "@/store/jobsApi";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";

/** Each job costs two requests whenever the socket connects. */
const MAX_OFFLINE_JOB_COUNT = 50;

export const OFFLINE_JOB_ENDPOINTS = [
  jobsApi.endpoints.getJob,
  handoverApi.endpoints.getCaseDetails,
];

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
    OFFLINE_JOB_ENDPOINTS.some(({ name }) => name === endpointName) && jobIds.includes(originalArgs)
  );
}
