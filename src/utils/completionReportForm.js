import { object, string } from "yup";

import { COMPLETION_REPORT_INPUT_LIMITS } from "@/generated/fieldLimits";
import { parseFee } from "@/utils/feeParser";
import { buildTextSchema } from "@/utils/textSchema";
import { combineDateAndTime, getDateKey, getTimeKey } from "@/utils/turkeyTime";

/** Returns the form values of `report`, which is null until done has been claimed. */
export function getReportFormValues(report, formatAmount) {
  return {
    summary: report?.summary ?? "",
    nextHearingDate: report?.nextHearingAt ? getDateKey(report.nextHearingAt) : "",
    nextHearingTime: report?.nextHearingAt ? getTimeKey(report.nextHearingAt) : "",
    expenses: report?.expensesKurus ? formatAmount(report.expensesKurus) : "",
  };
}

/** Converts valid form values to the body of `POST /jobs/:id/mark-done`. */
export function createReportInput({ summary, nextHearingDate, nextHearingTime, expenses }) {
  return {
    summary: summary.trim(),
    nextHearingAt: nextHearingDate
      ? combineDateAndTime(nextHearingDate, nextHearingTime).toISOString()
      : null,
    expensesKurus: parseFee(expenses) ?? 0,
  };
}

/** Every field is optional. Errors of the next hearing's date and time are on `nextHearingDate`. */
export function createReportSchema({ t, clock, formatMoney }) {
  const { summary, expensesKurus } = COMPLETION_REPORT_INPUT_LIMITS;

  return object({
    summary: buildTextSchema(summary, t),
    nextHearingDate: string()
      .test(
        "complete",
        t("handover.report.errors.nextHearingIncomplete"),
        (dateKey, { parent }) => Boolean(dateKey) === Boolean(parent.nextHearingTime),
      )
      .test(
        "future",
        t("errors.fields.not_in_future"),
        (dateKey, { parent: { nextHearingTime } }) =>
          !dateKey ||
          !nextHearingTime ||
          combineDateAndTime(dateKey, nextHearingTime) > clock.now(),
      ),
    expenses: string()
      .trim()
      .test(
        "amount",
        t("handover.report.errors.expensesInvalid"),
        (text) => !text || parseFee(text) !== null,
      )
      .test(
        "maximum",
        t("handover.report.errors.expensesTooHigh", { max: formatMoney(expensesKurus.maximum) }),
        (text = "") => (parseFee(text) ?? 0) <= expensesKurus.maximum,
      ),
  });
}
