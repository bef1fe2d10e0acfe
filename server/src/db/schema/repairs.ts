import type { AddressSnapshot } from '@marketplace/contract/addresses';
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
import { centsColumn, foreignId } from '../columns';
import { users } from './accounts';
import { submissionColumns } from './submissions';

/** With its values written out, so that the partial index answers the queries that use it. */
export function isOpenRepair(status: PgColumn): SQL {
  return inArray(status, openRepairStatuses).inlineParams();
}

export const repairs = pgTable(
  'repairs',
  {
    ...submissionColumns(),
    requesterId: foreignId(users.id),
    brand: text().notNull(),
    model: text().notNull(),
    issue: text().notNull(),
    serviceType: text({ enum: serviceTypes }).notNull(),
    /** No foreign key: the address may be removed, and the copy is what counts. */
    pickupAddressId: uuid(),
    pickupAddress: jsonb().$type<AddressSnapshot>(),
    preferredDate: date({ mode: 'string' }),
    quoteCents: centsColumn(),
    quoteEtaDays: integer(),
    status: text({ enum: repairStatuses }).notNull().default('submitted'),
  },
  (repair) => [
    index().on(repair.requesterId, repair.updatedAt, repair.id),
    index().on(repair.storeId, repair.updatedAt, repair.id),
    index().on(repair.storeId, repair.status, repair.updatedAt, repair.id),
    index('repairs_open').on(repair.updatedAt, repair.id).where(isOpenRepair(repair.status)),
  ],
);
