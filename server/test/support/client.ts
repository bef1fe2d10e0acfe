import type { ErrorBody } from '@marketplace/contract/errors';
import {
  routeRequest,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@marketplace/contract/route';
import { routes, type RouteName } from '@marketplace/contract/routes';

type Routes = typeof routes;

interface Extras {
  /** Sent in place of a JSON body. */
  bytes?: Buffer;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

export type Input<Name extends RouteName> = Partial<RouteInput<Routes[Name]>> & Extras;
export type Output<Name extends RouteName> = Routes[Name] extends { download: string }
  ? Buffer
  : RouteOutput<Routes[Name]>;

export class Refusal extends Error {
  constructor(
    name: RouteName,
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${name} answered ${status}: ${JSON.stringify(body)}`);
  }
}

/** Calls the contract's routes over real HTTP, signed in if there is a token. */
export function apiClient(origin: string, token?: string, language?: string) {
  function request(name: RouteName, input: object = {}) {
    const { bytes, idempotencyKey, headers } = input as Extras;
    const { url, ...init } = routeRequest(routes[name], input, { token, language, idempotencyKey });
    return fetch(origin + url, {
      ...init,
      headers: { ...init.headers, ...headers },
      body: bytes ? new Uint8Array(bytes) : init.body,
    });
  }

  return {
    request,

    /** For a call that must succeed. Any other answer throws a `Refusal`. */
    async call<Name extends RouteName>(name: Name, input?: Input<Name>) {
      const { download }: Route = routes[name];
      const response = await request(name, input);
      if (!response.ok)
        throw new Refusal(name, response.status, (await response.json()) as ErrorBody);
      const answer = download ? Buffer.from(await response.arrayBuffer()) : await response.json();
      return answer as Output<Name>;
    },

    /** For a call that may be refused: its status, and the error if it was. */
    async attempt(
      name: RouteName,
      input?: object,
    ): Promise<{ status: number } & Partial<ErrorBody>> {
      const response = await request(name, input);
      const body = await response.text();
      return { status: response.status, ...(response.ok ? {} : (JSON.parse(body) as ErrorBody)) };
    },
  };
}
export type ApiClient = ReturnType<typeof apiClient>;
