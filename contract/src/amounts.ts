import { z } from 'zod';

import type { Language } from './common';
import type { ErrorCode } from './errors';
import { cleanSingleLineText } from './text';

const MAX_PRICE_XAF = 100_000_000;
const MAX_QUANTITY = 1_000_000;
const MAX_UNIT_WEIGHT_KG = 100_000;

const CURRENCY = /(?:(?:francs?|frs?|f)\.? ?(?:c\.?f\.?a)?|cfa|xaf)\.?/.source;
const CURRENCY_PATTERN = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'gi');
const INTEGER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*)$/;
const DECIMAL_PATTERN = /^[\d .,]*[.,]\d+$/;
const WEIGHT_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?: \d{3})+)(?:[.,]\d{1,2})?$/;

function rejectInput(context: z.RefinementCtx, code: ErrorCode): never {
  context.addIssue(code);
  return z.NEVER;
}

/** Parses a whole number with optional thousands separators: `15000`, `15 000`, `15.000`. */
function parseInteger(input: string | number, context: z.RefinementCtx): number {
  if (typeof input === 'number') return input;
  const text = cleanSingleLineText(input);
  if (text === '') return rejectInput(context, 'required');
  if (INTEGER_PATTERN.test(text)) return Number(text.replace(/\D/g, ''));
  return rejectInput(context, DECIMAL_PATTERN.test(text) ? 'number_not_whole' : 'number_invalid');
}

function parsePrice(input: string | number, context: z.RefinementCtx): number {
  const amount =
    typeof input === 'string' ? cleanSingleLineText(input).replace(CURRENCY_PATTERN, '') : input;
  return parseInteger(amount, context);
}

/** Parses kilograms with up to two decimals. `1,500` could be 1.5 or 1500, so it is rejected. */
function parseWeight(input: string | number, context: z.RefinementCtx): number {
  if (typeof input === 'number') return input;
  const text = cleanSingleLineText(input)
    .replace(/ ?(?:kgs?|kilos?)\.?$/i, '')
    .replace(/^[.,]/, '0.');
  if (WEIGHT_PATTERN.test(text)) return Number(text.replace(/ /g, '').replace(',', '.'));
  return rejectInput(context, /^\d+[.,]\d{3}$/.test(text) ? 'weight_ambiguous' : 'number_invalid');
}

const numericInputSchema = z.union([z.number(), z.string().max(40, 'number_invalid')], 'required');

/** A price filter, which unlike a price may be 0. */
export const priceBoundSchema = numericInputSchema
  .transform(parsePrice)
  .pipe(
    z
      .number()
      .min(0, 'price_out_of_range')
      .max(MAX_PRICE_XAF, 'price_out_of_range')
      .int('number_not_whole'),
  );

export const priceSchema = priceBoundSchema.refine((price) => price > 0, 'price_out_of_range');

export const quantitySchema = numericInputSchema
  .transform(parseInteger)
  .pipe(
    z
      .number()
      .min(1, 'quantity_out_of_range')
      .max(MAX_QUANTITY, 'quantity_out_of_range')
      .int('number_not_whole'),
  );

export const unitWeightSchema = numericInputSchema
  .transform(parseWeight)
  .pipe(z.number().min(0.01, 'weight_out_of_range').max(MAX_UNIT_WEIGHT_KG, 'weight_out_of_range'));

/** Makes a numeric field optional: `null` and blank text both parse to `null`. */
export function allowBlank(
  schema: z.ZodType<number, string | number>,
): z.ZodType<number | null, string | number | null> {
  return numericInputSchema
    .nullable()
    .transform((input) => (typeof input === 'string' && input.trim() === '' ? null : input))
    .pipe(schema.nullable());
}

const THOUSANDS_SEPARATORS = { fr: '\u00a0', en: ',' };

export function formatInteger(value: number, language: Language): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, THOUSANDS_SEPARATORS[language]);
}

export function formatXaf(amountXaf: number, language: Language): string {
  return `${formatInteger(amountXaf, language)}\u00a0FCFA`;
}
