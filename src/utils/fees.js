import { getCounterpart } from "@/utils/assignments";
import { getMonthKey } from "@/utils/calendarDates";
import { getDateKey } from "@/utils/turkeyTime";

/** @typedef {import("@/generated/api").components["schemas"]["Fee"]} Fee */

/** Returns the fee of a job whose assignment has a report, with the fields of a {@link Fee}. */
export function getJobFee(job) {
  const { id, feeKurus, report, paidAt, receivedAt, assigneeIban } = job.assignment;
  return {
    assignmentId: id,
    direction: job.role === "owner" ? "payable" : "receivable",
    job,
    counterpart: getCounterpart(job),
    feeKurus,
    expensesKurus: report.expensesKurus,
    paidAt,
    receivedAt,
    iban: assigneeIban,
  };
}

export function getFeeTotal({ feeKurus, expensesKurus }) {
  return feeKurus + expensesKurus;
}

/** @returns {"received" | "paid" | "unpaid"} */
export function getPaymentStatus({ paidAt, receivedAt }) {
  if (receivedAt) return "received";
  return paidAt ? "paid" : "unpaid";
}

/**
 * Returns the rows of a fee list: `fees`, which are sorted by `claimedAt`, with a `month` row
 * before the first fee of each month.
 *
 * @param {Fee[]} fees
 */
export function groupFeesByMonth(fees) {
  const getClaimMonth = (fee) => getMonthKey(getDateKey(fee.claimedAt));

  return fees.flatMap((fee, index) => {
    const feeRow = { id: fee.assignmentId, type: "fee", fee };
    const month = getClaimMonth(fee);
    const isFirstOfMonth = index === 0 || getClaimMonth(fees[index - 1]) !== month;
    return isFirstOfMonth ? [{ id: month, type: "month", month }, feeRow] : [feeRow];
  });
}
