paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Get all of Home
      tags: [Tasks, Projects, Approvals, Leave, LeaveTypes, TimeEntries, Onboarding, Reviews, Notifications, Members]
      parameters:
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Dashboard'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    DashboardProject:
      type: object
      required: [id, name, progressPercent, taskCount, doneTaskCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        progressPercent: {type: integer}
        taskCount: {type: integer}
        doneTaskCount: {type: integer}
    DashboardSetup:
      type: object
      required: [hasColleagues, hasLeaveTypes, hasProjects]
      properties:
        hasColleagues: {type: boolean}
        hasLeaveTypes: {type: boolean}
        hasProjects: {type: boolean}
    Dashboard:
      type: object
      required:
        [
          today,
          openTaskCount,
          overdueTaskCount,
          dueSoonTaskCount,
          nextDueDate,
          pendingApprovalCount,
          oldestApprovalAt,
          leaveBalance,
          runningTimer,
          lastTimeEntry,
          projects,
          onboarding,
          openReviewCount,
          unreadNotificationCount,
          setup
        ]
      properties:
        today: {type: string, format: date}
        openTaskCount: {type: integer}
        overdueTaskCount: {type: integer}
        dueSoonTaskCount: {type: integer}
        nextDueDate: {type: string, format: date, nullable: true}
        pendingApprovalCount: {type: integer}
        oldestApprovalAt: {type: string, format: date-time, nullable: true}
        leaveBalance:
          allOf:
            - {$ref: '#/components/schemas/LeaveBalance'}
          nullable: true
        runningTimer:
          allOf:
            - {$ref: '#/components/schemas/TimeEntry'}
          nullable: true
        lastTimeEntry:
          allOf:
            - {$ref: '#/components/schemas/TimeEntry'}
          nullable: true
        projects: {type: array, items: {$ref: '#/components/schemas/DashboardProject'}}
        onboarding:
          description: Null when the caller owns no open step, and under a project or member filter
          allOf:
            - {$ref: '#/components/schemas/OnboardingSummary'}
          nullable: true
        openReviewCount:
          description: The reviews that the caller has yet to submit. 0 under a project or member filter
          type: integer
        unreadNotificationCount: {type: integer}
        setup: {$ref: '#/components/schemas/DashboardSetup'}
