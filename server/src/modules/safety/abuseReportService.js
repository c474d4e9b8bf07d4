import { runInTransaction } from "../../db/transaction.js";
import { ApiError, createFieldError } from "../../http/apiError.js";
import { findReportedUserId, markReviewReported, upsertAbuseReport } from "./abuseReportQueries.js";
import { consumeUserLimit } from "./userLimits.js";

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
