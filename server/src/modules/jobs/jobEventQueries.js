import sql, { empty } from "sql-template-tag";
import { queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildUserSummarySql } from "../users/userFragments.js";

export async function insertJobEvent(database, event) {
  const { jobId, assignmentId, action, actorId, reason, note, now } = event;
  await queryRows(
    database,
    sql`
      INSERT INTO job_events (job_id, assignment_id, action, actor_id, reason, note, created_at)
      VALUES (${jobId}, ${assignmentId}, ${action}, ${actorId}, ${reason}, ${note}, ${now})`,
  );
}

/** The owner gets the history of the job, and an assignee that of their own assignments. */
export async function listJobEvents(database, { jobId, viewerId, cursor, limit }) {
  const [afterId] = decodeCursor(cursor, ["uuid"]) ?? [];
  const afterSequence = sql`SELECT sequence_number FROM job_events WHERE id = ${afterId}`;
  const rows = await queryRows(
    database,
    sql`
      SELECT job_events.id, action, reason, note, job_events.created_at AS "createdAt",
        (SELECT ${buildUserSummarySql("actor")} FROM users AS actor WHERE id = actor_id) AS actor
      FROM job_events
      JOIN jobs ON jobs.id = job_events.job_id
      LEFT JOIN assignments ON assignments.id = job_events.assignment_id
      WHERE job_events.job_id = ${jobId} AND action NOT IN ('apply', 'withdraw')
        AND ${viewerId} IN (jobs.owner_id, assignments.assignee_id)
        ${afterId ? sql`AND job_events.sequence_number > (${afterSequence})` : empty}
      ORDER BY job_events.sequence_number
      LIMIT ${limit + 1}`,
  );
  const events = rows.map((row) => ({ ...row, actor: row.actor ?? undefined }));
  return createPage(events, limit, (event) => [event.id]);
}
