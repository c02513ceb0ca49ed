openapi: 3.0.3
info:
  title: Lopin API
  version: 1.0.0
  description: |
    Coordinates are WGS84, longitude first. Codes and identifiers are strings.
    Every refusal is an `Error`, whose `message` follows `Accept-Language` (French by default).
    A resource of another user is a 404.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        '204': { description: The database is reachable. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: sendCode
      summary: Email a six-digit sign-in code. The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 320 }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session token, creating the account if needed.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 320 }
                code: { type: string, maxLength: 20 }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: revokeSession
      summary: Revoke the session and its push token.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getAccount
      summary: Read the account. The first call of a month grants the monthly credit.
      responses:
        '200': { $ref: '#/components/responses/AccountResult' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200': { $ref: '#/components/responses/AccountResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      responses:
        '204': { description: The account and its data are deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /me/export:
    get:
      operationId: exportAccount
      responses:
        '200':
          description: Everything stored about the user, as a JSON document.
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Attach an Expo push token to the session. Notifications use the language of this call.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token:
                  {
                    type: string,
                    maxLength: 200,
                    pattern: '^Expo(nent)?PushToken\[[A-Za-z0-9_+/=:.-]+\]$',
                  }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: '#/components/responses/Failure' }

  /search:
    get:
      operationId: searchLocations
      summary: Find addresses, communes and parcel references in free text.
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/NearLongitude'
        - $ref: '#/components/parameters/NearLatitude'
      responses:
        '200':
          description: The results, best first.
          content:
            application/json:
              schema:
                type: object
                required: [results, isPartial]
                properties:
                  results: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }
                  isPartial:
                    description: A provider failed, so results may be missing. A failure with no result at all is a 503.
                    type: boolean
        default: { $ref: '#/components/responses/Failure' }
  /communes:
    get:
      operationId: searchCommunes
      summary: Find communes by name, postcode or INSEE code.
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The communes, best first.
          content:
            application/json:
              schema:
                type: object
                required: [communes]
                properties:
                  communes: { type: array, items: { $ref: '#/components/schemas/Commune' } }
        default: { $ref: '#/components/responses/Failure' }
  /parcels:
    get:
      operationId: findParcels
      summary: Find parcels by reference. A merged commune can have one match for each prefix.
      parameters:
        - { name: insee, in: query, required: true, schema: { type: string, maxLength: 20 } }
        - { name: section, in: query, required: true, schema: { type: string, maxLength: 20 } }
        - { name: number, in: query, required: true, schema: { type: string, maxLength: 20 } }
      responses:
        '200':
          description: The matching parcels.
          content:
            application/json:
              schema:
                type: object
                required: [parcels]
                properties:
                  parcels: { type: array, items: { $ref: '#/components/schemas/Parcel' } }
        default: { $ref: '#/components/responses/Failure' }
  /parcels/nearby:
    get:
      operationId: findNearbyParcels
      summary: Find the parcels that contain a point, or else the nearest ones.
      parameters:
        - {
            name: lon,
            in: query,
            required: true,
            schema: { type: number, format: double, minimum: -180, maximum: 180 },
          }
        - {
            name: lat,
            in: query,
            required: true,
            schema: { type: number, format: double, minimum: -85, maximum: 85 },
          }
      responses:
        '200':
          description: The parcels, nearest first.
          content:
            application/json:
              schema:
                type: object
                required: [parcels, containsPoint]
                properties:
                  parcels: { type: array, items: { $ref: '#/components/schemas/Parcel' } }
                  containsPoint: { type: boolean }
        default: { $ref: '#/components/responses/Failure' }
  /parcels/{id}:
    parameters: [{ $ref: '#/components/parameters/ParcelID' }]
    get:
      operationId: getParcel
      responses:
        '200':
          description: The parcel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parcel' }
        default: { $ref: '#/components/responses/Failure' }
  /parcels/{id}/address:
    parameters: [{ $ref: '#/components/parameters/ParcelID' }]
    get:
      operationId: getParcelAddress
      responses:
        '200':
          description: The nearest street address, which may belong to a neighbouring parcel.
          content:
            application/json:
              schema:
                type: object
                properties:
                  nearestAddress: { type: string, example: 12 rue des Tilleuls }
        default: { $ref: '#/components/responses/Failure' }
  /parcels/{id}/sales:
    parameters: [{ $ref: '#/components/parameters/ParcelID' }]
    get:
      operationId: getSales
      summary: Sales within 500 m over the last 5 years. Sales of the parcel come first, then the newest.
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/PropertyType' } }
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of sales, with statistics over all of them.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalesPage' }
        default: { $ref: '#/components/responses/Failure' }
  /parcels/{id}/zoning:
    parameters: [{ $ref: '#/components/parameters/ParcelID' }]
    get:
      operationId: getZoning
      responses:
        '200':
          description: The zoning.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Zoning' }
        default: { $ref: '#/components/responses/Failure' }
  /parcels/{id}/risks:
    parameters: [{ $ref: '#/components/parameters/ParcelID' }]
    get:
      operationId: getRisks
      responses:
        '200':
          description: The risks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RiskSet' }
        default: { $ref: '#/components/responses/Failure' }
  /parcels/{id}/recent-request:
    parameters: [{ $ref: '#/components/parameters/ParcelID' }]
    get:
      operationId: getRecentRequest
      summary: Tell whether a new request for this parcel needs `confirmDuplicate`.
      responses:
        '200':
          description: '`submittedAt` is set when the user requested this parcel in the last 30 days.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  submittedAt: { type: string, format: date-time }
        default: { $ref: '#/components/responses/Failure' }
  /tiles/parcels/{z}/{x}/{y}:
    get:
      operationId: getParcelTile
      summary: The parcels that intersect a Web Mercator tile, unclipped.
      parameters:
        - { name: z, in: path, required: true, schema: { type: integer, minimum: 17, maximum: 17 } }
        - {
            name: x,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 131071 },
          }
        - {
            name: y,
            in: path,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 131071 },
          }
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The tile.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParcelTile' }
        '304': { description: The tile matches `If-None-Match`. }
        default: { $ref: '#/components/responses/Failure' }

  /offices:
    get:
      operationId: listOffices
      summary: The land-tax offices of a commune. With several, the user picks one; with none, the request goes by post.
      parameters:
        - {
            name: insee,
            in: query,
            required: true,
            schema: { type: string, pattern: '^(\d{5}|2[AB]\d{3})$' },
          }
        - $ref: '#/components/parameters/NearLongitude'
        - $ref: '#/components/parameters/NearLatitude'
      responses:
        '200':
          description: The offices, nearest first.
          content:
            application/json:
              schema:
                type: object
                required: [offices]
                properties:
                  offices: { type: array, items: { $ref: '#/components/schemas/Office' } }
        default: { $ref: '#/components/responses/Failure' }

  /requests/preview:
    post:
      operationId: previewRequest
      summary: Render the filled form with a watermark. Spends nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestInput' }
      responses:
        '200': { $ref: '#/components/responses/PDF' }
        default: { $ref: '#/components/responses/Failure' }
  /requests:
    post:
      operationId: submitRequest
      summary: Spend a credit, fill the form and queue the email, in one transaction. Idempotent on `id`.
      description: |
        429: `weekly_limit`, `monthly_limit`.
        409: `canvassing`, `no_credit`, `duplicate_request`, `idempotency_conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestInput' }
      responses:
        '201':
          description: The request. A repeated call returns the same one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Request' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listRequests
      summary: The user's requests, in the order of `RequestStatus`, then newest first.
      parameters:
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema:
                type: object
                required: [requests, totalCount, countByStatus]
                properties:
                  requests: { type: array, items: { $ref: '#/components/schemas/Request' } }
                  totalCount: { type: integer }
                  countByStatus: { type: object, additionalProperties: { type: integer } }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    get:
      operationId: getRequest
      responses:
        '200': { $ref: '#/components/responses/RequestResult' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{id}/pdf:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    get:
      operationId: getRequestForm
      responses:
        '200': { $ref: '#/components/responses/PDF' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{id}/follow-up:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    get:
      operationId: getFollowUpLetter
      summary: A follow-up letter to the office, once the response deadline has passed.
      responses:
        '200': { $ref: '#/components/responses/PDF' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{id}/status:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    post:
      operationId: setRequestStatus
      summary: Move the request to one of its `allowedStatuses`. Any other is 409 `invalid_transition`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [status]
              properties:
                status: { $ref: '#/components/schemas/RequestStatus' }
      responses:
        '200': { $ref: '#/components/responses/RequestResult' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{id}/undo:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    post:
      operationId: undoRequestStatus
      summary: Revert the user's latest step, once.
      responses:
        '200': { $ref: '#/components/responses/RequestResult' }
        default: { $ref: '#/components/responses/Failure' }
  /mail/reports:
    post:
      operationId: receiveMailReport
      summary: Take a message addressed to the bounce domain. Anything but a delivery report is discarded.
      security:
        - reportSecret: []
      parameters:
        - {
            name: X-Envelope-Recipient,
            in: header,
            required: true,
            schema: { type: string, maxLength: 320 },
          }
      requestBody:
        required: true
        content:
          message/rfc822:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The message was applied or discarded. }
        default: { $ref: '#/components/responses/Failure' }

  /purchases:
    post:
      operationId: redeemReceipt
      summary: Verify a store receipt and grant what it bought. A replayed receipt grants nothing more.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [receipt]
              properties:
                receipt: { type: string, minLength: 1, maxLength: 65536 }
      responses:
        '200':
          description: The purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Purchase' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listPurchases
      parameters:
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of purchases, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [purchases, totalCount]
                properties:
                  purchases: { type: array, items: { $ref: '#/components/schemas/Purchase' } }
                  totalCount: { type: integer }
        default: { $ref: '#/components/responses/Failure' }
  /rewards:
    post:
      operationId: createReward
      summary: Issue the single-use ID that the app passes to the ad provider with a rewarded video.
      responses:
        '201':
          description: The unclaimed reward.
          content:
            application/json:
              schema:
                type: object
                required: [id]
                properties:
                  id: { type: string, format: uuid }
        default: { $ref: '#/components/responses/Failure' }
  /rewards/{id}/claim:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    post:
      operationId: claimReward
      summary: Grant one credit if the ad provider confirms the video. A repeated claim grants nothing more.
      responses:
        '204': { description: The credit is granted. }
        default: { $ref: '#/components/responses/Failure' }

  /watches:
    get:
      operationId: listWatches
      responses:
        '200':
          description: The user's watches, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [watches]
                properties:
                  watches: { type: array, items: { $ref: '#/components/schemas/Watch' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createWatch
      summary: Watch a parcel. Without a subscription, 409 `subscription_required`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [parcelId]
              properties:
                parcelId: { $ref: '#/components/schemas/ParcelID' }
      responses:
        '201':
          description: The watch. A repeated call returns the same one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Watch' }
        default: { $ref: '#/components/responses/Failure' }
  /watches/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    delete:
      operationId: deleteWatch
      responses:
        '204': { description: The watch and its alerts are deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /alerts:
    get:
      operationId: listAlerts
      parameters:
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of alerts, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [alerts, totalCount, unreadCount]
                properties:
                  alerts: { type: array, items: { $ref: '#/components/schemas/Alert' } }
                  totalCount: { type: integer }
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/read:
    post:
      operationId: markAllAlertsRead
      responses:
        '204': { description: Every alert is read. }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/{id}/read:
    parameters: [{ $ref: '#/components/parameters/ResourceID' }]
    post:
      operationId: markAlertRead
      responses:
        '204': { description: The alert is read. }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      description: The token from `POST /auth/verify`.
    reportSecret:
      type: http
      scheme: bearer
      description: The `MAIL_REPORT_SECRET` setting.

  parameters:
    ParcelID:
      {
        name: id,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/ParcelID' },
        x-go-name: ParcelIDParameter,
      }
    ResourceID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Offset:
      {
        name: offset,
        in: query,
        schema: { type: integer, minimum: 0, maximum: 100000, default: 0 },
      }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }
    NearLongitude:
      {
        name: lon,
        in: query,
        description: 'With `lat`, ranks nearer results first.',
        schema: { type: number, format: double, minimum: -180, maximum: 180 },
      }
    NearLatitude:
      { name: lat, in: query, schema: { type: number, format: double, minimum: -90, maximum: 90 } }

  responses:
    Failure:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    AccountResult:
      description: The account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
    RequestResult:
      description: The request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Request' }
    PDF:
      description: A PDF document.
      content:
        application/pdf:
          schema: { type: string, format: binary }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, example: weekly_limit }
        message: { type: string, description: Shown to the user verbatim. }
        field: { type: string, description: The body field or parameter that was refused. }

    Session:
      type: object
      required: [token, userId]
      properties:
        token: { type: string }
        userId: { type: string, format: uuid }
    ProfileInput:
      type: object
      required: [fullName, address, postcode, city, acceptedTerms]
      properties:
        fullName: { type: string, maxLength: 80 }
        address: { type: string, maxLength: 100 }
        postcode: { type: string, maxLength: 10, description: Five digits. Spaces are ignored. }
        city: { type: string, maxLength: 60 }
        acceptedTerms: { type: boolean }
    Account:
      type: object
      required:
        [id, email, fullName, address, postcode, city, createdAt, creditCount, quota, entitlement]
      description: Until the first `PUT /me`, the name and address are empty and `acceptedTermsAt` is absent.
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        fullName: { type: string }
        address: { type: string }
        postcode: { type: string }
        city: { type: string }
        acceptedTermsAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        creditCount: { type: integer }
        monthlyCreditExpiresAt:
          {
            type: string,
            format: date-time,
            description: Set while a free monthly credit is unspent. The first instant at which it is no longer valid.,
          }
        quota: { $ref: '#/components/schemas/Quota' }
        entitlement: { $ref: '#/components/schemas/Entitlement' }
    Quota:
      type: object
      required: [weekCount, weekLimit, monthCount, monthLimit]
      properties:
        weekCount: { type: integer, description: Requests in the last 7 days. }
        weekLimit: { type: integer }
        monthCount: { type: integer, description: 'Requests in this calendar month, Europe/Paris.' }
        monthLimit: { type: integer }
        reachedLimit: { $ref: '#/components/schemas/ReachedLimit' }
    ReachedLimit:
      type: object
      required: [code, message, nextRequestAt]
      properties:
        code: { type: string, enum: [weekly_limit, monthly_limit] }
        message: { type: string }
        nextRequestAt: { type: string, format: date-time }
    Entitlement:
      type: object
      required: [watchActive]
      properties:
        watchActive: { type: boolean }
        expiresAt:
          { type: string, format: date-time, description: Absent when the user never subscribed. }

    Position:
      type: array
      description: Longitude, then latitude.
      minItems: 2
      maxItems: 2
      items: { type: number, format: double }
      x-go-type: orb.Point
      x-go-type-import: { path: github.com/paulmach/orb }
    Geometry:
      type: object
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [MultiPolygon] }
        coordinates:
          type: array
          items:
            {
              type: array,
              items: { type: array, items: { $ref: '#/components/schemas/Position' } },
            }
          x-go-type: orb.MultiPolygon
          x-go-type-import: { path: github.com/paulmach/orb }
    ParcelID:
      type: string
      description: INSEE code (5), prefix (3), section (2) and number (4), each left-padded with zeros.
      pattern: '^(\d{5}|2[AB]\d{3})\d{3}[0-9A-Z]{2}\d{4}$'
      example: 33063000AB0123
    Parcel:
      type: object
      required:
        [id, inseeCode, prefix, section, number, communeName, departmentName, center, geometry]
      properties:
        id: { $ref: '#/components/schemas/ParcelID' }
        inseeCode: { type: string }
        prefix: { type: string }
        section: { type: string, example: 0A }
        number: { type: string, example: '0123' }
        communeName: { type: string }
        departmentName: { type: string }
        areaM2: { type: integer }
        center: { $ref: '#/components/schemas/Position' }
        geometry: { $ref: '#/components/schemas/Geometry' }
        asOf:
          {
            type: string,
            format: date-time,
            description: Set when the cadastre is down and this is an expired cached copy.,
          }
    ParcelTile:
      type: object
      required: [type, features, fetchedAt]
      properties:
        type: { type: string, enum: [FeatureCollection] }
        features: { type: array, items: { $ref: '#/components/schemas/ParcelFeature' } }
        fetchedAt: { type: string, format: date-time }
    ParcelFeature:
      type: object
      required: [type, id, geometry, properties]
      properties:
        type: { type: string, enum: [Feature] }
        id: { $ref: '#/components/schemas/ParcelID' }
        geometry: { $ref: '#/components/schemas/Geometry' }
        properties: { $ref: '#/components/schemas/ParcelProperties' }
    ParcelProperties:
      type: object
      required: [communeName, departmentName, center]
      properties:
        communeName: { type: string }
        departmentName: { type: string }
        areaM2: { type: integer }
        center: { $ref: '#/components/schemas/Position' }
    Commune:
      type: object
      required: [inseeCode, name, departmentName, postcodes, center]
      properties:
        inseeCode: { type: string }
        name: { type: string }
        departmentName: { type: string }
        postcodes: { type: array, items: { type: string } }
        center: { $ref: '#/components/schemas/Position' }
    SearchResult:
      type: object
      required: [kind, id, title, subtitle, center]
      properties:
        kind: { type: string, enum: [parcel, address, street, commune] }
        id: { type: string }
        title: { type: string }
        subtitle: { type: string }
        center: { $ref: '#/components/schemas/Position' }
        parcel: { $ref: '#/components/schemas/Parcel' }

    PropertyType:
      description: '`Autre` is a sale that lists no premises and is not bare land, most often an off-plan flat.'
      type: string
      enum: [Maison, Appartement, Local, Dépendance, Terrain, Mixte, Autre]
      x-enum-varnames:
        [
          PropertyTypeHouse,
          PropertyTypeApartment,
          PropertyTypeCommercial,
          PropertyTypeOutbuilding,
          PropertyTypeLand,
          PropertyTypeMixed,
          PropertyTypeOther,
        ]
    Sale:
      type: object
      required: [id, date, type, parcelId, isOnParcel, isBulk, unitCount]
      properties:
        id: { type: string, description: A fingerprint that is stable across releases. }
        date: { type: string, format: date }
        priceEur:
          { type: integer, format: int64, description: Absent when the source has no price. }
        builtAreaM2: { type: integer }
        landAreaM2: { type: integer }
        pricePerM2: { type: integer, description: Only for the sale of a single built unit. }
        type: { $ref: '#/components/schemas/PropertyType' }
        parcelId: { type: string }
        distanceM:
          { type: integer, description: Absent for a sale of this parcel that has no coordinates. }
        isOnParcel: { type: boolean }
        isBulk: { type: boolean, description: One price covers several built units. }
        unitCount:
          { type: integer, description: 'Houses, apartments and commercial units in the sale.' }
    SalesPage:
      type: object
      required: [coverage, totalCount, sales, statistics]
      properties:
        coverage:
          description: The dataset excludes Alsace, Moselle, Mayotte and the overseas collectivities.
          type: string
          enum: [covered, not_covered]
        periodStart: { type: string, format: date }
        periodEnd:
          { type: string, format: date, description: The last day that the release covers. }
        totalCount: { type: integer, description: Sales that match `type`. }
        sales: { type: array, items: { $ref: '#/components/schemas/Sale' } }
        statistics:
          type: array
          description: One item for each type that has a sale, whatever `type` is. The largest `pricedCount` comes first.
          items: { $ref: '#/components/schemas/SaleStatistics' }
    SaleStatistics:
      type: object
      required: [type, saleCount, pricedCount, years, points]
      properties:
        type: { $ref: '#/components/schemas/PropertyType' }
        saleCount: { type: integer }
        pricedCount: { type: integer, description: Sales that have a price per m². }
        medianPricePerM2: { type: integer }
        years: { type: array, items: { $ref: '#/components/schemas/YearMedian' } }
        points:
          type: array
          description: At most 120 priced sales, evenly sampled in date order.
          items: { $ref: '#/components/schemas/PricePoint' }
    YearMedian:
      type: object
      required: [year, medianPricePerM2, pricedCount]
      properties:
        year: { type: integer }
        medianPricePerM2: { type: integer }
        pricedCount: { type: integer }
    PricePoint:
      type: object
      required: [date, pricePerM2, priceEur, builtAreaM2]
      properties:
        date: { type: string, format: date }
        pricePerM2: { type: integer }
        priceEur: { type: integer, format: int64 }
        builtAreaM2: { type: integer }

    Buildability:
      type: string
      enum: [buildable, conditional, not_buildable, mixed, unknown]
    Zoning:
      type: object
      required: [document, buildability, zones, isPointOnly, fetchedAt, isStale]
      properties:
        document: { type: string, enum: [local_plan, communal_map, national_rules, none] }
        buildability: { $ref: '#/components/schemas/Buildability' }
        zones:
          {
            type: array,
            description: Largest share first.,
            items: { $ref: '#/components/schemas/Zone' },
          }
        isPointOnly:
          {
            type: boolean,
            description: 'The provider refused the outline, so the zone is that of one interior point.',
          }
        fetchedAt: { type: string, format: date-time }
        isStale:
          { type: boolean, description: The provider is down and this is an expired cached copy. }
    Zone:
      type: object
      required: [code, label, category, buildability]
      properties:
        code: { type: string, example: UM6 }
        label: { type: string, description: The plan's own French wording. May be empty. }
        category:
          {
            type: string,
            enum:
              [
                urban,
                future_urban,
                future_urban_blocked,
                agricultural,
                natural,
                limited,
                open_sector,
                business_sector,
                closed_sector,
                other,
              ],
          }
        buildability: { $ref: '#/components/schemas/Buildability' }
        sharePercent: { type: integer, description: Absent when `isPointOnly`. }
        regulationUrl: { type: string }
    RiskSet:
      type: object
      required: [flood, clay, pollution, fetchedAt, isStale]
      properties:
        flood: { $ref: '#/components/schemas/Risk' }
        clay: { $ref: '#/components/schemas/Risk' }
        pollution: { $ref: '#/components/schemas/Risk' }
        fetchedAt: { type: string, format: date-time }
        isStale: { type: boolean }
    Risk:
      type: object
      required: [level, scope, basis]
      properties:
        level: { type: string, enum: [none, low, medium, high, unknown] }
        scope: { type: string, enum: [parcel, commune] }
        basis:
          type: string
          description: What the level rests on.
          enum:
            - provider_failure
            - not_mapped
            - nothing_recorded
            - clay_exposure_map
            - flood_frequent_scenario
            - flood_medium_scenario
            - flood_rare_scenario
            - flood_plan_prohibition
            - flood_plan_prescription
            - flood_plan_other_zone
            - flood_plan_without_zones
            - flood_outside_mapped_zones
            - flood_commune_without_map
            - pollution_regulated_site
            - pollution_recorded_site
            - pollution_nearby_site

    Office:
      type: object
      required: [id, name, acceptsEmail, postalAddress]
      properties:
        id: { type: string }
        name: { type: string }
        acceptsEmail: { type: boolean }
        postalAddress:
          { type: string, description: 'Envelope lines below the name, separated by line feeds.' }
        phone: { type: string }

    Reason:
      type: string
      enum: [neighbourhood, purchase, access, works, inheritance, dispute, other]
    RequestStatus:
      type: string
      description: Statuses that need the user come first. Drafts exist only on the phone.
      enum: [failed, ready_to_post, submitted, posted, delivered, taken_in_charge, notified]
    SignaturePoint:
      type: object
      description: A position on a pad twice as wide as it is high, from its top left corner.
      required: [x, y]
      properties:
        x: { type: number, format: double, minimum: 0, maximum: 1 }
        y: { type: number, format: double, minimum: 0, maximum: 1 }
    RequestInput:
      type: object
      required: [id, parcelId, reason, reasonText, signature]
      properties:
        id: { type: string, format: uuid }
        parcelId: { $ref: '#/components/schemas/ParcelID' }
        reason: { $ref: '#/components/schemas/Reason' }
        reasonText:
          { type: string, maxLength: 2000, description: 20 to 500 characters once trimmed. }
        signature:
          type: array
          description: Strokes, with 10 to 2,000 points in all.
          maxItems: 2000
          items:
            { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/SignaturePoint' } }
        officeId:
          {
            type: string,
            maxLength: 100,
            description: 'Defaults to the nearest office of the commune.',
          }
        lotNumbers: { type: string, maxLength: 60 }
        confirmDuplicate: { type: boolean }
    Request:
      type: object
      required:
        [
          id,
          parcelId,
          parcel,
          reason,
          reasonText,
          channel,
          status,
          creditSource,
          createdAt,
          updatedAt,
          events,
          allowedStatuses,
          canUndo,
        ]
      properties:
        id: { type: string, format: uuid }
        parcelId: { $ref: '#/components/schemas/ParcelID' }
        parcel: { $ref: '#/components/schemas/Parcel' }
        reason: { $ref: '#/components/schemas/Reason' }
        reasonText: { type: string }
        lotNumbers: { type: string }
        office: { $ref: '#/components/schemas/Office' }
        channel: { type: string, enum: [email, post] }
        status: { $ref: '#/components/schemas/RequestStatus' }
        creditSource: { type: string, enum: [monthly_free, rewarded, purchase] }
        createdAt: { type: string, format: date-time }
        sentAt:
          {
            type: string,
            format: date-time,
            description: When the SMTP relay accepted the email. Absent while it is queued.,
          }
        updatedAt: { type: string, format: date-time }
        events:
          {
            type: array,
            description: Oldest first. An undone step is omitted.,
            items: { $ref: '#/components/schemas/StatusEvent' },
          }
        allowedStatuses:
          {
            type: array,
            description: 'The statuses that the user may set now, the expected next one first.',
            items: { $ref: '#/components/schemas/RequestStatus' },
          }
        canUndo: { type: boolean }
        deadline: { $ref: '#/components/schemas/Deadline' }
    StatusEvent:
      type: object
      required: [to, source, at]
      properties:
        from: { $ref: '#/components/schemas/RequestStatus' }
        to: { $ref: '#/components/schemas/RequestStatus' }
        source: { type: string, enum: [user, email_provider, system] }
        at: { type: string, format: date-time }
    Deadline:
      type: object
      description: Set while the request awaits the office's reply. Dates are in Europe/Paris.
      required: [responseDueOn, appealDueOn, isEstimate, isOverdue]
      properties:
        responseDueOn: { type: string, format: date }
        appealDueOn:
          { type: string, format: date, description: The last day to appeal to the CADA. }
        isEstimate:
          {
            type: boolean,
            description: 'Counted from the sent or posted date, without a delivery report.',
          }
        isOverdue: { type: boolean }

    Purchase:
      type: object
      required: [id, productId, purchasedAt]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, enum: [single_request, watch_monthly] }
        purchasedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    Watch:
      type: object
      required: [id, parcelId, parcel, active, createdAt, lastCheckedAt]
      properties:
        id: { type: string, format: uuid }
        parcelId: { $ref: '#/components/schemas/ParcelID' }
        parcel: { $ref: '#/components/schemas/Parcel' }
        active: { type: boolean, description: False while the subscription has lapsed. }
        createdAt: { type: string, format: date-time }
        lastCheckedAt: { type: string, format: date-time }
    Alert:
      type: object
      required: [id, watchId, parcelId, communeName, kind, summary, createdAt, read]
      properties:
        id: { type: string, format: uuid }
        watchId: { type: string, format: uuid }
        parcelId: { $ref: '#/components/schemas/ParcelID' }
        communeName: { type: string }
        kind: { type: string, enum: [new_sale, zoning_change] }
        summary:
          {
            type: string,
            description: 'The change, without the parcel name or a price. Follows `Accept-Language`.',
          }
        createdAt: { type: string, format: date-time }
        read: { type: boolean }
    PushData:
      type: object
      description: The `data` of a push notification.
      required: [url]
      properties:
        url: { type: string, description: '`lopin://requests/<id>` or `lopin://parcels/<id>`.' }
