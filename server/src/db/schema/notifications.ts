import { notificationTypes } from '@marketplace/contract/notifications';
import { recordKinds } from '@marketplace/contract/records';
import type { Text } from '@marketplace/contract/texts';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: notificationTypes }).notNull(),
    refKind: text({ enum: recordKinds }).notNull(),
    refId: uuid().notNull(),
    /** A key and its parameters, so that the list follows the reader's present language. */
    text: jsonb().$type<Text>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: momentOfInsert(),
  },
  (notification) => [index().on(notification.userId, notification.createdAt, notification.id)],
);
