import { errorBody } from '@marketplace/contract/errors';
import {
  idempotencyHeader,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@marketplace/contract/route';
import { currentToken, setToken } from './session';

const timeoutMs = 30_000;

/** The server, or a form, turned something down and said why. */
export class Refused extends Error {
  constructor(
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

interface Sending {
  idempotencyKey?: string;
  token?: string | null;
}

export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { idempotencyKey, token = currentToken() }: Sending = {},
): Promise<RouteOutput<R>> {
  const { body, ...address } = input as { body?: unknown; params?: unknown; query?: unknown };
  const noAnswer = (): never => {
    throw new Error('The server didn’t answer. Check the connection, then try again.');
  };
  const response = await fetch(routeUrl(route, address), {
    method: route.method,
    headers: {
      'accept-language': 'en',
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { [idempotencyHeader]: idempotencyKey }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  }).catch(noAnswer);
  const answer: unknown = await response.json().catch(noAnswer);
  if (response.ok) return answer as RouteOutput<R>;

  if (response.status === 401 && token === currentToken()) setToken(null);
  const { message, fields } = errorBody.safeParse(answer).data ?? noAnswer();
  throw new Refused(message, fields);
}
