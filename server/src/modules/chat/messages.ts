import { randomUUID } from 'node:crypto';
import {
  otherSide,
  readMarker,
  type ChatParty,
  type Message,
  type NewMessage,
} from '@marketplace/contract/chat';
import type { Page } from '@marketplace/contract/fields';
import { text } from '@marketplace/contract/texts';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import { pageOf, readCursor, rowsPerRead } from '../../core/paging';
import { conflict } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { conversations, messages } from '../../db/schema/chat';
import { given, onlyRow, prepared, preparedByShape } from '../../db/statements';
import { attachPhotos } from '../media/links';
import { markNotificationsRead } from '../notifications/list';
import { markerOf, requireParty } from './parties';

// The row's lock makes messages commit in the order of their numbers.
const takeNextNumber = prepared((db) => {
  const next = sql`${conversations.lastSequence} + 1`;
  const markerAfter = (side: ChatParty): SQL =>
    sql`case when ${given('role')} = ${side} then ${next} else ${conversations[markerOf[side]]} end`;
  return db
    .update(conversations)
    .set({
      lastSequence: next,
      buyerReadUpTo: markerAfter('buyer'),
      storeReadUpTo: markerAfter('store'),
      lastMessageAt: sql`clock_timestamp()`,
    })
    .where(eq(conversations.id, given('id')))
    .returning();
});

const insertMessage = prepared((db) =>
  db
    .insert(messages)
    .values({
      id: given('id'),
      conversationId: given('conversationId'),
      sequence: given('sequence'),
      by: given('by'),
      text: given('text'),
      photo: sql`${given('photo')}::text::jsonb`,
      key: given('key'),
    })
    .returning(),
);

/** Whoever writes has seen what came before, so this also moves the sender's read marker. */
export async function sendMessage(
  tx: Transaction,
  conversationId: string,
  senderId: string,
  content: NewMessage,
  key: string | null = null,
): Promise<Message> {
  const { role, userIds, names, someoneLeft } = await requireParty(tx, conversationId, senderId);
  if (someoneLeft) throw conflict(text('chat.otherLeft'));

  const id = randomUUID();
  const viewers = Object.values(userIds);
  const [photo] = await attachPhotos(tx, {
    keys: content.imageKey === undefined ? [] : [content.imageKey],
    ownerId: senderId,
    recordId: id,
    viewers,
    field: 'imageKey',
  });
  const conversation = await takeNextNumber(tx.db)
    .execute({ id: conversationId, role })
    .then(onlyRow);
  const sequence = conversation.lastSequence;
  const message = await insertMessage(tx.db)
    .execute({
      id,
      conversationId,
      sequence,
      by: role,
      text: content.text,
      photo: photo ? JSON.stringify(photo) : null,
      key,
    })
    .then(onlyRow);

  tx.publish({ type: 'message', userIds: viewers, conversationId, id });
  const reader = otherSide[role];
  const count = sequence - conversation[markerOf[reader]];
  // Only the first of a run of messages can be an answer to unread ones.
  if (count === 1) await markNotificationsRead(tx, senderId, conversationId);
  await notify(tx, userIds[reader], {
    type: 'message',
    about: { kind: 'conversation', id: conversationId },
    text: text('chat.notice', { name: names[role], count }),
  });
  return message;
}

/** A marker never moves back, nor past the last message. */
export async function markRead(
  tx: Transaction,
  conversationId: string,
  userId: string,
  sequence: number,
): Promise<void> {
  const { role, userIds } = await requireParty(tx, conversationId, userId);
  const marker = markerOf[role];
  const reached = sql`least(${sequence}, ${conversations.lastSequence})`;
  const [moved] = await tx.db
    .update(conversations)
    .set({ [marker]: reached })
    .where(and(eq(conversations.id, conversationId), lt(conversations[marker], reached)))
    .returning();
  if (!moved) return;

  tx.publish({
    type: 'frame',
    userIds: Object.values(userIds),
    frame: { type: 'conversation.read', conversationId, by: role, sequence: moved[marker] },
  });
  if (moved[marker] === moved.lastSequence) await markNotificationsRead(tx, userId, conversationId);
}

const position = z.tuple([readMarker.shape.sequence]);

const selectMessages = preparedByShape((db, continued: boolean) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, given('conversationId')),
        lt(messages.sequence, given('before')).if(continued),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(rowsPerRead),
);

export async function listMessages(
  context: Context,
  conversationId: string,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  await requireParty(context, conversationId, userId);
  const [before] = cursor ? readCursor(cursor, position) : [];
  const rows = await selectMessages(context.db, Boolean(cursor)).execute({
    conversationId,
    before,
  });
  return pageOf(rows, ({ sequence }) => [sequence]);
}

const selectMessage = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(eq(messages.id, given('id'))),
);

/** For relaying an event whose recipients are already known to be the parties. */
export async function findMessage({ db }: Context, id: string): Promise<Message | undefined> {
  return (await selectMessage(db).execute({ id }))[0];
}
