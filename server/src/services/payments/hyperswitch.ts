import { createHmac, timingSafeEqual } from 'node:crypto';
import { providerMethods, type ProviderMethod } from '@marketplace/contract/orders';
import { z } from 'zod';
import type { PaymentProvider, PaymentState, RefundState } from './paymentProvider';

export interface HyperswitchAccess {
  url: () => string;
  apiKey: string;
  /** The business profile's `payment_response_hash_key`. */
  webhookKey: string;
  profileId?: string;
  /** The payment method types behind the outside wallet, such as `paypal`. */
  walletTypes: string[];
}

export const signatureHeader = 'x-webhook-signature-512';
export const errorCodes = { duplicate: 'HE_01', notFound: 'HE_02' } as const;

export function signWebhook(body: Buffer | string, key: string): string {
  return createHmac('sha512', key).update(body).digest('hex');
}

/** `HE_02` also stands for a missing profile or connector, which says nothing of the payment. */
export const noSuchPayment = 'Payment does not exist in our records';

const timeoutMs = 10_000;
const shortestSessionSeconds = 60;

const createdPayment = z.object({
  payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }),
});
const paymentAnswer = z.object({
  status: z.string(),
  currency: z.string(),
  amount: z.int(),
  amount_received: z.int().nullish(),
});
const refundAnswer = z.object({ status: z.string(), error_message: z.string().nullish() });
const errorAnswer = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
const webhook = z.object({
  content: z.discriminatedUnion('type', [
    z.object({ type: z.literal('payment_details'), object: z.object({ payment_id: z.string() }) }),
    z.object({ type: z.literal('refund_details'), object: z.object({ refund_id: z.string() }) }),
  ]),
});

/** Hyperswitch understood the request and turned it down. */
class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(`${code}: ${message}`);
  }
}

function ifRefused<Value>(code: string, instead: () => Value): (error: unknown) => Value {
  return (error) => {
    if (error instanceof Refused && error.code === code) return instead();
    throw error;
  };
}

function paymentStateOf(answer: unknown): PaymentState {
  const { status, currency, amount, amount_received } = paymentAnswer.parse(answer);
  switch (status) {
    case 'succeeded':
    case 'partially_captured':
      return { status: 'succeeded', currency, receivedCents: amount_received ?? amount };
    case 'requires_payment_method':
    case 'requires_confirmation':
    case 'requires_customer_action':
      return { status: 'open' };
    case 'failed':
    case 'cancelled':
    case 'cancelled_post_capture':
    case 'expired':
      return { status: 'failed' };
    default:
      // Whatever else it is, money may yet arrive.
      return { status: 'processing' };
  }
}

function refundStateOf(answer: unknown): RefundState {
  const { status, error_message } = refundAnswer.parse(answer);
  if (status === 'failed') return { status, why: error_message ?? status };
  return { status: status === 'succeeded' ? status : 'pending' };
}

/** The REST API, version 1, of a self-hosted Hyperswitch. */
export function hyperswitch(access: HyperswitchAccess): PaymentProvider {
  const methodTypes: Record<ProviderMethod, string[]> = {
    card: ['credit', 'debit'],
    external_wallet: access.walletTypes,
  };

  async function call(path: string, body?: object, headers?: object): Promise<unknown> {
    const response = await fetch(access.url() + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'api-key': access.apiKey, 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response.json();
    const { data } = errorAnswer.safeParse(await response.json().catch(() => undefined));
    if (data && response.status < 500) throw new Refused(data.error.code, data.error.message);
    throw new Error(`Hyperswitch answered ${response.status}`);
  }

  const retrieve: PaymentProvider['retrieve'] = (ref) =>
    call(`/payments/${ref}?force_sync=true`).then(paymentStateOf, (error: unknown) => {
      if (error instanceof Refused && error.message.includes(noSuchPayment))
        return { status: 'failed' };
      throw error;
    });

  return {
    methods: providerMethods.filter((method) => methodTypes[method].length > 0),
    retrieve,

    async create(payment) {
      const request = {
        payment_id: payment.ref,
        profile_id: access.profileId,
        amount: payment.amountCents,
        currency: 'EUR',
        capture_method: 'automatic',
        description: payment.description,
        allowed_payment_method_types: methodTypes[payment.method],
        payment_link: true,
        return_url: payment.returnUrl,
        session_expiry: Math.max(shortestSessionSeconds, payment.secondsToPay),
      };
      const answer = await call('/payments', request, { 'accept-language': payment.language });
      return createdPayment.parse(answer).payment_link.link;
    },

    cancel: (ref) =>
      call(`/payments/${ref}/cancel`, { cancellation_reason: 'abandoned' }).then(
        paymentStateOf,
        (error: unknown) => (error instanceof Refused ? retrieve(ref) : Promise.reject(error)),
      ),

    // It is looked up first: a repeat could be refused as more than is left to refund.
    refund({ ref, paymentRef, amountCents }) {
      const lookUp = (): Promise<unknown> => call(`/refunds/${ref}?force_sync=true`);
      const request = {
        refund_id: ref,
        payment_id: paymentRef,
        amount: amountCents,
        refund_type: 'instant',
      };
      const start = (): Promise<unknown> =>
        call('/refunds', request).catch(ifRefused(errorCodes.duplicate, lookUp));
      return lookUp().catch(ifRefused(errorCodes.notFound, start)).then(refundStateOf);
    },

    readWebhook(body, headers) {
      const given = Buffer.from(String(headers[signatureHeader]).toLowerCase());
      const expected = Buffer.from(signWebhook(body, access.webhookKey));
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return 'forged';

      const content = webhook.safeParse(JSON.parse(body.toString())).data?.content;
      if (!content) return 'irrelevant';
      return content.type === 'payment_details'
        ? { about: 'payment', ref: content.object.payment_id }
        : { about: 'refund', ref: content.object.refund_id };
    },
  };
}
