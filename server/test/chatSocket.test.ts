import { sessionEndedCloseCode } from '@marketplace/contract/socket';
import { expect, test, vi } from 'vitest';
import { startChat, wholeThread } from './support/chat';
import { signUpAdmin } from './support/people';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();

type Socket = Awaited<ReturnType<typeof openSocket>>;
const textsIn = ({ frames }: Socket, type: 'message.new' | 'message.sent') =>
  frames.flatMap((frame) => (frame.type === type ? frame.message.text : []));
const waitForTexts = (socket: Socket, type: 'message.new' | 'message.sent', texts: string[]) =>
  vi.waitFor(() => expect(textsIn(socket, type)).toEqual(texts), 20_000);

test('a burst reaches both parties in the order it was sent, and nobody else', async () => {
  const { buyer, owner, id: conversationId } = await startChat(server);
  const [mine, theirs, outsider] = await Promise.all([
    openSocket(server, buyer),
    openSocket(server, owner),
    openSocket(server, await signUpAdmin(server)),
  ]);
  const texts = Array.from({ length: 12 }, (_, index) => `Line ${index}`);
  for (const text of texts) mine.send({ type: 'message.send', conversationId, key: text, text });
  await waitForTexts(mine, 'message.sent', texts);
  await waitForTexts(mine, 'message.new', texts);
  await waitForTexts(theirs, 'message.new', texts);

  theirs.send({ type: 'conversation.read', conversationId, sequence: 12 });
  await mine.receives({ type: 'conversation.read', conversationId, by: 'store', sequence: 12 });

  outsider.send({ type: 'conversation.read', conversationId, sequence: 12 });
  outsider.send({ type: 'message.send', conversationId, key: 'k', text: 'Hi' });
  await outsider.receives({ type: 'message.refused' });
  expect(outsider.frames).toEqual([
    { type: 'message.refused', key: 'k', reason: { key: 'errors.notFound' } },
  ]);
});

test('across a disconnection, messages arrive once and in order, and a retry does not double', async () => {
  const { buyer, owner, id: conversationId, params, say } = await startChat(server);
  const watcher = await openSocket(server, owner);
  const frame = { type: 'message.send', conversationId, key: 'first', text: 'One' } as const;
  const lost = await openSocket(server, buyer);
  lost.send(frame);
  await waitForTexts(watcher, 'message.new', ['One']);
  lost.socket.terminate();
  await say(owner, 'Two');
  await say(owner, 'Three');

  const regained = await openSocket(server, buyer);
  regained.send(frame);
  await waitForTexts(regained, 'message.sent', ['One']);
  const headers = { 'idempotency-key': frame.key };
  const overRest = await buyer.call('sendMessage', { params, body: { text: 'One' }, headers });
  expect(overRest).toMatchObject({ sequence: 1, key: 'first' });
  await say(buyer, 'Four');

  const all = ['One', 'Two', 'Three', 'Four'];
  await waitForTexts(watcher, 'message.new', all);
  expect((await wholeThread(buyer, conversationId)).map(({ text }) => text)).toEqual(all);
});

test('a bad message is answered with its reason, and the socket stays open', async () => {
  const { buyer, id: conversationId } = await startChat(server);
  const socket = await openSocket(server, buyer);
  const send = (key: string, text: string) =>
    socket.send({ type: 'message.send', conversationId, key, text });
  send('empty', '  ');
  send('long', '🙂'.repeat(2001));
  send('longest', '🙂'.repeat(2000));
  send('longest', 'Something else');
  await socket.receives({ key: 'empty', reason: { key: 'chat.emptyMessage' } });
  await socket.receives({ key: 'long', reason: { key: 'fields.tooLong', params: { max: 2000 } } });
  await socket.receives({ key: 'longest', reason: { key: 'errors.keyReused' } });
  expect(await wholeThread(buyer, conversationId)).toHaveLength(1);
});

test('signing out closes the socket, which hears no later message', async () => {
  const { buyer, owner, say } = await startChat(server);
  const socket = await openSocket(server, buyer);
  await buyer.call('signOut');
  await say(owner, 'Are you there?');
  expect(await socket.closed).toBe(sessionEndedCloseCode);
  expect(textsIn(socket, 'message.new')).toEqual([]);
});

test('an id that is sent in capitals reaches the other party as they know it', async () => {
  const { buyer, owner, id, say } = await startChat(server);
  const [mine, theirs] = await Promise.all([openSocket(server, buyer), openSocket(server, owner)]);
  await say(buyer, 'Hello');
  theirs.send({ type: 'conversation.read', conversationId: id.toUpperCase(), sequence: 1 });
  await mine.receives({ type: 'conversation.read', conversationId: id, by: 'store' });
});
