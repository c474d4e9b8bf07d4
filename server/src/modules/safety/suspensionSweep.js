import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { runInTransaction } from "../../db/transaction.js";
import { releaseJobsOfUser } from "../jobs/jobReleaseService.js";
import { deletePresence } from "../presence/presenceQueries.js";

const IS_UNENFORCED_SQL = sql`
  suspended_at IS NOT NULL AND enforced_suspended_at IS DISTINCT FROM suspended_at`;

async function enforceSuspension(client, { userId, now }) {
  // An operator may have lifted the suspension since the list was read.
  const user = await queryRow(
    client,
    sql`
      UPDATE users SET enforced_suspended_at = suspended_at
      WHERE id = ${userId} AND ${IS_UNENFORCED_SQL}
      RETURNING id`,
  );
  if (!user) return;

  await releaseJobsOfUser(client, { userId, now });
  await deletePresence(client, userId);
}

/** Ends the jobs, presence and sockets of each user whom an operator has newly suspended. */
export async function enforceSuspensions({ pool, clock, logger, realtime }) {
  const users = await queryRows(pool, sql`SELECT id FROM users WHERE ${IS_UNENFORCED_SQL}`);

  for (const { id: userId } of users) {
    realtime.disconnectUsers([userId]);
    try {
      const now = clock.now();
      await runInTransaction(pool, (client) => enforceSuspension(client, { userId, now }));
    } catch (error) {
      logger.error({ err: error, userId }, "Failed to enforce a suspension");
    }
  }
}
