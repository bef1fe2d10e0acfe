import type { ErrorBody } from '@marketplace/contract/errors';
import type { Language } from '@marketplace/contract/languages';
import {
  idempotencyHeader,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@marketplace/contract/route';
import { routes, type RouteName } from '@marketplace/contract/routes';
import { apiClient } from '../../server/test/support/client';

type Input<R extends Route> = Partial<RouteInput<R>> & { bytes?: Buffer; idempotencyKey?: string };
type Output<R extends Route> = R extends { download: string } ? Buffer : RouteOutput<R>;

/** Every route of the contract as a function: `api.readOffer({ params: { id } })`. */
export type Api = {
  [Name in RouteName]: (
    input?: Input<(typeof routes)[Name]>,
  ) => Promise<Output<(typeof routes)[Name]>>;
};

export class Refusal extends Error {
  constructor(
    route: Route,
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`);
  }
}

/** Calls the server at `origin`. Any answer but a success throws a `Refusal`. */
export function apiAt(origin: string, caller: { token?: string; language?: Language } = {}): Api {
  const { request } = apiClient(origin, caller.token);

  async function call(name: RouteName, { idempotencyKey, ...input }: Input<Route> = {}) {
    const route: Route = routes[name];
    const headers = {
      'accept-language': caller.language ?? 'en',
      ...(idempotencyKey && { [idempotencyHeader]: idempotencyKey }),
    };
    const response = await request(name, { ...input, headers });
    if (!response.ok) {
      throw new Refusal(route, response.status, (await response.json()) as ErrorBody);
    }
    return route.download ? Buffer.from(await response.arrayBuffer()) : response.json();
  }

  const names = Object.keys(routes) as RouteName[];
  return Object.fromEntries(names.map((name) => [name, call.bind(null, name)])) as Api;
}
