import { sessionEndedCloseCode } from '@marketplace/contract/socket';
import { expect, test, vi } from 'vitest';
import { offerBody, sendOffer } from '../support/offers';
import {
  checkOut,
  checkoutBody,
  onPaymentPage,
  placeOrder,
  startServerWithPayments,
} from '../support/orders';
import {
  fundWallet,
  password,
  signUp,
  signUpAdmin,
  signUpOwner,
  type Owner,
  type Person,
} from '../support/people';
import { addProduct, putInCart } from '../support/products';
import { openSocket } from '../support/socket';
import { repairBody } from './dealings';

const server = await startServerWithPayments();
const { visitor } = server;
const twoParties = () => Promise.all([signUp(server), signUpOwner(server)]);
const about = ({ id }: { id: string }) => ({ params: { id } });

async function requestRepair(customer: Person, owner: Owner) {
  return about(
    await customer.call('requestRepair', { body: await repairBody(customer, owner.storeId) }),
  );
}

async function quotedRepair(customer: Person, owner: Owner) {
  const repair = await requestRepair(customer, owner);
  await owner.call('quoteRepair', { ...repair, body: { quoteCents: 900, quoteEtaDays: 2 } });
  return repair;
}

async function expectBlocked(parties: Person[], blocker: string) {
  for (const party of parties) {
    expect((await party.call('previewDeletion')).blockers).toEqual([blocker]);
    expect(await party.attempt('deleteAccount')).toMatchObject({
      status: 409,
      code: `erasure.blockedBy.${blocker}`,
    });
  }
}

test('deletion signs out everywhere, and frees the email', async () => {
  const person = await signUp(server);
  const body = { email: person.email, password, displayName: 'Again' };
  const { closed } = await openSocket(server, await visitor.call('signIn', { body }));
  await person.call('deleteAccount');

  expect(await closed).toBe(sessionEndedCloseCode);
  expect((await person.attempt('readAccount')).status).toBe(401);
  expect((await visitor.attempt('signIn', { body })).status).toBe(401);
  expect((await visitor.call('signUp', { body })).user.id).not.toBe(person.id);
});

test('nobody loses more money than they agreed to', async () => {
  const person = await signUp(server);
  await fundWallet(server, person, 1000);
  const query = await person.call('previewDeletion');
  expect(query).toEqual({ lostBalanceCents: 1000, blockers: [], closesDeals: false });
  await fundWallet(server, person, 250);
  expect(await person.attempt('deleteAccount', { query })).toMatchObject({
    status: 409,
    message: expect.stringContaining('€12.50'),
  });
  await person.call('deleteAccount', { query: { lostBalanceCents: 1250 } });
});

test.each([
  ['customer', ['withdrawn', 'declined', 'cancelled', 'cancelled', 'cancelled']],
  ['owner', ['declined', 'declined', 'declined', 'cancelled', 'cancelled']],
])('the system closes the open deals of a leaving %s', async (side, statuses) => {
  const [customer, owner] = await twoParties();
  const offers = [
    about(await sendOffer(customer, owner.storeId)),
    about(await sendOffer(customer, owner.storeId)),
  ];
  await owner.call('counterOffer', { ...offers[1], body: { priceCents: 4000 } });
  const repairs = [
    await requestRepair(customer, owner),
    await quotedRepair(customer, owner),
    await quotedRepair(customer, owner),
  ];
  await customer.call('acceptRepair', repairs[2]);

  const [leaving, staying] = side === 'customer' ? [customer, owner] : [owner, customer];
  expect((await leaving.call('previewDeletion')).closesDeals).toBe(true);
  await leaving.call('deleteAccount');
  const deals = await Promise.all([
    ...offers.map((offer) => staying.call('readOffer', offer)),
    ...repairs.map((repair) => staying.call('readRepair', repair)),
  ]);
  expect(deals.map(({ status }) => status)).toEqual(statuses);
  expect(deals.map(({ timeline }) => timeline.at(-1)?.by)).toEqual(Array(5).fill('system'));
});

test('an unsettled offer blocks both parties, and a refusal changes nothing', async () => {
  const [customer, owner] = await twoParties();
  const [accepted, open] = [
    about(await sendOffer(customer, owner.storeId)),
    about(await sendOffer(customer, owner.storeId)),
  ];
  await owner.call('acceptOffer', accepted);
  await expectBlocked([customer, owner], 'unsettledOffer');
  expect(await customer.call('readOffer', open)).toMatchObject({
    status: 'submitted',
    store: { status: 'verified' },
  });

  await owner.call('settleOffer', { ...accepted, body: { method: 'in_person' } });
  await owner.call('deleteAccount');
});

test('a device at the shop blocks both parties', async () => {
  const [customer, owner] = await twoParties();
  const repair = await quotedRepair(customer, owner);
  await customer.call('acceptRepair', repair);
  for (const move of ['startRepair', 'readyRepair'] as const) {
    await owner.call(move, repair);
    await expectBlocked([customer, owner], 'deviceAtShop');
  }
  await owner.call('completeRepair', repair);
  await customer.call('deleteAccount');
});

test('an open order blocks both parties', async () => {
  const [customer, owner] = await twoParties();
  const order = about(await placeOrder(server, customer, owner));
  await expectBlocked([customer, owner], 'openOrder');
  await owner.call('shipOrder', { ...order, body: { trackingNumber: '3S123456' } });
  await expectBlocked([customer, owner], 'openOrder');
  await owner.call('deliverOrder', order);
  await customer.call('deleteAccount');
});

test('an unpaid order blocks both parties, and so does a refund that has not arrived', async () => {
  const [customer, owner] = await twoParties();
  await putInCart(customer, (await addProduct(owner)).id);
  const { orders, paymentUrl } = await checkOut(customer, 'card');
  const order = about(orders[0]!);
  await expectBlocked([customer, owner], 'openOrder');

  await onPaymentPage(paymentUrl, 'pay');
  await expect
    .poll(async () => (await customer.call('readOrder', order)).status, { timeout: 20_000 })
    .toBe('paid');
  vi.spyOn(server.context.payments!, 'refund').mockResolvedValueOnce({ status: 'pending' });
  await customer.call('cancelOrder', order);
  await expectBlocked([customer, owner], 'refund');
});

test.each(['customer', 'owner'])(
  'of a checkout and a leaving %s, exactly one wins',
  async (side) => {
    for (let round = 0; round < 4; round++) {
      const [customer, owner] = await twoParties();
      await fundWallet(
        server,
        customer,
        (await putInCart(customer, (await addProduct(owner)).id)).totalCents,
      );
      const body = await checkoutBody(customer, 'app_wallet');
      const answers = await Promise.all([
        customer.attempt('checkOut', { body }),
        (side === 'customer' ? customer : owner).attempt('deleteAccount'),
      ]);
      expect(
        answers
          .map(({ status }) => status)
          .sort()
          .join(),
      ).toMatch(/^20[01],40[19]$/);
    }
  },
);

test('the store is hidden at once, and no admin can bring it back', async () => {
  const owner = await signUpOwner(server);
  const [store, product] = [about({ id: owner.storeId }), about(await addProduct(owner))];
  await owner.call('deleteAccount');
  expect((await (await signUpAdmin(server)).attempt('verifyStore', store)).status).toBe(404);
  expect((await visitor.attempt('readStore', store)).status).toBe(404);
  expect((await (await signUp(server)).attempt('readProduct', product)).status).toBe(404);
});

test.each(['customer', 'owner'])(
  'deals that race a leaving %s are closed, refused, or block it',
  async (side) => {
    for (let round = 0; round < 6; round++) {
      const [customer, owner] = await twoParties();
      const [leaving, staying] = side === 'customer' ? [customer, owner] : [owner, customer];
      const body = await offerBody(customer, owner.storeId);
      const first = about(await customer.call('sendOffer', { body }));

      const [deletion, ...others] = await Promise.all([
        leaving.attempt('deleteAccount'),
        ...(round % 2 ? [owner.attempt('acceptOffer', first)] : []),
        ...[1, 2, 3].map(() => customer.attempt('sendOffer', { body })),
      ]);
      expect(others.filter(({ status }) => status >= 500)).toEqual([]);
      const role = side === 'customer' ? 'store' : 'sender';
      const statuses = (await staying.call('listOffers', { query: { role } })).items.map(
        ({ status }) => status,
      );
      if (deletion.status === 200) expect(statuses.join()).not.toMatch(/submitted|accepted/);
      else expect([deletion.status, statuses]).toEqual([409, expect.arrayContaining(['accepted'])]);
    }
  },
);
