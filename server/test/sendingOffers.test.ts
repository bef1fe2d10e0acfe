import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { firstCategoryId, offerBody, sendOffer } from './support/offers';
import { signUp, signUpAdmin, signUpOwner } from './support/people';
import { uploadPhoto } from './support/photos';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();
const sender = await signUp(server);
const store = await signUpOwner(server);
const body = await offerBody(sender, store.storeId);

describe('a new offer', () => {
  test.each([
    ['imageKeys', []],
    ['imageKeys', Array.from({ length: 9 }, () => randomUUID())],
    ['imageKeys', [...body.imageKeys, ...body.imageKeys]],
    ['title', '   '],
    ['title', 'ab'],
    ['title', 'x'.repeat(81)],
    ['title', 'nul\0byte'],
    ['description', 'x'.repeat(2001)],
    ['askingPriceCents', 99],
    ['askingPriceCents', 100_000_001],
    ['condition', 'mint'],
    ['categoryId', randomUUID()],
    ['storeId', randomUUID()],
  ])('with a bad %s is refused at that field (%#)', async (field, value) => {
    const refusal = await sender.attempt('sendOffer', { body: { ...body, [field]: value } });
    expect(refusal.status).toBe(422);
    expect(Object.keys(refusal.fields!)).toEqual([field]);
  });

  test('is refused in the language that is asked for', async () => {
    const refusal = await sender.attempt('sendOffer', {
      body: { ...body, askingPriceCents: 99 },
      headers: { 'accept-language': 'pl, en;q=0.5, de-AT;q=0.8' },
    });
    expect(refusal.fields).toEqual({
      askingPriceCents: 'Geben Sie einen Betrag von 1,00\u00a0€ bis 1.000.000,00\u00a0€ ein.',
    });
  });

  test.each([`📱 <b>Bob's</b> 100% {{title}}`, '📱'.repeat(80)])(
    'keeps the title %s as typed',
    async (title) => {
      expect(await sendOffer(sender, store.storeId, { title })).toMatchObject({ title });
    },
  );

  test('needs a category for offers, and a store that is not your own', async () => {
    const categoryId = await firstCategoryId(sender, 'product');
    expect(await sender.attempt('sendOffer', { body: { ...body, categoryId } })).toMatchObject({
      status: 422,
    });
    const own = await store.attempt('sendOffer', { body: await offerBody(store, store.storeId) });
    expect(own).toMatchObject({ status: 422, code: 'stores.ownStore' });
  });

  test.each([{ status: 'pending' }, { status: 'suspended' }, { acceptsOffers: false }] as const)(
    'does not reach a store with %o',
    async (details) => {
      const { storeId } = await signUpOwner(server, details);
      const refusal = await sender.attempt('sendOffer', { body: { ...body, storeId } });
      expect(refusal).toMatchObject({ status: 409, fields: { storeId: expect.any(String) } });
    },
  );

  test('cannot carry a photo of somebody else, even one that they can see', async () => {
    await sender.call('sendOffer', { body });
    const other = await signUpOwner(server);
    const imageKeys = [await uploadPhoto(store), ...body.imageKeys];
    const refusal = await store.attempt('sendOffer', {
      body: { ...body, storeId: other.storeId, imageKeys },
    });
    expect(refusal).toMatchObject({ status: 422, code: 'media.gone' });
    expect(Object.keys(refusal.fields!)).toEqual(['imageKeys.1']);
  });
});

describe('Idempotency-Key', () => {
  test('makes one offer of ten taps, and names it when the body differs', async () => {
    const person = await signUp(server);
    const request = {
      body: await offerBody(person, store.storeId),
      headers: { 'idempotency-key': 'one' },
    };
    const answers = await Promise.all(
      Array.from({ length: 10 }, () => person.call('sendOffer', request)),
    );
    const { items } = await person.call('listOffers');
    expect(items).toHaveLength(1);
    for (const answer of answers) expect(answer).toEqual(answers[0]);

    const edited = await person.attempt('sendOffer', {
      ...request,
      body: { ...request.body, title: 'Other' },
    });
    expect(edited).toMatchObject({ status: 409, recordId: items[0]!.id });
    const sameKeyOtherUser = await sender.call('sendOffer', { ...request, body });
    expect(sameKeyOtherUser.id).not.toBe(items[0]!.id);
  });

  test('is not used up by a refusal, and repeats the answer to a move', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const refused = await sender.attempt('sendOffer', {
      body: { ...body, storeId: randomUUID() },
      headers,
    });
    expect(refused.status).toBe(422);
    const params = { id: (await sender.call('sendOffer', { body, headers })).id };
    const accepted = await store.call('acceptOffer', { params, headers });
    expect(await store.call('acceptOffer', { params, headers })).toEqual(accepted);
  });
});

test('a stranger, another store and an admin get nothing of an offer, its photos or its events', async () => {
  const outsiders = [await signUp(server), await signUpOwner(server), await signUpAdmin(server)];
  const outsideSockets = await Promise.all(outsiders.map((person) => openSocket(server, person)));
  const partySockets = await Promise.all(
    [sender, store].map((person) => openSocket(server, person)),
  );
  const { id, imageKeys } = await sendOffer(sender, store.storeId);
  await store.call('counterOffer', { params: { id }, body: { priceCents: 4000 } });
  for (const socket of partySockets) {
    await socket.receives({ type: 'record.changed', kind: 'offer', id });
    await socket.receives({ type: 'notification.new' });
  }

  for (const query of [{}, { width: 240 }, { width: 640 }]) {
    const photo = { params: { key: imageKeys[0] }, query };
    for (const person of [...outsiders, server.visitor]) {
      expect((await person.attempt('readPhoto', photo)).status).toBe(404);
    }
    for (const party of [sender, store]) {
      const { status, headers } = await party.request('readPhoto', photo);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    }
  }
  for (const person of outsiders) {
    expect((await person.attempt('readOffer', { params: { id } })).status).toBe(404);
    for (const role of ['sender', 'store'] as const) {
      expect((await person.call('listOffers', { query: { role } })).items).toEqual([]);
    }
  }
  for (const socket of outsideSockets) {
    socket.send({ type: 'ping' });
    await socket.receives({ type: 'pong' });
    expect(socket.frames).toEqual([{ type: 'pong' }]);
  }
});

test('the inbox pages its oldest unanswered offers first, and counts each stage', async () => {
  const owner = await signUpOwner(server);
  const ids: string[] = [];
  for (let count = 0; count < 27; count++) {
    ids.push((await sender.call('sendOffer', { body: { ...body, storeId: owner.storeId } })).id);
  }
  await owner.call('counterOffer', { params: { id: ids[0]! }, body: { priceCents: 100 } });
  await owner.call('acceptOffer', { params: { id: ids[1]! } });
  await owner.call('declineOffer', { params: { id: ids[2]! } });

  const query = { role: 'store', stage: 'needs_reply' } as const;
  const first = await owner.call('listOffers', { query });
  const second = await owner.call('listOffers', { query: { ...query, cursor: first.nextCursor! } });
  expect([first.items.length, second.nextCursor]).toEqual([20, null]);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.slice(3));
  expect(await owner.call('countOffers', { query: { role: 'store' } })).toEqual({
    needs_reply: 24,
    waiting: 1,
    to_settle: 1,
    done: 1,
  });
});
