paths:
  myCalendar:
    get:
      operationId: listCalendarItems
      summary: Lists given and taken jobs by `startAt`, with the notes and alarms of the user.
      parameters:
        - $ref: "common.yaml#/parameters/From"
        - $ref: "common.yaml#/parameters/To"
        - $ref: "common.yaml#/parameters/Cursor"
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 200 }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CalendarItemPage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myCalendarItem:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: getCalendarItem
      summary: Returns the calendar item of job `id`.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CalendarItem" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobNotes:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: createNote
      summary: Adds a private note to a calendar item.
      parameters:
        - $ref: "common.yaml#/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/NoteInput" } } }
      responses:
        "201":
          description: Created
          content: { application/json: { schema: { $ref: "#/schemas/CalendarNote" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  note:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    put:
      operationId: updateNote
      summary: Replaces the text of a note.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/NoteInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CalendarNote" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    delete:
      operationId: deleteNote
      summary: Deletes a note.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

  jobAlarms:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    post:
      operationId: createAlarm
      summary: Adds an alarm to an active calendar item.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/AlarmInput" } } }
      responses:
        "201":
          description: Created
          content: { application/json: { schema: { $ref: "#/schemas/Alarm" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  alarm:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    delete:
      operationId: deleteAlarm
      summary: Deletes an alarm.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  NoteInput:
    type: object
    additionalProperties: false
    required: [text]
    properties:
      text: { type: string, minLength: 1, maxLength: 500, pattern: "\\S" }
  CalendarNote:
    type: object
    additionalProperties: false
    required: [id, jobId, text, updatedAt]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      jobId: { $ref: "common.yaml#/schemas/Id" }
      text: { type: string }
      updatedAt: { $ref: "common.yaml#/schemas/Timestamp" }
  AlarmInput:
    type: object
    additionalProperties: false
    required: [minutesBefore]
    properties:
      minutesBefore: { type: integer, minimum: 0, maximum: 43200 }
  Alarm:
    type: object
    additionalProperties: false
    required: [id, jobId, minutesBefore]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      jobId: { $ref: "common.yaml#/schemas/Id" }
      minutesBefore: { type: integer }
  CalendarItem:
    allOf:
      - $ref: "jobSchemas.yaml#/schemas/JobSummary"
      - type: object
        required: [relation, state, notes, alarms]
        properties:
          relation: { type: string, enum: [given, taken] }
          state:
            type: string
            enum: [active, cancelled, unassigned]
            description: "An item that is not active has no alarms and is listed for 30 days."
          counterpart: { $ref: "users.yaml#/schemas/UserSummary" }
          notes: { type: array, items: { $ref: "#/schemas/CalendarNote" } }
          alarms:
            type: array
            maxItems: 5
            items: { $ref: "#/schemas/Alarm" }
            description: "Only alarms whose time has not passed."
  CalendarItemPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/CalendarItem" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
