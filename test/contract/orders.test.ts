import { suggestOperator } from '@luumo/contract/orders';
import { expect, test } from 'vitest';

test.for([
  ['654 00 00 00', 'mtn'],
  ['+237 671234567', 'mtn'],
  ['683000000', 'mtn'],
  ['640000000', 'orange'],
  ['655000000', 'orange'],
  ['686000000', 'orange'],
  ['00237699000000', 'orange'],
  ['661000000', undefined],
  ['67', undefined],
])('the number %s suggests %s', ([phone, expectedOperator]) => {
  expect(suggestOperator(phone)).toBe(expectedOperator);
});
