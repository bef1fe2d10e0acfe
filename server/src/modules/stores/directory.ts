import type { Page } from '@marketplace/contract/fields';
import type { RouteParts } from '@marketplace/contract/route';
import { foldForSearch } from '@marketplace/contract/search';
import {
  recentStoreCount,
  replyTimeAnswers,
  type Store,
  type storeRoutes,
  type StoreService,
} from '@marketplace/contract/stores';
import { and, desc, eq, gt, max, ne, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { pageOf, readCursor, rowsPerRead } from '../../core/paging';
import { found } from '../../core/refusal';
import { offers } from '../../db/schema/offers';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { subquery } from '../../db/statements';
import { storeSummaryColumns } from './stores';

type StoreQuery = RouteParts<typeof storeRoutes.listStores>['query'];

const usualReplySeconds = subquery<number | null>(sql`
  select round(extract(epoch from percentile_cont(0.5) within group (order by wait)))::int
  from (
    select ${offers.answeredAt} - ${offers.createdAt} as wait from ${offers}
    where ${offers.storeId} = ${stores.id} and ${offers.answeredAt} is not null
    order by ${offers.answeredAt} desc limit ${replyTimeAnswers.latest}
  ) as answers
  having count(*) >= ${replyTimeAnswers.fewest}`);

export const storeColumns = {
  ...storeSummaryColumns,
  ownerId: stores.ownerId,
  slug: stores.slug,
  description: stores.description,
  acceptsOffers: stores.acceptsOffers,
  acceptsRepairs: stores.acceptsRepairs,
  shippingCents: stores.shippingCents,
  usualReplySeconds,
  createdAt: stores.createdAt,
};

const verified = eq(stores.status, 'verified');
const taking: Record<StoreService, SQL> = {
  offers: eq(stores.acceptsOffers, true),
  repairs: eq(stores.acceptsRepairs, true),
};

/** Every word of the search occurs in the name or the city. `strpos` has no wildcards to escape. */
export function storeMatches(search = ''): SQL | undefined {
  const words = foldForSearch(search).split(' ').filter(Boolean);
  return and(...words.map((word) => sql`strpos(${stores.searchText}, ${word}) > 0`));
}

const position = z.tuple([z.enum(['near', 'elsewhere']), z.string().regex(/^[^\0]*$/)]);

export async function listStores(
  { db }: Context,
  { accepts, q, country, near, cursor }: StoreQuery,
  callerId: string | undefined,
): Promise<Page<Store>> {
  const wanted = and(
    verified,
    accepts && taking[accepts],
    country && eq(stores.country, country),
    callerId === undefined ? undefined : ne(stores.ownerId, callerId),
    storeMatches(q),
  );
  const read = (area: SQL | undefined, afterSlug?: string): Promise<Store[]> =>
    db
      .select(storeColumns)
      .from(stores)
      .where(and(wanted, area, afterSlug === undefined ? undefined : gt(stores.slug, afterSlug)))
      .orderBy(stores.slug)
      .limit(rowsPerRead);

  // Two reads in index order, where one sorted by nearness would have to visit every store.
  const [area, lastSlug] = cursor ? readCursor(cursor, position) : ['near', undefined];
  const rows = near && area === 'near' ? await read(eq(stores.country, near), lastSlug) : [];
  if (rows.length < rowsPerRead) {
    const elsewhere = near && ne(stores.country, near);
    rows.push(...(await read(elsewhere, area === 'elsewhere' ? lastSlug : undefined)));
  }
  return pageOf(rows, (store) => [store.country === near ? 'near' : 'elsewhere', store.slug]);
}

/** How far back "recent" looks, so that it costs the same for a person with years of offers. */
const recentDealings = 100;

export function listRecentStores(
  { db }: Context,
  service: StoreService,
  callerId: string,
): Promise<Store[]> {
  const sent = unionAll(
    db
      .select({ storeId: offers.storeId, createdAt: offers.createdAt })
      .from(offers)
      .where(eq(offers.senderId, callerId))
      .orderBy(desc(offers.updatedAt))
      .limit(recentDealings),
    db
      .select({ storeId: repairs.storeId, createdAt: repairs.createdAt })
      .from(repairs)
      .where(eq(repairs.requesterId, callerId))
      .orderBy(desc(repairs.updatedAt))
      .limit(recentDealings),
  ).as('sent');
  const dealings = db
    .select({ storeId: sent.storeId, latest: max(sent.createdAt).as('latest') })
    .from(sent)
    .groupBy(sent.storeId)
    .as('dealings');
  return db
    .select(storeColumns)
    .from(dealings)
    .innerJoin(stores, eq(stores.id, dealings.storeId))
    .where(and(verified, taking[service]))
    .orderBy(desc(dealings.latest))
    .limit(recentStoreCount);
}

export async function readVerifiedStore({ db }: Context, id: string): Promise<Store> {
  const [store] = await db
    .select(storeColumns)
    .from(stores)
    .where(and(eq(stores.id, id), verified));
  return found(store);
}
