openapi: 3.0.3
info:
  title: Evensay API
  version: 1.0.0
  description: >-
    Device registration, AI calls and end-to-end encrypted sync. Text limits count Unicode code points, and
    required text must not consist of whitespace only. Unknown request fields are ignored.
security:
  - deviceToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /devices:
    post:
      operationId: registerDevice
      summary: Issue a device token
      security: []
      responses:
        '201':
          description: The token. The server stores only its hash.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceRegistration' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /ai/analyse:
    post:
      operationId: analyseChat
      summary: Assess a conversation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnalyseRequest' }
      responses:
        '200':
          description: The validated report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnalyseResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/AiRefused' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '502': { $ref: '#/components/responses/AiFailed' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/AiTimeout' }

  /ai/rewrite:
    post:
      operationId: rewriteMessage
      summary: Score a draft and write two respectful alternatives
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RewriteRequest' }
      responses:
        '200':
          description: The score and both alternatives, in the language of the draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RewriteResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/AiRefused' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '502': { $ref: '#/components/responses/AiFailed' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/AiTimeout' }

  /ai/reflect:
    post:
      operationId: reflectOnSnapshot
      summary: Reflect on the ratings and notes of a family map snapshot
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReflectRequest' }
      responses:
        '200':
          description: The reflection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReflectResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/AiRefused' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '502': { $ref: '#/components/responses/AiFailed' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/AiTimeout' }

  /ai/voice:
    post:
      operationId: replyToVoiceTurn
      summary: Answer one turn of a voice conversation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoiceRequest' }
      responses:
        '200':
          description: A reply of a few speakable sentences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/AiRefused' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '502': { $ref: '#/components/responses/AiFailed' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/AiTimeout' }

  /sync:
    parameters:
      - $ref: '#/components/parameters/SyncSecret'
    post:
      operationId: createSyncGroup
      summary: Create the sync group
      description: Idempotent. A device can create five groups per UTC day.
      responses:
        '201':
          description: The group exists.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/SyncGroupDeleted' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '503': { $ref: '#/components/responses/Unavailable' }
    get:
      operationId: getSyncGroup
      summary: List every device that created or read the group
      responses:
        '200':
          description: The devices, oldest first. The caller is always among them.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncGroup' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/SyncGroupNotFound' }
        '410': { $ref: '#/components/responses/SyncGroupDeleted' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: deleteSyncGroup
      summary: Delete the group and its records
      description: Idempotent, and successful for an unknown secret. A deleted group cannot be created again.
      responses:
        '204':
          description: The group and its records are gone.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /sync/{collection}:
    parameters:
      - $ref: '#/components/parameters/SyncSecret'
      - $ref: '#/components/parameters/Collection'
    get:
      operationId: listSyncRecords
      summary: Read the records that changed after a cursor
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Omit it, or leave it empty, for the first page.
          allowEmptyValue: true
          schema: { type: string }
      responses:
        '200':
          description: At most 500 records and 1 MiB of ciphertext, in write order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/SyncGroupNotFound' }
        '410': { $ref: '#/components/responses/SyncGroupDeleted' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /sync/{collection}/{id}:
    parameters:
      - $ref: '#/components/parameters/SyncSecret'
      - $ref: '#/components/parameters/Collection'
      - name: id
        in: path
        required: true
        schema: { $ref: '#/components/schemas/RecordId' }
    put:
      operationId: putSyncRecord
      summary: Write a record or a tombstone
      description: >-
        The later `updatedAt` wins, and a tie keeps the stored record. A tombstone wins whatever its time, is
        final, and is accepted by a full group.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRecordWrite' }
      responses:
        '204':
          description: The write was stored, or it lost to the stored record.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/SyncGroupNotFound' }
        '409': { $ref: '#/components/responses/SyncGroupFull' }
        '410': { $ref: '#/components/responses/SyncGroupDeleted' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/Internal' }
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      description: The token from `POST /devices`.

  parameters:
    SyncSecret:
      name: Sync-Secret
      in: header
      required: true
      description: The 32 bytes that select the sync group, in standard base64.
      schema: { type: string, pattern: '^[A-Za-z0-9+/]{43}=$' }
    Collection:
      name: collection
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Collection' }

  responses:
    InvalidRequest:
      description: '`invalid_request`: the message names the field.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`unauthorized`: the token is missing or unknown. Register again.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SyncGroupNotFound:
      description: '`sync_group_not_found`: no group has this secret.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SyncGroupFull:
      description: '`sync_group_full`: the write would take the group over 100 MiB.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SyncGroupDeleted:
      description: '`sync_group_deleted`: the group was deleted.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    BodyTooLarge:
      description: '`body_too_large`: the body or the ciphertext is over its limit.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    AiRefused:
      description: '`ai_refused`: the model declined to answer.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooManyRequests:
      description: '`rate_limited` or `daily_limit_reached`.'
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Internal:
      description: '`internal`: an unexpected server error.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    AiFailed:
      description: '`ai_unavailable` (the provider failed) or `ai_invalid_output` (its answer was unusable).'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: '`unavailable`: the database does not answer.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    AiTimeout:
      description: '`ai_unavailable`: the provider did not answer within 25 seconds.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          unauthorized,
          not_found,
          sync_group_not_found,
          sync_group_full,
          sync_group_deleted,
          body_too_large,
          ai_refused,
          rate_limited,
          daily_limit_reached,
          ai_unavailable,
          ai_invalid_output,
          unavailable,
          internal,
        ]
    Error:
      type: object
      required: [code, message]
      additionalProperties: false
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          { type: string, description: English text for developers. Clients choose their text by `code`. }

    Health:
      type: object
      required: [status]
      additionalProperties: false
      properties:
        status: { type: string, enum: [ok] }
    DeviceRegistration:
      type: object
      required: [token]
      additionalProperties: false
      properties:
        token: { type: string }

    Language:
      type: string
      description: The language of the answer. `pt` is Brazilian Portuguese.
      enum: [en, es, pt, fr, de, it, pl]
    Score:
      type: integer
      minimum: 0
      maximum: 100
    Band:
      type: string
      description: 0-24 low, 25-49 moderate, 50-74 high, 75-100 severe.
      enum: [low, moderate, high, severe]
    Pattern:
      type: string
      enum: [manipulation, guilt_tripping, passive_aggression, gaslighting, none]
    SafetyFlag:
      type: string
      enum: [self_harm, threat]
    SafetyFlags:
      type: array
      uniqueItems: true
      items: { $ref: '#/components/schemas/SafetyFlag' }

    AnalyseRequest:
      type: object
      required: [text, language]
      properties:
        text:
          type: string
          description: Plain text, or a transcript whose messages start with `Me:` and `Them:`.
          minLength: 1
          maxLength: 8000
        language: { $ref: '#/components/schemas/Language' }
    Quote:
      type: object
      required: [text, pattern, explanation]
      additionalProperties: false
      properties:
        text:
          type: string
          description: An exact substring of the request's `text`, without the `Me:` or `Them:` prefix.
          minLength: 1
        pattern: { $ref: '#/components/schemas/Pattern' }
        explanation: { type: string }
    AnalyseResponse:
      type: object
      required: [score, band, dominantPattern, quotes, summary, safetyFlags]
      additionalProperties: false
      properties:
        score: { $ref: '#/components/schemas/Score' }
        band: { $ref: '#/components/schemas/Band' }
        dominantPattern: { $ref: '#/components/schemas/Pattern' }
        quotes:
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/Quote' }
        summary: { type: string, minLength: 1 }
        safetyFlags: { $ref: '#/components/schemas/SafetyFlags' }

    RewriteRequest:
      type: object
      required: [text, language]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
        language: { $ref: '#/components/schemas/Language' }
        replyTo: { type: string, maxLength: 1000, description: The message that the draft answers. }
    RewriteResponse:
      type: object
      required: [score, casual, professional, safetyFlags]
      additionalProperties: false
      properties:
        score: { $ref: '#/components/schemas/Score' }
        casual: { type: string, minLength: 1 }
        professional: { type: string, minLength: 1 }
        safetyFlags: { $ref: '#/components/schemas/SafetyFlags' }

    FamilyLevel:
      type: string
      enum: [individual, transgenerational, greater]
    Rating:
      type: integer
      minimum: 1
      maximum: 5
    ReflectRequest:
      type: object
      required: [level, belonging, hierarchy, balance, language]
      properties:
        level: { $ref: '#/components/schemas/FamilyLevel' }
        belonging: { $ref: '#/components/schemas/Rating' }
        hierarchy: { $ref: '#/components/schemas/Rating' }
        balance: { $ref: '#/components/schemas/Rating' }
        notes: { type: string, maxLength: 2000, description: May be empty. }
        language: { $ref: '#/components/schemas/Language' }
    ReflectResponse:
      type: object
      required: [reflection, safetyFlags]
      additionalProperties: false
      properties:
        reflection: { type: string, minLength: 1 }
        safetyFlags: { $ref: '#/components/schemas/SafetyFlags' }

    VoiceTurn:
      type: object
      required: [role, text]
      properties:
        role: { type: string, enum: [user, assistant] }
        text: { type: string, minLength: 1, maxLength: 2000 }
    VoiceRequest:
      type: object
      required: [transcript, language]
      properties:
        transcript: { type: string, minLength: 1, maxLength: 1000 }
        previousTurns:
          type: array
          description: Oldest first.
          maxItems: 12
          items: { $ref: '#/components/schemas/VoiceTurn' }
        language: { $ref: '#/components/schemas/Language' }
    VoiceResponse:
      type: object
      required: [reply, safetyFlags]
      additionalProperties: false
      properties:
        reply: { type: string, minLength: 1, maxLength: 2000 }
        safetyFlags: { $ref: '#/components/schemas/SafetyFlags' }

    Collection:
      type: string
      enum: [reports, rewrites, attempts, sessions, maps]
    RecordId:
      type: string
      description: A lowercase UUID. It is associated data of the ciphertext, so only one spelling is accepted.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      format: date-time
      description: RFC 3339 in UTC with milliseconds, as `Date.prototype.toISOString` writes it.
      pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
      example: '2027-01-31T09:30:00.000Z'
    Ciphertext:
      type: string
      format: byte
      description: Standard base64 of at most 128 KiB, or at most 1 KiB for a tombstone. Never empty.
      minLength: 1
    SyncRecordWrite:
      type: object
      required: [updatedAt, deleted, ciphertext]
      properties:
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        ciphertext: { $ref: '#/components/schemas/Ciphertext' }
    SyncRecord:
      type: object
      required: [id, updatedAt, deleted, ciphertext]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        ciphertext: { $ref: '#/components/schemas/Ciphertext' }
    SyncPage:
      type: object
      required: [records, cursor, hasMore]
      additionalProperties: false
      properties:
        records:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { type: string, description: Opaque. Send it as `since` to continue after this page. }
        hasMore: { type: boolean }
    SyncDevice:
      type: object
      required: [firstSeenAt, lastSeenAt, isCurrent]
      additionalProperties: false
      properties:
        firstSeenAt: { $ref: '#/components/schemas/Timestamp' }
        lastSeenAt: { $ref: '#/components/schemas/Timestamp' }
        isCurrent: { type: boolean }
    SyncGroup:
      type: object
      required: [devices]
      additionalProperties: false
      properties:
        devices:
          type: array
          items: { $ref: '#/components/schemas/SyncDevice' }
