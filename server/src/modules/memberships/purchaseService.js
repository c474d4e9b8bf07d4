import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { isUuid } from "../../http/formats.js";
import { enqueueTask } from "../../tasks/enqueueTask.js";
import { findProduct } from "./productCatalog.js";
import {
  listDeletedUserIds,
  lockPurchase,
  markPurchaseReplaced,
  updatePurchaseOwner,
  updatePurchaseState,
} from "./purchaseQueries.js";

/**
 * The state of one subscription, as a receipt validator reports it.
 *
 * @typedef {object} StorePurchase
 * @property {"ios" | "android"} platform
 * @property {string} storeId Stays the same across renewals.
 * @property {string} productId
 * @property {string} [accountId] The user id that the app gave the store with the purchase.
 * @property {Date | null} expiresAt Null while the first payment is pending.
 * @property {Date} reportedAt When the store reported this state.
 * @property {Date} [purchasedAt] App Store: when the transaction was charged.
 * @property {boolean} [isRevoked] App Store: the transaction was refunded.
 * @property {Date | null} [graceExpiresAt] App Store: the end of a billing grace period.
 * @property {Date | null} [recheckAt] Google Play: when to read the state again.
 * @property {string} [replacedStoreId] Google Play: the subscription that this one replaces.
 * @property {boolean} [needsAcknowledgement] Google Play refunds it after 3 days otherwise.
 */

/** @throws {ApiError} `receipt_invalid` if the store of `platform` has no settings. */
export function getReceiptValidator({ receiptValidators }, platform) {
  const validator = receiptValidators[platform];
  if (!validator) {
    throw new ApiError("receipt_invalid", { detail: `The ${platform} store is not configured.` });
  }
  return validator;
}

export function enqueuePurchaseRecheck(client, purchaseId) {
  return enqueueTask(
    client,
    "recheckPurchase",
    { purchaseId },
    { jobKey: `purchase:${purchaseId}` },
  );
}

/** Returns the first of `candidateIds` that is set and does not name a deleted account. */
async function resolveOwnerId(client, candidateIds) {
  const userIds = candidateIds.filter(Boolean);
  const deletedUserIds = await listDeletedUserIds(client, userIds.filter(isUuid));
  return userIds.find((userId) => !deletedUserIds.includes(userId));
}

/**
 * Records a validated purchase. Repeating a call, or making calls out of order, changes nothing.
 *
 * @param {import("pg").Pool} pool
 * @param {StorePurchase} purchase
 * @param {string} [submitterId] The user who sent the receipt; absent when the store reported it.
 * @throws {ApiError} `receipt_invalid` or `purchase_owned_by_other_user`.
 */
export async function savePurchase(pool, purchase, submitterId) {
  const { platform, productId, accountId, replacedStoreId } = purchase;
  const entitlement = findProduct(productId)?.entitlement;
  if (!entitlement) {
    throw new ApiError("receipt_invalid", { detail: `\`productId\` ${productId} is unknown.` });
  }

  await runInTransaction(pool, async (client) => {
    const { id: purchaseId, userId } = await lockPurchase(client, purchase);
    const ownerId = await resolveOwnerId(client, [userId, accountId, submitterId]);
    if (submitterId && ownerId !== submitterId) throw new ApiError("purchase_owned_by_other_user");

    await updatePurchaseOwner(client, { purchaseId, userId: ownerId });
    await updatePurchaseState(client, { purchaseId, entitlement, purchase });
    if (replacedStoreId) await markPurchaseReplaced(client, { platform, storeId: replacedStoreId });
    if (submitterId && purchase.needsAcknowledgement) {
      await enqueuePurchaseRecheck(client, purchaseId);
    }
  });
}
