paths:
  /absences:
    get:
      operationId: listAbsences
      summary: List who is away
      tags: [Leave]
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AbsenceList'}
        default: {$ref: '#/components/responses/Problem'}
  /absences/days:
    get:
      operationId: listAbsenceDays
      summary: Count who is away on each date
      tags: [Leave, Calendars]
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AbsenceDayList'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-requests/{id}/impact:
    get:
      operationId: getLeaveImpact
      summary: List tasks due and teammates away during a request
      tags: [Leave, Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveImpact'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-impact:
    get:
      operationId: previewLeaveImpact
      summary: List the same for dates that the caller considers
      tags: [Leave, Tasks]
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveImpact'}
        default: {$ref: '#/components/responses/Problem'}
  /workload:
    get:
      operationId: listWorkload
      summary: Compare remaining estimates with available hours (Manager+)
      tags: [Tasks, Leave, Calendars, TimeEntries]
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkloadList'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    Absence:
      type: object
      required: [memberId, displayName, team, startDate, endDate, halfDay, requestId, leaveTypeName, isPending]
      properties:
        memberId: {type: string, format: uuid}
        displayName: {type: string}
        team: {type: string, nullable: true}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        halfDay: {type: boolean}
        requestId:
          type: string
          format: uuid
          nullable: true
          description: Null unless the caller may read the request
        leaveTypeName: {type: string, nullable: true}
        isPending: {type: boolean}
    AbsenceDay:
      type: object
      required: [date, awayCount, holidayName]
      properties:
        date: {type: string, format: date}
        awayCount: {type: integer}
        holidayName: {type: string, nullable: true}
    DueTask:
      type: object
      required: [id, title, projectId, projectName, dueDate, remainingHours, canReassign]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        projectId: {type: string, format: uuid}
        projectName: {type: string}
        dueDate: {type: string, format: date}
        remainingHours: {type: number, format: double, nullable: true}
        canReassign: {type: boolean}
    LeaveImpact:
      type: object
      required: [dueTasks, absentMembers]
      properties:
        dueTasks: {type: array, items: {$ref: '#/components/schemas/DueTask'}}
        absentMembers: {type: array, items: {$ref: '#/components/schemas/Absence'}}
    WorkloadWeek:
      type: object
      required: [weekStart, availableHours, assignedHours, taskCount, unestimatedTaskCount]
      properties:
        weekStart: {type: string, format: date}
        availableHours: {type: number, format: double}
        assignedHours: {type: number, format: double}
        taskCount: {type: integer}
        unestimatedTaskCount: {type: integer}
    Workload:
      type: object
      required: [memberId, displayName, team, availableHours, assignedHours, taskCount, unestimatedTaskCount, weeks]
      properties:
        memberId: {type: string, format: uuid}
        displayName: {type: string}
        team: {type: string, nullable: true}
        availableHours: {type: number, format: double}
        assignedHours: {type: number, format: double}
        taskCount: {type: integer}
        unestimatedTaskCount: {type: integer}
        weeks: {type: array, items: {$ref: '#/components/schemas/WorkloadWeek'}}
    AbsenceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Absence'}}
        nextCursor: {type: string, nullable: true}
    AbsenceDayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AbsenceDay'}}
        nextCursor: {type: string, nullable: true}
    WorkloadList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Workload'}}
        nextCursor: {type: string, nullable: true}
