import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, momentOfInsert } from '../columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    route: text().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    recordId: text(),
    result: json(),
    createdAt: momentOfInsert(),
  },
  (row) => [primaryKey({ columns: [row.userId, row.route, row.key] }), index().on(row.createdAt)],
);

/** Counters for the rate limits that every server process must share. */
export const attempts = pgTable('attempts', {
  bucketHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});
