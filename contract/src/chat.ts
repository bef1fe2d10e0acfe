import { z } from 'zod';
import { cursor, done, id, idParams, page, pageQuery, timestamp, typedText } from './fields';
import type { Range } from './limits';
import { photo } from './media';
import { problem } from './problems';
import { defineRoutes } from './route';
import { storeSummary } from './stores';

export const messageLength: Range = { min: 0, max: 2000 };

export const chatParties = ['buyer', 'store'] as const;
export type ChatParty = (typeof chatParties)[number];
export const otherSide = { buyer: 'store', store: 'buyer' } as const;

/** The records that a conversation can be about. */
export const chatSubjects = ['product', 'order', 'offer', 'repair'] as const;
export type ChatSubject = (typeof chatSubjects)[number];
export const contextTypes = [...chatSubjects, 'none'] as const;
export type ContextType = (typeof contextTypes)[number];

export const chatContext = z.discriminatedUnion('contextType', [
  z.object({ contextType: z.enum(chatSubjects), contextId: id }),
  z.object({ contextType: z.literal('none'), storeId: id }),
]);
export type ChatContext = z.infer<typeof chatContext>;

const requiredText = typedText({ ...messageLength, min: 1 });

export const newMessage = z
  .object({ text: typedText(messageLength).default(''), imageKey: id.optional() })
  .refine(({ text, imageKey }) => imageKey !== undefined || requiredText.safeParse(text).success, {
    path: ['text'],
    error: problem('chat.emptyMessage'),
  });
export type NewMessage = z.infer<typeof newMessage>;

export const readMarker = z.object({ sequence: z.int32().nonnegative() });

export const message = z
  .object({
    id,
    conversationId: id,
    sequence: z.number().describe('Its place in the conversation, from 1'),
    by: z.enum(chatParties),
    text: z.string(),
    photo: photo.nullable(),
    key: z.string().nullable().describe('The idempotency key that it was sent with'),
    createdAt: timestamp,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof message>;

export const conversation = z
  .object({
    id,
    role: z.enum(chatParties).describe("The caller's side"),
    buyerId: id,
    buyerName: z.string(),
    storeId: id,
    store: storeSummary,
    contextType: z.enum(contextTypes),
    contextId: id.nullable(),
    subject: z.string().describe("The context's title or number"),
    lastMessage: message.pick({ by: true, text: true }).nullable(),
    lastMessageAt: timestamp.nullable(),
    unreadCount: z.number(),
    readUpTo: z.record(z.enum(chatParties), z.number()).describe("Each side's last read sequence"),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversation>;

export const chatRoutes = defineRoutes({
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'The conversation about a record, or with a store. It is started if there is none',
    access: 'user',
    body: chatContext,
    response: conversation,
    idempotent: true,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'Conversations that have messages, latest first; without `role`, on both sides',
    access: 'user',
    query: z.object({ role: z.enum(chatParties).optional(), cursor }),
    response: page(conversation),
  },
  countUnreadConversations: {
    method: 'GET',
    path: '/conversations/unread',
    summary: 'How many conversations have unread messages on each side, counted up to 1,000',
    access: 'user',
    response: z.record(z.enum(chatParties), z.number()),
  },
  readConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'A conversation, for its two parties',
    access: 'user',
    params: idParams,
    response: conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "A conversation's messages, newest first",
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: page(message),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: "Send text, a photo or both, as the socket's `message.send` does",
    access: 'user',
    params: idParams,
    body: newMessage,
    response: message,
    creates: true,
    idempotent: true,
  },
  markConversationRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: "Move the caller's read marker forward, as the socket's `conversation.read` does",
    access: 'user',
    params: idParams,
    body: readMarker,
    response: done,
  },
});
