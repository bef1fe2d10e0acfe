import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { transact } from '../src/core/transaction';
import { users } from '../src/db/schema/accounts';
import { stores } from '../src/db/schema/stores';
import { eraseMessages } from '../src/modules/chat/erase';
import { startChat, wholeThread } from './support/chat';
import { firstCategoryId } from './support/offers';
import { signUp, signUpAdmin, signUpOwner } from './support/people';
import { uploadPhoto } from './support/photos';
import { startTestServer } from './support/server';

const server = await startTestServer();

test('both parties open the same conversation, which is listed from its first message', async () => {
  const { buyer, owner, context, id, say } = await startChat(server);
  const opened = await owner.call('openConversation', { body: context });
  expect(opened).toMatchObject({ id, role: 'store', subject: 'Old phone', buyerName: 'Inès <b>' });
  expect(JSON.stringify(opened)).not.toContain(buyer.email);
  expect((await owner.call('listConversations')).items).toEqual([]);

  await say(buyer, 'Hello');
  await say(buyer, "  100% 'fine' <b>🙂  ");
  const { items } = await owner.call('listConversations', { query: { role: 'store' } });
  expect(items).toMatchObject([
    { id, unreadCount: 2, lastMessage: { by: 'buyer', text: "100% 'fine' <b>🙂" } },
  ]);
  expect((await owner.call('listConversations', { query: { role: 'buyer' } })).items).toEqual([]);
  expect(await owner.call('countUnreadConversations')).toEqual({ buyer: 0, store: 1 });
  expect(await buyer.call('countUnreadConversations')).toEqual({ buyer: 0, store: 0 });
});

test('nobody but the two parties reaches a conversation or its photos', async () => {
  const { buyer, owner, context, params } = await startChat(server);
  const imageKey = await uploadPhoto(buyer);
  await buyer.call('sendMessage', { params, body: { imageKey } });
  const photo = { params: { key: imageKey } };
  expect((await owner.attempt('readPhoto', photo)).status).toBe(200);
  expect((await server.visitor.attempt('readPhoto', photo)).status).toBe(404);

  for (const other of [
    await signUp(server),
    await signUpOwner(server),
    await signUpAdmin(server),
  ]) {
    const answers = await Promise.all([
      other.attempt('openConversation', { body: context }),
      other.attempt('readConversation', { params }),
      other.attempt('listMessages', { params }),
      other.attempt('sendMessage', { params, body: { text: 'Hi' } }),
      other.attempt('markConversationRead', { params, body: { sequence: 1 } }),
      other.attempt('readPhoto', photo),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404]);
    expect((await other.call('listConversations')).items).toEqual([]);
  }
});

test.each([
  [{}, 'text', 'Schreiben Sie eine Nachricht'],
  [{ text: ' \n\u200b ' }, 'text', 'Schreiben Sie eine Nachricht'],
  [{ text: 'a'.repeat(2001) }, 'text', '2000'],
  [{ text: 'a\0' }, 'text', 'Zeichen'],
  [{ imageKey: randomUUID() }, 'imageKey', 'Foto'],
])(
  'a bad message is refused at its field, in the reader’s language (%#)',
  async (body, field, words) => {
    const { buyer, id, params } = await startChat(server);
    const headers = { 'accept-language': 'de' };
    const { status, fields } = await buyer.attempt('sendMessage', { params, body, headers });
    expect(status).toBe(422);
    expect(fields?.[field]).toContain(words);
    expect(await wholeThread(buyer, id)).toEqual([]);
  },
);

test('messages sent at once, some of them twice, each get one place', async () => {
  const { buyer, owner, id, params } = await startChat(server);
  const sends = Array.from({ length: 25 }, (_, index) => () => {
    const headers = { 'idempotency-key': `key-${index}` };
    const body = { text: `${index}` };
    return (index % 2 ? buyer : owner).call('sendMessage', { params, body, headers });
  });
  await Promise.all([...sends, ...sends.slice(0, 10)].map((send) => send()));

  const thread = await wholeThread(owner, id);
  expect(thread.map(({ sequence }) => sequence)).toEqual(sends.map((_, index) => index + 1));
  expect(new Set(thread.map(({ text }) => text)).size).toBe(25);
});

test('unread counts follow any run of sending and reading', async () => {
  const step = fc.record({
    side: fc.constantFrom('buyer' as const, 'store' as const),
    readUpTo: fc.option(fc.nat(8), { freq: 2 }),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 8 }), async (steps) => {
    const { buyer, owner, params, say } = await startChat(server);
    const people = { buyer, store: owner };
    const markers = { buyer: 0, store: 0 };
    let sent = 0;
    for (const { side, readUpTo } of steps) {
      if (readUpTo === null) {
        await say(people[side], 'Hi');
        markers[side] = ++sent;
      } else {
        await people[side].call('markConversationRead', { params, body: { sequence: readUpTo } });
        markers[side] = Math.max(markers[side], Math.min(readUpTo, sent));
      }
      for (const role of ['buyer', 'store'] as const) {
        expect(await people[role].call('readConversation', { params })).toMatchObject({
          unreadCount: sent - markers[role],
          readUpTo: markers,
        });
      }
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 5 });
});

test('an owner’s list pages through both sides, latest first', async () => {
  const owner = await signUpOwner(server);
  const ids: string[] = [];
  for (let count = 0; count < 11; count++) {
    const colleague = await signUpOwner(server);
    for (const [writer, { storeId }] of [
      [owner, colleague],
      [colleague, owner],
    ] as const) {
      const { id } = await writer.call('openConversation', {
        body: { contextType: 'none', storeId },
      });
      await writer.call('sendMessage', { params: { id }, body: { text: 'Hi' } });
      ids.unshift(id);
    }
  }
  const first = await owner.call('listConversations');
  const second = await owner.call('listConversations', { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
});

test('a suspended store keeps the chats of its deals and gets no new ones', async () => {
  const { buyer, owner, context, id, say } = await startChat(server);
  const body = { contextType: 'none', storeId: owner.storeId };
  expect(await owner.attempt('openConversation', { body })).toMatchObject({
    code: 'chat.ownStore',
  });

  await server.db.update(stores).set({ status: 'suspended' }).where(eq(stores.id, owner.storeId));
  expect((await buyer.attempt('openConversation', { body })).status).toBe(404);
  expect(await buyer.call('openConversation', { body: context })).toMatchObject({ id });
  expect(await say(owner, 'Still here')).toMatchObject({ sequence: 1 });
});

test('a person who leaves takes their messages, photos and name along', async () => {
  const { buyer, owner, id, params, say } = await startChat(server);
  await say(owner, 'One more photo?');
  const imageKey = await uploadPhoto(buyer);
  await buyer.call('sendMessage', { params, body: { text: 'Here', imageKey } });

  const deletionRequestedAt = new Date().toISOString();
  await server.db.update(users).set({ deletionRequestedAt }).where(eq(users.id, buyer.id));
  expect(await owner.attempt('sendMessage', { params, body: { text: 'Hi' } })).toMatchObject({
    status: 409,
    code: 'chat.otherLeft',
  });

  await transact(server.context, (tx) => eraseMessages(tx, { userId: buyer.id, storeId: null }));
  expect(await wholeThread(owner, id)).toMatchObject([{ text: 'One more photo?' }]);
  expect((await owner.attempt('readPhoto', { params: { key: imageKey } })).status).toBe(404);
  expect(await owner.call('countUnreadConversations')).toEqual({ buyer: 0, store: 0 });
  expect(JSON.stringify(await owner.call('listNotifications'))).not.toContain('Inès');
});

test('each shopper has their own conversation about a product, while it is on show', async () => {
  const [first, second, owner] = await Promise.all([
    signUp(server),
    signUp(server),
    signUpOwner(server),
  ]);
  const categoryId = await firstCategoryId(owner, 'product');
  const product = { title: 'Lamp', categoryId, priceCents: 900, stock: 1 };
  const about = async (active: boolean) => {
    const { id } = await owner.call('createProduct', { body: { ...product, active } });
    return { body: { contextType: 'product', contextId: id } } as const;
  };
  const shown = await about(true);
  const mine = await first.call('openConversation', shown);
  expect(mine).toMatchObject({ subject: 'Lamp', buyerId: first.id, storeId: owner.storeId });
  expect((await second.call('openConversation', shown)).id).not.toBe(mine.id);
  expect((await owner.attempt('openConversation', shown)).status).toBe(409);
  expect((await first.attempt('openConversation', await about(false))).status).toBe(404);
});
