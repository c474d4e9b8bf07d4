paths:
  venues:
    get:
      operationId: listVenues
      summary: Lists venues by viewport, distance or name.
      description: >-
        Returns a single page. Without `near`, venues with users present come first and courthouses
        next, spread over the viewport.
      parameters:
        - name: bbox
          in: query
          description: The viewport as `west,south,east,north`, in degrees.
          schema: { type: string, maxLength: 120 }
        - name: near
          in: query
          description: Sorts by the distance from `lng,lat`, in degrees.
          schema: { type: string, maxLength: 60 }
        - { name: kind, in: query, schema: { $ref: "#/schemas/VenueKind" } }
        - name: q
          in: query
          description: Word prefixes of the name, in any order, letter case and diacritics.
          schema: { type: string, maxLength: 120 }
        - name: includeUsers
          in: query
          description: Adds `presentUsers` to each venue.
          schema: { type: boolean, default: false }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 200 }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/VenuePage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  venue:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: getVenue
      summary: Returns a venue with its open job count.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/VenueDetail" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  venuePresence:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: listVenuePresences
      summary: Lists the users who are present at a venue.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/VenuePresencePage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  presence:
    get:
      operationId: getPresence
      summary: Returns the active presence of the user, if any.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CurrentPresence" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    post:
      operationId: startPresence
      summary: Makes the user visible at a venue within 500 m. The position is not stored.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/PresenceInput" } } }
      responses:
        "201":
          description: Created
          content: { application/json: { schema: { $ref: "#/schemas/Presence" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    delete:
      operationId: endPresence
      summary: Ends the presence of the user.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  VenueKind: { type: string, enum: [courthouse, police, bar] }
  Venue:
    type: object
    required: [id, kind, name, lat, lng, presenceCount]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      kind: { $ref: "#/schemas/VenueKind" }
      name: { type: string }
      lat: { $ref: "common.yaml#/schemas/Latitude" }
      lng: { $ref: "common.yaml#/schemas/Longitude" }
      presenceCount:
        type: integer
        description: Includes the user. Excludes blocked and suspended users.
      presentUsers:
        type: array
        description: With `includeUsers`, the users who stay longest.
        maxItems: 6
        items: { $ref: "users.yaml#/schemas/UserSummary" }
  VenueDetail:
    allOf:
      - $ref: "#/schemas/Venue"
      - type: object
        required: [openJobCount]
        properties:
          openJobCount: { type: integer }
  VenuePage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Venue" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
  PresenceInput:
    type: object
    additionalProperties: false
    required: [venueId, lat, lng, durationHours]
    properties:
      venueId: { $ref: "common.yaml#/schemas/Id" }
      lat: { $ref: "common.yaml#/schemas/Latitude" }
      lng: { $ref: "common.yaml#/schemas/Longitude" }
      durationHours: { type: integer, minimum: 1, maximum: 8 }
  Presence:
    type: object
    description: "`lat` and `lng` are the venue's point, never the user's position."
    additionalProperties: false
    required: [userId, venueId, venueName, lat, lng, expiresAt]
    properties:
      userId: { $ref: "common.yaml#/schemas/Id" }
      venueId: { $ref: "common.yaml#/schemas/Id" }
      venueName: { type: string }
      lat: { $ref: "common.yaml#/schemas/Latitude" }
      lng: { $ref: "common.yaml#/schemas/Longitude" }
      expiresAt: { $ref: "common.yaml#/schemas/Timestamp" }
  CurrentPresence:
    type: object
    additionalProperties: false
    properties:
      presence: { $ref: "#/schemas/Presence" }
  VenuePresence:
    type: object
    additionalProperties: false
    required: [userId, user, expiresAt]
    properties:
      userId: { $ref: "common.yaml#/schemas/Id" }
      user: { $ref: "users.yaml#/schemas/UserSummary" }
      expiresAt: { $ref: "common.yaml#/schemas/Timestamp" }
  VenuePresencePage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/VenuePresence" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
