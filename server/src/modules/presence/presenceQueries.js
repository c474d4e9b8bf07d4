import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildHiddenUserIdsSql } from "../safety/visibility.js";
import { buildUserSummarySql } from "../users/userFragments.js";

const PRESENCE_COLUMNS_SQL = sql`
  user_id AS "userId", venue_id AS "venueId", lat, lng, expires_at AS "expiresAt",
  (SELECT name FROM venues WHERE id = venue_id) AS "venueName"`;

/** A FROM item named `presences`: the unexpired ones that `viewerId` can see. */
export function buildVisiblePresencesSql({ viewerId, now }) {
  // NOT IN hashes the hidden ids once per statement, so a count reads only the presences index.
  return sql`(
    SELECT * FROM presences
    WHERE expires_at > ${now} AND user_id NOT IN (${buildHiddenUserIdsSql(viewerId)})
  ) AS presences`;
}

/** Lists the users present at `venueId`, those who stay longest first. */
export async function listVenuePresences(database, { venueId, viewerId, now, cursor, limit }) {
  const after = decodeCursor(cursor, ["timestamp", "uuid"]);
  const rows = await queryRows(
    database,
    sql`
      SELECT user_id AS "userId", ${buildUserSummarySql("users")} AS "user",
        expires_at AS "expiresAt"
      FROM ${buildVisiblePresencesSql({ viewerId, now })}
      JOIN users ON users.id = user_id
      WHERE venue_id = ${venueId}
        ${after ? sql`AND (expires_at, user_id) < (${after[0]}, ${after[1]})` : empty}
      ORDER BY expires_at DESC, user_id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (row) => [row.expiresAt, row.userId]);
}

export function findActivePresence(database, { userId, now }) {
  return queryRow(
    database,
    sql`SELECT ${PRESENCE_COLUMNS_SQL} FROM presences WHERE user_id = ${userId} AND expires_at > ${now}`,
  );
}

/** Replaces the presence of `userId` with one at the point of `venue`. */
export function upsertPresence(database, { userId, sessionId, venue, expiresAt }) {
  return queryRow(
    database,
    sql`
      INSERT INTO presences (user_id, session_id, venue_id, lat, lng, expires_at)
      VALUES (${userId}, ${sessionId}, ${venue.id}, ${venue.lat}, ${venue.lng}, ${expiresAt})
      ON CONFLICT (user_id) DO UPDATE SET
        session_id = excluded.session_id, venue_id = excluded.venue_id,
        lat = excluded.lat, lng = excluded.lng, expires_at = excluded.expires_at
      RETURNING ${PRESENCE_COLUMNS_SQL}`,
  );
}

export async function deletePresence(database, userId) {
  await queryRows(database, sql`DELETE FROM presences WHERE user_id = ${userId}`);
}

/** Queries ignore expired presences; this sweep leaves no record of where a user has been. */
export async function deleteExpiredPresences({ pool, clock }) {
  await queryRows(pool, sql`DELETE FROM presences WHERE expires_at <= ${clock.now()}`);
}
