paths:
  /holiday-calendars:
    get:
      operationId: listHolidayCalendars
      summary: List holiday calendars
      tags: [Calendars]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HolidayCalendarList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createHolidayCalendar
      summary: Create a holiday calendar (HR)
      tags: [Calendars, Leave]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HolidayCalendarInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HolidayCalendar'}
        default: {$ref: '#/components/responses/Problem'}
  /holiday-calendars/{id}:
    put:
      operationId: updateHolidayCalendar
      summary: Change a holiday calendar (HR)
      tags: [Calendars, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HolidayCalendarInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HolidayCalendar'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteHolidayCalendar
      summary: Delete a holiday calendar (HR)
      tags: [Calendars, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /holiday-calendars/{id}/holidays:
    get:
      operationId: listHolidays
      summary: List a year's holidays
      tags: [Calendars]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {name: year, in: query, schema: {type: integer, minimum: 2000, maximum: 2100}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HolidayList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createHoliday
      summary: Add a holiday (HR)
      tags: [Calendars, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HolidayInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Holiday'}
        default: {$ref: '#/components/responses/Problem'}
  /holiday-calendars/{id}/holidays/{holidayId}:
    delete:
      operationId: deleteHoliday
      summary: Remove a holiday (HR)
      tags: [Calendars, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {name: holidayId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /holiday-calendars/{id}/add-public-holidays:
    post:
      operationId: addPublicHolidays
      summary: Add a region's public holidays for a year (HR)
      tags: [Calendars, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PublicHolidaysInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HolidayList'}
        default: {$ref: '#/components/responses/Problem'}
  /holiday-regions:
    get:
      operationId: listHolidayRegions
      summary: List the regions with known public holidays
      tags: [Reference]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HolidayRegionList'}
        default: {$ref: '#/components/responses/Problem'}
  /work-schedules:
    get:
      operationId: listWorkSchedules
      summary: List the organization's schedules, or one member's
      tags: [Calendars]
      parameters:
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkScheduleList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: setWorkSchedule
      summary: Set working weekdays and hours from a date (HR)
      tags: [Calendars, Leave]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkScheduleInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkSchedule'}
        default: {$ref: '#/components/responses/Problem'}
  /work-schedules/{id}:
    delete:
      operationId: deleteWorkSchedule
      summary: Delete a work schedule (HR)
      tags: [Calendars, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /members/{id}/holiday-calendar:
    put:
      operationId: assignHolidayCalendar
      summary: Set a member's holiday calendar (HR)
      tags: [Calendars, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CalendarAssignmentInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /work-calendar:
    get:
      operationId: getWorkCalendar
      summary: Get what a client needs to count working days offline
      tags: [Calendars]
      parameters:
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkCalendar'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    HolidayCalendar:
      type: object
      required: [id, name, isDefault, memberCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        isDefault: {type: boolean}
        memberCount: {type: integer}
    HolidayCalendarInput:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        isDefault: {type: boolean}
    Holiday:
      type: object
      required: [id, calendarId, date, name]
      properties:
        id: {type: string, format: uuid}
        calendarId: {type: string, format: uuid}
        date: {type: string, format: date}
        name: {type: string}
    HolidayInput:
      type: object
      required: [date, name]
      properties:
        date: {type: string, format: date}
        name: {type: string, minLength: 1, maxLength: 120}
    HolidayRegion:
      type: object
      required: [code, name]
      properties:
        code: {type: string}
        name: {type: string}
    PublicHolidaysInput:
      type: object
      required: [region, year]
      properties:
        region: {type: string, minLength: 2, maxLength: 16}
        year: {type: integer, minimum: 2000, maximum: 2100}
    WorkSchedule:
      type: object
      required: [id, memberId, effectiveFrom, weekdays, hoursPerDay]
      properties:
        id: {type: string, format: uuid}
        memberId:
          type: string
          format: uuid
          nullable: true
          description: Null for the schedule of the organization
        effectiveFrom: {type: string, format: date}
        weekdays: {type: array, items: {type: integer}, description: 'ISO numbers, 1 for Monday'}
        hoursPerDay: {type: number, format: double}
    WorkScheduleInput:
      type: object
      required: [weekdays, hoursPerDay]
      properties:
        memberId: {type: string, format: uuid, nullable: true}
        effectiveFrom: {type: string, format: date, description: Defaults to today}
        weekdays: {type: array, items: {type: integer, minimum: 1, maximum: 7}, minItems: 1, maxItems: 7}
        hoursPerDay: {type: number, format: double, minimum: 0.25, maximum: 24}
    CalendarAssignmentInput:
      type: object
      properties:
        calendarId: {type: string, format: uuid, nullable: true, description: Null follows the default calendar}
    WorkCalendar:
      type: object
      required: [memberId, calendarId, calendarName, isAssigned, schedules, holidays]
      properties:
        memberId: {type: string, format: uuid}
        calendarId: {type: string, format: uuid, nullable: true}
        calendarName: {type: string, nullable: true}
        isAssigned: {type: boolean, description: False when the member follows the default calendar}
        schedules:
          type: array
          items: {$ref: '#/components/schemas/WorkSchedule'}
          description: Those that apply to the member, oldest first
        holidays:
          type: array
          items: {$ref: '#/components/schemas/Holiday'}
          description: From two years before the current one to two years after it
    HolidayCalendarList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HolidayCalendar'}}
        nextCursor: {type: string, nullable: true}
    HolidayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Holiday'}}
        nextCursor: {type: string, nullable: true}
    HolidayRegionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HolidayRegion'}}
        nextCursor: {type: string, nullable: true}
    WorkScheduleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WorkSchedule'}}
        nextCursor: {type: string, nullable: true}
