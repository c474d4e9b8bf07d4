import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { buildVisibilitySql } from "../safety/visibility.js";

/** Returns the id of the thread of the sorted `memberIds`. Without `jobId`, it is the map thread. */
export async function findThreadId(database, { memberIds, jobId }) {
  const thread = await queryRow(
    database,
    sql`
      SELECT id FROM threads
      WHERE first_member_id = ${memberIds[0]} AND second_member_id = ${memberIds[1]}
        AND ${jobId ? sql`job_id = ${jobId}` : sql`job_id IS NULL`}`,
  );
  return thread?.id;
}

/** Inserts the thread of the sorted `memberIds`, unless it exists, and returns its id. */
export async function insertThread(client, { memberIds, jobId, venueName, now }) {
  await queryRows(
    client,
    sql`
      INSERT INTO threads (first_member_id, second_member_id, job_id, venue_name, last_at)
      VALUES (${memberIds[0]}, ${memberIds[1]}, ${jobId}, ${venueName}, ${now})
      ON CONFLICT DO NOTHING`,
  );
  const threadId = await findThreadId(client, { memberIds, jobId });
  await queryRows(
    client,
    sql`
      INSERT INTO thread_members (thread_id, user_id)
      SELECT ${threadId}, unnest(${memberIds}::uuid[])
      ON CONFLICT DO NOTHING`,
  );
  return threadId;
}

/** Adds a thread that has no messages to the thread list of `userId`. */
export async function addThreadToList(database, { threadId, userId }) {
  await queryRows(
    database,
    sql`
      UPDATE thread_members SET listed_at = (SELECT last_at FROM threads WHERE id = thread_id)
      WHERE thread_id = ${threadId} AND user_id = ${userId} AND listed_at IS NULL`,
  );
}

/** Returns whether one of `memberIds` owns `jobId` and the other has ever applied to it. */
export async function areOwnerAndApplicant(database, { jobId, memberIds }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT FROM jobs
      JOIN applications ON applications.job_id = jobs.id
      WHERE jobs.id = ${jobId} AND owner_id = ANY(${memberIds}) AND applicant_id = ANY(${memberIds})`,
  );
  return rows.length > 0;
}

/** Returns the name of the venue at which `viewerId` sees `userId` on the map, if any. */
export async function findPresenceVenueName(database, { viewerId, userId, now }) {
  const venue = await queryRow(
    database,
    sql`
      SELECT venues.name FROM presences
      JOIN venues ON venues.id = presences.venue_id
      JOIN users ON users.id = presences.user_id
      WHERE presences.user_id = ${userId} AND presences.expires_at > ${now}
        AND ${buildVisibilitySql(viewerId, "users")}`,
  );
  return venue?.name;
}
