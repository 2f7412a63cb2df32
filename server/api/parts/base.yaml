openapi: 3.0.3
info:
  title: Crewline API
  version: 1.0.0
  description: 'Projects and HR for one organization per account. The tags of an operation are the cache tags of the app: a query
    lists the data that it is built from, and a mutation the data that it changes. An operation needs a member of an organization unless it is
    public or marked x-organization-optional. x-rate-limited marks those that count against AUTH_RATE_LIMIT.
    x-short-list marks a list that always fits one page of the default size. A request may
    name the device''s IANA time zone in the X-Time-Zone header.'
servers:
  - url: /api/v1
security:
  - bearerToken: []
paths: {}
components:
  securitySchemes:
    bearerToken: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Id: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    Limit:
      name: limit
      in: query
      description: Defaults to 50
      schema: {type: integer, minimum: 1, maximum: 200}
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page
      schema: {type: string, maxLength: 2048}
  responses:
    Problem:
      description: A refusal or failure
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
  schemas:
    Language: {type: string, enum: [en, es, de]}
    Role: {type: string, enum: [employee, manager, hr, owner]}
    RequestType: {type: string, enum: [leave, expense, timesheet]}
    SubjectType:
      type: string
      enum:
        [
          organization,
          member,
          project,
          task,
          leave,
          absence,
          leaveType,
          leaveBalance,
          calendar,
          timeEntry,
          timesheet,
          expense,
          approval,
          workflow,
          automationRule,
          onboarding,
          review,
          reviewCycle,
          notification
        ]
    Problem:
      type: object
      required: [status, code, detail]
      properties:
        status: {type: integer}
        code: {type: string, description: Stable identifier that a client translates}
        detail: {type: string, description: English text for developers}
        errors: {type: array, items: {$ref: '#/components/schemas/FieldError'}}
        params: {type: object, additionalProperties: true, description: Values for the translated message}
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: {type: string, description: 'JSON name or path, such as steps.2.title'}
        code: {type: string}
        params: {type: object, additionalProperties: true}
    EmptyInput: {type: object}
    MemberRef:
      type: object
      required: [id, displayName, team]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        team: {type: string, nullable: true}
    MoneyTotal:
      type: object
      required: [currency, amount]
      properties:
        currency: {type: string}
        amount: {type: string, format: decimal, maxLength: 24}
