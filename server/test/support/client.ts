import type { ErrorBody } from '@marketplace/contract/errors';
import {
  routeUrl,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@marketplace/contract/route';
import { routes, type RouteName } from '@marketplace/contract/routes';

type Routes = typeof routes;
export type Input<Name extends RouteName> = Partial<RouteInput<Routes[Name]>> & {
  bytes?: Buffer;
  headers?: Record<string, string>;
};

/** Calls the contract's routes over real HTTP, signed in if there is a token. */
export function apiClient(origin: string, token?: string) {
  function request(name: RouteName, input: object = {}) {
    const route: Route = routes[name];
    const { body, bytes, headers } = input as { body?: unknown; bytes?: Buffer; headers?: object };
    return fetch(origin + routeUrl(route, input), {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: bytes ? new Uint8Array(bytes) : JSON.stringify(body),
    });
  }

  return {
    request,

    /** For a call that must succeed. */
    async call<Name extends RouteName>(name: Name, input?: Input<Name>) {
      const response = await request(name, input);
      if (!response.ok) throw new Error(`${name}: ${response.status} ${await response.text()}`);
      return (await response.json()) as RouteOutput<Routes[Name]>;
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
