const PRODUCT_ID_PREFIXES = {
  mapContact: "map_contact",
  noAds: "no_ads",
  cityAlerts: "city_alerts",
};
const TERM_MONTHS = [1, 3, 6, 12];

export const ENTITLEMENT_NAMES = Object.keys(PRODUCT_ID_PREFIXES);

/** The twelve subscriptions, with the product ids that both stores use, such as `no_ads_6m`. */
export const PRODUCTS = ENTITLEMENT_NAMES.flatMap((entitlement) =>
  TERM_MONTHS.map((termMonths) => ({
    id: `${PRODUCT_ID_PREFIXES[entitlement]}_${termMonths}m`,
    entitlement,
    termMonths,
  })),
);

export function findProduct(productId) {
  return PRODUCTS.find((product) => product.id === productId);
}
