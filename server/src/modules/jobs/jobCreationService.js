import { hash } from "node:crypto";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { enqueueCityAlerts } from "../cityAlerts/cityAlertTasks.js";
import { consumeUserLimit } from "../safety/userLimits.js";
import { lockActingUser } from "../users/userLocks.js";
import { getJobDetail } from "./jobDetail.js";
import { createPastStartError, parseJobInput } from "./jobInput.js";
import { findJobByIdempotencyKey, insertJob } from "./jobQueries.js";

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
