import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in the format of `Date.toISOString()`, so that `<` and `>` compare correctly. */
export type Timestamp = string;
export const timestampSchema = z.string().describe('ISO 8601 instant in UTC');

export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Localized<Value> = Record<Language, Value>;

/** Maps a device locale or an Accept-Language header to one of the two languages. */
export function getLocaleLanguage(locale: string | undefined): Language {
  return locale?.toLowerCase().startsWith('en') ? 'en' : 'fr';
}

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({ cursor: z.string().max(400).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Response of a write that has no resource to return. */
export const okSchema = z.object({ ok: z.boolean() });
