/** Returns the status to show for `job`. An expired job keeps the stored status `open`. */
export function getJobDisplayStatus({ status, isExpired }) {
  return isExpired ? "expired" : status;
}

/** Returns `applicationStatus`, unless the cancellation or expiry of `job` supersedes it. */
export function getApplicationDisplayStatus(job, applicationStatus) {
  const isSuperseded =
    job.status === "cancelled" || (job.isExpired && applicationStatus === "pending");
  return isSuperseded ? getJobDisplayStatus(job) : applicationStatus;
}

/** Whether the user is a party to an assignment of `job` that has not been ended. */
export function hasActiveAssignment({ assignment }) {
  return assignment !== undefined && assignment.endedAt === null;
}

/** Whether the server refused an action because the job has changed since it was loaded. */
export function isConflictError(error) {
  return error.status === 409;
}
