import { removeInvisibleCharacters } from "@/utils/turkishText";

const CURRENCY_PATTERN = /^(?:₺|TL|TRY)\s*|\s*(?:₺|TL\.?|TRY|l[iİ]ra)$/gi;
/** Petitions and receipts close an amount with a dash: "2.500.-TL" or "2.500,00-TL". */
const CLOSING_DASH_PATTERN = /[.,]?-$/;
const KURUS_PATTERN = /^(.+)([.,])(\d{1,2})$/;
const LIRA_PATTERN = /^(?:\d+|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*)$/;

/**
 * Parses an amount of Turkish lira. A separator before exactly three digits groups thousands; a
 * separator before one or two final digits starts the kuruş.
 *
 * @param {string} text For example "2.500", "2,500.00", "₺1250,5" or "2 500 TL".
 * @returns {number | null} The amount in kuruş, or null if `text` is empty or ambiguous.
 */
export function parseFee(text) {
  const amountText = removeInvisibleCharacters(text)
    .trim()
    .replace(/\s+/g, " ")
    .replace(CURRENCY_PATTERN, "")
    .replace(CLOSING_DASH_PATTERN, "");
  const [, liraText = amountText, decimalSeparator, kurusText = ""] =
    KURUS_PATTERN.exec(amountText) ?? [];

  if (!LIRA_PATTERN.test(liraText)) return null;
  if (decimalSeparator && liraText.includes(decimalSeparator)) return null;

  const kurus = Number(liraText.replace(/\D/g, "") + kurusText.padEnd(2, "0"));
  return Number.isSafeInteger(kurus) ? kurus : null;
}
