import { Platform } from "react-native";

import { PRODUCTS } from "@/services/billing/productCatalog";

const RECEIPTS_STORAGE_KEY = "dev.storeReceipts";
const SLOW_RESPONSE_MS = 4000;
const MICROS_PER_KURUS = 10_000;
const PRICES_KURUS = {
  mapContact: { 1: 14999, 3: 39999, 6: 71999, 12: 119999 },
  cityAlerts: { 1: 9999, 3: 26999, 6: 47999, 12: 79999 },
  noAds: { 1: 4999, 3: 13499, 6: 23999, 12: 39999 },
};

/**
 * A store with fixed prices that grants at once. Only the development server accepts its receipts.
 *
 * `updateSettings` takes `isSlow` and `outcome`: purchased, pending (approved in time for the next
 * restore), cancelled, failed (buying rejects) or unavailable (every call rejects).
 */
export function createFakeStoreClient({ storage, clock }) {
  let settings = { outcome: "purchased", isSlow: false };

  async function connect() {
    if (settings.isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (settings.outcome === "unavailable") {
      throw new Error('The fake store\'s outcome setting is "unavailable".');
    }
  }

  async function readReceipts() {
    return JSON.parse((await storage.getItem(RECEIPTS_STORAGE_KEY)) ?? "[]");
  }

  return {
    platform: Platform.OS === "android" ? "android" : "ios",

    async listProducts(productIds) {
      await connect();
      return PRODUCTS.filter(({ id }) => productIds.includes(id)).map((product) => ({
        id: product.id,
        priceMicros: PRICES_KURUS[product.entitlement][product.termMonths] * MICROS_PER_KURUS,
        currencyCode: "TRY",
      }));
    },

    async buyProduct({ productId, accountId }) {
      await connect();
      if (settings.outcome === "failed") {
        throw new Error('The fake store\'s outcome setting is "failed".');
      }
      if (settings.outcome === "cancelled") return { status: "cancelled" };

      const receipt = `fake:${productId}:${accountId}:${clock.now().getTime()}`;
      const receipts = [...(await readReceipts()), receipt];
      await storage.setItem(RECEIPTS_STORAGE_KEY, JSON.stringify(receipts));
      return settings.outcome === "pending"
        ? { status: "pending" }
        : { status: "purchased", receipt };
    },

    async listReceipts() {
      await connect();
      return readReceipts();
    },

    clearReceipts: () => storage.removeItem(RECEIPTS_STORAGE_KEY),
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
