import sql from "sql-template-tag";
import { queryRow } from "../../db/query.js";
import { buildVisibilitySql } from "../safety/visibility.js";
import { buildUserProfileSql } from "../users/userFragments.js";

/**
 * Returns the latest assignment of `jobId` to which `viewerId` is a party, or undefined.
 * This query decides which private fields of the other party `viewerId` may read.
 */
export function findLatestAssignment(database, { jobId, viewerId }) {
  const isOwner = sql`assignments.owner_id = ${viewerId}`;
  const isActive = sql`assignments.ended_at IS NULL`;
  return queryRow(
    database,
    sql`
      SELECT assignments.id, assignments.fee_kurus AS "feeKurus",
        assignments.created_at AS "createdAt", acknowledged_at AS "acknowledgedAt",
        checked_in_at AS "checkedInAt", ended_at AS "endedAt", paid_at AS "paidAt",
        received_at AS "receivedAt", completion_rejection_note AS "completionRejectionNote",
        ${buildUserProfileSql("assignee")} AS assignee,
        (
          SELECT counterpart.phone FROM users AS counterpart
          WHERE counterpart.id IN (assignments.owner_id, assignments.assignee_id)
            AND counterpart.id <> ${viewerId}
            AND ${isActive} AND ${buildVisibilitySql(viewerId, "counterpart")}
        ) AS "counterpartPhone",
        CASE WHEN ${isOwner} AND ${isActive} AND acknowledged_at IS NOT NULL
          AND jobs.status <> 'completed'
          THEN json_build_object(
            'officeAddress', assignee.office_address,
            'taxOffice', assignee.tax_office,
            'taxNumber', assignee.tax_number
          )
        END AS "assigneeOffice",
        CASE WHEN ${isOwner} AND done_claimed_at IS NOT NULL THEN assignee.iban END AS "assigneeIban",
        CASE WHEN done_claimed_at IS NOT NULL
          THEN json_build_object(
            'summary', report_summary,
            'nextHearingAt', next_hearing_at,
            'expensesKurus', expenses_kurus,
            'claimedAt', done_claimed_at,
            'isEarly', done_claimed_at < jobs.start_at
          )
        END AS report,
        CASE
          WHEN certificate_filed_at IS NOT NULL THEN 'filed'
          WHEN files.has_certificate THEN 'attached'
          ELSE 'missing'
        END AS "certificateStatus",
        files.count AS "attachmentCount"
      FROM assignments
      JOIN jobs ON jobs.id = assignments.job_id
      JOIN users AS assignee ON assignee.id = assignments.assignee_id
      CROSS JOIN LATERAL (
        SELECT count(*), bool_or(kind = 'certificate') AS has_certificate FROM attachments
        WHERE assignment_id = assignments.id AND (${isOwner} OR ${isActive})
      ) AS files
      WHERE assignments.job_id = ${jobId}
        AND ${viewerId} IN (assignments.owner_id, assignments.assignee_id)
      ORDER BY assignments.sequence_number DESC
      LIMIT 1`,
  );
}
