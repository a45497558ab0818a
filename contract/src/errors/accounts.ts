export const ACCOUNT_ERRORS = {
  email_invalid: [400, 'The email address is invalid.'],
  code_format: [400, 'The code must have six digits.'],
  code_invalid: [400, 'The code is wrong, expired or already used.'],
  code_attempts_exhausted: [400, 'Five wrong attempts ended all codes. Request a new code.'],
  code_delivery_failed: [503, 'The code could not be sent. Retry later.'],
  name_length: [400, 'The name must have 2 to 60 characters.'],
} as const;
