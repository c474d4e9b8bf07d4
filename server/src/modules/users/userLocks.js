import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { ApiError } from "../../http/apiError.js";

// A deletion or a block cleans up only the rows that it can see. These two locks order it against
// the user's own writes: each write either commits before it or sees its result.

/**
 * Takes a shared lock on `userId`. Call it first in a transaction that writes for that user.
 *
 * @throws {ApiError} `unauthorized` if the account was deleted after the request's authentication.
 */
export async function lockActingUser(client, userId) {
  const user = await queryRow(
    client,
    sql`SELECT FROM users WHERE id = ${userId} AND deleted_at IS NULL FOR KEY SHARE`,
  );
  if (!user) throw new ApiError("unauthorized");
}

/** Waits for the running writes of `userIds`, and delays new ones until the transaction ends. */
export async function lockUsersExclusively(client, userIds) {
  await queryRows(client, sql`SELECT FROM users WHERE id = ANY(${userIds}) ORDER BY id FOR UPDATE`);
}
