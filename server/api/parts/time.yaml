paths:
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: List readable time entries, newest first
      tags: [TimeEntries, Timesheets]
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
        - name: memberId
          in: query
          description: Defaults to the caller unless another id filter is given
          schema: {type: string, format: uuid}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: taskId, in: query, schema: {type: string, format: uuid}}
        - {name: timesheetId, in: query, schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntryList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createTimeEntry
      summary: Log time, or start the timer when end is absent
      tags: [TimeEntries]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewTimeEntryInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
        default: {$ref: '#/components/responses/Problem'}
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      summary: Get a time entry
      tags: [TimeEntries, Timesheets]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateTimeEntry
      summary: Change an own time entry
      tags: [TimeEntries]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - name: allDays
          in: query
          description: Also replace the later days that an overnight entry was split into
          schema: {type: boolean}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimeEntryInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteTimeEntry
      summary: Delete an own time entry
      tags: [TimeEntries]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - name: allDays
          in: query
          description: Also delete the later days that an overnight entry was split into
          schema: {type: boolean}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /time-entries/{id}/stop:
    post:
      operationId: stopTimer
      summary: Stop a running timer
      tags: [TimeEntries]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimerStopInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
        default: {$ref: '#/components/responses/Problem'}
  /timer:
    get:
      operationId: getTimer
      summary: Get the caller's running timer and last work
      tags: [TimeEntries]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timer'}
        default: {$ref: '#/components/responses/Problem'}
  /timesheets/{weekStart}:
    get:
      operationId: getTimesheet
      summary: Get the caller's week
      tags: [Timesheets, TimeEntries, Leave, Calendars, Approvals]
      parameters:
        - {name: weekStart, in: path, required: true, schema: {type: string, format: date}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timesheet'}
        default: {$ref: '#/components/responses/Problem'}
  /timesheets/{weekStart}/submit:
    post:
      operationId: submitTimesheet
      summary: Submit the caller's week
      tags: [Timesheets, Approvals]
      parameters:
        - {name: weekStart, in: path, required: true, schema: {type: string, format: date}}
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
              schema: {$ref: '#/components/schemas/Timesheet'}
        default: {$ref: '#/components/responses/Problem'}
  /submitted-timesheets:
    get:
      operationId: listSubmittedTimesheets
      summary: List readable weeks that have been submitted, newest first
      tags: [Timesheets, Approvals]
      parameters:
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/TimesheetStatus'}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimesheetSummaryList'}
        default: {$ref: '#/components/responses/Problem'}
  /submitted-timesheets/{id}:
    get:
      operationId: getSubmittedTimesheet
      summary: Get a week that has been submitted
      tags: [Timesheets, TimeEntries, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timesheet'}
        default: {$ref: '#/components/responses/Problem'}
  /submitted-timesheets/{id}/reopen:
    post:
      operationId: reopenTimesheet
      summary: Unlock a week (HR)
      tags: [Timesheets, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimesheetReopenInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Timesheet'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    TimesheetStatus: {type: string, enum: [draft, submitted, approved, rejected]}
    TimeEntry:
      type: object
      required:
        [
          id,
          memberId,
          memberName,
          projectId,
          projectName,
          taskId,
          taskTitle,
          date,
          start,
          end,
          minutes,
          note,
          timesheetId,
          needsReview,
          overlaps,
          locked
        ]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        projectId: {type: string, format: uuid}
        projectName: {type: string}
        taskId: {type: string, format: uuid, nullable: true}
        taskTitle: {type: string, nullable: true}
        date: {type: string, format: date, description: In the time zone of the organization}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time, nullable: true}
        minutes: {type: integer}
        note: {type: string}
        timesheetId: {type: string, format: uuid, nullable: true}
        needsReview: {type: boolean}
        overlaps: {type: boolean}
        locked: {type: boolean}
    NewTimeEntryInput:
      type: object
      required: [id, projectId, start]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid}
        taskId: {type: string, format: uuid, nullable: true}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time, nullable: true}
        note: {type: string, maxLength: 1000}
    TimeEntryInput:
      type: object
      required: [projectId, start]
      properties:
        projectId: {type: string, format: uuid}
        taskId: {type: string, format: uuid, nullable: true}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time, nullable: true}
        note: {type: string, maxLength: 1000}
    TimerStopInput:
      type: object
      required: [end]
      properties:
        end: {type: string, format: date-time}
    Timer:
      type: object
      required: [running, lastEntry]
      properties:
        running:
          allOf:
            - {$ref: '#/components/schemas/TimeEntry'}
          nullable: true
        lastEntry:
          allOf:
            - {$ref: '#/components/schemas/TimeEntry'}
          nullable: true
          description: The work that one tap resumes
    TimesheetDay:
      type: object
      required: [date, minutes, expectedMinutes, leaveDays, holidayName]
      properties:
        date: {type: string, format: date}
        minutes: {type: integer}
        expectedMinutes: {type: integer}
        leaveDays: {type: number, format: double}
        holidayName: {type: string, nullable: true}
    ProjectMinutes:
      type: object
      required: [projectId, projectName, minutes]
      properties:
        projectId: {type: string, format: uuid}
        projectName: {type: string}
        minutes: {type: integer}
    Timesheet:
      type: object
      required: [id, memberId, memberName, weekStart, status, totalMinutes, expectedMinutes, currentStep, days, projects, approvals]
      properties:
        id: {type: string, format: uuid, nullable: true, description: Null until the first submission}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        weekStart: {type: string, format: date}
        status: {$ref: '#/components/schemas/TimesheetStatus'}
        totalMinutes: {type: integer}
        expectedMinutes: {type: integer}
        currentStep: {type: integer}
        days: {type: array, items: {$ref: '#/components/schemas/TimesheetDay'}}
        projects: {type: array, items: {$ref: '#/components/schemas/ProjectMinutes'}}
        approvals: {type: array, items: {$ref: '#/components/schemas/ApprovalStep'}}
    TimesheetSummary:
      type: object
      required: [id, memberId, memberName, weekStart, status, totalMinutes]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        weekStart: {type: string, format: date}
        status: {$ref: '#/components/schemas/TimesheetStatus'}
        totalMinutes: {type: integer}
    TimesheetReopenInput:
      type: object
      properties:
        comment: {type: string, maxLength: 1000}
    TimeEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeEntry'}}
        nextCursor: {type: string, nullable: true}
    TimesheetSummaryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimesheetSummary'}}
        nextCursor: {type: string, nullable: true}
