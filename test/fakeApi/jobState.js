import { getDefaultAllowedActions } from "../fixtures/jobs";
import { throwProblem } from "./responses";

/** Returns the stored job with `jobId`, or throws the `not_found` problem. */
export function findJob(state, jobId) {
  return state.jobs.find((job) => job.id === jobId) ?? throwProblem("not_found");
}

/**
 * Replaces the stored job with a changed copy and returns the copy. A change of `status` or `role`
 * resets `allowedActions`, unless `changes` sets them.
 */
export function updateJob(state, jobId, changes) {
  const job = { ...findJob(state, jobId), ...changes };
  if ((changes.status || changes.role) && !changes.allowedActions) {
    job.allowedActions = getDefaultAllowedActions(job);
  }
  state.jobs = state.jobs.map((storedJob) => (storedJob.id === jobId ? job : storedJob));
  return job;
}
