import { chatParties, contextTypes } from '@marketplace/contract/chat';
import type { Photo } from '@marketplace/contract/media';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { foreignId, moment, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';
import { stores } from './stores';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    buyerId: foreignId(users.id),
    storeId: foreignId(stores.id),
    contextType: text({ enum: contextTypes }).notNull(),
    contextId: uuid(),
    subject: text().notNull(),
    /** Null until the first message, which keeps the conversation out of the lists. */
    lastMessageAt: moment(),
    lastSequence: integer().notNull().default(0),
    buyerReadUpTo: integer().notNull().default(0),
    storeReadUpTo: integer().notNull().default(0),
  },
  (chat) => [
    unique('one_conversation_per_context')
      .on(chat.buyerId, chat.storeId, chat.contextType, chat.contextId)
      .nullsNotDistinct(),
    index().on(chat.buyerId, chat.lastMessageAt, chat.id),
    index().on(chat.storeId, chat.lastMessageAt, chat.id),
    index('conversations_unread_by_buyer')
      .on(chat.buyerId)
      .where(sql`${chat.buyerReadUpTo} < ${chat.lastSequence}`),
    index('conversations_unread_by_store')
      .on(chat.storeId)
      .where(sql`${chat.storeReadUpTo} < ${chat.lastSequence}`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    conversationId: foreignId(conversations.id),
    sequence: integer().notNull(),
    by: text({ enum: chatParties }).notNull(),
    text: text().notNull(),
    photo: jsonb().$type<Photo>(),
    /** Lets the sender's device recognise a message whose confirmation it missed. */
    key: text(),
    createdAt: momentOfInsert(),
  },
  (message) => [unique().on(message.conversationId, message.sequence)],
);
