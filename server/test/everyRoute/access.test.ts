import { describe, expect, test } from 'vitest';
import { signUp, signUpAdmin, signUpOwner } from '../support/people';
import { startTestServer } from '../support/server';
import { collectionOf, everyRoute, send, soundRequest } from './requests';
import { buildWorld } from './world';

/** Opening a route to people without a session is a decision, so it is made here too. */
const openToAnyone = [
  'beginExternalSignIn',
  'checkHealth',
  'finishExternalSignIn',
  'listCategories',
  'listFeaturedProducts',
  'listProducts',
  'listSignInMethods',
  'listStores',
  'readPhoto',
  'readProduct',
  'readStore',
  'receivePaymentWebhook',
  'requestPasswordReset',
  'resetPassword',
  'returnFromProvider',
  'revokeSession',
  'signIn',
  'signUp',
];

/** They name a public record, and read it or change only what is the caller's own. */
const aboutPublicRecords = [
  'readProduct',
  'readStore',
  'removeFromWishlist',
  'saveToWishlist',
  'setCartQuantity',
];

const world = await buildWorld(await startTestServer());

// New people each time, since a route may sign them out or delete them.
const outsiders = {
  'someone signed out': async () => ({ token: undefined }),
  'a stranger': signUp,
  'another store': signUpOwner,
  'an admin': signUpAdmin,
};

/** All that the two parties can read of their own. */
function partiesView() {
  const reads = everyRoute.filter(
    ([, route]) => route.method === 'GET' && route.access === 'user' && !route.download,
  );
  return Promise.all(
    world.parties.flatMap(({ token }) =>
      reads.map(([, route]) => send(world, route, soundRequest(route, world), token)),
    ),
  );
}

/** The last view, for as long as no outsider has done something that they may do. */
let standingView: Awaited<ReturnType<typeof partiesView>> | undefined;

test('no other route is open to anyone', () => {
  const open = everyRoute.filter(([, route]) => route.access === 'anyone').map(([name]) => name);
  expect(open.sort()).toEqual(openToAnyone.sort());
});

describe.each(everyRoute)('%s', (name, route) => {
  const ask = (token?: string) => send(world, route, soundRequest(route, world), token);

  function refusalFor(outsider: string): number | undefined {
    if (outsider === 'someone signed out' && route.access !== 'anyone') return 401;
    if (route.access === 'admin') return 403;
    return route.params && !aboutPublicRecords.includes(name) ? 404 : undefined;
  }

  test('tells outsiders nothing, and lets them change nothing', async () => {
    const changesARecord = route.method !== 'GET' && route.params;
    const before = changesARecord && (standingView ?? (await partiesView()));
    if (route.method !== 'GET') standingView = undefined;
    for (const [outsider, arrive] of Object.entries(outsiders)) {
      if (outsider === 'an admin' && route.access === 'admin') continue;
      const { status, text } = await ask((await arrive(world.server)).token);
      const refusal = refusalFor(outsider);
      if (refusal) expect(status, `${outsider}: ${text}`).toBe(refusal);
      else expect(status, `${outsider}: ${text}`).toBeLessThan(500);
      expect(
        world.secrets.filter((secret) => text.includes(secret)),
        outsider,
      ).toEqual([]);
    }
    expect((await ask('made-up')).status).toBe(401);
    if (changesARecord) expect((standingView = await partiesView())).toEqual(before);
  });

  // Otherwise the refusals above could come from a wrong id.
  if (route.method === 'GET' && collectionOf(route)) {
    test('answers someone who is entitled to it', async () => {
      const entitled = route.access === 'admin' ? [world.admin] : world.parties;
      const answers = await Promise.all(entitled.map(({ token }) => ask(token)));
      expect(answers.map(({ status }) => status)).toContain(200);
    });
  }
});
