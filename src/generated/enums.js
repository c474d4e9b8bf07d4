// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export const ABUSE_REASONS = [
  "client_details",
  "harassment",
  "false_information",
  "not_a_lawyer",
  "spam",
  "other",
];

export const ABUSE_TARGET_TYPES = ["review", "job", "user", "message"];

export const APPLICATION_STATUSES = ["pending", "accepted", "rejected", "withdrawn"];

export const ATTACHMENT_KINDS = ["document", "certificate", "hearing_record"];

export const ENTITLEMENT_NAMES = ["mapContact", "noAds", "cityAlerts"];

export const ERROR_CODES = [
  "validation_failed",
  "unauthorized",
  "forbidden",
  "profile_required",
  "account_suspended",
  "not_found",
  "method_not_allowed",
  "payload_too_large",
  "unsupported_media_type",
  "rate_limited",
  "internal_error",
  "service_unavailable",
  "invalid_code",
  "mail_unavailable",
  "idempotency_key_reused",
  "own_job",
  "job_not_open",
  "job_expired",
  "job_already_assigned",
  "job_status_conflict",
  "already_applied",
  "application_not_pending",
  "already_rated",
  "review_locked",
  "not_job_day",
  "completion_already_rejected",
  "file_too_large",
  "file_type_unsupported",
  "attachment_limit_reached",
  "note_limit_reached",
  "alarm_limit_reached",
  "alarm_duplicate",
  "alarm_in_past",
  "thread_read_only",
  "too_far_from_venue",
  "user_not_present",
  "entitlement_required",
  "receipt_invalid",
  "purchase_owned_by_other_user",
  "store_unavailable",
];

export const FEE_DIRECTIONS = ["payable", "receivable"];

export const FIELD_ERROR_CODES = [
  "required",
  "invalid",
  "too_long",
  "out_of_range",
  "not_in_future",
];

export const JOB_ACTIONS = [
  "edit",
  "apply",
  "withdraw",
  "assign",
  "cancel",
  "acknowledge",
  "check-in",
  "unassign",
  "mark-done",
  "reject-completion",
  "confirm-done",
  "rate",
];

export const JOB_RELATIONS = ["given", "taken", "applied"];

export const JOB_ROLES = ["owner", "assignee", "applicant", "other"];

export const JOB_STATUSES = ["open", "assigned", "done_claimed", "completed", "cancelled"];

export const JOB_TYPES = [
  "hearing",
  "police_statement",
  "file_review",
  "filing",
  "enforcement_office",
  "other",
];

export const NOTIFICATION_TYPES = [
  "application_received",
  "job_assigned",
  "application_rejected",
  "job_changed",
  "job_cancelled",
  "job_acknowledged",
  "assignee_arrived",
  "job_unassigned",
  "job_reopened",
  "job_marked_done",
  "completion_rejected",
  "auto_completion_due",
  "job_completed",
  "review_received",
  "job_reminder",
  "job_still_open",
  "acknowledgement_missing",
  "case_details_changed",
  "attachment_added",
  "fee_paid",
  "fee_received",
];

export const PLATFORMS = ["ios", "android"];

export const UNASSIGN_REASONS = ["unavailable", "conflict_of_interest", "no_show", "other"];

export const VENUE_KINDS = ["courthouse", "police", "bar"];
