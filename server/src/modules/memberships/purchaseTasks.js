import { runInTransaction } from "../../db/transaction.js";
import { cancelRecheckIfExpired, claimDuePurchases, getPurchase } from "./purchaseQueries.js";
import { enqueuePurchaseRecheck, getReceiptValidator, savePurchase } from "./purchaseService.js";

// Google Play's default quota is 3,000 requests a minute.
const MAX_RECHECKS_PER_SWEEP = 500;

/** Enqueues one recheck for each Google Play purchase whose `recheck_at` has passed. */
export function enqueueDuePurchaseRechecks({ pool, clock }) {
  return runInTransaction(pool, async (client) => {
    const options = { now: clock.now(), limit: MAX_RECHECKS_PER_SWEEP };
    for (const purchase of await claimDuePurchases(client, options)) {
      await enqueuePurchaseRecheck(client, purchase.id);
    }
  });
}

/** Saves the store's current state of `purchaseId`, then acknowledges the purchase if needed. */
export async function recheckPurchase(dependencies, { purchaseId }) {
  const { pool, clock, logger } = dependencies;
  const { platform, storeId } = await getPurchase(pool, purchaseId);
  const validator = getReceiptValidator(dependencies, platform);

  try {
    const purchase = await validator.validateReceipt(storeId);
    await savePurchase(pool, purchase);
    if (purchase.needsAcknowledgement) await validator.acknowledgePurchase(purchase);
  } catch (error) {
    if (error.code !== "receipt_invalid") throw error;
    // A wrong package name also ends here, so the paid period is left to run out.
    logger.warn({ err: error, purchaseId }, "The store rejected a saved purchase");
    await cancelRecheckIfExpired(pool, { purchaseId, now: clock.now() });
  }
}
