import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import {
  maxJsonBodyBytes,
  maxSocketFrameBytes,
  socketFramesPerMinute,
  socketsPerAccount,
} from '@marketplace/contract/limits';
import { photoLimits } from '@marketplace/contract/media';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from '../../src/cli/log';
import { offerBody } from '../support/offers';
import { password, signUp, signUpOwner } from '../support/people';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

const logged: string[] = [];
const log = createLog('debug', { write: (line) => logged.push(line) });
const server = await startTestServer({ RATE_LIMITS: 'on' }, { log });
const proxied = await startTestServer({
  RATE_LIMITS: 'on',
  TRUST_PROXY: 'loopback',
  CORS_ORIGINS: 'https://app.example',
});

/** The status of the eleventh wrong password, when each claims to come from another address. */
async function eleventhGuess({ visitor }: typeof server, addressOf: (guess: number) => string) {
  const body = { email: `${crypto.randomUUID()}@example.com`, password: 'wrong' };
  let status;
  for (let guess = 1; guess <= 11; guess++) {
    ({ status } = await visitor.attempt('signIn', {
      body,
      headers: { 'x-forwarded-for': addressOf(guess) },
    }));
  }
  return status;
}

test('only a trusted proxy is believed about the address', async () => {
  expect(await eleventhGuess(server, (guess) => `192.0.2.${guess}`)).toBe(429);
  expect(await eleventhGuess(proxied, (guess) => `192.0.2.${guess}`)).toBe(401);
  expect(await eleventhGuess(proxied, (guess) => `192.0.2.${guess}, 198.51.100.1`)).toBe(429);
});

test('one IPv6 network counts as one address', async () => {
  expect(await eleventhGuess(proxied, (guess) => `2001:db8::${guess}`)).toBe(429);
});

test('only listed sites may read answers', async () => {
  const allowed = async (url: string, origin: string) =>
    (await fetch(`${url}/api/health`, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed(server.url, 'https://app.example')).toBeNull();
  expect(await allowed(proxied.url, 'https://other.example')).toBeNull();
  expect(await allowed(proxied.url, 'https://app.example')).toBe('https://app.example');
});

test.each(['/', '/admin', '/api/health', '/api/nothing'])(
  '%s has security headers',
  async (path) => {
    const headers = Object.fromEntries((await fetch(server.url + path)).headers);
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /^default-src 'self';.*frame-ancestors 'none'/,
      ),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  },
);

test('bodies past their limits are refused', async () => {
  const { token } = await signUp(server);
  const limits = { offers: maxJsonBodyBytes, media: photoLimits.uploadBytes };
  for (const [path, bytes] of Object.entries(limits)) {
    // Only the declared length is sent: the refusal must not wait for the body.
    const sending = request(`${server.url}/api/${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'content-length': bytes + 1,
      },
    });
    sending.flushHeaders();
    const [response] = await once(sending, 'response');
    expect(response.statusCode).toBe(413);
    expect(await json(response)).toMatchObject({ code: 'errors.tooLarge' });
    sending.destroy();
  }
});

test('a socket is closed for too large a frame, or too many', async () => {
  const { token } = await signUp(server);
  const large = await openSocket(server, { token });
  large.socket.send('x'.repeat(maxSocketFrameBytes + 1));
  expect(await large.closed).toBe(1009);

  const hasty = await openSocket(server, { token });
  for (let count = 0; count <= socketFramesPerMinute; count++) hasty.socket.send('{"type":"ping"}');
  expect(await hasty.closed).toBe(1013);
});

test('a socket too many closes the oldest', async () => {
  const { token } = await signUp(server);
  const sockets = [];
  for (let count = 0; count <= socketsPerAccount; count++)
    sockets.push(await openSocket(server, { token }));
  expect(await sockets[0]!.closed).toBe(1013);
  expect(sockets.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(
    socketsPerAccount,
  );
});

test('the log is JSON and holds nothing private, even when a query fails', async () => {
  const [sender, owner] = [await signUp(server), await signUpOwner(server)];
  await sender.call('listStores', { query: { q: 'Confidential search' } });
  await server.db.execute(sql`alter table offers add check (asking_price_cents <> 666)`);
  const body = await offerBody(sender, owner.storeId, {
    title: 'Confidential title',
    askingPriceCents: 666,
  });
  expect(await sender.attempt('sendOffer', { body })).toMatchObject({
    status: 500,
    code: 'errors.internal',
  });

  expect(logged.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      level: 'error',
      route: '/api/offers',
      err: expect.objectContaining({ cause: expect.objectContaining({ code: '23514' }) }),
    }),
  );
  for (const secret of ['Confidential', sender.token, password, sender.email]) {
    expect(logged.join('')).not.toContain(secret);
  }
});
