import sql from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";

/** Locks the row of a store subscription, inserting it first if it is new. */
export function lockPurchase(client, { platform, storeId }) {
  return queryRow(
    client,
    sql`
      INSERT INTO purchases (platform, store_id) VALUES (${platform}, ${storeId})
      ON CONFLICT (platform, store_id) DO UPDATE SET store_id = excluded.store_id
      RETURNING id, user_id AS "userId"`,
  );
}

export async function listDeletedUserIds(database, userIds) {
  const users = await queryRows(
    database,
    sql`SELECT id FROM users WHERE id = ANY(${userIds}) AND deleted_at IS NOT NULL`,
  );
  return users.map((user) => user.id);
}

/** Does nothing if no user has `userId`. */
export async function updatePurchaseOwner(client, { purchaseId, userId }) {
  await queryRows(
    client,
    sql`
      UPDATE purchases SET user_id = users.id
      FROM users
      WHERE purchases.id = ${purchaseId} AND users.id = ${userId}`,
  );
}

/**
 * Stores the state in `purchase` unless the stored state is newer. A later transaction wins, then
 * a later report of the same transaction, then a revocation.
 */
export async function updatePurchaseState(client, { purchaseId, entitlement, purchase }) {
  const { purchasedAt = "-infinity", reportedAt, isRevoked = false } = purchase;
  await queryRows(
    client,
    sql`
      UPDATE purchases SET
        product_id = ${purchase.productId},
        entitlement = ${entitlement},
        expires_at = ${purchase.expiresAt},
        grace_expires_at = coalesce(${purchase.graceExpiresAt}, grace_expires_at),
        is_revoked = ${isRevoked},
        purchased_at = ${purchasedAt},
        reported_at = ${reportedAt},
        recheck_at = ${purchase.recheckAt}
      WHERE id = ${purchaseId}
        AND NOT is_replaced
        AND (purchased_at, reported_at, is_revoked) <= (${purchasedAt}, ${reportedAt}, ${isRevoked})`,
  );
}

/** Inserts the row if necessary, so that the replaced purchase cannot be submitted later. */
export async function markPurchaseReplaced(client, { platform, storeId }) {
  await queryRows(
    client,
    sql`
      INSERT INTO purchases (platform, store_id, is_replaced) VALUES (${platform}, ${storeId}, true)
      ON CONFLICT (platform, store_id) DO UPDATE SET is_replaced = true, recheck_at = NULL`,
  );
}

export function getPurchase(database, purchaseId) {
  return queryRow(
    database,
    sql`SELECT platform, store_id AS "storeId" FROM purchases WHERE id = ${purchaseId}`,
  );
}

/** Returns up to `limit` purchases that are due, and postpones them in case the recheck fails. */
export function claimDuePurchases(client, { now, limit }) {
  return queryRows(
    client,
    sql`
      UPDATE purchases SET recheck_at = ${now}::timestamptz + interval '4 hours'
      WHERE id = ANY(ARRAY(
        SELECT id FROM purchases
        WHERE recheck_at <= ${now}
        ORDER BY recheck_at
        LIMIT ${limit}
        FOR UPDATE SKIP LOCKED
      ))
      RETURNING id`,
  );
}

export async function cancelRecheckIfExpired(database, { purchaseId, now }) {
  await queryRows(
    database,
    sql`
      UPDATE purchases SET recheck_at = NULL
      WHERE id = ${purchaseId} AND (expires_at IS NULL OR expires_at <= ${now})`,
  );
}
