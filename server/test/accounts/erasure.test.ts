import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { erasureAfterDays } from '@marketplace/contract/erasure';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/accounts';
import { photos } from '../../src/db/schema/media';
import { secondsFromNow } from '../../src/db/statements';
import { eraseDeletedAccounts } from '../../src/modules/erasure/erase';
import { offerBody } from '../support/offers';
import { signUp, signUpOwner, type Person } from '../support/people';
import { startTestServer } from '../support/server';
import { tablesHolding } from '../support/traces';
import { dealInEverything } from './dealings';

const server = await startTestServer();
const inGerman = { headers: { 'accept-language': 'de' } };

async function deleteDaysAgo(person: Person, days: number) {
  await person.call('deleteAccount');
  const deletionRequestedAt = secondsFromNow(-days * 86_400);
  await server.db.update(users).set({ deletionRequestedAt }).where(eq(users.id, person.id));
  await eraseDeletedAccounts.run(server.context);
}

async function filesOf(keys: string[]) {
  const files = await readdir(join(server.dataDir, 'photos'), { recursive: true });
  return files.filter((file) => keys.some((key) => file.includes(key)));
}

/** Erases the person, and searches every table and the photo store for them. */
async function expectNoTrace(person: Person, word: string) {
  const keys = (await server.db.select().from(photos).where(eq(photos.ownerId, person.id))).map(
    ({ key }) => key,
  );
  expect(await tablesHolding(server, [word])).toContain(`public.idempotency_keys: ${word}`);
  expect(await filesOf(keys)).not.toEqual([]);

  await deleteDaysAgo(person, erasureAfterDays);
  expect(await tablesHolding(server, [word, person.email])).toEqual([]);
  // The job that removes the files names them by their random keys.
  expect((await tablesHolding(server, keys)).filter((find) => !find.startsWith('pgboss.'))).toEqual(
    [],
  );
  await expect.poll(() => filesOf(keys), { timeout: 20_000 }).toEqual([]);

  const ledger = sql`(select coalesce(sum(amount_cents), 0) from wallet_transactions where user_id = users.id)`;
  expect(await server.db.$count(users, sql`${users.walletBalanceCents} <> ${ledger}`)).toBe(0);
}

test('nothing of a customer is left, and the store keeps its side', async () => {
  const { customer, owner, offer, repair, order, chat } = await dealInEverything(server, {
    customer: 'Zwaantje',
    owner: 'Quirijn',
  });
  await expectNoTrace(customer, 'Zwaantje');

  expect(await owner.call('readOffer', offer)).toMatchObject({
    senderName: 'Deleted account',
    title: 'Removed',
    counterPriceCents: 4000,
    storeNote: 'Quirijn',
  });
  expect(await owner.call('readRepair', { ...repair, ...inGerman })).toMatchObject({
    requesterName: 'Gelöschtes Konto',
    quoteCents: 900,
  });
  expect(await owner.call('readOrder', order)).toMatchObject({
    status: 'delivered',
    totalCents: 2500,
    buyerName: 'Deleted account',
    trackingNumber: null,
    addressSnapshot: { name: 'Deleted account', postalCode: '', country: 'DE' },
  });
  expect((await owner.call('listMessages', chat)).items).toMatchObject([{ text: 'Quirijn' }]);
  expect(JSON.stringify(await owner.call('listNotifications', inGerman))).toContain('Entfernt');
});

test('nothing of an owner or their store is left, and the customer keeps their side', async () => {
  const { customer, owner, offer, order, chat } = await dealInEverything(server, {
    customer: 'Xanthippe',
    owner: 'Wenceslas',
  });
  await expectNoTrace(owner, 'Wenceslas');

  const kept = await customer.call('readOffer', offer);
  expect(kept).toMatchObject({
    title: 'Xanthippe',
    counterPriceCents: 4000,
    store: { name: 'Closed store' },
  });
  expect((await customer.request('readPhoto', { params: { key: kept.imageKeys[0] } })).status).toBe(
    200,
  );
  expect(await customer.call('readOrder', order)).toMatchObject({
    totalCents: 2500,
    store: { name: 'Closed store' },
    lines: [{ titleSnapshot: 'Blue phone' }],
  });
  expect((await customer.request('readReceipt', order)).status).toBe(200);
  expect((await customer.call('listMessages', chat)).items).toMatchObject([{ text: 'Xanthippe' }]);
});

test('erasure waits for its day', async () => {
  await deleteDaysAgo(await signUp(server, 'Yevgenia'), erasureAfterDays - 1);
  expect(await tablesHolding(server, ['Yevgenia'])).toEqual(['public.users: Yevgenia']);
});

test('a request whose stored answer was erased is not done twice, and others still repeat', async () => {
  const [sender, leaving, staying] = [
    await signUp(server),
    await signUpOwner(server),
    await signUpOwner(server),
  ];
  const requests = [];
  for (const { storeId } of [leaving, staying]) {
    const request = {
      body: await offerBody(sender, storeId),
      headers: { 'idempotency-key': storeId },
    };
    requests.push({ request, first: await sender.call('sendOffer', request) });
  }
  await deleteDaysAgo(leaving, erasureAfterDays);

  expect(await sender.attempt('sendOffer', requests[0]!.request)).toMatchObject({
    status: 409,
    recordId: requests[0]!.first.id,
  });
  expect(await sender.call('sendOffer', requests[1]!.request)).toEqual(requests[1]!.first);
});
