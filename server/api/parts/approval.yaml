paths:
  /approvals:
    get:
      operationId: listApprovals
      summary: List the steps that wait for the caller, oldest first
      tags: [Approvals]
      parameters:
        - {name: subjectType, in: query, schema: {$ref: '#/components/schemas/RequestType'}}
        - {name: requesterId, in: query, schema: {type: string, format: uuid}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - name: organizationWide
          in: query
          description: Every pending step, for HR to reassign
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApprovalList'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/{id}/approve:
    post:
      operationId: approveRequest
      summary: Approve a step
      tags: [Approvals, Leave, Expenses, Timesheets]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DecisionInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Approval'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/{id}/reject:
    post:
      operationId: rejectRequest
      summary: Reject a request
      tags: [Approvals, Leave, Expenses, Timesheets]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DecisionInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Approval'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/{id}/reassign:
    post:
      operationId: reassignApproval
      summary: Give a pending step to another member (HR)
      tags: [Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ApproverInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Approval'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/count:
    get:
      operationId: getApprovalCount
      summary: Count the steps that wait for the caller
      tags: [Approvals]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApprovalCount'}
        default: {$ref: '#/components/responses/Problem'}
  /approval-routes:
    get:
      operationId: listApprovalRoutes
      summary: List who would decide each type of request of the caller
      tags: [Workflows, Members]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApprovalRouteList'}
        default: {$ref: '#/components/responses/Problem'}
  /workflows:
    get:
      operationId: listWorkflows
      x-short-list: true
      summary: List the workflow of each request type (HR)
      tags: [Workflows]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkflowList'}
        default: {$ref: '#/components/responses/Problem'}
  /workflows/{subjectType}:
    put:
      operationId: updateWorkflow
      summary: Set the steps for new requests (HR)
      tags: [Workflows]
      parameters:
        - {name: subjectType, in: path, required: true, schema: {$ref: '#/components/schemas/RequestType'}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkflowInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Workflow'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    WorkflowStep: {type: string, enum: [directManager, manager, hr, owner]}
    Decision: {type: string, enum: [pending, approved, rejected, withdrawn]}
    StepStatus: {type: string, enum: [waiting, pending, approved, rejected, withdrawn]}
    ApprovalStep:
      type: object
      required:
        [
          approvalId,
          round,
          step,
          role,
          status,
          approverId,
          approverName,
          approverRole,
          comment,
          isSelfApproved,
          canDecide,
          canReassign,
          startedAt,
          decidedAt
        ]
      properties:
        approvalId: {type: string, format: uuid, nullable: true, description: Null for a step that has not started}
        round: {type: integer}
        step: {type: integer}
        role: {$ref: '#/components/schemas/WorkflowStep'}
        status: {$ref: '#/components/schemas/StepStatus'}
        approverId: {type: string, format: uuid, nullable: true}
        approverName: {type: string, nullable: true}
        approverRole:
          allOf:
            - {$ref: '#/components/schemas/Role'}
          nullable: true
        comment: {type: string, nullable: true}
        isSelfApproved: {type: boolean}
        canDecide: {type: boolean}
        canReassign: {type: boolean}
        startedAt: {type: string, format: date-time, nullable: true}
        decidedAt: {type: string, format: date-time, nullable: true}
    RequestSummary:
      type: object
      required: [startDate, endDate, title, days, minutes, amount, currency]
      properties:
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        title: {type: string, nullable: true, description: 'Leave type, or project of a claim'}
        days: {type: number, format: double, nullable: true}
        minutes: {type: integer, nullable: true}
        amount: {type: string, format: decimal, maxLength: 24, nullable: true}
        currency: {type: string, nullable: true}
    Approval:
      type: object
      required:
        [
          id,
          subjectType,
          subjectId,
          requester,
          summary,
          step,
          approverId,
          approverName,
          approverRole,
          decision,
          comment,
          decidedAt,
          createdAt
        ]
      properties:
        id: {type: string, format: uuid}
        subjectType: {$ref: '#/components/schemas/RequestType'}
        subjectId: {type: string, format: uuid}
        requester: {$ref: '#/components/schemas/MemberRef'}
        summary: {$ref: '#/components/schemas/RequestSummary'}
        step: {type: integer}
        approverId: {type: string, format: uuid, nullable: true}
        approverName: {type: string, nullable: true}
        approverRole:
          allOf:
            - {$ref: '#/components/schemas/Role'}
          nullable: true
        decision: {$ref: '#/components/schemas/Decision'}
        comment: {type: string, nullable: true}
        decidedAt: {type: string, format: date-time, nullable: true}
        createdAt: {type: string, format: date-time}
    DecisionInput:
      type: object
      properties:
        comment: {type: string, maxLength: 1000, description: Required to reject}
    ApproverInput:
      type: object
      required: [approverId]
      properties:
        approverId: {type: string, format: uuid}
    ApproverPreview:
      type: object
      required: [role, approverName, approverRole]
      properties:
        role: {$ref: '#/components/schemas/WorkflowStep'}
        approverName: {type: string, nullable: true}
        approverRole:
          allOf:
            - {$ref: '#/components/schemas/Role'}
          nullable: true
    Workflow:
      type: object
      required: [subjectType, steps]
      properties:
        subjectType: {$ref: '#/components/schemas/RequestType'}
        steps: {type: array, items: {$ref: '#/components/schemas/WorkflowStep'}}
    WorkflowInput:
      type: object
      required: [steps]
      properties:
        steps: {type: array, items: {$ref: '#/components/schemas/WorkflowStep'}, minItems: 1, maxItems: 5}
    ApprovalRoute:
      type: object
      required: [subjectType, approvers]
      properties:
        subjectType: {$ref: '#/components/schemas/RequestType'}
        approvers: {type: array, items: {$ref: '#/components/schemas/ApproverPreview'}}
    ApprovalList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Approval'}}
        nextCursor: {type: string, nullable: true}
    ApprovalCount:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    ApprovalRouteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ApprovalRoute'}}
        nextCursor: {type: string, nullable: true}
    WorkflowList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Workflow'}}
        nextCursor: {type: string, nullable: true}
