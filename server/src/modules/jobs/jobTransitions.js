import { isSameTurkeyDay } from "../../utils/turkeyTime.js";

const checkNotExpired = (job) => (job.isExpired ? "job_expired" : null);

function checkCanRate({ myReview, owner, assignment }) {
  if (myReview) return "already_rated";
  // A deleted user has no profile that could show the review.
  return owner.deleted || assignment.assignee.deleted ? "job_status_conflict" : null;
}

/**
 * The job lifecycle. A user in one of `roles` may perform an action on a job whose status is in
 * `from`, unless `check` returns an error code. An action without `to` leaves the status unchanged.
 * `roleErrors` replaces `forbidden` for the roles that it names.
 */
export const JOB_TRANSITIONS = {
  edit: { roles: ["owner"], from: ["open"] },
  apply: {
    roles: ["other"],
    roleErrors: { owner: "own_job", applicant: "already_applied", assignee: "job_not_open" },
    from: ["open"],
    check: checkNotExpired,
  },
  withdraw: {
    roles: ["applicant"],
    roleErrors: { other: "application_not_pending", assignee: "application_not_pending" },
    from: ["open"],
  },
  assign: { roles: ["owner"], from: ["open"], to: "assigned", check: checkNotExpired },
  cancel: { roles: ["owner"], from: ["open", "assigned"], to: "cancelled" },
  acknowledge: {
    roles: ["assignee"],
    from: ["assigned"],
    check: (job) => (job.assignment.acknowledgedAt ? "job_status_conflict" : null),
  },
  "check-in": {
    roles: ["assignee"],
    from: ["assigned"],
    check: (job, now) => {
      if (job.assignment.checkedInAt) return "job_status_conflict";
      return isSameTurkeyDay(job.startAt, now) ? null : "not_job_day";
    },
  },
  unassign: { roles: ["owner", "assignee"], from: ["assigned"], to: "open" },
  "mark-done": { roles: ["assignee"], from: ["assigned"], to: "done_claimed" },
  "reject-completion": {
    roles: ["owner"],
    from: ["done_claimed"],
    to: "assigned",
    check: (job) => (job.assignment.completionRejectionNote ? "completion_already_rejected" : null),
  },
  "confirm-done": { roles: ["owner"], from: ["done_claimed"], to: "completed" },
  rate: { roles: ["owner", "assignee"], from: ["completed"], check: checkCanRate },
};

function getStatusError(job, action) {
  if (action === "assign" && job.assigneeId) return "job_already_assigned";

  const requiresOpenJob = JOB_TRANSITIONS[action].from.every((status) => status === "open");
  return requiresOpenJob ? "job_not_open" : "job_status_conflict";
}

/**
 * Returns the error code that refuses `action`, or null if it is allowed.
 *
 * @param {object} job A `Job` of the API, as the acting user sees it.
 * @param {keyof JOB_TRANSITIONS} action
 * @param {Date} now
 */
export function findActionError(job, action, now) {
  const { roles, roleErrors, from, check } = JOB_TRANSITIONS[action];
  if (!roles.includes(job.role)) return roleErrors?.[job.role] ?? "forbidden";
  if (!from.includes(job.status)) return getStatusError(job, action);
  return check?.(job, now) ?? null;
}

export function listAllowedActions(job, now) {
  return Object.keys(JOB_TRANSITIONS).filter((action) => !findActionError(job, action, now));
}
