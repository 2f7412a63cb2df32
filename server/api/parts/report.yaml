paths:
  /reports/hours:
    get:
      operationId: getHoursReport
      summary: Get the hours report
      tags: [TimeEntries]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
        - {name: groupBy, in: query, schema: {$ref: '#/components/schemas/HoursGrouping'}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HoursReport'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/hours/csv:
    get:
      operationId: exportHoursReport
      summary: Download the whole hours report
      tags: [Files]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
        - {name: groupBy, in: query, schema: {$ref: '#/components/schemas/HoursGrouping'}}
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
  /reports/leave:
    get:
      operationId: getLeaveReport
      summary: Get the leave report
      tags: [Leave]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveReport'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/leave/csv:
    get:
      operationId: exportLeaveReport
      summary: Download the whole leave report
      tags: [Files]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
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
  /reports/expenses:
    get:
      operationId: getExpenseReport
      summary: Get the expense report
      tags: [Expenses]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExpenseReport'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/expenses/csv:
    get:
      operationId: exportExpenseReport
      summary: Download the whole expense report
      tags: [Files]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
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
  /reports/headcount:
    get:
      operationId: getHeadcountReport
      summary: Get the headcount report
      tags: [Members]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HeadcountReport'}
        default: {$ref: '#/components/responses/Problem'}
  /reports/headcount/csv:
    get:
      operationId: exportHeadcountReport
      summary: Download the whole headcount report
      tags: [Files]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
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
    ChartPoint:
      type: object
      required: [startDate, value]
      properties:
        startDate: {type: string, format: date}
        value: {type: number, format: double}
    ChartInterval: {type: string, enum: [day, week, month, year]}
    Chart:
      type: object
      required: [interval, points]
      properties:
        interval: {$ref: '#/components/schemas/ChartInterval'}
        points: {type: array, items: {$ref: '#/components/schemas/ChartPoint'}}
    HoursRow:
      type: object
      required: [memberId, memberName, projectId, projectName, minutes, hours, pairCount]
      properties:
        memberId: {type: string, format: uuid, nullable: true}
        memberName: {type: string, nullable: true}
        projectId: {type: string, format: uuid, nullable: true}
        projectName: {type: string, nullable: true}
        minutes: {type: integer}
        hours: {type: number, format: double}
        pairCount: {type: integer, description: 'People in the row of a project, or projects in the row of a person'}
    HoursReport:
      type: object
      required: [rows, nextCursor, totalMinutes, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/HoursRow'}}
        nextCursor: {type: string, nullable: true}
        totalMinutes: {type: integer}
        chart: {$ref: '#/components/schemas/Chart'}
    LeaveRow:
      type: object
      required: [memberId, memberName, leaveTypeId, leaveTypeName, days]
      properties:
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        leaveTypeId: {type: string, format: uuid}
        leaveTypeName: {type: string}
        days: {type: number, format: double}
    LeaveReport:
      type: object
      required: [rows, nextCursor, totalDays, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/LeaveRow'}}
        nextCursor: {type: string, nullable: true}
        totalDays: {type: number, format: double}
        chart: {$ref: '#/components/schemas/Chart'}
    ExpenseRow:
      type: object
      required: [category, currency, amount, submittedAmount, claimCount]
      properties:
        category: {$ref: '#/components/schemas/ExpenseCategory'}
        currency: {type: string}
        amount: {type: string, format: decimal, maxLength: 24, description: Approved and reimbursed claims}
        submittedAmount: {type: string, format: decimal, maxLength: 24}
        claimCount: {type: integer}
    ExpenseReport:
      type: object
      required: [rows, totals, submittedTotals]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/ExpenseRow'}}
        totals: {type: array, items: {$ref: '#/components/schemas/MoneyTotal'}}
        submittedTotals: {type: array, items: {$ref: '#/components/schemas/MoneyTotal'}}
    HeadcountRow:
      type: object
      required: [team, headcount, joinedCount, leftCount]
      properties:
        team: {type: string, nullable: true}
        headcount: {type: integer}
        joinedCount: {type: integer}
        leftCount: {type: integer}
    HeadcountReport:
      type: object
      required: [rows, headcount, chart]
      properties:
        rows: {type: array, items: {$ref: '#/components/schemas/HeadcountRow'}}
        headcount: {type: integer}
        chart: {$ref: '#/components/schemas/Chart'}
    HoursGrouping: {type: string, enum: [memberAndProject, project, member]}
