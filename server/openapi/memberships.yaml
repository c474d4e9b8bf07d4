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
      summary: Lists new open jobs in the followed cities.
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
    required: [active, expiresAt]
    properties:
      active: { type: boolean }
      expiresAt: { $ref: "common.yaml#/schemas/NullableTimestamp" }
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
      receipt: { type: string, minLength: 1, maxLength: 20000 }
  AppStoreNotificationInput:
    type: object
    required: [signedPayload]
    properties:
      signedPayload: { type: string }
  CityFollow:
    type: object
    additionalProperties: false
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
      alertsEnabled: { type: boolean }
