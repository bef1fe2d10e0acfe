import websocket, { type WebSocket } from '@fastify/websocket';
import {
  maxSocketFrameBytes,
  socketFramesPerMinute,
  socketsPerAccount,
} from '@marketplace/contract/limits';
import {
  bearerProtocol,
  clientFrame,
  heartbeatMs,
  sessionEndedCloseCode,
  socketPath,
  type ClientFrame,
  type ServerFrame,
} from '@marketplace/contract/socket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../core/caller';
import type { Context } from '../core/context';
import { listenToEvents, type LiveEvent } from '../core/events';
import { callerOfToken } from '../modules/accounts/sessions';
import { answerChatFrame, messageRelay } from './chatFrames';
import { admit, bearerToken } from './identify';

const closeCodes = { goingAway: 1001, invalidFrame: 1008, tryAgain: 1013 };
/** A client that leaves this much unread is dropped, and catches up when it reconnects. */
const maxUnreadBytes = 1_000_000;

/** How long shutdown waits for a client to confirm that its socket is closed. */
const farewellMs = 2000;
const framesPerHeartbeat = (socketFramesPerMinute * heartbeatMs) / 60_000;

interface Client {
  socket: WebSocket;
  caller: Caller;
  responsive: boolean;
  /** Frames received since the last heartbeat. */
  frames: number;
}

function tokenOf(request: FastifyRequest): string | undefined {
  const [protocol, token] = (request.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  return protocol === bearerProtocol ? token : bearerToken(request);
}

function readFrame(data: Buffer): ClientFrame | undefined {
  try {
    return clientFrame.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

function send({ socket }: Client, frame: ServerFrame): void {
  if (socket.bufferedAmount > maxUnreadBytes) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** Relays the events of every server process to the sockets that this one holds. */
export async function serveSocket(server: FastifyInstance, context: Context): Promise<void> {
  const clientsByUser = new Map<string, Set<Client>>();
  const everyClient = (): Client[] =>
    [...clientsByUser.values()].flatMap((clients) => [...clients]);

  const relayMessage = messageRelay(context);

  function sendToUsers(userIds: string[], frame: ServerFrame): void {
    for (const userId of userIds)
      clientsByUser.get(userId)?.forEach((client) => send(client, frame));
  }

  function relay(event: LiveEvent): void {
    if (event.type === 'frame') {
      sendToUsers(event.userIds, event.frame);
    } else if (event.type === 'message') {
      if (!event.userIds.some((userId) => clientsByUser.has(userId))) return;
      relayMessage(event.conversationId, event.id, (frame) => sendToUsers(event.userIds, frame));
    } else {
      for (const { caller, socket } of clientsByUser.get(event.userId) ?? []) {
        if (caller.sessionId === event.sessionId) socket.close(sessionEndedCloseCode);
      }
    }
  }

  // A client refetches when it reconnects, which is how it catches up on what we missed.
  await listenToEvents(context, relay, () => {
    for (const { socket } of everyClient()) socket.close(closeCodes.tryAgain);
  });

  const heartbeat = setInterval(() => {
    for (const client of everyClient()) {
      if (client.responsive) client.socket.ping();
      else client.socket.terminate();
      client.responsive = false;
      client.frames = 0;
    }
  }, heartbeatMs);
  server.addHook('onClose', () => clearInterval(heartbeat));

  function welcome(socket: WebSocket, caller: Caller, ip: string): void {
    const client = { socket, caller, responsive: true, frames: 0 };
    const siblings = clientsByUser.get(caller.userId) ?? new Set();
    clientsByUser.set(caller.userId, siblings.add(client));
    if (context.rateLimits && siblings.size > socketsPerAccount) {
      [...siblings].at(-socketsPerAccount - 1)?.socket.close(closeCodes.tryAgain);
    }

    socket.on('pong', () => (client.responsive = true));
    // One frame at a time, so that messages are stored in the order they were sent.
    let answering = Promise.resolve();
    socket.on('message', (data: Buffer) => {
      // A socket whose session has ended can still bring frames until it has finished closing.
      if (socket.readyState !== socket.OPEN) return;
      if (context.rateLimits && ++client.frames > framesPerHeartbeat) {
        return socket.close(closeCodes.tryAgain);
      }
      const frame = readFrame(data);
      if (!frame) return socket.close(closeCodes.invalidFrame);
      if (frame.type === 'ping') return send(client, { type: 'pong' });
      answering = answering.then(async () => {
        const reply = await answerChatFrame(context, { caller, ip }, frame);
        if (reply) send(client, reply);
      });
    });
    socket.on('close', () => {
      siblings.delete(client);
      if (siblings.size === 0) clientsByUser.delete(caller.userId);
    });
  }

  await server.register(websocket, {
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.close(closeCodes.goingAway);
      const giveUp = setTimeout(
        () => everyClient().forEach(({ socket }) => socket.terminate()),
        farewellMs,
      );
      this.websocketServer.close(() => {
        clearTimeout(giveUp);
        done();
      });
    },
    errorHandler(error, socket, request) {
      // After a frame that breaks the protocol or the size limit, `ws` is closing the socket itself.
      if (socket.readyState !== socket.OPEN) return;
      request.log.error({ err: error }, 'socket failed');
      socket.close(closeCodes.tryAgain);
    },
    options: {
      maxPayload: maxSocketFrameBytes,
      handleProtocols: (offered) => offered.has(bearerProtocol) && bearerProtocol,
    },
  });
  server.get(
    socketPath,
    {
      websocket: true,
      schema: { hide: true },
      onRequest: (request) => admit(context, request, 'user', tokenOf(request)),
    },
    async (socket, request) => {
      if (request.caller) welcome(socket, request.caller, request.ip);
      // A sign-out during the handshake was announced before this socket could hear it.
      if (!(await callerOfToken(context, tokenOf(request) ?? '')))
        socket.close(sessionEndedCloseCode);
    },
  );
}
