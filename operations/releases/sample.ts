import { createHash } from 'node:crypto';
import { People } from '../../e2e/support/people';
import { activities } from '../workload/activities';
import { newPair } from '../workload/pair';
import { newTally } from '../workload/persistentClient';

export interface Account {
  email: string;
  password: string;
}

/** Lets a shopper and a store do one of everything, and returns their accounts. */
export async function makeSample(people: People, origin: string): Promise<Account[]> {
  const pair = await newPair(people, [origin], newTally());
  for (const begin of activities) {
    const { step, audit } = await begin(pair);
    await step();
    await audit();
  }
  return pair.accounts;
}

/** What these people find when they sign in. */
export function readSample(origin: string, accounts: Account[]) {
  return Promise.all(
    accounts.map(async ({ email, password }) => {
      const { api, user } = await new People(origin).signIn(email, password);
      const role = user.storeId ? 'store' : 'sender';
      const { items } = await api.listOffers({ query: { role } });
      const offers = await Promise.all(items.map(({ id }) => api.readOffer({ params: { id } })));
      const photoHashes = [];
      for (const key of offers.flatMap(({ imageKeys }) => imageKeys)) {
        photoHashes.push(
          createHash('sha256')
            .update(await api.readPhoto({ params: { key } }))
            .digest('hex'),
        );
      }
      const [conversation] = (await api.listConversations()).items;
      const messages = await api.listMessages({ params: { id: conversation!.id } });
      return {
        user,
        offers,
        photoHashes,
        messages,
        orders: await api.listOrders(),
        wallet: await api.listWalletTransactions(),
      };
    }),
  );
}
