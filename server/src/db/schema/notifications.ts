import { notificationTypes, pushPlatforms } from '@marketplace/contract/notifications';
import { recordKinds } from '@marketplace/contract/records';
import type { Text } from '@marketplace/contract/texts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { foreignId, momentOfInsert, primaryId } from '../columns';
import { sessions, users } from './accounts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: foreignId(users.id),
    type: text({ enum: notificationTypes }).notNull(),
    refKind: text({ enum: recordKinds }).notNull(),
    refId: uuid().notNull(),
    /** A key and its parameters, so that the list follows the reader's present language. */
    text: jsonb().$type<Text>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: momentOfInsert(),
  },
  (notification) => [
    index().on(notification.userId, notification.createdAt, notification.id),
    index('notifications_unread')
      .on(notification.userId, notification.refId)
      .where(sql`not ${notification.read}`),
    uniqueIndex('one_notification_per_conversation')
      .on(notification.refId, notification.userId)
      .where(sql`${notification.type} = 'message'`),
  ],
);

/** A device is pushed to through the session that last registered it, and no longer than that lasts. */
export const pushDevices = pgTable(
  'push_devices',
  {
    token: text().primaryKey(),
    platform: text({ enum: pushPlatforms }).notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (device) => [index().on(device.sessionId)],
);

/** The toggles that are off. */
export const mutedPushes = pgTable(
  'muted_pushes',
  {
    userId: foreignId(users.id),
    type: text({ enum: notificationTypes }).notNull(),
  },
  (muted) => [primaryKey({ columns: [muted.userId, muted.type] })],
);
