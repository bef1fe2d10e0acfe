import {
  notificationTypes,
  type PushDevice,
  type PushToggles,
} from '@marketplace/contract/notifications';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/transaction';
import { mutedPushes, pushDevices } from '../../db/schema/notifications';

export async function readToggles({ db }: Context, userId: string): Promise<PushToggles> {
  const muted = await db.select().from(mutedPushes).where(eq(mutedPushes.userId, userId));
  return Object.fromEntries(
    notificationTypes.map((type) => [type, !muted.some((row) => row.type === type)]),
  ) as PushToggles;
}

export async function changeToggles(
  { db }: Transaction,
  userId: string,
  changes: Partial<PushToggles>,
): Promise<void> {
  const on = notificationTypes.filter((type) => changes[type] === true);
  const off = notificationTypes.filter((type) => changes[type] === false);
  await db
    .delete(mutedPushes)
    .where(and(eq(mutedPushes.userId, userId), inArray(mutedPushes.type, on)));
  if (off.length > 0) {
    await db
      .insert(mutedPushes)
      .values(off.map((type) => ({ userId, type })))
      .onConflictDoNothing();
  }
}

/** Replaces this session's earlier token, and takes the device from whoever used it before. */
export async function registerDevice(
  { db }: Transaction,
  sessionId: string,
  { token, platform }: PushDevice,
): Promise<void> {
  await db.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
  await db
    .insert(pushDevices)
    .values({ token, platform, sessionId })
    .onConflictDoUpdate({ target: pushDevices.token, set: { platform, sessionId } });
}
