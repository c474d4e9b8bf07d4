import { Platform } from "react-native";

function rejectAsUnavailable() {
  return Promise.reject(new Error("This build has no native store client."));
}

/**
 * The store client of a build without a native billing module.
 *
 * @type {import("@/services/billing/createBilling").StoreClient}
 */
export const unavailableStoreClient = {
  platform: Platform.OS,
  listProducts: rejectAsUnavailable,
  buyProduct: rejectAsUnavailable,
  listReceipts: rejectAsUnavailable,
};
