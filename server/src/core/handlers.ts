import type { IncomingHttpHeaders } from 'node:http';
import type { Language } from '@marketplace/contract/languages';
import type { Route, RouteOutput, RouteParts, Routes } from '@marketplace/contract/route';
import type { Caller } from './caller';
import type { Context } from './context';
import type { Transaction } from './transaction';

/**
 * Runs a request's writes in one transaction. On an idempotent route, a repeat of the request gets
 * the first result and `work` does not run, so the result must survive JSON.
 */
export type Commit = <Result extends object>(
  work: (tx: Transaction) => Promise<Result>,
) => Promise<Result>;

export type ApiRequest<R extends Route> = RouteParts<R> & {
  caller: R['access'] extends 'anyone' ? Caller | undefined : Caller;
  language: Language;
  ip: string;
  headers: IncomingHttpHeaders;
  commit: Commit;
} & (R extends { maxUploadBytes: number } ? { body: Buffer } : unknown);

export interface Download {
  bytes: Buffer;
  headers: Record<string, string>;
}

export interface Redirect {
  location: string;
}

export type Handler<R extends Route> = (
  request: ApiRequest<R>,
  context: Context,
) => Promise<
  R extends { download: string }
    ? Download
    : R extends { redirects: true }
      ? Redirect
      : RouteOutput<R>
>;

/** One handler for each route of an area; a missing one does not compile. */
export type Handlers<Area extends Routes> = { [Name in keyof Area]: Handler<Area[Name]> };
