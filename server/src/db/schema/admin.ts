import { adminActionKinds, type Update } from '@marketplace/contract/admin';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, foreignId, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';

export const adminActions = pgTable(
  'admin_actions',
  {
    id: primaryId(),
    kind: text({ enum: adminActionKinds }).notNull(),
    adminId: foreignId(users.id),
    /** The person concerned. The note is the only column that can hold their details. */
    userId: uuid().references(() => users.id),
    recordId: uuid(),
    amountCents: centsColumn(),
    note: text(),
    createdAt: momentOfInsert(),
  },
  (action) => [index().on(action.createdAt, action.id), index().on(action.userId)],
);

/** An update that has not reached everybody yet. Its place is kept, so nobody is told twice. */
export const updateDeliveries = pgTable('update_deliveries', {
  actionId: uuid()
    .primaryKey()
    .references(() => adminActions.id),
  wording: jsonb().$type<Update>().notNull(),
  lastUserId: uuid(),
});
