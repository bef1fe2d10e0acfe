import { chatParties, otherSide } from '@marketplace/contract/chat';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../core/transaction';
import { conversations, messages } from '../../db/schema/chat';
import { notifications } from '../../db/schema/notifications';
import { detachPhotos } from '../media/links';
import { conversationsOf } from './conversations';
import { markerOf, type Party } from './parties';

/** Removes what a person wrote, its photos, and the notifications that name them as its writer. */
export async function eraseMessages(tx: Transaction, { userId, storeId }: Party): Promise<void> {
  const { db } = tx;
  const person = { userId, storeId };
  for (const role of chatParties) {
    const theirs = conversationsOf[role];
    // All that the other side had left to read is about to go.
    await db
      .update(conversations)
      .set({ [markerOf[otherSide[role]]]: sql`${conversations.lastSequence}` })
      .where(theirs)
      .execute(person);

    const ids = db.select({ id: conversations.id }).from(conversations).where(theirs);
    await db
      .delete(notifications)
      .where(and(eq(notifications.type, 'message'), inArray(notifications.refId, ids)))
      .execute(person);
    const erased = await db
      .delete(messages)
      .where(and(inArray(messages.conversationId, ids), eq(messages.by, role)))
      .returning({ id: messages.id, photo: messages.photo })
      .execute(person);
    for (const { id, photo } of erased) if (photo) await detachPhotos(tx, id);
  }
}
