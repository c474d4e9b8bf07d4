import { subHours } from "date-fns/subHours";
import sql from "sql-template-tag";
import { buildVisibilitySql } from "../safety/visibility.js";
import { buildUserSummarySql } from "../users/userFragments.js";
import { MAX_EXPIRY_HOURS } from "./jobDeadlines.js";

// These fragments read the job as `jobs` and, where they need it, its owner as `owner`.

export const APPLICANT_COUNT_SQL = sql`(
  SELECT count(*) FROM applications
  WHERE applications.job_id = jobs.id AND applications.status = 'pending'
)`;

/** The select list of the `JobSummary` schema. */
export function buildJobSummaryColumnsSql(now) {
  return sql`
    jobs.id, jobs.owner_id AS "ownerId", jobs.type, jobs.title, jobs.city, jobs.district,
    jobs.venue_name AS "venueName", jobs.start_at AS "startAt", jobs.duration_min AS "durationMin",
    jobs.fee_kurus AS "feeKurus", jobs.status,
    jobs.status = 'open' AND jobs.expires_at <= ${now} AS "isExpired"`;
}

/** A JSON object of the `JobSummary` schema, or NULL if an outer join found no job. */
export function buildJobSummarySql(now) {
  return sql`(
    SELECT to_json(summary) FROM (SELECT ${buildJobSummaryColumnsSql(now)}) AS summary
    WHERE jobs.id IS NOT NULL
  )`;
}

export function buildJobRoleSql(viewerId) {
  return sql`
    CASE
      WHEN jobs.owner_id = ${viewerId} THEN 'owner'
      WHEN jobs.assignee_id = ${viewerId} THEN 'assignee'
      WHEN (
        SELECT applications.status FROM applications
        WHERE applications.job_id = jobs.id AND applications.applicant_id = ${viewerId}
      ) = 'pending' THEN 'applicant'
      ELSE 'other'
    END`;
}

/** The select list of the `OpenJob` schema. */
export function buildOpenJobColumnsSql({ viewerId, now }) {
  return sql`
    ${buildJobSummaryColumnsSql(now)},
    ${buildUserSummarySql("owner")} AS owner,
    ${APPLICANT_COUNT_SQL} AS "applicantCount",
    ${buildJobRoleSql(viewerId)} AS role`;
}

/** True for an open, unexpired job whose owner `viewerId` may see. */
export function buildOpenJobFilterSql({ viewerId, now }) {
  // The bound on start_at is implied by expires_at; it lets the indexes skip expired jobs.
  // coalesce hides expires_at from the planner, which would multiply the selectivities of three
  // correlated columns, expect almost no rows, and sort a whole city instead of reading one page.
  return sql`
    jobs.status = 'open'
    AND coalesce(jobs.expires_at > ${now}, false)
    AND jobs.start_at > ${subHours(now, MAX_EXPIRY_HOURS)}
    AND ${buildVisibilitySql(viewerId, "owner")}`;
}

/** True if the job aliased `taken` overlaps `jobs` in time. A job lasts at most one day. */
export const OVERLAPS_TAKEN_JOB_SQL = sql`(
  taken.start_at > jobs.start_at - interval '24 hours'
  AND taken.start_at < jobs.start_at + make_interval(mins => jobs.duration_min)
  AND jobs.start_at < taken.start_at + make_interval(mins => taken.duration_min)
)`;
