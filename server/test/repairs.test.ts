import { repairStatuses, type RepairStatus } from '@marketplace/contract/repairFlow';
import type { NewRepair } from '@marketplace/contract/repairs';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { system, type Mover } from '../src/core/flowEngine';
import { Refusal } from '../src/core/refusal';
import { transact } from '../src/core/transaction';
import { stores } from '../src/db/schema/stores';
import { repairEngine } from '../src/modules/repairs/engine';
import { dayIn } from '../src/modules/repairs/localDay';
import { onPostgres } from './support/database';
import { firstCategoryId } from './support/offers';
import { signUp, signUpAdmin, signUpOwner, type Owner } from './support/people';
import { uploadPhoto } from './support/photos';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();
const [requester, store, stranger, admin] = await Promise.all([
  signUp(server),
  signUpOwner(server, { streetAddress: 'Markt 1' }),
  signUpOwner(server),
  signUpAdmin(server),
]);
const details = {
  storeId: store.storeId,
  categoryId: await firstCategoryId(requester, 'repair'),
  imageKeys: [await uploadPhoto(requester)],
  brand: 'Aster',
  model: 'One',
  issue: 'Cracked screen',
  serviceType: 'visit_shop',
} satisfies NewRepair;

const moves = ['quote', 'accept', 'decline', 'cancel', 'start', 'ready', 'complete'] as const;
type Move = (typeof moves)[number];
type Party = 'requester' | 'store';
const quote = { quoteCents: 8900, quoteEtaDays: 2 };

// The product's rules, written apart from the table that the server reads.
const allowed: Record<string, RepairStatus> = {
  'submitted store quote': 'quoted',
  'submitted store decline': 'declined',
  'submitted requester cancel': 'cancelled',
  'quoted requester accept': 'accepted',
  'quoted requester decline': 'declined',
  'quoted requester cancel': 'cancelled',
  'accepted store start': 'in_progress',
  'accepted requester cancel': 'cancelled',
  'in_progress store ready': 'ready',
  'ready store complete': 'completed',
};

function make(person: typeof requester, move: Move, id: string) {
  return person.attempt(`${move}Repair`, { params: { id }, body: move === 'quote' ? quote : {} });
}

const read = (id: string) => requester.call('readRepair', { params: { id } });

async function repairIn(status: RepairStatus, owner: Owner = store): Promise<string> {
  const step = Object.keys(allowed).find((key) => allowed[key] === status);
  if (!step) {
    const body = { ...details, storeId: owner.storeId };
    return (await requester.call('requestRepair', { body })).id;
  }
  const [from, party, move] = step.split(' ') as [RepairStatus, Party, Move];
  const id = await repairIn(from, owner);
  await make(party === 'store' ? owner : requester, move, id);
  return id;
}

describe.each(repairStatuses)('a repair that is %s', (status) => {
  test('takes exactly the moves that each party has there', async () => {
    const untouched = await repairIn(status);
    const before = await read(untouched);
    expect(before.status).toBe(status);

    for (const move of moves) {
      for (const outsider of [stranger, admin]) {
        expect((await make(outsider, move, untouched)).status).toBe(404);
      }
      for (const [party, person] of Object.entries({ requester, store })) {
        const step = `${status} ${party} ${move}`;
        if (allowed[step]) {
          const id = await repairIn(status);
          expect(await make(person, move, id), step).toEqual({ status: 200 });
          const after = await read(id);
          expect(after.status).toBe(allowed[step]);
          expect(after.timeline.at(-1)).toMatchObject({ move, by: party });
        } else {
          const isOthersNow = `${status} ${party === 'store' ? 'requester' : 'store'} ${move}`;
          const isEverMine = Object.keys(allowed).some((key) => key.endsWith(`${party} ${move}`));
          const refusal = allowed[isOthersNow] || !isEverMine ? 403 : 409;
          expect((await make(person, move, untouched)).status, step).toBe(refusal);
        }
      }
    }
    expect(await read(untouched)).toEqual(before);
  });

  const notStarted = ['submitted', 'quoted', 'accepted'];
  test.each<[Mover, string[]]>([
    [system, notStarted],
    [{ as: 'admin', userId: admin.id }, [...notStarted, 'in_progress', 'ready']],
  ])('is cancelled by outsider %# only where that is meant to be', async (mover, statuses) => {
    const id = await repairIn(status);
    const closing = transact(server.context, (tx) =>
      repairEngine.move(tx, id, 'cancel', mover, {}),
    );
    if (!statuses.includes(status)) return expect(closing).rejects.toBeInstanceOf(Refusal);
    await closing;
    expect((await read(id)).timeline.at(-1)).toMatchObject({ move: 'cancel', by: mover.as });
  });
});

test('a quote reaches the requester live, with its price, days and note', async () => {
  const id = await repairIn('submitted');
  const { receives, socket } = await openSocket(server, requester);
  const wrong = { params: { id }, body: { quoteCents: 99, quoteEtaDays: 1.5 } };
  expect(Object.keys((await store.attempt('quoteRepair', wrong)).fields!)).toEqual(
    Object.keys(quote),
  );

  await store.call('quoteRepair', { params: { id }, body: { ...quote, note: 'In stock' } });
  await receives({ type: 'record.changed', kind: 'repair', id });
  await receives({ type: 'notification.new' });
  socket.close();
  expect(await read(id)).toMatchObject({
    ...quote,
    storeNote: 'In stock',
    storeStreetAddress: 'Markt 1',
  });
});

test('only its two parties see a repair and its photos', async () => {
  const params = { id: await repairIn('submitted'), key: details.imageKeys[0] };
  for (const [person, status] of [
    [store, 200],
    [stranger, 404],
    [admin, 404],
  ] as const) {
    expect((await person.attempt('readRepair', { params })).status).toBe(status);
    expect((await person.attempt('readPhoto', { params })).status).toBe(status);
    const { items } = await person.call('listRepairs', { query: { role: 'store' } });
    expect(items[0]?.id).toBe(status === 200 ? params.id : undefined);
  }
});

test('both parties reach one chat about a repair, and nobody else', async () => {
  const body = { contextType: 'repair', contextId: await repairIn('submitted') } as const;
  const chat = await requester.call('openConversation', { body });
  expect(await store.call('openConversation', { body })).toMatchObject({
    id: chat.id,
    subject: 'Aster One',
  });
  expect((await stranger.attempt('openConversation', { body })).status).toBe(404);
});

test('lists page without a gap or a repeat, and the store counts as recent', async () => {
  const [person, owner] = await Promise.all([signUp(server), signUpOwner(server)]);
  const body = { ...details, storeId: owner.storeId, imageKeys: [await uploadPhoto(person)] };
  const ids = [];
  while (ids.length < 21) ids.push((await person.call('requestRepair', { body })).id);

  const first = await person.call('listRepairs');
  const second = await person.call('listRepairs', { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  const recent = await person.call('listRecentStores', { query: { accepts: 'repairs' } });
  expect(recent.items).toMatchObject([{ id: owner.storeId }]);
});

test('a suspended store strikes no new deal, but finishes its work', async () => {
  const owner = await signUpOwner(server);
  const submitted = await repairIn('submitted', owner);
  const quoted = await repairIn('quoted', owner);
  const started = await repairIn('in_progress', owner);
  await server.db.update(stores).set({ status: 'suspended' }).where(eq(stores.id, owner.storeId));

  const blocked = { status: 409, code: 'repairs.storeSuspended' };
  expect(await make(owner, 'quote', submitted)).toMatchObject(blocked);
  expect(await make(requester, 'accept', quoted)).toMatchObject(blocked);
  expect((await make(requester, 'decline', quoted)).status).toBe(200);
  expect((await make(owner, 'ready', started)).status).toBe(200);
  const body = { ...details, storeId: owner.storeId };
  expect((await requester.attempt('requestRepair', { body })).code).toBe(
    'stores.notTaking.repairs',
  );
});

test('a pickup needs an own address and a day to come, and keeps its copy', async () => {
  const where = { name: 'Mila', line1: 'Dam 1', postalCode: '1012 AB', city: 'Amsterdam' };
  const body = { ...where, country: 'NL' } as const;
  const [own, others] = await Promise.all(
    [requester, stranger].map((person) => person.call('addAddress', { body })),
  );
  const pickup = { ...details, serviceType: 'pickup' } as const;
  const good = { ...pickup, pickupAddressId: own!.id, preferredDate: '2999-03-09' };
  const problems = async (sent: object) =>
    (await requester.attempt('requestRepair', { body: sent })).fields;

  expect(await problems({ ...pickup, brand: undefined })).toEqual({
    brand: 'Fill this in.',
    pickupAddressId: 'Address required',
    preferredDate: 'Choose a day for the pickup.',
  });
  expect(await problems({ ...good, pickupAddressId: others!.id })).toHaveProperty(
    'pickupAddressId',
  );
  for (const preferredDate of [dayIn('NL', new Date()), '2999-02-30', '2999-03-09T00:00:00Z']) {
    expect(await problems({ ...good, preferredDate })).toHaveProperty('preferredDate');
  }

  const { id } = await requester.call('requestRepair', { body: good });
  await requester.call('removeAddress', { params: { id: own!.id } });
  expect(await read(id)).toMatchObject({ pickupAddress: where, preferredDate: '2999-03-09' });
});

test('at 00:15 in Amsterdam it is that day there, and still the day before in Lisbon', () => {
  const moment = new Date('2027-03-09T00:15:00+01:00');
  expect([dayIn('NL', moment), dayIn('PT', moment)]).toEqual(['2027-03-09', '2027-03-08']);
});

test.runIf(onPostgres)('starting and cancelling at once has one winner', async () => {
  for (let round = 0; round < 30; round++) {
    const id = await repairIn('accepted');
    const answers = await Promise.all([make(store, 'start', id), make(requester, 'cancel', id)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});
