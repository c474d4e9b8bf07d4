import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildUserSummarySql } from "../users/userFragments.js";

export const REVIEW_COLUMNS_SQL = sql`
  reviews.id, reviews.job_id AS "jobId", reviews.author_id AS "authorId",
  reviews.target_id AS "targetId", reviews.stars, reviews.comment,
  reviews.created_at AS "createdAt",
  reviews.created_at + 7 * interval '24 hours' AS "editableUntil"`;

export function insertReview(database, { jobId, authorId, targetId, stars, comment, now }) {
  return queryRow(
    database,
    sql`
      INSERT INTO reviews (job_id, author_id, target_id, stars, comment, created_at)
      VALUES (${jobId}, ${authorId}, ${targetId}, ${stars}, ${comment}, ${now})
      RETURNING ${REVIEW_COLUMNS_SQL}`,
  );
}

export function findOwnReview(database, { reviewId, authorId }) {
  return queryRow(
    database,
    sql`SELECT ${REVIEW_COLUMNS_SQL} FROM reviews WHERE id = ${reviewId} AND author_id = ${authorId}`,
  );
}

export function updateReview(database, { reviewId, stars, comment }) {
  return queryRow(
    database,
    sql`
      UPDATE reviews SET stars = ${stars}, comment = ${comment} WHERE id = ${reviewId}
      RETURNING ${REVIEW_COLUMNS_SQL}`,
  );
}

/** Returns a page of the reviews of `targetId` that no operator has hidden, newest first. */
export async function listReceivedReviews(database, { targetId, cursor, limit }) {
  const before = decodeCursor(cursor, ["timestamp", "uuid"]);
  const rows = await queryRows(
    database,
    sql`
      SELECT ${REVIEW_COLUMNS_SQL}, ${buildUserSummarySql("author")} AS author,
        (SELECT type FROM jobs WHERE jobs.id = reviews.job_id) AS "jobType"
      FROM reviews JOIN users AS author ON author.id = reviews.author_id
      WHERE reviews.target_id = ${targetId} AND NOT reviews.hidden
        ${before ? sql`AND (reviews.created_at, reviews.id) < (${before[0]}, ${before[1]})` : empty}
      ORDER BY reviews.created_at DESC, reviews.id DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, (review) => [review.createdAt, review.id]);
}
