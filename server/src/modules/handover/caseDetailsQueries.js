import sql from "sql-template-tag";
import { queryRow } from "../../db/query.js";

const CASE_DETAILS_COLUMNS_SQL = sql`
  court, file_number AS "fileNumber", represented_side AS "representedSide", instructions,
  updated_at AS "updatedAt"`;

const EMPTY_CASE_DETAILS = {
  court: "",
  fileNumber: "",
  representedSide: "",
  instructions: "",
  updatedAt: null,
};

export async function getCaseDetails(database, jobId) {
  const caseDetails = await queryRow(
    database,
    sql`SELECT ${CASE_DETAILS_COLUMNS_SQL} FROM case_details WHERE job_id = ${jobId}`,
  );
  return caseDetails ?? EMPTY_CASE_DETAILS;
}

export function upsertCaseDetails(database, { jobId, input, now }) {
  const { court, fileNumber, representedSide, instructions } = { ...EMPTY_CASE_DETAILS, ...input };
  return queryRow(
    database,
    sql`
      INSERT INTO case_details (job_id, court, file_number, represented_side, instructions, updated_at)
      VALUES (
        ${jobId}, ${court.trim()}, ${fileNumber.trim()}, ${representedSide.trim()},
        ${instructions.trim()}, ${now}
      )
      ON CONFLICT (job_id) DO UPDATE
      SET court = excluded.court, file_number = excluded.file_number,
        represented_side = excluded.represented_side, instructions = excluded.instructions,
        updated_at = excluded.updated_at
      RETURNING ${CASE_DETAILS_COLUMNS_SQL}`,
  );
}
