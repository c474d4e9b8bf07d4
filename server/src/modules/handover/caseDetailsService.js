import { isDeepStrictEqual } from "node:util";
import { runInTransaction } from "../../db/transaction.js";
import { assertJobRole, lockJob } from "../jobs/jobDetail.js";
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
