import { categoryKinds, categoryTopics } from '@marketplace/contract/categories';
import type { Language } from '@marketplace/contract/languages';
import { integer, jsonb, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';

export const categories = pgTable('categories', {
  id: primaryId(),
  parentId: uuid().references((): AnyPgColumn => categories.id),
  kind: text({ enum: categoryKinds }).notNull(),
  topic: text({ enum: categoryTopics }).notNull(),
  names: jsonb().$type<Record<Language, string>>().notNull(),
  position: integer().notNull(),
});
