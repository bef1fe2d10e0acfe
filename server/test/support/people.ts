import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { transact } from '../../src/core/transaction';
import { users } from '../../src/db/schema/accounts';
import { stores } from '../../src/db/schema/stores';
import { postToWallets } from '../../src/modules/wallet/ledger';
import { namingOf } from '../../src/modules/stores/stores';
import { apiClient } from './client';
import type { TestServer } from './server';

export const password = 'correct horse';

export async function signUp(server: TestServer, displayName = 'Test Person') {
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await server.visitor.call('signUp', {
    body: { email, password, displayName },
  });
  return { ...apiClient(server.url, token), id: user.id, email, token };
}
export type Person = Awaited<ReturnType<typeof signUp>>;

export async function signUpAdmin(server: TestServer) {
  const admin = await signUp(server, 'Test Admin');
  await server.db.update(users).set({ isAdmin: true }).where(eq(users.id, admin.id));
  return admin;
}

/** The owner of a verified store that takes offers and repairs, unless the details say otherwise. */
export async function signUpOwner(
  server: TestServer,
  details: Partial<typeof stores.$inferInsert> = {},
) {
  const owner = await signUp(server, 'Test Owner');
  const store = { name: `Store ${randomUUID()}`, city: 'Bonn', ...details };
  const [row] = await server.db
    .insert(stores)
    .values({
      ownerId: owner.id,
      description: '',
      country: 'DE',
      status: 'verified',
      acceptsOffers: true,
      acceptsRepairs: true,
      ...store,
      ...namingOf(store),
    })
    .returning();
  return { ...owner, storeId: row!.id };
}
export type Owner = Awaited<ReturnType<typeof signUpOwner>>;

export function fundWallet(server: TestServer, person: Person, amountCents: number) {
  return transact(server.context, (tx) =>
    postToWallets(tx, [
      { userId: person.id, amountCents, reason: 'adjustment', refId: randomUUID() },
    ]),
  );
}
