import assert from 'node:assert/strict';
import type { People } from '../../e2e/support/people';
import { PersistentClient, type Tally } from './persistentClient';

/** One shopper and one store, and what their wallets should hold by the answers that they got. */
export interface Pair {
  shopper: PersistentClient;
  owner: PersistentClient;
  storeId: string;
  books: { shopperCents: number; ownerCents: number };
}

/** Something that a pair does over and over, and its check afterwards, which returns counts. */
export type Activity = (pair: Pair) => Promise<{
  step: () => Promise<void>;
  audit: () => Promise<Record<string, number>>;
}>;

const pairCount = 3;
const walletCents = 10_000_000;

async function auditWallet(client: PersistentClient, expectedCents: number): Promise<void> {
  const { walletBalanceCents } = await client.read((api) => api.readAccount());
  const ledger = await client.readAll((api, cursor) =>
    api.listWalletTransactions({ query: { cursor } }),
  );
  assert.equal(
    walletBalanceCents,
    ledger.reduce((sum, row) => sum + row.amountCents, 0),
  );
  assert.equal(walletBalanceCents, expectedCents);
}

/** Keeps every activity going while `faults` runs, and then checks all that was acknowledged. */
export async function underWorkload(
  { people, origins, activities }: { people: People; origins: string[]; activities: Activity[] },
  faults: () => Promise<void>,
): Promise<Record<string, number>> {
  const tally: Tally = { writes: 0, retriedWrites: 0, reconnections: 0 };
  const pairs: Pair[] = [];
  for (let count = 0; count < pairCount; count++) {
    const [shopper, owner] = [
      await people.shopper({ walletCents }),
      await people.owner({ walletCents }),
    ];
    pairs.push({
      shopper: new PersistentClient(origins, shopper.token, tally),
      owner: new PersistentClient(origins, owner.token, tally),
      storeId: owner.store.id,
      books: { shopperCents: walletCents, ownerCents: walletCents },
    });
  }
  const running = await Promise.all(
    pairs.flatMap((pair) => activities.map((begin) => begin(pair))),
  );

  let over = false;
  await Promise.all([
    faults().finally(() => (over = true)),
    ...running.map(async ({ step }) => {
      while (!over) await step();
    }),
  ]);

  const figures: Record<string, number> = { ...tally };
  for (const { audit } of running) {
    for (const [name, count] of Object.entries(await audit())) {
      figures[name] = (figures[name] ?? 0) + count;
    }
  }
  for (const { shopper, owner, books } of pairs) {
    await auditWallet(shopper, books.shopperCents);
    await auditWallet(owner, books.ownerCents);
  }
  return figures;
}
