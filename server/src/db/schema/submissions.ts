import type { Photo } from '@marketplace/contract/media';
import { integer, jsonb, text } from 'drizzle-orm/pg-core';
import { foreignId, momentOfInsert, primaryId } from '../columns';
import { categories } from './categories';
import { stores } from './stores';

/** What an offer and a repair both are: photos of a thing, sent to one store, which answers. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers rows from this type
export const submissionColumns = () => ({
  id: primaryId(),
  storeId: foreignId(stores.id),
  categoryId: foreignId(categories.id),
  photos: jsonb().$type<Photo[]>().notNull(),
  storeNote: text(),
  version: integer().notNull().default(0),
  createdAt: momentOfInsert(),
  updatedAt: momentOfInsert(),
});
