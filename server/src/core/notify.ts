import type { Language } from '@marketplace/contract/languages';
import type { NotificationType, PushDevice } from '@marketplace/contract/notifications';
import type { RecordRef } from '@marketplace/contract/records';
import type { Text } from '@marketplace/contract/texts';
import { sql } from 'drizzle-orm';
import { sessions, users } from '../db/schema/accounts';
import { mutedPushes, notifications, pushDevices } from '../db/schema/notifications';
import { given, onlyRow, prepared, subquery } from '../db/statements';
import type { Transaction } from './transaction';
import { translate } from './translate';

export interface Notice {
  type: NotificationType;
  /** What opens when the notification is tapped. */
  about: RecordRef;
  text: Text;
}

/** Null if the person has no device, or has turned this type off. */
const pushAudience = subquery<{ language: Language; devices: PushDevice[] } | null>(sql`
  select json_build_object(
    'language', ${users.language},
    'devices', json_agg(json_build_object('platform', ${pushDevices.platform}, 'token', ${pushDevices.token}))
  )
  from ${users}
  join ${sessions} on ${sessions.userId} = ${users.id} and ${sessions.expiresAt} > now()
  join ${pushDevices} on ${pushDevices.sessionId} = ${sessions.id}
  where ${users.id} = ${notifications.userId} and not exists (
    select from ${mutedPushes}
    where ${mutedPushes.userId} = ${users.id} and ${mutedPushes.type} = ${notifications.type}
  )
  group by ${users.id}`);

const writeNotification = prepared((db) =>
  db
    .insert(notifications)
    .values({
      userId: given('userId'),
      type: given('type'),
      refKind: given('refKind'),
      refId: given('refId'),
      text: given('text'),
    })
    // A conversation has one notification, which each message renews.
    .onConflictDoUpdate({
      target: [notifications.refId, notifications.userId],
      targetWhere: sql`${notifications.type} = 'message'`,
      set: { text: sql`excluded.text`, read: sql`false`, createdAt: sql`excluded.created_at` },
    })
    .returning({ id: notifications.id, pushAudience }),
);

/** Adds to a person's list, tells their open apps, and pushes if their toggles allow. */
export async function notify(tx: Transaction, userId: string, notice: Notice): Promise<void> {
  const { type, about, text } = notice;
  const ref = { refKind: about.kind, refId: about.id };
  const { id, pushAudience } = await writeNotification(tx.db)
    .execute({ userId, type, ...ref, text })
    .then(onlyRow);
  tx.publish({ type: 'frame', userIds: [userId], frame: { type: 'notification.new', id } });

  if (!pushAudience) return;
  const { devices, language } = pushAudience;
  tx.afterCommit(({ push }) =>
    push.send(userId, {
      devices,
      text: translate(text, language),
      group: id,
      data: ref,
    }),
  );
}
