openapi: 3.0.3
info:
  title: Kinme API
  version: 1.0.0
  description: |
    The contract between the Kinme app and its server. Timestamps are RFC 3339, calendar dates are
    `YYYY-MM-DD` in Japan time, and amounts are integer yen. Another user's id answers 404.

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness of the database and the timetable
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /time:
    get:
      operationId: getServerTime
      summary: The server's clock
      responses:
        '200':
          description: Never cached
          content: { application/json: { schema: { $ref: '#/components/schemas/ServerTime' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Mail a one-time code
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204': { description: The code was sent }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session, creating the user at the first sign-in
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: The new session
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      security: [bearerAuth: []]
      responses:
        '204': { description: The token is revoked }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account:
    get:
      operationId: getAccount
      summary: The signed-in user
      security: [bearerAuth: []]
      responses:
        '200':
          description: The user
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateAccount
      summary: Change the name or language
      security: [bearerAuth: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountUpdate' } } }
      responses:
        '200':
          description: The updated user
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteAccount
      summary: Delete the account and anonymise its invoices
      description: Refused with `account_has_passes`, whose `retryAt` says from when it is possible.
      security: [bearerAuth: []]
      responses:
        '204': { description: The account is deleted }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /feedback:
    post:
      operationId: createFeedback
      summary: Send a message to the operator
      security: [{}, bearerAuth: []]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackRequest' } } }
      responses:
        '201':
          description: The stored message
          content: { application/json: { schema: { $ref: '#/components/schemas/Feedback' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /catalogue:
    get:
      operationId: getCatalogue
      summary: Pass products on sale, and their areas
      responses:
        '200':
          description: The catalogue
          content: { application/json: { schema: { $ref: '#/components/schemas/Catalogue' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /operator:
    get:
      operationId: getOperator
      summary: The seller's details, legal texts and data credits
      responses:
        '200':
          description: Texts are empty until the operator enters them
          content: { application/json: { schema: { $ref: '#/components/schemas/Operator' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pois:
    get:
      operationId: listPois
      summary: The map layer of points of interest
      responses:
        '200':
          description: Carries an ETag, and never a discount code
          content: { application/json: { schema: { $ref: '#/components/schemas/PoiList' } } }
        '304': { description: The ETag in If-None-Match is current }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pois/{id}:
    get:
      operationId: getPoi
      summary: One point of interest
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: Never holds a discount code
          content: { application/json: { schema: { $ref: '#/components/schemas/Poi' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /pois/{id}/discount:
    get:
      operationId: getPoiDiscount
      summary: The discount code; 404 when there is no current offer
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: The current offer
          content: { application/json: { schema: { $ref: '#/components/schemas/Discount' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: An image that a point of interest's `photos` names
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: Immutable
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /mobility-stations:
    get:
      operationId: listMobilityStations
      summary: The map layer of bike and car stations
      responses:
        '200':
          description: Carries an ETag
          content:
            application/json: { schema: { $ref: '#/components/schemas/MobilityStationList' } }
        '304': { description: The ETag in If-None-Match is current }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /payment-profile:
    get:
      operationId: getPaymentProfile
      summary: The saved card
      security: [bearerAuth: []]
      responses:
        '200':
          description: The saved card
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentProfile' } } }
        '204': { description: No card is saved }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: savePaymentProfile
      summary: Save the card of a completed vault session, replacing any other
      security: [bearerAuth: []]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PaymentProfileRequest' } }
      responses:
        '200':
          description: The saved card
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentProfile' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePaymentProfile
      summary: Delete the saved card
      security: [bearerAuth: []]
      responses:
        '204': { description: No card is saved any more }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payment-profile/vault-sessions:
    post:
      operationId: createVaultSession
      summary: Open the gateway's card form
      security: [bearerAuth: []]
      responses:
        '201':
          description: The form's address
          content: { application/json: { schema: { $ref: '#/components/schemas/VaultSession' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /payment-profile/return:
    get:
      operationId: getCardFormReturnPage
      summary: The page at a vault session's `returnUrl`
      responses:
        '200':
          description: Asks the visitor to return to the app
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /orders:
    post:
      operationId: createOrder
      summary: Buy passes or attraction tickets
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrderRequest' } } }
      responses:
        '201':
          description: Paid
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderResult' } } }
        '202':
          description: The charge's outcome is not known yet; repeat the request or get the order
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderResult' } } }
        '402': { $ref: '#/components/responses/ErrorResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /orders/{id}:
    get:
      operationId: getOrder
      summary: An order with its current status
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: The order and what it issued
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /passes:
    get:
      operationId: listPasses
      summary: The user's passes, newest first
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/PassList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /passes/{id}/refund:
    post:
      operationId: refundPass
      summary: Refund an upcoming pass; a repeat returns the same refund
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: The refunded pass
          content: { application/json: { schema: { $ref: '#/components/schemas/PassRefund' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tickets:
    get:
      operationId: listTickets
      summary: The user's attraction tickets, newest first
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/TicketList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tickets/{id}/use:
    post:
      operationId: useTicket
      summary: Record a ticket's use; the first use wins and a repeat returns it
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - name: usedAt
          in: query
          description: When the visitor confirmed the use, if that was offline. Defaults to now.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: The used ticket
          content:
            application/json: { schema: { $ref: '#/components/schemas/AttractionTicket' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /tickets/{id}/refund:
    post:
      operationId: refundTicket
      summary: Refund a ticket before its visit date; a repeat returns the same refund
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: The refunded ticket
          content: { application/json: { schema: { $ref: '#/components/schemas/TicketRefund' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /invoices:
    get:
      operationId: listInvoices
      summary: The user's invoices and credit notes, newest first
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: One page
          content: { application/json: { schema: { $ref: '#/components/schemas/InvoiceList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /invoices/{id}/pdf:
    get:
      operationId: getInvoicePdf
      summary: An invoice or credit note as a PDF
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: In Japanese and English
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /verify/{token}:
    get:
      operationId: getVerificationPage
      summary: The status page that a QR code opens for staff
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The item's current status
          content: { text/html: { schema: { type: string } } }
        '404':
          description: The token is malformed, forged or unknown
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /ticket-keys:
    get:
      operationId: listTicketKeys
      summary: Public keys that verify QR tokens
      responses:
        '200':
          description: The signing key is first
          content: { application/json: { schema: { $ref: '#/components/schemas/TicketKeyList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /places:
    get:
      operationId: searchPlaces
      summary: Stops and points of interest that match a text
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, maxLength: 100 } }
        - { name: lat, in: query, schema: { type: number, format: double } }
        - { name: lng, in: query, schema: { type: number, format: double } }
      responses:
        '200':
          description: Best match first
          content: { application/json: { schema: { $ref: '#/components/schemas/PlaceList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /itineraries:
    get:
      operationId: findItineraries
      summary: Up to 6 itineraries
      parameters:
        - name: from
          in: query
          required: true
          description: A place id, a stop id or `lat,lng`
          schema: { type: string }
        - name: to
          in: query
          required: true
          description: A place id, a stop id or `lat,lng`
          schema: { type: string }
        - name: time
          in: query
          description: Defaults to now
          schema: { type: string, format: date-time }
        - { name: arriveBy, in: query, schema: { type: boolean } }
        - name: productIds
          in: query
          description: Ride only legs that one of these pass products covers
          explode: false
          schema: { type: array, maxItems: 20, items: { type: string, format: uuid } }
      responses:
        '200':
          description: Earliest departure first, or latest arrival first with `arriveBy`
          content: { application/json: { schema: { $ref: '#/components/schemas/ItineraryList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /leg-statuses:
    get:
      operationId: listLegStatuses
      summary: Current real-time values for the legs of a known itinerary
      parameters:
        - name: ids
          in: query
          required: true
          explode: false
          schema: { type: array, maxItems: 20, items: { type: string } }
      responses:
        '200':
          description: One item for each id, in order
          content: { application/json: { schema: { $ref: '#/components/schemas/LegStatusList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /stops:
    get:
      operationId: listStops
      summary: The map layer of stops
      responses:
        '200':
          description: Carries an ETag
          content: { application/json: { schema: { $ref: '#/components/schemas/StopList' } } }
        '304': { description: The ETag in If-None-Match is current }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /stops/{id}/departures:
    get:
      operationId: listDepartures
      summary: The next 20 departures
      parameters:
        - $ref: '#/components/parameters/StopId'
        - name: time
          in: query
          description: Defaults to now
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: In order of expected time, continuing into the next days
          content: { application/json: { schema: { $ref: '#/components/schemas/DepartureList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /stops/{id}/departures/events:
    get:
      operationId: streamDepartures
      summary: Server-Sent Events for a stop's departures
      parameters: [$ref: '#/components/parameters/StopId']
      responses:
        '200':
          description: A `departures` event holding a DepartureList, at once and after each change
          content: { text/event-stream: { schema: { type: string } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /alerts:
    get:
      operationId: listAlerts
      summary: Current and future feed alerts and operator notices
      responses:
        '200':
          description: Identical texts appear once
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /shuttle-service:
    get:
      operationId: getShuttleService
      summary: The shuttle's zone, hours and phone number; 404 until the operator sets them
      responses:
        '200':
          description: The service
          content: { application/json: { schema: { $ref: '#/components/schemas/ShuttleService' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shuttles:
    post:
      operationId: createShuttleBooking
      summary: Request a ride
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShuttleRequest' } } }
      responses:
        '201':
          description: The booking, which is pending, confirmed or rejected
          content: { application/json: { schema: { $ref: '#/components/schemas/ShuttleBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    get:
      operationId: listShuttleBookings
      summary: The user's bookings, newest first
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: One page
          content:
            application/json: { schema: { $ref: '#/components/schemas/ShuttleBookingList' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /shuttles/{id}:
    get:
      operationId: getShuttleBooking
      summary: One booking
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: The booking
          content: { application/json: { schema: { $ref: '#/components/schemas/ShuttleBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: cancelShuttleBooking
      summary: Cancel a booking until pickup; a repeat succeeds
      security: [bearerAuth: []]
      parameters: [$ref: '#/components/parameters/ResourceId']
      responses:
        '200':
          description: The cancelled booking
          content: { application/json: { schema: { $ref: '#/components/schemas/ShuttleBooking' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }

  parameters:
    ResourceId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    StopId:
      name: id
      in: path
      required: true
      description: '`<feedId>:<GTFS id>`. The id of any child stop selects its whole stop.'
      schema: { type: string }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`. A page holds up to 100 items.
      schema: { type: string }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: Scoped to the user. The same key with another body answers 409.
      schema: { type: string, minLength: 1, maxLength: 100 }

  responses:
    ErrorResponse:
      description: A refusal or failure
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    HealthResponse:
      description: The check passed
      content:
        application/json:
          schema: { type: object, required: [status], properties: { status: { type: string } } }

  schemas:
    Error:
      type: object
      required: [code, reason]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        reason: { type: string, description: Technical English; shown only for an unknown code }
        field: { type: string, description: The request field that failed validation }
        retryAt: { type: string, format: date-time, description: From when a repeat can succeed }
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - unauthorized
        - not_found
        - method_not_allowed
        - conflict
        - request_too_large
        - rate_limited
        - internal_error
        - service_unavailable
        - mail_unavailable
        - code_invalid
        - account_has_passes
        - payment_profile_required
        - payment_gateway_unavailable
        - card_not_confirmed
        - card_expired
        - payment_declined
        - price_changed
        - not_on_sale
        - venue_closed
        - idempotency_key_reused
        - refund_not_allowed
        - ticket_not_valid
        - pickup_outside_zone
        - dropoff_outside_zone
        - outside_service_hours
        - booking_limit_reached
        - cancellation_not_allowed
    ServerTime:
      type: object
      required: [now]
      properties:
        now: { type: string, format: date-time }
    Language:
      type: string
      enum: [en, ja]
    LocalizedText:
      type: object
      description: A missing translation holds the other language's text
      required: [en, ja]
      properties:
        en: { type: string }
        ja: { type: string }
      x-go-type: locale.Text
      x-go-type-import: { path: kinme.app/server/internal/locale }
    CalendarDate:
      type: string
      format: date
      x-go-type: clock.Date
      x-go-type-import: { path: kinme.app/server/internal/clock }
    TimeOfDay:
      type: string
      description: '`HH:MM` in Japan time, from 00:00 to 24:00'
      pattern: '^\d\d:\d\d$'
      x-go-type: clock.TimeOfDay
      x-go-type-import: { path: kinme.app/server/internal/clock }
    Polygon:
      type: object
      description: A GeoJSON polygon
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [Polygon] }
        coordinates:
          type: array
          items: { type: array, items: { type: array, items: { type: number } } }
      x-go-type: geo.Polygon
      x-go-type-import: { path: kinme.app/server/internal/geo }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, description: Six digits of any width; spaces are ignored }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, displayName, hasChosenName, language, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, minLength: 1, maxLength: 60 }
        hasChosenName:
          type: boolean
          description: False while `displayName` is still the email's local part
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
    AccountUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60 }
        language: { $ref: '#/components/schemas/Language' }
    FeedbackCategory:
      type: string
      enum: [question, bug, idea]
    FeedbackRequest:
      type: object
      required: [category, message]
      properties:
        category: { $ref: '#/components/schemas/FeedbackCategory' }
        message: { type: string, minLength: 10, maxLength: 2000 }
        replyEmail: { type: string, maxLength: 254 }
    Feedback:
      type: object
      required: [id, category, message, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/FeedbackCategory' }
        message: { type: string }
        createdAt: { type: string, format: date-time }

    TransitMode:
      type: string
      enum: [bus, train]
    AreaId:
      type: string
      enum: [east, wide]
    Area:
      type: object
      required: [id, name, description, polygon]
      properties:
        id: { $ref: '#/components/schemas/AreaId' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        description: { $ref: '#/components/schemas/LocalizedText' }
        polygon: { $ref: '#/components/schemas/Polygon' }
    PassProduct:
      type: object
      required: [id, code, name, area, modes, validityDays, priceJpy, active]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        area: { $ref: '#/components/schemas/AreaId' }
        modes: { type: array, items: { $ref: '#/components/schemas/TransitMode' } }
        validityDays: { type: integer }
        priceJpy: { type: integer }
        active: { type: boolean }
    Catalogue:
      type: object
      required: [products, areas]
      properties:
        products: { type: array, items: { $ref: '#/components/schemas/PassProduct' } }
        areas: { type: array, items: { $ref: '#/components/schemas/Area' } }
    Seller:
      type: object
      required: [name, registrationNumber, address, phone, email]
      properties:
        name: { $ref: '#/components/schemas/LocalizedText' }
        registrationNumber: { type: string, description: The qualified invoice issuer's number }
        address: { $ref: '#/components/schemas/LocalizedText' }
        phone: { type: string }
        email: { type: string }
    Operator:
      type: object
      description: '`commerceNotice` is the notice required by 特定商取引法. Texts are plain.'
      required: [seller, terms, privacyNotice, commerceNotice, dataCredits]
      properties:
        seller: { $ref: '#/components/schemas/Seller' }
        terms: { $ref: '#/components/schemas/LocalizedText' }
        privacyNotice: { $ref: '#/components/schemas/LocalizedText' }
        commerceNotice: { $ref: '#/components/schemas/LocalizedText' }
        dataCredits: { type: array, items: { $ref: '#/components/schemas/LocalizedText' } }
    PoiKind:
      type: string
      enum: [info, ticket, discount]
    PoiCategory:
      type: string
      enum:
        - aquarium
        - beach
        - coast
        - garden
        - historic
        - hot_spring
        - market
        - museum
        - shrine
        - temple
        - theme_park
        - viewpoint
        - waterfall
        - zoo
    OpeningPeriod:
      type: object
      required: [weekday, opens, closes]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday }
        opens: { $ref: '#/components/schemas/TimeOfDay' }
        closes: { $ref: '#/components/schemas/TimeOfDay' }
    NearestStop:
      type: object
      required: [stop, walkMin]
      properties:
        stop: { $ref: '#/components/schemas/Stop' }
        walkMin: { type: integer }
    Poi:
      type: object
      required:
        - id
        - name
        - category
        - locality
        - lat
        - lng
        - description
        - photos
        - hours
        - weeklyHours
        - closedDates
        - kind
      properties:
        id: { type: string, format: uuid, description: Also its place id }
        name: { $ref: '#/components/schemas/LocalizedText' }
        category: { $ref: '#/components/schemas/PoiCategory' }
        locality: { $ref: '#/components/schemas/LocalizedText' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        description: { $ref: '#/components/schemas/LocalizedText' }
        photos: { type: array, items: { type: string, format: uuid } }
        hours: { $ref: '#/components/schemas/LocalizedText' }
        weeklyHours:
          type: array
          description: A weekday without a period is closed. An empty list means no fixed hours.
          items: { $ref: '#/components/schemas/OpeningPeriod' }
        closedDates: { type: array, items: { $ref: '#/components/schemas/CalendarDate' } }
        kind: { $ref: '#/components/schemas/PoiKind' }
        ticketPriceJpy: { type: integer }
        discountText: { $ref: '#/components/schemas/LocalizedText' }
        discountValidUntil: { $ref: '#/components/schemas/CalendarDate' }
        nearestStop: { $ref: '#/components/schemas/NearestStop' }
    PoiList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Poi' } }
    Discount:
      type: object
      required: [discountCode, discountText, discountValidUntil]
      properties:
        discountCode: { type: string }
        discountText: { $ref: '#/components/schemas/LocalizedText' }
        discountValidUntil: { $ref: '#/components/schemas/CalendarDate' }
    MobilityOperator:
      type: string
      enum: [bike_a, bike_b, car_a]
    MobilityStation:
      type: object
      required: [id, operator, operatorName, name, lat, lng, websiteUrl]
      properties:
        id: { type: string, format: uuid }
        operator: { $ref: '#/components/schemas/MobilityOperator' }
        operatorName: { $ref: '#/components/schemas/LocalizedText' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        websiteUrl: { type: string, pattern: '^https://' }
    MobilityStationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MobilityStation' } }

    PaymentProfile:
      type: object
      required: [id, cardBrand, last4, expMonth, expYear, createdAt]
      properties:
        id: { type: string, format: uuid }
        cardBrand: { type: string }
        last4: { type: string, minLength: 4, maxLength: 4 }
        expMonth: { type: integer, minimum: 1, maximum: 12 }
        expYear: { type: integer, description: Four digits }
        createdAt: { type: string, format: date-time }
    PaymentProfileRequest:
      type: object
      required: [vaultSessionId]
      properties:
        vaultSessionId: { type: string }
    VaultSession:
      type: object
      required: [id, formUrl, returnUrl]
      properties:
        id: { type: string }
        formUrl: { type: string }
        returnUrl: { type: string, description: The form ends by navigating here }
    OrderRequest:
      type: object
      description: Names exactly one of `productId` and `poiId`
      required: [startDate, quantity, expectedTotalJpy]
      properties:
        productId: { type: string, format: uuid }
        poiId: { type: string, format: uuid }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        quantity: { type: integer, minimum: 1, maximum: 5 }
        expectedTotalJpy: { type: integer, description: The total that the buyer saw }
    OrderStatus:
      type: string
      enum: [pending, paid, failed, refunded]
    OrderItem:
      type: object
      required: [name, qty, unitPriceJpy]
      properties:
        productId: { type: string, format: uuid }
        poiId: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/LocalizedText' }
        qty: { type: integer }
        unitPriceJpy: { type: integer }
    Order:
      type: object
      required: [id, userId, items, totalJpy, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        items: { type: array, items: { $ref: '#/components/schemas/OrderItem' } }
        totalJpy: { type: integer }
        status: { $ref: '#/components/schemas/OrderStatus' }
        providerOrderId: { type: string }
        createdAt: { type: string, format: date-time }
    OrderResult:
      type: object
      required: [order, passes, tickets]
      properties:
        order: { $ref: '#/components/schemas/Order' }
        passes: { type: array, items: { $ref: '#/components/schemas/Pass' } }
        tickets: { type: array, items: { $ref: '#/components/schemas/AttractionTicket' } }
        invoice: { $ref: '#/components/schemas/Invoice' }
    PassStatus:
      type: string
      enum: [upcoming, active, expired, refunded]
    Pass:
      type: object
      required:
        - id
        - orderId
        - userId
        - productId
        - productName
        - area
        - modes
        - priceJpy
        - holderName
        - validFrom
        - validUntil
        - qrPayload
        - status
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        productName: { $ref: '#/components/schemas/LocalizedText' }
        area: { $ref: '#/components/schemas/AreaId' }
        modes: { type: array, items: { $ref: '#/components/schemas/TransitMode' } }
        priceJpy: { type: integer }
        holderName: { type: string }
        validFrom: { $ref: '#/components/schemas/CalendarDate' }
        validUntil: { type: string, format: date-time, description: Valid through this second }
        qrPayload: { type: string }
        status: { $ref: '#/components/schemas/PassStatus' }
    PassList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Pass' } }
        nextCursor: { type: string }
    TicketStatus:
      type: string
      description: A ticket is `valid` from its sale until its visit date ends
      enum: [valid, used, expired, refunded]
    AttractionTicket:
      type: object
      required:
        - id
        - orderId
        - userId
        - poiId
        - poiName
        - priceJpy
        - holderName
        - visitDate
        - qrPayload
        - status
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        poiId: { type: string, format: uuid }
        poiName: { $ref: '#/components/schemas/LocalizedText' }
        priceJpy: { type: integer }
        holderName: { type: string }
        visitDate: { $ref: '#/components/schemas/CalendarDate' }
        qrPayload: { type: string }
        status: { $ref: '#/components/schemas/TicketStatus' }
        usedAt: { type: string, format: date-time }
    TicketList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttractionTicket' } }
        nextCursor: { type: string }
    RefundStatus:
      type: string
      description: While `pending`, the item is already void and a job repeats the gateway call
      enum: [pending, completed]
    PassRefund:
      type: object
      required: [pass, refundStatus]
      properties:
        pass: { $ref: '#/components/schemas/Pass' }
        refundStatus: { $ref: '#/components/schemas/RefundStatus' }
        creditNote: { $ref: '#/components/schemas/Invoice' }
    TicketRefund:
      type: object
      required: [ticket, refundStatus]
      properties:
        ticket: { $ref: '#/components/schemas/AttractionTicket' }
        refundStatus: { $ref: '#/components/schemas/RefundStatus' }
        creditNote: { $ref: '#/components/schemas/Invoice' }
    InvoiceKind:
      type: string
      enum: [invoice, credit_note]
    ItemKind:
      type: string
      enum: [pass, ticket]
    InvoiceLine:
      type: object
      required: [itemKind, name, quantity, unitPriceJpy, amountJpy]
      properties:
        itemKind: { $ref: '#/components/schemas/ItemKind' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        quantity: { type: integer }
        unitPriceJpy: { type: integer }
        amountJpy: { type: integer, description: Negative on a credit note }
    InvoiceReference:
      type: object
      required: [number, issuedAt]
      properties:
        number: { type: string }
        issuedAt: { type: string, format: date-time }
    Invoice:
      type: object
      required: [id, orderId, userId, kind, number, issuedAt, lines, totalJpy, taxJpy, pdfUrl]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InvoiceKind' }
        number: { type: string, example: 2027-000412 }
        issuedAt: { type: string, format: date-time }
        lines: { type: array, items: { $ref: '#/components/schemas/InvoiceLine' } }
        totalJpy: { type: integer }
        taxJpy: { type: integer }
        pdfUrl: { type: string }
        originalInvoice: { $ref: '#/components/schemas/InvoiceReference' }
    InvoiceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invoice' } }
        nextCursor: { type: string }
    TicketKey:
      type: object
      description: An Ed25519 public key as a JSON Web Key (RFC 8037)
      required: [kid, kty, crv, x]
      properties:
        kid: { type: string }
        kty: { type: string }
        crv: { type: string }
        x: { type: string }
    TicketKeyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketKey' } }

    PlaceKind:
      type: string
      enum: [station, bus_stop, poi]
    Place:
      type: object
      required: [id, kind, name, lat, lng]
      properties:
        id: { type: string, description: A stop id or a point of interest's id }
        kind: { $ref: '#/components/schemas/PlaceKind' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        poiCategory: { $ref: '#/components/schemas/PoiCategory' }
        poiKind: { $ref: '#/components/schemas/PoiKind' }
        distanceMeters: { type: integer, description: From the request's position }
    PlaceList:
      type: object
      required: [items, attribution]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
        attribution: { $ref: '#/components/schemas/LocalizedText' }
    Stop:
      type: object
      required: [id, name, lat, lng, modes]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        modes: { type: array, items: { $ref: '#/components/schemas/TransitMode' } }
    StopList:
      type: object
      required: [items, attribution]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Stop' } }
        attribution: { $ref: '#/components/schemas/LocalizedText' }
    LegMode:
      type: string
      enum: [walk, bus, train, shuttle]
    StopNote:
      type: string
      description: GTFS `pickup_type` or `drop_off_type` 2 and 3
      enum: [phone_agency, tell_driver]
    LegEndpoint:
      type: object
      description: '`name` is absent at an origin or destination given as coordinates'
      required: [lat, lng]
      properties:
        name: { $ref: '#/components/schemas/LocalizedText' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        platform: { type: string }
    IntermediateStop:
      type: object
      required: [stopId, name, arrive, approximate]
      properties:
        stopId: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        arrive: { type: string, format: date-time, description: Scheduled }
        realtimeDelaySec: { type: integer }
        approximate: { type: boolean }
    Leg:
      type: object
      description: On a bus or train leg, `depart` and `arrive` are scheduled times.
      required:
        - mode
        - from
        - to
        - depart
        - arrive
        - approximate
        - staysOnBoard
        - polyline
        - intermediateStops
        - coveringProductIds
        - alertIds
      properties:
        id: { type: string, description: On bus and train legs; the key for /leg-statuses }
        mode: { $ref: '#/components/schemas/LegMode' }
        fromStopId: { type: string }
        toStopId: { type: string }
        from: { $ref: '#/components/schemas/LegEndpoint' }
        to: { $ref: '#/components/schemas/LegEndpoint' }
        depart: { type: string, format: date-time }
        arrive: { type: string, format: date-time }
        approximate: { type: boolean, description: The times are estimated or interpolated }
        realtimeDelaySec: { type: integer, description: At departure; absent without live data }
        arrivalDelaySec: { type: integer, description: At arrival; absent without live data }
        staysOnBoard: { type: boolean, description: Continues in the previous leg's vehicle }
        polyline: { type: string, description: Encoded polyline with 5 decimal places }
        distanceMeters: { type: integer, description: On walk and shuttle legs }
        tripId: { type: string }
        line: { $ref: '#/components/schemas/LocalizedText' }
        lineColor: { type: string, example: '#2A5F9A' }
        headsign: { $ref: '#/components/schemas/LocalizedText' }
        boardingNote: { $ref: '#/components/schemas/StopNote' }
        alightingNote: { $ref: '#/components/schemas/StopNote' }
        intermediateStops: { type: array, items: { $ref: '#/components/schemas/IntermediateStop' } }
        coveringProductIds:
          type: array
          description: Includes products that are no longer on sale
          items: { type: string, format: uuid }
        fareJpy: { type: integer, description: Absent when unknown }
        alertIds: { type: array, items: { type: string } }
    Itinerary:
      type: object
      description: '`depart`, `arrive` and `durationMin` include real-time delays.'
      required: [id, depart, arrive, durationMin, transfers, legs]
      properties:
        id: { type: string, description: Stable while the legs' trips and stops are the same }
        depart: { type: string, format: date-time }
        arrive: { type: string, format: date-time }
        durationMin: { type: integer }
        transfers: { type: integer }
        fareJpy: { type: integer, description: Absent when any paid leg's fare is unknown }
        legs: { type: array, items: { $ref: '#/components/schemas/Leg' } }
    EmptyReason:
      type: string
      enum:
        - same_place
        - origin_out_of_range
        - destination_out_of_range
        - outside_calendar
        - not_covered_by_pass
        - no_connection
    ItineraryList:
      type: object
      description: >
        `lastReturnItinerary` is the latest itinerary without a shuttle that returns to the origin
        on the service date of the first item.
      required: [items, attribution]
      properties:
        items: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/Itinerary' } }
        emptyReason: { $ref: '#/components/schemas/EmptyReason' }
        lastReturnItinerary: { $ref: '#/components/schemas/Itinerary' }
        attribution: { $ref: '#/components/schemas/LocalizedText' }
    LegState:
      type: string
      description: '`unknown` means that the current timetable no longer has the leg'
      enum: [running, cancelled, unknown]
    LegStatus:
      type: object
      required: [id, state, alertIds]
      properties:
        id: { type: string }
        state: { $ref: '#/components/schemas/LegState' }
        realtimeDelaySec: { type: integer }
        arrivalDelaySec: { type: integer }
        alertIds: { type: array, items: { type: string } }
    LegStatusList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LegStatus' } }
    Departure:
      type: object
      required:
        - stopId
        - tripId
        - mode
        - line
        - headsign
        - scheduled
        - approximate
        - cancelled
        - lastOfDay
        - alertIds
      properties:
        stopId: { type: string }
        tripId: { type: string }
        mode: { $ref: '#/components/schemas/TransitMode' }
        line: { $ref: '#/components/schemas/LocalizedText' }
        lineColor: { type: string }
        headsign: { $ref: '#/components/schemas/LocalizedText' }
        platform: { type: string }
        scheduled: { type: string, format: date-time }
        realtime: { type: string, format: date-time }
        approximate: { type: boolean }
        cancelled: { type: boolean }
        lastOfDay: { type: boolean, description: The line's last in this direction that day }
        boardingNote: { $ref: '#/components/schemas/StopNote' }
        alertIds: { type: array, items: { type: string } }
    DepartureList:
      type: object
      required: [stop, items, alertIds, attribution]
      properties:
        stop: { $ref: '#/components/schemas/Stop' }
        items: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Departure' } }
        lastDepartureTime:
          type: string
          format: date-time
          description: The stop's last departure on the service date of the first item
        alertIds: { type: array, description: Alerts on the stop itself, items: { type: string } }
        attribution: { $ref: '#/components/schemas/LocalizedText' }
    AlertSource:
      type: string
      enum: [feed, operator]
    AlertPeriod:
      type: object
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time, description: Exclusive }
    Alert:
      type: object
      description: >
        A feed alert concerns the legs, departures and stops whose `alertIds` name it. An operator
        notice concerns every journey in its active periods.
      required: [id, source, title, description, activePeriods]
      properties:
        id: { type: string }
        source: { $ref: '#/components/schemas/AlertSource' }
        title: { $ref: '#/components/schemas/LocalizedText' }
        description: { $ref: '#/components/schemas/LocalizedText' }
        url: { type: string, pattern: '^https?://' }
        activePeriods:
          type: array
          description: An empty list means always
          items: { $ref: '#/components/schemas/AlertPeriod' }
    AlertList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }

    ServiceHours:
      type: object
      description: A ride can be requested for any time from `opens` to `closes`, both included
      required: [opens, closes]
      properties:
        opens: { $ref: '#/components/schemas/TimeOfDay' }
        closes: { $ref: '#/components/schemas/TimeOfDay' }
    ShuttleService:
      type: object
      required: [zone, hours, phone]
      properties:
        zone: { $ref: '#/components/schemas/Polygon' }
        hours: { $ref: '#/components/schemas/ServiceHours' }
        phone: { type: string }
    ShuttlePoint:
      type: object
      required: [lat, lng, label]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        label: { type: string, minLength: 1, maxLength: 100 }
        labelJa: { type: string, maxLength: 100, description: The Japanese name for the driver }
    ShuttleRequest:
      type: object
      required: [pickup, dropoff, passengers]
      properties:
        pickup: { $ref: '#/components/schemas/ShuttlePoint' }
        dropoff: { $ref: '#/components/schemas/ShuttlePoint' }
        passengers: { type: integer, minimum: 1, maximum: 6 }
        requestedTime: { type: string, format: date-time, description: Absent for "now" }
    ShuttleBookingStatus:
      type: string
      enum: [pending, confirmed, rejected, cancelled, completed]
    RejectReason:
      type: string
      enum: [no_vehicle_available, timed_out]
    CancelReason:
      type: string
      enum: [visitor, operator, no_show]
    ShuttleBooking:
      type: object
      required: [id, userId, pickup, dropoff, passengers, requestedTime, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        pickup: { $ref: '#/components/schemas/ShuttlePoint' }
        dropoff: { $ref: '#/components/schemas/ShuttlePoint' }
        passengers: { type: integer }
        requestedTime: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/ShuttleBookingStatus' }
        vehicleLabel: { type: string }
        pickupWindowStart: { type: string, format: date-time }
        pickupWindowEnd: { type: string, format: date-time }
        estimatedDropoffTime: { type: string, format: date-time }
        pickedUpAt: { type: string, format: date-time }
        rejectReason: { $ref: '#/components/schemas/RejectReason' }
        alternativeTime: { type: string, format: date-time, description: Nearest feasible time }
        cancelReason: { $ref: '#/components/schemas/CancelReason' }
        cancelNote: { type: string, description: The operator's own words }
        createdAt: { type: string, format: date-time }
    ShuttleBookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShuttleBooking' } }
        nextCursor: { type: string }
