paths:
  jobCaseDetails:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: getCaseDetails
      summary: Returns the case details to the owner or the current assignee.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CaseDetails" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    put:
      operationId: updateCaseDetails
      summary: Replaces the case details. Owner only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/CaseDetailsInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CaseDetails" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobCertificate:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    put:
      operationId: updateCertificate
      summary: Records whether the authorisation certificate is filed on UYAP. Owner only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/CertificateInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/Job" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobAttachments:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: listAttachments
      summary: Lists the attachments of the current assignment, oldest first. The owner also gets those of ended assignments.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/AttachmentPage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    post:
      operationId: uploadAttachment
      summary: Adds a file of at most 10 MB to the current assignment. A retry returns the first upload.
      parameters:
        - name: kind
          in: query
          schema: { $ref: "#/schemas/AttachmentKind" }
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                fileName:
                  type: string
                  maxLength: 200
                  description: Replaces the name of `file`, which React Native percent-encodes.
      responses:
        "201":
          description: Created
          content: { application/json: { schema: { $ref: "#/schemas/Attachment" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  attachment:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    delete:
      operationId: deleteAttachment
      summary: Deletes an attachment whose `canDelete` is true.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

  attachmentContent:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: downloadAttachment
      summary: Returns the file as a download.
      responses:
        "200":
          description: OK
          content: { "*/*": {} }
        default: { $ref: "common.yaml#/responses/Problem" }

  assignmentPayment:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    put:
      operationId: updatePayment
      summary: Sets or clears `paidAt` for the owner, and `receivedAt` for the assignee.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/PaymentInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Fee" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myFees:
    get:
      operationId: listFees
      summary: Lists the assignments in which done has been claimed, newest claim first.
      parameters:
        - name: direction
          in: query
          schema: { $ref: "#/schemas/FeeDirection" }
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/FeePage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myFeesSummary:
    get:
      operationId: getFeeSummary
      summary: Returns the unsettled amounts and the totals of each month.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/FeeSummary" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  CaseDetailsInput:
    type: object
    additionalProperties: false
    properties:
      court: { type: string, maxLength: 120 }
      fileNumber: { type: string, maxLength: 60 }
      representedSide: { type: string, maxLength: 80 }
      instructions: { type: string, maxLength: 2000 }
  CaseDetails:
    type: object
    description: Empty strings and a null `updatedAt` until the owner has written them.
    additionalProperties: false
    required: [court, fileNumber, representedSide, instructions, updatedAt]
    properties:
      court: { type: string }
      fileNumber: { type: string }
      representedSide: { type: string }
      instructions: { type: string }
      updatedAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
  CertificateInput:
    type: object
    additionalProperties: false
    required: [isFiled]
    properties:
      isFiled: { type: boolean }
  AttachmentKind: { type: string, enum: [document, certificate, hearing_record] }
  Attachment:
    type: object
    additionalProperties: false
    required:
      [
        id,
        jobId,
        uploaderId,
        kind,
        fileName,
        contentType,
        sizeBytes,
        createdAt,
        isShared,
        canDelete,
      ]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      jobId: { $ref: "common.yaml#/schemas/Id" }
      uploaderId: { $ref: "common.yaml#/schemas/Id" }
      kind: { $ref: "#/schemas/AttachmentKind" }
      fileName: { type: string }
      contentType: { type: string }
      sizeBytes: { type: integer }
      createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
      isShared:
        type: boolean
        description: "False once its assignment has ended. Only the owner sees it then."
      canDelete: { type: boolean }
  AttachmentPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Attachment" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  PaymentInput:
    type: object
    additionalProperties: false
    required: [isSettled]
    properties:
      isSettled: { type: boolean }
  FeeDirection: { type: string, enum: [payable, receivable] }
  Fee:
    type: object
    additionalProperties: false
    required:
      [
        assignmentId,
        direction,
        job,
        counterpart,
        feeKurus,
        expensesKurus,
        claimedAt,
        paidAt,
        receivedAt,
        isSettled,
        iban,
      ]
    properties:
      assignmentId: { $ref: "common.yaml#/schemas/Id" }
      direction: { $ref: "#/schemas/FeeDirection" }
      job: { $ref: "jobSchemas.yaml#/schemas/JobSummary" }
      counterpart: { $ref: "users.yaml#/schemas/UserSummary" }
      feeKurus: { type: integer }
      expensesKurus: { type: integer }
      claimedAt: { $ref: "common.yaml#/schemas/Timestamp" }
      paidAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      receivedAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      isSettled:
        type: boolean
        description: "Payable fees are settled by either mark, receivable fees by `receivedAt`."
      iban:
        type: string
        nullable: true
        description: "The IBAN of the assignee, on a payable fee."
  FeePage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Fee" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  FeeSummary:
    type: object
    additionalProperties: false
    required: [toPayKurus, toReceiveKurus, months]
    properties:
      toPayKurus: { type: integer }
      toReceiveKurus: { type: integer }
      months: { type: array, items: { $ref: "#/schemas/FeeMonth" } }
  FeeMonth:
    type: object
    description: Fees plus expenses, settled or not.
    additionalProperties: false
    required: [month, payableKurus, receivableKurus]
    properties:
      month: { type: string, description: "YYYY-MM of `claimedAt` in Turkey time." }
      payableKurus: { type: integer }
      receivableKurus: { type: integer }
