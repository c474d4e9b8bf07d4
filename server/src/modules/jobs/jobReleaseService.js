import sql from "sql-template-tag";
import { queryRows } from "../../db/query.js";
import { withdrawApplication } from "./applicationService.js";
import { cancelJob, unassignJob } from "./assignmentService.js";
import { getJobState } from "./jobDetail.js";
import { applyJobTransition } from "./jobTransitionService.js";

function buildAppliedJobIdsSql(applicantId) {
  return sql`
    SELECT job_id FROM applications
    WHERE applicant_id = ${applicantId} AND status IN ('pending', 'accepted')`;
}

/** Locks the unfinished jobs that match `condition`, and returns them as their owners see them. */
async function lockUnfinishedJobs(client, condition, now) {
  const rows = await queryRows(
    client,
    sql`
      SELECT id AS "jobId", owner_id AS "ownerId" FROM jobs
      WHERE closed_at IS NULL AND ${condition}
      ORDER BY id
      FOR NO KEY UPDATE`,
  );

  const jobs = [];
  for (const { jobId, ownerId } of rows) {
    jobs.push(await getJobState(client, { jobId, userId: ownerId, now }));
  }
  return jobs;
}

/** Withdraws the application of `applicantId` to `job`, or unassigns them from it. */
async function releaseApplicant(client, { job, applicantId, actorId, now }) {
  if (job.status === "open") {
    await withdrawApplication(client, { job, action: "withdraw", actorId: applicantId, now });
  } else if (job.status === "assigned" && job.assigneeId === applicantId) {
    await unassignJob(client, { job, action: "unassign", actorId, now }, { reason: "other" });
  }
}

/**
 * Removes the deleted or suspended `userId` from every unfinished job: claimed jobs are completed,
 * their own jobs are cancelled, and they are unassigned or withdrawn from the others.
 */
export async function releaseJobsOfUser(client, { userId, now }) {
  const condition = sql`id IN (
    SELECT id FROM jobs WHERE owner_id = ${userId} UNION ${buildAppliedJobIdsSql(userId)}
  )`;

  for (const job of await lockUnfinishedJobs(client, condition, now)) {
    const isParty = userId === job.ownerId || userId === job.assigneeId;
    if (isParty && job.status === "done_claimed") {
      await applyJobTransition(client, { job, action: "confirm-done", actorId: null, now });
    } else if (userId === job.ownerId) {
      await cancelJob(client, { job, action: "cancel", actorId: userId, now });
    } else {
      await releaseApplicant(client, { job, applicantId: userId, actorId: userId, now });
    }
  }
}

/**
 * Withdraws the pending applications and ends the `assigned` jobs between two users, after `userId`
 * has blocked `otherUserId`. A claimed job is left to complete, so a block cannot settle a dispute.
 */
export async function releaseJobsBetweenUsers(client, { userId, otherUserId, now }) {
  const pairs = [
    { ownerId: userId, applicantId: otherUserId },
    { ownerId: otherUserId, applicantId: userId },
  ];

  for (const { ownerId, applicantId } of pairs) {
    const condition = sql`owner_id = ${ownerId} AND id IN (${buildAppliedJobIdsSql(applicantId)})`;
    for (const job of await lockUnfinishedJobs(client, condition, now)) {
      await releaseApplicant(client, { job, applicantId, actorId: userId, now });
    }
  }
}
