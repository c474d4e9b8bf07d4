import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { ApiError } from "../../http/apiError.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildJobSummarySql } from "../jobs/jobFragments.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { buildUserSummarySql } from "../users/userFragments.js";
import { listLastMessages } from "./messageQueries.js";

/** The FROM clause of the threads that `userId` is a member of. */
function buildMemberThreadsSql(userId) {
  return sql`
    FROM threads
    JOIN thread_members own ON own.thread_id = threads.id AND own.user_id = ${userId}
    JOIN thread_members other ON other.thread_id = threads.id AND other.user_id <> own.user_id
    JOIN users counterpart ON counterpart.id = other.user_id`;
}

async function queryThreads(database, { userId, now }, clauses) {
  const rows = await queryRows(
    database,
    sql`
      SELECT threads.id, ARRAY[first_member_id, second_member_id] AS "memberIds",
        ${buildUserSummarySql("counterpart")} AS counterpart, job_id AS "jobId",
        (SELECT ${buildJobSummarySql(now)} FROM jobs WHERE jobs.id = job_id) AS job,
        venue_name AS "venueName", last_at AS "lastAt", own.unread_count AS "unreadCount",
        other.read_sequence AS "counterpartReadSequence",
        NOT ${buildVisibilitySql(userId, "counterpart")} AS "isReadOnly",
        last_sequence AS "lastSequence"
      ${buildMemberThreadsSql(userId)}
      ${clauses}`,
  );
  const lastMessages = await listLastMessages(database, rows);
  return rows.map(({ job, lastSequence: _, ...thread }) => ({
    ...thread,
    job: job ?? undefined,
    lastMessage: lastMessages.find((message) => message.threadId === thread.id),
  }));
}

/** Returns a ThreadPage, most recent first. */
export async function listThreads(database, { userId, cursor, limit, now }) {
  const [lastAt, lastId] = decodeCursor(cursor, ["timestamp", "uuid"]) ?? [];
  const threads = await queryThreads(
    database,
    { userId, now },
    sql`
      WHERE own.listed_at IS NOT NULL
        ${lastId ? sql`AND (own.listed_at, own.thread_id) < (${lastAt}, ${lastId})` : empty}
      ORDER BY own.listed_at DESC, own.thread_id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(threads, limit, (thread) => [thread.lastAt, thread.id]);
}

/** @throws {ApiError} `not_found` unless `userId` is a member of `threadId`. */
export async function getThread(database, { threadId, userId, now }) {
  const condition = sql`WHERE threads.id = ${threadId}`;
  const [thread] = await queryThreads(database, { userId, now }, condition);
  if (!thread) throw new ApiError("not_found");
  return thread;
}

/**
 * Returns `{ counterpartId, isReadOnly, lastSequence }`. With `locksThread`, concurrent writes to
 * the thread wait until the transaction of `database` ends.
 *
 * @throws {ApiError} `not_found` unless `userId` is a member of `threadId`.
 */
export async function getThreadAccess(database, { threadId, userId, locksThread = false }) {
  const access = await queryRow(
    database,
    sql`
      SELECT counterpart.id AS "counterpartId", last_sequence AS "lastSequence",
        NOT ${buildVisibilitySql(userId, "counterpart")} AS "isReadOnly"
      ${buildMemberThreadsSql(userId)}
      WHERE threads.id = ${threadId}
      ${locksThread ? sql`FOR NO KEY UPDATE OF threads` : empty}`,
  );
  if (!access) throw new ApiError("not_found");
  return access;
}

/** Makes `message` the last one of its thread and counts it as unread for the recipient. */
export async function advanceThread(client, { threadId, senderId, sequence, sentAt }) {
  await queryRows(
    client,
    sql`UPDATE threads SET last_sequence = ${sequence}, last_at = ${sentAt} WHERE id = ${threadId}`,
  );
  await queryRows(
    client,
    sql`
      UPDATE thread_members
      SET listed_at = ${sentAt}, unread_count = unread_count + (user_id <> ${senderId})::integer
      WHERE thread_id = ${threadId}`,
  );
}

/** Raises the read position of `userId` to `sequence`. Returns false if it was not lower. */
export async function advanceReadSequence(client, { threadId, userId, sequence }) {
  const rows = await queryRows(
    client,
    sql`
      UPDATE thread_members
      SET read_sequence = ${sequence}, unread_count = (
        SELECT count(*) FROM messages
        WHERE thread_id = ${threadId} AND sequence > ${sequence} AND sender_id <> ${userId}
      )
      WHERE thread_id = ${threadId} AND user_id = ${userId} AND read_sequence < ${sequence}
      RETURNING thread_id`,
  );
  return rows.length > 0;
}
