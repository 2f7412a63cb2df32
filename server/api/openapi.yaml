openapi: 3.0.3
info:
  title: Crewline API
  version: 1.1.0
  description: "Projects and HR for one organization per account. The tags of an operation are the cache tags of the app: a query
    lists the data that it is built from, and a mutation the data that it changes. An operation needs a member of an organization
    unless it is public or marked x-organization-optional. x-rate-limited marks those that count against AUTH_RATE_LIMIT.
    x-short-list marks a list that always fits one page of the default size. A request may name the device's IANA time zone in the
    X-Time-Zone header."
servers:
  - url: /api/v1
security:
  - bearerToken: []
paths:
  /auth/sign-up:
    post:
      operationId: signUp
      x-rate-limited: true
      summary: Create an account
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Token'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sign-in:
    post:
      operationId: signIn
      x-rate-limited: true
      summary: Start an auth session
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Token'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sign-out:
    post:
      operationId: signOut
      x-organization-optional: true
      summary: End the auth session
      tags: [Auth]
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      x-rate-limited: true
      summary: Email a reset code; the answer is the same for an unknown email
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequestInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /auth/reset-password:
    post:
      operationId: resetPassword
      x-rate-limited: true
      summary: Set a password with a reset code and end all other auth sessions
      tags: [Auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Token'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/change-password:
    post:
      operationId: changePassword
      x-organization-optional: true
      summary: Change the password and end all other auth sessions
      tags: [Auth]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChangeInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /me:
    get:
      operationId: getMe
      x-organization-optional: true
      summary: Get the caller's account, member record and organization
      tags: [Me, Members]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Me'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateProfile
      x-organization-optional: true
      summary: Change the caller's name and language
      tags: [Me, Members]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Me'}
        default: {$ref: '#/components/responses/Problem'}
  /me/delete:
    post:
      operationId: deleteAccount
      x-organization-optional: true
      summary: Erase the account and anonymize its member
      tags: [Auth]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordConfirmationInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /organizations:
    post:
      operationId: createOrganization
      x-organization-optional: true
      summary: Create an organization that the caller owns
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrganizationInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Organization'}
        default: {$ref: '#/components/responses/Problem'}
  /organization:
    put:
      operationId: updateOrganization
      summary: Change the caller's organization (HR)
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrganizationInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Organization'}
        default: {$ref: '#/components/responses/Problem'}
  /organization/delete:
    post:
      operationId: deleteOrganization
      summary: Delete the organization with all its records (owner)
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordConfirmationInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /time-zones:
    get:
      operationId: listTimeZones
      x-organization-optional: true
      summary: List the accepted time zones
      tags: [Reference]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeZoneList'}
        default: {$ref: '#/components/responses/Problem'}
  /currencies:
    get:
      operationId: listCurrencies
      x-organization-optional: true
      summary: List the accepted currencies
      tags: [Reference]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CurrencyList'}
        default: {$ref: '#/components/responses/Problem'}
  /members:
    get:
      operationId: listMembers
      summary: List the directory by name
      tags: [Members, Projects]
      parameters:
        - {name: search, in: query, schema: {type: string, maxLength: 100}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/MemberStatus'}}
        - {name: role, in: query, schema: {$ref: '#/components/schemas/Role'}}
        - {name: team, in: query, schema: {type: string, maxLength: 80}}
        - {name: managerId, in: query, schema: {type: string, format: uuid}}
        - name: projectId
          in: query
          description: Members of this project
          schema: {type: string, format: uuid}
        - name: workReadable
          in: query
          description: Only people whose work the caller may read
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Problem'}
  /members/{id}:
    get:
      operationId: getMember
      summary: Get a member
      tags: [Members]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateMember
      summary: Change a member (HR)
      tags: [Members, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MemberInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
  /members/{id}/deactivation-preview:
    get:
      operationId: getDeactivationPreview
      summary: Count what a deactivation would change (HR)
      tags: [Members, Tasks, Approvals, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeactivationPreview'}
        default: {$ref: '#/components/responses/Problem'}
  /members/{id}/deactivate:
    post:
      operationId: deactivateMember
      summary: Deactivate a member (HR)
      tags: [Members, Tasks, Approvals, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
  /members/{id}/reactivate:
    post:
      operationId: reactivateMember
      summary: Reactivate a member (HR)
      tags: [Members, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
  /me/delegate:
    put:
      operationId: setDelegate
      summary: Name who decides the caller's steps during approved leave
      tags: [Members]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DelegateInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
  /teams:
    get:
      operationId: listTeams
      summary: List the team names in use
      tags: [Members]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TeamList'}
        default: {$ref: '#/components/responses/Problem'}
  /invites:
    post:
      operationId: createInvite
      summary: Invite a person (HR)
      tags: [Members]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
  /invites/accept:
    post:
      operationId: acceptInvite
      x-rate-limited: true
      x-organization-optional: true
      summary: Join an organization by code
      tags: [Me]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteCodeInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
  /invites/unsent:
    get:
      operationId: getUnsentInvites
      summary: Count imported people whose invitation has not gone out (HR)
      tags: [Members]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UnsentInvites'}
        default: {$ref: '#/components/responses/Problem'}
  /invites/unsent/send:
    post:
      operationId: sendUnsentInvites
      summary: Send those invitations and return how many went out (HR)
      tags: [Members]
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
              schema: {$ref: '#/components/schemas/UnsentInvites'}
        default: {$ref: '#/components/responses/Problem'}
  /invites/{id}/resend:
    post:
      operationId: resendInvite
      summary: Issue and send a new code (HR)
      tags: [Members]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Problem'}
  /invites/{id}:
    delete:
      operationId: revokeInvite
      summary: Revoke an invitation (HR)
      tags: [Members]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /projects:
    get:
      operationId: listProjects
      summary: List readable projects by name, with completed ones last
      tags: [Projects, Tasks]
      parameters:
        - {name: search, in: query, schema: {type: string, maxLength: 100}}
        - name: status
          in: query
          description: Archived projects are left out unless asked for
          schema: {$ref: '#/components/schemas/ProjectStatus'}
        - {name: ownerId, in: query, schema: {type: string, format: uuid}}
        - name: includeArchived
          in: query
          description: Without a status, lists archived projects too
          schema: {type: boolean}
        - name: memberId
          in: query
          description: Projects that this member has joined
          schema: {type: string, format: uuid}
        - name: from
          in: query
          description: Projects with no deadline, or one on or after this date
          schema: {type: string, format: date}
        - name: to
          in: query
          description: Projects that start on or before this date
          schema: {type: string, format: date}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProjectList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createProject
      summary: Create a project (Manager+)
      tags: [Projects]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProjectInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
        default: {$ref: '#/components/responses/Problem'}
  /projects/{id}:
    get:
      operationId: getProject
      summary: Get a project
      tags: [Projects, Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateProject
      summary: Change a project
      tags: [Projects]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProjectInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Project'}
        default: {$ref: '#/components/responses/Problem'}
  /projects/{id}/summary:
    get:
      operationId: getProjectSummary
      summary: Get a project's counts, hours and budget use
      tags: [Projects, Tasks, TimeEntries, Expenses]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProjectSummary'}
        default: {$ref: '#/components/responses/Problem'}
  /projects/{id}/archive:
    post:
      operationId: archiveProject
      summary: Archive a project
      tags: [Projects, Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Project'}
        default: {$ref: '#/components/responses/Problem'}
  /projects/{id}/restore:
    post:
      operationId: restoreProject
      summary: Restore an archived project
      tags: [Projects, Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Project'}
        default: {$ref: '#/components/responses/Problem'}
  /projects/{id}/members/{memberId}:
    put:
      operationId: addProjectMember
      summary: Add a project member
      tags: [Projects, Members]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {name: memberId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: removeProjectMember
      summary: Remove a project member and unassign their tasks in it
      tags: [Projects, Members, Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {name: memberId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /tasks:
    get:
      operationId: listTasks
      summary: List readable tasks by due date
      tags: [Tasks, Projects, Absences, Leave]
      parameters:
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: assigneeId, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/TaskStatus'}}
        - {name: open, in: query, description: Only tasks that are not done, schema: {type: boolean}}
        - name: archived
          in: query
          description: Archived tasks instead of the others
          schema: {type: boolean}
        - {name: dueFrom, in: query, schema: {type: string, format: date}}
        - {name: dueTo, in: query, schema: {type: string, format: date}}
        - {name: search, in: query, schema: {type: string, maxLength: 100}}
        - name: groupByStatus
          in: query
          description: 'Sort by status first: inProgress, review, todo, done'
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TaskList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createTask
      summary: Create a task (Manager+)
      tags: [Tasks]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Get a task
      tags: [Tasks, Projects, Absences, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateTask
      summary: Change a task
      tags: [Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/status:
    post:
      operationId: setTaskStatus
      summary: Change a task's status
      tags: [Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskStatusInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/assign:
    post:
      operationId: assignTask
      summary: Change a task's assignee
      tags: [Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskAssigneeInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/archive:
    post:
      operationId: archiveTask
      summary: Archive a task
      tags: [Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/restore:
    post:
      operationId: restoreTask
      summary: Restore an archived task
      tags: [Tasks]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/comments:
    get:
      operationId: listComments
      summary: List a task's comments, newest first
      tags: [Comments]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createComment
      summary: Comment on a task
      tags: [Comments]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Problem'}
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
  /leave-types:
    get:
      operationId: listLeaveTypes
      x-short-list: true
      summary: List leave types
      tags: [LeaveTypes]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveTypeList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createLeaveType
      summary: Create a leave type (HR)
      tags: [LeaveTypes]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveTypeInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveType'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-types/{id}:
    put:
      operationId: updateLeaveType
      summary: Change or archive a leave type (HR); past years keep their entitlement
      tags: [LeaveTypes, Leave]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveTypeInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveType'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-balances:
    get:
      operationId: listLeaveBalances
      x-short-list: true
      summary: List a member's balances for a year
      tags: [Leave, LeaveTypes, Members]
      parameters:
        - {name: year, in: query, schema: {type: integer, minimum: 2000, maximum: 2100}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveBalanceList'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-balances/history:
    get:
      operationId: listLeaveLedger
      summary: List every change to one balance, newest first
      tags: [Leave, LeaveTypes, Members]
      parameters:
        - {name: leaveTypeId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: year, in: query, required: true, schema: {type: integer, minimum: 2000, maximum: 2100}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveLedgerEntryList'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-balances/adjust:
    post:
      operationId: adjustLeaveBalance
      summary: Adjust an entitlement (HR)
      tags: [Leave]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveAdjustmentInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveBalance'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: List a member's leave requests, latest start first
      tags: [Leave]
      parameters:
        - name: memberId
          in: query
          description: Defaults to the caller
          schema: {type: string, format: uuid}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/LeaveStatus'}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createLeaveRequest
      summary: Request leave
      tags: [Leave, Approvals]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeaveRequestInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: Get a leave request
      tags: [Leave, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancel a leave request
      tags: [Leave, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/LeaveRequestDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /expenses:
    get:
      operationId: listExpenses
      summary: List readable claims, latest date first
      tags: [Expenses]
      parameters:
        - name: memberId
          in: query
          description: Defaults to the caller unless projectId is given
          schema: {type: string, format: uuid}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/ExpenseStatus'}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExpenseList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createExpense
      summary: Create a claim, submitted unless draft
      tags: [Expenses, Approvals]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewExpenseInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /expenses/{id}:
    get:
      operationId: getExpense
      summary: Get a claim
      tags: [Expenses, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateExpense
      summary: Change a draft or rejected claim, submitted unless draft
      tags: [Expenses, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ExpenseInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteExpense
      summary: Delete a draft
      tags: [Expenses]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /expenses/{id}/submit:
    post:
      operationId: submitExpense
      summary: Submit a draft or rejected claim
      tags: [Expenses, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /expenses/{id}/withdraw:
    post:
      operationId: withdrawExpense
      summary: Turn a submitted claim back into a draft
      tags: [Expenses, Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /expenses/{id}/receipt:
    put:
      operationId: uploadReceipt
      summary: Attach a JPEG receipt of at most 1 MB (1,048,576 bytes)
      tags: [Expenses]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        default: {$ref: '#/components/responses/Problem'}
    get:
      operationId: getReceipt
      summary: Download a receipt
      tags: [Files]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: The file
          headers:
            Content-Disposition:
              required: true
              schema: {type: string}
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteReceipt
      summary: Remove a receipt
      tags: [Expenses]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ExpenseDetail'}
        default: {$ref: '#/components/responses/Problem'}
  /reimbursements:
    get:
      operationId: listOwedTotals
      summary: List approved, unpaid claims per person and currency (HR)
      tags: [Expenses]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwedTotalList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: reimburseExpenses
      summary: Mark approved claims reimbursed (HR)
      tags: [Expenses]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReimbursementInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReimbursementResult'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals:
    get:
      operationId: listApprovals
      summary: List the steps that wait for the caller, oldest first
      tags: [Approvals]
      parameters:
        - {name: subjectType, in: query, schema: {$ref: '#/components/schemas/RequestType'}}
        - {name: requesterId, in: query, schema: {type: string, format: uuid}}
        - {name: projectId, in: query, schema: {type: string, format: uuid}}
        - name: from
          in: query
          description: Requests whose summary.endDate is on or after this date
          schema: {type: string, format: date}
        - name: to
          in: query
          description: Requests whose summary.startDate is on or before this date
          schema: {type: string, format: date}
        - name: organizationWide
          in: query
          description: Every pending step, for HR to reassign
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApprovalList'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/{id}/approve:
    post:
      operationId: approveRequest
      summary: Approve a step
      tags: [Approvals, Leave, Expenses, Timesheets]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DecisionInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Approval'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/{id}/reject:
    post:
      operationId: rejectRequest
      summary: Reject a request
      tags: [Approvals, Leave, Expenses, Timesheets]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DecisionInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Approval'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/{id}/reassign:
    post:
      operationId: reassignApproval
      summary: Give a pending step to another member (HR)
      tags: [Approvals]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ApproverInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Approval'}
        default: {$ref: '#/components/responses/Problem'}
  /approvals/count:
    get:
      operationId: getApprovalCount
      summary: Count the steps that wait for the caller
      tags: [Approvals]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApprovalCount'}
        default: {$ref: '#/components/responses/Problem'}
  /approval-routes:
    get:
      operationId: listApprovalRoutes
      summary: List who would decide each type of request of the caller
      tags: [Workflows, Members]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApprovalRouteList'}
        default: {$ref: '#/components/responses/Problem'}
  /workflows:
    get:
      operationId: listWorkflows
      x-short-list: true
      summary: List the workflow of each request type (HR)
      tags: [Workflows]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkflowList'}
        default: {$ref: '#/components/responses/Problem'}
  /workflows/{subjectType}:
    put:
      operationId: updateWorkflow
      summary: Set the steps for new requests (HR)
      tags: [Workflows]
      parameters:
        - {name: subjectType, in: path, required: true, schema: {$ref: '#/components/schemas/RequestType'}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkflowInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Workflow'}
        default: {$ref: '#/components/responses/Problem'}
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first
      tags: [Notifications]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationList'}
        default: {$ref: '#/components/responses/Problem'}
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      summary: Count unread notifications
      tags: [Notifications]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UnreadCount'}
        default: {$ref: '#/components/responses/Problem'}
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark every notification read
      tags: [Notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmptyInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /notifications/{id}:
    get:
      operationId: getNotification
      summary: Get a notification
      tags: [Notifications]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Notification'}
        default: {$ref: '#/components/responses/Problem'}
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Mark a notification read
      tags: [Notifications]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Notification'}
        default: {$ref: '#/components/responses/Problem'}
  /notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Get the muted categories
      tags: [NotificationSettings]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationSettings'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateNotificationSettings
      summary: Set the muted categories
      tags: [NotificationSettings]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationSettings'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationSettings'}
        default: {$ref: '#/components/responses/Problem'}
  /device-token:
    put:
      operationId: registerDeviceToken
      summary: Store the push token of this auth session
      tags: [Devices]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeviceTokenInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: unregisterDeviceToken
      summary: Delete the push token of this auth session
      tags: [Devices]
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket of LiveEvent messages, with the subprotocols "crewline" and the token
      tags: [Events]
      responses:
        '101':
          description: Switching protocols
        default: {$ref: '#/components/responses/Problem'}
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
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OnboardingTemplate'}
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
  /review-cycles:
    get:
      operationId: listReviewCycles
      summary: List review cycles, latest first (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewCycleList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createReviewCycle
      summary: Create a draft cycle (HR)
      tags: [Reviews]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewCycleInput'}
      responses:
        '200':
          description: The record stored by an earlier send of this id
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewCycle'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewCycle'}
        default: {$ref: '#/components/responses/Problem'}
  /review-cycles/{id}:
    get:
      operationId: getReviewCycle
      summary: Get a cycle (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewCycle'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateReviewCycle
      summary: Change a draft cycle (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewCycleInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewCycle'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteReviewCycle
      summary: Delete a draft cycle (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /review-cycles/{id}/open:
    post:
      operationId: openReviewCycle
      summary: Fix criteria, participants and reviewers (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/ReviewCycle'}
        default: {$ref: '#/components/responses/Problem'}
  /review-cycles/{id}/share:
    post:
      operationId: shareReviewCycle
      summary: Show submitted reviews to their subjects (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/ReviewCycle'}
        default: {$ref: '#/components/responses/Problem'}
  /review-cycles/{id}/close:
    post:
      operationId: closeReviewCycle
      summary: Lock every review of the cycle (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/ReviewCycle'}
        default: {$ref: '#/components/responses/Problem'}
  /review-cycles/{id}/remind:
    post:
      operationId: remindReviewers
      summary: Remind everyone with an unsubmitted review (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/ReminderResult'}
        default: {$ref: '#/components/responses/Problem'}
  /review-cycles/{id}/participants:
    get:
      operationId: listReviewParticipants
      summary: List completion per person, by name (HR)
      tags: [Reviews, Members]
      parameters:
        - {$ref: '#/components/parameters/Id'}
        - {name: search, in: query, schema: {type: string, maxLength: 100}}
        - name: incomplete
          in: query
          description: Only active people with an unsubmitted review
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewParticipantList'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews:
    get:
      operationId: listReviews
      summary: List readable reviews, latest cycle first
      tags: [Reviews, ReviewDrafts, Members]
      parameters:
        - {name: scope, in: query, schema: {$ref: '#/components/schemas/ReviewScope'}}
        - {name: cycleId, in: query, schema: {type: string, format: uuid}}
        - {name: memberId, in: query, schema: {type: string, format: uuid}}
        - {name: reviewerId, in: query, schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewList'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews/{id}:
    get:
      operationId: getReview
      summary: Get a review
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: updateReview
      summary: Save a draft
      tags: [ReviewDrafts]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews/{id}/submit:
    post:
      operationId: submitReview
      summary: Submit a review that has every score
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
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
              schema: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Problem'}
  /reviews/{id}/reassign:
    post:
      operationId: reassignReview
      summary: Give an unsubmitted manager review to another reviewer (HR)
      tags: [Reviews]
      parameters:
        - {$ref: '#/components/parameters/Id'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewerInput'}
      responses:
        '204':
          description: Done
        default: {$ref: '#/components/responses/Problem'}
  /automation-rules:
    get:
      operationId: listAutomationRules
      x-short-list: true
      summary: List automation rules (HR)
      tags: [Automations, Onboarding]
      parameters:
        - {$ref: '#/components/parameters/Limit'}
        - {$ref: '#/components/parameters/Cursor'}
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
  /member-imports:
    post:
      operationId: importMembers
      summary: Preview or apply a CSV or xlsx file of people (HR)
      description: The file has at most 10,000 rows and 5 MB. A dry run lists row errors in its result. Without dryRun, a file with
        errors changes nothing and is a 422 with the code import_has_errors.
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
  securitySchemes:
    bearerToken: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Id: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    Limit:
      name: limit
      in: query
      description: Defaults to 50
      schema: {type: integer, minimum: 1, maximum: 200}
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page
      schema: {type: string, maxLength: 2048}
    PlanningFrom: {name: from, in: query, required: true, schema: {type: string, format: date}}
    PlanningTo:
      name: to
      in: query
      required: true
      description: The range covers at most 366 days
      schema: {type: string, format: date}
  responses:
    Problem:
      description: A refusal or failure
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
  schemas:
    Language: {type: string, enum: [en, es, de]}
    Role: {type: string, enum: [employee, manager, hr, owner]}
    RequestType: {type: string, enum: [leave, expense, timesheet]}
    SubjectType:
      type: string
      enum:
        [
          organization,
          member,
          project,
          task,
          leave,
          absence,
          leaveType,
          leaveBalance,
          calendar,
          timeEntry,
          timesheet,
          expense,
          approval,
          workflow,
          automationRule,
          onboarding,
          review,
          reviewCycle,
          notification
        ]
    Problem:
      type: object
      required: [status, code, detail]
      properties:
        status: {type: integer}
        code: {type: string, description: Stable identifier that a client translates}
        detail: {type: string, description: English text for developers}
        errors: {type: array, items: {$ref: '#/components/schemas/FieldError'}}
        params: {type: object, additionalProperties: true, description: Values for the translated message}
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: {type: string, description: 'JSON name or path, such as steps.2.title'}
        code: {type: string}
        params: {type: object, additionalProperties: true}
    EmptyInput: {type: object}
    MemberRef:
      type: object
      required: [id, displayName, team]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        team: {type: string, nullable: true}
    MoneyTotal:
      type: object
      required: [currency, amount]
      properties:
        currency: {type: string}
        amount: {type: string, format: decimal, maxLength: 24}
    Token:
      type: object
      required: [token]
      properties:
        token: {type: string}
    User:
      type: object
      required: [id, email, displayName, language]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        language: {$ref: '#/components/schemas/Language'}
    UtcOffsetPeriod:
      type: object
      required: [from, offsetMinutes]
      properties:
        from: {type: string, format: date-time}
        offsetMinutes: {type: integer, description: In force from that instant until the next period}
    Organization:
      type: object
      required: [id, name, timeZone, currency, createdAt, utcOffsets]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        timeZone: {type: string}
        currency: {type: string}
        createdAt: {type: string, format: date-time}
        utcOffsets:
          type: array
          items: {$ref: '#/components/schemas/UtcOffsetPeriod'}
          description: Three years back and two ahead, for devices that reject the zone name
    Me:
      type: object
      required: [user, member, organization, hasDirectReports]
      properties:
        user: {$ref: '#/components/schemas/User'}
        member:
          allOf:
            - {$ref: '#/components/schemas/Member'}
          nullable: true
        organization:
          allOf:
            - {$ref: '#/components/schemas/Organization'}
          nullable: true
        hasDirectReports: {type: boolean}
    SignUpInput:
      type: object
      required: [email, password, displayName]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
        password: {type: string, format: password, minLength: 8, maxLength: 72}
        displayName: {type: string, minLength: 1, maxLength: 80}
        language: {$ref: '#/components/schemas/Language'}
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
        password: {type: string, format: password, minLength: 1, maxLength: 1024}
    PasswordResetRequestInput:
      type: object
      required: [email]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
    PasswordResetInput:
      type: object
      required: [email, code, password]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
        code: {type: string, minLength: 1, maxLength: 32}
        password: {type: string, format: password, minLength: 8, maxLength: 72}
    PasswordChangeInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {type: string, format: password, minLength: 1, maxLength: 1024}
        newPassword: {type: string, format: password, minLength: 8, maxLength: 72}
    PasswordConfirmationInput:
      type: object
      required: [password]
      properties:
        password: {type: string, format: password, minLength: 1, maxLength: 1024}
    ProfileInput:
      type: object
      required: [displayName, language]
      properties:
        displayName: {type: string, minLength: 1, maxLength: 80}
        language: {$ref: '#/components/schemas/Language'}
    OrganizationInput:
      type: object
      required: [name, timeZone]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        timeZone: {type: string, minLength: 1, maxLength: 64}
        currency: {type: string, minLength: 3, maxLength: 3}
    TimeZone:
      type: object
      required: [name, offsetMinutes]
      properties:
        name: {type: string}
        offsetMinutes: {type: integer}
    Currency:
      type: object
      required: [code, digits]
      properties:
        code: {type: string}
        digits: {type: integer}
    TimeZoneList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeZone'}}
        nextCursor: {type: string, nullable: true}
    CurrencyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Currency'}}
        nextCursor: {type: string, nullable: true}
    MemberStatus: {type: string, enum: [invited, active, deactivated]}
    Member:
      type: object
      required:
        [
          id,
          orgId,
          userId,
          displayName,
          email,
          role,
          status,
          managerId,
          managerName,
          team,
          hireDate,
          endDate,
          delegateId,
          delegateName,
          inviteCode,
          inviteExpiresAt,
          inviteSentAt,
          isAnonymized,
          updatedAt
        ]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        userId: {type: string, format: uuid, nullable: true}
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/MemberStatus'}
        managerId: {type: string, format: uuid, nullable: true}
        managerName: {type: string, nullable: true}
        team: {type: string, nullable: true}
        hireDate:
          type: string
          format: date
          nullable: true
          description: Null unless the caller is the member, their manager or HR
        endDate: {type: string, format: date, nullable: true}
        delegateId: {type: string, format: uuid, nullable: true}
        delegateName: {type: string, nullable: true}
        inviteCode: {type: string, nullable: true, description: HR only}
        inviteExpiresAt: {type: string, format: date-time, nullable: true}
        inviteSentAt: {type: string, format: date-time, nullable: true}
        isAnonymized: {type: boolean}
        updatedAt: {type: string, format: date-time}
    MemberInput:
      type: object
      required: [displayName, role]
      properties:
        displayName: {type: string, minLength: 1, maxLength: 80}
        role: {$ref: '#/components/schemas/Role'}
        managerId: {type: string, format: uuid, nullable: true}
        team: {type: string, maxLength: 80, nullable: true}
        hireDate: {type: string, format: date, nullable: true}
        updatedAt: {type: string, format: date-time}
    InviteInput:
      type: object
      required: [email]
      properties:
        email: {type: string, format: email, minLength: 1, maxLength: 254}
        displayName: {type: string, maxLength: 80}
        role: {$ref: '#/components/schemas/Role'}
        managerId: {type: string, format: uuid, nullable: true}
        team: {type: string, maxLength: 80, nullable: true}
        hireDate: {type: string, format: date, nullable: true}
    InviteCodeInput:
      type: object
      required: [code]
      properties:
        code: {type: string, minLength: 1, maxLength: 32}
    DelegateInput:
      type: object
      properties:
        delegateId: {type: string, format: uuid, nullable: true}
    Team:
      type: object
      required: [name, memberCount]
      properties:
        name: {type: string}
        memberCount: {type: integer}
    UnsentInvites:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    DeactivationPreview:
      type: object
      required:
        [
          openTaskCount,
          pendingApprovalCount,
          directReportCount,
          ownedProjectCount,
          futureLeaveCount,
          unpaidExpenseCount,
          hasRunningTimer
        ]
      properties:
        openTaskCount: {type: integer}
        pendingApprovalCount: {type: integer}
        directReportCount: {type: integer}
        ownedProjectCount: {type: integer}
        futureLeaveCount: {type: integer}
        unpaidExpenseCount: {type: integer}
        hasRunningTimer: {type: boolean}
    MemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Member'}}
        nextCursor: {type: string, nullable: true}
    TeamList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Team'}}
        nextCursor: {type: string, nullable: true}
    ProjectStatus: {type: string, enum: [active, onHold, completed, archived]}
    TaskStatus: {type: string, enum: [todo, inProgress, review, done]}
    TaskPriority: {type: string, enum: [low, medium, high]}
    Project:
      type: object
      required:
        [
          id,
          orgId,
          name,
          description,
          ownerId,
          ownerName,
          status,
          startDate,
          deadline,
          overdue,
          budget,
          hourlyRate,
          progressPercent,
          taskCount,
          doneTaskCount,
          canEdit,
          hasOwnerRights,
          createdAt,
          updatedAt
        ]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        description: {type: string}
        ownerId: {type: string, format: uuid}
        ownerName: {type: string}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        startDate: {type: string, format: date}
        deadline: {type: string, format: date, nullable: true}
        overdue: {type: boolean}
        budget:
          type: string
          format: decimal
          maxLength: 24
          nullable: true
          description: Null unless the caller is the owner or HR
        hourlyRate: {type: string, format: decimal, maxLength: 24, nullable: true}
        progressPercent: {type: integer}
        taskCount: {type: integer}
        doneTaskCount: {type: integer}
        canEdit: {type: boolean}
        hasOwnerRights: {type: boolean, description: 'The caller may see and change budget and hourlyRate, and change ownerId'}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    ProjectInput:
      type: object
      required: [name, startDate]
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client. A repeated create with the same id changes nothing. An edit ignores it
        name: {type: string, minLength: 1, maxLength: 80}
        description: {type: string, maxLength: 10000}
        ownerId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ProjectStatus'}
        startDate: {type: string, format: date}
        deadline: {type: string, format: date, nullable: true}
        budget: {type: string, format: decimal, maxLength: 24, nullable: true}
        hourlyRate: {type: string, format: decimal, maxLength: 24, nullable: true}
        updatedAt: {type: string, format: date-time}
    ProjectBudget:
      type: object
      required: [currency, budget, hourlyRate, laborCost, expenseCost, totalCost, usedPercent, pendingExpenses, unconvertedExpenses]
      properties:
        currency: {type: string}
        budget: {type: string, format: decimal, maxLength: 24, nullable: true}
        hourlyRate: {type: string, format: decimal, maxLength: 24, nullable: true}
        laborCost: {type: string, format: decimal, maxLength: 24}
        expenseCost: {type: string, format: decimal, maxLength: 24}
        totalCost: {type: string, format: decimal, maxLength: 24}
        usedPercent: {type: integer, nullable: true}
        pendingExpenses: {type: array, items: {$ref: '#/components/schemas/MoneyTotal'}}
        unconvertedExpenses: {type: array, items: {$ref: '#/components/schemas/MoneyTotal'}}
    TaskCounts:
      type: object
      required: [todo, inProgress, review, done, archived]
      properties:
        todo: {type: integer}
        inProgress: {type: integer}
        review: {type: integer}
        done: {type: integer}
        archived: {type: integer}
    ProjectSummary:
      type: object
      required: [taskCounts, memberCount, loggedMinutes, budget]
      properties:
        taskCounts: {$ref: '#/components/schemas/TaskCounts'}
        memberCount: {type: integer}
        loggedMinutes: {type: integer, description: Of the entries that the caller may read}
        budget:
          allOf:
            - {$ref: '#/components/schemas/ProjectBudget'}
          nullable: true
          description: Null unless the caller is the owner or HR
    Task:
      type: object
      required:
        [
          id,
          projectId,
          projectName,
          title,
          description,
          assigneeId,
          assigneeName,
          dueDate,
          priority,
          estimateHours,
          status,
          overdue,
          assigneeAway,
          completedAt,
          completedByName,
          archivedAt,
          projectArchived,
          canEdit,
          canChangeStatus,
          canComment,
          updatedAt
        ]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid}
        projectName: {type: string}
        title: {type: string}
        description: {type: string}
        assigneeId: {type: string, format: uuid, nullable: true}
        assigneeName: {type: string, nullable: true}
        dueDate: {type: string, format: date, nullable: true}
        priority: {$ref: '#/components/schemas/TaskPriority'}
        estimateHours: {type: number, format: double, nullable: true}
        status: {$ref: '#/components/schemas/TaskStatus'}
        overdue: {type: boolean}
        assigneeAway: {type: boolean, description: The assignee is away on the due date}
        completedAt: {type: string, format: date-time, nullable: true}
        completedByName: {type: string, nullable: true}
        archivedAt: {type: string, format: date-time, nullable: true}
        projectArchived: {type: boolean}
        canEdit:
          type: boolean
          description: Like the next two, a right of the caller. Archived work takes no change until it is restored
        canChangeStatus: {type: boolean}
        canComment: {type: boolean}
        updatedAt: {type: string, format: date-time}
    TaskInput:
      type: object
      required: [projectId, title]
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client. A repeated create with the same id changes nothing. An edit ignores it.
            Tasks with the same due date are listed by id, so a version 7 UUID keeps them in order of creation
        projectId: {type: string, format: uuid}
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 10000}
        assigneeId: {type: string, format: uuid, nullable: true}
        dueDate: {type: string, format: date, nullable: true}
        priority: {$ref: '#/components/schemas/TaskPriority'}
        estimateHours: {type: number, format: double, minimum: 0, maximum: 10000, nullable: true}
        updatedAt: {type: string, format: date-time}
    TaskStatusInput:
      type: object
      required: [status]
      properties:
        status: {$ref: '#/components/schemas/TaskStatus'}
    TaskAssigneeInput:
      type: object
      properties:
        assigneeId: {type: string, format: uuid, nullable: true}
    Comment:
      type: object
      required: [id, taskId, authorId, authorName, body, createdAt]
      properties:
        id: {type: string, format: uuid}
        taskId: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        authorName: {type: string}
        body: {type: string}
        createdAt: {type: string, format: date-time}
    CommentInput:
      type: object
      required: [body]
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client. A repeated create with the same id changes nothing
        body: {type: string, minLength: 1, maxLength: 5000}
    ProjectList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Project'}}
        nextCursor: {type: string, nullable: true}
    TaskList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Task'}}
        nextCursor: {type: string, nullable: true}
    CommentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Comment'}}
        nextCursor: {type: string, nullable: true}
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
    LeaveStatus: {type: string, enum: [pending, approved, rejected, cancelled]}
    LedgerKind:
      type: string
      enum: [grant, carryOver, policyChange, hireDateChange, approval, cancellation, adjustment, recalculation, import]
    LeaveType:
      type: object
      required: [id, orgId, name, annualDays, requiresApproval, proratesHireYear, carryOverCap, archived]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        annualDays: {type: number, format: double, nullable: true, description: Null is uncapped}
        requiresApproval: {type: boolean}
        proratesHireYear: {type: boolean}
        carryOverCap: {type: number, format: double, nullable: true}
        archived: {type: boolean}
    LeaveTypeInput:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        annualDays: {type: number, format: double, minimum: 0, maximum: 366, nullable: true}
        requiresApproval: {type: boolean, description: Defaults to true}
        proratesHireYear: {type: boolean}
        carryOverCap: {type: number, format: double, minimum: 0, maximum: 366, nullable: true}
        archived: {type: boolean}
    LeaveBalance:
      type: object
      required: [memberId, leaveTypeId, leaveTypeName, year, entitled, used, pending, available]
      properties:
        memberId: {type: string, format: uuid}
        leaveTypeId: {type: string, format: uuid}
        leaveTypeName: {type: string}
        year: {type: integer}
        entitled: {type: number, format: double, nullable: true}
        used: {type: number, format: double}
        pending: {type: number, format: double}
        available: {type: number, format: double, nullable: true}
    LeaveLedgerEntry:
      type: object
      required: [id, kind, entitledChange, usedChange, requestId, startDate, endDate, reason, actorName, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/LedgerKind'}
        entitledChange: {type: number, format: double}
        usedChange: {type: number, format: double}
        requestId: {type: string, format: uuid, nullable: true}
        startDate: {type: string, format: date, nullable: true}
        endDate: {type: string, format: date, nullable: true}
        reason: {type: string}
        actorName: {type: string, nullable: true}
        createdAt: {type: string, format: date-time}
    LeaveAdjustmentInput:
      type: object
      required: [memberId, leaveTypeId, year, days, reason]
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client. A repeat with the same id changes nothing
        memberId: {type: string, format: uuid}
        leaveTypeId: {type: string, format: uuid}
        year: {type: integer, minimum: 2000, maximum: 2100}
        days: {type: number, format: double, minimum: -366, maximum: 366, description: Added to the entitlement}
        reason: {type: string, minLength: 1, maxLength: 1000}
    LeaveRequest:
      type: object
      required:
        [
          id,
          memberId,
          memberName,
          leaveTypeId,
          leaveTypeName,
          startDate,
          endDate,
          halfDay,
          days,
          reason,
          status,
          currentStep,
          createdAt
        ]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        leaveTypeId: {type: string, format: uuid}
        leaveTypeName: {type: string}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        halfDay: {type: boolean}
        days: {type: number, format: double}
        reason: {type: string}
        status: {$ref: '#/components/schemas/LeaveStatus'}
        currentStep: {type: integer}
        createdAt: {type: string, format: date-time}
    LeaveYearCharge:
      type: object
      required: [year, days, available]
      properties:
        year: {type: integer}
        days: {type: number, format: double}
        available:
          type: number
          format: double
          nullable: true
          description: After all used and pending days; null for an uncapped type or a balance that the caller may not read
    LeaveRequestDetail:
      allOf:
        - {$ref: '#/components/schemas/LeaveRequest'}
        - type: object
          required: [memberTeam, years, canCancel, approvals]
          properties:
            memberTeam: {type: string, nullable: true}
            years: {type: array, items: {$ref: '#/components/schemas/LeaveYearCharge'}}
            canCancel: {type: boolean}
            approvals: {type: array, items: {$ref: '#/components/schemas/ApprovalStep'}}
    LeaveRequestInput:
      type: object
      required: [id, leaveTypeId, startDate, endDate]
      properties:
        id: {type: string, format: uuid}
        leaveTypeId: {type: string, format: uuid}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        halfDay: {type: boolean}
        reason: {type: string, maxLength: 1000}
        onBehalfOfId: {type: string, format: uuid, description: HR enters leave for this member}
    LeaveTypeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveType'}}
        nextCursor: {type: string, nullable: true}
    LeaveBalanceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveBalance'}}
        nextCursor: {type: string, nullable: true}
    LeaveLedgerEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveLedgerEntry'}}
        nextCursor: {type: string, nullable: true}
    LeaveRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaveRequest'}}
        nextCursor: {type: string, nullable: true}
    ExpenseStatus: {type: string, enum: [draft, submitted, approved, rejected, reimbursed]}
    ExpenseCategory: {type: string, enum: [travel, meals, equipment, software, other]}
    Expense:
      type: object
      required:
        [
          id,
          memberId,
          memberName,
          projectId,
          projectName,
          amount,
          currency,
          convertedAmount,
          convertedCurrency,
          date,
          category,
          description,
          receiptUrl,
          status,
          currentStep,
          reimbursedAt,
          createdAt,
          updatedAt
        ]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        projectId: {type: string, format: uuid}
        projectName: {type: string}
        amount: {type: string, format: decimal, maxLength: 24}
        currency: {type: string}
        convertedAmount: {type: string, format: decimal, maxLength: 24, nullable: true}
        convertedCurrency: {type: string, nullable: true}
        date: {type: string, format: date}
        category: {$ref: '#/components/schemas/ExpenseCategory'}
        description: {type: string}
        receiptUrl: {type: string, nullable: true}
        status: {$ref: '#/components/schemas/ExpenseStatus'}
        currentStep: {type: integer}
        reimbursedAt: {type: string, format: date-time, nullable: true}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    ExpenseDetail:
      allOf:
        - {$ref: '#/components/schemas/Expense'}
        - type: object
          required: [memberTeam, approvals]
          properties:
            memberTeam: {type: string, nullable: true}
            approvals: {type: array, items: {$ref: '#/components/schemas/ApprovalStep'}}
    NewExpenseInput:
      type: object
      required: [id, projectId, amount, currency, date, category]
      properties:
        id: {type: string, format: uuid}
        projectId: {type: string, format: uuid}
        amount: {type: string, format: decimal, maxLength: 24, description: Above 0 and at most 100000}
        currency: {type: string, minLength: 3, maxLength: 3}
        convertedAmount:
          type: string
          format: decimal
          maxLength: 24
          nullable: true
          description: The cost of a foreign claim in the organization's currency; above 0 and at most 10^12
        date: {type: string, format: date}
        category: {$ref: '#/components/schemas/ExpenseCategory'}
        description: {type: string, maxLength: 1000}
        draft: {type: boolean}
    ExpenseInput:
      type: object
      required: [projectId, amount, currency, date, category]
      properties:
        projectId: {type: string, format: uuid}
        amount: {type: string, format: decimal, maxLength: 24, description: Above 0 and at most 100000}
        currency: {type: string, minLength: 3, maxLength: 3}
        convertedAmount:
          type: string
          format: decimal
          maxLength: 24
          nullable: true
          description: The cost of a foreign claim in the organization's currency; above 0 and at most 10^12
        date: {type: string, format: date}
        category: {$ref: '#/components/schemas/ExpenseCategory'}
        description: {type: string, maxLength: 1000}
        draft: {type: boolean}
        updatedAt: {type: string, format: date-time}
        editId:
          type: string
          format: uuid
          description: Generated by the client. A repeat of the latest edit returns the stored claim and has no second effect
    OwedTotal:
      type: object
      required: [memberId, memberName, currency, amount, expenseIds]
      properties:
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        currency: {type: string}
        amount: {type: string, format: decimal, maxLength: 24}
        expenseIds:
          type: array
          items: {type: string, format: uuid}
          description: Every claim of the total. reimburseExpenses takes at most 1,000 of them per call
    ReimbursementInput:
      type: object
      required: [expenseIds]
      properties:
        expenseIds: {type: array, items: {type: string, format: uuid}, minItems: 1, maxItems: 1000}
    ReimbursementResult:
      type: object
      required: [reimbursedCount]
      properties:
        reimbursedCount: {type: integer}
    ExpenseList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Expense'}}
        nextCursor: {type: string, nullable: true}
    OwedTotalList:
      type: object
      required: [items, nextCursor, totals]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OwedTotal'}}
        totals:
          type: array
          description: The sum of all pages, per currency
          items: {$ref: '#/components/schemas/MoneyTotal'}
        nextCursor: {type: string, nullable: true}
    WorkflowStep: {type: string, enum: [directManager, manager, hr, owner]}
    Decision: {type: string, enum: [pending, approved, rejected, withdrawn]}
    StepStatus: {type: string, enum: [waiting, pending, approved, rejected, withdrawn]}
    ApprovalStep:
      type: object
      required:
        [
          approvalId,
          round,
          step,
          role,
          status,
          approverId,
          approverName,
          delegatorName,
          approverRole,
          comment,
          isSelfApproved,
          canDecide,
          canReassign,
          startedAt,
          decidedAt
        ]
      properties:
        approvalId: {type: string, format: uuid, nullable: true, description: Null for a step that has not started}
        round: {type: integer}
        step: {type: integer}
        role: {$ref: '#/components/schemas/WorkflowStep'}
        status: {$ref: '#/components/schemas/StepStatus'}
        approverId: {type: string, format: uuid, nullable: true}
        approverName: {type: string, nullable: true}
        delegatorName: {type: string, nullable: true, description: The absent approver for whom approverName decides as a delegate}
        approverRole:
          allOf:
            - {$ref: '#/components/schemas/Role'}
          nullable: true
        comment: {type: string, nullable: true}
        isSelfApproved: {type: boolean}
        canDecide: {type: boolean}
        canReassign: {type: boolean}
        startedAt: {type: string, format: date-time, nullable: true}
        decidedAt: {type: string, format: date-time, nullable: true}
    RequestSummary:
      type: object
      required: [startDate, endDate, title, days, minutes, amount, currency]
      properties:
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        title: {type: string, nullable: true, description: 'Leave type, or project of a claim'}
        days: {type: number, format: double, nullable: true}
        minutes: {type: integer, nullable: true}
        amount: {type: string, format: decimal, maxLength: 24, nullable: true}
        currency: {type: string, nullable: true}
    Approval:
      type: object
      required:
        [
          id,
          subjectType,
          subjectId,
          requester,
          summary,
          step,
          approverId,
          approverName,
          delegatorName,
          approverRole,
          decision,
          comment,
          decidedAt,
          createdAt
        ]
      properties:
        id: {type: string, format: uuid}
        subjectType: {$ref: '#/components/schemas/RequestType'}
        subjectId: {type: string, format: uuid}
        requester: {$ref: '#/components/schemas/MemberRef'}
        summary: {$ref: '#/components/schemas/RequestSummary'}
        step: {type: integer}
        approverId: {type: string, format: uuid, nullable: true}
        approverName: {type: string, nullable: true}
        delegatorName: {type: string, nullable: true, description: The absent approver for whom approverName decides as a delegate}
        approverRole:
          allOf:
            - {$ref: '#/components/schemas/Role'}
          nullable: true
        decision: {$ref: '#/components/schemas/Decision'}
        comment: {type: string, nullable: true}
        decidedAt: {type: string, format: date-time, nullable: true}
        createdAt: {type: string, format: date-time}
    DecisionInput:
      type: object
      properties:
        comment: {type: string, maxLength: 1000, description: Required to reject}
    ApproverInput:
      type: object
      required: [approverId]
      properties:
        approverId: {type: string, format: uuid}
    ApproverPreview:
      type: object
      required: [role, approverName, delegatorName, approverRole]
      properties:
        role: {$ref: '#/components/schemas/WorkflowStep'}
        approverName: {type: string, nullable: true}
        delegatorName: {type: string, nullable: true, description: The absent approver for whom approverName decides as a delegate}
        approverRole:
          allOf:
            - {$ref: '#/components/schemas/Role'}
          nullable: true
    Workflow:
      type: object
      required: [id, orgId, subjectType, steps]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        subjectType: {$ref: '#/components/schemas/RequestType'}
        steps: {type: array, items: {$ref: '#/components/schemas/WorkflowStep'}}
    WorkflowInput:
      type: object
      required: [steps]
      properties:
        steps: {type: array, items: {$ref: '#/components/schemas/WorkflowStep'}, minItems: 1, maxItems: 5}
    ApprovalRoute:
      type: object
      required: [subjectType, approvers]
      properties:
        subjectType: {$ref: '#/components/schemas/RequestType'}
        approvers: {type: array, items: {$ref: '#/components/schemas/ApproverPreview'}}
    ApprovalList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Approval'}}
        nextCursor: {type: string, nullable: true}
    ApprovalCount:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    ApprovalRouteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ApprovalRoute'}}
        nextCursor: {type: string, nullable: true}
    WorkflowList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Workflow'}}
        nextCursor: {type: string, nullable: true}
    NotificationCategory: {type: string, enum: [tasks, projects, requests, time, onboarding, reviews, people]}
    Platform: {type: string, enum: [ios, android]}
    Notification:
      type: object
      required: [id, memberId, type, category, title, body, subjectType, subjectId, read, alert, createdAt]
      properties:
        id: {type: string, format: uuid}
        memberId: {type: string, format: uuid}
        type: {type: string}
        category: {$ref: '#/components/schemas/NotificationCategory'}
        title: {type: string, description: In the language of the reader}
        body: {type: string}
        subjectType: {$ref: '#/components/schemas/SubjectType'}
        subjectId: {type: string, format: uuid}
        read: {type: boolean}
        alert: {type: boolean, description: False when the category is muted}
        createdAt: {type: string, format: date-time}
    UnreadCount:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    NotificationSettings:
      type: object
      required: [mutedCategories]
      properties:
        mutedCategories: {type: array, items: {$ref: '#/components/schemas/NotificationCategory'}, maxItems: 20}
    DeviceTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: {type: string, minLength: 1, maxLength: 1024}
        platform: {$ref: '#/components/schemas/Platform'}
    LiveEvent:
      type: object
      required: [type, subjectType, subjectId]
      properties:
        type: {type: string}
        subjectType: {$ref: '#/components/schemas/SubjectType'}
        subjectId: {type: string, format: uuid}
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {type: string, nullable: true}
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
        id:
          type: string
          format: uuid
          description: Made by the client. A repeated create with the same id changes nothing. An edit ignores it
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
    CycleStatus: {type: string, enum: [draft, open, closed]}
    ReviewKind: {type: string, enum: [self, manager]}
    ReviewStatus: {type: string, enum: [draft, submitted, shared]}
    ReviewScope:
      type: string
      enum: [open, own, team]
      description: open is what the caller has yet to write. own is the other reviews of the caller, and team the other reviews of their
        direct reports and of the people whom they review.
    ReviewCycle:
      type: object
      required:
        [
          id,
          orgId,
          name,
          criteria,
          periodStart,
          periodEnd,
          status,
          sharedAt,
          participantCount,
          selfSubmittedCount,
          managerReviewCount,
          managerSubmittedCount,
          updatedAt
        ]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        criteria: {type: array, items: {type: string}}
        periodStart: {type: string, format: date}
        periodEnd: {type: string, format: date}
        status: {$ref: '#/components/schemas/CycleStatus'}
        sharedAt: {type: string, format: date-time, nullable: true}
        participantCount: {type: integer, description: Leaves out deactivated people who submitted no self-review}
        selfSubmittedCount: {type: integer}
        managerReviewCount: {type: integer, description: Leaves out an unshared manager review of the caller}
        managerSubmittedCount: {type: integer}
        updatedAt: {type: string, format: date-time}
    ReviewCycleInput:
      type: object
      required: [name, criteria, periodStart, periodEnd]
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client. A repeated create with the same id changes nothing. An edit ignores it
        name: {type: string, minLength: 1, maxLength: 80}
        criteria: {type: array, items: {type: string, minLength: 1, maxLength: 120}, minItems: 1, maxItems: 20}
        periodStart: {type: string, format: date}
        periodEnd: {type: string, format: date}
        updatedAt: {type: string, format: date-time}
    ReviewParticipant:
      type: object
      required: [member, isDeactivated, selfReviewId, selfStatus, managerReviewId, managerStatus, reviewerId, reviewerName]
      properties:
        member: {$ref: '#/components/schemas/MemberRef'}
        isDeactivated: {type: boolean}
        selfReviewId: {type: string, format: uuid}
        selfStatus: {$ref: '#/components/schemas/ReviewStatus'}
        managerReviewId:
          type: string
          format: uuid
          nullable: true
          description: Null, like the fields below, without a reviewer and for an unshared review of the caller
        managerStatus:
          allOf:
            - {$ref: '#/components/schemas/ReviewStatus'}
          nullable: true
        reviewerId: {type: string, format: uuid, nullable: true}
        reviewerName: {type: string, nullable: true}
    Review:
      type: object
      required:
        [
          id,
          cycleId,
          cycleName,
          cycleStatus,
          isCycleShared,
          periodStart,
          periodEnd,
          criteria,
          memberId,
          memberName,
          reviewerId,
          reviewerName,
          kind,
          scores,
          comments,
          status,
          canEdit,
          updatedAt
        ]
      properties:
        id: {type: string, format: uuid}
        cycleId: {type: string, format: uuid}
        cycleName: {type: string}
        cycleStatus: {$ref: '#/components/schemas/CycleStatus'}
        isCycleShared: {type: boolean, description: A review of a shared cycle is shared as soon as it is submitted}
        periodStart: {type: string, format: date}
        periodEnd: {type: string, format: date}
        criteria: {type: array, items: {type: string}}
        memberId: {type: string, format: uuid}
        memberName: {type: string}
        reviewerId: {type: string, format: uuid}
        reviewerName: {type: string}
        kind: {$ref: '#/components/schemas/ReviewKind'}
        scores: {type: object, additionalProperties: {type: integer}}
        comments: {type: string}
        status: {$ref: '#/components/schemas/ReviewStatus'}
        canEdit: {type: boolean}
        updatedAt: {type: string, format: date-time}
    ReviewInput:
      type: object
      required: [scores]
      properties:
        scores: {type: object, additionalProperties: {type: integer, minimum: 1, maximum: 5}, maxProperties: 20}
        comments: {type: string, maxLength: 10000}
        updatedAt:
          type: string
          format: date-time
          description: The version that the edit is based on; an older one is a 409
    ReviewerInput:
      type: object
      required: [reviewerId]
      properties:
        reviewerId: {type: string, format: uuid}
    ReminderResult:
      type: object
      required: [remindedCount]
      properties:
        remindedCount: {type: integer}
    ReviewCycleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReviewCycle'}}
        nextCursor: {type: string, nullable: true}
    ReviewParticipantList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReviewParticipant'}}
        nextCursor: {type: string, nullable: true}
    ReviewList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Review'}}
        nextCursor: {type: string, nullable: true}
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
      required:
        [
          memberId,
          displayName,
          team,
          availableHours,
          isAvailabilityEstimated,
          assignedHours,
          taskCount,
          unestimatedTaskCount,
          overdueTaskCount,
          weeks
        ]
      properties:
        memberId: {type: string, format: uuid}
        displayName: {type: string}
        team: {type: string, nullable: true}
        availableHours: {type: number, format: double}
        isAvailabilityEstimated:
          type: boolean
          description: The caller may not read this member's schedule, so availableHours follows the organization's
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
