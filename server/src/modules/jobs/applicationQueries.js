import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { buildUserProfileSql } from "../users/userFragments.js";
import { OVERLAPS_TAKEN_JOB_SQL } from "./jobFragments.js";

export const APPLICATION_COLUMNS_SQL = sql`
  applications.id, applications.job_id AS "jobId", applications.applicant_id AS "applicantId",
  applications.message, applications.status, applications.created_at AS "createdAt"`;

/** Creates a pending application, or revives the withdrawn or rejected one of `applicantId`. */
export function upsertApplication(database, { jobId, applicantId, message, now }) {
  return queryRow(
    database,
    sql`
      INSERT INTO applications (job_id, applicant_id, message, created_at)
      VALUES (${jobId}, ${applicantId}, ${message}, ${now})
      ON CONFLICT (applicant_id, job_id) DO UPDATE
      SET status = 'pending', message = excluded.message, created_at = excluded.created_at
      RETURNING ${APPLICATION_COLUMNS_SQL}`,
  );
}

/** Returns the application, or undefined unless it is pending and the owner may see its author. */
export function acceptApplication(database, { job, applicationId }) {
  return queryRow(
    database,
    sql`
      UPDATE applications SET status = 'accepted'
      FROM users AS applicant
      WHERE applications.id = ${applicationId} AND applications.job_id = ${job.id}
        AND applications.status = 'pending'
        AND applicant.id = applications.applicant_id
        AND ${buildVisibilitySql(job.ownerId, "applicant")}
      RETURNING ${APPLICATION_COLUMNS_SQL}`,
  );
}

/** Returns the ids of the applicants whose applications it rejected. */
export async function rejectPendingApplications(database, jobId) {
  const rows = await queryRows(
    database,
    sql`
      UPDATE applications SET status = 'rejected' WHERE job_id = ${jobId} AND status = 'pending'
      RETURNING applicant_id AS id`,
  );
  return rows.map((row) => row.id);
}

export async function markApplicationWithdrawn(database, { jobId, applicantId }) {
  await queryRows(
    database,
    sql`
      UPDATE applications SET status = 'withdrawn'
      WHERE job_id = ${jobId} AND applicant_id = ${applicantId}`,
  );
}

/** Returns the ids of the applicants in `status` whom the owner of `job` may see. */
export async function listApplicantIds(database, { job, status }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT applicant.id
      FROM applications JOIN users AS applicant ON applicant.id = applications.applicant_id
      WHERE applications.job_id = ${job.id} AND applications.status = ${status}
        AND ${buildVisibilitySql(job.ownerId, "applicant")}`,
  );
  return rows.map((row) => row.id);
}

/** Returns a page of the `Applicant` schema for the owner of `job`, oldest first. */
export async function listApplicants(database, { job, now, status, cursor, limit }) {
  const after = decodeCursor(cursor, ["timestamp", "uuid"]);
  const rows = await queryRows(
    database,
    sql`
      SELECT ${APPLICATION_COLUMNS_SQL}, ${buildUserProfileSql("applicant")} AS applicant,
        EXISTS (
          SELECT FROM jobs AS taken
          WHERE taken.assignee_id = applicant.id AND taken.status = 'assigned'
            AND ${OVERLAPS_TAKEN_JOB_SQL} AND applications.status = 'pending'
        ) AS "hasScheduleConflict",
        coalesce(presences.venue_id = jobs.venue_id, false) AS "isAtVenue"
      FROM applications
      JOIN jobs ON jobs.id = applications.job_id
      JOIN users AS applicant ON applicant.id = applications.applicant_id
      LEFT JOIN presences ON presences.user_id = applicant.id AND presences.expires_at > ${now}
      WHERE applications.job_id = ${job.id} AND ${buildVisibilitySql(job.ownerId, "applicant")}
        ${status ? sql`AND applications.status = ${status}` : empty}
        ${after ? sql`AND (applications.created_at, applications.id) > (${after[0]}, ${after[1]})` : empty}
      ORDER BY applications.created_at, applications.id
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (application) => [application.createdAt, application.id]);
}
