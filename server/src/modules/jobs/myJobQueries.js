import { subHours } from "date-fns/subHours";
import sql, { empty } from "sql-template-tag";
import { queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { APPLICANT_COUNT_SQL, buildJobSummaryColumnsSql } from "./jobFragments.js";

const SECTIONS = ["needs_action", "upcoming", "past"];

// An expired or unrated job prompts for this long, and then moves to the `past` section.
// The owner's job also moves there this long after `start_at` if it is still `assigned`.
const PROMPT_HOURS = 14 * 24;

function buildRelatedJobsSql(userId) {
  return sql`
    SELECT jobs.*, 'given' AS relation, NULL AS application_status
    FROM jobs WHERE jobs.owner_id = ${userId}
    UNION ALL
    SELECT jobs.*,
      CASE applications.status WHEN 'accepted' THEN 'taken' ELSE 'applied' END,
      applications.status
    FROM applications JOIN jobs ON jobs.id = applications.job_id
    WHERE applications.applicant_id = ${userId}
      AND (jobs.status <> 'open' OR (
        SELECT ${buildVisibilitySql(userId, "owner")}
        FROM users AS owner WHERE owner.id = jobs.owner_id
      ))`;
}

function buildNextActionSql({ userId, now }) {
  const promptSince = subHours(now, PROMPT_HOURS);
  return sql`
    CASE
      WHEN jobs.relation = 'given' AND jobs.status = 'open' THEN
        CASE
          WHEN jobs.expires_at BETWEEN ${promptSince} AND ${now} THEN 'edit'
          WHEN jobs.expires_at > ${now} AND ${APPLICANT_COUNT_SQL} > 0 THEN 'assign'
        END
      WHEN jobs.relation = 'given' AND jobs.status = 'done_claimed' THEN 'confirm-done'
      WHEN jobs.relation = 'taken' AND jobs.status = 'assigned' THEN
        CASE
          WHEN jobs.start_at <= ${now} THEN 'mark-done'
          WHEN (
            SELECT acknowledged_at FROM assignments WHERE job_id = jobs.id AND ended_at IS NULL
          ) IS NULL THEN 'acknowledge'
        END
      WHEN jobs.relation <> 'applied' AND jobs.status = 'completed'
        AND jobs.closed_at > ${promptSince}
        AND (SELECT id FROM reviews WHERE job_id = jobs.id AND author_id = ${userId}) IS NULL
        AND NOT EXISTS (
          SELECT FROM users WHERE id IN (jobs.owner_id, jobs.assignee_id) AND deleted_at IS NOT NULL
        )
        THEN 'rate'
    END`;
}

function buildSectionSql(now) {
  return sql`
    CASE
      WHEN jobs.next_action IS NOT NULL THEN 'needs_action'
      WHEN jobs.closed_at IS NOT NULL
        OR jobs.application_status IN ('rejected', 'withdrawn')
        OR (jobs.status = 'open' AND jobs.expires_at <= ${now})
        OR (jobs.status = 'assigned' AND jobs.start_at <= ${subHours(now, PROMPT_HOURS)}) THEN 'past'
      ELSE 'upcoming'
    END`;
}

/** Sorts by section, then soonest first, except that past jobs are latest first. */
function buildSortKeySql(section, startAt, id) {
  return sql`
    array_position(${SECTIONS}::text[], ${section}::text),
    date_part('epoch', ${startAt}::timestamptz) * CASE ${section}::text WHEN 'past' THEN -1 ELSE 1 END,
    ${id}::uuid`;
}

/** Returns a page of the jobs that `userId` gave, took or applied to. */
export async function listMyJobs(database, { userId, now, relation, cursor, limit }) {
  const after = decodeCursor(cursor, ["integer", "timestamp", "uuid"]);
  const sortKey = buildSortKeySql(sql`jobs.section`, sql`jobs.start_at`, sql`jobs.id`);
  const afterKey = after && buildSortKeySql(SECTIONS[after[0]], after[1], after[2]);

  const rows = await queryRows(
    database,
    sql`
      WITH related_jobs AS (${buildRelatedJobsSql(userId)}),
      prompted_jobs AS (
        SELECT *, ${buildNextActionSql({ userId, now })} AS next_action FROM related_jobs AS jobs
        ${relation ? sql`WHERE relation = ${relation}` : empty}
      ),
      sectioned_jobs AS (SELECT *, ${buildSectionSql(now)} AS section FROM prompted_jobs AS jobs)
      SELECT ${buildJobSummaryColumnsSql(now)}, relation, section, next_action AS "nextAction",
        application_status AS "applicationStatus", ${APPLICANT_COUNT_SQL} AS "applicantCount"
      FROM sectioned_jobs AS jobs
      ${afterKey ? sql`WHERE (${sortKey}) > (${afterKey})` : empty}
      ORDER BY ${sortKey}
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (job) => [SECTIONS.indexOf(job.section), job.startAt, job.id]);
}
