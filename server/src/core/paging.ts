import type { Page } from '@marketplace/contract/fields';
import { largestCount, pageSize } from '@marketplace/contract/limits';
import { text } from '@marketplace/contract/texts';
import { asc, desc, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { subquery } from '../db/statements';
import { invalid } from './refusal';

/** A list reads one row more than it shows, to learn whether another page follows. */
export const rowsPerRead = pageSize + 1;

export function readCursor<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', text('fields.invalid'));
  }
}

/** `positionOf` gives the values that the list is sorted by. */
export function pageOf<Row>(rows: Row[], positionOf: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, pageSize);
  const last = rows.length > pageSize ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}

// PostgreSQL has no year 0.
export const timePosition = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[1-9]/), z.uuid()]);

/** The order and starting point of a list by time. Its position is `[time, id]`. */
export function byTime(
  time: PgColumn,
  id: PgColumn,
  cursor: string | undefined,
  first: 'newest' | 'oldest' = 'newest',
): { after: SQL | undefined; order: SQL[] } {
  const order = [time, id].map(first === 'newest' ? desc : asc);
  if (!cursor) return { after: undefined, order };
  const [lastTime, lastId] = readCursor(cursor, timePosition);
  const beyond = sql.raw(first === 'newest' ? '<' : '>');
  return { after: sql`(${time}, ${id}) ${beyond} (${lastTime}, ${lastId})`, order };
}

const textPosition = z.tuple([z.string().regex(/^[^\0]*$/)]);

/** The starting point of a list by a unique text. Its position is `[text]`. */
export function afterText(column: PgColumn, cursor: string | undefined): SQL | undefined {
  return cursor ? gt(column, readCursor(cursor, textPosition)[0]) : undefined;
}

/** A count for a badge, which stops just past `largestCount`. */
export function cappedCount(table: PgTable, where: SQL | undefined): SQL<number> {
  const rows = sql`select from ${table} where ${where} limit ${sql.raw(`${largestCount + 1}`)}`;
  return subquery(sql`select count(*)::int from (${rows}) as counted`);
}
