import { z } from 'zod';
import { id } from './fields';
import { recordKinds } from './records';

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
]);
export type ServerFrame = z.infer<typeof serverFrame>;

export const clientFrame = z.discriminatedUnion('type', [z.object({ type: z.literal('ping') })]);
export type ClientFrame = z.infer<typeof clientFrame>;
