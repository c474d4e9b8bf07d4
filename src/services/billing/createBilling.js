import { PRODUCTS } from "@/services/billing/productCatalog";

/**
 * The device's app store. Each method rejects if the store fails.
 *
 * @typedef {object} StoreClient
 * @property {"ios" | "android"} platform
 * @property {(productIds: string[]) => Promise<StoreProduct[]>} listProducts Omits the products
 *   that are not for sale.
 * @property {(order: { productId: string, accountId: string }) => Promise<StoreResult>} buyProduct
 *   `accountId` becomes the App Store's `appAccountToken` or Google Play's `obfuscatedAccountId`.
 * @property {() => Promise<string[]>} listReceipts Those of the store account's current purchases.
 *   It runs at every launch, so it must not prompt the user.
 *
 * @typedef {{ id: string, priceMicros: number, currencyCode: string }} StoreProduct
 * @typedef {{ status: "purchased" | "pending" | "cancelled", receipt?: string }} StoreResult
 */

/** The error codes that a later submission of the same receipt would not change. */
export const REFUSAL_CODES = ["receipt_invalid", "purchase_owned_by_other_user"];

/**
 * Billing over the store and the API. A receipt grants nothing until the server has accepted it.
 *
 * @param {object} options
 * @param {StoreClient} options.storeClient
 * @param {string} options.userId
 * @param {(purchase: { platform: string, receipt: string }) => Promise<unknown>} options.submitPurchase
 * @param {() => Promise<object>} options.getEntitlements
 */
export function createBilling({ storeClient, userId, submitPurchase, getEntitlements }) {
  const submitReceipt = (receipt) => submitPurchase({ platform: storeClient.platform, receipt });

  /** Resolves with the products that the store sells, with their prices. */
  async function getProducts() {
    const storeProducts = await storeClient.listProducts(PRODUCTS.map((product) => product.id));
    return PRODUCTS.flatMap((product) => {
      const storeProduct = storeProducts.find(({ id }) => id === product.id);
      return storeProduct ? [{ ...product, ...storeProduct }] : [];
    });
  }

  /**
   * @returns {Promise<"purchased" | "pending" | "cancelled" | "unconfirmed">} `unconfirmed` if the
   *   store has charged the user and the server has not answered. `restore` submits it again.
   */
  async function purchase(productId) {
    const { status, receipt } = await storeClient.buyProduct({ productId, accountId: userId });
    if (!receipt) return status;

    try {
      await submitReceipt(receipt);
      const entitlements = await getEntitlements();
      const { entitlement } = PRODUCTS.find(({ id }) => id === productId);
      return entitlements[entitlement].active ? "purchased" : "pending";
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) throw error;
      return status === "pending" ? "pending" : "unconfirmed";
    }
  }

  /**
   * Submits every receipt of the store account, then rejects with the first failure, if any.
   *
   * @returns {Promise<"restored" | "nothingToRestore">}
   */
  async function restore() {
    const receipts = await storeClient.listReceipts();
    if (receipts.length === 0) return "nothingToRestore";

    const results = await Promise.allSettled(receipts.map(submitReceipt));
    const entitlements = await getEntitlements();
    const failure = results.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;

    const hasActivePurchase = Object.values(entitlements).some(
      ({ active, source }) => active && source === storeClient.platform,
    );
    return hasActivePurchase ? "restored" : "nothingToRestore";
  }

  return { getProducts, purchase, restore, getEntitlements };
}
