import { maxTicketReplies } from '@marketplace/contract/support';
import { expect, test } from 'vitest';
import { ticketReplies } from '../src/db/schema/support';
import { signUp, signUpAdmin } from './support/people';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();
const admin = await signUpAdmin(server);

async function ask() {
  const person = await signUp(server);
  const body = { subject: 'Not paid', body: 'The store <b>says</b> it paid.' };
  const { id } = await person.call('openTicket', { body });
  return { person, params: { id } };
}

test('a ticket goes back and forth until support closes it', async () => {
  const { person, params } = await ask();
  const socket = await openSocket(server, person);
  const queue = async (status: 'open' | 'answered') =>
    (await admin.call('listTicketQueue', { query: { status } })).items.map(({ id }) => id);
  expect(await queue('open')).toEqual([params.id]);

  await admin.call('answerTicket', { params, body: { body: 'Which store?' } });
  await socket.receives({ type: 'record.changed', kind: 'ticket', ...params });
  expect([await queue('open'), await queue('answered')]).toEqual([[], [params.id]]);
  expect((await person.call('listNotifications')).items).toMatchObject([
    { refKind: 'ticket', refId: params.id, text: 'Support answered: Not paid' },
  ]);

  const reply = { params, body: { body: 'In Bonn' }, headers: { 'idempotency-key': 'tap' } };
  await Promise.all([1, 2].map(() => person.call('replyToTicket', reply)));
  expect(await queue('open')).toEqual([params.id]);

  await admin.call('closeTicket', { params });
  const late = { params, body: { body: 'One more thing' } };
  const closed = { status: 409, code: 'support.isClosed' };
  expect(await person.attempt('replyToTicket', late)).toMatchObject(closed);
  expect(await admin.attempt('answerTicket', late)).toMatchObject(closed);
  expect(await person.call('readTicket', { params })).toMatchObject({
    status: 'closed',
    body: 'The store <b>says</b> it paid.',
    replies: [
      { by: 'support', body: 'Which store?' },
      { by: 'user', body: 'In Bonn' },
    ],
  });
  const { items } = await admin.call('listAdminActions');
  expect(items.map(({ kind }) => kind)).toEqual(['close_ticket', 'answer_ticket']);
});

test('a full ticket takes no more from the person, but still an answer', async () => {
  const { person, params } = await ask();
  const reply = { ticketId: params.id, by: 'user' as const, body: 'Hello?' };
  await server.db.insert(ticketReplies).values(Array(maxTicketReplies).fill(reply));
  const request = { params, body: { body: 'Hello' } };
  expect(await person.attempt('replyToTicket', request)).toMatchObject({ code: 'support.isFull' });
  expect(await admin.attempt('answerTicket', request)).toEqual({ status: 201 });
});

test("a person's tickets page, the last changed first", async () => {
  const { person, params } = await ask();
  for (let index = 0; index < 21; index++) {
    await person.call('openTicket', { body: { subject: `Question ${index}`, body: 'Why?' } });
  }
  await admin.call('answerTicket', { params, body: { body: 'Because.' } });
  const first = await person.call('listTickets');
  const second = await person.call('listTickets', { query: { cursor: first.nextCursor! } });
  expect(first.items[0]!.id).toBe(params.id);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(22);
});
