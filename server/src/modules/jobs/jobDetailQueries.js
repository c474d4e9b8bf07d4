import sql from "sql-template-tag";
import { queryRow } from "../../db/query.js";
import { getStartOfTurkeyDay } from "../../utils/turkeyTime.js";
import { REVIEW_COLUMNS_SQL } from "../reviews/reviewQueries.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { buildUserProfileSql } from "../users/userFragments.js";
import { APPLICATION_COLUMNS_SQL } from "./applicationQueries.js";
import {
  APPLICANT_COUNT_SQL,
  buildJobRoleSql,
  buildJobSummaryColumnsSql,
  OVERLAPS_TAKEN_JOB_SQL,
} from "./jobFragments.js";

/**
 * Returns the job, or undefined if `viewerId` may not see its owner. A job that is no longer open
 * stays visible to everyone who applied to it, as part of their history.
 */
export function findVisibleJob(database, { jobId, viewerId, now }) {
  return queryRow(
    database,
    sql`
      SELECT ${buildJobSummaryColumnsSql(now)}, jobs.description, jobs.venue_id AS "venueId",
        CASE WHEN jobs.venue_lat IS NOT NULL
          THEN json_build_object('lat', jobs.venue_lat, 'lng', jobs.venue_lng)
        END AS "venuePoint",
        CASE WHEN ${viewerId} IN (jobs.owner_id, jobs.assignee_id)
          THEN jobs.assignee_id
        END AS "assigneeId",
        jobs.expires_at AS "expiresAt", jobs.auto_complete_at AS "autoCompleteAt",
        jobs.created_at AS "createdAt", jobs.updated_at AS "updatedAt",
        ${buildUserProfileSql("owner")} AS owner,
        ${APPLICANT_COUNT_SQL} AS "applicantCount",
        ${buildJobRoleSql(viewerId)} AS role,
        to_json(my_application) AS "myApplication",
        to_json(my_review) AS "myReview"
      FROM jobs
      JOIN users AS owner ON owner.id = jobs.owner_id
      LEFT JOIN (
        SELECT ${APPLICATION_COLUMNS_SQL} FROM applications WHERE applicant_id = ${viewerId}
      ) AS my_application ON my_application."jobId" = jobs.id
      LEFT JOIN (
        SELECT ${REVIEW_COLUMNS_SQL} FROM reviews WHERE author_id = ${viewerId}
      ) AS my_review ON my_review."jobId" = jobs.id
      WHERE jobs.id = ${jobId} AND (
        jobs.owner_id = ${viewerId}
        OR ${buildVisibilitySql(viewerId, "owner")}
        OR (jobs.status <> 'open' AND my_application.id IS NOT NULL)
      )`,
  );
}

/** Returns a job taken by `viewerId` that overlaps `job`, or else one at its venue on its day. */
export function findScheduleHint(database, { job, viewerId }) {
  const startOfDay = getStartOfTurkeyDay(job.startAt);
  return queryRow(
    database,
    sql`
      SELECT CASE WHEN ${OVERLAPS_TAKEN_JOB_SQL} THEN 'overlap' ELSE 'same_venue' END AS kind,
        taken.type, taken.venue_name AS "venueName", taken.start_at AS "startAt"
      FROM jobs
      JOIN jobs AS taken ON taken.assignee_id = ${viewerId} AND taken.status = 'assigned'
      WHERE jobs.id = ${job.id} AND (
        ${OVERLAPS_TAKEN_JOB_SQL}
        OR (
          taken.start_at >= ${startOfDay}
          AND taken.start_at < ${startOfDay}::timestamptz + interval '24 hours'
          AND taken.city = jobs.city
          AND normalize_search_text(taken.venue_name) = normalize_search_text(jobs.venue_name)
        )
      )
      ORDER BY ${OVERLAPS_TAKEN_JOB_SQL} DESC, taken.start_at
      LIMIT 1`,
  );
}
