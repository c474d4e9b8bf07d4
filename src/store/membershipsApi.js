import { createBilling } from "@/services/billing/createBilling";
import { api } from "@/store/api";
import { selectIsOnline } from "@/store/connectivitySlice";
import { selectUserId } from "@/store/sessionSlice";

/** The error code of a failure in the store client, as opposed to a response of the API. */
export const STORE_ERROR_CODE = "store_error";

async function fetchEntitlements(dispatch) {
  // A request in flight may predate a purchase, and RTK Query would return its result.
  await dispatch(api.util.getRunningQueryThunk("getEntitlements"));
  const options = { forceRefetch: true, subscribe: false };
  return dispatch(api.endpoints.getEntitlements.initiate(undefined, options)).unwrap();
}

/** Returns a `queryFn` that calls `operation` with the signed-in user's Billing. */
function createBillingQuery(operation) {
  return async (argument, { dispatch, getState, extra }) => {
    // Offline, the store could charge for a purchase that the server cannot confirm.
    if (!selectIsOnline(getState())) return { error: { code: "needs_connection" } };

    const billing = createBilling({
      storeClient: extra.storeClient,
      userId: selectUserId(getState()),
      submitPurchase: (purchase) =>
        dispatch(api.endpoints.submitPurchase.initiate(purchase, { track: false })).unwrap(),
      getEntitlements: () => fetchEntitlements(dispatch),
    });
    try {
      return { data: await operation(billing, argument) };
    } catch (error) {
      // API errors are plain objects.
      const isStoreError = error instanceof Error;
      return { error: isStoreError ? { code: STORE_ERROR_CODE, detail: error.message } : error };
    }
  };
}

export const membershipsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEntitlements: build.query({
      query: () => ({ url: "/me/entitlements" }),
      providesTags: ["Entitlement"],
    }),
    submitPurchase: build.mutation({
      query: (data) => ({ method: "POST", url: "/purchases", data }),
    }),
    getProducts: build.query({
      queryFn: createBillingQuery((billing) => billing.getProducts()),
      providesTags: ["Transient"],
      keepUnusedDataFor: 0,
    }),
    purchaseProduct: build.mutation({
      queryFn: createBillingQuery((billing, productId) => billing.purchase(productId)),
    }),
    restorePurchases: build.mutation({
      queryFn: createBillingQuery((billing) => billing.restore()),
    }),
  }),
});

export const {
  useGetEntitlementsQuery,
  useGetProductsQuery,
  usePurchaseProductMutation,
  useRestorePurchasesMutation,
} = membershipsApi;

const selectEntitlementsQuery = membershipsApi.endpoints.getEntitlements.select();

/** Whether the server's latest answer, which may be cached, grants `name` at `now`. */
export function selectHasEntitlement(state, name, now) {
  const entitlement = selectEntitlementsQuery(state).data?.[name];
  return Boolean(entitlement?.active) && new Date(entitlement.expiresAt) > now;
}
