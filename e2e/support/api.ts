import type { ErrorBody } from '@marketplace/contract/errors';
import type { Language } from '@marketplace/contract/languages';
import {
  idempotencyHeader,
  routeUrl,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@marketplace/contract/route';
import { routes, type RouteName } from '@marketplace/contract/routes';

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
  async function call(route: Route, input: Input<Route> = {}): Promise<unknown> {
    const headers = new Headers({ 'accept-language': caller.language ?? 'en' });
    if (caller.token) headers.set('authorization', `Bearer ${caller.token}`);
    if (input.idempotencyKey) headers.set(idempotencyHeader, input.idempotencyKey);
    const json = route.body && JSON.stringify(input.body ?? {});
    if (json) headers.set('content-type', 'application/json');
    if (input.bytes) headers.set('content-type', 'image/jpeg');

    const response = await fetch(origin + routeUrl(route, input), {
      method: route.method,
      headers,
      body: input.bytes ? new Uint8Array(input.bytes) : json,
    });
    if (!response.ok)
      throw new Refusal(route, response.status, (await response.json()) as ErrorBody);
    return route.download ? Buffer.from(await response.arrayBuffer()) : response.json();
  }

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, call.bind(null, route)]),
  ) as Api;
}
