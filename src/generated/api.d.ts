// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
  "/health": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Reports whether the server can reach its database. */
    get: operations["getHealth"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/code": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mails a one-time code, whether or not the address is registered. */
    post: operations["requestSignInCode"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/verify": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchanges a one-time code for a session token. */
    post: operations["verifySignInCode"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/session": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revokes the current session. */
    delete: operations["deleteSession"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/other-sessions": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revokes every session of the user except the current one. */
    delete: operations["deleteOtherSessions"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the signed-in user. */
    get: operations["getMe"];
    /** Creates or replaces the profile. */
    put: operations["updateMe"];
    post?: never;
    /** Deletes the account. */
    delete: operations["deleteMe"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/export": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns everything stored about the user. */
    get: operations["exportMe"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/provinces": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the 81 provinces in Turkish alphabetical order. */
    get: operations["listProvinces"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/users/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Returns the profile of a visible user, or of one whom the viewer has blocked. */
    get: operations["getUser"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists open, unexpired jobs, soonest first. */
    get: operations["listOpenJobs"];
    put?: never;
    /** Posts a job. */
    post: operations["createJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/jobs": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the jobs that the user gave, took or applied to, by section. */
    get: operations["listMyJobs"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Returns a job as the user may see it. */
    get: operations["getJob"];
    /** Replaces the fields of an open job. */
    put: operations["updateJob"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/applications": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Lists the applications of a job for its owner, oldest first. */
    get: operations["listApplications"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/apply": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Creates or revives the application of the user. */
    post: operations["applyToJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/withdraw": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Withdraws the pending application of the user. */
    post: operations["withdrawApplication"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/assign": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Assigns the job to an applicant and rejects the others. */
    post: operations["assignJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/cancel": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels an open or assigned job. */
    post: operations["cancelJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/acknowledge": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Records that the assignee will attend. */
    post: operations["acknowledgeJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/check-in": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Records that the assignee has arrived. */
    post: operations["checkInToJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/unassign": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ends the assignment and reopens the job. */
    post: operations["unassignJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/mark-done": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Claims completion, with an optional report. */
    post: operations["markJobDone"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/reject-completion": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns a claimed job to its assignee, once per assignment. */
    post: operations["rejectCompletion"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/confirm-done": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Completes a claimed job. */
    post: operations["confirmJobDone"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/history": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Lists the events of a job, oldest first. An assignee gets those of their own assignments. */
    get: operations["listJobEvents"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/rate": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reviews the other party of a completed job. */
    post: operations["rateJob"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/reviews/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    /** Edits a review within 7 days of its creation. */
    put: operations["updateReview"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/users/{id}/reviews": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Lists the reviews that a user has received, newest first. */
    get: operations["listUserReviews"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/case-details": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Returns the case details to the owner or the current assignee. */
    get: operations["getCaseDetails"];
    /** Replaces the case details. Owner only. */
    put: operations["updateCaseDetails"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/certificate": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    /** Records whether the authorisation certificate is filed on UYAP. Owner only. */
    put: operations["updateCertificate"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/attachments": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Lists the attachments of the current assignment, oldest first. The owner also gets those of ended assignments. */
    get: operations["listAttachments"];
    put?: never;
    /** Adds a file of at most 10 MB to the current assignment. A retry returns the first upload. */
    post: operations["uploadAttachment"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/attachments/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Deletes an attachment whose `canDelete` is true. */
    delete: operations["deleteAttachment"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/attachments/{id}/content": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Returns the file as a download. */
    get: operations["downloadAttachment"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/assignments/{id}/payment": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    /** Sets or clears `paidAt` for the owner, and `receivedAt` for the assignee. */
    put: operations["updatePayment"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/fees": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the assignments in which done has been claimed, newest claim first. */
    get: operations["listFees"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/fees/summary": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the unsettled amounts and the totals of each month. */
    get: operations["getFeeSummary"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/calendar": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists given and taken jobs by `startAt`, with the notes and alarms of the user. */
    get: operations["listCalendarItems"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/calendar/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Returns the calendar item of job `id`. */
    get: operations["getCalendarItem"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/notes": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a private note to a calendar item. */
    post: operations["createNote"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/notes/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    /** Replaces the text of a note. */
    put: operations["updateNote"];
    post?: never;
    /** Deletes a note. */
    delete: operations["deleteNote"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/jobs/{id}/alarms": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds an alarm to an active calendar item. */
    post: operations["createAlarm"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/alarms/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Deletes an alarm. */
    delete: operations["deleteAlarm"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/threads": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the threads of the user, most recent first. */
    get: operations["listThreads"];
    put?: never;
    /** Returns the job or map thread with `userId`, creating it if necessary. */
    post: operations["openThread"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/threads/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Returns a thread. */
    get: operations["getThread"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/threads/{id}/messages": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Lists the messages of a thread, newest first. */
    get: operations["listMessages"];
    put?: never;
    /** Sends a message. A repeated `clientMessageId` returns the first message. */
    post: operations["sendMessage"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/threads/{id}/read": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    /** Marks the messages up to `sequence` as read. */
    put: operations["markThreadRead"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/notifications": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists job notifications, newest first. */
    get: operations["listNotifications"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/notifications/read": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks the notifications of `jobId` as read, or all of them without it. */
    post: operations["markNotificationsRead"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/unread-counts": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the counts for the badges, each capped at 100. */
    get: operations["getUnreadCounts"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/push-token": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Moves a device token to the current session. */
    put: operations["updatePushToken"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/entitlements": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the three entitlements. */
    get: operations["getEntitlements"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/purchases": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Validates a store receipt and returns the resulting entitlements. */
    post: operations["submitPurchase"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/webhooks/app-store": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Receives an App Store server notification. */
    post: operations["receiveAppStoreNotification"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/city-follows": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the followed cities. */
    get: operations["getCityFollows"];
    /** Replaces the followed cities. */
    put: operations["updateCityFollows"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/city-feed": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the open jobs of the last 7 days in the followed cities. Needs `cityAlerts`. */
    get: operations["listCityFeed"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/venues": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Lists venues by viewport, distance or name.
     * @description Returns a single page. Without `near`, venues with users present come first and courthouses next, spread over the viewport.
     */
    get: operations["listVenues"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/venues/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Returns a venue with its open job count. */
    get: operations["getVenue"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/venues/{id}/presence": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    /** Lists the users who are present at a venue. */
    get: operations["listVenuePresences"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/presence": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the active presence of the user, if any. */
    get: operations["getPresence"];
    put?: never;
    /** Makes the user visible at a venue within 500 m. The position is not stored. */
    post: operations["startPresence"];
    /** Ends the presence of the user. */
    delete: operations["endPresence"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/blocks": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the users whom the user has blocked. */
    get: operations["listBlocks"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/me/blocks/{id}": {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    get?: never;
    /** Blocks user `id` and ends the assignments in progress between the two. */
    put: operations["blockUser"];
    post?: never;
    /** Unblocks user `id`. */
    delete: operations["unblockUser"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/abuse-reports": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reports a review, job, user or message to the operators. */
    post: operations["createAbuseReport"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @description Payload of the socket events `job:watch`, `job:unwatch` and `job:changed`. */
    JobWatchPayload: {
      jobId: components["schemas"]["Id"];
    };
    /** @description The payload of the socket event `message:send`. */
    MessageSendPayload: {
      threadId: components["schemas"]["Id"];
      clientMessageId: components["schemas"]["ClientMessageId"];
      text: components["schemas"]["MessageText"];
    };
    /** @description The payload of the socket events `thread:join` and `thread:leave`. */
    ThreadRoomPayload: {
      threadId: components["schemas"]["Id"];
    };
    /** @enum {string} */
    ErrorCode:
      | "validation_failed"
      | "unauthorized"
      | "forbidden"
      | "profile_required"
      | "account_suspended"
      | "not_found"
      | "method_not_allowed"
      | "payload_too_large"
      | "unsupported_media_type"
      | "rate_limited"
      | "internal_error"
      | "service_unavailable"
      | "invalid_code"
      | "mail_unavailable"
      | "idempotency_key_reused"
      | "own_job"
      | "job_not_open"
      | "job_expired"
      | "job_already_assigned"
      | "job_status_conflict"
      | "already_applied"
      | "application_not_pending"
      | "already_rated"
      | "review_locked"
      | "not_job_day"
      | "completion_already_rejected"
      | "file_too_large"
      | "file_type_unsupported"
      | "attachment_limit_reached"
      | "note_limit_reached"
      | "alarm_limit_reached"
      | "alarm_duplicate"
      | "alarm_in_past"
      | "thread_read_only"
      | "too_far_from_venue"
      | "user_not_present"
      | "entitlement_required"
      | "receipt_invalid"
      | "purchase_owned_by_other_user"
      | "store_unavailable";
    /** @enum {string} */
    FieldErrorCode: "required" | "invalid" | "too_long" | "out_of_range" | "not_in_future";
    FieldError: {
      field: string;
      code: components["schemas"]["FieldErrorCode"];
      message: string;
    };
    Id: string;
    /** @enum {string} */
    EntitlementName: "mapContact" | "noAds" | "cityAlerts";
    Problem: {
      title: string;
      status: number;
      code: components["schemas"]["ErrorCode"];
      detail: string;
      errors?: components["schemas"]["FieldError"][];
      jobId?: components["schemas"]["Id"];
      retryAfterSeconds?: number;
      distanceMeters?: number;
      entitlement?: components["schemas"]["EntitlementName"];
    };
    Health: {
      /** @enum {string} */
      status: "ok";
    };
    Email: string;
    SignInCodeInput: {
      email: components["schemas"]["Email"];
    };
    VerifyCodeInput: {
      email: components["schemas"]["Email"];
      code: string;
    };
    UserSummary: {
      id: components["schemas"]["Id"];
      /** @description Null for a deleted user. */
      fullName: string | null;
      barCity: string | null;
      isSecondBar: boolean;
      /** @description One decimal. Null without reviews. */
      ratingAvg: number | null;
      ratingCount: number;
      /** @description An operator has checked the user against the bar roll. */
      isVerified: boolean;
      deleted: boolean;
    };
    /** Format: date-time */
    Timestamp: string;
    UserProfile: components["schemas"]["UserSummary"] & {
      barRegistryNo: string | null;
      homeCity: string | null;
      /** @description Completed jobs as the owner. */
      givenJobCount: number;
      /** @description Completed jobs as the assignee. */
      takenJobCount: number;
      createdAt: components["schemas"]["Timestamp"];
    };
    Me: components["schemas"]["UserProfile"] & {
      email: string;
      hasProfile: boolean;
      isSuspended: boolean;
      phone: string | null;
      officeAddress: string | null;
      taxOffice: string | null;
      taxNumber: string | null;
      iban: string | null;
    };
    Session: {
      token: string;
      user: components["schemas"]["Me"];
    };
    /** @description A province name from `GET /provinces`. */
    City: string;
    ProfileInput: {
      fullName: string;
      barCity: components["schemas"]["City"];
      isSecondBar?: boolean;
      barRegistryNo: string;
      homeCity: components["schemas"]["City"];
      phone?: string | null;
      officeAddress?: string | null;
      taxOffice?: string | null;
      taxNumber?: string | null;
      iban?: string | null;
    };
    Latitude: number;
    Longitude: number;
    District: string;
    Province: {
      plate: string;
      name: components["schemas"]["City"];
      lat: components["schemas"]["Latitude"];
      lng: components["schemas"]["Longitude"];
      hasSecondBar: boolean;
      districts: components["schemas"]["District"][];
    };
    /** @description Null on the last page. */
    NextCursor: string | null;
    ProvincePage: {
      items: components["schemas"]["Province"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    UserDetail: components["schemas"]["UserProfile"] & {
      /** @description The viewer has blocked the user. */
      isBlocked: boolean;
      /** @description Assignments between the two that a block would end. */
      activeAssignmentCount: number;
    };
    /** @enum {string} */
    JobType:
      "hearing" | "police_statement" | "file_review" | "filing" | "enforcement_office" | "other";
    /** @enum {string} */
    JobStatus: "open" | "assigned" | "done_claimed" | "completed" | "cancelled";
    JobSummary: {
      id: components["schemas"]["Id"];
      ownerId: components["schemas"]["Id"];
      type: components["schemas"]["JobType"];
      title: string;
      city: string;
      district: string;
      venueName: string;
      startAt: components["schemas"]["Timestamp"];
      durationMin: number;
      feeKurus: number;
      status: components["schemas"]["JobStatus"];
      /** @description The job is open but no longer accepts applications. */
      isExpired: boolean;
    };
    /**
     * @description An `applicant` has a pending application.
     * @enum {string}
     */
    JobRole: "owner" | "assignee" | "applicant" | "other";
    OpenJob: components["schemas"]["JobSummary"] & {
      owner: components["schemas"]["UserSummary"];
      /** @description Pending applications. */
      applicantCount: number;
      role: components["schemas"]["JobRole"];
    };
    OpenJobPage: {
      items: components["schemas"]["OpenJob"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    NullableId: string | null;
    VenuePoint: {
      lat: components["schemas"]["Latitude"];
      lng: components["schemas"]["Longitude"];
    } | null;
    Kurus: number;
    JobInput: {
      type: components["schemas"]["JobType"];
      title: string;
      description?: string;
      city: components["schemas"]["City"];
      district: components["schemas"]["District"];
      venueName: string;
      venueId?: components["schemas"]["NullableId"];
      venuePoint?: components["schemas"]["VenuePoint"];
      startAt: components["schemas"]["Timestamp"];
      durationMin: number;
      feeKurus: components["schemas"]["Kurus"];
    };
    /** @enum {string} */
    JobAction:
      | "edit"
      | "apply"
      | "withdraw"
      | "assign"
      | "cancel"
      | "acknowledge"
      | "check-in"
      | "unassign"
      | "mark-done"
      | "reject-completion"
      | "confirm-done"
      | "rate";
    /** Format: date-time */
    NullableTimestamp: string | null;
    /** @enum {string} */
    ApplicationStatus: "pending" | "accepted" | "rejected" | "withdrawn";
    Application: {
      id: components["schemas"]["Id"];
      jobId: components["schemas"]["Id"];
      applicantId: components["schemas"]["Id"];
      message: string;
      status: components["schemas"]["ApplicationStatus"];
      createdAt: components["schemas"]["Timestamp"];
    };
    Review: {
      id: components["schemas"]["Id"];
      jobId: components["schemas"]["Id"];
      authorId: components["schemas"]["Id"];
      targetId: components["schemas"]["Id"];
      stars: number;
      comment: string;
      createdAt: components["schemas"]["Timestamp"];
      editableUntil: components["schemas"]["Timestamp"];
    };
    /** @description The latest assignment to which the user is a party. A cancellation or an unassignment sets `endedAt`. */
    Assignment: {
      id: components["schemas"]["Id"];
      assignee: components["schemas"]["UserProfile"];
      feeKurus: number;
      createdAt: components["schemas"]["Timestamp"];
      acknowledgedAt: components["schemas"]["NullableTimestamp"];
      checkedInAt: components["schemas"]["NullableTimestamp"];
      endedAt: components["schemas"]["NullableTimestamp"];
      /** @description Null after a cancellation, an unassignment or a block. */
      counterpartPhone: string | null;
      /** @description For the owner, from the acknowledgement until completion. */
      assigneeOffice: {
        officeAddress: string | null;
        taxOffice: string | null;
        taxNumber: string | null;
      } | null;
      /** @description For the owner, once done has been claimed. */
      assigneeIban: string | null;
      /** @enum {string} */
      certificateStatus: "missing" | "attached" | "filed";
      attachmentCount: number;
      /** @description Null until done is claimed. It outlives a rejection or a cancellation. */
      report: {
        summary: string;
        nextHearingAt: components["schemas"]["NullableTimestamp"];
        expensesKurus: number;
        claimedAt: components["schemas"]["Timestamp"];
        /** @description Claimed before `startAt`. */
        isEarly: boolean;
      } | null;
      completionRejectionNote: string | null;
      paidAt: components["schemas"]["NullableTimestamp"];
      receivedAt: components["schemas"]["NullableTimestamp"];
    };
    /** @description A job that the user has taken, which overlaps this open job or is at its venue that day. */
    ScheduleHint: {
      /** @enum {string} */
      kind: "overlap" | "same_venue";
      type: components["schemas"]["JobType"];
      venueName: string;
      startAt: components["schemas"]["Timestamp"];
    };
    Job: components["schemas"]["JobSummary"] & {
      description: string;
      venueId: components["schemas"]["NullableId"];
      venuePoint: components["schemas"]["VenuePoint"];
      /** @description Null for anyone but the owner and the assignee. */
      assigneeId: string | null;
      owner: components["schemas"]["UserProfile"];
      /** @description Pending applications. */
      applicantCount: number;
      role: components["schemas"]["JobRole"];
      allowedActions: components["schemas"]["JobAction"][];
      isOnCalendar: boolean;
      expiresAt: components["schemas"]["Timestamp"];
      autoCompleteAt: components["schemas"]["NullableTimestamp"];
      createdAt: components["schemas"]["Timestamp"];
      updatedAt: components["schemas"]["Timestamp"];
      myApplication?: components["schemas"]["Application"];
      myReview?: components["schemas"]["Review"];
      assignment?: components["schemas"]["Assignment"];
      scheduleHint?: components["schemas"]["ScheduleHint"];
    };
    /** @enum {string} */
    JobRelation: "given" | "taken" | "applied";
    MyJob: components["schemas"]["JobSummary"] & {
      relation: components["schemas"]["JobRelation"];
      /** @enum {string} */
      section: "needs_action" | "upcoming" | "past";
      /** @enum {string|null} */
      nextAction: "assign" | "edit" | "acknowledge" | "mark-done" | "confirm-done" | "rate" | null;
      applicantCount: number;
      /** @enum {string|null} */
      applicationStatus: "pending" | "accepted" | "rejected" | "withdrawn" | null;
    };
    MyJobPage: {
      items: components["schemas"]["MyJob"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    Applicant: components["schemas"]["Application"] & {
      applicant: components["schemas"]["UserProfile"];
      /** @description The applicant has taken an overlapping job. */
      hasScheduleConflict: boolean;
      /** @description The applicant has an active presence at the venue. */
      isAtVenue: boolean;
    };
    ApplicantPage: {
      items: components["schemas"]["Applicant"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    ApplicationInput: {
      message?: string;
    };
    AssignInput: {
      applicationId: components["schemas"]["Id"];
    };
    /** @enum {string} */
    UnassignReason: "unavailable" | "conflict_of_interest" | "no_show" | "other";
    UnassignInput: {
      reason: components["schemas"]["UnassignReason"];
      note?: string;
    };
    CompletionReportInput: {
      summary?: string;
      nextHearingAt?: components["schemas"]["NullableTimestamp"];
      expensesKurus?: components["schemas"]["Kurus"];
    };
    RejectCompletionInput: {
      note: string;
    };
    /** @description An event without `actor` is an action of the server. */
    JobEvent: {
      id: components["schemas"]["Id"];
      action: components["schemas"]["JobAction"];
      actor?: components["schemas"]["UserSummary"];
      /** @description An `UnassignReason`. */
      reason: string | null;
      note: string | null;
      createdAt: components["schemas"]["Timestamp"];
    };
    JobEventPage: {
      items: components["schemas"]["JobEvent"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    ReviewInput: {
      stars: number;
      comment?: string;
    };
    ReceivedReview: components["schemas"]["Review"] & {
      author: components["schemas"]["UserSummary"];
      jobType: components["schemas"]["JobType"];
    };
    ReceivedReviewPage: {
      items: components["schemas"]["ReceivedReview"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    /** @description Empty strings and a null `updatedAt` until the owner has written them. */
    CaseDetails: {
      court: string;
      fileNumber: string;
      representedSide: string;
      instructions: string;
      updatedAt: components["schemas"]["NullableTimestamp"];
    };
    CaseDetailsInput: {
      court?: string;
      fileNumber?: string;
      representedSide?: string;
      instructions?: string;
    };
    CertificateInput: {
      isFiled: boolean;
    };
    /** @enum {string} */
    AttachmentKind: "document" | "certificate" | "hearing_record";
    Attachment: {
      id: components["schemas"]["Id"];
      jobId: components["schemas"]["Id"];
      uploaderId: components["schemas"]["Id"];
      kind: components["schemas"]["AttachmentKind"];
      fileName: string;
      contentType: string;
      sizeBytes: number;
      createdAt: components["schemas"]["Timestamp"];
      /** @description False once its assignment has ended. Only the owner sees it then. */
      isShared: boolean;
      canDelete: boolean;
    };
    AttachmentPage: {
      items: components["schemas"]["Attachment"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    PaymentInput: {
      isSettled: boolean;
    };
    /** @enum {string} */
    FeeDirection: "payable" | "receivable";
    Fee: {
      assignmentId: components["schemas"]["Id"];
      direction: components["schemas"]["FeeDirection"];
      job: components["schemas"]["JobSummary"];
      counterpart: components["schemas"]["UserSummary"];
      feeKurus: number;
      expensesKurus: number;
      claimedAt: components["schemas"]["Timestamp"];
      paidAt: components["schemas"]["NullableTimestamp"];
      receivedAt: components["schemas"]["NullableTimestamp"];
      /** @description Payable fees are settled by either mark, receivable fees by `receivedAt`. */
      isSettled: boolean;
      /** @description The IBAN of the assignee, on a payable fee. */
      iban: string | null;
    };
    FeePage: {
      items: components["schemas"]["Fee"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    /** @description Fees plus expenses, settled or not. */
    FeeMonth: {
      /** @description YYYY-MM of `claimedAt` in Turkey time. */
      month: string;
      payableKurus: number;
      receivableKurus: number;
    };
    FeeSummary: {
      toPayKurus: number;
      toReceiveKurus: number;
      months: components["schemas"]["FeeMonth"][];
    };
    CalendarNote: {
      id: components["schemas"]["Id"];
      jobId: components["schemas"]["Id"];
      text: string;
      updatedAt: components["schemas"]["Timestamp"];
    };
    Alarm: {
      id: components["schemas"]["Id"];
      jobId: components["schemas"]["Id"];
      minutesBefore: number;
    };
    CalendarItem: components["schemas"]["JobSummary"] & {
      /** @enum {string} */
      relation: "given" | "taken";
      /**
       * @description An item that is not active has no alarms and is listed for 30 days.
       * @enum {string}
       */
      state: "active" | "cancelled" | "unassigned";
      counterpart?: components["schemas"]["UserSummary"];
      notes: components["schemas"]["CalendarNote"][];
      /** @description Only alarms whose time has not passed. */
      alarms: components["schemas"]["Alarm"][];
    };
    CalendarItemPage: {
      items: components["schemas"]["CalendarItem"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    NoteInput: {
      text: string;
    };
    AlarmInput: {
      minutesBefore: number;
    };
    Message: {
      id: components["schemas"]["Id"];
      threadId: components["schemas"]["Id"];
      senderId: components["schemas"]["Id"];
      clientMessageId: string;
      sequence: number;
      text: string;
      sentAt: components["schemas"]["Timestamp"];
    };
    Thread: {
      id: components["schemas"]["Id"];
      memberIds: components["schemas"]["Id"][];
      counterpart: components["schemas"]["UserSummary"];
      jobId: components["schemas"]["NullableId"];
      job?: components["schemas"]["JobSummary"];
      venueName: string | null;
      lastAt: components["schemas"]["Timestamp"];
      lastMessage?: components["schemas"]["Message"];
      unreadCount: number;
      counterpartReadSequence: number;
      isReadOnly: boolean;
    };
    ThreadPage: {
      items: components["schemas"]["Thread"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    ThreadInput: {
      userId: components["schemas"]["Id"];
      jobId?: components["schemas"]["Id"];
    };
    MessagePage: {
      items: components["schemas"]["Message"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    ClientMessageId: string;
    MessageText: string;
    MessageInput: {
      clientMessageId: components["schemas"]["ClientMessageId"];
      text: components["schemas"]["MessageText"];
    };
    ThreadReadInput: {
      sequence: number;
    };
    /** @enum {string} */
    NotificationType:
      | "application_received"
      | "job_assigned"
      | "application_rejected"
      | "job_changed"
      | "job_cancelled"
      | "job_acknowledged"
      | "assignee_arrived"
      | "job_unassigned"
      | "job_reopened"
      | "job_marked_done"
      | "completion_rejected"
      | "auto_completion_due"
      | "job_completed"
      | "review_received"
      | "job_reminder"
      | "job_still_open"
      | "acknowledgement_missing"
      | "case_details_changed"
      | "attachment_added"
      | "fee_paid"
      | "fee_received";
    Notification: {
      id: components["schemas"]["Id"];
      type: components["schemas"]["NotificationType"];
      jobId: components["schemas"]["Id"];
      job: components["schemas"]["JobSummary"];
      actor?: components["schemas"]["UserSummary"];
      data: {
        /** @description For `job_marked_done`. */
        isEarly?: boolean;
        /** @description For `review_received`. */
        stars?: number;
        /** @description For `fee_paid` and `fee_received`. */
        amountKurus?: number;
        reason?: components["schemas"]["UnassignReason"];
      };
      readAt: components["schemas"]["NullableTimestamp"];
      createdAt: components["schemas"]["Timestamp"];
    };
    NotificationPage: {
      items: components["schemas"]["Notification"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    NotificationReadInput: {
      jobId?: components["schemas"]["Id"];
    };
    UnreadCounts: {
      messages: number;
      notifications: number;
    };
    /** @enum {string} */
    Platform: "ios" | "android";
    PushTokenInput: {
      token: string;
      platform: components["schemas"]["Platform"];
    };
    /** @description `expiresAt` and `source` describe the period that ends last, expired or not. */
    Entitlement: {
      active: boolean;
      expiresAt: components["schemas"]["NullableTimestamp"];
      /** @enum {string|null} */
      source: "ios" | "android" | "operator" | null;
    };
    Entitlements: {
      mapContact: components["schemas"]["Entitlement"];
      noAds: components["schemas"]["Entitlement"];
      cityAlerts: components["schemas"]["Entitlement"];
    };
    PurchaseInput: {
      platform: components["schemas"]["Platform"];
      /** @description An App Store signed transaction or a Google Play purchase token. */
      receipt: string;
    };
    AppStoreNotificationInput: {
      signedPayload: string;
    };
    /** @description An empty or absent `districts` or `types` matches every value. */
    CityFollow: {
      city: components["schemas"]["City"];
      districts?: components["schemas"]["District"][];
      types?: components["schemas"]["JobType"][];
    };
    CityFollows: {
      cities: components["schemas"]["CityFollow"][];
      /** @description True until the user turns it off. A push also needs `cityAlerts`. */
      alertsEnabled: boolean;
    };
    /** @enum {string} */
    VenueKind: "courthouse" | "police" | "bar";
    Venue: {
      id: components["schemas"]["Id"];
      kind: components["schemas"]["VenueKind"];
      name: string;
      lat: components["schemas"]["Latitude"];
      lng: components["schemas"]["Longitude"];
      /** @description Includes the user. Excludes blocked and suspended users. */
      presenceCount: number;
      /** @description With `includeUsers`, the users who stay longest. */
      presentUsers?: components["schemas"]["UserSummary"][];
    };
    VenuePage: {
      items: components["schemas"]["Venue"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    VenueDetail: components["schemas"]["Venue"] & {
      openJobCount: number;
    };
    VenuePresence: {
      userId: components["schemas"]["Id"];
      user: components["schemas"]["UserSummary"];
      expiresAt: components["schemas"]["Timestamp"];
    };
    VenuePresencePage: {
      items: components["schemas"]["VenuePresence"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    /** @description `lat` and `lng` are the venue's point, never the user's position. */
    Presence: {
      userId: components["schemas"]["Id"];
      venueId: components["schemas"]["Id"];
      venueName: string;
      lat: components["schemas"]["Latitude"];
      lng: components["schemas"]["Longitude"];
      expiresAt: components["schemas"]["Timestamp"];
    };
    CurrentPresence: {
      presence?: components["schemas"]["Presence"];
    };
    PresenceInput: {
      venueId: components["schemas"]["Id"];
      lat: components["schemas"]["Latitude"];
      lng: components["schemas"]["Longitude"];
      durationHours: number;
    };
    BlockPage: {
      items: components["schemas"]["UserSummary"][];
      nextCursor: components["schemas"]["NextCursor"];
    };
    /** @enum {string} */
    AbuseTargetType: "review" | "job" | "user" | "message";
    /** @enum {string} */
    AbuseReason:
      "client_details" | "harassment" | "false_information" | "not_a_lawyer" | "spam" | "other";
    AbuseReportInput: {
      targetType: components["schemas"]["AbuseTargetType"];
      targetId: components["schemas"]["Id"];
      reason: components["schemas"]["AbuseReason"];
      note?: string;
    };
  };
  responses: {
    /** @description An RFC 9457 problem. */
    Problem: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        "application/problem+json": components["schemas"]["Problem"];
      };
    };
  };
  parameters: {
    Id: components["schemas"]["Id"];
    /** @description Inclusive lower bound of `startAt`. */
    From: components["schemas"]["Timestamp"];
    /** @description Exclusive upper bound of `startAt`. */
    To: components["schemas"]["Timestamp"];
    /** @description The `nextCursor` of the previous page. */
    Cursor: string;
    Limit: number;
    /** @description A retry with the same key returns the resource of the first request. */
    IdempotencyKey: string;
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Health"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  requestSignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["SignInCodeInput"];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  verifySignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["VerifyCodeInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Session"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  deleteSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  deleteOtherSessions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  getMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Me"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updateMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ProfileInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Me"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  deleteMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  exportMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": {
            [key: string]: unknown;
          };
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listProvinces: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ProvincePage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["UserDetail"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listOpenJobs: {
    parameters: {
      query?: {
        city?: components["schemas"]["City"];
        district?: components["schemas"]["District"];
        type?: components["schemas"]["JobType"];
        q?: string;
        venueId?: components["schemas"]["Id"];
        /** @description Inclusive lower bound of `startAt`. */
        from?: components["parameters"]["From"];
        /** @description Exclusive upper bound of `startAt`. */
        to?: components["parameters"]["To"];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["OpenJobPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  createJob: {
    parameters: {
      query?: never;
      header?: {
        /** @description A retry with the same key returns the resource of the first request. */
        "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["JobInput"];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listMyJobs: {
    parameters: {
      query?: {
        relation?: components["schemas"]["JobRelation"];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["MyJobPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updateJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["JobInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listApplications: {
    parameters: {
      query?: {
        status?: components["schemas"]["ApplicationStatus"];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ApplicantPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  applyToJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        "application/json": components["schemas"]["ApplicationInput"];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Application"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  withdrawApplication: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  assignJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["AssignInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  cancelJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  acknowledgeJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  checkInToJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  unassignJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["UnassignInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  markJobDone: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        "application/json": components["schemas"]["CompletionReportInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  rejectCompletion: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["RejectCompletionInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  confirmJobDone: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listJobEvents: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["JobEventPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  rateJob: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ReviewInput"];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Review"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updateReview: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ReviewInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Review"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listUserReviews: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ReceivedReviewPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getCaseDetails: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CaseDetails"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updateCaseDetails: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["CaseDetailsInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CaseDetails"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updateCertificate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["CertificateInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Job"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listAttachments: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["AttachmentPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  uploadAttachment: {
    parameters: {
      query?: {
        kind?: components["schemas"]["AttachmentKind"];
      };
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        "multipart/form-data": {
          /** Format: binary */
          file: string;
          /** @description Replaces the name of `file`, which React Native percent-encodes. */
          fileName?: string;
        };
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Attachment"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  deleteAttachment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  downloadAttachment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "*/*": unknown;
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updatePayment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PaymentInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Fee"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listFees: {
    parameters: {
      query?: {
        direction?: components["schemas"]["FeeDirection"];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["FeePage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getFeeSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["FeeSummary"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listCalendarItems: {
    parameters: {
      query?: {
        /** @description Inclusive lower bound of `startAt`. */
        from?: components["parameters"]["From"];
        /** @description Exclusive upper bound of `startAt`. */
        to?: components["parameters"]["To"];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CalendarItemPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getCalendarItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CalendarItem"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  createNote: {
    parameters: {
      query?: never;
      header?: {
        /** @description A retry with the same key returns the resource of the first request. */
        "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
      };
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["NoteInput"];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CalendarNote"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updateNote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["NoteInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CalendarNote"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  deleteNote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  createAlarm: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["AlarmInput"];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Alarm"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  deleteAlarm: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  listThreads: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ThreadPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  openThread: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ThreadInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Thread"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getThread: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Thread"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listMessages: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["MessagePage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  sendMessage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["MessageInput"];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Message"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  markThreadRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ThreadReadInput"];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["NotificationPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  markNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["NotificationReadInput"];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  getUnreadCounts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["UnreadCounts"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updatePushToken: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PushTokenInput"];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  getEntitlements: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Entitlements"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  submitPurchase: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PurchaseInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Entitlements"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  receiveAppStoreNotification: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["AppStoreNotificationInput"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  getCityFollows: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CityFollows"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  updateCityFollows: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["CityFollows"];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CityFollows"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listCityFeed: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["OpenJobPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listVenues: {
    parameters: {
      query?: {
        /** @description The viewport as `west,south,east,north`, in degrees. */
        bbox?: string;
        /** @description Sorts by the distance from `lng,lat`, in degrees. */
        near?: string;
        kind?: components["schemas"]["VenueKind"];
        /** @description Word prefixes of the name, in any order, letter case and diacritics. */
        q?: string;
        /** @description Adds `presentUsers` to each venue. */
        includeUsers?: boolean;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["VenuePage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getVenue: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["VenueDetail"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  listVenuePresences: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["VenuePresencePage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  getPresence: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["CurrentPresence"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  startPresence: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PresenceInput"];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Presence"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  endPresence: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  listBlocks: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components["parameters"]["Cursor"];
        limit?: components["parameters"]["Limit"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["BlockPage"];
        };
      };
      default: components["responses"]["Problem"];
    };
  };
  blockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  unblockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components["parameters"]["Id"];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
  createAbuseReport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["AbuseReportInput"];
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components["responses"]["Problem"];
    };
  };
}
