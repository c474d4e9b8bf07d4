import sql, { raw } from "sql-template-tag";
import { queryRow } from "../../db/query.js";

/**
 * The one rule for who may see whom. Selects the ids of the users hidden from `viewerId`: those who
 * are suspended or deleted, those whom the viewer has blocked, and those who have blocked the viewer.
 *
 * @param {string | import("sql-template-tag").Sql} viewerId An id, or an expression that gives one.
 */
export function buildHiddenUserIdsSql(viewerId) {
  return sql`
    SELECT id FROM users AS inactive_users WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL
    UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}`;
}

/** True if `viewerId` may see the `users` row aliased `userAlias`. */
export function buildVisibilitySql(viewerId, userAlias) {
  return sql`(NOT EXISTS (
    SELECT FROM (${buildHiddenUserIdsSql(viewerId)}) AS hidden_users
    WHERE hidden_users.id = ${raw(userAlias)}.id
  ))`;
}

export async function canSeeUser(database, viewerId, userId) {
  const row = await queryRow(
    database,
    sql`SELECT FROM users WHERE id = ${userId} AND ${buildVisibilitySql(viewerId, "users")}`,
  );
  return row !== undefined;
}
