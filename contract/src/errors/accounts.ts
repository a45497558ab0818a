export const ACCOUNT_ERRORS = {
  account_deleted: [401, 'The account of this session token was deleted.'],
  email_invalid: [400, 'The email address is invalid.'],
  code_format: [400, 'The code must have six digits.'],
  code_invalid: [400, 'The code is wrong, expired or already used.'],
  code_attempts_exhausted: [400, 'Five wrong attempts ended all codes. Request a new code.'],
  code_delivery_failed: [503, 'The code could not be sent. Retry later.'],
  name_length: [400, 'The name must have 2 to 60 characters.'],
  phone_verification_unavailable: [
    409,
    'Phone verification needs an SMS gateway, and none is set.',
  ],
  passkey_invalid: [400, 'The passkey response is wrong, expired or already used.'],
  passkey_unknown: [400, 'The passkey is not registered with any account.'],
  passkey_limit_reached: [409, 'An account can have at most 10 passkeys.'],
} as const;
