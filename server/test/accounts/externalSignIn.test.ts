import { randomUUID } from 'node:crypto';
import type { ClientKind } from '@marketplace/contract/clients';
import { sql } from 'drizzle-orm';
import type { MutableResponse, MutableToken } from 'oauth2-mock-server';
import { afterAll, afterEach, expect, test } from 'vitest';
import { externalSignIns } from '../../src/db/schema/accounts';
import { startLocalIssuer } from '../../src/demo/localIdentity';
import { apiClient } from '../support/client';
import { password, signUp } from '../support/people';
import { startTestServer } from '../support/server';

const issuer = await startLocalIssuer();
afterAll(issuer.stop);
const server = await startTestServer({
  OIDC_ISSUER_URL: issuer.url,
  OIDC_CLIENT_ID: 'marketplace',
  OIDC_CLIENT_SECRET: 'secret',
  OIDC_NAME: 'Test ID',
  LOG_LEVEL: 'silent',
});
const { visitor } = server;

let changedClaims: object = {};
issuer.service.on('beforeTokenSigning', ({ payload }: MutableToken) =>
  Object.assign(payload, changedClaims),
);
afterEach(() => void (changedClaims = {}));

const someone = (details: object = {}) => ({
  email: `${randomUUID()}@example.com`,
  name: 'Noor',
  verified: 'on',
  ...details,
});

async function nextStop(url: string, init?: RequestInit) {
  return (await fetch(url, { ...init, redirect: 'manual' })).headers.get('location')!;
}

/** Goes as a browser does, up to the address at which the app is opened again. */
async function visitProvider(form: Record<string, string> = someone(), client: ClientKind = 'web') {
  const { url, deviceSecret } = await visitor.call('beginExternalSignIn', { body: { client } });
  const appUrl = await nextStop(
    await nextStop(url, { method: 'POST', body: new URLSearchParams(form) }),
  );
  return {
    url,
    appUrl,
    body: { deviceSecret, answer: new URL(appUrl).searchParams.get('answer')! },
  };
}

const signIn = async (form?: Record<string, string>) =>
  visitor.call('finishExternalSignIn', await visitProvider(form));
const trySignIn = async (form?: Record<string, string>) =>
  visitor.attempt('finishExternalSignIn', await visitProvider(form));
const unfinished = { status: 422, code: 'accounts.external.unfinished' };

test('the first sign-in makes an account without a password, and the next finds it', async () => {
  expect(await visitor.call('listSignInMethods')).toMatchObject({ providerName: 'Test ID' });
  const form = someone({ email: 'Noor@Example.com' });
  const { user, token } = await signIn(form);
  expect(user).toMatchObject({
    email: 'noor@example.com',
    displayName: 'Noor',
    authProvider: 'external',
  });
  expect((await signIn(form)).user.id).toBe(user.id);

  const body = { email: user.email, password, currentPassword: password, newPassword: password };
  expect((await visitor.attempt('signIn', { body })).status).toBe(401);
  expect(await apiClient(server.url, token).attempt('changePassword', { body })).toMatchObject({
    status: 409,
    code: 'accounts.noPassword',
  });
});

test('it asks with PKCE, and returns only to our own addresses', async () => {
  const { url, appUrl } = await visitProvider();
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    code_challenge_method: 'S256',
    redirect_uri: `${server.url}/api/auth/external/return`,
  });
  expect(appUrl.split('?')[0]).toBe(`${server.url}/sign-in`);
  expect((await visitProvider(someone(), 'phone')).appUrl.split('?')[0]).toBe(
    'europeanmarketplace://sign-in',
  );
});

test('an answer works once, in time, and only on the device that began', async () => {
  const [mine, theirs] = [await visitProvider(), await visitProvider()];
  const finish = (body: object) => visitor.attempt('finishExternalSignIn', { body });
  expect(await finish({ ...mine.body, deviceSecret: '' })).toMatchObject(unfinished);
  expect(await finish({ ...theirs.body, answer: mine.body.answer })).toMatchObject(unfinished);
  expect(await finish(mine.body)).toEqual({ status: 200 });
  expect(await finish(mine.body)).toMatchObject(unfinished);

  const late = await visitProvider();
  await server.db.update(externalSignIns).set({ expiresAt: sql`now() - interval '1 second'` });
  expect(await finish(late.body)).toMatchObject(unfinished);
});

test('cancelling at the provider, or an unverified address, signs nobody in', async () => {
  expect(await trySignIn({ cancel: '' })).toMatchObject(unfinished);
  expect(await trySignIn({ email: 'unproven@example.com' })).toMatchObject({
    status: 422,
    code: 'accounts.external.unverified',
  });
});

test('the same email never opens a password account, or another outside one', async () => {
  const { email } = await signUp(server);
  expect(await trySignIn(someone({ email }))).toMatchObject({
    status: 409,
    code: 'accounts.external.usePassword',
  });

  const form = someone();
  await signIn(form);
  changedClaims = { sub: 'the next holder of the address' };
  expect(await trySignIn(form)).toMatchObject({ status: 409, code: 'accounts.external.emailHeld' });
});

test.each([{ nonce: 'other' }, { aud: 'other' }, { iss: 'other' }, { exp: 1 }])(
  'a token with %o is refused',
  async (claims) => {
    changedClaims = claims;
    expect(await trySignIn()).toMatchObject({ status: 503, code: 'accounts.external.unavailable' });
  },
);

test('a profile that the token leaves out is asked for', async () => {
  changedClaims = { sub: 'terse', email: undefined };
  issuer.service.once('beforeUserinfo', (response: MutableResponse) => {
    response.body = { sub: 'terse', email: 'terse@example.com', email_verified: true };
  });
  expect((await signIn()).user).toMatchObject({ email: 'terse@example.com', displayName: 'terse' });
});

test('a long name is cut to fit', async () => {
  expect((await signIn(someone({ name: '🙂'.repeat(80) }))).user.displayName).toBe('🙂'.repeat(60));
});
