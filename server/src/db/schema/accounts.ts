import { authProviders } from '@marketplace/contract/accounts';
import { clientKinds } from '@marketplace/contract/clients';
import { languages } from '@marketplace/contract/languages';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, pgTable, text } from 'drizzle-orm/pg-core';
import { centsColumn, foreignId, moment, momentOfInsert, primaryId } from '../columns';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    authProvider: text({ enum: authProviders }).notNull(),
    passwordHash: text(),
    /** A hash of the outside provider and its own id for this person. */
    externalId: text().unique(),
    language: text({ enum: languages }).notNull(),
    isAdmin: boolean().notNull().default(false),
    walletBalanceCents: centsColumn().notNull().default(0),
    loyaltyPoints: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: momentOfInsert(),
    deletionRequestedAt: moment(),
    erasedAt: moment(),
  },
  (user) => [
    check('wallet_never_negative', sql`${user.walletBalanceCents} >= 0`),
    index('users_to_erase')
      .on(user.deletionRequestedAt)
      .where(sql`${user.deletionRequestedAt} is not null and ${user.erasedAt} is null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: foreignId(users.id),
    tokenHash: text().notNull().unique(),
    createdAt: momentOfInsert(),
    expiresAt: moment().notNull(),
  },
  (session) => [index().on(session.userId)],
);

export const resetLinks = pgTable(
  'reset_links',
  {
    tokenHash: text().primaryKey(),
    userId: foreignId(users.id),
    expiresAt: moment().notNull(),
  },
  (link) => [index().on(link.userId)],
);

/** Outside sign-ins that are under way. They are here so that any server process can finish one. */
export const externalSignIns = pgTable('external_sign_ins', {
  state: text().primaryKey(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  /** Of the secret that only the device which began the sign-in holds. */
  deviceSecretHash: text().notNull().unique(),
  client: text({ enum: clientKinds }).notNull(),
  expiresAt: moment().notNull(),
});
