import { authProviders } from '@marketplace/contract/accounts';
import { languages } from '@marketplace/contract/languages';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, moment, momentOfInsert, primaryId } from '../columns';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    authProvider: text({ enum: authProviders }).notNull(),
    passwordHash: text(),
    language: text({ enum: languages }).notNull(),
    isAdmin: boolean().notNull().default(false),
    walletBalanceCents: centsColumn().notNull().default(0),
    loyaltyPoints: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: momentOfInsert(),
    deletionRequestedAt: moment(),
  },
  (user) => [check('wallet_never_negative', sql`${user.walletBalanceCents} >= 0`)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique(),
    createdAt: momentOfInsert(),
    expiresAt: moment().notNull(),
  },
  (session) => [index().on(session.userId)],
);
