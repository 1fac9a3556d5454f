openapi: 3.0.3
info:
  title: Slopeday API
  version: 1.0.0
paths:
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
          - slot_started
          - slot_cancelled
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
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      description: An `X-Center-Id` header, if sent, must name the token's center.
