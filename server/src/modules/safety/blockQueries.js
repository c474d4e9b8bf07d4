import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildUserSummarySql } from "../users/userFragments.js";

/** Stores the block unless it exists. Returns false if `blockedId` is not a current user. */
export async function upsertBlock(database, { blockerId, blockedId, now }) {
  const row = await queryRow(
    database,
    sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at)
      SELECT ${blockerId}, id, ${now} FROM users WHERE id = ${blockedId} AND deleted_at IS NULL
      ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at
      RETURNING blocked_id`,
  );
  return row !== undefined;
}

export async function deleteBlock(database, { blockerId, blockedId }) {
  await queryRows(
    database,
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}

/** Returns a page of the users whom `blockerId` has blocked, most recent block first. */
export async function listBlockedUsers(database, { blockerId, cursor, limit }) {
  const before = decodeCursor(cursor, ["timestamp", "uuid"]);
  const rows = await queryRows(
    database,
    sql`
      SELECT ${buildUserSummarySql("users")} AS "user", blocks.created_at AS "blockedAt"
      FROM blocks JOIN users ON users.id = blocked_id
      WHERE blocker_id = ${blockerId}
        ${before ? sql`AND (blocks.created_at, blocked_id) < (${before[0]}, ${before[1]})` : empty}
      ORDER BY blocks.created_at DESC, blocked_id DESC
      LIMIT ${limit + 1}`,
  );
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.blockedAt, row.user.id]);
  return { items: items.map((row) => row.user), nextCursor };
}
