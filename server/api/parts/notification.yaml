paths:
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
components:
  schemas:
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
