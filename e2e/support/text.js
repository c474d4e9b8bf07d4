const SAMPLE_TEXT = "Kahramanmaraş Bölge Adliye Mahkemesi değerlendirmesi için görevlendirme ";

/** Returns Turkish text of exactly `length` characters. */
export function buildLongText(length) {
  return "".padEnd(length - 1, SAMPLE_TEXT) + "ı";
}
