import { object, string } from "yup";

import { JOB_INPUT_LIMITS } from "@/generated/fieldLimits";
import { parseFee } from "@/utils/feeParser";
import { parseDuration } from "@/utils/jobFormValues";
import { buildTextSchema } from "@/utils/textSchema";
import { combineDateAndTime } from "@/utils/turkeyTime";

const { title, description, venueName, durationMin, feeKurus } = JOB_INPUT_LIMITS;

function isValidDuration(text = "") {
  const minutes = parseDuration(text);
  return minutes !== null && minutes >= durationMin.minimum && minutes <= durationMin.maximum;
}

/** Builds the schema of the job form, whose start must be after `now`. */
export function buildJobFormSchema({ t, formatMoney, now }) {
  return object({
    title: buildTextSchema(title, t).required(t("jobs.form.errors.titleRequired")),
    city: string().required(t("jobs.form.errors.cityRequired")),
    district: string().required(t("jobs.form.errors.districtRequired")),
    venueName: buildTextSchema(venueName, t).required(t("jobs.form.errors.venueRequired")),
    date: string()
      .required(t("jobs.form.errors.dateRequired"))
      .test(
        "inFuture",
        t("errors.fields.not_in_future"),
        (date, { parent }) => !date || !parent.time || combineDateAndTime(date, parent.time) > now,
      ),
    time: string().required(t("jobs.form.errors.timeRequired")),
    duration: string().test(
      "inRange",
      t("jobs.form.errors.durationInvalid", { min: durationMin.minimum, max: durationMin.maximum }),
      isValidDuration,
    ),
    fee: string()
      .trim()
      .required(t("jobs.form.errors.feeRequired"))
      .test(
        "isAmount",
        t("jobs.form.errors.feeInvalid"),
        (text) => !text || parseFee(text) !== null,
      )
      .test(
        "maximum",
        t("jobs.form.errors.feeTooHigh", { max: formatMoney(feeKurus.maximum) }),
        (text = "") => (parseFee(text) ?? 0) <= feeKurus.maximum,
      ),
    description: buildTextSchema(description, t),
  });
}
