import { errorBody } from '@marketplace/contract/errors';
import {
  routeRequest,
  type Route,
  type RouteInput,
  type RouteOutput,
  type RouteRequest,
} from '@marketplace/contract/route';
import { ApiError } from '../lib/apiError';
import { currentLocale } from '../lib/i18n';
import { online, recheckOnline } from '../lib/online';
import { serverOrigin } from '../lib/server';
import { endSession, session } from '../lib/session';

const timeoutMs = 20_000;

export type CallInput<R extends Route> = RouteInput<R> & {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** The call itself ends the session, which the socket may learn before the answer comes. */
  endsSession?: boolean;
};

export type Outgoing = RouteRequest & { signal: AbortSignal | undefined };

/** Carries a request and rejects if no answer comes. An upload brings its own, to report progress. */
export type Transport = (request: Outgoing) => Promise<{ status: number; text: string }>;

async function sendJson(
  { url, method, headers, body, signal }: Outgoing,
  read = (response: Response): Promise<string> => response.text(),
): ReturnType<Transport> {
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), timeoutMs);
  signal?.addEventListener('abort', () => giveUp.abort());
  try {
    const response = await fetch(url, {
      method,
      headers,
      body,
      signal: giveUp.signal,
    });
    return { status: response.status, text: await read(response) };
  } finally {
    clearTimeout(timer);
  }
}

/** Calls a route of the contract. Every failure is an `ApiError`. */
export async function call<R extends Route>(
  route: R,
  input: CallInput<R>,
  transport: Transport = sendJson,
): Promise<RouteOutput<R>> {
  if (route.method !== 'GET' && !online.get()) throw ApiError.of('app.needsConnection');

  const { idempotencyKey, signal, endsSession } = input;
  const caller = session.get();
  const sender = { token: caller?.token, language: currentLocale().language, idempotencyKey };
  const request = routeRequest(route, input, sender);
  const url = serverOrigin + request.url;
  const { status, text } = await transport({ ...request, url, signal }).catch(() => {
    if (!signal?.aborted) recheckOnline();
    throw ApiError.of('app.noAnswer');
  });

  // A late answer must neither reach the next person's screens nor end their session.
  const endedAsAsked = endsSession && session.get() === null;
  if (session.get() !== caller && !endedAsAsked) throw ApiError.of('errors.signedOut', 401);
  if (status === 401) endSession();

  const answer = parseAnswer(text);
  if (status < 300) return answer as RouteOutput<R>;
  const refusal = errorBody.safeParse(answer);
  throw refusal.success
    ? new ApiError(status, refusal.data)
    : ApiError.of('errors.internal', status);
}

/** Calls a route that answers with a file. */
export async function download<R extends Route & { download: string }>(
  route: R,
  input: CallInput<R>,
): Promise<ArrayBuffer> {
  let bytes = new ArrayBuffer(0);
  await call(route, input, (request) =>
    sendJson(request, async (response) => {
      if (response.headers.get('content-type') !== route.download) return response.text();
      bytes = await response.arrayBuffer();
      // When the connection breaks, Expo's `fetch` on Android gives what it has so far.
      const isCutOff = bytes.byteLength < Number(response.headers.get('content-length'));
      if (isCutOff) throw new Error('The download broke off');
      return 'null';
    }),
  );
  return bytes;
}

function parseAnswer(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Not our server speaking, but a proxy or a Wi-Fi sign-in page.
    throw ApiError.of('app.noAnswer');
  }
}
