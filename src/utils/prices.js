const MICROS_PER_HUNDREDTH = 10_000;

export function getMonthlyPrice({ priceMicros, currencyCode, termMonths }) {
  return { priceMicros: priceMicros / termMonths, currencyCode };
}

/** The saving of `product` against the one-month term among `products`, or 0 without one. */
export function getSavingPercent(product, products) {
  const monthlyProduct = products.find(({ termMonths }) => termMonths === 1);
  if (!monthlyProduct) return 0;

  const priceRatio = getMonthlyPrice(product).priceMicros / monthlyProduct.priceMicros;
  return Math.max(Math.round((1 - priceRatio) * 100), 0);
}

/** A store account outside Turkey is charged in its own currency. */
export function formatPrice({ priceMicros, currencyCode }, { formatMoney, formatAmount }) {
  const hundredths = Math.round(priceMicros / MICROS_PER_HUNDREDTH);
  return currencyCode === "TRY"
    ? formatMoney(hundredths)
    : `${formatAmount(hundredths)} ${currencyCode}`;
}
