import { subMinutes } from "date-fns/subMinutes";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { assertJobRole, lockJob } from "../jobs/jobDetail.js";
import { lockJobRow } from "../jobs/jobQueries.js";
import { enqueueJobChange } from "../jobs/jobRealtime.js";
import { findLatestNotification } from "../notifications/notificationQueries.js";
import { notifyUsers } from "../notifications/notificationService.js";
import {
  deleteAttachmentRow,
  findAttachment,
  findIdenticalAttachment,
  insertAttachment,
} from "./attachmentQueries.js";

const MAX_ATTACHMENTS_PER_ASSIGNMENT = 50;
const NOTIFICATION_INTERVAL_MINUTES = 5;

/** @throws {ApiError} Unless the viewer of `job` is a party to its current assignment. */
export function assertCanUpload(job) {
  assertJobRole(job, ["owner", "assignee"]);
  if (!job.assigneeId) throw new ApiError("job_status_conflict");
}

/** @throws {ApiError} `not_found` unless `viewerId` may read the attachment. */
export async function getAttachment(database, { attachmentId, viewerId }) {
  const attachment = await findAttachment(database, { attachmentId, viewerId });
  if (!attachment) throw new ApiError("not_found");
  return attachment;
}

/** Notifies the other party of `job`, once for consecutive uploads such as a set of photos. */
async function notifyCounterpart(client, job, { jobId, userId, now }) {
  const recipientId = job.role === "owner" ? job.assigneeId : job.ownerId;
  const type = "attachment_added";
  const latest = await findLatestNotification(client, recipientId);
  const isRepeat =
    latest?.type === type &&
    latest.jobId === jobId &&
    latest.createdAt > subMinutes(now, NOTIFICATION_INTERVAL_MINUTES);
  if (isRepeat) return;

  await notifyUsers(client, { userIds: [recipientId], type, jobId, actorId: userId, now });
}

/** Stores `file` in the current assignment. A retried upload returns the first attachment. */
export function addAttachment(pool, target, { kind, file }) {
  const { jobId, userId, now } = target;
  return runInTransaction(pool, async (client) => {
    const job = await lockJob(client, target);
    assertCanUpload(job);

    const upload = { assignmentId: job.assignment.id, uploaderId: userId, kind, file, now };
    let attachment = await findIdenticalAttachment(client, upload);
    if (!attachment) {
      if (job.assignment.attachmentCount >= MAX_ATTACHMENTS_PER_ASSIGNMENT) {
        throw new ApiError("attachment_limit_reached");
      }
      attachment = await insertAttachment(client, upload);

      await notifyCounterpart(client, job, target);
      await enqueueJobChange(client, jobId);
    }
    return getAttachment(client, { attachmentId: attachment.id, viewerId: userId });
  });
}

export function deleteAttachment(pool, { attachmentId, viewerId }) {
  return runInTransaction(pool, async (client) => {
    const { jobId } = await getAttachment(client, { attachmentId, viewerId });
    await lockJobRow(client, jobId);

    // `canDelete` depends on the job's status, so it is read under the lock.
    const { canDelete } = await getAttachment(client, { attachmentId, viewerId });
    if (!canDelete) throw new ApiError("forbidden");
    await deleteAttachmentRow(client, attachmentId);
    await enqueueJobChange(client, jobId);
  });
}
