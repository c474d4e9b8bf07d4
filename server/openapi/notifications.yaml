paths:
  myNotifications:
    get:
      operationId: listNotifications
      summary: Lists job notifications, newest first.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/NotificationPage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myNotificationsRead:
    post:
      operationId: markNotificationsRead
      summary: Marks the notifications of `jobId` as read, or all of them without it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/NotificationReadInput" } } }
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

  myUnreadCounts:
    get:
      operationId: getUnreadCounts
      summary: Returns the counts for the badges, each capped at 100.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/UnreadCounts" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myPushToken:
    put:
      operationId: updatePushToken
      summary: Moves a device token to the current session.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/PushTokenInput" } } }
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  NotificationType:
    type: string
    enum:
      [
        application_received,
        job_assigned,
        application_rejected,
        job_changed,
        job_cancelled,
        job_acknowledged,
        assignee_arrived,
        job_unassigned,
        job_reopened,
        job_marked_done,
        completion_rejected,
        auto_completion_due,
        job_completed,
        review_received,
        job_reminder,
        job_still_open,
        acknowledgement_missing,
        case_details_changed,
        attachment_added,
        fee_paid,
        fee_received,
      ]
  Notification:
    type: object
    additionalProperties: false
    required: [id, type, jobId, job, data, readAt, createdAt]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      type: { $ref: "#/schemas/NotificationType" }
      jobId: { $ref: "common.yaml#/schemas/Id" }
      job: { $ref: "jobSchemas.yaml#/schemas/JobSummary" }
      actor: { $ref: "users.yaml#/schemas/UserSummary" }
      data:
        type: object
        additionalProperties: false
        properties:
          isEarly: { type: boolean, description: "For `job_marked_done`." }
          stars: { type: integer, description: "For `review_received`." }
          amountKurus: { type: integer, description: "For `fee_paid` and `fee_received`." }
          reason: { $ref: "jobs.yaml#/schemas/UnassignReason" }
      readAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
  NotificationPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Notification" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  NotificationReadInput:
    type: object
    additionalProperties: false
    properties:
      jobId: { $ref: "common.yaml#/schemas/Id" }
  UnreadCounts:
    type: object
    additionalProperties: false
    required: [messages, notifications]
    properties:
      messages: { type: integer }
      notifications: { type: integer }
  PushTokenInput:
    type: object
    additionalProperties: false
    required: [token, platform]
    properties:
      token: { type: string, minLength: 1, maxLength: 500 }
      platform: { $ref: "common.yaml#/schemas/Platform" }
