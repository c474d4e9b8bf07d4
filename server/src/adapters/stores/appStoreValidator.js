import { ApiError } from "../../http/apiError.js";
import { createSignatureVerifier } from "./appStoreSignature.js";

function toOptionalDate(epochMilliseconds) {
  return epochMilliseconds ? new Date(epochMilliseconds) : null;
}

/** @returns {import("../../modules/memberships/purchaseService.js").StorePurchase} */
function toStorePurchase(transaction, renewal) {
  return {
    platform: "ios",
    storeId: transaction.originalTransactionId,
    productId: transaction.productId,
    accountId: transaction.appAccountToken?.toLowerCase(),
    expiresAt: toOptionalDate(transaction.expiresDate),
    graceExpiresAt: toOptionalDate(renewal?.gracePeriodExpiresDate),
    isRevoked: Boolean(transaction.revocationDate),
    purchasedAt: new Date(transaction.purchaseDate),
    reportedAt: new Date(transaction.signedDate),
  };
}

/** Validates signed transactions and version 2 server notifications without a network request. */
export function createAppStoreValidator({ bundleId, rootCertificate, allowSandbox }) {
  const verifySignature = createSignatureVerifier(rootCertificate);
  const environments = allowSandbox ? ["Production", "Sandbox"] : ["Production"];

  async function decodePayload(jws) {
    try {
      return await verifySignature(jws);
    } catch (error) {
      throw new ApiError("receipt_invalid", { detail: error.message });
    }
  }

  async function decodeTransaction(jws) {
    const transaction = await decodePayload(jws);
    if (transaction.bundleId !== bundleId) {
      throw new ApiError("receipt_invalid", { detail: `\`bundleId\` is not ${bundleId}.` });
    }
    if (!environments.includes(transaction.environment)) {
      const detail = `\`environment\` is not ${environments.join(" or ")}.`;
      throw new ApiError("receipt_invalid", { detail });
    }
    return transaction;
  }

  return {
    async validateReceipt(signedTransaction) {
      return toStorePurchase(await decodeTransaction(signedTransaction));
    },

    /** Resolves with undefined for a notification that carries no transaction, such as TEST. */
    async validateNotification(signedPayload) {
      const { data } = await decodePayload(signedPayload);
      if (!data?.signedTransactionInfo) return undefined;

      const transaction = await decodeTransaction(data.signedTransactionInfo);
      const renewal = data.signedRenewalInfo && (await decodePayload(data.signedRenewalInfo));
      return toStorePurchase(transaction, renewal);
    },
  };
}
