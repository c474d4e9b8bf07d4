paths:
  jobs:
    get:
      operationId: listOpenJobs
      summary: Lists open, unexpired jobs, soonest first.
      parameters:
        - name: city
          in: query
          schema: { $ref: "common.yaml#/schemas/City" }
        - name: district
          in: query
          schema: { $ref: "common.yaml#/schemas/District" }
        - name: type
          in: query
          schema: { $ref: "jobSchemas.yaml#/schemas/JobType" }
        - name: q
          in: query
          schema: { type: string, maxLength: 100 }
        - name: venueId
          in: query
          schema: { $ref: "common.yaml#/schemas/Id" }
        - $ref: "common.yaml#/parameters/From"
        - $ref: "common.yaml#/parameters/To"
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/OpenJobPage" } }
        default: { $ref: "common.yaml#/responses/Problem" }
    post:
      operationId: createJob
      summary: Posts a job.
      parameters:
        - $ref: "common.yaml#/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/JobInput" } } }
      responses:
        "201":
          description: Created
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myJobs:
    get:
      operationId: listMyJobs
      summary: Lists the jobs that the user gave, took or applied to, by section.
      parameters:
        - name: relation
          in: query
          schema: { $ref: "jobSchemas.yaml#/schemas/JobRelation" }
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/MyJobPage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  job:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: getJob
      summary: Returns a job as the user may see it.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    put:
      operationId: updateJob
      summary: Replaces the fields of an open job.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/JobInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobApplications:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: listApplications
      summary: Lists the applications of a job for its owner, oldest first.
      parameters:
        - name: status
          in: query
          schema: { $ref: "jobSchemas.yaml#/schemas/ApplicationStatus" }
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/ApplicantPage" } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobApply:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: applyToJob
      summary: Creates or revives the application of the user.
      requestBody:
        content: { application/json: { schema: { $ref: "#/schemas/ApplicationInput" } } }
      responses:
        "201":
          description: Created
          content:
            application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Application" } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobWithdraw:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: withdrawApplication
      summary: Withdraws the pending application of the user.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobAssign:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: assignJob
      summary: Assigns the job to an applicant and rejects the others.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/AssignInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobCancel:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: cancelJob
      summary: Cancels an open or assigned job.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobAcknowledge:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: acknowledgeJob
      summary: Records that the assignee will attend.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobCheckIn:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: checkInToJob
      summary: Records that the assignee has arrived.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobUnassign:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: unassignJob
      summary: Ends the assignment and reopens the job.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/UnassignInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobMarkDone:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: markJobDone
      summary: Claims completion, with an optional report.
      requestBody:
        content: { application/json: { schema: { $ref: "#/schemas/CompletionReportInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobRejectCompletion:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: rejectCompletion
      summary: Returns a claimed job to its assignee, once per assignment.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/RejectCompletionInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobConfirmDone:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: confirmJobDone
      summary: Completes a claimed job.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobHistory:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: listJobEvents
      summary: Lists the events of a job, oldest first. An assignee gets those of their own assignments.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/JobEventPage" } }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  JobInput:
    type: object
    additionalProperties: false
    required: [type, title, city, district, venueName, startAt, durationMin, feeKurus]
    properties:
      type: { $ref: "jobSchemas.yaml#/schemas/JobType" }
      title: { type: string, minLength: 1, maxLength: 80, pattern: "\\S" }
      description: { type: string, maxLength: 1000 }
      city: { $ref: "common.yaml#/schemas/City" }
      district: { $ref: "common.yaml#/schemas/District" }
      venueName: { type: string, minLength: 1, maxLength: 120, pattern: "\\S" }
      venueId: { $ref: "common.yaml#/schemas/NullableId" }
      venuePoint: { $ref: "jobSchemas.yaml#/schemas/VenuePoint" }
      startAt: { $ref: "common.yaml#/schemas/Timestamp" }
      durationMin: { type: integer, minimum: 1, maximum: 1440 }
      feeKurus: { $ref: "common.yaml#/schemas/Kurus" }
  ApplicationInput:
    type: object
    additionalProperties: false
    properties:
      message: { type: string, maxLength: 300 }
  AssignInput:
    type: object
    additionalProperties: false
    required: [applicationId]
    properties:
      applicationId: { $ref: "common.yaml#/schemas/Id" }
  UnassignReason: { type: string, enum: [unavailable, conflict_of_interest, no_show, other] }
  UnassignInput:
    type: object
    additionalProperties: false
    required: [reason]
    properties:
      reason: { $ref: "#/schemas/UnassignReason" }
      note: { type: string, maxLength: 500 }
  CompletionReportInput:
    type: object
    additionalProperties: false
    properties:
      summary: { type: string, maxLength: 2000 }
      nextHearingAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      expensesKurus: { $ref: "common.yaml#/schemas/Kurus" }
  RejectCompletionInput:
    type: object
    additionalProperties: false
    required: [note]
    properties:
      note: { type: string, minLength: 1, maxLength: 500, pattern: "\\S" }
  JobWatchPayload:
    type: object
    description: Payload of the socket events `job:watch`, `job:unwatch` and `job:changed`.
    additionalProperties: false
    required: [jobId]
    properties:
      jobId: { $ref: "common.yaml#/schemas/Id" }
