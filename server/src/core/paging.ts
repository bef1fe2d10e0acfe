import type { Page } from '@marketplace/contract/fields';
import { largestCount, pageSize } from '@marketplace/contract/limits';
import { text } from '@marketplace/contract/texts';
import { asc, desc, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Queries } from '../db/database';
import { given, preparedByShape, subquery, type Preparable } from '../db/statements';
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

export function mapPage<Row, Item>(page: Page<Row>, itemOf: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(itemOf), nextCursor: page.nextCursor };
}

// PostgreSQL has no year 0.
export const timePosition = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[1-9]/), z.uuid()]);

/** What a list's query is built from. */
export interface Reading<Filter> {
  db: Queries;
  /** The choices that change the statement's text. They must be few; ids and words are `given`. */
  filter: Filter;
  /** True of the rows that come after the cursor. */
  after: SQL | undefined;
  order: SQL[];
}

interface Unsorted<Row> {
  orderBy: (...order: SQL[]) => { limit: (count: number) => Preparable<Row> };
}

type PageReader<Row, Filter> = (
  db: Queries,
  cursor: string | undefined,
  values: Record<string, unknown>,
  filter: Filter,
) => Promise<Page<Row>>;

/** The pages of a list that is sorted by a time and an id, newest first unless told otherwise. */
export function pagesByTime<Key extends string, Row extends Record<Key, unknown>, Filter = void>(
  table: Record<NoInfer<Key>, PgColumn>,
  [time, id]: [Key, Key],
  rows: (reading: Reading<Filter>) => Unsorted<Row>,
  oldestFirst: (filter: Filter) => boolean = () => false,
): PageReader<Row, Filter> {
  const selectPage = preparedByShape((db, [filter, continued]: [Filter, boolean]) => {
    const [direction, beyond] = oldestFirst(filter) ? [asc, sql`>`] : [desc, sql`<`];
    const order = [direction(table[time]), direction(table[id])];
    const after = continued
      ? sql`(${table[time]}, ${table[id]}) ${beyond} (${given('lastTime')}, ${given('lastId')})`
      : undefined;
    return rows({ db, filter, after, order })
      .orderBy(...order)
      .limit(rowsPerRead);
  });

  return async (db, cursor, values, filter) => {
    const [lastTime, lastId] = cursor ? readCursor(cursor, timePosition) : [];
    const statement = selectPage(db, [filter, Boolean(cursor)]);
    const found = await statement.execute({ ...values, lastTime, lastId });
    return pageOf(found, (row) => [row[time], row[id]]);
  };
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
