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
import { byTime, cappedCount, pageOf, rowsPerRead } from '../../core/paging';
import { found } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { offers, offerSettlements as settlements } from '../../db/schema/offers';
import { stores } from '../../db/schema/stores';
import { given, onlyRow, prepared } from '../../db/statements';
import { ofOwnStore, storeSummaryColumns } from '../stores/stores';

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

function summaryFor(userId: string, row: SummaryRow): OfferSummary {
  return {
    ...row,
    role: row.senderId === userId ? 'sender' : 'store',
    agreedPriceCents: row.status === 'accepted' ? standingPriceCents(row) : null,
    imageKeys: row.photos.map(({ key }) => key),
    cover: row.photos[0] ?? null,
  };
}

const selectOffer = prepared((db) =>
  db
    .select({
      ...summaryColumns,
      streetAddress: stores.streetAddress,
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
  const { streetAddress, ...row } = found(visible);
  return {
    ...row,
    ...summaryFor(userId, row),
    storeStreetAddress: row.status === 'accepted' ? streetAddress : null,
  };
}

function offersOf({ userId, storeId }: Caller, role: OfferParty): SQL {
  if (role === 'sender') return eq(offers.senderId, userId);
  return ofOwnStore(offers.storeId, storeId);
}

export async function listOffers(
  { db }: Context,
  caller: Caller,
  { role, status, stage, cursor }: OfferQuery,
): Promise<Page<OfferSummary>> {
  const first = stage === 'needs_reply' ? 'oldest' : 'newest';
  const { after, order } = byTime(offers.updatedAt, offers.id, cursor, first);
  const rows = await db
    .select(summaryColumns)
    .from(offers)
    .innerJoin(users, eq(users.id, offers.senderId))
    .innerJoin(stores, eq(stores.id, offers.storeId))
    .leftJoin(settlements, eq(settlements.offerId, offers.id))
    .where(
      and(
        offersOf(caller, role),
        status && eq(offers.status, status),
        stage && eq(offers.stage, stage),
        after,
      ),
    )
    .orderBy(...order)
    .limit(rowsPerRead);
  return pageOf(
    rows.map((row) => summaryFor(caller.userId, row)),
    (offer) => [offer.updatedAt, offer.id],
  );
}

export function countOffers(
  { db }: Context,
  caller: Caller,
  role: OfferParty,
): Promise<Record<OfferStage, number>> {
  const counts = Object.fromEntries(
    offerStages.map((stage) => [
      stage,
      cappedCount(offers, and(offersOf(caller, role), eq(offers.stage, stage))),
    ]),
  ) as Record<OfferStage, SQL<number>>;
  return db.select(counts).from(users).where(eq(users.id, caller.userId)).then(onlyRow);
}
