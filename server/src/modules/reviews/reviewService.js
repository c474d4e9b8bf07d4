import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { applyJobTransition, lockJobForAction } from "../jobs/jobTransitionService.js";
import { findOwnReview, insertReview, updateReview } from "./reviewQueries.js";

/** Creates the review by `userId` of the other party of `jobId`, and returns it. */
export function rateJob(pool, { jobId, userId, now }, { stars, comment = "" }) {
  return runInTransaction(pool, async (client) => {
    const transition = await lockJobForAction(client, { jobId, userId, action: "rate", now });
    await applyJobTransition(client, { ...transition, data: { stars } });

    const { role, ownerId, assigneeId } = transition.job;
    return insertReview(client, {
      jobId,
      authorId: userId,
      targetId: role === "owner" ? assigneeId : ownerId,
      stars,
      comment: comment.trim(),
      now,
    });
  });
}

/** @throws {ApiError} `review_locked` once the review's `editableUntil` has passed. */
export async function editReview(pool, { reviewId, userId, now }, { stars, comment = "" }) {
  const review = await findOwnReview(pool, { reviewId, authorId: userId });
  if (!review) throw new ApiError("not_found");
  if (review.editableUntil < now) throw new ApiError("review_locked");
  return updateReview(pool, { reviewId, stars, comment: comment.trim() });
}
