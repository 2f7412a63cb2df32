paths:
  /onboarding-templates:
    get:
      operationId: listOnboardingTemplates
      summary: List checklist templates (HR)
      tags: [Onboarding]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingTemplateList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createOnboardingTemplate
      summary: Create a template (HR)
      tags: [Onboarding]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OnboardingTemplateInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingTemplate'}
        default: {$ref: '#/components/responses/Problem'}
  /onboarding-templates/{id}:
    get:
      operationId: getOnboardingTemplate
      summary: Get a template (HR)
      tags: [Onboarding]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingTemplate'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateOnboardingTemplate
      summary: Change a template; assigned checklists stay as they are (HR)
      tags: [Onboarding]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OnboardingTemplateInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingTemplate'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteOnboardingTemplate
      summary: Delete a template and the automation rules that assign it (HR)
      tags: [Onboarding, Automations]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /onboarding-templates/{id}/assign:
    post:
      operationId: assignOnboardingTemplate
      summary: Add the steps to a member's checklist, unless they have them already (HR)
      tags: [Onboarding]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OnboardingAssignmentInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /onboarding-items:
    get:
      operationId: listOnboardingItems
      summary: List the steps of a checklist in order, or the caller's open steps by due date
      tags: [Onboarding, Members]
      parameters:
        - name: memberId
          in: query
          description: Defaults to the caller
          schema: {type: string, format: uuid}
        - name: assignedToMe
          in: query
          description: Open steps that the caller owns, of any checklist
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingItemList'}
        default: {$ref: '#/components/responses/Problem'}
  /onboarding-items/{id}/done:
    post:
      operationId: setOnboardingItemDone
      summary: Tick or untick a step
      tags: [Onboarding]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OnboardingDoneInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingItem'}
        default: {$ref: '#/components/responses/Problem'}
  /onboarding-progress:
    get:
      operationId: listOnboardingProgress
      summary: 'List progress per person, unfinished first: direct reports, or everyone for HR'
      tags: [Onboarding, Members]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingProgressList'}
        default: {$ref: '#/components/responses/Problem'}
  /members/{id}/onboarding:
    get:
      operationId: getOnboardingProgress
      summary: Get a member's progress
      tags: [Onboarding, Members]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingProgress'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteOnboardingChecklist
      summary: Delete every step of a member's checklist (HR)
      tags: [Onboarding]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    StepOwnerRole: {type: string, enum: [employee, manager, hr]}
    OnboardingStep:
      type: object
      required: [title, ownerRole, dueOffsetDays]
      properties:
        title: {type: string, minLength: 1, maxLength: 200}
        ownerRole: {$ref: '#/components/schemas/StepOwnerRole'}
        dueOffsetDays: {type: integer, minimum: -365, maximum: 365}
    OnboardingTemplate:
      type: object
      required: [id, orgId, name, steps, updatedAt]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        steps: {type: array, items: {$ref: '#/components/schemas/OnboardingStep'}}
        updatedAt: {type: string, format: date-time}
    OnboardingTemplateInput:
      type: object
      required: [name, steps]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        steps: {type: array, items: {$ref: '#/components/schemas/OnboardingStep'}, minItems: 1, maxItems: 100}
        updatedAt: {type: string, format: date-time}
    OnboardingAssignmentInput:
      type: object
      required: [memberId]
      properties:
        memberId: {type: string, format: uuid}
    OnboardingDoneInput:
      type: object
      required: [done]
      properties:
        done: {type: boolean}
    OnboardingItem:
      type: object
      required: [id, memberId, memberName, title, ownerRole, dueDate, overdue, done, doneAt, canComplete]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        title: {type: string}
        ownerRole: {$ref: '#/components/schemas/StepOwnerRole'}
        dueDate: {type: string, format: date}
        overdue: {type: boolean}
        done: {type: boolean}
        doneAt: {type: string, format: date-time, nullable: true}
        canComplete: {type: boolean}
    OnboardingProgress:
      type: object
      required: [member, hireDate, itemCount, doneCount, overdueCount]
      properties:
        member: {$ref: '#/components/schemas/MemberRef'}
        hireDate: {type: string, format: date}
        itemCount: {type: integer}
        doneCount: {type: integer}
        overdueCount: {type: integer}
    OnboardingSummary:
      type: object
      required: [nextItems, openCount, ownProgress]
      properties:
        nextItems:
          type: array
          description: The first of the open steps that the caller owns
          items: {$ref: '#/components/schemas/OnboardingItem'}
        openCount: {type: integer}
        ownProgress: {$ref: '#/components/schemas/OnboardingProgress'}
    OnboardingTemplateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OnboardingTemplate'}}
        nextCursor: {type: string, nullable: true}
    OnboardingItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OnboardingItem'}}
        nextCursor: {type: string, nullable: true}
    OnboardingProgressList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OnboardingProgress'}}
        nextCursor: {type: string, nullable: true}
