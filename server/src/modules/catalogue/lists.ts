import type { Page } from '@marketplace/contract/fields';
import type { ProductQuery, ProductSort, ProductSummary } from '@marketplace/contract/products';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import {
  mapPage,
  pageOf,
  pagesByTime,
  readCursor,
  rowsPerRead,
  timePosition,
} from '../../core/paging';
import { products } from '../../db/schema/catalogue';
import { given, jsonRows, onlyRow, preparedByShape } from '../../db/statements';
import { onSale, summaryColumns, summaryOf, type SummaryRow } from './products';
import { wordBeginnings } from './searchWords';

/** How far down the list a page is looked for, before the index of words or of prices is asked. */
const reach = { words: 1000, price: 4000 };

// Empty if nothing typed was a word, and then it matches nothing.
const allWords = sql`${given('allWords')}::tsquery`;

// The index reads every entry of a beginning, so a common one is better checked on the few rows
// that a rare one leaves. Rare is what none of the newest products has.
const rareWordsElseAll = sql`coalesce((
  with newest as materialized (
    select search_words from ${products} where ${onSale}
    order by created_at desc, id desc limit (select 300)
  )
  select string_agg(word, ' & ')::tsquery from unnest(${given('words')}::text[]) as word
  where not exists (select from newest where search_words @@ (select word::tsquery))
), ${allWords})`;

const pricePosition = z.tuple([z.int(), z.uuid()]);
const orders = {
  newest: { by: 'createdAt', falling: true, position: timePosition },
  price_asc: { by: 'priceCents', falling: false, position: pricePosition },
  price_desc: { by: 'priceCents', falling: true, position: pricePosition },
} as const;

/** Everything that changes the statement's text. The values are its parameters. */
interface Shape {
  sort: ProductSort;
  category: boolean;
  country: boolean;
  min: boolean;
  max: boolean;
  cursor: boolean;
  severalWords: boolean;
  /** The condition that an index in the list's order cannot seek, and how its rows are found. */
  sieve?: { of: keyof typeof reach; by: 'reading down' | 'own index' };
}

const selectPage = preparedByShape((db, shape: Shape) => {
  const { by, falling } = orders[shape.sort];
  const { sieve } = shape;
  const beyond = sql.raw(falling ? '<' : '>');
  const inOrder = sql.raw(falling ? 'order by sorted desc, id desc' : 'order by sorted, id');

  // These name their columns bare, so that they apply to the table and to a subquery alike.
  const sieves = {
    words: sql`search_words @@ ${allWords}`,
    price: and(
      sql`price_cents >= ${given('minCents')}`.if(shape.min),
      sql`price_cents <= ${given('maxCents')}`.if(shape.max),
    ),
  };
  const sought = and(
    onSale,
    eq(products.categoryId, given('categoryId')).if(shape.category),
    eq(products.storeCountry, given('country')).if(shape.country),
    sieves.price?.if(sieve?.of !== 'price'),
    sql`(${products[by]}, ${products.id}) ${beyond} (${given('lastValue')}, ${given('lastId')})`.if(
      shape.cursor,
    ),
  );
  const listed = sql`select id, ${products[by]} as sorted, price_cents, search_words
    from ${products} where ${sought}`;

  // The planner cannot see into `(select n)`, so it reads in index order. `offset 0` stops that.
  let candidates = sql`(${listed}) as candidates`;
  if (sieve?.by === 'reading down') {
    const depth = sql.raw(`(select ${reach[sieve.of]})`);
    candidates = sql`(${listed} ${inOrder} limit ${depth}) as candidates where ${sieves[sieve.of]}`;
  } else if (sieve && shape.severalWords) {
    const rare = sql`search_words @@ ${rareWordsElseAll}`;
    candidates = sql`(${listed} and ${rare} offset 0) as candidates where ${sieves.words}`;
  } else if (sieve) {
    candidates = sql`(${listed} and ${sieves[sieve.of]} offset 0) as candidates`;
  }
  const ids = sql`select id from ${candidates} ${inOrder} limit ${sql.raw(`${rowsPerRead}`)}`;
  const order = [products[by], products.id].map(falling ? desc : asc);

  return db
    .select({ rows: jsonRows<SummaryRow>(summaryColumns, order) })
    .from(products)
    .where(sql`${products.id} = any(array(${ids}))`);
});

export async function listProducts(
  { db }: Context,
  { q, sort, cursor, ...filters }: ProductQuery,
): Promise<Page<ProductSummary>> {
  const { by, position } = orders[sort];
  const [lastValue, lastId] = cursor ? readCursor<unknown[]>(cursor, position) : [];
  const words = wordBeginnings(q ?? '');
  const values = { ...filters, words, allWords: words.join(' & '), lastValue, lastId };
  const shape = {
    sort,
    category: filters.categoryId !== undefined,
    country: filters.country !== undefined,
    min: filters.minCents !== undefined,
    max: filters.maxCents !== undefined,
    cursor: Boolean(cursor),
    severalWords: words.length > 1,
  };
  const read = async (sieve: Shape['sieve']): Promise<SummaryRow[]> =>
    onlyRow(await selectPage(db, { ...shape, sieve }).execute(values)).rows;

  // What many products match fills a page from the top of the list, and what few match has few
  // entries in its own index. Either way, little more is read as the catalogue grows.
  const sievesPrice = (shape.min || shape.max) && by !== 'priceCents';
  const of = q ? 'words' : sievesPrice ? 'price' : undefined;
  let rows = await read(of && { of, by: 'reading down' });
  if (of && rows.length < rowsPerRead) rows = await read({ of, by: 'own index' });
  return pageOf(rows.map(summaryOf), (product) => [product[by], product.id]);
}

const ownProductPages = pagesByTime(products, ['createdAt', 'id'], ({ db, after }) =>
  db
    .select(summaryColumns)
    .from(products)
    .where(and(eq(products.storeId, given('storeId')), after)),
);

export async function listOwnProducts(
  { db }: Context,
  storeId: string | null,
  cursor: string | undefined,
): Promise<Page<ProductSummary>> {
  return mapPage(await ownProductPages(db, cursor, { storeId }), summaryOf);
}
