/** Returns the job, the user and the time of a request whose `id` path parameter is a job id. */
export function getJobTarget(request, clock) {
  return { jobId: request.params.id, userId: request.user.id, now: clock.now() };
}
