paths:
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
        - {name: archived, in: query, description: Archived tasks instead of the others, schema: {type: boolean}}
        - {name: dueFrom, in: query, schema: {type: string, format: date}}
        - {name: dueTo, in: query, schema: {type: string, format: date}}
        - {name: search, in: query, schema: {type: string, maxLength: 100}}
        - {name: groupByStatus, in: query, description: 'Sort by status first: inProgress, review, todo, done', schema: {type: boolean}}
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
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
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
        canEdit: {type: boolean, description: 'Like the next two, a right of the caller. Archived work takes no change until it is restored'}
        canChangeStatus: {type: boolean}
        canComment: {type: boolean}
        updatedAt: {type: string, format: date-time}
    TaskInput:
      type: object
      required: [projectId, title]
      properties:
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
