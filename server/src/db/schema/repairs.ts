import type { AddressSnapshot } from '@marketplace/contract/addresses';
import type { Photo } from '@marketplace/contract/media';
import { openRepairStatuses, repairStatuses } from '@marketplace/contract/repairFlow';
import { serviceTypes } from '@marketplace/contract/repairs';
import { inArray, type SQL } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { centsColumn, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';
import { categories } from './categories';
import { stores } from './stores';

/** With its values written out, so that the partial index answers the queries that use it. */
export function isOpenRepair(status: PgColumn): SQL {
  return inArray(status, openRepairStatuses).inlineParams();
}

export const repairs = pgTable(
  'repairs',
  {
    id: primaryId(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    brand: text().notNull(),
    model: text().notNull(),
    issue: text().notNull(),
    photos: jsonb().$type<Photo[]>().notNull(),
    serviceType: text({ enum: serviceTypes }).notNull(),
    /** No foreign key: the address may be edited or deleted, and the copy is what counts. */
    pickupAddressId: uuid(),
    pickupAddress: jsonb().$type<AddressSnapshot>(),
    preferredDate: date({ mode: 'string' }),
    quoteCents: centsColumn(),
    quoteEtaDays: integer(),
    status: text({ enum: repairStatuses }).notNull().default('submitted'),
    storeNote: text(),
    version: integer().notNull().default(0),
    createdAt: momentOfInsert(),
    updatedAt: momentOfInsert(),
  },
  (repair) => [
    index().on(repair.requesterId, repair.updatedAt, repair.id),
    index().on(repair.storeId, repair.updatedAt, repair.id),
    index().on(repair.storeId, repair.status, repair.updatedAt, repair.id),
    index('repairs_open').on(repair.updatedAt, repair.id).where(isOpenRepair(repair.status)),
  ],
);
