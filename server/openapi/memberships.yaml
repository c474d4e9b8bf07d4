paths:
  myEntitlements:
    get:
      operationId: getEntitlements
      summary: Returns the three entitlements.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Entitlements" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  purchases:
    post:
      operationId: submitPurchase
      summary: Validates a store receipt and returns the resulting entitlements.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/PurchaseInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Entitlements" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  webhooksAppStore:
    post:
      operationId: receiveAppStoreNotification
      summary: Receives an App Store server notification.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/AppStoreNotificationInput" } } }
      responses:
        "200": { description: OK }
        default: { $ref: "common.yaml#/responses/Problem" }

  myCityFollows:
    get:
      operationId: getCityFollows
      summary: Returns the followed cities.
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CityFollows" } } }
        default: { $ref: "common.yaml#/responses/Problem" }
    put:
      operationId: updateCityFollows
      summary: Replaces the followed cities.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/CityFollows" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/CityFollows" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  myCityFeed:
    get:
      operationId: listCityFeed
      summary: Lists the open jobs of the last 7 days in the followed cities. Needs `cityAlerts`.
      parameters:
        - $ref: "common.yaml#/parameters/Cursor"
        - $ref: "common.yaml#/parameters/Limit"
      responses:
        "200":
          description: OK
          content:
            application/json: { schema: { $ref: "jobSchemas.yaml#/schemas/OpenJobPage" } }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  EntitlementName: { type: string, enum: [mapContact, noAds, cityAlerts] }
  Entitlement:
    type: object
    additionalProperties: false
    description: "`expiresAt` and `source` describe the period that ends last, expired or not."
    required: [active, expiresAt, source]
    properties:
      active: { type: boolean }
      expiresAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
      source: { type: string, nullable: true, enum: [ios, android, operator, null] }
  Entitlements:
    type: object
    additionalProperties: false
    required: [mapContact, noAds, cityAlerts]
    properties:
      mapContact: { $ref: "#/schemas/Entitlement" }
      noAds: { $ref: "#/schemas/Entitlement" }
      cityAlerts: { $ref: "#/schemas/Entitlement" }
  PurchaseInput:
    type: object
    additionalProperties: false
    required: [platform, receipt]
    properties:
      platform: { $ref: "common.yaml#/schemas/Platform" }
      receipt:
        type: string
        minLength: 1
        maxLength: 20000
        description: An App Store signed transaction or a Google Play purchase token.
  AppStoreNotificationInput:
    type: object
    required: [signedPayload]
    properties:
      signedPayload: { type: string }
  CityFollow:
    type: object
    additionalProperties: false
    description: An empty or absent `districts` or `types` matches every value.
    required: [city]
    properties:
      city: { $ref: "common.yaml#/schemas/City" }
      districts: { type: array, maxItems: 50, items: { $ref: "common.yaml#/schemas/District" } }
      types: { type: array, maxItems: 6, items: { $ref: "jobSchemas.yaml#/schemas/JobType" } }
  CityFollows:
    type: object
    additionalProperties: false
    required: [cities, alertsEnabled]
    properties:
      cities: { type: array, maxItems: 81, items: { $ref: "#/schemas/CityFollow" } }
      alertsEnabled:
        type: boolean
        description: True until the user turns it off. A push also needs `cityAlerts`.
