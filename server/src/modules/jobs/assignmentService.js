import { createFieldError } from "../../http/apiError.js";
import { deleteJobAlarms } from "../calendar/alarmQueries.js";
import { canSeeUser } from "../safety/visibility.js";
import {
  listApplicantIds,
  markApplicationWithdrawn,
  rejectPendingApplications,
} from "./applicationQueries.js";
import {
  recordAcknowledgement,
  recordCheckIn,
  recordCompletionRejection,
  recordCompletionReport,
} from "./assignmentQueries.js";
import { applyJobTransition, notifyApplicants } from "./jobTransitionService.js";

export async function acknowledgeJob(client, transition) {
  await recordAcknowledgement(client, { jobId: transition.job.id, now: transition.now });
  await applyJobTransition(client, transition);
}

export async function checkInToJob(client, transition) {
  await recordCheckIn(client, { jobId: transition.job.id, now: transition.now });
  await applyJobTransition(client, transition);
}

/** In a second claim, a field that `input` omits keeps the value of the first report. */
export async function markJobDone(client, transition, input) {
  const { job, now } = transition;
  if (input.nextHearingAt && new Date(input.nextHearingAt) <= now) {
    throw createFieldError("nextHearingAt", "not_in_future", "must be in the future");
  }

  const report = { ...job.assignment.report, ...input };
  await recordCompletionReport(client, { jobId: job.id, report, now });
  await applyJobTransition(client, { ...transition, data: { isEarly: now < job.startAt } });
}

/** Resumes the assignment, or ends it if either party has blocked the other since the claim. */
export async function rejectCompletion(client, transition, input) {
  const { job } = transition;
  const note = input.note.trim();
  await recordCompletionRejection(client, { jobId: job.id, note });
  await applyJobTransition(client, { ...transition, note });

  if (!(await canSeeUser(client, job.ownerId, job.assigneeId))) {
    await unassignJob(client, { ...transition, action: "unassign" }, { reason: "other" });
  }
}

/** Reopens the job and, unless it has expired, tells the rejected applicants. */
export async function unassignJob(client, transition, { reason, note }) {
  const { job, now } = transition;
  await markApplicationWithdrawn(client, { jobId: job.id, applicantId: job.assigneeId });
  await deleteJobAlarms(client, { jobId: job.id, userIds: [job.assigneeId] });
  await applyJobTransition(client, {
    ...transition,
    reason,
    note: note?.trim() || null,
    data: { reason },
  });

  if (job.expiresAt > now) {
    const userIds = await listApplicantIds(client, { job, status: "rejected" });
    await notifyApplicants(client, { job, actorId: null, now }, { userIds, type: "job_reopened" });
  }
}

export async function cancelJob(client, transition) {
  const { job } = transition;
  await deleteJobAlarms(client, { jobId: job.id, userIds: [job.ownerId, job.assigneeId] });
  await applyJobTransition(client, transition);

  const userIds = await rejectPendingApplications(client, job.id);
  await notifyApplicants(client, transition, { userIds, type: "job_cancelled" });
}
