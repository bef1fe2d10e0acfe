import type { RouteName } from '@marketplace/contract/routes';
import { describe, expect, test } from 'vitest';
import { onPostgres } from './support/database';
import { offerBody, sendOffer } from './support/offers';
import { fundWallet, signUp, signUpAdmin, signUpOwner } from './support/people';
import { startTestServer } from './support/server';

const server = await startTestServer();
const sender = await signUp(server);
const store = await signUpOwner(server);
const outsiders = [await signUp(server), await signUpOwner(server), await signUpAdmin(server)];
const people = { sender, store };
await fundWallet(server, store, 10_000_000);
const body = await offerBody(sender, store.storeId);

const moves = {
  accept: ['acceptOffer', {}],
  decline: ['declineOffer', {}],
  counter: ['counterOffer', { priceCents: 4000 }],
  withdraw: ['withdrawOffer', {}],
  allow: ['allowWallet', { allowed: true }],
  forbid: ['allowWallet', { allowed: false }],
  wallet: ['settleOffer', { method: 'wallet' }],
  inPerson: ['settleOffer', { method: 'in_person' }],
  callOff: ['settleOffer', { method: 'called_off', note: 'It never came' }],
} satisfies Record<string, [RouteName, object]>;
type Move = keyof typeof moves;
type Party = keyof typeof people;

const make = (person: typeof sender, move: Move, id: string) =>
  person.attempt(moves[move][0], { params: { id }, body: moves[move][1] });

const paths = {
  submitted: [],
  countered: [['store', 'counter']],
  accepted: [['store', 'accept']],
  consented: [
    ['store', 'accept'],
    ['sender', 'allow'],
  ],
  settled: [
    ['store', 'accept'],
    ['store', 'inPerson'],
  ],
  declined: [['store', 'decline']],
  withdrawn: [['sender', 'withdraw']],
} satisfies Record<string, [Party, Move][]>;
type State = keyof typeof paths;

async function offerIn(state: State) {
  const { id } = await sender.call('sendOffer', { body });
  for (const [party, move] of paths[state])
    expect((await make(people[party], move, id)).status).toBe(200);
  return id;
}

// Written out from the rules, not read from the flow table: [what the sender gets, what the store gets].
type Outcome = 'accepted' | 'declined' | 'countered' | 'withdrawn' | 403 | 409;
const closed: Record<Move, [Outcome, Outcome]> = {
  accept: [409, 409],
  decline: [409, 409],
  counter: [403, 409],
  withdraw: [409, 403],
  allow: [409, 403],
  forbid: [409, 403],
  wallet: [403, 409],
  inPerson: [403, 409],
  callOff: [409, 409],
};
const accepted: typeof closed = {
  ...closed,
  allow: ['accepted', 403],
  forbid: ['accepted', 403],
  inPerson: [403, 'accepted'],
  callOff: ['accepted', 'accepted'],
};
const outcomes: Record<State, typeof closed> = {
  submitted: {
    ...closed,
    accept: [403, 'accepted'],
    decline: [403, 'declined'],
    counter: [403, 'countered'],
    withdraw: ['withdrawn', 403],
  },
  countered: { ...closed, accept: ['accepted', 403], decline: ['declined', 403] },
  accepted,
  consented: { ...accepted, wallet: [403, 'accepted'] },
  settled: closed,
  declined: closed,
  withdrawn: closed,
};

describe.each(Object.keys(paths) as State[])('an offer that is %s', (state) => {
  test.each(Object.keys(moves) as Move[])('answers %s from each role', async (move) => {
    for (const [index, person] of [sender, store].entries()) {
      const id = await offerIn(state);
      const before = await sender.call('readOffer', { params: { id } });
      for (const outsider of outsiders) expect((await make(outsider, move, id)).status).toBe(404);

      const { status } = await make(person, move, id);
      const after = await sender.call('readOffer', { params: { id } });
      expect(status === 200 ? after.status : status).toBe(outcomes[state][move][index]);
      if (status !== 200) expect(after).toEqual(before);
    }
  });
});

test('a counter that the sender accepts becomes the agreed price, with one timeline for both', async () => {
  const owner = await signUpOwner(server, { streetAddress: 'Musterstraße 1' });
  const params = { id: (await sendOffer(sender, owner.storeId)).id };
  const countered = await owner.call('counterOffer', {
    params,
    body: { priceCents: 4000, note: 'Scratched' },
  });
  expect(countered).toMatchObject({
    agreedPriceCents: null,
    storeStreetAddress: null,
    stage: 'waiting',
  });

  const offer = await sender.call('acceptOffer', { params });
  expect(offer).toMatchObject({
    agreedPriceCents: 4000,
    storeNote: 'Scratched',
    storeStreetAddress: 'Musterstraße 1',
    stage: 'to_settle',
    timeline: [
      { move: 'submit', by: 'sender', priceCents: 5000, note: null },
      { move: 'counter', by: 'store', priceCents: 4000, note: 'Scratched' },
      { move: 'accept', by: 'sender', priceCents: 4000, note: null },
    ],
  });
  const storesView = await owner.call('readOffer', { params });
  expect(storesView).toEqual({ ...offer, role: 'store' });
  expect(JSON.stringify(storesView)).not.toContain(sender.email);
});

test.each([5000, 99, 100_000_001, 40.5])(
  'a counter of %d cents is refused at its field',
  async (priceCents) => {
    const params = { id: await offerIn('submitted') };
    const refusal = await store.attempt('counterOffer', { params, body: { priceCents } });
    expect(refusal.status).toBe(422);
    expect(Object.keys(refusal.fields!)).toEqual(['priceCents']);
  },
);

test.runIf(onPostgres)('accept racing withdraw has exactly one winner, 200 times', async () => {
  for (let round = 0; round < 200; round++) {
    const id = await offerIn('submitted');
    const [accept, withdraw] = await Promise.all([
      make(store, 'accept', id),
      make(sender, 'withdraw', id),
    ]);
    expect([accept.status, withdraw.status].sort()).toEqual([200, 409]);
    const { status, timeline } = await sender.call('readOffer', { params: { id } });
    expect(status).toBe(accept.status === 200 ? 'accepted' : 'withdrawn');
    expect(timeline).toHaveLength(2);
  }
});
