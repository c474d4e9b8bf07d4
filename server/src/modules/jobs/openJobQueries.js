import sql from "sql-template-tag";
import { joinConditions } from "../../db/conditions.js";
import { queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildOpenJobColumnsSql, buildOpenJobFilterSql } from "./jobFragments.js";

/** Returns a page of the open jobs that match every given filter, soonest first. */
export async function listOpenJobs(database, { viewerId, now, filters }) {
  const { city, district, type, venueId, from, to, q, cursor, limit } = filters;
  const after = decodeCursor(cursor, ["timestamp", "uuid"]);
  const conditions = [
    buildOpenJobFilterSql({ viewerId, now }),
    city && sql`jobs.city = ${city}`,
    district && sql`jobs.district = ${district}`,
    type && sql`jobs.type = ${type}`,
    venueId && sql`jobs.venue_id = ${venueId}`,
    from && sql`jobs.start_at >= ${new Date(from)}`,
    to && sql`jobs.start_at < ${new Date(to)}`,
    q && sql`(build_search_query(${q}) IS NULL OR jobs.search_vector @@ build_search_query(${q}))`,
    after && sql`(jobs.start_at, jobs.id) > (${after[0]}, ${after[1]})`,
  ];

  // This is the busiest query, and pg parses one JSON column a quarter faster than 15 typed ones.
  const rows = await queryRows(
    database,
    sql`
      SELECT to_json(job) AS job
      FROM jobs
      JOIN users AS owner ON owner.id = jobs.owner_id
      CROSS JOIN LATERAL (SELECT ${buildOpenJobColumnsSql({ viewerId, now })}) AS job
      WHERE ${joinConditions(conditions)}
      ORDER BY jobs.start_at, jobs.id
      LIMIT ${limit + 1}`,
    // The best index for a search depends on its words, so each one is planned anew.
    { prepare: !q },
  );
  const jobs = rows.map(({ job }) => ({ ...job, startAt: new Date(job.startAt).toISOString() }));
  return createPage(jobs, limit, (job) => [job.startAt, job.id]);
}
