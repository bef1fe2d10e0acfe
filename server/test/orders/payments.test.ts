import { setTimeout } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { transact } from '../../src/core/transaction';
import { payments, refunds } from '../../src/db/schema/orders';
import { openBooks, type SandboxPayment } from '../../src/demo/sandbox/books';
import {
  listFailingRefunds,
  refundFailures,
  retryDueRefunds,
  retryRefund,
} from '../../src/modules/orders/refunds';
import { sweepUnpaidOrders } from '../../src/modules/orders/sweep';
import { signatureHeader, signWebhook } from '../../src/services/payments/hyperswitch';
import { onPaymentPage } from '../support/orders';
import { fundWallet, type Person } from '../support/people';
import { balanceOf, eventually, openShop, refOf, statusesOf } from './shop';

const shop = await openShop();
const { books, behaviour, provider, sendWebhook } = shop.sandbox;
const longAgo = new Date(0).toISOString();

afterEach(() => {
  vi.restoreAllMocks();
  Object.assign(behaviour, { sendsWebhooks: true, refundStatus: 'succeeded' });
});

/** The bank takes the money, whatever the payment's page last said. */
function bankSettles(ref: string, changes: Partial<SandboxPayment> = {}) {
  const payment = books.payments.get(ref)!;
  const settled = books.save({
    ...payment,
    status: 'succeeded',
    amount_received: payment.amount,
    ...changes,
  });
  return sendWebhook('payment_details', settled);
}

/** The provider does what it was asked, and its answer is lost. */
function loseNextAnswer(name: 'create' | 'refund') {
  const call = provider[name];
  vi.spyOn(provider, name).mockImplementationOnce(async (request: unknown) => {
    await call(request as never);
    throw new Error('timed out');
  });
}

const payAgain = (buyer: Person, { id }: { id: string }, body = {}) =>
  buyer.call('payOrder', { params: { id }, body });

describe('webhooks', () => {
  test('a forged one is refused, and a signed one is believed no further than the provider confirms', async () => {
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    const claim = { payment_id: refOf(paymentUrl), status: 'succeeded', amount: 5188 };
    const bytes = Buffer.from(
      JSON.stringify({ content: { type: 'payment_details', object: claim } }),
    );
    for (const signature of ['', 'abc', signWebhook(bytes, 'a guess')]) {
      const headers = { [signatureHeader]: signature };
      expect((await shop.visitor.attempt('receivePaymentWebhook', { bytes, headers })).status).toBe(
        401,
      );
    }
    expect((await sendWebhook('payment_details', claim)).status).toBe(200);
    expect((await sendWebhook('payment_details', { payment_id: 'not_ours' })).status).toBe(200);
    expect(await statusesOf(buyer, orders)).toEqual(['pending_payment', 'pending_payment']);
  });

  test('repeated and out of order, they pay once', async () => {
    behaviour.sendsWebhooks = false;
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'pay');
    const about = (status: string) =>
      sendWebhook('payment_details', { payment_id: refOf(paymentUrl), status });
    await Promise.all(['succeeded', 'succeeded', 'processing', 'succeeded'].map(about));
    await about('failed');
    const order = await buyer.call('readOrder', { params: { id: orders[0]!.id } });
    expect(order.timeline.map(({ move }) => move)).toEqual(['place', 'pay']);
    expect(await shop.db.$count(refunds, eq(refunds.buyerId, buyer.id))).toBe(0);
  });

  test('a lost one is made up for while the buyer watches the order', async () => {
    behaviour.sendsWebhooks = false;
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'pay');
    await shop.db
      .update(payments)
      .set({ checkedAt: longAgo })
      .where(eq(payments.buyerId, buyer.id));
    await eventually(async () => expect(await statusesOf(buyer, orders)).toEqual(['paid', 'paid']));
  });

  test.each([{ amount_received: 5000 }, { currency: 'USD' }])(
    'a payment with %o pays for nothing and goes back',
    async (odd) => {
      const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
      await bankSettles(refOf(paymentUrl), odd);
      await shop.expectProviderToKeep(refOf(paymentUrl), 0);
      expect(await statusesOf(buyer, orders)).toEqual(['pending_payment', 'pending_payment']);
    },
  );
});

describe('the sweep', () => {
  test('waits 30 minutes, then closes the page and puts the goods back in stock and in the cart', async () => {
    const { buyer, goods, orders, paymentUrl } = await shop.checkOutBoth();
    const { payment, createdAt } = orders[0]!;
    expect((Date.parse(payment!.payBy) - Date.parse(createdAt)) / 60_000).toBeCloseTo(30, 0);
    await sweepUnpaidOrders.run(shop.context);
    expect(await statusesOf(buyer, orders)).toEqual(['pending_payment', 'pending_payment']);

    await shop.sweepAfterDeadline(buyer);
    await onPaymentPage(paymentUrl, 'pay');
    expect(await statusesOf(buyer, orders)).toEqual(['cancelled', 'cancelled']);
    expect(books.payments.get(refOf(paymentUrl))!.status).toBe('cancelled');
    expect(await shop.stockOf(goods)).toEqual([3, 3]);
    expect((await buyer.call('readCart')).totalCents).toBe(5188);
  });

  test('asks the provider first', async () => {
    behaviour.sendsWebhooks = false;
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'pay');
    await shop.sweepAfterDeadline(buyer);
    expect(await statusesOf(buyer, orders)).toEqual(['paid', 'paid']);
  });

  test('money that comes later is refunded, and the orders stay cancelled', async () => {
    const { buyer, goods, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'stall');
    await shop.sweepAfterDeadline(buyer);
    await onPaymentPage(paymentUrl, 'pay');
    await eventually(async () =>
      expect(JSON.stringify(await buyer.call('listNotifications'))).toMatch(/no order needed/),
    );
    await shop.expectProviderToKeep(refOf(paymentUrl), 0);
    expect(await statusesOf(buyer, orders)).toEqual(['cancelled', 'cancelled']);
    expect(await shop.stockOf(goods)).toEqual([3, 3]);
  });

  test('a provider that took the payment and then times out gives it back once it answers', async () => {
    behaviour.sendsWebhooks = false;
    const outage = vi.spyOn(provider, 'retrieve').mockRejectedValue(new Error('timed out'));
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'pay');
    expect((await sendWebhook('payment_details', { payment_id: refOf(paymentUrl) })).status).toBe(
      503,
    );
    expect((await buyer.attempt('payOrder', { params: { id: orders[0]!.id } })).status).toBe(503);
    await shop.sweepAfterDeadline(buyer);
    expect(await statusesOf(buyer, orders)).toEqual(['cancelled', 'cancelled']);

    outage.mockRestore();
    await sweepUnpaidOrders.run(shop.context);
    await shop.expectProviderToKeep(refOf(paymentUrl), 0);
  });
});

describe('paying again', () => {
  test('reuses a payment that is open or processing', async () => {
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    expect((await payAgain(buyer, orders[1]!)).paymentUrl).toBe(paymentUrl);
    await onPaymentPage(paymentUrl, 'stall');
    expect((await payAgain(buyer, orders[1]!)).paymentUrl).toBe(paymentUrl);
    await fundWallet(shop, buyer, 9000);
    await expect(payAgain(buyer, orders[0]!, { paymentMethod: 'app_wallet' })).rejects.toThrow(
      '409',
    );
    expect(await balanceOf(buyer)).toBe(9000);
  });

  test('in another way cancels the open payment first', async () => {
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await fundWallet(shop, buyer, 9000);
    const again = await payAgain(buyer, orders[0]!, { paymentMethod: 'app_wallet' });
    expect(again.orders).toMatchObject(
      Array(2).fill({ status: 'paid', paymentMethod: 'app_wallet' }),
    );
    expect(books.payments.get(refOf(paymentUrl))!.status).toBe('cancelled');
    expect(await balanceOf(buyer)).toBe(9000 - 5188);
  });

  test('charges nothing if the first attempt turns out to have paid', async () => {
    behaviour.sendsWebhooks = false;
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'pay');
    await fundWallet(shop, buyer, 9000);
    const again = await payAgain(buyer, orders[0]!, { paymentMethod: 'app_wallet' });
    expect(again.orders).toMatchObject(Array(2).fill({ status: 'paid', paymentMethod: 'card' }));
    expect(await balanceOf(buyer)).toBe(9000);
  });

  test('refunds the surplus when the first attempt still succeeds', async () => {
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'fail');
    const second = await payAgain(buyer, orders[0]!);
    await onPaymentPage(second.paymentUrl, 'pay');
    await bankSettles(refOf(paymentUrl));
    await shop.expectProviderToKeep(refOf(paymentUrl), 0);
    await shop.expectProviderToKeep(refOf(second.paymentUrl), 5188);
    expect(await statusesOf(buyer, orders)).toEqual(['paid', 'paid']);
  });

  test.each([
    ['with one key', 'tap'],
    ['without a key', undefined],
  ])('a double tap %s makes one payment, whose page both taps get', async (_, idempotencyKey) => {
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'fail');
    const paymentsBefore = books.payments.size;
    const tap = () => buyer.call('payOrder', { params: { id: orders[0]!.id }, idempotencyKey });
    const { create } = provider;
    let secondTap: ReturnType<typeof tap> | undefined;
    // The second tap arrives while the provider's answer to the first is on its way.
    vi.spyOn(provider, 'create').mockImplementationOnce(async (payment) => {
      const page = await create(payment);
      secondTap = tap();
      return setTimeout(500, page);
    });

    const first = await tap();
    const second = await secondTap;
    expect(first.paymentUrl).toBeDefined();
    expect(second?.paymentUrl).toBe(first.paymentUrl);
    expect(books.payments.size).toBe(paymentsBefore + 1);
    await onPaymentPage(first.paymentUrl, 'pay');
    expect(await statusesOf(buyer, orders)).toEqual(['paid', 'paid']);
  });

  test('replaces a payment whose creation was never confirmed', async () => {
    loseNextAnswer('create');
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    expect([paymentUrl, orders[0]!.payment?.state]).toEqual([undefined, 'failed']);
    const lost = [...books.payments.keys()].at(-1)!;
    await onPaymentPage((await payAgain(buyer, orders[0]!)).paymentUrl, 'pay');
    expect(books.payments.get(lost)!.status).toBe('cancelled');
    expect(await statusesOf(buyer, orders)).toEqual(['paid', 'paid']);
  });
});

describe('refunds', () => {
  const failing = async () => (await listFailingRefunds(shop.context, undefined)).items;

  async function cancelPaidOrder() {
    const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
    await onPaymentPage(paymentUrl, 'pay');
    const params = { id: orders[0]!.id };
    expect(await buyer.call('cancelOrder', { params })).toMatchObject({
      status: 'cancelled',
      refundPending: true,
    });
    const mine = eq(refunds.orderId, params.id);
    return {
      ref: refOf(paymentUrl),
      refund: async () => (await shop.db.select().from(refunds).where(mine))[0]!,
      becomesRefunded: () =>
        eventually(async () => expect(await statusesOf(buyer, [params])).toEqual(['refunded'])),
      async retry() {
        await shop.db.update(refunds).set({ nextTryAt: longAgo }).where(mine);
        await retryDueRefunds.run(shop.context);
      },
    };
  }

  test('one whose answer was lost is not paid twice', async () => {
    loseNextAnswer('refund');
    const { ref, refund, retry, becomesRefunded } = await cancelPaidOrder();
    await eventually(async () => expect((await refund()).failures).toBe(1));
    await retry();
    await becomesRefunded();
    expect(books.payments.get(ref)!.refunds).toMatchObject([{ amount: 2500 }]);
    // As a restarted demo would read them.
    expect(openBooks(shop.sandboxFolder).payments.get(ref)).toEqual(books.payments.get(ref));
  });

  test('a pending one counts only when the provider says that it is done', async () => {
    behaviour.refundStatus = 'pending';
    const { ref, refund, retry, becomesRefunded } = await cancelPaidOrder();
    await retry();
    expect((await refund()).returnedAt).toBeNull();
    expect(await failing()).toEqual([]);
    await shop.db.update(refunds).set({ createdAt: longAgo }).where(eq(refunds.paymentRef, ref));
    expect(await failing()).toMatchObject([{ paymentRef: ref, failures: 0 }]);
    const [atProvider] = books.payments.get(ref)!.refunds;
    await sendWebhook('refund_details', Object.assign(atProvider!, { status: 'succeeded' }));
    await becomesRefunded();
  });

  test('one that keeps failing waits for an admin', async () => {
    behaviour.refundStatus = 'failed';
    const { ref, refund, retry, becomesRefunded } = await cancelPaidOrder();
    for (let n = 0; n < refundFailures.givenUp + 3; n++) await retry();
    expect(await failing()).toMatchObject([
      {
        amountCents: 2500,
        failures: refundFailures.givenUp,
        lastError: 'The bank refused the refund',
      },
    ]);

    behaviour.refundStatus = 'succeeded';
    const { id } = await refund();
    await transact(shop.context, (tx) => retryRefund(tx, id));
    await becomesRefunded();
    await shop.expectProviderToKeep(ref, 2688);
    expect(await failing()).toEqual([]);
  });
});

test('whatever happens, in any order, the buyer has paid for exactly the orders that stand', async () => {
  const deeds = [
    'pay',
    'fail',
    'stall',
    'settleFirst',
    'again',
    'wallet',
    'storeCancels',
    'buyerCancels',
    'sweep',
  ] as const;
  const story = fc.array(fc.array(fc.constantFrom(...deeds), { minLength: 1, maxLength: 2 }), {
    minLength: 2,
    maxLength: 5,
  });

  await fc.assert(
    fc.asyncProperty(story, async (moments) => {
      const { buyer, goods, orders, paymentUrl: firstUrl } = await shop.checkOutBoth();
      await fundWallet(shop, buyer, 10_000);
      const [first, second] = orders.map(({ id }) => ({ params: { id } }));
      let url = firstUrl;
      async function act(deed: (typeof deeds)[number]) {
        if (deed === 'pay' || deed === 'fail' || deed === 'stall') return onPaymentPage(url, deed);
        if (deed === 'settleFirst') return bankSettles(refOf(firstUrl));
        if (deed === 'storeCancels') return shop.owners[1].request('cancelOrder', second);
        if (deed === 'buyerCancels') return buyer.request('cancelOrder', first);
        if (deed === 'sweep') return shop.sweepAfterDeadline(buyer);
        const body = { paymentMethod: deed === 'wallet' ? 'app_wallet' : 'card' };
        const answer = await buyer.request('payOrder', { ...first, body });
        url = ((await answer.json()) as { paymentUrl?: string }).paymentUrl ?? url;
        return answer;
      }
      for (const together of moments) {
        for (const answer of await Promise.all(together.map(act)))
          expect(answer?.status ?? 200).toBeLessThan(500);
      }
      await shop.sweepAfterDeadline(buyer);

      const [a, b] = (await statusesOf(buyer, orders)).map((status) =>
        Number(status === 'paid'),
      ) as [number, number];
      expect(await shop.stockOf(goods)).toEqual([3 - a, 3 - 2 * b]);
      const fromWallet = 10_000 - (await balanceOf(buyer));
      const attempts = await shop.db.select().from(payments).where(eq(payments.buyerId, buyer.id));
      await eventually(() =>
        expect(attempts.reduce((sum, { ref }) => sum + shop.keptByProvider(ref), fromWallet)).toBe(
          2500 * a + 2688 * b,
        ),
      );
    }),
    { seed: Number(process.env.SEED ?? 5), numRuns: Number(process.env.RUNS ?? 20) },
  );
});
