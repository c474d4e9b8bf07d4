import { ApiError } from "../src/http/apiError.js";
import { findProduct } from "../src/modules/memberships/productCatalog.js";

const RECEIPT_PATTERN = /^fake:(\w+):([0-9a-f-]{36}):(\d{13})$/;

/** Builds a receipt in the format that the app's fake store issues. */
export function buildFakeReceipt({ productId, userId, purchasedAt }) {
  return `fake:${productId}:${userId}:${purchasedAt.getTime()}`;
}

function createFakeValidator(platform) {
  return {
    async validateReceipt(receipt) {
      const [, productId, accountId, epochMilliseconds] = RECEIPT_PATTERN.exec(receipt) ?? [];
      const product = findProduct(productId);
      if (!product) throw new ApiError("receipt_invalid");

      const purchasedAt = new Date(Number(epochMilliseconds));
      const expiresAt = new Date(purchasedAt);
      expiresAt.setUTCMonth(expiresAt.getUTCMonth() + product.termMonths);
      return {
        platform,
        storeId: receipt,
        productId,
        accountId,
        expiresAt,
        reportedAt: purchasedAt,
      };
    },

    async validateNotification() {
      throw new ApiError("receipt_invalid", { detail: "The fake store sends no notifications." });
    },
  };
}

/** Validators that accept the unsigned receipts of the app's fake store, and nothing else. */
export function createFakeReceiptValidators() {
  return { ios: createFakeValidator("ios"), android: createFakeValidator("android") };
}
