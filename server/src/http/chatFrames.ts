import { newMessage } from '@marketplace/contract/chat';
import { textOfProblem } from '@marketplace/contract/problems';
import { idempotencyHeader } from '@marketplace/contract/route';
import type { ClientFrame, ServerFrame } from '@marketplace/contract/socket';
import type { Caller } from '../core/caller';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { findMessage } from '../modules/chat/messages';
import { chatHandlers } from '../modules/chat/routes';
import { commitFor } from './api';
import { answerTo } from './errors';

type ChatFrame = Exclude<ClientFrame, { type: 'ping' }>;

/** Runs the handler of the REST route that a frame stands for. Resolves to the reply, if it has one. */
export async function answerChatFrame(
  context: Context,
  { caller, ip }: { caller: Caller; ip: string },
  frame: ChatFrame,
): Promise<ServerFrame | undefined> {
  const request = { caller, ip, language: caller.language, params: { id: frame.conversationId } };
  try {
    if (frame.type === 'conversation.read') {
      const marking = { ...request, body: frame, headers: {} };
      const commit = commitFor(context, marking, 'markConversationRead');
      await chatHandlers.markConversationRead({ ...marking, commit }, context);
      return undefined;
    }
    const { data: body, error } = newMessage.safeParse(frame);
    if (error) throw new Refusal(422, textOfProblem(error.issues[0]?.message ?? ''));
    const sending = { ...request, body, headers: { [idempotencyHeader]: frame.key } };
    const commit = commitFor(context, sending, 'sendMessage');
    const message = await chatHandlers.sendMessage({ ...sending, commit }, context);
    return { type: 'message.sent', message };
  } catch (error) {
    const { reason } = answerTo(error, context.log);
    return frame.type === 'message.send'
      ? { type: 'message.refused', key: frame.key, reason }
      : undefined;
  }
}

/** Events carry ids only. This reads each message, and delivers a conversation's in their order. */
export function messageRelay(
  context: Context,
): (conversationId: string, id: string, deliver: (frame: ServerFrame) => void) => void {
  const latestDeliveries = new Map<string, Promise<void>>();

  async function frameOf(conversationId: string, id: string): Promise<ServerFrame> {
    const message = await findMessage(context, id).catch((error: unknown) =>
      context.log.error({ err: error }, 'reading a message to relay failed'),
    );
    // Without the message, the clients are told to look for themselves.
    return message
      ? { type: 'message.new', message }
      : { type: 'record.changed', kind: 'conversation', id: conversationId };
  }

  return (conversationId, id, deliver) => {
    const delivery = Promise.all([
      frameOf(conversationId, id),
      latestDeliveries.get(conversationId),
    ]).then(([frame]) => {
      if (latestDeliveries.get(conversationId) === delivery)
        latestDeliveries.delete(conversationId);
      deliver(frame);
    });
    latestDeliveries.set(conversationId, delivery);
  };
}
