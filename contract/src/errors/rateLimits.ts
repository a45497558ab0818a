export const RATE_LIMIT_ERRORS = {
  limit_codes_per_hour: [429, 'Limit reached: 5 codes an hour per address or number.'],
  limit_codes_per_day: [429, 'Limit reached: 10 codes a day per address or number.'],
  limit_codes_per_ip: [429, 'Limit reached: 600 codes an hour per IP address.'],
  limit_sms_budget: [429, 'Limit reached: the daily SMS budget of the service.'],
  limit_uploads: [429, 'Limit reached: 500 uploads a day per account.'],
  limit_listings: [429, 'Limit reached: 50 new listings a day per account.'],
  limit_messages: [429, 'Limit reached: 60 messages a minute per account.'],
  limit_reports: [429, 'Limit reached: 20 reports a day per account.'],
  limit_contacts: [429, 'Limit reached: 100 phone numbers revealed a day per account.'],
  limit_prompts_per_account: [429, 'Limit reached: 10 payment prompts an hour per account.'],
  limit_prompts_per_payer: [429, 'Limit reached: 10 payment prompts an hour per payer number.'],
  limit_payer_numbers: [429, 'Limit reached: 3 different payer numbers a day per account.'],
} as const;
