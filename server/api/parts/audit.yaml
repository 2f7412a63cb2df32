paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: List the audit log, newest first (HR)
      tags: [Members, Leave, Workflows, Approvals]
      parameters:
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/AuditKind'}}
        - {name: actorId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuditEntryList'}
        default: {$ref: '#/components/responses/Problem'}
  /organization/export:
    get:
      operationId: exportOrganization
      summary: Download all of the organization's data (owner)
      tags: [Files]
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
          content:
            application/zip:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    AuditKind: {type: string, enum: [role, manager, status, balance, workflow, decision]}
    AuditEntry:
      type: object
      required: [id, kind, action, actorId, actorName, memberId, memberName, subjectType, subjectId, params, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/AuditKind'}
        action: {type: string}
        actorId: {type: string, format: uuid, nullable: true}
        actorName: {type: string, nullable: true}
        memberId: {type: string, format: uuid, nullable: true}
        memberName: {type: string, nullable: true}
        subjectType: {$ref: '#/components/schemas/SubjectType'}
        subjectId: {type: string, format: uuid}
        params: {type: object, additionalProperties: true}
        createdAt: {type: string, format: date-time}
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AuditEntry'}}
        nextCursor: {type: string, nullable: true}
