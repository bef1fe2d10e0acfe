import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { NewAddress } from '@marketplace/contract/addresses';
import type { PaymentMethod } from '@marketplace/contract/orders';
import { afterAll } from 'vitest';
import type { Outcome } from '../../src/demo/sandbox/page';
import { paymentSandbox } from '../../src/demo/sandbox/paymentSandbox';
import type { ApiClient } from './client';
import { fundWallet, type Owner, type Person } from './people';
import { addProduct, putInCart } from './products';
import { startTestServer, type TestServer } from './server';

/** A test server whose payment provider is the sandbox. */
export async function startServerWithPayments() {
  const sandboxFolder = await mkdtemp(join(tmpdir(), 'marketplace-sandbox-'));
  afterAll(() => rm(sandboxFolder, { recursive: true }));
  const sandbox = paymentSandbox(sandboxFolder);
  const options = { standIns: { payments: sandbox.provider }, mount: sandbox.mount };
  return { ...(await startTestServer({}, options)), sandbox, sandboxFolder };
}

export const someAddress: NewAddress = {
  name: 'Anna Jansen',
  line1: 'Damrak 1',
  postalCode: '1012 AB',
  city: 'Amsterdam',
  country: 'NL',
};

/** The request that checks out the buyer's cart as it stands. */
export async function checkoutBody(buyer: ApiClient, paymentMethod: PaymentMethod) {
  const [saved] = (await buyer.call('listAddresses')).items;
  const address = saved ?? (await buyer.call('addAddress', { body: someAddress }));
  const { totalCents } = await buyer.call('readCart');
  return { addressId: address.id, paymentMethod, expectedTotalCents: totalCents };
}

export async function checkOut(buyer: ApiClient, paymentMethod: PaymentMethod) {
  return buyer.call('checkOut', { body: await checkoutBody(buyer, paymentMethod) });
}

/** A paid order for one new product, for which the buyer's wallet gets just enough. */
export async function placeOrder(server: TestServer, buyer: Person, owner: Owner) {
  const { totalCents } = await putInCart(buyer, (await addProduct(owner)).id);
  await fundWallet(server, buyer, totalCents);
  return (await checkOut(buyer, 'app_wallet')).orders[0]!;
}

/** Presses a button on the sandbox's page. */
export function onPaymentPage(paymentUrl: string | undefined, outcome: Outcome) {
  const body = new URLSearchParams({ outcome });
  return fetch(paymentUrl!, { method: 'POST', body, redirect: 'manual' });
}
