import type { Page } from '@marketplace/contract/fields';
import {
  offerStages,
  standingPriceCents,
  type OfferMove,
  type OfferParty,
  type OfferRole,
  type OfferStage,
} from '@marketplace/contract/offerFlow';
import type { Offer, offerRoutes, OfferSummary } from '@marketplace/contract/offers';
import type { RouteParts } from '@marketplace/contract/route';
import { and, eq, getTableColumns, or, type SQL } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { timelineOf } from '../../core/history';
import { cappedCount, mapPage, pagesByTime, type Reading } from '../../core/paging';
import { found } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { offers, offerSettlements as settlements } from '../../db/schema/offers';
import { stores } from '../../db/schema/stores';
import { given, onlyRow, prepared, preparedByShape } from '../../db/statements';
import { keysAndCover } from '../media/photos';
import { storeSummaryColumns } from '../stores/stores';

type OfferQuery = RouteParts<typeof offerRoutes.listOffers>['query'];

const summaryColumns = {
  ...getTableColumns(offers),
  senderName: users.displayName,
  store: storeSummaryColumns,
  settlement: {
    method: settlements.method,
    by: settlements.by,
    note: settlements.note,
    createdAt: settlements.createdAt,
  },
};

type SummaryRow = typeof offers.$inferSelect &
  Pick<OfferSummary, 'senderName' | 'store' | 'settlement'>;

function summaryFor<Row extends SummaryRow>(userId: string, row: Row): Row & OfferSummary {
  return Object.assign(row, keysAndCover(row.photos), {
    role: row.senderId === userId ? ('sender' as const) : ('store' as const),
    agreedPriceCents: row.status === 'accepted' ? standingPriceCents(row) : null,
  });
}

const selectOffer = prepared((db) =>
  db
    .select({
      ...summaryColumns,
      storeStreetAddress: stores.streetAddress,
      timeline: timelineOf<OfferMove, OfferRole>(offers.id),
    })
    .from(offers)
    .innerJoin(users, eq(users.id, offers.senderId))
    .innerJoin(stores, eq(stores.id, offers.storeId))
    .leftJoin(settlements, eq(settlements.offerId, offers.id))
    .where(
      and(
        eq(offers.id, given('id')),
        or(eq(offers.senderId, given('userId')), eq(stores.ownerId, given('userId'))),
      ),
    ),
);

export async function readOffer({ db }: Context, id: string, userId: string): Promise<Offer> {
  const [visible] = await selectOffer(db).execute({ id, userId });
  const offer = summaryFor(userId, found(visible));
  if (offer.status !== 'accepted') offer.storeStreetAddress = null;
  return offer;
}

const whose: Record<OfferParty, SQL> = {
  sender: eq(offers.senderId, given('userId')),
  store: eq(offers.storeId, given('storeId')),
};

const offerPages = pagesByTime(
  offers,
  ['updatedAt', 'id'],
  ({ db, after, filter: { role, status, stage } }: Reading<Omit<OfferQuery, 'cursor'>>) =>
    db
      .select(summaryColumns)
      .from(offers)
      .innerJoin(users, eq(users.id, offers.senderId))
      .innerJoin(stores, eq(stores.id, offers.storeId))
      .leftJoin(settlements, eq(settlements.offerId, offers.id))
      .where(
        and(
          whose[role],
          status && eq(offers.status, status),
          stage && eq(offers.stage, stage),
          after,
        ),
      ),
  ({ stage }) => stage === 'needs_reply',
);

export async function listOffers(
  { db }: Context,
  { userId, storeId }: Caller,
  { role, status, stage, cursor }: OfferQuery,
): Promise<Page<OfferSummary>> {
  const page = await offerPages(db, cursor, { userId, storeId }, { role, status, stage });
  return mapPage(page, (row) => summaryFor(userId, row));
}

const selectCounts = preparedByShape((db, role: OfferParty) => {
  const counts = Object.fromEntries(
    offerStages.map((stage) => [
      stage,
      cappedCount(offers, and(whose[role], eq(offers.stage, stage))),
    ]),
  ) as Record<OfferStage, SQL<number>>;
  return db
    .select(counts)
    .from(users)
    .where(eq(users.id, given('userId')));
});

export function countOffers(
  { db }: Context,
  { userId, storeId }: Caller,
  role: OfferParty,
): Promise<Record<OfferStage, number>> {
  return selectCounts(db, role).execute({ userId, storeId }).then(onlyRow);
}
