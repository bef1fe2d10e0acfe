import { judgeMove } from '@marketplace/contract/flow';
import { offerFlow, offerStage } from '@marketplace/contract/offerFlow';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stores } from '../src/db/schema/stores';
import { offerBody, sendOffer } from './support/offers';
import { fundWallet, signUp, signUpOwner, type Person } from './support/people';
import { startTestServer } from './support/server';

const server = await startTestServer();
const payByWallet = { method: 'wallet' } as const;

const balanceOf = async (person: Person) => (await person.call('readAccount')).walletBalanceCents;

async function ledgerOf(person: Person, cursor?: string): Promise<number> {
  const { items, nextCursor } = await person.call('listWalletTransactions', { query: { cursor } });
  const sum = items.reduce((total, { amountCents }) => total + amountCents, 0);
  return sum + (nextCursor ? await ledgerOf(person, nextCursor) : 0);
}

/** Countered at €40, accepted, and allowed into the wallet. */
async function agreedDeal(ownersCents: number) {
  const [sender, owner] = [await signUp(server), await signUpOwner(server)];
  await fundWallet(server, owner, ownersCents);
  const params = { id: (await sendOffer(sender, owner.storeId)).id };
  await owner.call('counterOffer', { params, body: { priceCents: 4000 } });
  await sender.call('acceptOffer', { params });
  await sender.call('allowWallet', { params, body: { allowed: true } });
  return { sender, owner, params };
}

test('twenty parallel settlements pay the agreed price once', async () => {
  const { sender, owner, params } = await agreedDeal(100_000);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => owner.attempt('settleOffer', { params, body: payByWallet })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array<number>(19).fill(409)]);
  expect([await balanceOf(sender), await balanceOf(owner)]).toEqual([4000, 96_000]);
  expect((await sender.call('listWalletTransactions')).items).toMatchObject([
    { amountCents: 4000, reason: 'offer_payout', refId: params.id },
  ]);
});

test('a short wallet or a consent taken back pays nothing and leaves the offer to settle', async () => {
  const { sender, owner, params } = await agreedDeal(3999);
  const settle = () => owner.attempt('settleOffer', { params, body: payByWallet });
  expect(await settle()).toMatchObject({ status: 409, code: 'wallet.insufficient' });

  await fundWallet(server, owner, 1);
  await sender.call('allowWallet', { params, body: { allowed: false } });
  expect(await settle()).toMatchObject({ status: 409, code: 'offers.walletNotAllowed' });
  expect([await balanceOf(sender), await balanceOf(owner)]).toEqual([0, 4000]);
  expect(await sender.call('readOffer', { params })).toMatchObject({
    settlement: null,
    stage: 'to_settle',
  });
});

test('a suspended store still settles', async () => {
  const { sender, owner, params } = await agreedDeal(4000);
  await server.db.update(stores).set({ status: 'suspended' }).where(eq(stores.id, owner.storeId));
  await owner.call('settleOffer', { params, body: payByWallet });
  expect(await balanceOf(sender)).toBe(4000);
});

test('calling off needs a note', async () => {
  const { sender, params } = await agreedDeal(1);
  const refusal = await sender.attempt('settleOffer', {
    params,
    body: { method: 'called_off', note: ' ' },
  });
  expect(refusal).toMatchObject({ status: 422, fields: { note: 'Say why the deal is off.' } });
});

test('any sequence of moves keeps the flow legal and the wallets’ sum unchanged', async () => {
  const people = { sender: await signUp(server), store: await signUpOwner(server) };
  const funds = 30_000;
  await fundWallet(server, people.store, funds);
  const body = await offerBody(people.sender, people.store.storeId);
  const requests = {
    accept: ['acceptOffer', {}],
    decline: ['declineOffer', {}],
    withdraw: ['withdrawOffer', {}],
    counter: ['counterOffer', { priceCents: 4000 }],
    allow_wallet: ['allowWallet', { allowed: true }],
    forbid_wallet: ['allowWallet', { allowed: false }],
    settle_wallet: ['settleOffer', payByWallet],
    settle_in_person: ['settleOffer', { method: 'in_person' }],
    settle_called_off: ['settleOffer', { method: 'called_off', note: 'Kept it' }],
  } as const;
  const step = fc.oneof(
    fc.tuple(
      fc.constantFrom('sender', 'store'),
      fc.constantFrom(...(Object.keys(requests) as (keyof typeof requests)[])),
    ),
    // Chance alone would seldom get as far as a payout.
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        ['store', 'accept'],
        ['sender', 'allow_wallet'],
        ['store', 'settle_wallet'],
      ),
    },
  );

  let paidOut = 0;
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 6, maxLength: 14 }),
    async (steps) => {
      let offer = await people.sender.call('sendOffer', { body });
      const params = { id: offer.id };
      for (const [role, move] of steps) {
        const verdict = judgeMove(offerFlow, offer, move, role);
        const short = move === 'settle_wallet' && funds - paidOut < offer.agreedPriceCents!;
        const { status } = await people[role].attempt(requests[move][0], {
          params,
          body: requests[move][1],
        });
        const after = await people.sender.call('readOffer', { params });
        if (verdict.outcome === 'allowed' && !short) {
          expect([status, after.status]).toEqual([200, verdict.to]);
          if (move === 'settle_wallet') paidOut += after.agreedPriceCents!;
        } else {
          expect([403, 409]).toContain(status);
          expect(after).toEqual(offer);
        }
        offer = after;
      }
      expect(offer.stage).toBe(offerStage(offer.status, offer.settlement !== null));
      expect([await balanceOf(people.sender), await ledgerOf(people.sender)]).toEqual([
        paidOut,
        paidOut,
      ]);
      expect([await balanceOf(people.store), await ledgerOf(people.store)]).toEqual([
        funds - paidOut,
        funds - paidOut,
      ]);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 40 });
  expect(paidOut).toBeGreaterThan(funds - 5000);
});
