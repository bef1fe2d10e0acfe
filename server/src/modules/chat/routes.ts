import type { chatRoutes } from '@marketplace/contract/chat';
import { idempotencyHeader } from '@marketplace/contract/route';
import { countAttempt, type Allowance } from '../../core/attempts';
import type { Handlers } from '../../core/handlers';
import { countUnreadConversations, listConversations, readConversation } from './conversations';
import { listMessages, markRead, sendMessage } from './messages';
import { openConversation } from './open';

const messagesPerSender: Allowance = { name: 'message', max: 300, perMinutes: 5 };

export const chatHandlers: Handlers<typeof chatRoutes> = {
  openConversation: ({ caller, body, commit }) =>
    commit(async (tx) =>
      readConversation(tx, await openConversation(tx, caller, body), caller.userId),
    ),

  listConversations: ({ caller, query }, context) => listConversations(context, caller, query),
  countUnreadConversations: ({ caller }, context) => countUnreadConversations(context, caller),
  readConversation: ({ caller, params }, context) =>
    readConversation(context, params.id, caller.userId),
  listMessages: ({ caller, params, query }, context) =>
    listMessages(context, params.id, caller.userId, query.cursor),

  sendMessage: ({ caller: { userId }, params, body, headers, commit }) =>
    commit(async (tx) => {
      await countAttempt(tx, messagesPerSender, userId);
      return sendMessage(tx, params.id, userId, body, headers[idempotencyHeader]?.toString());
    }),

  markConversationRead: ({ caller, params, body, commit }) =>
    commit(async (tx) => {
      await markRead(tx, params.id, caller.userId, body.sequence);
      return { ok: true };
    }),
};
