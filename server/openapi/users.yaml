paths:
  me:
    get:
      operationId: getMe
      x-allow-suspended: true
      x-allow-without-profile: true
      summary: Returns the signed-in user.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Me" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    put:
      operationId: updateMe
      x-allow-without-profile: true
      summary: Creates or replaces the profile.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/ProfileInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Me" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    delete:
      operationId: deleteMe
      x-allow-without-profile: true
      x-allow-suspended: true
      summary: Deletes the account.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

  myExport:
    get:
      operationId: exportMe
      x-allow-without-profile: true
      x-allow-suspended: true
      summary: Returns everything stored about the user.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { type: object, additionalProperties: true } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  provinces:
    get:
      operationId: listProvinces
      x-allow-without-profile: true
      summary: Lists the 81 provinces in Turkish alphabetical order.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/ProvincePage" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  user:
    parameters: [{ $ref: "common.yaml#/parameters/Id" }]
    get:
      operationId: getUser
      summary: Returns the profile of a visible user, or of one whom the viewer has blocked.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/UserDetail" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  UserSummary:
    type: object
    required: [id, fullName, barCity, isSecondBar, ratingAvg, ratingCount, isVerified, deleted]
    properties:
      id: { $ref: "common.yaml#/schemas/Id" }
      fullName: { type: string, nullable: true, description: "Null for a deleted user." }
      barCity: { type: string, nullable: true }
      isSecondBar: { type: boolean }
      ratingAvg: { type: number, nullable: true, description: One decimal. Null without reviews. }
      ratingCount: { type: integer }
      isVerified:
        type: boolean
        description: "An operator has checked the user against the bar roll."
      deleted: { type: boolean }
  UserProfile:
    allOf:
      - $ref: "#/schemas/UserSummary"
      - type: object
        required: [barRegistryNo, homeCity, givenJobCount, takenJobCount, createdAt]
        properties:
          barRegistryNo: { type: string, nullable: true }
          homeCity: { type: string, nullable: true }
          givenJobCount: { type: integer, description: "Completed jobs as the owner." }
          takenJobCount: { type: integer, description: "Completed jobs as the assignee." }
          createdAt: { $ref: "common.yaml#/schemas/Timestamp" }
  UserDetail:
    allOf:
      - $ref: "#/schemas/UserProfile"
      - type: object
        required: [isBlocked, activeAssignmentCount]
        properties:
          isBlocked: { type: boolean, description: The viewer has blocked the user. }
          activeAssignmentCount:
            type: integer
            description: Assignments between the two that a block would end.
  Me:
    allOf:
      - $ref: "#/schemas/UserProfile"
      - type: object
        required: [email, hasProfile, isSuspended, phone, officeAddress, taxOffice, taxNumber, iban]
        properties:
          email: { type: string }
          hasProfile: { type: boolean }
          isSuspended: { type: boolean }
          phone: { type: string, nullable: true }
          officeAddress: { type: string, nullable: true }
          taxOffice: { type: string, nullable: true }
          taxNumber: { type: string, nullable: true }
          iban: { type: string, nullable: true }
  ProfileInput:
    type: object
    additionalProperties: false
    required: [fullName, barCity, barRegistryNo, homeCity]
    properties:
      fullName: { type: string, minLength: 1, maxLength: 80, pattern: "\\S" }
      barCity: { $ref: "common.yaml#/schemas/City" }
      isSecondBar: { type: boolean }
      barRegistryNo: { type: string, minLength: 1, maxLength: 20, pattern: "\\S" }
      homeCity: { $ref: "common.yaml#/schemas/City" }
      phone: { type: string, nullable: true, maxLength: 30 }
      officeAddress: { type: string, nullable: true, maxLength: 300 }
      taxOffice: { type: string, nullable: true, maxLength: 80 }
      taxNumber: { type: string, nullable: true, maxLength: 20 }
      iban: { type: string, nullable: true, maxLength: 50 }
  Province:
    type: object
    additionalProperties: false
    required: [plate, name, lat, lng, hasSecondBar, districts]
    properties:
      plate: { type: string }
      name: { $ref: "common.yaml#/schemas/City" }
      lat: { $ref: "common.yaml#/schemas/Latitude" }
      lng: { $ref: "common.yaml#/schemas/Longitude" }
      hasSecondBar: { type: boolean }
      districts: { type: array, items: { $ref: "common.yaml#/schemas/District" } }
  ProvincePage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: "#/schemas/Province" } }
      nextCursor: { $ref: "common.yaml#/schemas/NextCursor" }
