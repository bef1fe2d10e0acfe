import { countries } from '@marketplace/contract/countries';
import { storeStatuses } from '@marketplace/contract/stores';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';

export const stores = pgTable(
  'stores',
  {
    id: primaryId(),
    ownerId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    name: text().notNull(),
    slug: text().notNull().unique(),
    description: text().notNull(),
    logoKey: uuid(),
    country: text({ enum: countries }).notNull(),
    city: text().notNull(),
    streetAddress: text(),
    status: text({ enum: storeStatuses }).notNull().default('pending'),
    acceptsOffers: boolean().notNull(),
    acceptsRepairs: boolean().notNull(),
    shippingCents: centsColumn().notNull().default(0),
    /** The name and city, folded for search. */
    searchText: text().notNull(),
    createdAt: momentOfInsert(),
  },
  (store) => [
    // What products refer to, so that they follow a change of status or country.
    unique().on(store.id, store.status, store.country),
    index().on(store.status, store.slug),
    index().on(store.status, store.country, store.slug),
  ],
);
