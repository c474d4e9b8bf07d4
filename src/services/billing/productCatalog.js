const PRODUCT_ID_PREFIXES = {
  mapContact: "map_contact",
  cityAlerts: "city_alerts",
  noAds: "no_ads",
};

/** In display order. */
export const ENTITLEMENT_NAMES = Object.keys(PRODUCT_ID_PREFIXES);
export const TERM_MONTHS = [1, 3, 6, 12];

/** The subscriptions that the app asks the store for. The server has the same ids. */
export const PRODUCTS = Object.entries(PRODUCT_ID_PREFIXES).flatMap(([entitlement, prefix]) =>
  TERM_MONTHS.map((termMonths) => ({ id: `${prefix}_${termMonths}m`, entitlement, termMonths })),
);
