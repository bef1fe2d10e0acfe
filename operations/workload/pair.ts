import type { People } from '../../e2e/support/people';
import { PersistentClient, type Tally } from './persistentClient';

const walletCents = 10_000_000;

/** One shopper and one store. */
export async function newPair(people: People, origins: string[], tally: Tally) {
  const [shopper, owner] = [
    await people.shopper({ walletCents }),
    await people.owner({ walletCents }),
  ];
  return {
    shopper: new PersistentClient(origins, shopper.token, tally),
    owner: new PersistentClient(origins, owner.token, tally),
    storeId: owner.store.id,
    accounts: [shopper, owner].map(({ email, password }) => ({ email, password })),
    /** What their wallets should hold, going by the answers that they got. */
    books: { shopperCents: walletCents, ownerCents: walletCents },
  };
}

/** Something that a pair does over and over, and its check afterwards, which returns counts. */
export type Activity = (pair: Awaited<ReturnType<typeof newPair>>) => Promise<{
  step: () => Promise<void>;
  audit: () => Promise<Record<string, number>>;
}>;
