import sql, { raw } from "sql-template-tag";
import { queryRow } from "../../db/query.js";

/**
 * The one rule for who may see whom: the `users` row `userAlias` is neither suspended nor deleted,
 * and neither that user nor the viewer has blocked the other.
 *
 * @param {string | import("sql-template-tag").Sql} viewerId An id, or an expression that gives one.
 * @param {string} userAlias
 */
export function buildVisibilitySql(viewerId, userAlias) {
  const user = raw(userAlias);
  return sql`(
    ${user}.suspended_at IS NULL
    AND ${user}.deleted_at IS NULL
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${user}.id)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${user}.id AND blocked_id = ${viewerId})
  )`;
}

export async function canSeeUser(database, viewerId, userId) {
  const row = await queryRow(
    database,
    sql`SELECT FROM users WHERE id = ${userId} AND ${buildVisibilitySql(viewerId, "users")}`,
  );
  return row !== undefined;
}
