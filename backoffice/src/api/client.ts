import { errorBody } from '@marketplace/contract/errors';
import {
  routeRequest,
  type Route,
  type RouteInput,
  type RouteOutput,
  type Sender,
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

export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { idempotencyKey, token = currentToken() }: Omit<Sender, 'language'> = {},
): Promise<RouteOutput<R>> {
  const { url, ...request } = routeRequest(route, input, { token, language: 'en', idempotencyKey });
  const noAnswer = (): never => {
    throw new Error('The server didn’t answer. Check the connection, then try again.');
  };
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { ...request, signal }).catch(noAnswer);
  const answer: unknown = await response.json().catch(noAnswer);
  if (response.ok) return answer as RouteOutput<R>;

  if (response.status === 401 && token === currentToken()) setToken(null);
  const { message, fields } = errorBody.safeParse(answer).data ?? noAnswer();
  throw new Refused(message, fields);
}
