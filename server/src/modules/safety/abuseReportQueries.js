import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";

const AUTHOR_STATEMENTS = {
  user: ({ targetId }) => sql`SELECT id FROM users WHERE id = ${targetId}`,
  job: ({ targetId }) => sql`SELECT owner_id AS id FROM jobs WHERE id = ${targetId}`,
  review: ({ targetId }) => sql`SELECT author_id AS id FROM reviews WHERE id = ${targetId}`,
  message: ({ targetId, reporterId }) => sql`
    SELECT sender_id AS id
    FROM messages JOIN thread_members USING (thread_id)
    WHERE messages.id = ${targetId} AND thread_members.user_id = ${reporterId}`,
};

/**
 * Returns the id of the reported user or of the target's author. Returns undefined if the target
 * does not exist, or is a message outside the reporter's threads.
 */
export async function findReportedUserId(database, report) {
  const row = await queryRow(database, AUTHOR_STATEMENTS[report.targetType](report));
  return row?.id;
}

/**
 * Stores `report`, or updates the reporter's unresolved report of the same target. An empty `note`
 * keeps the stored one.
 */
export async function upsertAbuseReport(database, report) {
  const { reporterId, targetType, targetId, reportedUserId, reason, note, now } = report;
  await queryRows(
    database,
    sql`
      INSERT INTO abuse_reports
        (reporter_id, target_type, target_id, reported_user_id, reason, note, created_at)
      VALUES
        (${reporterId}, ${targetType}, ${targetId}, ${reportedUserId}, ${reason}, ${note}, ${now})
      ON CONFLICT (reporter_id, target_type, target_id) WHERE resolved_at IS NULL
      DO UPDATE SET
        reason = excluded.reason, note = coalesce(nullif(excluded.note, ''), abuse_reports.note)`,
  );
}

export async function markReviewReported(database, reviewId) {
  await queryRows(database, sql`UPDATE reviews SET reported = true WHERE id = ${reviewId}`);
}
