import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";

/**
 * Selects the `Attachment` rows that `viewerId` may read: the owner always, and the assignee until
 * the assignment ends. The uploader may delete one while the work lasts, and the owner afterwards.
 */
function buildReadableAttachmentsSql(viewerId) {
  return sql`
    SELECT attachments.id, jobs.id AS "jobId", uploader_id AS "uploaderId", kind,
      file_name AS "fileName", content_type AS "contentType", octet_length(content) AS "sizeBytes",
      attachments.created_at AS "createdAt", assignments.ended_at IS NULL AS "isShared",
      ${viewerId} = CASE
        WHEN jobs.status = 'completed' OR assignments.ended_at IS NOT NULL THEN jobs.owner_id
        ELSE uploader_id
      END AS "canDelete"
    FROM attachments
    JOIN assignments ON assignments.id = attachments.assignment_id
    JOIN jobs ON jobs.id = assignments.job_id
    WHERE (
      assignments.owner_id = ${viewerId}
      OR (assignments.assignee_id = ${viewerId} AND assignments.ended_at IS NULL)
    )`;
}

export async function listAttachments(database, { jobId, viewerId, cursor, limit }) {
  const after = decodeCursor(cursor, ["timestamp", "uuid"]);
  const rows = await queryRows(
    database,
    sql`
      ${buildReadableAttachmentsSql(viewerId)} AND jobs.id = ${jobId}
      ${after ? sql`AND (attachments.created_at, attachments.id) > (${after[0]}, ${after[1]})` : empty}
      ORDER BY attachments.created_at, attachments.id
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (attachment) => [attachment.createdAt, attachment.id]);
}

/** Returns the attachment without its content, or undefined unless `viewerId` may read it. */
export function findAttachment(database, { attachmentId, viewerId }) {
  return queryRow(
    database,
    sql`${buildReadableAttachmentsSql(viewerId)} AND attachments.id = ${attachmentId}`,
  );
}

export async function findAttachmentContent(database, attachmentId) {
  const row = await queryRow(
    database,
    sql`SELECT content FROM attachments WHERE id = ${attachmentId}`,
  );
  return row?.content;
}

/** Returns `{ id }` of an identical earlier upload, or undefined. */
export function findIdenticalAttachment(database, { assignmentId, uploaderId, kind, file }) {
  return queryRow(
    database,
    sql`
      SELECT id FROM attachments
      WHERE assignment_id = ${assignmentId} AND uploader_id = ${uploaderId} AND kind = ${kind}
        AND file_name = ${file.fileName} AND content_hash = ${file.contentHash}`,
  );
}

export function insertAttachment(database, { assignmentId, uploaderId, kind, file, now }) {
  return queryRow(
    database,
    sql`
      INSERT INTO attachments (
        assignment_id, uploader_id, kind, file_name, content_type, content, content_hash, created_at
      )
      VALUES (
        ${assignmentId}, ${uploaderId}, ${kind}, ${file.fileName}, ${file.contentType},
        ${file.content}, ${file.contentHash}, ${now}
      )
      RETURNING id`,
  );
}

export async function deleteAttachmentRow(database, attachmentId) {
  await queryRows(database, sql`DELETE FROM attachments WHERE id = ${attachmentId}`);
}
