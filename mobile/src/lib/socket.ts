import { apiPrefix } from '@marketplace/contract/route';
import {
  heartbeatMs,
  sessionEndedCloseCode,
  socketPath,
  type ClientFrame,
  type ServerFrame,
} from '@marketplace/contract/socket';
import { observable, useObservable } from './observable';
import { onComeback, online, recheckOnline } from './online';
import { openSocket } from './openSocket';
import { serverOrigin } from './server';
import { endSession } from './session';

const socketUrl = serverOrigin.replace(/^http/, 'ws') + apiPrefix + socketPath;
const retryMs = { first: 500, longest: 15_000 };
/** How long a socket may take to open, or to answer after the app was in the background. */
const patienceMs = { opening: 10_000, waking: 3000 };

export const socketConnected = observable(false);
const latestFrame = observable<ServerFrame | undefined>(undefined);
let socket: WebSocket | undefined;

export function useSocketConnected(): boolean {
  return useObservable(socketConnected);
}

type Frame<Type> = Extract<ServerFrame, { type: Type }>;

/** Returns the function that unsubscribes. */
export function onFrame<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: Frame<Type>) => void,
): () => void {
  return latestFrame.subscribe((frame) => {
    if (frame?.type === type) listener(frame as Frame<Type>);
  });
}

/** False when there is no connection to send it on. */
export function sendFrame(frame: ClientFrame): boolean {
  if (socketConnected.get()) socket?.send(JSON.stringify(frame));
  return socketConnected.get();
}

function abandon(unwanted: WebSocket): void {
  unwanted.onmessage = unwanted.onclose = null;
  // Android ignores `close` during the handshake, and would hold the socket open for good.
  unwanted.onopen = () => unwanted.close();
  unwanted.close();
}

/** Keeps one socket open for this token until the returned function is called. */
export function keepSocketOpen(token: string): () => void {
  let failures = 0;
  // One timer serves in turn as the wait before a retry and as the limit on silence.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (socket) abandon(socket);
    socket = undefined;
    socketConnected.set(false);
  }

  function connect(): void {
    disconnect();
    socket = openSocket(socketUrl, token);
    after(patienceMs.opening, retryLater);
    socket.onopen = () => {
      after(2 * heartbeatMs, retryLater);
      socketConnected.set(true);
      if (!online.get()) recheckOnline();
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failures = 0;
      after(2 * heartbeatMs, retryLater);
      latestFrame.set(JSON.parse(data) as ServerFrame);
    };
    socket.onclose = ({ code }) => (code === sessionEndedCloseCode ? endSession() : retryLater());
  }

  function retryLater(): void {
    disconnect();
    recheckOnline();
    // The jitter spreads the rush after a server restart.
    const wait = Math.min(retryMs.first * 2 ** failures++, retryMs.longest);
    after(wait * (0.5 + Math.random() / 2), connect);
  }

  // A socket dies silently in the background or on a change of network, so ask it for a sign of life.
  function wake(): void {
    if (sendFrame({ type: 'ping' })) after(patienceMs.waking, connect);
    else connect();
  }

  const heartbeat = setInterval(() => sendFrame({ type: 'ping' }), heartbeatMs);
  const stopWaking = onComeback(wake);
  connect();

  return () => {
    clearInterval(heartbeat);
    stopWaking();
    disconnect();
  };
}
