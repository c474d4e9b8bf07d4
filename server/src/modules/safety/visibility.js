import sql, { raw } from "sql-template-tag";
import { queryRow } from "../../db/query.js";

function buildInactiveSql(userAlias) {
  return raw(`(${userAlias}.suspended_at IS NOT NULL OR ${userAlias}.deleted_at IS NOT NULL)`);
}

function buildBlockedIdsSql(viewerId) {
  return sql`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}`;
}

/**
 * The one rule for who may see whom: the `users` row `userAlias` is neither suspended nor deleted,
 * and neither that user nor the viewer has blocked the other.
 *
 * @param {string | import("sql-template-tag").Sql} viewerId An id, or an expression that gives one.
 * @param {string} userAlias
 */
export function buildVisibilitySql(viewerId, userAlias) {
  // NOT IN reads the viewer's blocks once, as a hashed subplan.
  return sql`(
    NOT ${buildInactiveSql(userAlias)}
    AND ${raw(userAlias)}.id NOT IN (${buildBlockedIdsSql(viewerId)})
  )`;
}

/** Selects the ids that fail `buildVisibilitySql`, for counting rows without reading their users. */
export function buildHiddenUserIdsSql(viewerId) {
  return sql`
    SELECT id FROM users WHERE ${buildInactiveSql("users")}
    UNION ALL ${buildBlockedIdsSql(viewerId)}`;
}

export async function canSeeUser(database, viewerId, userId) {
  const row = await queryRow(
    database,
    sql`SELECT FROM users WHERE id = ${userId} AND ${buildVisibilitySql(viewerId, "users")}`,
  );
  return row !== undefined;
}
