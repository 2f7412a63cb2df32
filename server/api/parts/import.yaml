paths:
  /member-imports:
    post:
      operationId: importMembers
      summary: Preview or apply a CSV or xlsx file of people (HR)
      description: >-
        The file has at most 10,000 rows and 5 MB. A dry run lists row errors in its result. Without dryRun,
        a file with errors changes nothing and is a 422 with the code import_has_errors.
      tags: [Members, Leave]
      parameters:
        - {name: dryRun, in: query, schema: {type: boolean}}
        - {name: dateOrder, in: query, schema: {$ref: '#/components/schemas/DateOrder'}}
        - {name: sendInvites, in: query, schema: {type: boolean}}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportResult'}
        default: {$ref: '#/components/responses/Problem'}
  /member-imports/template:
    get:
      operationId: getImportTemplate
      summary: Download an empty import file (HR)
      tags: [Files]
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
          content:
            text/csv:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    DateOrder: {type: string, enum: [dayFirst, monthFirst]}
    ImportChange: {type: string, enum: [create, update, unchanged]}
    ImportBalance:
      type: object
      required: [leaveTypeId, leaveTypeName, entitled, used]
      properties:
        leaveTypeId: {type: string, format: uuid}
        leaveTypeName: {type: string}
        entitled: {type: number, format: double, nullable: true}
        used: {type: number, format: double, nullable: true}
    ImportRow:
      type: object
      required: [row, change, changedFields, email, displayName, role, team, managerEmail, hireDate, balances]
      properties:
        row: {type: integer}
        change: {$ref: '#/components/schemas/ImportChange'}
        changedFields: {type: array, items: {type: string}}
        email: {type: string}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        team: {type: string, nullable: true}
        managerEmail: {type: string, nullable: true}
        hireDate: {type: string, format: date, nullable: true}
        balances: {type: array, items: {$ref: '#/components/schemas/ImportBalance'}}
    ImportError:
      type: object
      required: [row, column, code, value]
      properties:
        row: {type: integer}
        column: {type: string}
        code: {type: string}
        value: {type: string}
    ImportResult:
      type: object
      required: [rows, errors, ignoredColumns, createdCount, updatedCount, unchangedCount]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/ImportRow'}}
        errors: {type: array, items: {$ref: '#/components/schemas/ImportError'}}
        ignoredColumns: {type: array, items: {type: string}}
        createdCount: {type: integer}
        updatedCount: {type: integer}
        unchangedCount: {type: integer}
