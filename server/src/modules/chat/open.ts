import type { ChatContext, ChatSubject } from '@marketplace/contract/chat';
import { deviceName } from '@marketplace/contract/repairs';
import { text } from '@marketplace/contract/texts';
import { and, eq } from 'drizzle-orm';
import { conflict, found, notFound } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import type { Queries } from '../../db/database';
import { products } from '../../db/schema/catalogue';
import { conversations } from '../../db/schema/chat';
import { offers } from '../../db/schema/offers';
import { orders } from '../../db/schema/orders';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { onlyRow } from '../../db/statements';
import type { Party } from './parties';

interface Topic {
  storeId: string;
  subject: string;
  /** A deal has its own buyer. Anyone may ask about what has none. */
  buyerId?: string;
}

const findTopic: Record<ChatSubject, (db: Queries, id: string) => Promise<Topic[]>> = {
  offer: (db, id) =>
    db
      .select({ buyerId: offers.senderId, storeId: offers.storeId, subject: offers.title })
      .from(offers)
      .where(eq(offers.id, id)),
  async repair(db, id) {
    const rows = await db.select().from(repairs).where(eq(repairs.id, id));
    return rows.map((row) => ({
      buyerId: row.requesterId,
      storeId: row.storeId,
      subject: deviceName(row),
    }));
  },
  order: (db, id) =>
    db
      .select({ buyerId: orders.buyerId, storeId: orders.storeId, subject: orders.number })
      .from(orders)
      .where(eq(orders.id, id)),
  product: (db, id) =>
    db
      .select({ storeId: products.storeId, subject: products.title })
      .from(products)
      .where(and(eq(products.id, id), eq(products.active, true))),
};

/** Whoever has no deal with a store can write to it only while it is verified. */
async function requireStoreToAsk(db: Queries, storeId: string, caller: Party): Promise<void> {
  if (storeId === caller.storeId) throw conflict(text('chat.ownStore'));
  const verified = and(eq(stores.id, storeId), eq(stores.status, 'verified'));
  if ((await db.$count(stores, verified)) === 0) throw notFound();
}

/** Returns the id of the one conversation that this context has between its two parties. */
export async function openConversation(
  { db }: Transaction,
  caller: Party,
  context: ChatContext,
): Promise<string> {
  const { contextType } = context;
  const contextId = contextType === 'none' ? null : context.contextId;
  const { storeId, subject, buyerId }: Topic =
    contextType === 'none'
      ? { storeId: context.storeId, subject: '' }
      : found((await findTopic[contextType](db, context.contextId))[0]);

  if (buyerId === undefined) await requireStoreToAsk(db, storeId, caller);
  else if (buyerId !== caller.userId && storeId !== caller.storeId) throw notFound();

  const { id } = await db
    .insert(conversations)
    .values({ buyerId: buyerId ?? caller.userId, storeId, contextType, contextId, subject })
    .onConflictDoUpdate({
      target: [
        conversations.buyerId,
        conversations.storeId,
        conversations.contextType,
        conversations.contextId,
      ],
      set: { subject },
    })
    .returning({ id: conversations.id })
    .then(onlyRow);
  return id;
}
