import { format } from "date-fns/format";
import { unparse } from "papaparse";

import { getFeeTotal } from "@/utils/fees";
import { toTurkeyTime } from "@/utils/turkeyTime";
import { createUserFormatters } from "@/utils/userFormatters";

/** Without it, Excel decodes the file in the system code page and garbles Turkish letters. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^(?:\s*[=+\-@]|[\t\r])/;

function formatCsvDate(instant) {
  return instant ? format(toTurkeyTime(instant), "dd.MM.yyyy") : "";
}

function formatCsvAmount(amountKurus) {
  const digits = String(amountKurus).padStart(3, "0");
  return `${digits.slice(0, -2)},${digits.slice(-2)}`;
}

/**
 * Returns `fees` as CSV for Excel with Turkish regional settings: semicolons, decimal commas and
 * day-first dates. Only the headings and labels follow the language of `t`.
 *
 * @param {import("@/utils/fees").Fee[]} fees
 */
export function createFeeCsv(fees, t) {
  const { formatUserName } = createUserFormatters({ t });
  const columns = {
    claimedAt: (fee) => formatCsvDate(fee.claimedAt),
    direction: (fee) => t(`handover.fees.directions.${fee.direction}`),
    counterpart: (fee) => formatUserName(fee.counterpart),
    title: (fee) => fee.job.title,
    type: (fee) => t(`common.jobTypes.${fee.job.type}`),
    venue: (fee) => fee.job.venueName,
    city: (fee) => fee.job.city,
    startAt: (fee) => formatCsvDate(fee.job.startAt),
    fee: (fee) => formatCsvAmount(fee.feeKurus),
    expenses: (fee) => formatCsvAmount(fee.expensesKurus),
    total: (fee) => formatCsvAmount(getFeeTotal(fee)),
    paidAt: (fee) => formatCsvDate(fee.paidAt),
    receivedAt: (fee) => formatCsvDate(fee.receivedAt),
  };
  const headings = Object.keys(columns).map((name) => t(`handover.fees.columns.${name}`));
  const rows = fees.map((fee) => Object.values(columns).map((getCell) => getCell(fee)));

  return (
    BYTE_ORDER_MARK +
    unparse([headings, ...rows], { delimiter: ";", quotes: true, escapeFormulae: FORMULA_PATTERN })
  );
}
