import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";

export const ALARM_COLUMNS_SQL = sql`id, job_id AS "jobId", minutes_before AS "minutesBefore"`;

export const ALARM_TIME_SQL = sql`jobs.start_at - make_interval(mins => alarms.minutes_before)`;

export function insertAlarm(database, { jobId, userId, minutesBefore }) {
  return queryRow(
    database,
    sql`
      INSERT INTO alarms (user_id, job_id, minutes_before)
      VALUES (${userId}, ${jobId}, ${minutesBefore})
      RETURNING ${ALARM_COLUMNS_SQL}`,
  );
}

/** Returns `{ id }`, or undefined unless the alarm belongs to `userId`. */
export function deleteAlarm(database, { alarmId, userId }) {
  return queryRow(
    database,
    sql`DELETE FROM alarms WHERE id = ${alarmId} AND user_id = ${userId} RETURNING id`,
  );
}

export async function deleteJobAlarms(database, { jobId, userIds }) {
  await queryRows(
    database,
    sql`DELETE FROM alarms WHERE job_id = ${jobId} AND user_id = ANY(${userIds})`,
  );
}

/** Must precede a change of `startAt`, which would otherwise bring dropped alarms back. */
export async function deletePassedAlarms(database, { jobId, now }) {
  await queryRows(
    database,
    sql`
      DELETE FROM alarms USING jobs
      WHERE jobs.id = ${jobId} AND alarms.job_id = jobs.id AND ${ALARM_TIME_SQL} <= ${now}`,
  );
}
