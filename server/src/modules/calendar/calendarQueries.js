import { subHours } from "date-fns/subHours";
import sql from "sql-template-tag";
import { joinConditions } from "../../db/conditions.js";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildJobSummaryColumnsSql } from "../jobs/jobFragments.js";
import { buildUserSummarySql } from "../users/userFragments.js";
import { ALARM_COLUMNS_SQL, ALARM_TIME_SQL } from "./alarmQueries.js";
import { NOTE_COLUMNS_SQL } from "./noteQueries.js";

/** How long a job stays on the calendar after its cancellation or the user's unassignment. */
const INACTIVE_ITEM_HOURS = 30 * 24;

/** Selects the jobs on the calendar of `userId`, with `relation`, `state` and `counterpart_id`. */
function buildCalendarJobsSql({ userId, now }) {
  const inactiveSince = subHours(now, INACTIVE_ITEM_HOURS);
  return sql`
    SELECT jobs.*, 'given' AS relation, assignee_id AS counterpart_id,
      CASE status WHEN 'cancelled' THEN 'cancelled' ELSE 'active' END AS state
    FROM jobs
    WHERE owner_id = ${userId} AND (status <> 'cancelled' OR closed_at > ${inactiveSince})
    UNION ALL
    SELECT jobs.*, 'taken', owner_id, 'active' FROM jobs WHERE assignee_id = ${userId}
    UNION ALL
    SELECT jobs.*, 'taken', owner_id,
      CASE status WHEN 'cancelled' THEN 'cancelled' ELSE 'unassigned' END
    FROM jobs
    WHERE assignee_id IS DISTINCT FROM ${userId} AND id IN (
      SELECT job_id FROM assignments WHERE assignee_id = ${userId} AND ended_at > ${inactiveSince}
    )`;
}

async function selectCalendarItems(database, { userId, now, conditions, limit }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT ${buildJobSummaryColumnsSql(now)}, jobs.relation, jobs.state,
        (
          SELECT ${buildUserSummarySql("counterpart")} FROM users AS counterpart
          WHERE counterpart.id = jobs.counterpart_id
        ) AS counterpart,
        (
          SELECT coalesce(json_agg(note), '[]') FROM (
            SELECT ${NOTE_COLUMNS_SQL} FROM calendar_notes
            WHERE user_id = ${userId} AND job_id = jobs.id
            ORDER BY sequence_number
          ) AS note
        ) AS notes,
        (
          SELECT coalesce(json_agg(alarm), '[]') FROM (
            SELECT ${ALARM_COLUMNS_SQL} FROM alarms
            WHERE user_id = ${userId} AND job_id = jobs.id AND ${ALARM_TIME_SQL} > ${now}
            ORDER BY minutes_before DESC
          ) AS alarm
        ) AS alarms
      FROM (${buildCalendarJobsSql({ userId, now })}) AS jobs
      WHERE ${joinConditions(conditions)}
      ORDER BY jobs.start_at, jobs.id
      LIMIT ${limit}`,
  );
  return rows.map((row) => ({ ...row, counterpart: row.counterpart ?? undefined }));
}

export async function listCalendarItems(database, { userId, now, from, to, cursor, limit }) {
  const after = decodeCursor(cursor, ["timestamp", "uuid"]);
  const conditions = [
    from && sql`jobs.start_at >= ${new Date(from)}`,
    to && sql`jobs.start_at < ${new Date(to)}`,
    after && sql`(jobs.start_at, jobs.id) > (${after[0]}, ${after[1]})`,
  ];

  const items = await selectCalendarItems(database, { userId, now, conditions, limit: limit + 1 });
  return createPage(items, limit, (item) => [item.startAt, item.id]);
}

export async function findCalendarItem(database, { jobId, userId, now }) {
  const conditions = [sql`jobs.id = ${jobId}`];
  const [item] = await selectCalendarItems(database, { userId, now, conditions, limit: 1 });
  return item;
}

export async function isJobOnCalendar(database, { jobId, userId, now }) {
  const row = await queryRow(
    database,
    sql`SELECT id FROM (${buildCalendarJobsSql({ userId, now })}) AS jobs WHERE id = ${jobId}`,
  );
  return row !== undefined;
}
