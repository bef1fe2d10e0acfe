import type { OrderStatus } from '@marketplace/contract/orderFlow';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../../src/core/refusal';
import { transact } from '../../src/core/transaction';
import { closeOrder, refundOrder } from '../../src/modules/orders/moves';
import { checkOut, onPaymentPage, placeOrder } from '../support/orders';
import { signUp, signUpAdmin, signUpOwner } from '../support/people';
import { addProduct, putInCart } from '../support/products';
import { balanceOf, openShop } from './shop';

const shop = await openShop();
const [buyer, store, admin] = [await signUp(shop), shop.owners[0], await signUpAdmin(shop)];
const outsiders = [await signUp(shop), await signUpOwner(shop), admin];
const parties = { buyer, store };
const body = { trackingNumber: '3S123' };

const routeOf = {
  pay: 'payOrder',
  ship: 'shipOrder',
  deliver: 'deliverOrder',
  cancel: 'cancelOrder',
} as const;
type Move = keyof typeof routeOf;
const adminMoves = { refund: refundOrder, close: closeOrder };

const byStore = (move: Move, id: string) => store.call(routeOf[move], { params: { id }, body });
const read = (id: string) => buyer.call('readOrder', { params: { id } });
const byAdmin = (move: keyof typeof adminMoves, id: string) =>
  transact(shop.context, (tx) => adminMoves[move](tx, id, admin.id, 'Asked by the buyer'));

type State = OrderStatus | 'refunding';
const paths: Partial<Record<State, Move[]>> = {
  shipped: ['ship'],
  delivered: ['ship', 'deliver'],
  cancelled: ['cancel'],
  refunded: ['cancel'],
  refunding: ['ship'],
};

async function orderIn(state: State) {
  let id: string;
  if (state === 'pending_payment' || state === 'cancelled' || state === 'refunding') {
    await putInCart(buyer, (await addProduct(store)).id);
    const { orders, paymentUrl } = await checkOut(buyer, 'card');
    if (state === 'refunding') await onPaymentPage(paymentUrl, 'pay');
    id = orders[0]!.id;
  } else {
    ({ id } = await placeOrder(shop, buyer, store));
  }
  for (const move of paths[state] ?? []) await byStore(move, id);
  if (state === 'refunding') await byAdmin('refund', id);
  return id;
}
shop.sandbox.behaviour.refundStatus = 'pending';

// Written out from the rules, not read from the flow table: [what the buyer gets, what the store gets].
type Outcome = OrderStatus | 403 | 409;
type Row = Record<Move, [Outcome, Outcome]> & Record<keyof typeof adminMoves, Outcome>;
const closed: Row = {
  pay: [409, 403],
  ship: [403, 409],
  deliver: [403, 409],
  cancel: [409, 409],
  refund: 409,
  close: 409,
};
const rules: Record<State, Row> = {
  pending_payment: {
    ...closed,
    pay: ['pending_payment', 403],
    cancel: [403, 'cancelled'],
    close: 'cancelled',
  },
  paid: { ...closed, ship: [403, 'shipped'], cancel: ['refunded', 'refunded'], close: 'refunded' },
  shipped: { ...closed, deliver: [403, 'delivered'], refund: 'refunded', close: 'delivered' },
  delivered: { ...closed, refund: 'refunded' },
  cancelled: closed,
  refunded: closed,
  refunding: closed,
};

describe.each(Object.keys(rules) as State[])('an order that is %s', (state) => {
  /** A refused move must leave the order as it was, so that order serves the next move too. */
  let untouched: string | undefined;
  async function expectOutcome(expected: Outcome, make: (id: string) => Promise<number>) {
    const id = (untouched ??= await orderIn(state));
    const before = await read(id);
    const status = await make(id);
    if (typeof expected === 'number')
      return expect([status, await read(id)]).toEqual([expected, before]);
    untouched = undefined;
    expect([status, (await read(id)).status]).toEqual([200, expected]);
  }

  test.each(Object.keys(routeOf) as Move[])('%s', async (move) => {
    for (const [side, person] of Object.values(parties).entries()) {
      const make = async (id: string) =>
        (await person.attempt(routeOf[move], { params: { id }, body })).status;
      await expectOutcome(rules[state][move][side]!, make);
    }
    const params = { id: (untouched ??= await orderIn(state)) };
    for (const outsider of outsiders) {
      expect((await outsider.attempt(routeOf[move], { params, body })).status).toBe(404);
    }
  });

  test.each(['refund', 'close'] as const)('an admin asks to %s', (move) =>
    expectOutcome(rules[state][move], (id) =>
      byAdmin(move, id).then(
        () => 200,
        (error: unknown) => (error instanceof Refusal ? error.status : Promise.reject(error)),
      ),
    ),
  );

  test('has a receipt only if it was ever paid', async () => {
    const { status } = await buyer.request('readReceipt', { params: { id: await orderIn(state) } });
    expect(status).toBe(state === 'pending_payment' || state === 'cancelled' ? 409 : 200);
  });
});

test('points are credited on delivery, and go with the refund', async () => {
  const person = await signUp(shop);
  const { id } = await placeOrder(shop, person, shop.owners[1]);
  const points = async () => (await person.call('readAccount')).loyaltyPoints;
  await shop.owners[1].call('shipOrder', { params: { id }, body });
  expect(await points()).toBe(0);
  const delivered = await shop.owners[1].call('deliverOrder', { params: { id } });
  expect([delivered.totalCents, delivered.pointsEarned, await points()]).toEqual([2990, 29, 29]);

  await byAdmin('refund', id);
  expect([await points(), await balanceOf(person)]).toEqual([0, 2990]);
  const { timeline, pointsEarned } = await person.call('readOrder', { params: { id } });
  expect([pointsEarned, timeline.map(({ move, by }) => `${by} ${move}`)]).toEqual([
    0,
    [
      'buyer place',
      'system pay',
      'store ship',
      'store deliver',
      'admin refund',
      'system return_money',
    ],
  ]);
});

test('the lists page without gaps or repeats', async () => {
  const owner = await signUpOwner(shop);
  const placed = [];
  for (let n = 0; n < 21; n++) placed.unshift((await placeOrder(shop, buyer, owner)).id);
  const first = await owner.call('listOrders', { query: { role: 'store' } });
  const rest = await owner.call('listOrders', {
    query: { role: 'store', cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(placed);
  expect((await buyer.call('listOrders', { query: { role: 'store' } })).items).toEqual([]);
});
