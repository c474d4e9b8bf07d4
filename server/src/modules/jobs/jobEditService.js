import { isDeepStrictEqual } from "node:util";
import { deletePassedAlarms } from "../calendar/alarmQueries.js";
import { listApplicantIds } from "./applicationQueries.js";
import { createPastStartError, parseJobInput } from "./jobInput.js";
import { updateJobFields } from "./jobQueries.js";
import { applyJobTransition, notifyApplicants } from "./jobTransitionService.js";

/** Pending applicants are notified when one of these fields changes. */
const TERM_FIELDS = [
  "feeKurus",
  "startAt",
  "durationMin",
  "city",
  "district",
  "venueName",
  "venuePoint",
];

export async function editJob(client, transition, input) {
  const { job, now } = transition;
  const fields = await parseJobInput(client, input);
  if (fields.startAt <= now) throw createPastStartError();

  await deletePassedAlarms(client, { jobId: job.id, now });
  await updateJobFields(client, { jobId: job.id, fields, now });
  await applyJobTransition(client, transition);

  if (TERM_FIELDS.some((field) => !isDeepStrictEqual(job[field], fields[field]))) {
    const userIds = await listApplicantIds(client, { job, status: "pending" });
    await notifyApplicants(client, transition, { userIds, type: "job_changed" });
  }
}
