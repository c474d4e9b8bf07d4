import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";

/** Starts an assignment at the current fee of `job`, and returns `{ id }`. */
export function insertAssignment(database, { job, assigneeId, now }) {
  return queryRow(
    database,
    sql`
      INSERT INTO assignments (job_id, owner_id, assignee_id, fee_kurus, created_at)
      VALUES (${job.id}, ${job.ownerId}, ${assigneeId}, ${job.feeKurus}, ${now})
      RETURNING id`,
  );
}

async function updateActiveAssignment(database, jobId, setClause) {
  await queryRows(
    database,
    sql`UPDATE assignments SET ${setClause} WHERE job_id = ${jobId} AND ended_at IS NULL`,
  );
}

export function recordAcknowledgement(database, { jobId, now }) {
  return updateActiveAssignment(database, jobId, sql`acknowledged_at = ${now}`);
}

/** A check-in also counts as the acknowledgement if the assignee skipped that step. */
export function recordCheckIn(database, { jobId, now }) {
  return updateActiveAssignment(
    database,
    jobId,
    sql`checked_in_at = ${now}, acknowledged_at = coalesce(acknowledged_at, ${now})`,
  );
}

export function recordCertificateFiling(database, { jobId, filedAt }) {
  return updateActiveAssignment(database, jobId, sql`certificate_filed_at = ${filedAt}`);
}

export function recordCompletionReport(database, { jobId, report, now }) {
  const { summary = "", nextHearingAt, expensesKurus = 0 } = report;
  return updateActiveAssignment(
    database,
    jobId,
    sql`
      done_claimed_at = ${now}, report_summary = ${summary.trim()},
      next_hearing_at = ${nextHearingAt && new Date(nextHearingAt)},
      expenses_kurus = ${expensesKurus}`,
  );
}

export function recordCompletionRejection(database, { jobId, note }) {
  return updateActiveAssignment(database, jobId, sql`completion_rejection_note = ${note}`);
}

export function endAssignment(database, { jobId, now }) {
  return updateActiveAssignment(database, jobId, sql`ended_at = ${now}`);
}
