paths:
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
components:
  schemas:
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
        expenseIds: {type: array, items: {type: string, format: uuid}}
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
