import { multilineTextSchema, singleLineTextSchema } from '@luumo/contract/text';
import { expect, test } from 'vitest';

test.each([
  '  Maïs   jaune ',
  'Maïs\u00a0jaune',
  'Maïs\rjaune',
  'Mai\u0308s jaune',
  '\u200eMaïs jau\u00adne\u0000',
])('cleans the line %j', (input) => {
  expect(singleLineTextSchema.parse(input)).toBe('Maïs jaune');
});

test.each(['\n', '\r\n', '\r', '\u2028'])('keeps %j as one line break', (lineBreak) => {
  expect(multilineTextSchema.parse(`Sec${lineBreak}Trié`)).toBe('Sec\nTrié');
});

test('keeps the joiner inside an emoji', () => {
  expect(singleLineTextSchema.parse('👩\u200d🌾')).toBe('👩\u200d🌾');
});
