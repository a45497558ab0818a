import { formatXaf, priceSchema, unitWeightSchema } from '@luumo/contract/amounts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  '15000',
  '15 000',
  '15\u00a0000',
  '15\u202f000',
  '15.000',
  '\u200e15 000 FCFA\u200e',
  '15,000',
  ' 15 000 FCFA ',
  '15000f',
  '15 000 F CFA',
  '15000 frs',
  'Frs 15000',
  '15.000 F.C.F.A.',
  'XAF 15,000',
  15000,
])('parses the price %j as 15000', (input) => {
  expect(priceSchema.parse(input)).toBe(15000);
});

test.each([
  ['15,5', 'number_not_whole'],
  ['15.50', 'number_not_whole'],
  ['1.500,000', 'number_not_whole'],
  [15.5, 'number_not_whole'],
  ['15 00', 'number_invalid'],
  ['quinze', 'number_invalid'],
  ['', 'required'],
  ['0', 'price_out_of_range'],
  ['100 000 001', 'price_out_of_range'],
])('rejects the price %j with %s', (input, code) => {
  expect(priceSchema.safeParse(input).error?.issues[0]?.message).toBe(code);
});

test('parses every formatted price back to its value', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.constantFrom('fr', 'en'),
      (price, language) => {
        expect(priceSchema.parse(formatXaf(price, language))).toBe(price);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  ['2,5 kg', 2.5],
  [',5', 0.5],
  ['50Kg.', 50],
  ['1 500', 1500],
])('parses the weight %j as %d', (input, expected) => {
  expect(unitWeightSchema.parse(input)).toBe(expected);
});

test('rejects a weight whose space does not separate thousands', () => {
  expect(unitWeightSchema.safeParse('2 5').error?.issues[0]?.message).toBe('number_invalid');
});

test('rejects a weight whose separator is ambiguous', () => {
  expect(unitWeightSchema.safeParse('1,500').error?.issues[0]?.message).toBe('weight_ambiguous');
});
