import { createNumberFormatters } from "@/utils/numberFormatters";
import { formatPrice, getSavingPercent } from "@/utils/prices";

const MONTHLY_PRODUCT = { termMonths: 1, priceMicros: 149_990_000 };

test.each([
  ["en", "TRY", "₺1,199.99"],
  ["tr", "TRY", "₺1.199,99"],
  ["tr", "EUR", "1.199,99 EUR"],
])("in %s, formats a price in %s as %s", (language, currencyCode, expectedText) => {
  const price = { priceMicros: 1_199_990_000, currencyCode };

  expect(formatPrice(price, createNumberFormatters({ language }))).toBe(expectedText);
});

test.each([
  [6, 719_990_000, 20],
  [12, 1_199_990_000, 33],
  [3, 500_000_000, 0],
])("%i months for %i micros save %i percent", (termMonths, priceMicros, expectedPercent) => {
  expect(getSavingPercent({ termMonths, priceMicros }, [MONTHLY_PRODUCT])).toBe(expectedPercent);
});

test("there is no saving if the one-month term is not for sale", () => {
  const product = { termMonths: 6, priceMicros: 719_990_000 };

  expect(getSavingPercent(product, [product])).toBe(0);
});
