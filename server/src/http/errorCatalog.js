/** The HTTP status and developer-facing detail of each error code. Codes are stable API. */
export const ERROR_CATALOG = {
  // Any route
  validation_failed: { status: 400, detail: "The request has invalid fields; see `errors`." },
  unauthorized: { status: 401, detail: "The bearer token is missing, expired or revoked." },
  forbidden: { status: 403, detail: "The user's role does not permit this operation." },
  profile_required: { status: 403, detail: "The user has no profile; call PUT /me first." },
  account_suspended: { status: 403, detail: "An operator has suspended the user." },
  not_found: { status: 404, detail: "The resource does not exist or is not visible to the user." },
  method_not_allowed: { status: 405, detail: "The path does not support the HTTP method." },
  payload_too_large: { status: 413, detail: "The request body exceeds 100 kB." },
  unsupported_media_type: { status: 415, detail: "The Content-Type header is not supported." },
  rate_limited: { status: 429, detail: "A rate limit is exhausted; see `retryAfterSeconds`." },
  internal_error: { status: 500, detail: "The server failed to process the request." },
  service_unavailable: { status: 503, detail: "The database is unreachable." },

  // Sign-in
  invalid_code: { status: 400, detail: "`code` is wrong, expired or already used." },
  mail_unavailable: { status: 503, detail: "The SMTP server did not accept the message." },

  // Jobs and reviews
  idempotency_key_reused: {
    status: 409,
    detail: "The Idempotency-Key header already created `jobId` from a different body.",
  },
  own_job: { status: 403, detail: "The owner cannot apply to the job." },
  job_not_open: { status: 409, detail: "The job's status is not `open`." },
  job_expired: { status: 409, detail: "The job's `expiresAt` has passed." },
  job_already_assigned: { status: 409, detail: "The job is already assigned." },
  job_status_conflict: { status: 409, detail: "The job's state does not permit this action." },
  already_applied: { status: 409, detail: "The user already has a pending application." },
  application_not_pending: { status: 409, detail: "The job has no such pending application." },
  already_rated: { status: 409, detail: "The user has already reviewed the job." },
  review_locked: { status: 409, detail: "The review's `editableUntil` has passed." },

  // Handover
  not_job_day: { status: 409, detail: "Check-in is only accepted on the day of `startAt`." },
  completion_already_rejected: {
    status: 409,
    detail: "The owner has already rejected a completion in this assignment.",
  },
  file_too_large: { status: 413, detail: "`file` exceeds 10 MB." },
  file_type_unsupported: {
    status: 415,
    detail: "`file` is not the PDF, JPEG, PNG, TIFF, DOCX or UDF file that its extension names.",
  },
  attachment_limit_reached: { status: 409, detail: "The assignment already has 50 attachments." },

  // Calendar
  note_limit_reached: { status: 409, detail: "The user already has 50 notes on the job." },
  alarm_limit_reached: { status: 409, detail: "The user already has 5 alarms on the job." },
  alarm_duplicate: { status: 409, detail: "An alarm with this `minutesBefore` already exists." },
  alarm_in_past: { status: 422, detail: "`startAt` minus `minutesBefore` is not in the future." },

  // Messages
  thread_read_only: { status: 403, detail: "The other member is blocked, suspended or deleted." },

  // Map
  too_far_from_venue: { status: 422, detail: "`distanceMeters` from the venue exceeds 500." },
  user_not_present: { status: 409, detail: "`userId` has no active presence." },

  // Memberships
  entitlement_required: { status: 403, detail: "The user does not have `entitlement`." },
  receipt_invalid: { status: 422, detail: "`receipt` failed the store's validation." },
  purchase_owned_by_other_user: { status: 409, detail: "The purchase belongs to another user." },
  store_unavailable: { status: 503, detail: "The app store's API is unreachable." },
};
