import sql, { empty } from "sql-template-tag";
import { joinConditions } from "../../db/conditions.js";
import { queryRow, queryRows } from "../../db/query.js";
import { ApiError } from "../../http/apiError.js";
import { buildOpenJobFilterSql } from "../jobs/jobFragments.js";
import { buildVisiblePresencesSql } from "../presence/presenceQueries.js";
import { buildUserSummarySql } from "../users/userFragments.js";

const PRESENT_USER_LIMIT = 6;
const VIEWPORT_GRID_SIZE = 8;

function buildFilterSql({ bounds, kind, searchText }) {
  return joinConditions([
    bounds && sql`venues.lat BETWEEN ${bounds.south} AND ${bounds.north}`,
    bounds && sql`venues.lng BETWEEN ${bounds.west} AND ${bounds.east}`,
    kind && sql`venues.kind = ${kind}`,
    searchText && sql`venues.search_vector @@ build_search_query(${searchText})`,
  ]);
}

function buildPresenceCountSql(viewer) {
  return sql`(SELECT count(*) FROM ${buildVisiblePresencesSql(viewer)} WHERE venue_id = venues.id)`;
}

function buildPresentUsersSql(viewer) {
  return sql`
    array(
      SELECT ${buildUserSummarySql("users")} FROM ${buildVisiblePresencesSql(viewer)}
      JOIN users ON users.id = user_id
      WHERE venue_id = venues.id
      ORDER BY expires_at DESC, user_id DESC
      LIMIT ${PRESENT_USER_LIMIT}
    )`;
}

function buildNearestVenuesSql({ filter, origin, limit, viewer }) {
  return sql`
    SELECT *, ${buildPresenceCountSql(viewer)} AS presence_count,
      project_to_mercator(lat, lng) <-> project_to_mercator(${origin.lat}, ${origin.lng}) AS sort_key
    FROM venues
    WHERE ${buildFilterSql(filter)}
    ORDER BY sort_key
    LIMIT ${limit}`;
}

/** Ranks venues within each cell of a grid, so that one large city cannot fill the whole limit. */
function buildPartitionSql(bounds) {
  if (!bounds) return empty;
  return sql`
    PARTITION BY width_bucket(lat, ${bounds.south}, ${bounds.north}, ${VIEWPORT_GRID_SIZE}),
      width_bucket(lng, ${bounds.west}, ${bounds.east}, ${VIEWPORT_GRID_SIZE})`;
}

function buildRankedVenuesSql({ filter, limit, viewer }) {
  return sql`
    WITH presence_counts AS MATERIALIZED (
      SELECT venue_id AS id, count(*) FROM ${buildVisiblePresencesSql(viewer)}
      JOIN venues ON venues.id = venue_id
      WHERE ${buildFilterSql(filter)}
      GROUP BY venue_id
    ), candidates AS (
      SELECT id, kind, name, lat, lng, coalesce(count, 0) AS presence_count,
        row_number() OVER (
          ${buildPartitionSql(filter.bounds)}
          ORDER BY count DESC NULLS LAST, kind = 'courthouse' DESC, id
        ) AS cell_rank
      FROM venues
      LEFT JOIN presence_counts USING (id)
      WHERE ${buildFilterSql(filter)}
    )
    SELECT *, row_number() OVER (
      ORDER BY presence_count > 0 DESC, presence_count > 0 OR kind = 'courthouse' DESC,
        cell_rank, presence_count DESC, id
    ) AS sort_key
    FROM candidates
    ORDER BY sort_key
    LIMIT ${limit}`;
}

/**
 * Lists the venues that match `filter`: nearest to `origin` first or, without one, those with
 * users present first and courthouses next.
 *
 * @param {object} options
 * @param {{ bounds?: object, kind?: string, searchText?: string }} options.filter
 * @param {{ viewerId: string, now: Date }} options.viewer Decides which presences are counted.
 */
export function listVenues(database, options) {
  const { origin, includeUsers, viewer } = options;
  return queryRows(
    database,
    sql`
      SELECT id, kind, name, lat, lng, presence_count AS "presenceCount"
        ${includeUsers ? sql`, ${buildPresentUsersSql(viewer)} AS "presentUsers"` : empty}
      FROM (${origin ? buildNearestVenuesSql(options) : buildRankedVenuesSql(options)}) AS venues
      ORDER BY sort_key, id`,
    // A street and the whole country need different plans.
    { prepare: false },
  );
}

/**
 * Returns `venueId` with the numbers of present users and open jobs that `viewerId` can see.
 *
 * @throws {ApiError} `not_found`
 */
export async function getVenueDetail(database, { venueId, ...viewer }) {
  const venue = await queryRow(
    database,
    sql`
      SELECT id, kind, name, lat, lng, ${buildPresenceCountSql(viewer)} AS "presenceCount", (
        SELECT count(*) FROM jobs JOIN users AS owner ON owner.id = jobs.owner_id
        WHERE jobs.venue_id = venues.id AND ${buildOpenJobFilterSql(viewer)}
      ) AS "openJobCount"
      FROM venues
      WHERE id = ${venueId}`,
  );
  if (!venue) throw new ApiError("not_found");
  return venue;
}

/** @throws {ApiError} `not_found` */
export async function getVenue(database, venueId) {
  const venue = await queryRow(
    database,
    sql`SELECT id, kind, name, lat, lng FROM venues WHERE id = ${venueId}`,
  );
  if (!venue) throw new ApiError("not_found");
  return venue;
}
