paths:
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
components:
  schemas:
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
