import { z } from 'zod';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Control characters, unpaired surrogates, soft hyphens, zero-width spaces and bidirectional marks.
const UNPRINTABLE_PATTERN =
  /(?![\n\t])[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;

function cleanMultilineText(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(UNPRINTABLE_PATTERN, '')
    .normalize('NFC')
    .trim();
}

export function cleanSingleLineText(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, ' ');
}

/** Reduces text to lowercase words without accents, ligatures or punctuation, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Base of every free-text input: PostgreSQL rejects the NUL characters that this removes. */
export const singleLineTextSchema = z.string('required').overwrite(cleanSingleLineText);
export const multilineTextSchema = z.string('required').overwrite(cleanMultilineText);
