import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { enqueueJobChange } from "../jobs/jobRealtime.js";
import { notifyUsers } from "../notifications/notificationService.js";
import { findFee, updatePaymentMark } from "./feeQueries.js";

const NOTIFICATION_TYPES = { payable: "fee_paid", receivable: "fee_received" };

/** Sets or clears the owner's "paid" mark or the assignee's "received" mark, and returns the fee. */
export function markPayment(pool, target, { isSettled }) {
  const { assignmentId, userId, now } = target;
  return runInTransaction(pool, async (client) => {
    const fee = await findFee(client, target);
    if (!fee) throw new ApiError("not_found");

    const { direction, job, counterpart, feeKurus, expensesKurus } = fee;
    const markedAt = isSettled ? now : null;
    const hasChanged = await updatePaymentMark(client, { assignmentId, direction, markedAt });
    if (hasChanged && isSettled) {
      await notifyUsers(client, {
        userIds: [counterpart.id],
        type: NOTIFICATION_TYPES[direction],
        jobId: job.id,
        actorId: userId,
        data: { amountKurus: feeKurus + expensesKurus },
        now,
      });
    }
    await enqueueJobChange(client, job.id);
    return findFee(client, target);
  });
}
