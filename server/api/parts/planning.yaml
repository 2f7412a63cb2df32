paths:
  /absences:
    get:
      operationId: listAbsences
      summary: List who is away
      tags: [Absences, Leave, Members]
      parameters:
        - {$ref: '#/components/parameters/PlanningFrom'}
        - {$ref: '#/components/parameters/PlanningTo'}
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
      tags: [Absences, Leave, Calendars]
      parameters:
        - {$ref: '#/components/parameters/PlanningFrom'}
        - {$ref: '#/components/parameters/PlanningTo'}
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
      tags: [Absences, Leave, Tasks, TimeEntries]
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
      summary: List tasks due and teammates away during dates that are not requested yet
      tags: [Absences, Leave, Tasks, TimeEntries]
      parameters:
        - {$ref: '#/components/parameters/PlanningFrom'}
        - {$ref: '#/components/parameters/PlanningTo'}
        - name: memberId
          in: query
          description: Whose leave it would be. The default is the caller
          schema: {type: string, format: uuid}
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
      tags: [Tasks, Absences, Leave, Calendars, TimeEntries, Members, Projects]
      parameters:
        - {$ref: '#/components/parameters/PlanningFrom'}
        - {$ref: '#/components/parameters/PlanningTo'}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
        - {name: managerId, in: query, schema: {type: string, format: uuid}}
        - name: projectId
          in: query
          description: Members of this project, with their tasks in every project
          schema: {type: string, format: uuid}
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
  parameters:
    PlanningFrom: {name: from, in: query, required: true, schema: {type: string, format: date}}
    PlanningTo:
      name: to
      in: query
      required: true
      description: The range covers at most 366 days
      schema: {type: string, format: date}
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
        halfDay: {type: boolean, description: False unless the caller may read the request}
        requestId:
          type: string
          format: uuid
          nullable: true
          description: Null unless the caller may read the request
        leaveTypeName: {type: string, nullable: true}
        isPending: {type: boolean}
    AbsenceDay:
      type: object
      required: [date, awayCount, pendingCount, holidayName]
      properties:
        date: {type: string, format: date}
        awayCount: {type: integer}
        pendingCount: {type: integer, description: Pending requests that the caller may read}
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
      description: Each list holds its first 50 items, and its count covers all
      required: [memberId, startDate, endDate, dueTasks, dueTaskCount, absentMembers, absenceCount]
      properties:
        memberId: {type: string, format: uuid}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        dueTaskCount: {type: integer}
        absenceCount: {type: integer}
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
      required: [memberId, displayName, team, availableHours, assignedHours, taskCount, unestimatedTaskCount, overdueTaskCount, weeks]
      properties:
        memberId: {type: string, format: uuid}
        displayName: {type: string}
        team: {type: string, nullable: true}
        availableHours: {type: number, format: double}
        assignedHours: {type: number, format: double}
        taskCount: {type: integer}
        unestimatedTaskCount: {type: integer}
        overdueTaskCount: {type: integer, description: Open tasks that were due before both today and the range}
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
