import sql from "sql-template-tag";
import { queryRows } from "../../db/query.js";

/** Returns `{ userId, token, platform, language }` for each signed-in device of `userIds`. */
export function listPushDevices(database, userIds) {
  return queryRows(
    database,
    sql`
      SELECT users.id AS "userId", sessions.push_token AS token,
        sessions.push_platform AS platform, users.language
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      WHERE sessions.user_id = ANY(${userIds})
        AND sessions.push_token IS NOT NULL
        AND users.suspended_at IS NULL`,
  );
}

/** Serializes the transactions that register `token`, which may have no row to lock yet. */
export async function lockPushToken(client, token) {
  await queryRows(client, sql`SELECT pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
}

export async function clearPushTokens(database, tokens) {
  await queryRows(
    database,
    sql`
      UPDATE sessions SET push_token = NULL, push_platform = NULL
      WHERE push_token = ANY(${tokens})`,
  );
}

export async function setPushToken(database, { sessionId, token, platform }) {
  await queryRows(
    database,
    sql`
      UPDATE sessions SET push_token = ${token}, push_platform = ${platform}
      WHERE id = ${sessionId}`,
  );
}
