openapi: 3.0.3
info:
  title: Leeward API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: sendCode
      description: Mails a six-digit code, whether or not the address has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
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
          description: mail_unavailable, service_unavailable
  /auth/password:
    post:
      operationId: signInWithPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_credentials, invalid_input, malformed_request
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
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes the request's token and closes its sockets.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/verify:
    post:
      operationId: verifyCode
      description: Signs in with a code, and creates the account if the address has
        none.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_code, invalid_input, malformed_request
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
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
  /blocks:
    get:
      operationId: listBlockedUsers
      tags:
      - blocks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BlockedUser'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /blocks/{id}:
    put:
      operationId: blockUser
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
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
    delete:
      operationId: unblockUser
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /categories:
    get:
      operationId: listCategories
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
      tags:
      - categories
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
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
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    put:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateProfileRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: display_name_taken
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteAccount
      description: Erases the account and the text of its posts. Other users' replies
        remain.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /me/password:
    put:
      operationId: setPassword
      description: Sets or changes the password, and revokes the user's other tokens.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetPasswordRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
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
  /messages:
    post:
      operationId: createMessage
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateMessageRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: muted, profile_incomplete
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
  /messages/{id}:
    delete:
      operationId: deleteMessage
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /moderation/dismiss:
    post:
      operationId: dismissReports
      description: Closes a post's reports, and restores a thread that was hidden
        automatically.
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TargetRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /moderation/hide:
    post:
      operationId: hidePost
      description: Hides a post, reported or not, and closes its reports.
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TargetRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /moderation/mute:
    post:
      operationId: muteAuthor
      description: Mutes a post's author, hides the post and closes its reports.
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MuteAuthorRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mute'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: post_removed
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /moderation/pin:
    post:
      operationId: pinThread
      description: Pins or unpins a thread.
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PinThreadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: post_removed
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
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /moderation/queue:
    get:
      operationId: listQueue
      description: 'Posts with open reports: those reported for harm first, then oldest
        report first.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 20
      tags:
      - moderation
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueuePage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /replies/{id}:
    delete:
      operationId: deleteReply
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - replies
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /reports:
    post:
      operationId: createReport
      description: A user's second report of a post returns their first.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden, profile_incomplete
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: post_removed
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
  /rooms:
    get:
      operationId: listRooms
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
      tags:
      - rooms
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Room'
          description: ''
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
  /rooms/{id}/messages:
    get:
      operationId: listMessages
      description: The latest messages, oldest first; older ones with `cursor`; changes
        with `after`.
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        description: Return the messages created or removed after this sequence.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 20
      tags:
      - rooms
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /threads:
    get:
      operationId: listThreads
      description: Pinned threads first, then latest activity first.
      parameters:
      - in: query
        name: categoryId
        schema:
          type: string
          minLength: 1
          pattern: ^[-a-zA-Z0-9_]+$
        description: Omit for all categories.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 20
      tags:
      - threads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    post:
      operationId: createThread
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateThreadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: muted, profile_incomplete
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
  /threads/{id}:
    get:
      operationId: getThread
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - threads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteThread
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - threads
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: forbidden
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /threads/{id}/replies:
    get:
      operationId: listReplies
      description: Oldest first. The replies of a removed thread remain readable.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: nextCursor of the previous page.
      - in: path
        name: id
        schema:
          type: integer
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 20
      tags:
      - threads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    post:
      operationId: createReply
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReplyRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_input, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: muted, profile_incomplete
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: post_removed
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
    BlockedUser:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - userId
    Category:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        order:
          type: integer
      required:
      - description
      - id
      - name
      - order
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
    CreateMessageRequest:
      type: object
      properties:
        idempotencyKey:
          type: string
          format: uuid
          description: A retry with the same key and content returns the first post.
        roomId:
          type: string
          minLength: 1
          pattern: ^[-a-zA-Z0-9_]+$
        body:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - body
      - roomId
    CreateReplyRequest:
      type: object
      properties:
        idempotencyKey:
          type: string
          format: uuid
          description: A retry with the same key and content returns the first post.
        body:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - body
    CreateReportRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        reason:
          $ref: '#/components/schemas/ReportReason'
      required:
      - reason
      - targetId
      - targetType
    CreateThreadRequest:
      type: object
      properties:
        idempotencyKey:
          type: string
          format: uuid
          description: A retry with the same key and content returns the first post.
        categoryId:
          type: string
          minLength: 1
          pattern: ^[-a-zA-Z0-9_]+$
        title:
          type: string
          minLength: 3
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - body
      - categoryId
      - title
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
    Message:
      type: object
      properties:
        id:
          type: integer
        hidden:
          type: boolean
          description: The post is hidden or deleted. Its author and text fields are
            then null.
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        authorIsModerator:
          type: boolean
          nullable: true
        createdAt:
          type: string
          format: date-time
        roomId:
          type: string
        sequence:
          type: integer
          description: Of two copies, the higher one is current.
        body:
          type: string
          nullable: true
      required:
      - authorId
      - authorIsModerator
      - authorName
      - body
      - createdAt
      - hidden
      - id
      - roomId
      - sequence
    MessagePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        items:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        sequence:
          type: integer
          description: The next poll's `after`. Ignore it on pages fetched with `cursor`.
        hasMoreChanges:
          type: boolean
          description: Poll again at once.
      required:
      - hasMoreChanges
      - items
      - nextCursor
      - sequence
    Mute:
      type: object
      properties:
        mutedUntil:
          type: string
          format: date-time
      required:
      - mutedUntil
    MuteAuthorRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        days:
          type: integer
          maximum: 365
          minimum: 1
      required:
      - days
      - targetId
      - targetType
    PasswordSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    PinThreadRequest:
      type: object
      properties:
        threadId:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        pinned:
          type: boolean
      required:
      - pinned
      - threadId
    Profile:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
          description: Empty until the user has chosen one.
        profileComplete:
          type: boolean
          description: The user has a display name and has accepted the guidelines.
        role:
          $ref: '#/components/schemas/Role'
        mutedUntil:
          type: string
          format: date-time
          nullable: true
        hasPassword:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - hasPassword
      - mutedUntil
      - profileComplete
      - role
      - userId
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
    QueueItem:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        threadId:
          type: integer
          nullable: true
          description: Set for a reply.
        roomId:
          type: string
          nullable: true
          description: Set for a message.
        title:
          type: string
          nullable: true
          description: Set for a thread.
        body:
          type: string
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        authorMutedUntil:
          type: string
          format: date-time
          nullable: true
        hidden:
          type: boolean
          description: The thread was hidden automatically.
        createdAt:
          type: string
          format: date-time
        firstReportedAt:
          type: string
          format: date-time
        reportCount:
          type: integer
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/ReasonCount'
      required:
      - authorId
      - authorMutedUntil
      - authorName
      - body
      - createdAt
      - firstReportedAt
      - hidden
      - reasons
      - reportCount
      - roomId
      - targetId
      - targetType
      - threadId
      - title
    QueuePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        items:
          type: array
          items:
            $ref: '#/components/schemas/QueueItem'
      required:
      - items
      - nextCursor
    ReasonCount:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
        count:
          type: integer
      required:
      - count
      - reason
    Reply:
      type: object
      properties:
        id:
          type: integer
        hidden:
          type: boolean
          description: The post is hidden or deleted. Its author and text fields are
            then null.
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        authorIsModerator:
          type: boolean
          nullable: true
        createdAt:
          type: string
          format: date-time
        threadId:
          type: integer
        body:
          type: string
          nullable: true
      required:
      - authorId
      - authorIsModerator
      - authorName
      - body
      - createdAt
      - hidden
      - id
      - threadId
    ReplyPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        items:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
      required:
      - items
      - nextCursor
    Report:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
        reason:
          $ref: '#/components/schemas/ReportReason'
        id:
          type: integer
        reporterId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ReportStatus'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - reason
      - reporterId
      - status
      - targetId
      - targetType
    ReportReason:
      enum:
      - harm
      - spam
      - abuse
      - other
      type: string
    ReportStatus:
      enum:
      - open
      - actioned
      - dismissed
      type: string
    Role:
      enum:
      - member
      - moderator
      type: string
    Room:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        order:
          type: integer
      required:
      - description
      - id
      - name
      - order
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: en
      required:
      - email
    Session:
      type: object
      properties:
        token:
          type: string
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - profile
      - token
    SetPasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - password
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
    TargetRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: integer
          maximum: 9007199254740991
          minimum: 1
          format: int64
      required:
      - targetId
      - targetType
    TargetType:
      enum:
      - thread
      - reply
      - message
      type: string
    Thread:
      type: object
      properties:
        id:
          type: integer
        hidden:
          type: boolean
          description: The post is hidden or deleted. Its author and text fields are
            then null.
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        authorIsModerator:
          type: boolean
          nullable: true
        createdAt:
          type: string
          format: date-time
        categoryId:
          type: string
        title:
          type: string
          nullable: true
        pinned:
          type: boolean
        replyCount:
          type: integer
          description: Includes removed and blocked replies.
        lastReplyAt:
          type: string
          format: date-time
          description: Equals createdAt until the first reply.
        body:
          type: string
          nullable: true
      required:
      - authorId
      - authorIsModerator
      - authorName
      - body
      - categoryId
      - createdAt
      - hidden
      - id
      - lastReplyAt
      - pinned
      - replyCount
      - title
    ThreadPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        items:
          type: array
          items:
            $ref: '#/components/schemas/ThreadSummary'
      required:
      - items
      - nextCursor
    ThreadSummary:
      type: object
      properties:
        id:
          type: integer
        hidden:
          type: boolean
          description: The post is hidden or deleted. Its author and text fields are
            then null.
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        authorIsModerator:
          type: boolean
          nullable: true
        createdAt:
          type: string
          format: date-time
        categoryId:
          type: string
        title:
          type: string
          nullable: true
        pinned:
          type: boolean
        replyCount:
          type: integer
          description: Includes removed and blocked replies.
        lastReplyAt:
          type: string
          format: date-time
          description: Equals createdAt until the first reply.
        excerpt:
          type: string
          nullable: true
          description: The first 200 characters of the body.
      required:
      - authorId
      - authorIsModerator
      - authorName
      - categoryId
      - createdAt
      - excerpt
      - hidden
      - id
      - lastReplyAt
      - pinned
      - replyCount
      - title
    UpdateProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 24
        acceptGuidelines:
          type: boolean
          description: Must be true while profileComplete is false.
      required:
      - displayName
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Six digits. Spaces are ignored.
      required:
      - code
      - email
    SocketClientFrame:
      oneOf:
      - type: object
        properties:
          type:
            type: string
            enum:
            - authenticate
          token:
            type: string
        required:
        - type
        - token
      - type: object
        properties:
          type:
            type: string
            enum:
            - ping
        required:
        - type
    SocketServerFrame:
      oneOf:
      - type: object
        properties:
          type:
            type: string
            enum:
            - sync
          sequence:
            type: integer
        required:
        - type
        - sequence
      - type: object
        properties:
          type:
            type: string
            enum:
            - change
          sequence:
            type: integer
          message:
            allOf:
            - $ref: '#/components/schemas/Message'
            nullable: true
        required:
        - type
        - sequence
        - message
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
