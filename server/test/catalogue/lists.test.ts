import { randomUUID } from 'node:crypto';
import { productSorts, type ProductQuery } from '@marketplace/contract/products';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { products } from '../../src/db/schema/catalogue';
import { stores } from '../../src/db/schema/stores';
import { searchWordsOf } from '../../src/modules/catalogue/searchWords';
import { signUpOwner } from '../support/people';
import { startTestServer } from '../support/server';

const seed = Number(process.env.SEED ?? 7);
const server = await startTestServer();
const { items } = await server.visitor.call('listCategories', { query: { kind: 'product' } });
const categoryIds = items.slice(0, 3).map(({ id }) => id);

const sellers: Pick<typeof products.$inferSelect, 'storeId' | 'storeCountry' | 'storeStatus'>[] =
  [];
for (const [country, status] of [
  ['DE', 'verified'],
  ['FR', 'verified'],
  ['FR', 'verified'],
  ['DE', 'pending'],
  ['FR', 'suspended'],
] as const) {
  const { storeId } = await signUpOwner(server, { country, status });
  sellers.push({ storeId, storeCountry: country, storeStatus: status });
}

// More than a search reads down the list, with many ties in time and in price.
const catalogue = Array.from({ length: 2500 }, (_, n) => {
  const title = [n % 11 ? 'plain' : 'common', n % 101 ? 'usual' : 'rare', n < 90 ? 'old' : 'new'];
  return {
    ...sellers[n % 5]!,
    id: randomUUID(),
    categoryId: categoryIds[n % 3]!,
    title: title.join(' '),
    description: '',
    priceCents: 100 + ((n * 37) % 50) * 100,
    stock: n % 4,
    active: n % 13 > 0,
    createdAt: new Date(Date.UTC(2026, 0, 1) + Math.floor(n / 30)).toISOString(),
    photos: [],
  };
});
await server.db
  .insert(products)
  .values(catalogue.map((product) => ({ ...product, searchWords: searchWordsOf(product) })));

type Query = Omit<ProductQuery, 'cursor'>;

function expected({ q, categoryId, country, minCents = 0, maxCents = Infinity, sort }: Query) {
  const by = sort === 'newest' ? 'createdAt' : 'priceCents';
  const rising = catalogue
    .filter((product) => product.active && product.storeStatus === 'verified')
    .filter(({ title }) => (q?.split(' ') ?? []).every((word) => ` ${title}`.includes(` ${word}`)))
    .filter((product) => (categoryId ?? product.categoryId) === product.categoryId)
    .filter(({ storeCountry }) => (country ?? storeCountry) === storeCountry)
    .filter(({ priceCents }) => priceCents >= minCents && priceCents <= maxCents)
    .sort((a, b) => ((a[by] === b[by] ? a.id < b.id : a[by] < b[by]) ? -1 : 1));
  return sort === 'price_asc' ? rising : rising.reverse();
}

async function readPages(query: Query, pages: number) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await server.visitor.call('listProducts', { query: { ...query, cursor } });
    if (page.nextCursor) expect(page.items).toHaveLength(20);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && ids.length < pages * 20);
  return ids;
}

test('the pages of any search, filters and order hold each match once, in order', async () => {
  const anyQuery = fc.record(
    {
      q: fc.constantFrom(
        'common',
        'rare',
        'old',
        'comm ra',
        'plain old',
        'old rare',
        'us',
        'missing',
      ),
      categoryId: fc.constantFrom(...categoryIds),
      country: fc.constantFrom('DE', 'FR', 'IS'),
      minCents: fc.constantFrom(0, 1000, 4900),
      maxCents: fc.constantFrom(1000, 4000),
      sort: fc.constantFrom(...productSorts),
    },
    { requiredKeys: ['sort'] },
  );
  const examples = productSorts.flatMap((sort) =>
    [undefined, 'old', 'rare', 'old comm', 'new missing'].map((q): [Query] => [{ sort, q }]),
  );
  await fc.assert(
    fc.asyncProperty(anyQuery as fc.Arbitrary<Query>, async (query) => {
      const ids = expected(query).map(({ id }) => id);
      expect(await readPages(query, 4)).toEqual(ids.slice(0, 80));
    }),
    { seed, numRuns: 60, examples },
  );
});

test('an empty price bound is no bound, and a bad one is named', async () => {
  const answer = await fetch(`${server.url}/api/products?maxCents=`);
  expect(await answer.json()).toHaveProperty('items.length', 20);
  const refusal = await server.visitor.attempt('listProducts', { query: { minCents: '12,50' } });
  expect(refusal).toMatchObject({ status: 422, fields: { minCents: expect.any(String) } });
});

test('featured products are the newest in stock, four of each store', async () => {
  const inStock = expected({ sort: 'newest' }).filter(({ stock }) => stock > 0);
  const chosen = new Set(
    sellers.flatMap(({ storeId }) => inStock.filter((one) => one.storeId === storeId).slice(0, 4)),
  );
  const { items: featured } = await server.visitor.call('listFeaturedProducts');
  expect(featured).toHaveLength(12);
  expect(featured.map(({ id }) => id)).toEqual(
    inStock.filter((product) => chosen.has(product)).map(({ id }) => id),
  );
});

test("lists follow a store's status and country at once", async () => {
  const german = eq(stores.id, sellers[0]!.storeId);
  const before = await readPages({ sort: 'newest', country: 'DE' }, 1);
  expect(before).toHaveLength(20);

  await server.db.update(stores).set({ status: 'suspended' }).where(german);
  expect(await readPages({ sort: 'newest', country: 'DE' }, 1)).toEqual([]);
  await server.db.update(stores).set({ status: 'verified', country: 'AT' }).where(german);
  expect(await readPages({ sort: 'newest', country: 'AT' }, 1)).toEqual(before);
  await server.db.update(stores).set({ country: 'DE' }).where(german);
});
