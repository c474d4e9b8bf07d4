schemas:
  JobType:
    type: string
    enum: [hearing, police_statement, file_review, filing, enforcement_office, other]
  JobStatus: { type: string, enum: [open, assigned, done_claimed, completed, cancelled] }
  JobAction:
    type: string
    enum:
      [
        edit,
        apply,
        withdraw,
        assign,
        cancel,
        acknowledge,
        check-in,
        unassign,
        mark-done,
        reject-completion,
        confirm-done,
        rate,
      ]
  JobRole:
    type: string
    enum: [owner, assignee, applicant, other]
    description: "An `applicant` has a pending application."
  JobRelation: { type: string, enum: [given, taken, applied] }
  ApplicationStatus: { type: string, enum: [pending, accepted, rejected, withdrawn] }
  VenuePoint:
    type: object
    nullable: true
    additionalProperties: false
    required: [lat, lng]
    properties:
      lat: { $ref: "common.yaml#/schemas/Latitude" }
      lng: { $ref: "common.yaml#/schemas/Longitude" }
  JobSummary:
    type: object
    required:
      [
        id,
        ownerId,
        type,
        title,
        city,
        district,
        venueName,
        startAt,
        durationMin,
        feeKurus,
        status,
        isExpired,
      ]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      ownerId: { $ref: "common.yaml#/schemas/Id" }
      type: { $ref: "#/schemas/JobType" }
      title: { type: string }
      city: { type: string }
      district: { type: string }
      venueName: { type: string }
      startAt: { $ref: "common.yaml#/schemas/Timestamp" }
      durationMin: { type: integer }
      feeKurus: { type: integer }
      status: { $ref: "#/schemas/JobStatus" }
      isExpired:
        type: boolean
        description: "The job is open but no longer accepts applications."
  OpenJob:
    allOf:
      - $ref: "#/schemas/JobSummary"
      - type: object
        required: [owner, applicantCount, role]
        properties:
          owner: { $ref: "users.yaml#/schemas/UserSummary" }
          applicantCount: { type: integer, description: "Pending applications." }
          role: { $ref: "#/schemas/JobRole" }
  OpenJobPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/OpenJob" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  MyJob:
    allOf:
      - $ref: "#/schemas/JobSummary"
      - type: object
        required: [relation, section, nextAction, applicantCount, applicationStatus]
        properties:
          relation: { $ref: "#/schemas/JobRelation" }
          section: { type: string, enum: [needs_action, upcoming, past] }
          nextAction:
            type: string
            nullable: true
            enum: [assign, edit, acknowledge, mark-done, confirm-done, rate, null]
          applicantCount: { type: integer }
          applicationStatus:
            type: string
            nullable: true
            enum: [pending, accepted, rejected, withdrawn, null]
  MyJobPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/MyJob" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  Job:
    allOf:
      - $ref: "#/schemas/JobSummary"
      - type: object
        required:
          [
            description,
            venueId,
            venuePoint,
            assigneeId,
            owner,
            applicantCount,
            role,
            allowedActions,
            isOnCalendar,
            expiresAt,
            autoCompleteAt,
            createdAt,
            updatedAt,
          ]
        properties:
          description: { type: string }
          venueId: { $ref: "common.yaml#/schemas/NullableId" }
          venuePoint: { $ref: "#/schemas/VenuePoint" }
          assigneeId:
            type: string
            nullable: true
            description: "Null for anyone but the owner and the assignee."
          owner: { $ref: "users.yaml#/schemas/UserProfile" }
          applicantCount: { type: integer, description: "Pending applications." }
          role: { $ref: "#/schemas/JobRole" }
          allowedActions: { type: array, items: { $ref: "#/schemas/JobAction" } }
          isOnCalendar: { type: boolean }
          expiresAt: { $ref: "common.yaml#/schemas/Timestamp" }
          autoCompleteAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
          createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
          updatedAt: { $ref: "common.yaml#/schemas/Timestamp" }
          myApplication: { $ref: "#/schemas/Application" }
          myReview: { $ref: "reviews.yaml#/schemas/Review" }
          assignment: { $ref: "#/schemas/Assignment" }
          scheduleHint: { $ref: "#/schemas/ScheduleHint" }
  ScheduleHint:
    type: object
    description: A job that the user has taken, which overlaps this open job or is at its venue that day.
    additionalProperties: false
    required: [kind, type, venueName, startAt]
    properties:
      kind: { type: string, enum: [overlap, same_venue] }
      type: { $ref: "#/schemas/JobType" }
      venueName: { type: string }
      startAt: { $ref: "common.yaml#/schemas/Timestamp" }
  Application:
    type: object
    required: [id, jobId, applicantId, message, status, createdAt]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      jobId: { $ref: "common.yaml#/schemas/Id" }
      applicantId: { $ref: "common.yaml#/schemas/Id" }
      message: { type: string }
      status: { $ref: "#/schemas/ApplicationStatus" }
      createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
  Applicant:
    allOf:
      - $ref: "#/schemas/Application"
      - type: object
        required: [applicant, hasScheduleConflict, isAtVenue]
        properties:
          applicant: { $ref: "users.yaml#/schemas/UserProfile" }
          hasScheduleConflict:
            type: boolean
            description: "The applicant has taken an overlapping job."
          isAtVenue:
            type: boolean
            description: "The applicant has an active presence at the venue."
  ApplicantPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Applicant" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  Assignment:
    type: object
    description: The latest assignment to which the user is a party. A cancellation or an unassignment sets `endedAt`.
    additionalProperties: false
    required:
      [
        id,
        assignee,
        feeKurus,
        createdAt,
        acknowledgedAt,
        checkedInAt,
        endedAt,
        counterpartPhone,
        assigneeOffice,
        assigneeIban,
        certificateStatus,
        attachmentCount,
        report,
        completionRejectionNote,
        paidAt,
        receivedAt,
      ]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      assignee: { $ref: "users.yaml#/schemas/UserProfile" }
      feeKurus: { type: integer }
      createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
      acknowledgedAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      checkedInAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      endedAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      counterpartPhone:
        type: string
        nullable: true
        description: "Null after a cancellation, an unassignment or a block."
      assigneeOffice:
        type: object
        description: For the owner, from the acknowledgement until completion.
        nullable: true
        additionalProperties: false
        required: [officeAddress, taxOffice, taxNumber]
        properties:
          officeAddress: { type: string, nullable: true }
          taxOffice: { type: string, nullable: true }
          taxNumber: { type: string, nullable: true }
      assigneeIban:
        type: string
        nullable: true
        description: "For the owner, once done has been claimed."
      certificateStatus: { type: string, enum: [missing, attached, filed] }
      attachmentCount: { type: integer }
      report:
        type: object
        description: Null until done is claimed. It outlives a rejection or a cancellation.
        nullable: true
        additionalProperties: false
        required: [summary, nextHearingAt, expensesKurus, claimedAt, isEarly]
        properties:
          summary: { type: string }
          nextHearingAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
          expensesKurus: { type: integer }
          claimedAt: { $ref: "common.yaml#/schemas/Timestamp" }
          isEarly: { type: boolean, description: "Claimed before `startAt`." }
      completionRejectionNote: { type: string, nullable: true }
      paidAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      receivedAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
  JobEvent:
    type: object
    description: An event without `actor` is an action of the server.
    additionalProperties: false
    required: [id, action, reason, note, createdAt]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      action: { $ref: "#/schemas/JobAction" }
      actor: { $ref: "users.yaml#/schemas/UserSummary" }
      reason: { type: string, nullable: true, description: "An `UnassignReason`." }
      note: { type: string, nullable: true }
      createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
  JobEventPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/JobEvent" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
