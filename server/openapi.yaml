openapi: 3.0.3
info:
  title: Yerime API
  version: 1.0.0
  description: >-
    Validates every request, and every response in tests. Lists page by keyset with `cursor` and
    `limit`. Errors are RFC 9457 problems with a stable `code`. `Accept-Language` sets the language
    of mail and pushes.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health: { $ref: "openapi/auth.yaml#/paths/health" }
  /auth/code: { $ref: "openapi/auth.yaml#/paths/authCode" }
  /auth/verify: { $ref: "openapi/auth.yaml#/paths/authVerify" }
  /auth/session: { $ref: "openapi/auth.yaml#/paths/authSession" }
  /auth/other-sessions: { $ref: "openapi/auth.yaml#/paths/authOtherSessions" }

  /me: { $ref: "openapi/users.yaml#/paths/me" }
  /me/export: { $ref: "openapi/users.yaml#/paths/myExport" }
  /provinces: { $ref: "openapi/users.yaml#/paths/provinces" }
  /users/{id}: { $ref: "openapi/users.yaml#/paths/user" }

  /jobs: { $ref: "openapi/jobs.yaml#/paths/jobs" }
  /me/jobs: { $ref: "openapi/jobs.yaml#/paths/myJobs" }
  /jobs/{id}: { $ref: "openapi/jobs.yaml#/paths/job" }
  /jobs/{id}/applications: { $ref: "openapi/jobs.yaml#/paths/jobApplications" }
  /jobs/{id}/apply: { $ref: "openapi/jobs.yaml#/paths/jobApply" }
  /jobs/{id}/withdraw: { $ref: "openapi/jobs.yaml#/paths/jobWithdraw" }
  /jobs/{id}/assign: { $ref: "openapi/jobs.yaml#/paths/jobAssign" }
  /jobs/{id}/cancel: { $ref: "openapi/jobs.yaml#/paths/jobCancel" }
  /jobs/{id}/acknowledge: { $ref: "openapi/jobs.yaml#/paths/jobAcknowledge" }
  /jobs/{id}/check-in: { $ref: "openapi/jobs.yaml#/paths/jobCheckIn" }
  /jobs/{id}/unassign: { $ref: "openapi/jobs.yaml#/paths/jobUnassign" }
  /jobs/{id}/mark-done: { $ref: "openapi/jobs.yaml#/paths/jobMarkDone" }
  /jobs/{id}/reject-completion: { $ref: "openapi/jobs.yaml#/paths/jobRejectCompletion" }
  /jobs/{id}/confirm-done: { $ref: "openapi/jobs.yaml#/paths/jobConfirmDone" }
  /jobs/{id}/history: { $ref: "openapi/jobs.yaml#/paths/jobHistory" }

  /jobs/{id}/rate: { $ref: "openapi/reviews.yaml#/paths/jobRate" }
  /reviews/{id}: { $ref: "openapi/reviews.yaml#/paths/review" }
  /users/{id}/reviews: { $ref: "openapi/reviews.yaml#/paths/userReviews" }

  /jobs/{id}/case-details: { $ref: "openapi/handover.yaml#/paths/jobCaseDetails" }
  /jobs/{id}/certificate: { $ref: "openapi/handover.yaml#/paths/jobCertificate" }
  /jobs/{id}/attachments: { $ref: "openapi/handover.yaml#/paths/jobAttachments" }
  /attachments/{id}: { $ref: "openapi/handover.yaml#/paths/attachment" }
  /attachments/{id}/content: { $ref: "openapi/handover.yaml#/paths/attachmentContent" }
  /assignments/{id}/payment: { $ref: "openapi/handover.yaml#/paths/assignmentPayment" }
  /me/fees: { $ref: "openapi/handover.yaml#/paths/myFees" }
  /me/fees/summary: { $ref: "openapi/handover.yaml#/paths/myFeesSummary" }

  /me/calendar: { $ref: "openapi/calendar.yaml#/paths/myCalendar" }
  /me/calendar/{id}: { $ref: "openapi/calendar.yaml#/paths/myCalendarItem" }
  /jobs/{id}/notes: { $ref: "openapi/calendar.yaml#/paths/jobNotes" }
  /notes/{id}: { $ref: "openapi/calendar.yaml#/paths/note" }
  /jobs/{id}/alarms: { $ref: "openapi/calendar.yaml#/paths/jobAlarms" }
  /alarms/{id}: { $ref: "openapi/calendar.yaml#/paths/alarm" }

  /threads: { $ref: "openapi/messages.yaml#/paths/threads" }
  /threads/{id}: { $ref: "openapi/messages.yaml#/paths/thread" }
  /threads/{id}/messages: { $ref: "openapi/messages.yaml#/paths/threadMessages" }
  /threads/{id}/read: { $ref: "openapi/messages.yaml#/paths/threadRead" }

  /me/notifications: { $ref: "openapi/notifications.yaml#/paths/myNotifications" }
  /me/notifications/read: { $ref: "openapi/notifications.yaml#/paths/myNotificationsRead" }
  /me/unread-counts: { $ref: "openapi/notifications.yaml#/paths/myUnreadCounts" }
  /me/push-token: { $ref: "openapi/notifications.yaml#/paths/myPushToken" }

  /me/entitlements: { $ref: "openapi/memberships.yaml#/paths/myEntitlements" }
  /purchases: { $ref: "openapi/memberships.yaml#/paths/purchases" }
  /webhooks/app-store: { $ref: "openapi/memberships.yaml#/paths/webhooksAppStore" }
  /me/city-follows: { $ref: "openapi/memberships.yaml#/paths/myCityFollows" }
  /me/city-feed: { $ref: "openapi/memberships.yaml#/paths/myCityFeed" }

  /venues: { $ref: "openapi/map.yaml#/paths/venues" }
  /venues/{id}: { $ref: "openapi/map.yaml#/paths/venue" }
  /venues/{id}/presence: { $ref: "openapi/map.yaml#/paths/venuePresence" }
  /presence: { $ref: "openapi/map.yaml#/paths/presence" }

  /me/blocks: { $ref: "openapi/safety.yaml#/paths/myBlocks" }
  /me/blocks/{id}: { $ref: "openapi/safety.yaml#/paths/myBlock" }
  /abuse-reports: { $ref: "openapi/safety.yaml#/paths/abuseReports" }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
  # Socket payloads, which no path refers to.
  schemas:
    JobWatchPayload: { $ref: "openapi/jobs.yaml#/schemas/JobWatchPayload" }
    MessageSendPayload: { $ref: "openapi/messages.yaml#/schemas/MessageSendPayload" }
    ThreadRoomPayload: { $ref: "openapi/messages.yaml#/schemas/ThreadRoomPayload" }
