import type { Page } from '@marketplace/contract/fields';
import type { ProductQuery, ProductSort, ProductSummary } from '@marketplace/contract/products';
import { and, asc, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { byTime, pageOf, readCursor, rowsPerRead, timePosition } from '../../core/paging';
import { products } from '../../db/schema/catalogue';
import { given, preparedByShape } from '../../db/statements';
import { onSale, summaryColumns, summaryOf, type SummaryRow } from './products';
import { wordBeginnings } from './searchWords';

/** How far down the list a search reads before it turns to the word index. */
const rowsBeforeWordIndex = 1000;

const pricePosition = z.tuple([z.int(), z.uuid()]);
const orders = {
  newest: { by: 'createdAt', falling: true, position: timePosition },
  price_asc: { by: 'priceCents', falling: false, position: pricePosition },
  price_desc: { by: 'priceCents', falling: true, position: pricePosition },
} as const;

/** Everything that changes the statement's text. The values are its parameters. */
interface Shape {
  sort: ProductSort;
  search: 'none' | 'down the list' | 'word index';
  category: boolean;
  country: boolean;
  min: boolean;
  max: boolean;
  cursor: boolean;
}

const selectPage = preparedByShape((db, shape: Shape) => {
  const { by, falling } = orders[shape.sort];
  const order = (...columns: (PgColumn | SQL)[]): SQL[] => columns.map(falling ? desc : asc);
  const beyond = sql.raw(falling ? '<' : '>');
  const onlyIf = (wanted: boolean, condition: SQL): SQL | undefined =>
    wanted ? condition : undefined;
  const filtered = and(
    onSale,
    onlyIf(shape.category, eq(products.categoryId, given('categoryId'))),
    onlyIf(shape.country, eq(products.storeCountry, given('country'))),
    onlyIf(shape.min, gte(products.priceCents, given('minCents'))),
    onlyIf(shape.max, lte(products.priceCents, given('maxCents'))),
    onlyIf(
      shape.cursor,
      sql`(${products[by]}, ${products.id}) ${beyond} (${given('lastValue')}, ${given('lastId')})`,
    ),
  );

  // A limit that is a parameter would hide from the planner how little it has to read.
  const firstRows = (rows: SQL, count: number): SQL =>
    sql`${rows} order by ${sql.join(order(sql`sorted`, sql`id`), sql`, `)} limit ${sql.raw(`${count}`)}`;
  const listed = sql`select ${products.id} as id, ${products[by]} as sorted, search_words
    from ${products} where ${filtered}`;
  const matches = sql`search_words @@ ${given('words')}::tsquery`;
  const candidates = {
    none: sql`(${listed}) as candidates`,
    'down the list': sql`(${firstRows(listed, rowsBeforeWordIndex)}) as candidates where ${matches}`,
    // The offset keeps the planner from walking the whole list in order instead.
    'word index': sql`(${listed} and ${matches} offset 0) as candidates`,
  }[shape.search];
  const ids = firstRows(sql`select id from ${candidates}`, rowsPerRead);

  return db
    .select(summaryColumns)
    .from(products)
    .where(sql`${products.id} = any(array(${ids}))`)
    .orderBy(...order(products[by], products.id));
});

export async function listProducts(
  { db }: Context,
  { q, sort, cursor, ...filters }: ProductQuery,
): Promise<Page<ProductSummary>> {
  const { by, position } = orders[sort];
  const [lastValue, lastId] = cursor ? readCursor<unknown[]>(cursor, position) : [];
  const words = q && wordBeginnings(q);
  const read = (search: Shape['search']): Promise<SummaryRow[]> =>
    selectPage(db, {
      sort,
      search,
      category: filters.categoryId !== undefined,
      country: filters.country !== undefined,
      min: filters.minCents !== undefined,
      max: filters.maxCents !== undefined,
      cursor: Boolean(cursor),
    }).execute({ ...filters, words, lastValue, lastId });

  // A common word fills a page from the top of the list, and a rare one has few entries in the
  // word index. Either way the work does not grow with the catalogue.
  let rows = await read(q ? 'down the list' : 'none');
  if (q && rows.length < rowsPerRead) rows = await read('word index');
  return pageOf(rows.map(summaryOf), (product) => [product[by], product.id]);
}

export async function listOwnProducts(
  { db }: Context,
  storeId: string | null,
  cursor: string | undefined,
): Promise<Page<ProductSummary>> {
  const { after, order } = byTime(products.createdAt, products.id, cursor);
  const rows = await db
    .select(summaryColumns)
    .from(products)
    .where(and(storeId === null ? sql`false` : eq(products.storeId, storeId), after))
    .orderBy(...order)
    .limit(rowsPerRead);
  return pageOf(rows.map(summaryOf), (product) => [product.createdAt, product.id]);
}
