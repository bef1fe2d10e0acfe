import {
  offerRoles,
  offerStages,
  offerStatuses,
  settlementMethods,
} from '@marketplace/contract/offerFlow';
import { conditions } from '@marketplace/contract/offers';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, foreignId, moment, momentOfInsert } from '../columns';
import { users } from './accounts';
import { submissionColumns } from './submissions';

export const offers = pgTable(
  'offers',
  {
    ...submissionColumns(),
    senderId: foreignId(users.id),
    title: text().notNull(),
    description: text().notNull(),
    condition: text({ enum: conditions }).notNull(),
    askingPriceCents: centsColumn().notNull(),
    counterPriceCents: centsColumn(),
    status: text({ enum: offerStatuses }).notNull().default('submitted'),
    /** Follows from the status and the settlement; stored so that the inbox reads one index. */
    stage: text({ enum: offerStages }).notNull().default('needs_reply'),
    walletAllowed: boolean().notNull().default(false),
    answeredAt: moment(),
  },
  (offer) => [
    index().on(offer.senderId, offer.updatedAt, offer.id),
    index().on(offer.storeId, offer.updatedAt, offer.id),
    index().on(offer.storeId, offer.stage, offer.updatedAt, offer.id),
    index().on(offer.storeId, offer.status, offer.updatedAt, offer.id),
    index('offers_answered')
      .on(offer.storeId, offer.answeredAt, offer.createdAt)
      .where(sql`${offer.answeredAt} is not null`),
  ],
);

/** The primary key is what makes a settlement happen once. */
export const offerSettlements = pgTable('offer_settlements', {
  offerId: uuid()
    .primaryKey()
    .references(() => offers.id),
  method: text({ enum: settlementMethods }).notNull(),
  by: text({ enum: offerRoles }).notNull(),
  note: text(),
  createdAt: momentOfInsert(),
});
