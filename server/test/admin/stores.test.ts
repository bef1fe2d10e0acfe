import type { Route } from '@marketplace/contract/route';
import { routes } from '@marketplace/contract/routes';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/accounts';
import { offerBody, sendOffer } from '../support/offers';
import { signUp, signUpAdmin, signUpOwner, type Person } from '../support/people';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

const server = await startTestServer();
const admin = await signUpAdmin(server);

async function isInPicker(name: string) {
  const query = { accepts: 'offers', q: name } as const;
  return (await server.visitor.call('listStores', { query })).items.length > 0;
}

async function notices(person: Person) {
  const { items } = await person.call('listNotifications');
  return items.map(({ text }) => text);
}

// test/everyRoute then calls each of them as every kind of outsider.
test('the routes under /admin, and no others, are for admins', () => {
  const misplaced = Object.values<Route>(routes).filter(
    ({ path, access }) => path.startsWith('/admin') !== (access === 'admin'),
  );
  expect(misplaced).toEqual([]);
});

test('verifying puts a store in the picker, tells its owner and is recorded, once', async () => {
  const owner = await signUpOwner(server, { name: 'Newcomer', status: 'pending' });
  const params = { id: owner.storeId };
  expect(await owner.attempt('verifyStore', { params })).toMatchObject({ status: 403 });
  expect(await isInPicker('Newcomer')).toBe(false);

  await Promise.all([1, 2].map(() => admin.call('verifyStore', { params })));
  expect(await isInPicker('Newcomer')).toBe(true);
  expect(await notices(owner)).toEqual(['Newcomer is verified. People can now find it.']);
  const { items } = await admin.call('listAdminActions');
  expect(items.filter(({ recordId }) => recordId === owner.storeId)).toMatchObject([
    { kind: 'verify_store', admin: { email: admin.email }, user: { email: owner.email } },
  ]);
});

test('a store that changed its name since the admin looked is not verified', async () => {
  const owner = await signUpOwner(server, { name: 'Harmless', status: 'pending' });
  await owner.call('editStore', { body: { name: 'Famous Brand' } });
  const request = { params: { id: owner.storeId }, body: { name: 'Harmless' } };
  expect(await admin.attempt('verifyStore', request)).toMatchObject({ status: 409 });
  expect(await owner.call('readOwnStore')).toMatchObject({ status: 'pending' });
});

test("a deleted account's store cannot be brought back", async () => {
  const owner = await signUpOwner(server, { name: 'Gone', status: 'suspended' });
  const deletionRequestedAt = new Date().toISOString();
  await server.db.update(users).set({ deletionRequestedAt }).where(eq(users.id, owner.id));
  const params = { id: owner.storeId };
  expect(await admin.attempt('verifyStore', { params })).toMatchObject({ status: 404 });
  expect(await isInPicker('Gone')).toBe(false);
});

test('a suspended store leaves the picker; its offers can end but not be agreed', async () => {
  const [sender, owner] = [await signUp(server), await signUpOwner(server, { name: 'Shady' })];
  const offer = async () => ({ params: { id: (await sendOffer(sender, owner.storeId)).id } });
  const [kept, withdrawn, declined] = [await offer(), await offer(), await offer()];
  const [countered, accepted] = [await offer(), await offer()];
  await owner.call('counterOffer', { ...countered, body: { priceCents: 4000 } });
  await owner.call('acceptOffer', accepted);
  const sockets = [await openSocket(server, sender), await openSocket(server, owner)];

  const params = { id: owner.storeId };
  await admin.call('suspendStore', { params, body: { note: 'Complaints' } });
  expect(await isInPicker('Shady')).toBe(false);
  expect((await notices(owner))[0]).toBe('Shady is suspended: Complaints');
  for (const socket of sockets) {
    await socket.receives({ type: 'record.changed', kind: 'offer', ...kept.params });
    await socket.receives({ type: 'record.changed', kind: 'offer', ...countered.params });
  }

  const blocked = { status: 409, code: 'offers.storeSuspended' };
  const counter = { ...kept, body: { priceCents: 4000 } };
  expect(await owner.attempt('acceptOffer', kept)).toMatchObject(blocked);
  expect(await owner.attempt('counterOffer', counter)).toMatchObject(blocked);
  expect(await sender.attempt('acceptOffer', countered)).toMatchObject(blocked);
  const body = await offerBody(sender, owner.storeId);
  expect(await sender.attempt('sendOffer', { body })).toMatchObject({ status: 409 });

  expect(await sender.call('withdrawOffer', withdrawn)).toMatchObject({ status: 'withdrawn' });
  expect(await owner.call('declineOffer', declined)).toMatchObject({ status: 'declined' });
  expect(await sender.call('declineOffer', countered)).toMatchObject({ status: 'declined' });
  const settled = await owner.call('settleOffer', { ...accepted, body: { method: 'in_person' } });
  expect(settled.settlement).toMatchObject({ method: 'in_person' });

  await admin.call('verifyStore', { params });
  expect(await owner.call('acceptOffer', kept)).toMatchObject({ status: 'accepted' });
});

test('the stores of a status page by name', async () => {
  const names = Array.from({ length: 23 }, (_, index) => `Queued ${index + 10}`);
  for (const name of names) await signUpOwner(server, { name, status: 'pending' });
  const first = await admin.call('listStoresForReview', { query: { q: 'queued' } });
  const query = { q: 'queued', cursor: first.nextCursor! };
  const second = await admin.call('listStoresForReview', { query });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(names);
  expect(second.nextCursor).toBeNull();
});
