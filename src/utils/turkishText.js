const COLLATION_ORDER = " 0123456789abcçdefgğhıijklmnoöpqrsştuüvwxyz";
const CIRCUMFLEX_BASE_LETTERS = { â: "a", î: "i", û: "u" };

function toTurkishLowerCase(text) {
  return text.replace(/İ/g, "i").replace(/I/g, "ı").toLowerCase();
}

function toTurkishUpperCase(text) {
  return text.replace(/i/g, "İ").toUpperCase();
}

function getCollationRanks(text) {
  return Array.from(toTurkishLowerCase(text.normalize("NFC")), (character) => {
    const index = COLLATION_ORDER.indexOf(CIRCUMFLEX_BASE_LETTERS[character] ?? character);
    return index === -1 ? COLLATION_ORDER.length + character.codePointAt(0) : index;
  });
}

/** Case-insensitive comparator for the Turkish alphabet, independent of the engine's locale data. */
export function compareTurkish(leftText, rightText) {
  const leftRanks = getCollationRanks(leftText);
  const rightRanks = getCollationRanks(rightText);
  const commonLength = Math.min(leftRanks.length, rightRanks.length);
  for (let index = 0; index < commonLength; index += 1) {
    if (leftRanks[index] !== rightRanks[index]) return leftRanks[index] - rightRanks[index];
  }
  return leftRanks.length - rightRanks.length;
}

/** Reduces `text` to lower-case ASCII words: "Çağlayan, İZMİR" becomes "caglayan izmir". */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ı/g, "i")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** Returns whether every word of `query` is a prefix of a word of `text`, after folding both. */
export function matchesSearch(text, query) {
  const words = foldText(text).split(" ");
  const prefixes = foldText(query).split(" ");
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns the upper-case initials of the first and last word of `fullName`. */
export function getInitials(fullName) {
  const words = fullName.normalize("NFC").split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return toTurkishUpperCase(outerWords.map((word) => Array.from(word)[0]).join(""));
}

/** Counts Unicode code points, which is how the API measures `maxLength`. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Drops the invisible format characters that text pasted from Contacts, mail or a PDF has. */
export function removeInvisibleCharacters(text) {
  return text.replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, "");
}
