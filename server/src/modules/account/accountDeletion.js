import sql from "sql-template-tag";
import { queryRows } from "../../db/query.js";
import { runInTransaction } from "../../db/transaction.js";
import { releaseJobsOfUser } from "../jobs/jobReleaseService.js";
import { lockUsersExclusively } from "../users/userLocks.js";

/** The row stays, without personal fields, for the jobs, reviews and threads that refer to it. */
async function anonymizeUser(client, { userId, now }) {
  await queryRows(
    client,
    sql`
      UPDATE users SET
        email = NULL, full_name = NULL, bar_city = NULL, is_second_bar = false,
        bar_registry_no = NULL, home_city = NULL, phone = NULL, office_address = NULL,
        tax_office = NULL, tax_number = NULL, iban = NULL, verified_at = NULL, deleted_at = ${now}
      WHERE id = ${userId}`,
  );
}

// `purchases` stays: it records refunds, and a new account can restore a deleted user's purchases.
function buildErasureStatements(userId) {
  return [
    // Also removes the push tokens and, by cascade, the presence.
    sql`DELETE FROM sessions WHERE user_id = ${userId}`,
    sql`DELETE FROM city_follows WHERE user_id = ${userId}`,
    sql`DELETE FROM entitlement_grants WHERE user_id = ${userId}`,
    sql`DELETE FROM notifications WHERE user_id = ${userId}`,
    sql`DELETE FROM calendar_notes WHERE user_id = ${userId}`,
    sql`DELETE FROM alarms WHERE user_id = ${userId}`,
    sql`DELETE FROM blocks WHERE blocker_id = ${userId} OR blocked_id = ${userId}`,
    sql`UPDATE applications SET message = '' WHERE applicant_id = ${userId}`,
    sql`DELETE FROM case_details WHERE job_id IN (SELECT id FROM jobs WHERE owner_id = ${userId})`,
    sql`
      DELETE FROM attachments
      WHERE assignment_id IN (SELECT id FROM assignments WHERE owner_id = ${userId})`,
  ];
}

/** Ends the unfinished jobs of `userId` and erases their personal data, in one transaction. */
export async function deleteAccount({ pool, clock, realtime }, userId) {
  await runInTransaction(pool, async (client) => {
    const now = clock.now();
    await lockUsersExclusively(client, [userId]);
    await anonymizeUser(client, { userId, now });
    await releaseJobsOfUser(client, { userId, now });
    for (const statement of buildErasureStatements(userId)) await queryRows(client, statement);
  });
  realtime.disconnectUsers([userId]);
}
