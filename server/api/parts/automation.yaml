paths:
  /automation-rules:
    get:
      operationId: listAutomationRules
      x-short-list: true
      summary: List automation rules (HR)
      tags: [Automations, Onboarding]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AutomationRuleList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createAutomationRule
      summary: Create a rule, or set `enabled` on the equal rule that exists (HR)
      tags: [Automations]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AutomationRuleInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AutomationRule'}
        default: {$ref: '#/components/responses/Problem'}
  /automation-rules/{id}:
    put:
      operationId: updateAutomationRule
      summary: Change a rule (HR)
      tags: [Automations]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AutomationRuleInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AutomationRule'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteAutomationRule
      summary: Delete a rule (HR)
      tags: [Automations]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    AutomationTrigger: {type: string, enum: [taskOverdue, leaveApproved, newHireAdded, timesheetMissing]}
    AutomationAction: {type: string, enum: [notify, assignChecklist]}
    AutomationRule:
      type: object
      required: [id, orgId, trigger, action, target, targetName, enabled]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        trigger: {$ref: '#/components/schemas/AutomationTrigger'}
        action: {$ref: '#/components/schemas/AutomationAction'}
        target: {type: string}
        targetName: {type: string, nullable: true, description: Name of the template}
        enabled: {type: boolean}
    AutomationRuleInput:
      type: object
      required: [trigger, action, target]
      properties:
        trigger: {$ref: '#/components/schemas/AutomationTrigger'}
        action: {$ref: '#/components/schemas/AutomationAction'}
        target:
          type: string
          minLength: 1
          maxLength: 64
          description: member (also accepted as assignee), manager, projectOwner or hr for notify, and a template id for assignChecklist
        enabled: {type: boolean, description: Defaults to true}
    AutomationRuleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AutomationRule'}}
        nextCursor: {type: string, nullable: true}
