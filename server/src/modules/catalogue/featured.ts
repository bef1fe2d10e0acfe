import { pageSize } from '@marketplace/contract/limits';
import { featuredPerStore, type ProductSummary } from '@marketplace/contract/products';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { products } from '../../db/schema/catalogue';
import { stores } from '../../db/schema/stores';
import { preparedByShape } from '../../db/statements';
import { onSale, summaryColumns, summaryOf } from './products';

const inStock = sql`select ${products.id}, ${products.storeId}, ${products.createdAt}
  from ${products} where ${onSale} and ${products.stock} > 0`;
const newest = (count: number): SQL => sql.raw(`order by created_at desc, id desc limit ${count}`);

const candidates = {
  newestOfAll: sql`${inStock} ${newest(10 * pageSize)}`,
  newestOfEachStore: sql`select own.* from ${stores},
    lateral (${inStock} and ${products.storeId} = ${stores.id} ${newest(featuredPerStore)}) as own`,
};

const selectFeatured = preparedByShape((db, among: keyof typeof candidates) =>
  db
    .select(summaryColumns)
    .from(products)
    .where(
      sql`${products.id} = any(array(
        select id from (
          select *, row_number() over (partition by store_id order by created_at desc, id desc) as place
          from (${candidates[among]}) as candidates
        ) as ranked
        where place <= ${featuredPerStore} ${newest(pageSize)}))`,
    )
    .orderBy(desc(products.createdAt), desc(products.id)),
);

/** Visits every store only when a few of them have added nearly all of the newest products. */
export async function listFeatured({ db }: Context): Promise<ProductSummary[]> {
  let rows = await selectFeatured(db, 'newestOfAll').execute();
  if (rows.length < pageSize) rows = await selectFeatured(db, 'newestOfEachStore').execute();
  return rows.map(summaryOf);
}
