openapi: 3.0.3
info:
  title: Leeward API
  version: 1.0.0
paths:
  /content:
    get:
      operationId: getContent
      description: The published content of one language. Media paths are relative
        to the server.
      parameters:
      - in: query
        name: locale
        schema:
          enum:
          - en
          - de
          type: string
          default: en
          minLength: 1
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The version that the client already has.
      tags:
      - content
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentBundle'
          description: ''
        '204':
          description: No publication is newer than `since`.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /content/feedback:
    post:
      operationId: sendChapterFeedback
      description: Stores an answer to "Was this helpful?", without anything that
        identifies the sender.
      tags:
      - content
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChapterFeedbackRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: body_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: unsupported_media_type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /health:
    get:
      operationId: getHealth
      description: Succeeds while the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
components:
  schemas:
    ActivityKind:
      enum:
      - read
      - practise
      - meditate
      - talkdown
      - interoceptive
      - breathe
      - diary
      - review
      - hierarchy
      - exposure
      type: string
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: English text for developers.
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
          description: With invalid_input.
        mutedUntil:
          type: string
          format: date-time
          description: With muted.
        retryAfterS:
          type: integer
          description: With rate_limited.
      required:
      - code
      - message
    Chapter:
      type: object
      properties:
        id:
          type: string
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
          maxLength: 60
        title:
          type: string
          maxLength: 120
        group:
          $ref: '#/components/schemas/ChapterGroup'
        order:
          type: integer
          minimum: 1
        version:
          type: integer
          readOnly: true
          description: Checksum of the title and body. Compare for equality only.
        summary:
          type: string
          maxLength: 1500
        icon:
          $ref: '#/components/schemas/ContentIcon'
        bodyMarkdown:
          type: string
          maxLength: 20000
        imageUrls:
          type: array
          items:
            type: string
          readOnly: true
        activity:
          $ref: '#/components/schemas/ChapterActivity'
        sources:
          type: array
          items:
            type: string
            maxLength: 1500
      required:
      - activity
      - bodyMarkdown
      - group
      - icon
      - id
      - imageUrls
      - order
      - sources
      - summary
      - title
      - version
    ChapterActivity:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ActivityKind'
        refId:
          type: string
          maxLength: 60
        title:
          type: string
          maxLength: 120
      required:
      - kind
      - refId
      - title
    ChapterFeedbackRequest:
      type: object
      properties:
        chapterId:
          type: string
          minLength: 1
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
          maxLength: 60
        locale:
          $ref: '#/components/schemas/Locale'
        helpful:
          type: boolean
        comment:
          type: string
          maxLength: 1000
      required:
      - chapterId
      - helpful
      - locale
    ChapterGroup:
      enum:
      - causes
      - prevention
      - attack
      type: string
    ContentBundle:
      type: object
      properties:
        locale:
          $ref: '#/components/schemas/Locale'
        version:
          type: integer
          description: Publication time in Unix seconds.
        chapters:
          type: array
          items:
            $ref: '#/components/schemas/Chapter'
        measures:
          type: array
          items:
            $ref: '#/components/schemas/Measure'
        talkDownScripts:
          type: array
          items:
            $ref: '#/components/schemas/TalkDownScript'
          description: The first is the default.
        meditations:
          type: array
          items:
            $ref: '#/components/schemas/Meditation'
        dailyTasks:
          type: array
          items:
            $ref: '#/components/schemas/DailyTask'
        interoceptiveExercises:
          type: array
          items:
            $ref: '#/components/schemas/InteroceptiveExercise'
        programWeeks:
          type: array
          items:
            $ref: '#/components/schemas/ProgramWeek'
      required:
      - chapters
      - dailyTasks
      - interoceptiveExercises
      - locale
      - measures
      - meditations
      - programWeeks
      - talkDownScripts
      - version
    ContentIcon:
      enum:
      - activity
      - anchor
      - bell-ring
      - book-open
      - brain
      - cloud
      - coffee
      - compass
      - droplets
      - ear
      - eye
      - feather
      - flower
      - footprints
      - hand
      - hand-heart
      - heart-pulse
      - leaf
      - message-circle
      - moon
      - mountain
      - notebook-pen
      - refresh-cw
      - route
      - sprout
      - stethoscope
      - sunrise
      - tag
      - timer
      - users
      - waves
      - wind
      type: string
    DailyTask:
      type: object
      properties:
        id:
          type: string
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
          maxLength: 60
        title:
          type: string
          maxLength: 120
        kind:
          $ref: '#/components/schemas/ActivityKind'
        refId:
          type: string
          maxLength: 60
        hint:
          type: string
          maxLength: 1500
        programWeek:
          type: integer
          maximum: 6
          minimum: 1
          nullable: true
      required:
      - hint
      - id
      - kind
      - programWeek
      - refId
      - title
    ErrorCode:
      enum:
      - invalid_input
      - malformed_request
      - invalid_code
      - invalid_credentials
      - not_authenticated
      - forbidden
      - muted
      - profile_incomplete
      - not_found
      - method_not_allowed
      - not_acceptable
      - display_name_taken
      - post_removed
      - body_too_large
      - unsupported_media_type
      - rate_limited
      - server_error
      - mail_unavailable
      - service_unavailable
      type: string
    FieldError:
      type: object
      properties:
        field:
          type: string
        code:
          type: string
          description: For example required, blank, invalid or max_length.
        message:
          type: string
      required:
      - code
      - field
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    InteroceptiveExercise:
      type: object
      properties:
        id:
          type: string
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
          maxLength: 60
        title:
          type: string
          maxLength: 120
        icon:
          $ref: '#/components/schemas/ContentIcon'
        sensations:
          type: string
          maxLength: 1500
        instructions:
          type: array
          items:
            type: string
            maxLength: 1500
        durationS:
          type: integer
          maximum: 600
          minimum: 1
        caution:
          type: string
          maxLength: 1500
      required:
      - caution
      - durationS
      - icon
      - id
      - instructions
      - sensations
      - title
    Locale:
      enum:
      - en
      - de
      type: string
    Measure:
      type: object
      properties:
        id:
          type: string
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
          maxLength: 60
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 1500
        icon:
          $ref: '#/components/schemas/ContentIcon'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/MeasureStep'
        practiceAdvice:
          type: string
          maxLength: 1500
        caution:
          type: string
          maxLength: 1500
      required:
      - caution
      - icon
      - id
      - practiceAdvice
      - steps
      - summary
      - title
    MeasureStep:
      type: object
      properties:
        text:
          type: string
          maxLength: 1500
        seconds:
          type: integer
          maximum: 600
          minimum: 1
      required:
      - seconds
      - text
    Meditation:
      type: object
      properties:
        id:
          type: string
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
          maxLength: 60
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 1500
        narrator:
          type: string
          maxLength: 120
        narrated:
          type: boolean
          description: 'False: the audio is an ambient track, and the phone speaks
            the cues.'
        palette:
          $ref: '#/components/schemas/MeditationPalette'
        durationS:
          type: integer
          minimum: 1
        audioUrl:
          type: string
        cues:
          type: array
          items:
            $ref: '#/components/schemas/MeditationCue'
      required:
      - audioUrl
      - cues
      - durationS
      - id
      - narrated
      - narrator
      - palette
      - summary
      - title
    MeditationCue:
      type: object
      properties:
        atS:
          type: integer
          minimum: 0
        text:
          type: string
          maxLength: 1500
      required:
      - atS
      - text
    MeditationPalette:
      enum:
      - dusk
      - dawn
      - night
      - sea
      - forest
      - mist
      - ember
      - meadow
      type: string
    ProgramWeek:
      type: object
      properties:
        number:
          type: integer
          maximum: 6
          minimum: 1
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 1500
      required:
      - number
      - summary
      - title
    TalkDownScript:
      type: object
      properties:
        id:
          type: string
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
          maxLength: 60
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 1500
        steps:
          type: array
          items:
            $ref: '#/components/schemas/TalkDownStep'
      required:
      - id
      - steps
      - summary
      - title
    TalkDownStep:
      type: object
      properties:
        text:
          type: string
          maxLength: 1500
        audioUrl:
          type: string
          nullable: true
        pauseS:
          type: integer
          maximum: 120
          minimum: 0
      required:
      - audioUrl
      - pauseS
      - text
