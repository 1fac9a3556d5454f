openapi: 3.0.3
info:
  title: Slopeday API
  version: 1.0.0
paths:
  /attachments:
    post:
      operationId: createAttachment
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentInput'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments/{id}:
    get:
      operationId: getAttachment
      description: The photo or video. A `Range` header with one byte range gets a
        206.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - attachments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            video/*:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            video/*:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings:
    get:
      operationId: listBookings
      description: Upcoming lessons come soonest first, the other periods latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 500
          minLength: 1
        description: The `next` value of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      - in: query
        name: period
        schema:
          enum:
          - upcoming
          - completed
          - all
          type: string
          default: all
          minLength: 1
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      tags:
      - bookings
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createBooking
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Unique per account. For 7 days, a repeat returns what the first
          request created.
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingInput'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{id}:
    get:
      operationId: getBooking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - bookings
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - bookings
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/batch:
    post:
      operationId: createBookings
      description: Books every line or none. After a 409, a new quote marks the lines
        at fault.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Unique per account. For 7 days, a repeat returns what the first
          request created.
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingBatchInput'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /centers:
    get:
      operationId: listCenters
      tags:
      - centers
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Center'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /centers/{id}/logo/{filename}:
    get:
      operationId: getCenterLogo
      parameters:
      - in: path
        name: filename
        schema:
          type: string
        required: true
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - centers
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deletion-requests:
    get:
      operationId: listDeletionRequests
      tags:
      - deletion-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeletionRequest'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createDeletionRequest
      description: A repeat returns the account's open request with status 200.
      tags:
      - deletion-requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices:
    get:
      operationId: listInvoices
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 500
          minLength: 1
        description: The `next` value of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      tags:
      - invoices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}:
    get:
      operationId: getInvoice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - invoices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}/pdf:
    get:
      operationId: getInvoicePdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - invoices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/push-token:
    put:
      operationId: setPushToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenInput'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages:
    get:
      operationId: listMessages
      description: The account's thread, newest message first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 500
          minLength: 1
        description: The `next` value of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/read:
    post:
      operationId: markMessagesRead
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageReadInput'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadMessages'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/unread:
    get:
      operationId: getUnreadMessages
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadMessages'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 500
          minLength: 1
        description: The `next` value of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notify-prefs:
    get:
      operationId: getNotifyPrefs
      tags:
      - notify-prefs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotifyPrefs'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: updateNotifyPrefs
      tags:
      - notify-prefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotifyPrefs'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotifyPrefs'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /oauth/revoke:
    post:
      operationId: revokeToken
      tags:
      - oauth
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/RevocationInput'
        required: true
      responses:
        '200':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OAuthError'
          description: ''
  /oauth/token:
    post:
      operationId: issueTokens
      tags:
      - oauth
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/TokenInput'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OAuthError'
          description: ''
  /progress:
    get:
      operationId: getProgress
      parameters:
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - progress
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Progress'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /punchcards:
    get:
      operationId: listPunchCards
      parameters:
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - punchcards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PunchCard'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /punchcards/{id}:
    get:
      operationId: getPunchCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - punchcards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PunchCard'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /punchcards/{id}/transactions:
    get:
      operationId: listCreditTransactions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 500
          minLength: 1
        description: The `next` value of the previous page.
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      tags:
      - punchcards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditTransactionPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /quotes:
    post:
      operationId: createQuote
      description: What booking the lines in this order would charge. The totals omit
        refused lines.
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteInput'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reminders:
    get:
      operationId: listReminders
      tags:
      - reminders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rental-cards:
    get:
      operationId: listRentalCards
      parameters:
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - rental-cards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RentalCard'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rental-cards/{id}:
    get:
      operationId: getRentalCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - rental-cards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RentalCard'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rental-cards/{id}/wallet-check:
    post:
      operationId: checkWalletSaved
      description: Ask Google whether the pass is saved, and return the card with
        that `walletSaved`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - rental-cards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RentalCard'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rental-cards/{id}/wallet-save:
    post:
      operationId: createWalletSaveLink
      description: Return a link to Google Wallet's save screen. This does not change
        `walletSaved`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - rental-cards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WalletSaveLink'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests:
    get:
      operationId: listRequests
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 500
          minLength: 1
        description: The `next` value of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      tags:
      - requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonRequestPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createRequest
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Unique per account. For 7 days, a repeat returns what the first
          request created.
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonRequestInput'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonRequest'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/{id}/withdraw:
    post:
      operationId: withdrawRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - requests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonRequest'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /schedule:
    get:
      operationId: getSchedule
      description: The lessons of all the account's students from Monday of this week
        on, by start.
      tags:
      - schedule
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /slots:
    get:
      operationId: listSlots
      description: Future slots by start. A full slot that the student holds or waits
        for is listed too.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 500
          minLength: 1
        description: The `next` value of the previous page.
      - in: query
        name: discipline
        schema:
          enum:
          - ski
          - snowboard
          - other
          type: string
          minLength: 1
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: A date in the center's time zone, inclusive.
      - in: query
        name: includeFull
        schema:
          type: boolean
          default: false
      - in: query
        name: level
        schema:
          type: string
          maxLength: 30
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: A date in the center's time zone, inclusive.
      tags:
      - slots
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListedSlotPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /slots/days:
    get:
      operationId: listSlotDays
      description: The local dates that have matching slots. Without `to`, four weeks
        from the first.
      parameters:
      - in: query
        name: discipline
        schema:
          enum:
          - ski
          - snowboard
          - other
          type: string
          minLength: 1
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: A date in the center's time zone, inclusive.
      - in: query
        name: includeFull
        schema:
          type: boolean
          default: false
      - in: query
        name: level
        schema:
          type: string
          maxLength: 30
          minLength: 1
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: A date in the center's time zone, inclusive.
      tags:
      - slots
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SlotDay'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /waitlist:
    get:
      operationId: listWaitlistEntries
      description: The entries for future slots, except Accepted and Left ones, by
        start.
      parameters:
      - in: query
        name: studentId
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
      tags:
      - waitlist
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WaitlistEntry'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: joinWaitlist
      description: Queues for a full slot. An offered seat is accepted by booking
        the slot.
      tags:
      - waitlist
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentSlotInput'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaitlistEntry'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /waitlist/{id}/leave:
    post:
      operationId: leaveWaitlist
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{1,18}$
        required: true
      tags:
      - waitlist
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaitlistEntry'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        centerId:
          type: string
          pattern: ^[0-9]{1,18}$
        email:
          type: string
        name:
          type: string
        phone:
          type: string
        status:
          $ref: '#/components/schemas/AccountStatus'
      required:
      - centerId
      - email
      - id
      - name
      - phone
      - status
    AccountStatus:
      enum:
      - active
      - inactive
      type: string
    Attachment:
      type: object
      properties:
        url:
          type: string
          pattern: ^/attachments/[0-9]+$
        kind:
          $ref: '#/components/schemas/AttachmentKind'
        contentType:
          type: string
        fileName:
          type: string
        width:
          type: integer
          nullable: true
          description: Null for a video.
        height:
          type: integer
          nullable: true
          description: Null for a video.
      required:
      - contentType
      - fileName
      - height
      - kind
      - url
      - width
    AttachmentInput:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    AttachmentKind:
      enum:
      - photo
      - video
      type: string
    Booking:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        slotId:
          type: string
          pattern: ^[0-9]{1,18}$
        slot:
          $ref: '#/components/schemas/Slot'
        state:
          $ref: '#/components/schemas/BookingState'
        createdAt:
          type: string
          format: date-time
        charge:
          allOf:
          - $ref: '#/components/schemas/Charge'
          description: What was charged, which is what a cancel refunds.
        punchCardId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        punchCard:
          allOf:
          - $ref: '#/components/schemas/PunchCard'
          nullable: true
        invoiceId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        invoiceNumber:
          type: string
          nullable: true
        cancelDeadline:
          type: string
          format: date-time
          description: Inclusive.
        canCancel:
          type: boolean
          readOnly: true
        cancellation:
          allOf:
          - $ref: '#/components/schemas/Cancellation'
          nullable: true
        evaluation:
          allOf:
          - $ref: '#/components/schemas/Evaluation'
          nullable: true
      required:
      - canCancel
      - cancelDeadline
      - cancellation
      - charge
      - createdAt
      - evaluation
      - id
      - invoiceId
      - invoiceNumber
      - punchCard
      - punchCardId
      - slot
      - slotId
      - state
      - studentId
    BookingBatchInput:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BookingInput'
          maxItems: 40
          minItems: 1
      required:
      - lines
    BookingInput:
      type: object
      properties:
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        slotId:
          type: string
          pattern: ^[0-9]{1,18}$
        expectedCharge:
          allOf:
          - $ref: '#/components/schemas/ExpectedChargeInput'
          description: The quoted charge. Any other charge is refused with `price_changed`.
      required:
      - slotId
      - studentId
    BookingPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    BookingRefusal:
      enum:
      - slot_cancelled
      - slot_started
      - time_clash
      - slot_full
      - insufficient_credits
      type: string
    BookingState:
      enum:
      - Booked
      - Cancelled
      - Attended
      - NoShow
      type: string
    Cancellation:
      type: object
      properties:
        cancelledAt:
          type: string
          format: date-time
        cancelledBy:
          $ref: '#/components/schemas/CancelledBy'
        reason:
          type: string
        refunded:
          type: boolean
      required:
      - cancelledAt
      - cancelledBy
      - reason
      - refunded
    CancelledBy:
      enum:
      - account
      - center
      type: string
    Center:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        town:
          type: string
        logoUrl:
          type: string
          nullable: true
          readOnly: true
        tenantId:
          type: string
        features:
          type: array
          items:
            $ref: '#/components/schemas/Feature'
        cancelWindowHours:
          type: integer
        timezone:
          type: string
        utcOffsetMinutes:
          type: integer
          readOnly: true
        brandColor:
          type: string
        phone:
          type: string
        email:
          type: string
        address:
          type: string
        currency:
          type: string
        currencyExponent:
          type: integer
          readOnly: true
      required:
      - address
      - brandColor
      - cancelWindowHours
      - currency
      - currencyExponent
      - email
      - features
      - id
      - logoUrl
      - name
      - phone
      - tenantId
      - timezone
      - town
      - utcOffsetMinutes
    Charge:
      type: object
      properties:
        kind:
          allOf:
          - $ref: '#/components/schemas/ChargeKind'
          readOnly: true
        credits:
          type: integer
        amountCents:
          type: integer
        punchCardId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
      required:
      - amountCents
      - credits
      - kind
      - punchCardId
    ChargeKind:
      enum:
      - credits
      - invoice
      - pay_at_center
      - free
      type: string
    ClientId:
      enum:
      - slopeday-mobile
      type: string
    CreditNote:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        number:
          type: string
        issuedOn:
          type: string
          format: date
        reason:
          type: string
        amountCents:
          type: integer
      required:
      - amountCents
      - id
      - issuedOn
      - number
      - reason
    CreditTransaction:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        kind:
          $ref: '#/components/schemas/CreditTransactionKind'
        creditsDelta:
          type: integer
          description: 'The change in credits left: negative for a charge.'
        description:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - creditsDelta
      - description
      - id
      - kind
    CreditTransactionKind:
      enum:
      - charge
      - refund
      - adjustment
      type: string
    CreditTransactionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CreditTransaction'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    DatedScore:
      type: object
      properties:
        bookingId:
          type: string
          pattern: ^[0-9]{1,18}$
        date:
          type: string
          format: date
        score:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - bookingId
      - date
      - score
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        accountId:
          type: string
          pattern: ^[0-9]{1,18}$
        requestedAt:
          type: string
          format: date-time
        state:
          $ref: '#/components/schemas/DeletionRequestState'
      required:
      - accountId
      - id
      - requestedAt
      - state
    DeletionRequestState:
      enum:
      - Open
      - Done
      type: string
    Discipline:
      enum:
      - ski
      - snowboard
      - other
      type: string
    Error:
      type: object
      properties:
        code:
          enum:
          - invalid
          - not_authenticated
          - inactive
          - wrong_center
          - feature_disabled
          - not_found
          - method_not_allowed
          - too_large
          - unsupported_media
          - throttled
          - unavailable
          - server_error
          - time_clash
          - slot_full
          - slot_not_full
          - slot_started
          - slot_not_started
          - slot_cancelled
          - capacity_too_low
          - insufficient_credits
          - price_changed
          - cancel_window_closed
          - idempotency_key_reused
          - invalid_state
          type: string
        detail:
          type: string
      required:
      - code
      - detail
    Evaluation:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        bookingId:
          type: string
          pattern: ^[0-9]{1,18}$
        skills:
          type: array
          items:
            $ref: '#/components/schemas/SkillScore'
        comment:
          type: string
        previousLevelCode:
          type: string
        previousLevelName:
          type: string
        newLevelCode:
          type: string
          nullable: true
        newLevelName:
          type: string
          nullable: true
        levelRaised:
          type: boolean
      required:
      - bookingId
      - comment
      - id
      - levelRaised
      - newLevelCode
      - newLevelName
      - previousLevelCode
      - previousLevelName
      - skills
    ExpectedChargeInput:
      type: object
      properties:
        credits:
          type: integer
          minimum: 0
        amountCents:
          type: integer
          minimum: 0
        punchCardId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
      required:
      - amountCents
      - credits
    Feature:
      enum:
      - lessons
      - booking
      - requests
      - punchcards
      - invoices
      - chat
      - wallet
      type: string
    GrantType:
      enum:
      - authorization_code
      - refresh_token
      type: string
    Invoice:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        accountId:
          type: string
          pattern: ^[0-9]{1,18}$
        number:
          type: string
        issuedOn:
          type: string
          format: date
        dueOn:
          type: string
          format: date
        status:
          allOf:
          - $ref: '#/components/schemas/InvoiceStatus'
          readOnly: true
        currency:
          type: string
        currencyExponent:
          type: integer
          readOnly: true
        amountCents:
          type: integer
        creditedCents:
          type: integer
        paidCents:
          type: integer
          description: Payments minus refunds.
        dueCents:
          type: integer
        refundDueCents:
          type: integer
        pdfUrl:
          type: string
          readOnly: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
        creditNotes:
          type: array
          items:
            $ref: '#/components/schemas/CreditNote'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        paymentDetails:
          allOf:
          - $ref: '#/components/schemas/PaymentDetails'
          nullable: true
          readOnly: true
      required:
      - accountId
      - amountCents
      - creditNotes
      - creditedCents
      - currency
      - currencyExponent
      - dueCents
      - dueOn
      - id
      - issuedOn
      - lines
      - number
      - paidCents
      - paymentDetails
      - payments
      - pdfUrl
      - refundDueCents
      - status
    InvoiceLine:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        text:
          type: string
        detail:
          type: string
        amountCents:
          type: integer
        creditNoteId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
      required:
      - amountCents
      - creditNoteId
      - detail
      - id
      - text
    InvoicePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    InvoiceStatus:
      enum:
      - Open
      - Paid
      - Overdue
      - Cancelled
      type: string
    LessonRequest:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        discipline:
          $ref: '#/components/schemas/Discipline'
        preferredDates:
          type: array
          items:
            type: string
            format: date
        note:
          type: string
        state:
          $ref: '#/components/schemas/LessonRequestState'
        bookingId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        declineReason:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - bookingId
      - createdAt
      - declineReason
      - discipline
      - id
      - note
      - preferredDates
      - state
      - studentId
    LessonRequestInput:
      type: object
      properties:
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        discipline:
          $ref: '#/components/schemas/Discipline'
        preferredDates:
          type: array
          items:
            type: string
            format: date
          description: From today in the center's time zone to two years ahead.
          maxItems: 31
          minItems: 1
        note:
          type: string
          maxLength: 500
      required:
      - discipline
      - preferredDates
      - studentId
    LessonRequestPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LessonRequest'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    LessonRequestState:
      enum:
      - Pending
      - Accepted
      - Declined
      - Withdrawn
      type: string
    Level:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        description:
          type: string
      required:
      - code
      - description
      - name
    LevelProgress:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        description:
          type: string
        isReached:
          type: boolean
        reachedOn:
          type: string
          format: date
          nullable: true
          description: Null unless an evaluation set the level.
      required:
      - code
      - description
      - isReached
      - name
      - reachedOn
    ListedSlot:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        centerId:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        description:
          type: string
        notes:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        discipline:
          $ref: '#/components/schemas/Discipline'
        levelCode:
          type: string
        levelName:
          type: string
        instructorFirstName:
          type: string
        meetingPoint:
          type: string
        capacity:
          type: integer
        booked:
          type: integer
        freeSeatCount:
          type: integer
          description: Excludes the seats that are due to the waitlist.
        priceCredits:
          type: integer
          nullable: true
        priceCents:
          type: integer
          nullable: true
        bookingId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        waitlistEntryId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        waitlistState:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/WaitlistState'
          - $ref: '#/components/schemas/Null'
      required:
      - booked
      - bookingId
      - capacity
      - centerId
      - description
      - discipline
      - end
      - freeSeatCount
      - id
      - instructorFirstName
      - levelCode
      - levelName
      - meetingPoint
      - notes
      - priceCents
      - priceCredits
      - start
      - title
      - waitlistEntryId
      - waitlistState
    ListedSlotPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListedSlot'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Me:
      type: object
      properties:
        account:
          $ref: '#/components/schemas/Account'
        students:
          type: array
          items:
            $ref: '#/components/schemas/Student'
        center:
          $ref: '#/components/schemas/Center'
        levels:
          type: array
          items:
            $ref: '#/components/schemas/Level'
      required:
      - account
      - center
      - levels
      - students
    Message:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        accountId:
          type: string
          pattern: ^[0-9]{1,18}$
        clientId:
          type: string
          nullable: true
        sequence:
          type: integer
          description: The position in the thread, counted from 1.
        fromStaff:
          type: boolean
        senderName:
          type: string
          description: The first name of the staff member, else empty.
        text:
          type: string
        attachmentUrl:
          type: string
          pattern: ^/attachments/[0-9]+$
          nullable: true
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
        sentAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - accountId
      - attachment
      - attachmentUrl
      - clientId
      - fromStaff
      - id
      - readAt
      - senderName
      - sentAt
      - sequence
      - text
    MessageAckEvent:
      type: object
      properties:
        type:
          enum:
          - message.ack
          type: string
        clientId:
          type: string
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        message:
          $ref: '#/components/schemas/Message'
      required:
      - clientId
      - id
      - message
      - type
    MessageNewEvent:
      type: object
      properties:
        unreadCount:
          type: integer
        type:
          enum:
          - message.new
          type: string
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - type
      - unreadCount
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    MessageReadEvent:
      type: object
      properties:
        unreadCount:
          type: integer
        type:
          enum:
          - message.read
          type: string
        fromStaff:
          type: boolean
          description: The `fromStaff` value of the messages that were read.
        upToSequence:
          type: integer
        readAt:
          type: string
          format: date-time
      required:
      - fromStaff
      - readAt
      - type
      - unreadCount
      - upToSequence
    MessageReadInput:
      type: object
      properties:
        upToSequence:
          type: integer
          minimum: 1
          description: The newest message that the user has seen.
      required:
      - upToSequence
    MessageSendEvent:
      type: object
      properties:
        type:
          enum:
          - message.send
          type: string
        clientId:
          type: string
          description: Unique per account. A repeat is acknowledged and stores nothing.
          maxLength: 64
        text:
          type: string
          maxLength: 4000
        attachmentUrl:
          type: string
          pattern: ^/attachments/[0-9]+$
          nullable: true
      required:
      - clientId
      - text
      - type
    Notification:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        accountId:
          type: string
          pattern: ^[0-9]{1,18}$
        kind:
          $ref: '#/components/schemas/NotificationKind'
        category:
          allOf:
          - $ref: '#/components/schemas/NotificationCategory'
          readOnly: true
        title:
          type: string
        body:
          type: string
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
        targetId:
          type: string
          pattern: ^[0-9]{1,18}$
          nullable: true
          description: The booking, request, waitlist entry or invoice, depending
            on `kind`.
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - accountId
      - body
      - category
      - createdAt
      - id
      - kind
      - readAt
      - studentId
      - targetId
      - title
    NotificationCategory:
      enum:
      - lessons
      - bookings
      - payments
      - messages
      type: string
    NotificationKind:
      enum:
      - reminder
      - evaluation_recorded
      - booking_created
      - booking_changed
      - booking_cancelled
      - request_accepted
      - request_declined
      - waitlist_offered
      - invoice_issued
      - invoice_overdue
      - payment_received
      - message_received
      type: string
    NotificationNewEvent:
      type: object
      properties:
        type:
          enum:
          - notification.new
          type: string
        notification:
          $ref: '#/components/schemas/Notification'
        shouldAlert:
          type: boolean
          description: False if the account has switched the category off.
      required:
      - notification
      - shouldAlert
      - type
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NotifyPrefs:
      type: object
      properties:
        lessons:
          type: boolean
        bookings:
          type: boolean
        payments:
          type: boolean
        messages:
          type: boolean
      required:
      - bookings
      - lessons
      - messages
      - payments
    'Null':
      enum:
      - null
    OAuthError:
      type: object
      properties:
        error:
          type: string
          description: An RFC 6749 error code, or `inactive`.
        error_description:
          type: string
      required:
      - error
      - error_description
    Payment:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        invoiceId:
          type: string
          pattern: ^[0-9]{1,18}$
        isRefund:
          type: boolean
        paidOn:
          type: string
          format: date
        amountCents:
          type: integer
        method:
          type: string
      required:
      - amountCents
      - id
      - invoiceId
      - isRefund
      - method
      - paidOn
    PaymentDetails:
      type: object
      properties:
        recipient:
          type: string
        iban:
          type: string
          description: In groups of four. Empty if the center has none.
        reference:
          type: string
        instructions:
          type: string
      required:
      - iban
      - instructions
      - recipient
      - reference
    PingEvent:
      type: object
      properties:
        type:
          enum:
          - ping
          type: string
      required:
      - type
    PongEvent:
      type: object
      properties:
        type:
          enum:
          - pong
          type: string
      required:
      - type
    Progress:
      type: object
      properties:
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        levelCode:
          type: string
        attendedLessonCount:
          type: integer
        attendedMinutes:
          type: integer
        levels:
          type: array
          items:
            $ref: '#/components/schemas/LevelProgress'
        skills:
          type: array
          items:
            $ref: '#/components/schemas/SkillProgress'
      required:
      - attendedLessonCount
      - attendedMinutes
      - levelCode
      - levels
      - skills
      - studentId
    PunchCard:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        name:
          type: string
        total:
          type: integer
        used:
          type: integer
        creditsLeft:
          type: integer
        expiresOn:
          type: string
          format: date
          nullable: true
        expiresSoon:
          type: boolean
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/PunchCardState'
          readOnly: true
      required:
      - creditsLeft
      - expiresOn
      - expiresSoon
      - id
      - name
      - state
      - studentId
      - total
      - used
    PunchCardState:
      enum:
      - Active
      - Empty
      - Expired
      type: string
    PushTokenInput:
      type: object
      properties:
        pushToken:
          type: string
          nullable: true
          description: Null removes the token.
          maxLength: 512
      required:
      - pushToken
    Quote:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/QuoteLine'
        totalCredits:
          type: integer
        totalAmountCents:
          type: integer
      required:
      - lines
      - totalAmountCents
      - totalCredits
    QuoteInput:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/StudentSlotInput'
          maxItems: 40
          minItems: 1
      required:
      - lines
    QuoteLine:
      type: object
      properties:
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        slotId:
          type: string
          pattern: ^[0-9]{1,18}$
        slot:
          $ref: '#/components/schemas/Slot'
        charge:
          allOf:
          - $ref: '#/components/schemas/Charge'
          nullable: true
          description: Null if the price is in credits only and no card can pay it.
        punchCard:
          allOf:
          - $ref: '#/components/schemas/PunchCard'
          nullable: true
        creditsBefore:
          type: integer
          nullable: true
          description: The credits left on the card after the preceding lines.
        creditsAfter:
          type: integer
          nullable: true
        cancelDeadline:
          type: string
          format: date-time
        cancelDeadlinePassed:
          type: boolean
        levelMismatch:
          type: boolean
        refusal:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/BookingRefusal'
          - $ref: '#/components/schemas/Null'
      required:
      - cancelDeadline
      - cancelDeadlinePassed
      - charge
      - creditsAfter
      - creditsBefore
      - levelMismatch
      - punchCard
      - refusal
      - slot
      - slotId
      - studentId
    Reminder:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        bookingId:
          type: string
          pattern: ^[0-9]{1,18}$
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        studentName:
          type: string
        lessonTitle:
          type: string
        lessonStart:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
      required:
      - body
      - bookingId
      - dueAt
      - id
      - lessonStart
      - lessonTitle
      - studentId
      - studentName
      - title
    ReminderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
          description: The earliest 64; empty if `isRelayed`.
        checkedAt:
          type: string
          format: date-time
        isRelayed:
          type: boolean
          description: The push relay displays this device's notifications.
      required:
      - checkedAt
      - isRelayed
      - results
    RentalCard:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        item:
          type: string
        code:
          type: string
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
        returnedOn:
          type: string
          format: date
          nullable: true
        state:
          allOf:
          - $ref: '#/components/schemas/RentalCardState'
          readOnly: true
        walletAvailable:
          type: boolean
          readOnly: true
          description: An issuer is configured and the rental has not ended.
        walletSaved:
          type: boolean
          readOnly: true
      required:
      - code
      - id
      - item
      - returnedOn
      - state
      - studentId
      - validFrom
      - validTo
      - walletAvailable
      - walletSaved
    RentalCardState:
      enum:
      - Upcoming
      - Active
      - Expired
      - Returned
      type: string
    RevocationInput:
      type: object
      properties:
        token:
          type: string
        client_id:
          type: string
      required:
      - token
    SkillProgress:
      type: object
      properties:
        name:
          type: string
        scores:
          type: array
          items:
            $ref: '#/components/schemas/DatedScore'
          description: Oldest first.
      required:
      - name
      - scores
    SkillScore:
      type: object
      properties:
        name:
          type: string
        score:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - name
      - score
    Slot:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        centerId:
          type: string
          pattern: ^[0-9]{1,18}$
        title:
          type: string
        description:
          type: string
        notes:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        discipline:
          $ref: '#/components/schemas/Discipline'
        levelCode:
          type: string
        levelName:
          type: string
        instructorFirstName:
          type: string
        meetingPoint:
          type: string
        capacity:
          type: integer
        booked:
          type: integer
        freeSeatCount:
          type: integer
          description: Excludes the seats that are due to the waitlist.
        priceCredits:
          type: integer
          nullable: true
        priceCents:
          type: integer
          nullable: true
      required:
      - booked
      - capacity
      - centerId
      - description
      - discipline
      - end
      - freeSeatCount
      - id
      - instructorFirstName
      - levelCode
      - levelName
      - meetingPoint
      - notes
      - priceCents
      - priceCredits
      - start
      - title
    SlotDay:
      type: object
      properties:
        date:
          type: string
          format: date
        slotCount:
          type: integer
      required:
      - date
      - slotCount
    SocketErrorEvent:
      type: object
      properties:
        code:
          enum:
          - invalid
          - not_authenticated
          - inactive
          - wrong_center
          - feature_disabled
          - not_found
          - method_not_allowed
          - too_large
          - unsupported_media
          - throttled
          - unavailable
          - server_error
          - time_clash
          - slot_full
          - slot_not_full
          - slot_started
          - slot_not_started
          - slot_cancelled
          - capacity_too_low
          - insufficient_credits
          - price_changed
          - cancel_window_closed
          - idempotency_key_reused
          - invalid_state
          type: string
        detail:
          type: string
        type:
          enum:
          - error
          type: string
        clientId:
          type: string
          nullable: true
          description: That of the refused frame, if it has one.
      required:
      - clientId
      - code
      - detail
      - type
    Student:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        accountId:
          type: string
          pattern: ^[0-9]{1,18}$
        firstName:
          type: string
        birthYear:
          type: integer
          nullable: true
        levelCode:
          type: string
        levelName:
          type: string
        isSelf:
          type: boolean
      required:
      - accountId
      - birthYear
      - firstName
      - id
      - isSelf
      - levelCode
      - levelName
    StudentSlotInput:
      type: object
      properties:
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        slotId:
          type: string
          pattern: ^[0-9]{1,18}$
      required:
      - slotId
      - studentId
    TokenInput:
      type: object
      properties:
        grant_type:
          $ref: '#/components/schemas/GrantType'
        client_id:
          $ref: '#/components/schemas/ClientId'
        code:
          type: string
        redirect_uri:
          type: string
        code_verifier:
          type: string
        refresh_token:
          type: string
      required:
      - client_id
      - grant_type
    TokenPair:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        token_type:
          type: string
        expires_in:
          type: integer
      required:
      - access_token
      - expires_in
      - refresh_token
      - token_type
    UnreadMessages:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UnreadNotificationCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    WaitlistEntry:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{1,18}$
        studentId:
          type: string
          pattern: ^[0-9]{1,18}$
        slotId:
          type: string
          pattern: ^[0-9]{1,18}$
        slot:
          $ref: '#/components/schemas/Slot'
        state:
          $ref: '#/components/schemas/WaitlistState'
        position:
          type: integer
          nullable: true
          description: From 1. Null unless Waiting.
        offerExpiresAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - offerExpiresAt
      - position
      - slot
      - slotId
      - state
      - studentId
    WaitlistState:
      enum:
      - Waiting
      - Offered
      - Accepted
      - Expired
      - Left
      - Cancelled
      type: string
    WalletSaveLink:
      type: object
      properties:
        saveUrl:
          type: string
          format: uri
      required:
      - saveUrl
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      description: An `X-Center-Id` header, if sent, must name the token's center.
