/**
 * Returns `text` in NFC, on one line and with single spaces. It drops invisible formatting
 * characters, which text pasted from Contacts or a PDF has.
 */
export function normalizeLine(text) {
  return text
    .normalize("NFC")
    .replace(/[\p{Format}\p{Surrogate}]/gu, "")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
}
