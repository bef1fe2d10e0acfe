import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { foreignId, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';

export const photos = pgTable(
  'photos',
  {
    key: primaryId(),
    ownerId: foreignId(users.id),
    width: integer().notNull(),
    height: integer().notNull(),
    blurhash: text().notNull(),
    /** Null until the photo is first attached, and fixed from then on. */
    audience: text({ enum: ['private', 'public'] }),
    createdAt: momentOfInsert(),
  },
  (photo) => [
    index().on(photo.ownerId, photo.audience),
    index('photos_unattached')
      .on(photo.createdAt)
      .where(sql`${photo.audience} is null`),
  ],
);

/** Who may see a photo because of which record. A null viewer is everybody. */
export const photoLinks = pgTable(
  'photo_links',
  {
    photoKey: uuid()
      .notNull()
      .references(() => photos.key, { onDelete: 'cascade' }),
    recordId: uuid().notNull(),
    viewerId: uuid(),
  },
  (link) => [
    unique().on(link.photoKey, link.viewerId, link.recordId).nullsNotDistinct(),
    index().on(link.recordId),
  ],
);
