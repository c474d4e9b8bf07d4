const SEPARATORS = {
  en: { group: ",", decimal: "." },
  tr: { group: ".", decimal: "," },
};
const KURUS_PER_LIRA = 100;
const METERS_PER_KILOMETER = 1000;
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function createNumberFormatters({ language }) {
  const { group, decimal } = SEPARATORS[language];
  const groupThousands = (integer) => String(integer).replace(/\B(?=(\d{3})+$)/g, group);

  /** Rounds half up. `toFixed` would round 4.35 down, because its binary value is 4.3499…. */
  function formatOneDecimal(value) {
    const tenths = Math.round(value * 10);
    return `${groupThousands(Math.floor(tenths / 10))}${decimal}${tenths % 10}`;
  }

  /** Formats a non-negative amount without a currency sign, omitting zero kuruş. */
  function formatAmount(amountKurus) {
    const lira = groupThousands(Math.floor(amountKurus / KURUS_PER_LIRA));
    const kurus = amountKurus % KURUS_PER_LIRA;
    return kurus === 0 ? lira : `${lira}${decimal}${String(kurus).padStart(2, "0")}`;
  }

  function formatDistance(meters) {
    return Math.round(meters) < METERS_PER_KILOMETER
      ? `${Math.round(meters)}\u00a0m`
      : `${formatOneDecimal(meters / METERS_PER_KILOMETER)}\u00a0km`;
  }

  function formatFileSize(byteCount) {
    return byteCount < BYTES_PER_MEGABYTE
      ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
      : `${formatOneDecimal(byteCount / BYTES_PER_MEGABYTE)} MB`;
  }

  return {
    formatAmount,
    formatMoney: (amountKurus) => `₺${formatAmount(amountKurus)}`,
    formatRating: formatOneDecimal,
    formatDistance,
    formatFileSize,
  };
}
