import assert from 'node:assert/strict';
import type { People } from '../../e2e/support/people';
import { activities } from './activities';
import { newPair } from './pair';
import { newTally, type PersistentClient } from './persistentClient';

const pairCount = 3;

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
  { people, origins }: { people: People; origins: string[] },
  faults: () => Promise<void>,
): Promise<Record<string, number>> {
  const tally = newTally();
  const pairs = await Promise.all(
    Array.from({ length: pairCount }, () => newPair(people, origins, tally)),
  );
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
