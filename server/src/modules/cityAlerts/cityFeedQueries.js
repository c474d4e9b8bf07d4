import { subDays } from "date-fns/subDays";
import sql, { empty } from "sql-template-tag";
import { queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildOpenJobColumnsSql, buildOpenJobFilterSql } from "../jobs/jobFragments.js";
import { FOLLOW_MATCHES_JOB_SQL } from "./cityFollowQueries.js";

const MAX_JOB_AGE_DAYS = 7;

/** Returns a page of the recent open jobs that match the follows of `viewerId`, newest first. */
export async function listCityFeed(database, { viewerId, now, cursor, limit }) {
  const before = decodeCursor(cursor, ["timestamp", "uuid"]);

  // The lateral join reads at most one page from the index of each followed city. The owner is
  // checked in a subquery because, with a join, the planner reads and sorts the city's whole week.
  const rows = await queryRows(
    database,
    sql`
      WITH page AS (
        SELECT newest.id
        FROM city_follows
        CROSS JOIN LATERAL (
          SELECT jobs.id, jobs.created_at
          FROM jobs
          WHERE ${FOLLOW_MATCHES_JOB_SQL}
            AND jobs.status = 'open'
            AND jobs.created_at > ${subDays(now, MAX_JOB_AGE_DAYS)}
            ${before ? sql`AND (jobs.created_at, jobs.id) < (${before[0]}, ${before[1]})` : empty}
            AND (
              SELECT ${buildOpenJobFilterSql({ viewerId, now })}
              FROM users AS owner WHERE owner.id = jobs.owner_id
            )
          ORDER BY jobs.created_at DESC, jobs.id DESC
          LIMIT ${limit + 1}
        ) AS newest
        WHERE city_follows.user_id = ${viewerId}
        ORDER BY newest.created_at DESC, newest.id DESC
        LIMIT ${limit + 1}
      )
      SELECT ${buildOpenJobColumnsSql({ viewerId, now })}, jobs.created_at AS "createdAt"
      FROM page JOIN jobs USING (id) JOIN users AS owner ON owner.id = jobs.owner_id
      ORDER BY jobs.created_at DESC, jobs.id DESC`,
  );
  return createPage(rows, limit, (job) => [job.createdAt, job.id]);
}
