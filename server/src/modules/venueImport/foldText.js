/** Reduces `text` to lower-case words without diacritics: "ADLİYE  (Ek)" becomes "adliye ek". */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .replaceAll("ı", "i")
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]+/gu, " ")
    .trim();
}
