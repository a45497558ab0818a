// A route that is open more widely than to active users must be added here deliberately.

export const VISITOR_ROUTES = [
  'GET /app-config',
  'GET /banners',
  'GET /categories',
  'GET /health',
  'GET /l/{id}',
  'GET /listings',
  'GET /listings/{id}',
  'GET /listings/{id}/network',
  'GET /media/{storageKey}/{variant}',
  'GET /openapi.json',
  'GET /payment-operators',
  'GET /price-guide',
  'GET /products/match',
  'GET /products/suggestions',
  'GET /sellers/{id}',
  'GET /sellers/{id}/listings',
  'GET /sellers/{id}/ratings',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
  'POST /payment-callbacks/{id}/{secret}',
  'PUT /payment-callbacks/{id}/{secret}',
];

export const SUSPENDED_USER_WRITES = [
  'DELETE /auth/other-sessions',
  'DELETE /auth/session',
  'DELETE /listings/{id}',
  'DELETE /me',
  'DELETE /me/blocks/{id}',
  'DELETE /me/favourites/{id}',
  'DELETE /me/passkeys/{id}',
  'DELETE /me/phone',
  'DELETE /saved-searches/{id}',
  'PATCH /me',
  'POST /banners/{id}/cancellation',
  'POST /conversations/{id}/read',
  'POST /me/passkeys',
  'POST /me/passkeys/options',
  'POST /notices/read',
  'PUT /conversations/{id}/block',
  'PUT /me/push-token',
];

/** Routes whose response holds only public data, whatever the id. */
export const PUBLIC_RESOURCE_ROUTES = [
  'GET /listings/{id}/network',
  'GET /partners/{id}',
  'GET /sellers/{id}',
  'GET /sellers/{id}/listings',
  'GET /sellers/{id}/ratings',
];

/** Routes that look an id up among the caller's own entries, and succeed without one. */
export const CALLER_SCOPED_ROUTES = [
  'DELETE /me/blocks/{id}',
  'DELETE /me/favourites/{id}',
  'DELETE /me/passkeys/{id}',
  'DELETE /saved-searches/{id}',
  'GET /conversations/{id}/rating',
  'GET /me/favourites/{id}',
];
