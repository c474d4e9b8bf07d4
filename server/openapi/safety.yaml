paths:
  myBlocks:
    get:
      operationId: listBlocks
      summary: Lists the users whom the user has blocked.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/BlockPage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myBlock:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    put:
      operationId: blockUser
      summary: Blocks user `id` and ends the assignments in progress between the two.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }
    delete:
      operationId: unblockUser
      summary: Unblocks user `id`.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

  abuseReports:
    post:
      operationId: createAbuseReport
      summary: Reports a review, job, user or message to the operators.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/AbuseReportInput" } } }
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  BlockPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "users.yaml#/schemas/UserSummary" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  AbuseTargetType: { type: string, enum: [review, job, user, message] }
  AbuseReason:
    type: string
    enum: [client_details, harassment, false_information, not_a_lawyer, spam, other]
  AbuseReportInput:
    type: object
    additionalProperties: false
    required: [targetType, targetId, reason]
    properties:
      targetType: { $ref: "#/schemas/AbuseTargetType" }
      targetId: { $ref: "common.yaml#/schemas/Id" }
      reason: { $ref: "#/schemas/AbuseReason" }
      note: { type: string, maxLength: 500 }
