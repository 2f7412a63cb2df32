paths:
  /leave-types:
    get:
      operationId: listLeaveTypes
      x-short-list: true
      summary: List leave types
      tags: [LeaveTypes]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveTypeList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createLeaveType
      summary: Create a leave type (HR)
      tags: [LeaveTypes]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveTypeInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveType'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-types/{id}:
    put:
      operationId: updateLeaveType
      summary: Change or archive a leave type (HR); past years keep their entitlement
      tags: [LeaveTypes, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveTypeInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveType'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-balances:
    get:
      operationId: listLeaveBalances
      x-short-list: true
      summary: List a member's balances for a year
      tags: [Leave, LeaveTypes, Members]
      parameters:
        - {name: year, in: query, schema: {type: integer, minimum: 2000, maximum: 2100}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveBalanceList'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-balances/history:
    get:
      operationId: listLeaveLedger
      summary: List every change to one balance, newest first
      tags: [Leave, LeaveTypes, Members]
      parameters:
        - {name: leaveTypeId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: year, in: query, required: true, schema: {type: integer, minimum: 2000, maximum: 2100}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveLedgerEntryList'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-balances/adjust:
    post:
      operationId: adjustLeaveBalance
      summary: Adjust an entitlement (HR)
      tags: [Leave]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveAdjustmentInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveBalance'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: List a member's leave requests, latest start first
      tags: [Leave]
      parameters:
        - name: memberId
          in: query
          description: Defaults to the caller
          schema: {type: string, format: uuid}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/LeaveStatus'}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createLeaveRequest
      summary: Request leave
      tags: [Leave, Approvals]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveRequestInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: Get a leave request
      tags: [Leave, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancel a leave request
      tags: [Leave, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmptyInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    LeaveStatus: {type: string, enum: [pending, approved, rejected, cancelled]}
    LedgerKind:
      type: string
      enum: [grant, carryOver, policyChange, hireDateChange, approval, cancellation, adjustment, recalculation, import]
    LeaveType:
      type: object
      required: [id, orgId, name, annualDays, requiresApproval, proratesHireYear, carryOverCap, archived]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        annualDays: {type: number, format: double, nullable: true, description: Null is uncapped}
        requiresApproval: {type: boolean}
        proratesHireYear: {type: boolean}
        carryOverCap: {type: number, format: double, nullable: true}
        archived: {type: boolean}
    LeaveTypeInput:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        annualDays: {type: number, format: double, minimum: 0, maximum: 366, nullable: true}
        requiresApproval: {type: boolean, description: Defaults to true}
        proratesHireYear: {type: boolean}
        carryOverCap: {type: number, format: double, minimum: 0, maximum: 366, nullable: true}
        archived: {type: boolean}
    LeaveBalance:
      type: object
      required: [memberId, leaveTypeId, leaveTypeName, year, entitled, used, pending, available]
      properties:
        memberId: {type: string, format: uuid}
        leaveTypeId: {type: string, format: uuid}
        leaveTypeName: {type: string}
        year: {type: integer}
        entitled: {type: number, format: double, nullable: true}
        used: {type: number, format: double}
        pending: {type: number, format: double}
        available: {type: number, format: double, nullable: true}
    LeaveLedgerEntry:
      type: object
      required: [id, kind, entitledChange, usedChange, requestId, startDate, endDate, reason, actorName, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/LedgerKind'}
        entitledChange: {type: number, format: double}
        usedChange: {type: number, format: double}
        requestId: {type: string, format: uuid, nullable: true}
        startDate: {type: string, format: date, nullable: true}
        endDate: {type: string, format: date, nullable: true}
        reason: {type: string}
        actorName: {type: string, nullable: true}
        createdAt: {type: string, format: date-time}
    LeaveAdjustmentInput:
      type: object
      required: [memberId, leaveTypeId, year, days, reason]
      properties:
        id: {type: string, format: uuid, description: Made by the client. A repeat with the same id changes nothing}
        memberId: {type: string, format: uuid}
        leaveTypeId: {type: string, format: uuid}
        year: {type: integer, minimum: 2000, maximum: 2100}
        days: {type: number, format: double, minimum: -366, maximum: 366, description: Added to the entitlement}
        reason: {type: string, minLength: 1, maxLength: 1000}
    LeaveRequest:
      type: object
      required:
        [
          id,
          memberId,
          memberName,
          leaveTypeId,
          leaveTypeName,
          startDate,
          endDate,
          halfDay,
          days,
          reason,
          status,
          currentStep,
          createdAt
        ]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        leaveTypeId: {type: string, format: uuid}
        leaveTypeName: {type: string}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        halfDay: {type: boolean}
        days: {type: number, format: double}
        reason: {type: string}
        status: {$ref: '#/components/schemas/LeaveStatus'}
        currentStep: {type: integer}
        createdAt: {type: string, format: date-time}
    LeaveYearCharge:
      type: object
      required: [year, days, available]
      properties:
        year: {type: integer}
        days: {type: number, format: double}
        available:
          type: number
          format: double
          nullable: true
          description: After all used and pending days; null for an uncapped type or a balance that the caller may not read
    LeaveRequestDetail:
      allOf:
        - {$ref: '#/components/schemas/LeaveRequest'}
        - type: object
          required: [memberTeam, years, canCancel, approvals]
          properties:
            memberTeam: {type: string, nullable: true}
            years: {type: array, items: {$ref: '#/components/schemas/LeaveYearCharge'}}
            canCancel: {type: boolean}
            approvals: {type: array, items: {$ref: '#/components/schemas/ApprovalStep'}}
    LeaveRequestInput:
      type: object
      required: [id, leaveTypeId, startDate, endDate]
      properties:
        id: {type: string, format: uuid}
        leaveTypeId: {type: string, format: uuid}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        halfDay: {type: boolean}
        reason: {type: string, maxLength: 1000}
        onBehalfOfId: {type: string, format: uuid, description: HR enters leave for this member}
    LeaveTypeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveType'}}
        nextCursor: {type: string, nullable: true}
    LeaveBalanceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveBalance'}}
        nextCursor: {type: string, nullable: true}
    LeaveLedgerEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveLedgerEntry'}}
        nextCursor: {type: string, nullable: true}
    LeaveRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveRequest'}}
        nextCursor: {type: string, nullable: true}
