import { sql } from 'drizzle-orm';
import { bigint, customType, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** A moment, read as the ISO string that the contract carries. Milliseconds keep cursors exact. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

// Builders are functions because Drizzle names a column after the first table that uses it.
/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers rows from these types */
export const primaryId = () => uuid().primaryKey().defaultRandom();
export const foreignId = (target: AnyPgColumn) =>
  uuid()
    .notNull()
    .references(() => target);

export const momentOfInsert = () =>
  moment()
    .notNull()
    .default(sql`clock_timestamp()`);
export const centsColumn = () => bigint({ mode: 'number' });
