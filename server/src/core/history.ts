import type { TimelineEntry } from '@marketplace/contract/flow';
import { asc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { history } from '../db/schema/history';
import { given, isoText, jsonRows, prepared, subquery } from '../db/statements';
import type { Transaction } from './transaction';

const insertEntry = prepared((db) =>
  db.insert(history).values({
    recordId: given('recordId'),
    move: given('move'),
    by: given('by'),
    moverId: given('moverId'),
    priceCents: given('priceCents'),
    note: given('note'),
  }),
);

export async function addToHistory(
  { db }: Transaction,
  entry: Omit<typeof history.$inferSelect, 'sequence' | 'createdAt'>,
): Promise<void> {
  await insertEntry(db).execute(entry);
}

/** A record's timeline as a column, so that a detail is one query. */
export function timelineOf<Move extends string, Role extends string>(
  recordId: PgColumn,
): SQL<TimelineEntry<Move, Role>[]> {
  const { move, by, priceCents, note } = history;
  const entries = jsonRows<TimelineEntry<Move, Role>>(
    { move, by, priceCents, note, createdAt: isoText(history.createdAt) },
    [asc(history.sequence)],
  );
  return subquery(sql`select ${entries} from ${history} where ${history.recordId} = ${recordId}`);
}
