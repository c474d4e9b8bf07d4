import sql, { raw } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { runInTransaction } from "../../db/transaction.js";
import { getStartOfTurkeyDay } from "../../utils/turkeyTime.js";
import { notifyUsers } from "../notifications/notificationService.js";
import { getJobState } from "./jobDetail.js";
import { applyJobTransition } from "./jobTransitionService.js";

/**
 * Calls `handleJob` for each job whose `deadlineColumn` has passed. Each job has its own
 * transaction, so one failure delays no other job, and is retried by the next sweep.
 * `handleJob` must clear the deadline.
 */
async function sweepDueJobs({ pool, clock, logger }, deadlineColumn, handleJob) {
  const now = clock.now();
  const dueJobsSql = sql`
    SELECT id AS "jobId", owner_id AS "ownerId" FROM jobs WHERE ${raw(deadlineColumn)} <= ${now}`;

  for (const { jobId, ownerId } of await queryRows(pool, dueJobsSql)) {
    try {
      await runInTransaction(pool, async (client) => {
        // A request or another process may have cleared the deadline since the list was read.
        const dueJob = await queryRow(
          client,
          sql`${dueJobsSql} AND id = ${jobId} FOR NO KEY UPDATE`,
        );
        if (!dueJob) return;
        await handleJob(client, await getJobState(client, { jobId, userId: ownerId, now }), now);
      });
    } catch (error) {
      logger.error({ err: error, jobId, deadlineColumn }, "Failed to process a job deadline");
    }
  }
}

async function clearDeadline(client, jobId, deadlineColumn) {
  await queryRows(client, sql`UPDATE jobs SET ${raw(deadlineColumn)} = NULL WHERE id = ${jobId}`);
}

function listEveningNotifications(job) {
  if (job.status === "open") return [{ userIds: [job.ownerId], type: "job_still_open" }];
  if (job.status !== "assigned") return [];

  const reminder = { userIds: [job.assigneeId], type: "job_reminder" };
  if (job.assignment.acknowledgedAt) return [reminder];
  return [reminder, { userIds: [job.ownerId], type: "acknowledgement_missing" }];
}

/** Sends the notifications that are due at 18:00 on the day before a job. */
export function sendEveningReminders(dependencies) {
  return sweepDueJobs(dependencies, "reminder_at", async (client, job, now) => {
    await clearDeadline(client, job.id, "reminder_at");
    // The texts say "tomorrow", which is false once an outage has delayed them past midnight.
    if (getStartOfTurkeyDay(job.startAt) <= now) return;

    for (const notification of listEveningNotifications(job)) {
      await notifyUsers(client, { ...notification, jobId: job.id, actorId: null, now });
    }
  });
}

export function sendCompletionWarnings(dependencies) {
  return sweepDueJobs(dependencies, "completion_warning_at", async (client, job, now) => {
    await clearDeadline(client, job.id, "completion_warning_at");
    if (job.autoCompleteAt <= now) return;

    const notification = { userIds: [job.ownerId], type: "auto_completion_due" };
    await notifyUsers(client, { ...notification, jobId: job.id, actorId: null, now });
  });
}

export function completeOverdueJobs(dependencies) {
  return sweepDueJobs(dependencies, "auto_complete_at", (client, job, now) =>
    applyJobTransition(client, { job, action: "confirm-done", actorId: null, now }),
  );
}
