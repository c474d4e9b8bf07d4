import { hash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError, createFieldError } from "../../http/apiError.js";
import { deletePassedAlarms } from "../calendar/alarmQueries.js";
import { enqueueCityAlerts } from "../cityAlerts/cityAlertTasks.js";
import { assertCity, assertDistrict } from "../provinces/provinces.js";
import { consumeUserLimit } from "../safety/userLimits.js";
import { lockActingUser } from "../users/userLocks.js";
import { listApplicantIds } from "./applicationQueries.js";
import { getJobDetail } from "./jobDetail.js";
import {
  findJobByIdempotencyKey,
  findVenuePoint,
  insertJob,
  updateJobFields,
} from "./jobQueries.js";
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

function createPastStartError() {
  return createFieldError("startAt", "not_in_future", "must be in the future");
}

/** Checks the city, district and venue of a `JobInput`, and normalizes it. */
async function parseJobInput(database, input) {
  const { type, city, district, venueId = null, durationMin, feeKurus } = input;
  assertCity("city", city);
  assertDistrict("district", city, district);

  const linkedVenuePoint = venueId && (await findVenuePoint(database, venueId));
  if (venueId && !linkedVenuePoint) {
    throw createFieldError("venueId", "invalid", "must be the id of a venue");
  }

  return {
    type,
    title: input.title.trim(),
    description: input.description?.trim() ?? "",
    city,
    district,
    venueName: input.venueName.trim(),
    venueId,
    venuePoint: input.venuePoint ?? linkedVenuePoint,
    startAt: new Date(input.startAt),
    durationMin,
    feeKurus,
  };
}

/**
 * Posts a job. A repeated `idempotencyKey` returns the job of the first request.
 *
 * @throws {ApiError} `idempotency_key_reused` if that request had a different `input`.
 */
export async function createJob(dependencies, { ownerId, input, idempotencyKey }) {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const fields = await parseJobInput(pool, input);
  // A retry can arrive after the `startAt` of the job that its first attempt created.
  if (
    fields.startAt <= now &&
    !(await findJobByIdempotencyKey(pool, { ownerId, idempotencyKey }))
  ) {
    throw createPastStartError();
  }

  const requestHash = hash("sha256", JSON.stringify(fields), "buffer");
  await consumeUserLimit(dependencies, { userId: ownerId, action: "postJob" });

  const jobId = await runInTransaction(pool, async (client) => {
    await lockActingUser(client, ownerId);
    const job = await insertJob(client, { ownerId, fields, idempotencyKey, requestHash, now });
    if (job) {
      await enqueueCityAlerts(client, job.id);
      return job.id;
    }

    const existingJob = await findJobByIdempotencyKey(client, { ownerId, idempotencyKey });
    if (!existingJob.requestHash.equals(requestHash)) {
      throw new ApiError("idempotency_key_reused", { jobId: existingJob.id });
    }
    return existingJob.id;
  });
  return getJobDetail(pool, { jobId, userId: ownerId, now });
}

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
