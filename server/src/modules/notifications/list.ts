import type { Page } from '@marketplace/contract/fields';
import type { Language } from '@marketplace/contract/languages';
import type { Notification } from '@marketplace/contract/notifications';
import { and, eq, not, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { cappedCount, mapPage, pagesByTime } from '../../core/paging';
import type { Transaction } from '../../core/transaction';
import { translate } from '../../core/translate';
import { users } from '../../db/schema/accounts';
import { notifications } from '../../db/schema/notifications';
import { given, onlyRow, prepared } from '../../db/statements';

function unreadBy(userId: string | Placeholder): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.read));
}

const notificationPages = pagesByTime(notifications, ['createdAt', 'id'], ({ db, after }) =>
  db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, given('userId')), after)),
);

export async function listNotifications(
  { db }: Context,
  userId: string,
  language: Language,
  cursor: string | undefined,
): Promise<Page<Notification>> {
  const page = await notificationPages(db, cursor, { userId });
  return mapPage(page, (row) => ({ ...row, text: translate(row.text, language) }));
}

const selectUnreadCount = prepared((db) =>
  db
    .select({ count: cappedCount(notifications, unreadBy(given('userId'))) })
    .from(users)
    .where(eq(users.id, given('userId'))),
);

export function countUnread({ db }: Context, userId: string): Promise<{ count: number }> {
  return selectUnreadCount(db).execute({ userId }).then(onlyRow);
}

/** Marks all of a person's notifications as read, or those about one record, on all their devices. */
export async function markNotificationsRead(
  tx: Transaction,
  userId: string,
  refId?: string,
): Promise<void> {
  const marked = await tx.db
    .update(notifications)
    .set({ read: true })
    .where(and(unreadBy(userId), refId ? eq(notifications.refId, refId) : undefined))
    .returning({ id: notifications.id });
  if (marked.length > 0) {
    tx.publish({ type: 'frame', userIds: [userId], frame: { type: 'notification.read' } });
  }
}
