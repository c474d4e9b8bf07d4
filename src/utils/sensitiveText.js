import { removeInvisibleCharacters } from "@/utils/turkishText";

const IBAN_PATTERN = /TR(?:[ -]?\d){24}/gi;
const ELEVEN_DIGITS_PATTERN = /(?<!\d)[1-9]\d{2} ?\d{3} ?\d{3} ?\d{2}(?!\d)/g;
const PHONE_PATTERN =
  /(?<![\d/])(?:\+?90|0)?[ (]{0,2}[2-5]\d{2}[ ).-]{0,2}\d{3}[ .-]?\d{2}[ .-]?\d{2}(?!\d)/;
/** A year and a sequence number, as in "2026/418 E.", that are not part of a date or a time. */
const FILE_NUMBER_PATTERN = /(?<!\d[./-]?)(?:19|20)\d{2} ?\/ ?\d{1,7}(?!\d|[/:.]\d)/;

/** Contacts, banking apps and PDFs group digits with no-break spaces and typographic hyphens. */
function normalizeSeparators(text) {
  return removeInvisibleCharacters(text)
    .replace(/[\u00A0\u2000-\u200A\u202F]/g, " ")
    .replace(/[\u2010-\u2013]/g, "-");
}

/** Verifies the two check digits of a Turkish national identity number (T.C. kimlik no). */
function hasNationalIdChecksum(candidate) {
  const digits = Array.from(candidate.replace(/ /g, ""), Number);
  const sumDigits = (indexes) => indexes.reduce((sum, index) => sum + digits[index], 0);
  const oddSum = sumDigits([0, 2, 4, 6, 8]);
  const evenSum = sumDigits([1, 3, 5, 7]);
  return (
    (oddSum * 7 + evenSum * 9) % 10 === digits[9] &&
    (oddSum + evenSum + digits[9]) % 10 === digits[10]
  );
}

/**
 * Returns the kinds of private data that `text` appears to contain.
 *
 * @returns {("nationalId" | "fileNumber" | "phone" | "iban")[]}
 */
export function findSensitiveText(text) {
  const plainText = normalizeSeparators(text);
  // The digits of an IBAN would also match the other patterns.
  const textWithoutIbans = plainText.replace(IBAN_PATTERN, "\n");
  const elevenDigitNumbers = textWithoutIbans.match(ELEVEN_DIGITS_PATTERN) ?? [];
  const findings = {
    nationalId: elevenDigitNumbers.some(hasNationalIdChecksum),
    fileNumber: FILE_NUMBER_PATTERN.test(textWithoutIbans),
    phone: PHONE_PATTERN.test(textWithoutIbans),
    iban: textWithoutIbans !== plainText,
  };
  return Object.keys(findings).filter((kind) => findings[kind]);
}
