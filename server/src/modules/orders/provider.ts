import { text } from '@marketplace/contract/texts';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { PaymentProvider } from '../../services/payments/paymentProvider';

export function providerOf({ payments }: Context): PaymentProvider {
  if (!payments) throw new Error('No payment provider is set up');
  return payments;
}

/** For a request that cannot go on without the provider's answer. */
export function providerIsDown({ log }: Context): (error: unknown) => never {
  return (error) => {
    log.warn({ err: error }, 'payment provider failed');
    throw new Refusal(503, text('checkout.providerDown'));
  };
}

const callsAtOnce = 5;

/** Works through a job's backlog. What fails is logged, and is found again by the next run. */
export async function workThrough<Item>(
  { log }: Context,
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const queue = items.values();
  async function worker(): Promise<void> {
    for (const item of queue) {
      await work(item).catch((error: unknown) => log.error({ err: error }, 'payment job failed'));
    }
  }
  await Promise.all(Array.from({ length: callsAtOnce }, worker));
}
