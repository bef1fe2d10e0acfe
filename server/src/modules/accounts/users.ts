import type { User } from '@marketplace/contract/accounts';
import { text } from '@marketplace/contract/texts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { conflict, found } from '../../core/refusal';
import type { Connection } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';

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
      storeId: stores.id,
      createdAt: users.createdAt,
    })
    .from(users)
    .leftJoin(stores, eq(stores.ownerId, users.id))
    .where(eq(users.id, given('id'))),
);

export async function readUser({ db }: Context, id: string): Promise<User> {
  const [user] = await selectUser(db).execute({ id });
  return found(user);
}
