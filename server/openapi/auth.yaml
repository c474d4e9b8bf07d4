paths:
  health:
    get:
      operationId: getHealth
      summary: Reports whether the server can reach its database.
      security: []
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Health" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  authCode:
    post:
      operationId: requestSignInCode
      summary: Mails a one-time code, whether or not the address is registered.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/SignInCodeInput" } } }
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

  authVerify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a one-time code for a session token.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/schemas/VerifyCodeInput" } } }
      responses:
        "200":
          description: OK
          content: { application/json: { schema: { $ref: "#/schemas/Session" } } }
        default: { $ref: "common.yaml#/responses/Problem" }

  authSession:
    delete:
      operationId: deleteSession
      x-allow-without-profile: true
      x-allow-suspended: true
      summary: Revokes the current session.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

  authOtherSessions:
    delete:
      operationId: deleteOtherSessions
      x-allow-without-profile: true
      summary: Revokes every session of the user except the current one.
      responses:
        "204": { description: No content }
        default: { $ref: "common.yaml#/responses/Problem" }

schemas:
  Health:
    type: object
    additionalProperties: false
    required: [status]
    properties:
      status: { type: string, enum: [ok] }
  Email: { type: string, minLength: 3, maxLength: 254 }
  SignInCodeInput:
    type: object
    additionalProperties: false
    required: [email]
    properties:
      email: { $ref: "#/schemas/Email" }
  VerifyCodeInput:
    type: object
    additionalProperties: false
    required: [email, code]
    properties:
      email: { $ref: "#/schemas/Email" }
      code: { type: string, minLength: 6, maxLength: 20 }
  Session:
    type: object
    additionalProperties: false
    required: [token, user]
    properties:
      token: { type: string }
      user: { $ref: "users.yaml#/schemas/Me" }
