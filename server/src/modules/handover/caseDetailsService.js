import { isDeepStrictEqual } from "node:util";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { recordCertificateFiling } from "../jobs/assignmentQueries.js";
import { assertJobRole, getJobDetail, lockJob } from "../jobs/jobDetail.js";
import { enqueueJobChange } from "../jobs/jobRealtime.js";
import { notifyUsers } from "../notifications/notificationService.js";
import { getCaseDetails, upsertCaseDetails } from "./caseDetailsQueries.js";

/** Replaces the case details, and tells the assignee if they changed before the job was done. */
export function saveCaseDetails(pool, target, input) {
  const { jobId, userId, now } = target;
  return runInTransaction(pool, async (client) => {
    const job = await lockJob(client, target);
    assertJobRole(job, ["owner"]);

    const previousDetails = await getCaseDetails(client, jobId);
    const caseDetails = await upsertCaseDetails(client, { jobId, input, now });
    const hasChanged = !isDeepStrictEqual({ ...previousDetails, updatedAt: now }, caseDetails);
    if (hasChanged && job.status === "assigned") {
      const notification = { userIds: [job.assigneeId], type: "case_details_changed" };
      await notifyUsers(client, { ...notification, jobId, actorId: userId, now });
    }
    await enqueueJobChange(client, jobId);
    return caseDetails;
  });
}

/** Records whether the authorisation certificate is filed on UYAP, and returns the job. */
export function saveCertificateFiling(pool, target, { isFiled }) {
  const { jobId, now } = target;
  return runInTransaction(pool, async (client) => {
    const job = await lockJob(client, target);
    assertJobRole(job, ["owner"]);
    if (!job.assigneeId) throw new ApiError("job_status_conflict");

    await recordCertificateFiling(client, { jobId, filedAt: isFiled ? now : null });
    await enqueueJobChange(client, jobId);
    return getJobDetail(client, target);
  });
}
