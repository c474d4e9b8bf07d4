import { runInTransaction } from "../../db/transaction.js";
import { ApiError, createFieldError } from "../../http/apiError.js";
import { releaseJobsBetweenUsers } from "../jobs/jobReleaseService.js";
import { lockUsersExclusively } from "../users/userLocks.js";
import { findReportedUserId, markReviewReported, upsertAbuseReport } from "./abuseReportQueries.js";
import { upsertBlock } from "./blockQueries.js";
import { consumeUserLimit } from "./userLimits.js";

/** Stores the block, and ends the pending applications and assignments between the two users. */
export async function blockUser({ pool, clock }, { blockerId, blockedId }) {
  if (blockedId === blockerId) throw createFieldError("id", "invalid", "must be another user");

  await runInTransaction(pool, async (client) => {
    const now = clock.now();
    await lockUsersExclusively(client, [blockerId, blockedId]);
    const isStored = await upsertBlock(client, { blockerId, blockedId, now });
    if (!isStored) throw new ApiError("not_found");
    await releaseJobsBetweenUsers(client, { userId: blockerId, otherUserId: blockedId, now });
  });
}

/** Stores a report for the operators. It hides nothing and notifies nobody. */
export async function createAbuseReport(dependencies, { note = "", ...report }) {
  const { pool, clock } = dependencies;
  const { reporterId, targetType, targetId } = report;
  await consumeUserLimit(dependencies, { userId: reporterId, action: "report" });

  const reportedUserId = await findReportedUserId(pool, report);
  if (!reportedUserId) throw new ApiError("not_found");
  if (reportedUserId === reporterId) {
    throw createFieldError("targetId", "invalid", "must belong to another user");
  }

  await runInTransaction(pool, async (client) => {
    const now = clock.now();
    await upsertAbuseReport(client, { ...report, reportedUserId, note: note.trim(), now });
    if (targetType === "review") await markReviewReported(client, targetId);
  });
}
