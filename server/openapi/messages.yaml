paths:
  threads:
    get:
      operationId: listThreads
      summary: Lists the threads of the user, most recent first.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/ThreadPage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    post:
      operationId: openThread
      summary: Returns the job or map thread with `userId`, creating it if necessary.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/ThreadInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Thread" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  thread:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: getThread
      summary: Returns a thread.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Thread" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  threadMessages:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: listMessages
      summary: Lists the messages of a thread, newest first.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/MessagePage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    post:
      operationId: sendMessage
      summary: Sends a message. A repeated `clientMessageId` returns the first message.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/MessageInput" } } }
      responses:
        "201":
          description: Created
          content: { application/json: { schema: { $ref: "#/schemas/Message" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  threadRead:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    put:
      operationId: markThreadRead
      summary: Marks the messages up to `sequence` as read.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/ThreadReadInput" } } }
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  ThreadInput:
    type: object
    additionalProperties: false
    required: [userId]
    properties:
      userId: { $ref: "common.yaml#/schemas/Id" }
      jobId: { $ref: "common.yaml#/schemas/Id" }
  ThreadReadInput:
    type: object
    additionalProperties: false
    required: [sequence]
    properties:
      sequence: { type: integer, minimum: 0, maximum: 2147483647 }
  Thread:
    type: object
    additionalProperties: false
    required:
      [
        id,
        memberIds,
        counterpart,
        jobId,
        venueName,
        lastAt,
        unreadCount,
        counterpartReadSequence,
        isReadOnly,
      ]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      memberIds: { type: array, items: { $ref: "common.yaml#/schemas/Id" } }
      counterpart: { $ref: "users.yaml#/schemas/UserSummary" }
      jobId: { $ref: "common.yaml#/schemas/NullableId" }
      job: { $ref: "jobSchemas.yaml#/schemas/JobSummary" }
      venueName: { type: string, nullable: true }
      lastAt: { $ref: "common.yaml#/schemas/Timestamp" }
      lastMessage: { $ref: "#/schemas/Message" }
      unreadCount: { type: integer }
      counterpartReadSequence: { type: integer }
      isReadOnly: { type: boolean }
  ThreadPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Thread" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  ClientMessageId: { type: string, minLength: 1, maxLength: 64 }
  MessageText: { type: string, minLength: 1, maxLength: 1000, pattern: "\\S" }
  MessageInput:
    type: object
    additionalProperties: false
    required: [clientMessageId, text]
    properties:
      clientMessageId: { $ref: "#/schemas/ClientMessageId" }
      text: { $ref: "#/schemas/MessageText" }
  MessageSendPayload:
    type: object
    description: The payload of the socket event `message:send`.
    additionalProperties: false
    required: [threadId, clientMessageId, text]
    properties:
      threadId: { $ref: "common.yaml#/schemas/Id" }
      clientMessageId: { $ref: "#/schemas/ClientMessageId" }
      text: { $ref: "#/schemas/MessageText" }
  ThreadRoomPayload:
    type: object
    description: The payload of the socket events `thread:join` and `thread:leave`.
    additionalProperties: false
    required: [threadId]
    properties:
      threadId: { $ref: "common.yaml#/schemas/Id" }
  Message:
    type: object
    additionalProperties: false
    required: [id, threadId, senderId, clientMessageId, sequence, text, sentAt]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      threadId: { $ref: "common.yaml#/schemas/Id" }
      senderId: { $ref: "common.yaml#/schemas/Id" }
      clientMessageId: { type: string }
      sequence: { type: integer }
      text: { type: string }
      sentAt: { $ref: "common.yaml#/schemas/Timestamp" }
  MessagePage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Message" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
