export const MONEY_ERRORS = {
  not_enough_credits: [402, 'Not enough credits'],
} as const;
