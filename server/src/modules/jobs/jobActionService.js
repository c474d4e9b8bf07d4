import { runInTransaction } from "../../db/transaction.js";
import { assignJob, withdrawApplication } from "./applicationService.js";
import {
  acknowledgeJob,
  cancelJob,
  checkInToJob,
  markJobDone,
  rejectCompletion,
  unassignJob,
} from "./assignmentService.js";
import { getJobDetail } from "./jobDetail.js";
import { editJob } from "./jobEditService.js";
import { applyJobTransition, lockJobForAction } from "./jobTransitionService.js";

/** `apply` and `rate` are not listed: they create a resource of their own and return that. */
const ACTION_HANDLERS = {
  edit: editJob,
  withdraw: withdrawApplication,
  assign: assignJob,
  cancel: cancelJob,
  acknowledge: acknowledgeJob,
  "check-in": checkInToJob,
  unassign: unassignJob,
  "mark-done": markJobDone,
  "reject-completion": rejectCompletion,
  "confirm-done": applyJobTransition,
};

/** Checks and performs `action` in one transaction, and returns the resulting `Job`. */
export function performJobAction(pool, { jobId, userId, now, action, input }) {
  return runInTransaction(pool, async (client) => {
    const transition = await lockJobForAction(client, { jobId, userId, now, action });
    await ACTION_HANDLERS[action](client, transition, input);
    return getJobDetail(client, { jobId, userId, now });
  });
}
