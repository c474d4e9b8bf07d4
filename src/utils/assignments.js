import { hasActiveAssignment } from "@/utils/jobStatus";
import { addDaysToKey, combineDateAndTime, getDateKey } from "@/utils/turkeyTime";
import { isDeletedUser } from "@/utils/userFormatters";

const ACKNOWLEDGEMENT_DUE_TIME = "18:00";

/** Whether the user may read the case details and attachments of `job`. */
export function canReadPrivateData(job) {
  return job.role === "owner" || hasActiveAssignment(job);
}

/** Whether the user held `job` until it was unassigned or cancelled. */
export function isFormerAssignee(job) {
  return job.assignment !== undefined && !canReadPrivateData(job);
}

/** Whether the user may write the case details and the certificate of `job`. */
export function canEditHandover({ role, status }) {
  return role === "owner" && status !== "completed" && status !== "cancelled";
}

/** Whether the user may ask the owner for the case details or the certificate of `job`. */
export function canRequestHandover({ role, status, owner }) {
  return role === "assignee" && status !== "completed" && !isDeletedUser(owner);
}

/** Whether the assignee has claimed done at or after the job's start. */
export function hasAttended(assignment) {
  return Boolean(assignment?.report) && !assignment.report.isEarly;
}

/** Returns the other party to the assignment of `job`. */
export function getCounterpart(job) {
  return job.role === "owner" ? job.assignment.assignee : job.owner;
}

/** Whether `now` has reached the evening before `job` starts. */
export function isAcknowledgementDue(job, now) {
  const previousDayKey = addDaysToKey(getDateKey(job.startAt), -1);
  return now >= combineDateAndTime(previousDayKey, ACKNOWLEDGEMENT_DUE_TIME);
}

export function hasCaseDetails({ court, fileNumber, representedSide, instructions }) {
  return Boolean(court || fileNumber || representedSide || instructions);
}
