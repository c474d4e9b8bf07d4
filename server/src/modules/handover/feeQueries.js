import sql, { raw } from "sql-template-tag";
import { joinConditions } from "../../db/conditions.js";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildJobSummarySql } from "../jobs/jobFragments.js";
import { buildUserSummarySql } from "../users/userFragments.js";

/** Selects the assignments of `userId` in which done has been claimed, even if they later ended. */
function buildFeesSql(userId) {
  return sql`
    SELECT *, 'payable' AS direction, assignee_id AS counterpart_id,
      paid_at IS NOT NULL OR received_at IS NOT NULL AS is_settled
    FROM assignments WHERE owner_id = ${userId} AND done_claimed_at IS NOT NULL
    UNION ALL
    SELECT *, 'receivable', owner_id, received_at IS NOT NULL
    FROM assignments WHERE assignee_id = ${userId} AND done_claimed_at IS NOT NULL`;
}

function selectFees(database, { userId, now, conditions, limit }) {
  return queryRows(
    database,
    sql`
      SELECT fees.id AS "assignmentId", direction, fees.fee_kurus AS "feeKurus",
        expenses_kurus AS "expensesKurus", done_claimed_at AS "claimedAt", paid_at AS "paidAt",
        received_at AS "receivedAt", is_settled AS "isSettled",
        (SELECT ${buildJobSummarySql(now)} FROM jobs WHERE jobs.id = fees.job_id) AS job,
        (SELECT ${buildUserSummarySql("users")} FROM users WHERE id = counterpart_id) AS counterpart,
        (SELECT iban FROM users WHERE id = counterpart_id AND direction = 'payable') AS iban
      FROM (${buildFeesSql(userId)}) AS fees
      WHERE ${joinConditions(conditions)}
      ORDER BY done_claimed_at DESC, fees.id DESC
      LIMIT ${limit}`,
  );
}

export async function listFees(database, { userId, now, direction, cursor, limit }) {
  const before = decodeCursor(cursor, ["timestamp", "uuid"]);
  const conditions = [
    direction && sql`direction = ${direction}`,
    before && sql`(done_claimed_at, fees.id) < (${before[0]}, ${before[1]})`,
  ];

  const fees = await selectFees(database, { userId, now, conditions, limit: limit + 1 });
  return createPage(fees, limit, (fee) => [fee.claimedAt, fee.assignmentId]);
}

export async function findFee(database, { assignmentId, userId, now }) {
  const conditions = [sql`fees.id = ${assignmentId}`];
  const [fee] = await selectFees(database, { userId, now, conditions, limit: 1 });
  return fee;
}

function buildTotalSql(condition) {
  return sql`coalesce(sum(fee_kurus + expenses_kurus) FILTER (WHERE ${condition}), 0)`;
}

export function getFeeSummary(database, userId) {
  const isPayable = sql`direction = 'payable'`;
  const isReceivable = sql`direction = 'receivable'`;
  return queryRow(
    database,
    sql`
      WITH fees AS (${buildFeesSql(userId)}),
      months AS (
        SELECT to_char(done_claimed_at AT TIME ZONE 'Europe/Istanbul', 'YYYY-MM') AS month,
          ${buildTotalSql(isPayable)} AS "payableKurus",
          ${buildTotalSql(isReceivable)} AS "receivableKurus"
        FROM fees GROUP BY month
      )
      SELECT ${buildTotalSql(isPayable)} AS "toPayKurus",
        ${buildTotalSql(isReceivable)} AS "toReceiveKurus",
        (SELECT coalesce(json_agg(months ORDER BY month DESC), '[]') FROM months) AS months
      FROM fees WHERE NOT is_settled`,
  );
}

/** Sets the mark of the `direction` side to `markedAt` or null. Returns false if it was already so. */
export async function updatePaymentMark(database, { assignmentId, direction, markedAt }) {
  const column = raw(direction === "payable" ? "paid_at" : "received_at");
  const row = await queryRow(
    database,
    sql`
      UPDATE assignments SET ${column} = ${markedAt}
      WHERE id = ${assignmentId} AND (${column} IS NULL) = ${markedAt !== null}
      RETURNING id`,
  );
  return row !== undefined;
}
