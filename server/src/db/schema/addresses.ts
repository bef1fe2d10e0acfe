import { countries } from '@marketplace/contract/countries';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { foreignId, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    userId: foreignId(users.id),
    name: text().notNull(),
    line1: text().notNull(),
    line2: text(),
    postalCode: text().notNull(),
    city: text().notNull(),
    country: text({ enum: countries }).notNull(),
    createdAt: momentOfInsert(),
  },
  (address) => [index().on(address.userId, address.createdAt)],
);
