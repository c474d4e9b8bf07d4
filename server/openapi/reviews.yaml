paths:
  jobRate:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: rateJob
      summary: Reviews the other party of a completed job.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/ReviewInput" } } }
      responses:
        "201":
          description: Created
          content: { application/json: { schema: { $ref: "#/schemas/Review" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  review:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    put:
      operationId: updateReview
      summary: Edits a review within 7 days of its creation.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/ReviewInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Review" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  userReviews:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: listUserReviews
      summary: Lists the reviews that a user has received, newest first.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/ReceivedReviewPage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  ReviewInput:
    type: object
    additionalProperties: false
    required: [stars]
    properties:
      stars: { type: integer, minimum: 1, maximum: 5 }
      comment: { type: string, maxLength: 500 }
  Review:
    type: object
    required: [id, jobId, authorId, targetId, stars, comment, createdAt, editableUntil]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      jobId: { $ref: "common.yaml#/schemas/Id" }
      authorId: { $ref: "common.yaml#/schemas/Id" }
      targetId: { $ref: "common.yaml#/schemas/Id" }
      stars: { type: integer }
      comment: { type: string }
      createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
      editableUntil: { $ref: "common.yaml#/schemas/Timestamp" }
  ReceivedReview:
    allOf:
      - $ref: "#/schemas/Review"
      - type: object
        required: [author, jobType]
        properties:
          author: { $ref: "users.yaml#/schemas/UserSummary" }
          jobType: { $ref: "jobSchemas.yaml#/schemas/JobType" }
  ReceivedReviewPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/ReceivedReview" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
