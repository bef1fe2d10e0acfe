import { displayNameLength, nameForm } from '@marketplace/contract/accounts';
import {
  externalSignInRoutes,
  phoneSignInUrl,
  signInPage,
} from '@marketplace/contract/externalSignIn';
import { email as emailAddress } from '@marketplace/contract/fields';
import type { Language } from '@marketplace/contract/languages';
import { routeUrl } from '@marketplace/contract/route';
import { text } from '@marketplace/contract/texts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { countAttempt } from '../../core/attempts';
import type { Context } from '../../core/context';
import type { Handlers } from '../../core/handlers';
import { sha256 } from '../../core/hash';
import { conflict, found, Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { externalSignIns, users } from '../../db/schema/accounts';
import { secondsFromNow } from '../../db/statements';
import type { Identity } from '../../services/identity/identityProvider';
import { signInsPerAddress } from './allowances';
import { newSecret } from './secrets';
import { startSession } from './sessions';

const minutesToFinish = 15;

function returnUrl({ publicUrl }: Context): string {
  return publicUrl() + routeUrl(externalSignInRoutes.returnFromProvider);
}

function providerFailed({ log }: Context): (error: unknown) => never {
  return (error) => {
    log.error({ err: error }, 'outside sign-in failed');
    throw new Refusal(503, text('accounts.external.unavailable'));
  };
}

/** The provider's name for the person, cut to fit, or else the start of their address. */
function displayNameOf(name: string | undefined, email: string): string {
  const fitted = (value: string): string => [...value].slice(0, displayNameLength.max).join('');
  const given = nameForm.safeParse({ displayName: fitted(name ?? '') }).data;
  return given?.displayName ?? fitted(email.slice(0, email.indexOf('@')));
}

/** An account is found by the provider's id alone, so an address never opens someone else's. */
async function accountOf(
  { db }: Transaction,
  identity: Identity,
  language: Language,
): Promise<string> {
  const email = emailAddress.safeParse(identity.email).data;
  if (!email) throw new Refusal(422, text('accounts.external.unverified'));

  const externalId = sha256(JSON.stringify([identity.issuer, identity.subject]));
  const displayName = displayNameOf(identity.name, email);
  await db
    .insert(users)
    .values({ email, externalId, displayName, language, authProvider: 'external' })
    .onConflictDoNothing();
  // The lock makes a deletion wait for the new session, so that it ends that too.
  const [account] = await db
    .select()
    .from(users)
    .where(eq(users.externalId, externalId))
    .for('share');
  if (account) return account.id;

  const [holder] = await db.select().from(users).where(eq(users.email, email));
  const hasPassword = holder?.authProvider === 'password';
  throw conflict(
    text(hasPassword ? 'accounts.external.usePassword' : 'accounts.external.emailHeld'),
  );
}

export const externalSignInHandlers: Handlers<typeof externalSignInRoutes> = {
  async beginExternalSignIn({ body: { client }, language, ip }, context) {
    const provider = found(context.identity);
    await countAttempt(context, signInsPerAddress, ip);
    const checks = { state: newSecret(), nonce: newSecret(), codeVerifier: newSecret() };
    const url = await provider
      .signInUrl(returnUrl(context), checks, language)
      .catch(providerFailed(context));

    const deviceSecret = newSecret();
    await context.db.insert(externalSignIns).values({
      ...checks,
      client,
      deviceSecretHash: sha256(deviceSecret),
      expiresAt: secondsFromNow(minutesToFinish * 60),
    });
    return { url, deviceSecret };
  },

  // The code is only passed on, never kept: finishing takes both it and the device's secret.
  async returnFromProvider({ query }, { db, publicUrl }) {
    const [begun] = await db
      .select({ client: externalSignIns.client })
      .from(externalSignIns)
      .where(eq(externalSignIns.state, query.state ?? ''));
    const page = begun?.client === 'phone' ? phoneSignInUrl : `${publicUrl()}/${signInPage}`;
    const answer = Buffer.from(new URLSearchParams(query).toString()).toString('base64url');
    return { location: `${page}?answer=${answer}` };
  },

  async finishExternalSignIn({ body: { answer, deviceSecret }, language, commit }, context) {
    const provider = found(context.identity);
    const answeredUrl = new URL(returnUrl(context));
    answeredUrl.search = Buffer.from(answer, 'base64url').toString();

    const [begun] = await context.db
      .delete(externalSignIns)
      .where(
        and(
          eq(externalSignIns.deviceSecretHash, sha256(deviceSecret)),
          gt(externalSignIns.expiresAt, sql`now()`),
        ),
      )
      .returning();
    const identity =
      begun?.state === answeredUrl.searchParams.get('state') &&
      (await provider.identify(answeredUrl, begun).catch(providerFailed(context)));
    if (!identity) throw new Refusal(422, text('accounts.external.unfinished'));

    return commit(async (tx) => startSession(tx, await accountOf(tx, identity, language)));
  },
};
