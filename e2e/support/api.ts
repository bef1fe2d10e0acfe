import type { Language } from '@marketplace/contract/languages';
import { routes, type RouteName } from '@marketplace/contract/routes';
import { apiClient, type Input, type Output } from '../../server/test/support/client';

export { Refusal } from '../../server/test/support/client';

/** Every route of the contract as a function: `api.readOffer({ params: { id } })`. */
export type Api = { [Name in RouteName]: (input?: Input<Name>) => Promise<Output<Name>> };

/** Calls the server at `origin`. Any answer but a success throws a `Refusal`. */
export function apiAt(origin: string, caller: { token?: string; language?: Language } = {}): Api {
  const { call } = apiClient(origin, caller.token, caller.language ?? 'en');
  const names = Object.keys(routes) as RouteName[];
  const calls: Record<string, unknown> = Object.fromEntries(
    names.map((name) => [name, call.bind(null, name)]),
  );
  return calls as Api;
}
