import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { sessionEndedCloseCode } from '@marketplace/contract/socket';
import { eq, sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { resetLinks, users } from '../../src/db/schema/accounts';
import { mailResetLink } from '../../src/modules/accounts/passwordReset';
import { smtpMailer } from '../../src/services/mail/smtpMailer';
import { password, signUp, type Person } from '../support/people';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { tablesHolding } from '../support/traces';

const inbox = new Map<string, string>();
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('gone') ? new Error(`${address} is unknown`) : undefined),
  async onData(stream, { envelope }, done) {
    const quotedPrintable = (await text(stream)).replaceAll('=\r\n', '');
    inbox.set(envelope.rcptTo[0]!.address, quotedPrintable.replaceAll('=3D', '='));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());
const smtpUrl = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
const from = 'Shop <shop@example.com>';

const server = await startTestServer({ SMTP_URL: smtpUrl, MAIL_FROM: from, RATE_LIMITS: 'on' });
const { visitor } = server;

const ask = (email: string) => visitor.attempt('requestPasswordReset', { body: { email } });
const reset = (token: string, newPassword = 'a better one') =>
  visitor.attempt('resetPassword', { body: { token, newPassword } });
const tokenFor = ({ email }: Person) => /\?token=([\w-]+)/.exec(inbox.get(email)!)![1]!;
const dead = { status: 422, code: 'accounts.resetLinkDead' };

/** Without the wait for the job queue. */
async function mailedToken(person: Person) {
  await mailResetLink.run(server.context, { userId: person.id });
  return tokenFor(person);
}

test('the link comes in the reader’s language, and a reset ends every session', async () => {
  const person = await signUp(server);
  await person.call('updateAccount', { body: { language: 'nl' } });
  const { closed } = await openSocket(server, person);
  expect(await ask(` ${person.email.toUpperCase()}`)).toEqual({ status: 200 });
  await vi.waitUntil(() => inbox.has(person.email), 20_000);
  expect(inbox.get(person.email)).toContain('Subject: Je wachtwoord');
  expect(inbox.get(person.email)).toContain(`${server.url}/reset-password?token=`);
  const token = tokenFor(person);
  expect(await tablesHolding(server, [token])).toEqual([]);

  expect(await reset(token, 'short')).toMatchObject({
    fields: { newPassword: expect.any(String) },
  });
  expect(await reset(token)).toEqual({ status: 200 });
  expect(await closed).toBe(sessionEndedCloseCode);
  expect((await person.attempt('readAccount')).status).toBe(401);
  const signIn = (password: string) =>
    visitor.attempt('signIn', { body: { email: person.email, password } });
  expect([(await signIn(password)).status, (await signIn('a better one')).status]).toEqual([
    401, 200,
  ]);
});

test('of two links used at once, twice each, one works', async () => {
  const person = await signUp(server);
  const tokens = [await mailedToken(person), await mailedToken(person)];
  const answers = await Promise.all([...tokens, ...tokens].map((token) => reset(token)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
});

test('a link dies with time, and with a change of password', async () => {
  const person = await signUp(server);
  const old = await mailedToken(person);
  await server.db.update(resetLinks).set({ expiresAt: sql`now() - interval '1 second'` });
  expect(await reset(old)).toMatchObject(dead);

  const fresh = await mailedToken(person);
  await person.call('changePassword', {
    body: { currentPassword: password, newPassword: password },
  });
  expect(await reset(fresh)).toMatchObject(dead);
});

test('an unknown address gets the same answers, limit included, and is not kept', async () => {
  for (const email of [(await signUp(server)).email, 'nobody@example.com']) {
    const statuses = [];
    while (statuses.length < 6) statuses.push((await ask(email)).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  }
  expect(await tablesHolding(server, ['nobody@example.com'])).toEqual([]);
});

test('an outside account is told how to sign in, and gets no link', async () => {
  const { id, email } = await signUp(server);
  await server.db.update(users).set({ authProvider: 'external' }).where(eq(users.id, id));
  await mailResetLink.run(server.context, { userId: id });
  expect(inbox.get(email)).toContain('outside account');
  expect(inbox.get(email)).not.toContain('token=');
});

test('a failure names no recipient, and required encryption is not skipped', async () => {
  const mail = { to: 'gone@example.com', subject: 'Hello', text: 'Hello' };
  await expect(smtpMailer(smtpUrl, from, false).send(mail)).rejects.toThrow(
    /^The mail was not sent: EENVELOPE RCPT TO 550$/,
  );
  await expect(smtpMailer(smtpUrl, from, true).send(mail)).rejects.toThrow('ETLS');
});
