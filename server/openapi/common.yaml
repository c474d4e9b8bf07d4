parameters:
  Id: { name: id, in: path, required: true, schema: { $ref: "#/schemas/Id" } }
  Cursor:
    name: cursor
    in: query
    description: The `nextCursor` of the previous page.
    schema: { type: string, maxLength: 300 }
  Limit:
    { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
  From:
    name: from
    in: query
    description: Inclusive lower bound of `startAt`.
    schema: { $ref: "#/schemas/Timestamp" }
  To:
    name: to
    in: query
    description: Exclusive upper bound of `startAt`.
    schema: { $ref: "#/schemas/Timestamp" }
  IdempotencyKey:
    name: Idempotency-Key
    in: header
    description: A retry with the same key returns the resource of the first request.
    schema: { type: string, minLength: 1, maxLength: 100 }

responses:
  Problem:
    description: An RFC 9457 problem.
    content: { application/problem+json: { schema: { $ref: "#/schemas/Problem" } } }

schemas:
  Id: { type: string, pattern: "^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$" }
  NullableId:
    { type: string, nullable: true, pattern: "^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$" }
  Timestamp: { type: string, format: date-time }
  NullableTimestamp: { type: string, format: date-time, nullable: true }
  NextCursor: { type: string, nullable: true, description: Null on the last page. }
  City:
    {
      type: string,
      minLength: 1,
      maxLength: 40,
      description: A province name from `GET /provinces`.,
    }
  District: { type: string, minLength: 1, maxLength: 40 }
  Kurus: { type: integer, minimum: 0, maximum: 10000000 }
  Platform: { type: string, enum: [ios, android] }
  Latitude: { type: number, minimum: -90, maximum: 90 }
  Longitude: { type: number, minimum: -180, maximum: 180 }
  ErrorCode:
    type: string
    enum:
      - validation_failed
      - unauthorized
      - forbidden
      - profile_required
      - account_suspended
      - not_found
      - method_not_allowed
      - payload_too_large
      - unsupported_media_type
      - rate_limited
      - internal_error
      - service_unavailable
      - invalid_code
      - mail_unavailable
      - idempotency_key_reused
      - own_job
      - job_not_open
      - job_expired
      - job_already_assigned
      - job_status_conflict
      - already_applied
      - application_not_pending
      - already_rated
      - review_locked
      - not_job_day
      - completion_already_rejected
      - file_too_large
      - file_type_unsupported
      - attachment_limit_reached
      - note_limit_reached
      - alarm_limit_reached
      - alarm_duplicate
      - alarm_in_past
      - thread_read_only
      - too_far_from_venue
      - user_not_present
      - entitlement_required
      - receipt_invalid
      - purchase_owned_by_other_user
      - store_unavailable
  FieldError:
    type: object
    required: [field, code, message]
    properties:
      field: { type: string }
      code: { $ref: "#/schemas/FieldErrorCode" }
      message: { type: string }
  FieldErrorCode:
    type: string
    enum: [required, invalid, too_long, out_of_range, not_in_future]
  Problem:
    type: object
    required: [title, status, code, detail]
    properties:
      title: { type: string }
      status: { type: integer }
      code: { $ref: "#/schemas/ErrorCode" }
      detail: { type: string }
      errors: { type: array, items: { $ref: "#/schemas/FieldError" } }
      jobId: { $ref: "#/schemas/Id" }
      retryAfterSeconds: { type: integer }
      distanceMeters: { type: integer }
      entitlement: { $ref: "memberships.yaml#/schemas/EntitlementName" }
