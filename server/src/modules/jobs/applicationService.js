import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { consumeUserLimit } from "../safety/userLimits.js";
import {
  acceptApplication,
  markApplicationWithdrawn,
  rejectPendingApplications,
  upsertApplication,
} from "./applicationQueries.js";
import { insertAssignment } from "./assignmentQueries.js";
import { applyJobTransition, lockJobForAction, notifyApplicants } from "./jobTransitionService.js";

/** Creates or revives the application of `userId`, and returns it. */
export async function applyToJob(dependencies, { jobId, userId, now }, { message = "" }) {
  await consumeUserLimit(dependencies, { userId, action: "apply" });

  return runInTransaction(dependencies.pool, async (client) => {
    const transition = await lockJobForAction(client, { jobId, userId, action: "apply", now });
    await applyJobTransition(client, transition);
    return upsertApplication(client, { jobId, applicantId: userId, message: message.trim(), now });
  });
}

export async function withdrawApplication(client, transition) {
  const { job, actorId } = transition;
  await markApplicationWithdrawn(client, { jobId: job.id, applicantId: actorId });
  await applyJobTransition(client, transition);
}

/**
 * Assigns the job to the applicant of `applicationId` and rejects the other pending applications.
 *
 * @throws {ApiError} `application_not_pending` if the job has no such pending application.
 */
export async function assignJob(client, transition, { applicationId }) {
  const { job, now } = transition;
  const application = await acceptApplication(client, { job, applicationId });
  if (!application) throw new ApiError("application_not_pending");

  const assigneeId = application.applicantId;
  const assignment = await insertAssignment(client, { job, assigneeId, now });
  await applyJobTransition(client, { ...transition, job: { ...job, assigneeId, assignment } });

  const userIds = await rejectPendingApplications(client, job.id);
  await notifyApplicants(client, transition, { userIds, type: "application_rejected" });
}
