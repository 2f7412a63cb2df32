paths:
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
        - {name: incomplete, in: query, description: Only active people with an unsubmitted review, schema: {type: boolean}}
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
components:
  schemas:
    CycleStatus: {type: string, enum: [draft, open, closed]}
    ReviewKind: {type: string, enum: [self, manager]}
    ReviewStatus: {type: string, enum: [draft, submitted, shared]}
    ReviewScope:
      type: string
      enum: [open, own, team]
      description: >-
        open is what the caller has yet to write. own is the other reviews of the caller, and team the other reviews
        of their direct reports and of the people whom they review.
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
        updatedAt: {type: string, format: date-time, description: The version that the edit is based on; an older one is a 409}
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
