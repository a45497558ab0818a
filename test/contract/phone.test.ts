import { phoneSchema } from '@luumo/contract/phone';
import { expect, test } from 'vitest';

test.each([
  '671234567',
  '6 71 23 45 67',
  '671-23-45-67',
  '671.234.567',
  '+237671234567',
  '237671234567',
  '00237 671234567',
  '(+237) 671 234 567',
  '0671234567',
  '+237 0671234567',
  '\u202a+237 6 71 23 45 67\u202c',
])('parses %j to one E.164 value', (input) => {
  expect(phoneSchema.parse(input)).toBe('+237671234567');
});

test.each([
  ['71234567', 'phone_missing_leading_six'],
  ['+237 71 23 45 67', 'phone_missing_leading_six'],
  ['222123456', 'phone_fixed_line'],
  ['+33612345678', 'phone_foreign'],
  ['601234567', 'phone_invalid'],
  ['671234567/691234567', 'phone_invalid'],
  ['', 'required'],
])('rejects %j with %s', (input, code) => {
  expect(phoneSchema.safeParse(input).error?.issues[0]?.message).toBe(code);
});
