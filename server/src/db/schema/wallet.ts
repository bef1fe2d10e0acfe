import { walletReasons } from '@marketplace/contract/wallet';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, foreignId, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';

export const walletTransactions = pgTable(
  'wallet_transactions',
  {
    id: primaryId(),
    userId: foreignId(users.id),
    amountCents: centsColumn().notNull(),
    reason: text({ enum: walletReasons }).notNull(),
    refId: uuid().notNull(),
    note: text(),
    createdAt: momentOfInsert(),
  },
  (row) => [
    index().on(row.userId, row.createdAt, row.id),
    // Nothing is paid or refunded twice.
    unique().on(row.refId, row.reason, row.userId),
  ],
);
