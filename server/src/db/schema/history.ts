import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, momentOfInsert } from '../columns';

/** Every move of every flow. */
export const history = pgTable(
  'history',
  {
    recordId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    move: text().notNull(),
    by: text().notNull(),
    /** Null for the system. */
    moverId: uuid(),
    priceCents: centsColumn(),
    note: text(),
    createdAt: momentOfInsert(),
  },
  (entry) => [primaryKey({ columns: [entry.recordId, entry.sequence] })],
);
