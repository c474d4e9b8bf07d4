import { ApiError } from "../../http/apiError.js";
import { isJobOnCalendar } from "../calendar/calendarQueries.js";
import { lockActingUser } from "../users/userLocks.js";
import { findLatestAssignment } from "./assignmentDetailQueries.js";
import { findScheduleHint, findVisibleJob } from "./jobDetailQueries.js";
import { lockJobRow } from "./jobQueries.js";
import { listAllowedActions } from "./jobTransitions.js";

/**
 * Returns the job as `userId` sees it, with everything that the transition table reads.
 *
 * @throws {ApiError} `not_found` if the job does not exist or is hidden from `userId`.
 */
export async function getJobState(database, { jobId, userId, now }) {
  const job = await findVisibleJob(database, { jobId, viewerId: userId, now });
  if (!job) throw new ApiError("not_found");

  return {
    ...job,
    myApplication: job.myApplication ?? undefined,
    myReview: job.myReview ?? undefined,
    assignment: await findLatestAssignment(database, { jobId, viewerId: userId }),
  };
}

/** Like `getJobState`, and the state cannot change until the transaction of `client` ends. */
export async function lockJob(client, { jobId, userId, now }) {
  await lockActingUser(client, userId);
  await lockJobRow(client, jobId);
  return getJobState(client, { jobId, userId, now });
}

/** Returns the `Job` of the API, as `userId` sees it. */
export async function getJobDetail(database, { jobId, userId, now }) {
  const job = await getJobState(database, { jobId, userId, now });
  const isTakeable = job.status === "open" && !job.isExpired && job.role !== "owner";
  return {
    ...job,
    allowedActions: listAllowedActions(job, now),
    isOnCalendar: await isJobOnCalendar(database, { jobId, userId, now }),
    scheduleHint: isTakeable
      ? await findScheduleHint(database, { job, viewerId: userId })
      : undefined,
  };
}

/** @throws {ApiError} `forbidden` if the viewer's role in `job` is not one of `roles`. */
export function assertJobRole(job, roles) {
  if (!roles.includes(job.role)) throw new ApiError("forbidden");
}
