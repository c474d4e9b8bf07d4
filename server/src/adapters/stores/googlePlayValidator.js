import { addMilliseconds } from "date-fns/addMilliseconds";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { min } from "date-fns/min";
import { ApiError } from "../../http/apiError.js";
import { createGooglePlayClient } from "./googlePlayClient.js";

const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];
const UNPAID_STATES = [
  "SUBSCRIPTION_STATE_PENDING",
  "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED",
];
const FINAL_STATES = ["SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"];

const MIN_RECHECK_DELAY_MS = millisecondsInMinute;
const MAX_RECHECK_DELAY_MS = millisecondsInDay;
const UNPAID_RECHECK_DELAY_MS = 15 * millisecondsInMinute;

function getExpiresAt(state, expiryTime, now) {
  if (UNPAID_STATES.includes(state)) return null;
  return ENTITLED_STATES.includes(state) ? new Date(expiryTime) : min([expiryTime, now]);
}

/** Daily, then at `expiryTime`, then at doubling intervals while a renewal can still succeed. */
function getRecheckAt(state, expiryTime, now) {
  if (FINAL_STATES.includes(state)) return null;
  if (UNPAID_STATES.includes(state)) return addMilliseconds(now, UNPAID_RECHECK_DELAY_MS);

  const distanceMs = Math.abs(new Date(expiryTime) - now);
  const delayMs = Math.min(Math.max(distanceMs, MIN_RECHECK_DELAY_MS), MAX_RECHECK_DELAY_MS);
  return addMilliseconds(now, delayMs);
}

/** @returns {import("../../modules/memberships/purchaseService.js").StorePurchase} */
function toStorePurchase(purchaseToken, subscription, now) {
  const state = subscription.subscriptionState;
  // A deferred plan change lists both plans. The current one has the later expiry.
  const { productId, expiryTime } = subscription.lineItems
    .toSorted((first, second) => new Date(first.expiryTime ?? 0) - new Date(second.expiryTime ?? 0))
    .at(-1);

  return {
    platform: "android",
    storeId: purchaseToken,
    productId,
    accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    expiresAt: getExpiresAt(state, expiryTime, now),
    reportedAt: now,
    recheckAt: getRecheckAt(state, expiryTime, now),
    // The linked purchase stays in force until its replacement is paid.
    replacedStoreId: UNPAID_STATES.includes(state) ? undefined : subscription.linkedPurchaseToken,
    needsAcknowledgement:
      ENTITLED_STATES.includes(state) &&
      subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
  };
}

/** Validates purchase tokens by reading their current state from Google Play. */
export function createGooglePlayValidator({ allowSandbox, clock, ...clientOptions }) {
  const client = createGooglePlayClient({ ...clientOptions, clock });

  return {
    async validateReceipt(purchaseToken) {
      const now = clock.now();
      const subscription = await client.getSubscription(purchaseToken).catch((cause) => {
        throw new ApiError("store_unavailable", {}, { cause });
      });
      if (!subscription) {
        throw new ApiError("receipt_invalid", { detail: "Google Play rejected `receipt`." });
      }
      if (subscription.testPurchase && !allowSandbox) {
        throw new ApiError("receipt_invalid", { detail: "`receipt` is a test purchase." });
      }
      return toStorePurchase(purchaseToken, subscription, now);
    },

    acknowledgePurchase: ({ productId, storeId }) =>
      client.acknowledgeSubscription(productId, storeId),
  };
}
