import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildJobSummarySql } from "../jobs/jobFragments.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { buildUserSummarySql } from "../users/userFragments.js";

const MAX_UNREAD_COUNT = 100;

// A block suppresses these types. A change of status always notifies both parties.
const BLOCKABLE_TYPES = ["attachment_added", "fee_paid", "fee_received", "review_received"];

/** Returns the ids of the notified users: `userIds` without the deleted and the blocked ones. */
export async function insertNotifications(database, { userIds, type, jobId, actorId, data, now }) {
  const rows = await queryRows(
    database,
    sql`
      INSERT INTO notifications (user_id, type, job_id, actor_id, data, created_at)
      SELECT id, ${type}, ${jobId}, ${actorId}, ${data}, ${now} FROM users
      WHERE id = ANY(${userIds}) AND deleted_at IS NULL
        ${BLOCKABLE_TYPES.includes(type) ? sql`AND ${buildVisibilitySql(actorId, "users")}` : empty}
      RETURNING user_id AS "userId"`,
  );
  return rows.map((row) => row.userId);
}

/** Returns the newest notification of `userId`, or undefined. */
export function findLatestNotification(database, userId) {
  return queryRow(
    database,
    sql`
      SELECT type, job_id AS "jobId", created_at AS "createdAt" FROM notifications
      WHERE user_id = ${userId}
      ORDER BY sequence_number DESC
      LIMIT 1`,
  );
}

/** Returns a NotificationPage, newest first. */
export async function listNotifications(database, { userId, cursor, limit, now }) {
  const [lastId] = decodeCursor(cursor, ["uuid"]) ?? [];
  const cursorCondition = lastId
    ? sql`AND sequence_number < (SELECT sequence_number FROM notifications WHERE id = ${lastId})`
    : empty;
  const rows = await queryRows(
    database,
    sql`
      SELECT notifications.id, notifications.type, job_id AS "jobId", data, read_at AS "readAt",
        notifications.created_at AS "createdAt", ${buildJobSummarySql(now)} AS job,
        (SELECT ${buildUserSummarySql("users")} FROM users WHERE users.id = actor_id) AS actor
      FROM notifications
      JOIN jobs ON jobs.id = job_id
      WHERE user_id = ${userId} ${cursorCondition}
      ORDER BY sequence_number DESC
      LIMIT ${limit + 1}`,
  );
  const notifications = rows.map((row) => ({ ...row, actor: row.actor ?? undefined }));
  return createPage(notifications, limit, (notification) => [notification.id]);
}

/** Marks the notifications of `jobId` as read, or all without it. Returns whether any was unread. */
export async function markNotificationsRead(database, { userId, jobId, now }) {
  const rows = await queryRows(
    database,
    sql`
      UPDATE notifications SET read_at = ${now}
      WHERE user_id = ${userId} AND read_at IS NULL ${jobId ? sql`AND job_id = ${jobId}` : empty}
      RETURNING id`,
  );
  return rows.length > 0;
}

export function getUnreadCounts(database, userId) {
  return queryRow(
    database,
    sql`
      WITH unread_threads AS (
        SELECT unread_count FROM thread_members
        WHERE user_id = ${userId} AND unread_count > 0 LIMIT ${MAX_UNREAD_COUNT}
      ), unread_notifications AS (
        SELECT FROM notifications
        WHERE user_id = ${userId} AND read_at IS NULL LIMIT ${MAX_UNREAD_COUNT}
      )
      SELECT least(coalesce(sum(unread_count), 0), ${MAX_UNREAD_COUNT})::integer AS messages,
        (SELECT count(*)::integer FROM unread_notifications) AS notifications
      FROM unread_threads`,
  );
}

/** Returns the public fields of `jobId` that pushes and mail may name. */
export function getJobForNotification(database, jobId) {
  return queryRow(
    database,
    sql`
      SELECT id, type, title, city, district, venue_name AS "venueName", start_at AS "startAt"
      FROM jobs WHERE id = ${jobId}`,
  );
}

/** Returns `{ email, language }`, or undefined if the user is deleted. */
export function findMailRecipient(database, userId) {
  return queryRow(
    database,
    sql`SELECT email, language FROM users WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}
