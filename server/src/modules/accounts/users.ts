import type { User } from '@marketplace/contract/accounts';
import { text } from '@marketplace/contract/texts';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { conflict, found, signedOut, type Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import type { Connection } from '../../db/database';
import { sessions, users } from '../../db/schema/accounts';
import { pushDevices } from '../../db/schema/notifications';
import { stores } from '../../db/schema/stores';
import { given, prepared, subquery } from '../../db/statements';

/** Returns the new user's id. */
export async function createUser(
  { db }: Connection,
  details: typeof users.$inferInsert,
): Promise<string> {
  const [user] = await db
    .insert(users)
    .values(details)
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) throw conflict(text('accounts.emailTaken'), 'email');
  return user.id;
}

const pushTokens = subquery<string[]>(sql`
  select coalesce(json_agg(${pushDevices.token}), '[]')
  from ${sessions} join ${pushDevices} on ${pushDevices.sessionId} = ${sessions.id}
  where ${sessions.userId} = ${users.id}`);

const selectUser = prepared((db) =>
  db
    .select({
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      authProvider: users.authProvider,
      language: users.language,
      isAdmin: users.isAdmin,
      walletBalanceCents: users.walletBalanceCents,
      loyaltyPoints: users.loyaltyPoints,
      pushTokens,
      storeId: stores.id,
      createdAt: users.createdAt,
      deletionRequestedAt: users.deletionRequestedAt,
    })
    .from(users)
    .leftJoin(stores, eq(stores.ownerId, users.id))
    .where(eq(users.id, given('id'))),
);

export async function readUser({ db }: Context, id: string): Promise<User> {
  const [user] = await selectUser(db).execute({ id });
  return found(user);
}

/**
 * Locks an account that is not being deleted, until the transaction ends. Whatever starts a deal
 * calls this first, so that a deletion either sees the deal or comes before it and refuses it.
 */
export async function holdAccount(
  { db }: Transaction,
  id: string,
  ifDeleted: () => Refusal = signedOut,
): Promise<typeof users.$inferSelect> {
  const present = and(eq(users.id, id), isNull(users.deletionRequestedAt));
  const [user] = await db.select().from(users).where(present).for('no key update');
  if (!user) throw ifDeleted();
  return user;
}
