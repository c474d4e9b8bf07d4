const IBAN_PATTERN = /TR(?:[ -]?\d){24}/gi;
const ELEVEN_DIGITS_PATTERN = /(?<!\d)[1-9]\d{2} ?\d{3} ?\d{3} ?\d{2}(?!\d)/g;
const PHONE_PATTERN =
  /(?<![\d/])(?:\+?90|0)?[ (]{0,2}[2-5]\d{2}[ ).-]{0,2}\d{3}[ .-]?\d{2}[ .-]?\d{2}(?!\d)/;
/** A year and a sequence number, as in "2026/418 E.", that are not part of a date or a time. */
const FILE_NUMBER_PATTERN = /(?<!\d[./-]?)(?:19|20)\d{2} ?\/ ?\d{1,7}(?!\d|[/:.]\d)/;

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
  // The digits of an IBAN would also match the other patterns.
  const textWithoutIbans = text.replace(IBAN_PATTERN, "\n");
  const elevenDigitNumbers = textWithoutIbans.match(ELEVEN_DIGITS_PATTERN) ?? [];
  const findings = {
    nationalId: elevenDigitNumbers.some(hasNationalIdChecksum),
    fileNumber: FILE_NUMBER_PATTERN.test(textWithoutIbans),
    phone: PHONE_PATTERN.test(textWithoutIbans),
    iban: textWithoutIbans !== text,
  };
  return Object.keys(findings).filter((kind) => findings[kind]);
}
