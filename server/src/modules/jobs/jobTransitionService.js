import { ApiError } from "../../http/apiError.js";
import { notifyUsers } from "../notifications/notificationService.js";
import { endAssignment } from "./assignmentQueries.js";
import { lockJob } from "./jobDetail.js";
import { insertJobEvent } from "./jobEventQueries.js";
import { updateJobStatus } from "./jobQueries.js";
import { enqueueJobChange } from "./jobRealtime.js";
import { findActionError, JOB_TRANSITIONS } from "./jobTransitions.js";

/** By action: the notification for the owner and the assignee, other than `actorId`. */
const PARTY_NOTIFICATIONS = {
  apply: { type: "application_received" },
  assign: { type: "job_assigned", sendsMail: true },
  cancel: { type: "job_cancelled", sendsMail: true },
  acknowledge: { type: "job_acknowledged" },
  "check-in": { type: "assignee_arrived" },
  unassign: { type: "job_unassigned", sendsMail: true },
  "mark-done": { type: "job_marked_done" },
  "reject-completion": { type: "completion_rejected" },
  "confirm-done": { type: "job_completed" },
  rate: { type: "review_received" },
};

/**
 * @typedef {object} Transition
 * @property {object} job The locked job before `action`, as a party sees it.
 * @property {keyof JOB_TRANSITIONS} action
 * @property {string | null} actorId Null when the server acts.
 * @property {Date} now
 * @property {string} [reason] Stored in the history.
 * @property {string} [note] Stored in the history.
 * @property {object} [data] Sent with the notification.
 */

/**
 * Locks `jobId` and checks `action` against the transition table.
 *
 * @returns {Promise<Transition>}
 * @throws {ApiError} The code with which the table refuses `action`.
 */
export async function lockJobForAction(client, { jobId, userId, action, now }) {
  const job = await lockJob(client, { jobId, userId, now });
  const errorCode = findActionError(job, action, now);
  if (errorCode) throw new ApiError(errorCode);
  return { job, action, actorId: userId, now };
}

async function writeStatus(client, { job, action, now }) {
  const status = JOB_TRANSITIONS[action].to;
  if (!status) return;

  const endsAssignment = status === "open" || status === "cancelled";
  if (endsAssignment) await endAssignment(client, { jobId: job.id, now });
  const assigneeId = endsAssignment ? null : job.assigneeId;
  await updateJobStatus(client, { jobId: job.id, status, assigneeId, now });
}

/**
 * Writes what every action shares: the status, the history row and the notifications.
 *
 * @param {import("pg").PoolClient} client
 * @param {Transition} transition
 */
export async function applyJobTransition(client, transition) {
  const { job, action, actorId, now, reason, note, data } = transition;
  const jobId = job.id;
  await writeStatus(client, transition);

  const assignmentId = job.assigneeId ? job.assignment.id : null;
  await insertJobEvent(client, { jobId, assignmentId, action, actorId, reason, note, now });

  const notification = PARTY_NOTIFICATIONS[action];
  if (notification) {
    const userIds = [job.ownerId, job.assigneeId].filter((id) => id && id !== actorId);
    await notifyUsers(client, { ...notification, userIds, jobId, actorId, data, now });
  }
  await enqueueJobChange(client, jobId);
}

/** Notifies `userIds`, who applied to the job of `transition`, with a notification of `type`. */
export function notifyApplicants(client, { job, actorId, now }, { userIds, type }) {
  return notifyUsers(client, { userIds, type, jobId: job.id, actorId, now });
}
