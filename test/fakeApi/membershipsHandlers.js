import { addMonths } from "date-fns/addMonths";

import { PRODUCTS } from "@/services/billing/productCatalog";

import { buildCityFollows, buildEntitlements } from "../fixtures/memberships";
import { createPage, throwProblem } from "./responses";

export const createInitialState = () => ({
  entitlements: buildEntitlements(),
  cityFollows: buildCityFollows(),
  cityFeed: [],
});

export const handlers = {
  "GET /me/entitlements": ({ state }) => state.entitlements,

  "POST /purchases": ({ state, body }) => {
    const [, productId, , purchasedAt] = body.receipt.split(":");
    const product = PRODUCTS.find(({ id }) => id === productId) ?? throwProblem("receipt_invalid");
    const expiresAt = addMonths(Number(purchasedAt), product.termMonths).toISOString();
    state.entitlements = {
      ...state.entitlements,
      [product.entitlement]: { active: true, expiresAt, source: body.platform },
    };
    return state.entitlements;
  },

  "GET /me/city-follows": ({ state }) => state.cityFollows,

  "PUT /me/city-follows": ({ state, body }) => {
    state.cityFollows = body;
    return state.cityFollows;
  },

  "GET /me/city-feed": ({ state, query }) =>
    state.entitlements.cityAlerts.active
      ? createPage(state.cityFeed, query)
      : throwProblem("entitlement_required", { entitlement: "cityAlerts" }),
};
