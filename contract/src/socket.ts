import { z } from 'zod';
import { chatParties, message, readMarker } from './chat';
import { id } from './fields';
import { idempotencyKeyLength } from './limits';
import { recordKinds } from './records';
import type { Text } from './texts';

export const socketPath = '/socket';

/** A browser cannot set a header, so it offers the subprotocols `bearer` and its token. */
export const bearerProtocol = 'bearer';

/** The socket closes with this code when its session has ended. */
export const sessionEndedCloseCode = 4401;

/** A client pings this often. Either side gives up on a peer that is silent for twice as long. */
export const heartbeatMs = 25_000;

export const serverFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('record.changed'), kind: z.enum(recordKinds), id }),
  z.object({ type: z.literal('notification.new'), id }),
  z.object({ type: z.literal('notification.read') }),
  z.object({ type: z.literal('message.new'), message }),
  z.object({
    type: z.literal('conversation.read'),
    conversationId: id,
    by: z.enum(chatParties),
    ...readMarker.shape,
  }),
  // The two answers to `message.send`, which only the socket that sent it gets.
  z.object({ type: z.literal('message.sent'), message }),
  z.object({ type: z.literal('message.refused'), key: z.string(), reason: z.custom<Text>() }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('message.send'),
    conversationId: id,
    /** Works as `Idempotency-Key` does, and shares its keys with the REST route. */
    key: z
      .string()
      .min(idempotencyKeyLength.min)
      .max(idempotencyKeyLength.max)
      .regex(/^[ -~]*$/),
    // What a person may get wrong is checked later, so that it is answered with a reason.
    text: z.string().optional(),
    imageKey: z.string().optional(),
  }),
  z.object({ type: z.literal('conversation.read'), conversationId: id, ...readMarker.shape }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;
