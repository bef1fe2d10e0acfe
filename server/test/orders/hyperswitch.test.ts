import { afterEach, expect, test, vi } from 'vitest';
import { hyperswitch } from '../../src/services/payments/hyperswitch';

// Answers that Hyperswitch can give and the sandbox never does.
const provider = hyperswitch({
  url: () => 'http://127.0.0.1',
  apiKey: 'key',
  webhookKey: 'key',
  walletTypes: [],
});

function answerWith(body: object, status = 200) {
  vi.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(body, { status }));
}
afterEach(() => vi.restoreAllMocks());

test.each(
  Object.entries({
    succeeded: 'succeeded',
    partially_captured: 'succeeded',
    requires_payment_method: 'open',
    requires_confirmation: 'open',
    requires_customer_action: 'open',
    failed: 'failed',
    cancelled: 'failed',
    cancelled_post_capture: 'failed',
    expired: 'failed',
    processing: 'processing',
    requires_merchant_action: 'processing',
    requires_capture: 'processing',
    partially_captured_and_capturable: 'processing',
    partially_captured_and_processing: 'processing',
    partially_authorized_and_requires_capture: 'processing',
    conflicted: 'processing',
  }),
)('a payment that is %s counts as %s', async (status, expected) => {
  answerWith({ status, currency: 'EUR', amount: 2500, amount_received: null });
  expect((await provider.retrieve('pay_1')).status).toBe(expected);
});

test('only a payment that is itself missing counts as failed', async () => {
  const missing = (what: string) =>
    answerWith({ error: { code: 'HE_02', message: `${what} does not exist in our records` } }, 404);
  missing('Payment');
  expect(await provider.retrieve('pay_1')).toEqual({ status: 'failed' });
  missing('Merchant connector account');
  await expect(provider.retrieve('pay_1')).rejects.toThrow('HE_02');
});

test('a refund under review is still pending', async () => {
  answerWith({ status: 'review' });
  const refund = { ref: 'ref_1', paymentRef: 'pay_1', amountCents: 2500 };
  expect(await provider.refund(refund)).toEqual({ status: 'pending' });
});
