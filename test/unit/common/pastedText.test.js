import { parseFee } from "@/utils/feeParser";
import { findSensitiveText } from "@/utils/sensitiveText";

test.each(["\u202A2.500 TL\u202C", "\u200E₺2.500"])(
  "parses the fee %j, which has invisible characters",
  (text) => {
    expect(parseFee(text)).toBe(250_000);
  },
);

test.each([
  ["+90\u00A0532\u00A0000\u00A000\u00A001", "phone"],
  ["(532)\u00A0000\u20110001", "phone"],
  ["TR33\u00A00006\u00A01005\u00A01978\u00A06457\u00A08413\u00A026", "iban"],
  ["100\u202F000\u202F001\u202F46", "nationalId"],
  ["2026/\u200B418 E.", "fileNumber"],
])("finds in %j, which has typographic separators, a %s", (text, expectedKind) => {
  expect(findSensitiveText(text)).toEqual([expectedKind]);
});
