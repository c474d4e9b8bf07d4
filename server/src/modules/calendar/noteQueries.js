import sql from "sql-template-tag";
import { queryRow } from "../../db/query.js";

export const NOTE_COLUMNS_SQL = sql`id, job_id AS "jobId", text, updated_at AS "updatedAt"`;

/** A repeated `idempotencyKey` replaces the text of the first request's note. */
export function upsertNote(database, { jobId, userId, text, idempotencyKey, now }) {
  return queryRow(
    database,
    sql`
      INSERT INTO calendar_notes (user_id, job_id, text, idempotency_key, updated_at)
      VALUES (${userId}, ${jobId}, ${text}, ${idempotencyKey}, ${now})
      ON CONFLICT (user_id, job_id, idempotency_key) DO UPDATE
      SET text = excluded.text, updated_at = excluded.updated_at
      RETURNING ${NOTE_COLUMNS_SQL}`,
  );
}

/** Returns the note, or undefined unless it belongs to `userId`. */
export function updateNote(database, { noteId, userId, text, now }) {
  return queryRow(
    database,
    sql`
      UPDATE calendar_notes SET text = ${text}, updated_at = ${now}
      WHERE id = ${noteId} AND user_id = ${userId}
      RETURNING ${NOTE_COLUMNS_SQL}`,
  );
}

/** Returns `{ id }`, or undefined unless the note belongs to `userId`. */
export function deleteNote(database, { noteId, userId }) {
  return queryRow(
    database,
    sql`DELETE FROM calendar_notes WHERE id = ${noteId} AND user_id = ${userId} RETURNING id`,
  );
}
