import { PRODUCTS } from "@/services/billing/productCatalog";

import { PRODUCTS as SERVER_PRODUCTS } from "../../../server/src/modules/memberships/productCatalog";

test("the app sells the products that the server accepts", () => {
  expect(new Set(PRODUCTS)).toEqual(new Set(SERVER_PRODUCTS));
});
