import { randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { Language } from '@marketplace/contract/languages';
import type { ProviderMethod } from '@marketplace/contract/orders';

export interface NewPayment {
  ref: string;
  amountCents: number;
  method: ProviderMethod;
  description: string;
  language: Language;
  returnUrl: string;
  secondsToPay: number;
}

/** `failed` also covers a payment that was cancelled, has expired or was never created. */
export type PaymentState =
  | { status: 'open' | 'processing' | 'failed' }
  | { status: 'succeeded'; receivedCents: number; currency: string };

export type RefundState = { status: 'succeeded' | 'pending' } | { status: 'failed'; why: string };

/** A webhook only says where to look. What happened is always asked of the provider. */
export type WebhookHint = { about: 'payment' | 'refund'; ref: string } | 'irrelevant' | 'forged';

/** Any call may throw, and may have taken effect all the same. None belongs in a transaction. */
export interface PaymentProvider {
  methods: ProviderMethod[];
  /** Returns the address of the page on which the buyer pays. */
  create: (payment: NewPayment) => Promise<string>;
  retrieve: (ref: string) => Promise<PaymentState>;
  /** Returns the state afterwards: a payment that is under way cannot be cancelled. */
  cancel: (ref: string) => Promise<PaymentState>;
  /** Safe to repeat with the same `ref`, which then tells how that refund stands. */
  refund: (refund: {
    ref: string;
    paymentRef: string;
    amountCents: number;
  }) => Promise<RefundState>;
  readWebhook: (body: Buffer, headers: IncomingHttpHeaders) => WebhookHint;
}

/** We name payments and refunds, so that a lost answer loses nothing. Names have 30 characters. */
export function newProviderRef(kind: 'pay' | 'ref'): string {
  return `${kind}_${randomBytes(13).toString('hex')}`;
}
