import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { notify } from '../src/core/notify';
import { transact } from '../src/core/transaction';
import { users } from '../src/db/schema/accounts';
import { startChat } from './support/chat';
import { sendOffer } from './support/offers';
import type { Person } from './support/people';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();
const push = vi.spyOn(server.context.push, 'send');

const pushesTo = ({ id }: Person) =>
  push.mock.calls.flatMap(([userId, payload]) => (userId === id ? payload : []));
const unreadOf = async (person: Person) => (await person.call('countUnreadNotifications')).count;

async function registerDevice(person: Person, token: string = randomUUID()) {
  const device = { platform: 'ios', token } as const;
  await person.call('registerPushDevice', { body: device });
  return device;
}

test('a move fills the other side’s list, in their language, though they have no device', async () => {
  const { buyer, owner, offer } = await startChat(server);
  const socket = await openSocket(server, buyer);
  await owner.call('counterOffer', { params: { id: offer.id }, body: { priceCents: 4000 } });

  const { items } = await buyer.call('listNotifications', { headers: { 'accept-language': 'de' } });
  expect(items).toMatchObject([{ type: 'offer', refKind: 'offer', refId: offer.id, read: false }]);
  expect(items[0]?.text).toMatch(/Gegenangebot.*40,00\s€/);
  await socket.receives({ type: 'notification.new', id: items[0]?.id });
  expect(pushesTo(buyer)).toEqual([]);
});

test('a person marks their own notifications as read, about one record or all', async () => {
  const { buyer, owner, offer } = await startChat(server);
  await sendOffer(buyer, owner.storeId);
  await buyer.call('withdrawOffer', { params: { id: offer.id }, body: {} });
  const body = { refId: offer.id };
  await buyer.call('markNotificationsRead', { body });
  expect(await unreadOf(owner)).toBe(3);

  const otherDevice = await openSocket(server, owner);
  await owner.call('markNotificationsRead', { body });
  await otherDevice.receives({ type: 'notification.read' });
  expect(await unreadOf(owner)).toBe(1);
  await owner.call('markNotificationsRead');
  expect(await unreadOf(owner)).toBe(0);
});

test('the messages of a conversation share one notification and one group of pushes', async () => {
  const { buyer, owner, params, say } = await startChat(server);
  await registerDevice(buyer);
  const listed = async () => (await buyer.call('listNotifications')).items;
  for (const text of ['One', 'Two', 'Three']) await say(owner, text);

  expect(await listed()).toMatchObject([
    { refId: params.id, read: false, text: expect.stringMatching(/^3 new messages from Store/) },
  ]);
  expect(pushesTo(buyer)).toHaveLength(3);
  expect(new Set(pushesTo(buyer).map(({ group }) => group)).size).toBe(1);

  await buyer.call('markConversationRead', { params, body: { sequence: 3 } });
  expect(await unreadOf(buyer)).toBe(0);
  await say(owner, 'Four');
  expect(await listed()).toMatchObject([
    { read: false, text: expect.stringMatching(/^New message/) },
  ]);
  await say(buyer, 'Answered');
  expect(await unreadOf(buyer)).toBe(0);
});

test('toggles govern pushes of their own type, and never the list', async () => {
  const { buyer, owner, offer, say } = await startChat(server);
  await server.db.update(users).set({ language: 'nl' }).where(eq(users.id, buyer.id));
  const device = await registerDevice(buyer);
  const toggles = await buyer.call('changePushToggles', { body: { message: false } });
  expect(toggles).toEqual({ order: true, message: false, offer: true, repair: true, update: true });

  await say(owner, 'Hello');
  await owner.call('counterOffer', { params: { id: offer.id }, body: { priceCents: 4000 } });
  expect(await unreadOf(buyer)).toBe(2);
  expect(pushesTo(buyer)).toMatchObject([
    { devices: [device], text: expect.stringContaining('Tegenbod'), data: { refId: offer.id } },
  ]);

  await buyer.call('changePushToggles', { body: { message: true } });
  await say(owner, 'Hello again');
  expect(pushesTo(buyer)).toHaveLength(2);
});

test('a device belongs to its latest session, and ends with it', async () => {
  const { buyer, owner, say } = await startChat(server);
  const { token } = await registerDevice(buyer);
  await registerDevice(owner, token);
  await say(owner, 'To the one who lent the phone');
  await say(buyer, 'To the one who has it');
  expect([pushesTo(buyer).length, pushesTo(owner).length]).toEqual([0, 1]);

  await owner.call('signOut');
  await say(buyer, 'After signing out');
  expect(pushesTo(owner)).toHaveLength(1);
});

test('a transaction that fails pushes nothing', async () => {
  const { buyer } = await startChat(server);
  await registerDevice(buyer);
  const about = { kind: 'account', id: buyer.id } as const;
  const failing = transact(server.context, async (tx) => {
    await notify(tx, buyer.id, { type: 'update', about, text: { key: 'app.name' } });
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  expect([await unreadOf(buyer), pushesTo(buyer)]).toEqual([0, []]);
});
