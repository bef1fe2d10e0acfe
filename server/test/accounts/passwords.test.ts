import { sessionEndedCloseCode } from '@marketplace/contract/socket';
import { eq, sql } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { sessions } from '../../src/db/schema/accounts';
import { apiClient } from '../support/client';
import { password, signUp } from '../support/people';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

const server = await startTestServer({ RATE_LIMITS: 'on' });
const { visitor } = server;

const trySignIn = (email: string, password: string) =>
  visitor.attempt('signIn', { body: { email, password } });

async function statusesOf(times: number, attempt: () => Promise<{ status: number }>) {
  const statuses = [];
  while (statuses.length < times) statuses.push((await attempt()).status);
  return statuses;
}

test('requests that arrive together are each answered as their own sender', async () => {
  const people = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  const tokens = Array.from({ length: 60 }, (_, n) => people[n % 4]?.token ?? 'no-such-token');
  const answers = await Promise.all(
    tokens.map(async (token) => {
      const headers = { authorization: `Bearer ${token}` };
      const answer = await fetch(`${server.url}/api/account`, { headers });
      return answer.ok ? ((await answer.json()) as { id: string }).id : answer.status;
    }),
  );
  expect(answers).toEqual(tokens.map((_, n) => people[n % 4]?.id ?? 401));
});

test('an email is one account however it is typed', async () => {
  const body = { email: ' Seller@Example.COM ', password, displayName: ' Łukasz 🙂 ' };
  const { user } = await visitor.call('signUp', { body, headers: { 'accept-language': 'nl-BE' } });
  expect(user).toMatchObject({
    email: 'seller@example.com',
    displayName: 'Łukasz 🙂',
    language: 'nl',
    walletBalanceCents: 0,
  });
  expect(await trySignIn('SELLER@example.com\n', password)).toEqual({ status: 200 });
  expect(await visitor.attempt('signUp', { body: { ...body, email: user.email } })).toMatchObject({
    status: 409,
    fields: { email: expect.any(String) },
  });
});

test('a password is the same however a keyboard encodes its accents', async () => {
  const [email, accented] = ['accents@example.com', 'crème brûlée'];
  await visitor.call('signUp', { body: { email, password: accented, displayName: 'A' } });
  expect(await trySignIn(email, accented.normalize('NFD'))).toEqual({ status: 200 });
});

test('a wrong password and an unknown email get the same answer', async () => {
  const wrong = await trySignIn((await signUp(server)).email, 'not the password');
  expect(wrong).toMatchObject({ status: 401, code: 'accounts.wrongCredentials' });
  expect(await trySignIn('nobody@example.com', password)).toEqual(wrong);
});

test('after ten wrong passwords even the right one must wait', async () => {
  const { email } = await signUp(server);
  expect(await statusesOf(10, () => trySignIn(email, 'wrong'))).toEqual(Array(10).fill(401));
  expect(await trySignIn(email, password)).toMatchObject({ status: 429 });
});

test('signing out ends only that session, and a session expires', async () => {
  const person = await signUp(server);
  const { token } = await visitor.call('signIn', { body: { email: person.email, password } });
  await apiClient(server.url, token).call('signOut');
  expect(await apiClient(server.url, token).attempt('readAccount')).toMatchObject({ status: 401 });
  expect(await person.attempt('readAccount')).toEqual({ status: 200 });

  await server.db
    .update(sessions)
    .set({ expiresAt: sql`now() - interval '1 second'` })
    .where(eq(sessions.userId, person.id));
  expect(await person.attempt('readAccount')).toMatchObject({ status: 401 });
});

test('a token’s hash ends its session, as often as it is sent, and opens nothing', async () => {
  const person = await signUp(server);
  const { token } = await visitor.call('signIn', { body: { email: person.email, password } });
  const tokenHash = hash('sha256', token);
  const statusWith = async (bearer: string) =>
    (await apiClient(server.url, bearer).attempt('readAccount')).status;
  expect([await statusWith(token), await statusWith(tokenHash)]).toEqual([200, 401]);

  const revoke = () => visitor.attempt('revokeSession', { body: { tokenHash } });
  expect(await statusesOf(2, revoke)).toEqual([200, 200]);
  expect(await statusWith(token)).toBe(401);
  expect(await person.attempt('readAccount')).toEqual({ status: 200 });
});

test('the language is kept on the account, and reaches its other devices', async () => {
  const person = await signUp(server, 'Mila');
  const device = await openSocket(server, person);
  expect(await person.call('updateAccount', { body: { language: 'de' } })).toMatchObject({
    language: 'de',
    displayName: 'Mila',
  });
  await device.receives({ type: 'record.changed', kind: 'account' });
  expect(await person.attempt('updateAccount', { body: { displayName: '   ' } })).toMatchObject({
    status: 422,
    message: expect.stringContaining('Sie'),
  });
  const body = { displayName: 'Mila J.', isAdmin: true };
  expect(await person.call('updateAccount', { body })).toMatchObject({
    language: 'de',
    displayName: 'Mila J.',
    isAdmin: false,
  });
});

test('a new password ends the other sessions and their sockets', async () => {
  const person = await signUp(server);
  const other = await visitor.call('signIn', { body: { email: person.email, password } });
  const { closed } = await openSocket(server, other);

  await person.call('changePassword', {
    body: { currentPassword: password, newPassword: 'a better one' },
  });
  expect(await closed).toBe(sessionEndedCloseCode);
  expect((await apiClient(server.url, other.token).attempt('readAccount')).status).toBe(401);
  expect((await person.attempt('readAccount')).status).toBe(200);
  expect((await trySignIn(person.email, password)).status).toBe(401);
  expect((await trySignIn(person.email, 'a better one')).status).toBe(200);
});

test('a wrong current password is refused at its field, ten times at most', async () => {
  const person = await signUp(server);
  const guess = () =>
    person.attempt('changePassword', { body: { currentPassword: 'wrong', newPassword: password } });
  expect(await guess()).toMatchObject({
    status: 422,
    fields: { currentPassword: 'That isn’t your current password.' },
  });
  expect(await statusesOf(10, guess)).toEqual([...Array(9).fill(422), 429]);
});

test('a method that is not configured is not offered', async () => {
  expect(await visitor.call('listSignInMethods')).toEqual({
    providerName: null,
    passwordReset: false,
  });
  const body = { client: 'web', email: 'someone@example.com' };
  for (const route of ['beginExternalSignIn', 'requestPasswordReset'] as const) {
    expect((await visitor.attempt(route, { body })).status).toBe(404);
  }
});
