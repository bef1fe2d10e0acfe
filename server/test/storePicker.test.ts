import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { offers } from '../src/db/schema/offers';
import type { Input } from './support/client';
import { sendOffer } from './support/offers';
import { signUp, signUpOwner } from './support/people';
import { startTestServer } from './support/server';

const server = await startTestServer();
const sender = await signUp(server);
const lyon = await signUpOwner(server, { name: 'Téléphone & Cie', city: 'Lyon', country: 'FR' });
const cologne = await signUpOwner(server, { name: 'Laden an der Straße', city: 'Köln' });
await signUpOwner(server, { name: '100% Fair', city: 'Łódź', country: 'PL' });
await signUpOwner(server, { name: '1000 Dinge' });
await signUpOwner(server, { name: 'Hidden pending', status: 'pending' });
await signUpOwner(server, { name: 'Hidden suspended', status: 'suspended' });
await signUpOwner(server, { name: 'Hidden repairs only', acceptsOffers: false });

async function namesFor(query: Input<'listStores'>['query'], person = sender): Promise<string[]> {
  const { items, nextCursor } = await person.call('listStores', {
    query: { accepts: 'offers', ...query },
  });
  const rest = nextCursor ? await namesFor({ ...query, cursor: nextCursor }, person) : [];
  return [...items.map(({ name }) => name), ...rest];
}

test.each([
  ['telephone', ['Téléphone & Cie']],
  ['TÉLÉPHONE', ['Téléphone & Cie']],
  [' lyon  tele ', ['Téléphone & Cie']],
  ['koln', ['Laden an der Straße']],
  ['koeln', ['Laden an der Straße']],
  ['strasse', ['Laden an der Straße']],
  ['lodz', ['100% Fair']],
  ['100%', ['100% Fair']],
  ['_', []],
  ['hidden', []],
])('"%s" finds %j', async (q, names) => {
  expect(await namesFor({ q })).toEqual(names);
});

test('an owner is never offered their own store', async () => {
  expect(await namesFor({ country: 'FR' })).toEqual(['Téléphone & Cie']);
  expect(await namesFor({ country: 'FR' }, lyon)).toEqual([]);
});

test('the device’s country comes first, across pages', async () => {
  const names = Array.from({ length: 45 }, (_, index) => `Paged ${index + 10}`);
  for (const [index, name] of names.entries()) {
    await signUpOwner(server, { name, country: index % 2 ? 'NL' : 'BE' });
  }
  const parity = (remainder: number) => names.filter((_, index) => index % 2 === remainder);
  expect(await namesFor({ q: 'paged', near: 'NL' })).toEqual([...parity(1), ...parity(0)]);
  expect(await namesFor({ q: 'paged' })).toEqual(names);
});

test('recent stores are the ones last sent to', async () => {
  const person = await signUp(server);
  for (const { storeId } of [lyon, cologne, lyon]) await sendOffer(person, storeId);
  const { items } = await person.call('listRecentStores', { query: { accepts: 'offers' } });
  expect(items.map(({ id }) => id)).toEqual([lyon.storeId, cologne.storeId]);
});

test('the reply time is the median, from the fifth answer on', async () => {
  const replyTimes = [];
  for (const hours of [1, 50, 2, 1, 3]) {
    const { id } = await sendOffer(sender, cologne.storeId);
    await cologne.call('declineOffer', { params: { id } });
    await server.db
      .update(offers)
      .set({ createdAt: sql`${offers.answeredAt} - make_interval(hours => ${hours})` })
      .where(eq(offers.id, id));
    replyTimes.push(
      (await sender.call('readStore', { params: { id: cologne.storeId } })).usualReplySeconds,
    );
  }
  expect(replyTimes).toEqual([null, null, null, null, 7200]);
});
