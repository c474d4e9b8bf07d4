import { hash, randomBytes } from "node:crypto";
import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";

const TOKEN_BYTES = 32;

function hashToken(token) {
  return hash("sha256", token, "buffer");
}

/** Creates a session and returns its `id` and `token`. Only the token's hash is stored. */
export async function insertSession(database, { userId, now }) {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const { id } = await queryRow(
    database,
    sql`
      INSERT INTO sessions (user_id, token_hash, created_at, last_used_at)
      VALUES (${userId}, ${hashToken(token)}, ${now}, ${now})
      RETURNING id`,
  );
  return { id, token };
}

export function findSession(database, token) {
  return queryRow(
    database,
    sql`
      SELECT sessions.id, user_id AS "userId", last_used_at AS "lastUsedAt", language,
        full_name IS NOT NULL AS "hasProfile", suspended_at IS NOT NULL AS "isSuspended"
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      WHERE token_hash = ${hashToken(token)} AND deleted_at IS NULL`,
  );
}

export async function updateSessionLastUse(database, sessionId, now) {
  await queryRows(database, sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`);
}

async function deleteSessions(database, condition) {
  const rows = await queryRows(database, sql`DELETE FROM sessions WHERE ${condition} RETURNING id`);
  return rows.map(({ id }) => id);
}

// Each of these returns the ids of the deleted sessions.

export function deleteSession(database, sessionId) {
  return deleteSessions(database, sql`id = ${sessionId}`);
}

export function deleteOtherSessions(database, { userId, sessionId }) {
  return deleteSessions(database, sql`user_id = ${userId} AND id <> ${sessionId}`);
}

export function deleteSessionsUnusedSince(database, cutoff) {
  return deleteSessions(database, sql`last_used_at <= ${cutoff}`);
}
