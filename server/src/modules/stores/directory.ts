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
import { and, desc, eq, gt, max, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { pageOf, readCursor, rowsPerRead } from '../../core/paging';
import { found } from '../../core/refusal';
import { offers } from '../../db/schema/offers';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { given, preparedByShape, subquery } from '../../db/statements';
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

/** The `like` patterns of a search, each of whose words must occur in the name or the city. */
export function storePatterns(search: string): string[] {
  return foldForSearch(search)
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

export function storeMatches(patterns: SQLWrapper): SQL {
  return sql`${stores.searchText} like all(${patterns}::text[])`;
}

const position = z.tuple([z.enum(['near', 'elsewhere']), z.string().regex(/^[^\0]*$/)]);

const areas = {
  near: eq(stores.country, given('near')),
  elsewhere: ne(stores.country, given('near')),
  anywhere: undefined,
};

interface Shape {
  accepts: StoreService | undefined;
  area: keyof typeof areas;
  inCountry: boolean;
  searched: boolean;
}

const selectStores = preparedByShape((db, { accepts, area, inCountry, searched }: Shape) =>
  db
    .select(storeColumns)
    .from(stores)
    .where(
      and(
        verified,
        accepts && taking[accepts],
        areas[area],
        eq(stores.country, given('country')).if(inCountry),
        storeMatches(given('patterns')).if(searched),
        sql`${stores.ownerId} is distinct from ${given('callerId')}`,
        gt(stores.slug, given('afterSlug')),
      ),
    )
    .orderBy(stores.slug)
    .limit(rowsPerRead),
);

export async function listStores(
  { db }: Context,
  { accepts, q, country, near, cursor }: StoreQuery,
  callerId: string | null,
): Promise<Page<Store>> {
  const values = { country, near, callerId, patterns: q && storePatterns(q) };
  const read = (area: Shape['area'], afterSlug = ''): Promise<Store[]> =>
    selectStores(db, { accepts, area, inCountry: Boolean(country), searched: Boolean(q) }).execute({
      ...values,
      afterSlug,
    });

  // Two reads in index order, where one sorted by nearness would have to visit every store.
  const [area, lastSlug] = cursor ? readCursor(cursor, position) : ['near', undefined];
  const rows = near && area === 'near' ? await read('near', lastSlug) : [];
  if (rows.length < rowsPerRead) {
    const elsewhere = near ? 'elsewhere' : 'anywhere';
    rows.push(...(await read(elsewhere, area === 'elsewhere' ? lastSlug : undefined)));
  }
  return pageOf(rows, (store) => [store.country === near ? 'near' : 'elsewhere', store.slug]);
}

/** How far back "recent" looks, so that it costs the same for a person with years of offers. */
const recentDealings = 100;

const selectRecentStores = preparedByShape((db, service: StoreService) => {
  const sent = unionAll(
    db
      .select({ storeId: offers.storeId, createdAt: offers.createdAt })
      .from(offers)
      .where(eq(offers.senderId, given('callerId')))
      .orderBy(desc(offers.updatedAt))
      .limit(recentDealings),
    db
      .select({ storeId: repairs.storeId, createdAt: repairs.createdAt })
      .from(repairs)
      .where(eq(repairs.requesterId, given('callerId')))
      .orderBy(desc(repairs.updatedAt))
      .limit(recentDealings),
  ).as('sent');
  const dealings = db
    .select({ storeId: sent.storeId, latest: max(sent.createdAt).as('latest') })
    .from(sent)
    .groupBy(sent.storeId)
    // Sorted before the join, so that PostgreSQL looks a few stores up and does not read them all.
    .orderBy(desc(max(sent.createdAt)))
    .as('dealings');
  return db
    .select(storeColumns)
    .from(dealings)
    .innerJoin(stores, eq(stores.id, dealings.storeId))
    .where(and(verified, taking[service]))
    .orderBy(desc(dealings.latest))
    .limit(recentStoreCount);
});

export function listRecentStores(
  { db }: Context,
  service: StoreService,
  callerId: string,
): Promise<Store[]> {
  return selectRecentStores(db, service).execute({ callerId });
}

export async function readVerifiedStore({ db }: Context, id: string): Promise<Store> {
  const [store] = await db
    .select(storeColumns)
    .from(stores)
    .where(and(eq(stores.id, id), verified));
  return found(store);
}
