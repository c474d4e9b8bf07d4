import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { getScheduleDeadlines, getStatusTimestamps } from "./jobDeadlines.js";

const EDITABLE_COLUMNS_SQL = sql`
  type, title, description, city, district, venue_name, venue_id, venue_lat, venue_lng,
  start_at, duration_min, fee_kurus, expires_at, reminder_at, updated_at`;

function buildEditableValuesSql(fields, now) {
  const { expiresAt, reminderAt } = getScheduleDeadlines(fields, now);
  return sql`
    ${fields.type}, ${fields.title}, ${fields.description}, ${fields.city}, ${fields.district},
    ${fields.venueName}, ${fields.venueId}, ${fields.venuePoint?.lat}, ${fields.venuePoint?.lng},
    ${fields.startAt}, ${fields.durationMin}, ${fields.feeKurus}, ${expiresAt}, ${reminderAt},
    ${now}`;
}

/** Returns `{ id }`, or undefined if `ownerId` has already used `idempotencyKey`. */
export function insertJob(database, { ownerId, fields, idempotencyKey, requestHash, now }) {
  return queryRow(
    database,
    sql`
      INSERT INTO jobs (owner_id, idempotency_key, request_hash, created_at, ${EDITABLE_COLUMNS_SQL})
      VALUES (
        ${ownerId}, ${idempotencyKey}, ${requestHash}, ${now}, ${buildEditableValuesSql(fields, now)}
      )
      ON CONFLICT DO NOTHING
      RETURNING id`,
  );
}

export function findJobByIdempotencyKey(database, { ownerId, idempotencyKey }) {
  return queryRow(
    database,
    sql`
      SELECT id, request_hash AS "requestHash" FROM jobs
      WHERE owner_id = ${ownerId} AND idempotency_key = ${idempotencyKey}`,
  );
}

export async function updateJobFields(database, { jobId, fields, now }) {
  await queryRows(
    database,
    sql`
      UPDATE jobs SET (${EDITABLE_COLUMNS_SQL}) = (${buildEditableValuesSql(fields, now)})
      WHERE id = ${jobId}`,
  );
}

export async function updateJobStatus(database, { jobId, status, assigneeId, now }) {
  const { autoCompleteAt, completionWarningAt, closedAt } = getStatusTimestamps(status, now);
  await queryRows(
    database,
    sql`
      UPDATE jobs
      SET status = ${status}, assignee_id = ${assigneeId}, auto_complete_at = ${autoCompleteAt},
        completion_warning_at = ${completionWarningAt}, closed_at = ${closedAt}, updated_at = ${now}
      WHERE id = ${jobId}`,
  );
}

/** Serializes the writes to a job and its dependent rows until the transaction ends. */
export async function lockJobRow(client, jobId) {
  await queryRows(client, sql`SELECT FROM jobs WHERE id = ${jobId} FOR NO KEY UPDATE`);
}

export function findVenuePoint(database, venueId) {
  return queryRow(database, sql`SELECT lat, lng FROM venues WHERE id = ${venueId}`);
}

/** Returns the ids of the owner and of every user who has ever applied to `jobId`. */
export async function listJobParticipantIds(database, jobId) {
  const rows = await queryRows(
    database,
    sql`
      SELECT owner_id AS id FROM jobs WHERE id = ${jobId}
      UNION ALL
      SELECT applicant_id FROM applications WHERE job_id = ${jobId}`,
  );
  return rows.map((row) => row.id);
}
