paths:
  /auth/sign-up:
    post:
      operationId: signUp
      x-rate-limited: true
      summary: Create an account
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Token'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sign-in:
    post:
      operationId: signIn
      x-rate-limited: true
      summary: Start an auth session
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Token'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sign-out:
    post:
      operationId: signOut
      x-organization-optional: true
      summary: End the auth session
      tags: [Auth]
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      x-rate-limited: true
      summary: Email a reset code; the answer is the same for an unknown email
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequestInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /auth/reset-password:
    post:
      operationId: resetPassword
      x-rate-limited: true
      summary: Set a password with a reset code and end all other auth sessions
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Token'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/change-password:
    post:
      operationId: changePassword
      x-organization-optional: true
      summary: Change the password and end all other auth sessions
      tags: [Auth]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChangeInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /me:
    get:
      operationId: getMe
      x-organization-optional: true
      summary: Get the caller's account, member record and organization
      tags: [Me, Members]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Me'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateProfile
      x-organization-optional: true
      summary: Change the caller's name and language
      tags: [Me, Members]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Me'}
        default: {$ref: '#/components/responses/Problem'}
  /me/delete:
    post:
      operationId: deleteAccount
      x-organization-optional: true
      summary: Erase the account and anonymize its member
      tags: [Auth]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordConfirmationInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /organizations:
    post:
      operationId: createOrganization
      x-organization-optional: true
      summary: Create an organization that the caller owns
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrganizationInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Organization'}
        default: {$ref: '#/components/responses/Problem'}
  /organization:
    put:
      operationId: updateOrganization
      summary: Change the caller's organization (HR)
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrganizationInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Organization'}
        default: {$ref: '#/components/responses/Problem'}
  /organization/delete:
    post:
      operationId: deleteOrganization
      summary: Delete the organization with all its records (owner)
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordConfirmationInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /time-zones:
    get:
      operationId: listTimeZones
      x-organization-optional: true
      summary: List the accepted time zones
      tags: [Reference]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeZoneList'}
        default: {$ref: '#/components/responses/Problem'}
  /currencies:
    get:
      operationId: listCurrencies
      x-organization-optional: true
      summary: List the accepted currencies
      tags: [Reference]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CurrencyList'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    Token:
      type: object
      required: [token]
      properties:
        token: {type: string}
    User:
      type: object
      required: [id, email, displayName, language]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        language: {$ref: '#/components/schemas/Language'}
    UtcOffsetPeriod:
      type: object
      required: [from, offsetMinutes]
      properties:
        from: {type: string, format: date-time}
        offsetMinutes: {type: integer, description: In force from that instant until the next period}
    Organization:
      type: object
      required: [id, name, timeZone, currency, createdAt, utcOffsets]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        timeZone: {type: string}
        currency: {type: string}
        createdAt: {type: string, format: date-time}
        utcOffsets:
          type: array
          items: {$ref: '#/components/schemas/UtcOffsetPeriod'}
          description: Three years back and two ahead, for devices that reject the zone name
    Me:
      type: object
      required: [user, member, organization, hasDirectReports]
      properties:
        user: {$ref: '#/components/schemas/User'}
        member:
          allOf:
            - {$ref: '#/components/schemas/Member'}
          nullable: true
        organization:
          allOf:
            - {$ref: '#/components/schemas/Organization'}
          nullable: true
        hasDirectReports: {type: boolean}
    SignUpInput:
      type: object
      required: [email, password, displayName]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
        password: {type: string, format: password, minLength: 8, maxLength: 72}
        displayName: {type: string, minLength: 1, maxLength: 80}
        language: {$ref: '#/components/schemas/Language'}
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
        password: {type: string, format: password, minLength: 1, maxLength: 1024}
    PasswordResetRequestInput:
      type: object
      required: [email]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
    PasswordResetInput:
      type: object
      required: [email, code, password]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
        code: {type: string, minLength: 1, maxLength: 32}
        password: {type: string, format: password, minLength: 8, maxLength: 72}
    PasswordChangeInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {type: string, format: password, minLength: 1, maxLength: 1024}
        newPassword: {type: string, format: password, minLength: 8, maxLength: 72}
    PasswordConfirmationInput:
      type: object
      required: [password]
      properties:
        password: {type: string, format: password, minLength: 1, maxLength: 1024}
    ProfileInput:
      type: object
      required: [displayName, language]
      properties:
        displayName: {type: string, minLength: 1, maxLength: 80}
        language: {$ref: '#/components/schemas/Language'}
    OrganizationInput:
      type: object
      required: [name, timeZone]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        timeZone: {type: string, minLength: 1, maxLength: 64}
        currency: {type: string, minLength: 3, maxLength: 3}
    TimeZone:
      type: object
      required: [name, offsetMinutes]
      properties:
        name: {type: string}
        offsetMinutes: {type: integer}
    Currency:
      type: object
      required: [code, digits]
      properties:
        code: {type: string}
        digits: {type: integer}
    TimeZoneList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeZone'}}
        nextCursor: {type: string, nullable: true}
    CurrencyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Currency'}}
        nextCursor: {type: string, nullable: true}
