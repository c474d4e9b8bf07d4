import { assert, constantFrom, integer, property } from "fast-check";

import { parseFee } from "@/utils/feeParser";
import { createNumberFormatters } from "@/utils/numberFormatters";

const PROPERTY_OPTIONS = { seed: 1136, numRuns: 2000 };

test.each([
  "2500",
  "2.500",
  "2,500",
  "2 500",
  "2\u00a0500",
  "2.500,00",
  "2,500.00",
  "₺2.500",
  "2500 TL",
  "2500tl",
  " 2500 ₺ ",
  "2500 lira",
  "2500 LİRA",
  "2.500.-TL",
  "2.500,00-TL",
  "2.500,- TL",
])("parses %j as 250000 kuruş", (text) => {
  expect(parseFee(text)).toBe(250_000);
});

test.each(["1.250,50", "1250,5", "1250.50", "1 250,5"])("parses %j as 125050 kuruş", (text) => {
  expect(parseFee(text)).toBe(125_050);
});

test.each([
  ["0", 0],
  ["0,07", 7],
  ["19.99", 1999],
  ["1.000.000", 100_000_000],
])("parses %j as %i kuruş without rounding", (text, expected) => {
  expect(parseFee(text)).toBe(expected);
});

test.each([
  "",
  " ",
  "TL",
  "2bin",
  "1500-2000",
  "-5",
  "1e3",
  "0.500",
  "25.00.0",
  "2.500.00",
  "2,5000",
  "1.000,000",
  "12 34",
  "9".repeat(30),
])("returns null for %j", (text) => {
  expect(parseFee(text)).toBeNull();
});

test("parses every formatted amount back to the same kuruş", () => {
  const roundTrip = property(
    integer({ min: 0, max: 10_000_000 }),
    constantFrom("en", "tr"),
    constantFrom("formatAmount", "formatMoney"),
    (amountKurus, language, formatterName) => {
      const text = createNumberFormatters({ language })[formatterName](amountKurus);

      expect(parseFee(text)).toBe(amountKurus);
    },
  );

  assert(roundTrip, PROPERTY_OPTIONS);
});
