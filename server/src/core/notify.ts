import type { NotificationType } from '@marketplace/contract/notifications';
import type { RecordRef } from '@marketplace/contract/records';
import type { Text } from '@marketplace/contract/texts';
import { notifications } from '../db/schema/notifications';
import { given, onlyRow, prepared } from '../db/statements';
import type { Transaction } from './transaction';

export interface Notice {
  type: NotificationType;
  /** What opens when the notification is tapped. */
  about: RecordRef;
  text: Text;
}

const insertNotification = prepared((db) =>
  db
    .insert(notifications)
    .values({
      userId: given('userId'),
      type: given('type'),
      refKind: given('refKind'),
      refId: given('refId'),
      text: given('text'),
    })
    .returning({ id: notifications.id }),
);

export async function notify(tx: Transaction, userId: string, notice: Notice): Promise<void> {
  const { type, about, text } = notice;
  const { id } = await insertNotification(tx.db)
    .execute({ userId, type, refKind: about.kind, refId: about.id, text })
    .then(onlyRow);
  tx.publish({ type: 'frame', userIds: [userId], frame: { type: 'notification.new', id } });
}
