import { parseFee } from "@/utils/feeParser";
import { combineDateAndTime, getDateKey, getTimeKey } from "@/utils/turkeyTime";

const DEFAULT_DURATION_MIN = 30;
const DURATION_PATTERN = /^(\d+)\s*(?:min|dk|dakika)?\.?$/i;

/** The form field that shows the errors of an API field, where their names differ. */
export const JOB_FORM_FIELD_NAMES = {
  startAt: "date",
  durationMin: "duration",
  feeKurus: "fee",
  venueId: "venueName",
  venuePoint: "venueName",
};

/** Returns the whole minutes in `text`, such as "45" or "45 dk", or null for any other text. */
export function parseDuration(text) {
  const match = DURATION_PATTERN.exec(text.trim());
  return match ? Number(match[1]) : null;
}

export function getNewJobValues(homeCity) {
  return {
    type: "hearing",
    title: "",
    city: homeCity,
    district: "",
    venueName: "",
    venueId: null,
    venuePoint: null,
    date: "",
    time: "",
    duration: String(DEFAULT_DURATION_MIN),
    fee: "",
    description: "",
  };
}

export function getEditedJobValues(job, formatAmount) {
  const { type, title, city, district, venueName, venueId, venuePoint, description } = job;
  return {
    type,
    title,
    city,
    district,
    venueName,
    venueId,
    venuePoint,
    date: getDateKey(job.startAt),
    time: getTimeKey(job.startAt),
    duration: String(job.durationMin),
    fee: formatAmount(job.feeKurus),
    description,
  };
}

/** Copies `job` for a new post. Without `nextHearingAt`, the user must pick the date. */
export function getRepeatedJobValues(job, formatAmount, nextHearingAt) {
  return nextHearingAt
    ? getEditedJobValues({ ...job, type: "hearing", startAt: nextHearingAt }, formatAmount)
    : { ...getEditedJobValues(job, formatAmount), date: "" };
}

/**
 * Converts validated form values to the request body.
 *
 * @returns {import("@/generated/api").components["schemas"]["JobInput"]}
 */
export function buildJobInput({ date, time, duration, fee, ...values }) {
  return {
    ...values,
    title: values.title.trim(),
    venueName: values.venueName.trim(),
    description: values.description.trim(),
    startAt: combineDateAndTime(date, time).toISOString(),
    durationMin: parseDuration(duration),
    feeKurus: parseFee(fee),
  };
}
