import { waitFor } from "@testing-library/react-native";

import { cityAlertsApi } from "@/store/cityAlertsApi";
import { membershipsApi, selectHasEntitlement } from "@/store/membershipsApi";
import { selectNotificationPermission } from "@/store/notificationPermissionSlice";

import { throwProblem } from "../../fakeApi/responses";
import { buildEntitlements } from "../../fixtures/memberships";
import { CURRENT_USER_ID } from "../../fixtures/users";
import { TEST_NOW } from "../../support/createTestServices";
import { startTestStore } from "../../support/startTestStore";

const { getEntitlements, purchaseProduct, restorePurchases } = membershipsApi.endpoints;

const hasEntitlement = (store, name) => selectHasEntitlement(store.getState(), name, TEST_NOW);

/** Buys No ads while the server cannot validate receipts, then lets the server recover. */
async function startWithUnconfirmedPurchase() {
  const testStore = await startTestStore();
  testStore.fakeApi.setHandler("POST /purchases", () => throwProblem("store_unavailable"));
  await testStore.store.dispatch(purchaseProduct.initiate("no_ads_1m"));
  testStore.fakeApi.resetHandler("POST /purchases");
  return testStore;
}

test("names the signed-in user as the account of a purchase", async () => {
  const { store, services } = await startTestStore();
  const buyProduct = jest.spyOn(services.storeClient, "buyProduct");

  await store.dispatch(purchaseProduct.initiate("no_ads_1m"));

  expect(buyProduct).toHaveBeenCalledWith({ productId: "no_ads_1m", accountId: CURRENT_USER_ID });
});

test("grants nothing for a receipt that the server has not accepted", async () => {
  const { store } = await startWithUnconfirmedPurchase();

  expect(hasEntitlement(store, "noAds")).toBe(false);
});

test("submits an unconfirmed purchase again at the next launch", async () => {
  const { restartStore } = await startWithUnconfirmedPurchase();

  const store = await restartStore();

  await waitFor(() => expect(hasEntitlement(store, "noAds")).toBe(true));
});

test("submits an unconfirmed purchase again on reconnection", async () => {
  const { store, setOnline } = await startWithUnconfirmedPurchase();
  await setOnline(false);

  await setOnline(true);

  await waitFor(() => expect(hasEntitlement(store, "noAds")).toBe(true));
});

test("does not take a response that predates the purchase for its result", async () => {
  const { store, fakeApi } = await startTestStore();
  let resolveEarlierRequest;
  fakeApi.setHandler("GET /me/entitlements", () => {
    fakeApi.resetHandler("GET /me/entitlements");
    return new Promise((resolve) => (resolveEarlierRequest = resolve));
  });
  store.dispatch(getEntitlements.initiate());

  const purchase = store.dispatch(purchaseProduct.initiate("no_ads_1m"));
  await waitFor(() => expect(fakeApi.state.entitlements.noAds.active).toBe(true));
  resolveEarlierRequest(buildEntitlements());

  expect(await purchase).toEqual({ data: "purchased" });
});

test("restores the valid receipts when another one is refused", async () => {
  const { store, services } = await startWithUnconfirmedPurchase();
  const receipts = await services.storeClient.listReceipts();
  jest.spyOn(services.storeClient, "listReceipts").mockResolvedValue(["invalid", ...receipts]);

  const { error } = await store.dispatch(restorePurchases.initiate());

  expect(error.code).toBe("receipt_invalid");
  expect(hasEntitlement(store, "noAds")).toBe(true);
});

test("refetches the entitlements when the server answers entitlement_required", async () => {
  const { store, fakeApi } = await startTestStore({
    state: { entitlements: buildEntitlements(["cityAlerts"]) },
  });
  await store.dispatch(getEntitlements.initiate());
  fakeApi.state.entitlements = buildEntitlements();

  await store.dispatch(cityAlertsApi.endpoints.listCityFeed.initiate());

  await waitFor(() => expect(hasEntitlement(store, "cityAlerts")).toBe(false));
});

test("asks for the notification permission when City alerts starts", async () => {
  const { store } = await startTestStore();

  await store.dispatch(purchaseProduct.initiate("city_alerts_1m"));

  await waitFor(() => expect(selectNotificationPermission(store.getState())).toBe("granted"));
});
