import { z } from 'zod';
import { countries } from './countries';
import { languages } from './languages';
import { noteLength, priceCentsRange, searchLength, type Range } from './limits';
import { priceRangeProblem } from './money';
import { problem } from './problems';
import type { TextKey } from './texts';

// Some clients write UUIDs in capitals, and events and caches compare them as text.
export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const timestamp = z.string().meta({ format: 'date-time' });
export const language = z.enum(languages);
export const country = z.enum(countries, problem('fields.country'));

/** The id of something that the person picks from a list. */
export function chosenId(ifMissing: TextKey): z.ZodUUID {
  return z.uuid(problem(ifMissing)).toLowerCase();
}

// PostgreSQL cannot store NUL, and half a surrogate pair or a noncharacter is no character.
const unstorable = /[\0\ud800-\udfff\ufdd0-\ufdef]/u;
const invisible = /[\s\u200b-\u200f\u2060]/g;

/** Text that a person typed: trimmed, otherwise as typed. An emoji counts as one character. */
export function typedText({ min, max }: Range): z.ZodString {
  const required = problem('fields.required');
  return z
    .string(required)
    .trim()
    .refine((value) => min === 0 || value.replace(invisible, '') !== '', required)
    .refine((value) => [...value].length >= min, problem('fields.tooShort', { min }))
    .refine((value) => [...value].length <= max, problem('fields.tooLong', { max }))
    .refine((value) => !unstorable.test(value), problem('fields.unstorable'))
    .meta({ minLength: min, maxLength: max });
}

export function cents(range: Range = priceCentsRange): z.ZodInt {
  const { key, params } = priceRangeProblem(range);
  return z.int(problem(key, params)).min(range.min).max(range.max);
}

export const email = z
  .string(problem('fields.email'))
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email(problem('fields.email')));

export const note = typedText(noteLength).optional();
export const searchQuery = typedText(searchLength).optional();
export const cursor = z.string().max(1000).optional();
export const pageQuery = z.object({ cursor });
export const done = z.object({ ok: z.literal(true) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
