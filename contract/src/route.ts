import type { z } from 'zod';

export const apiPrefix = '/api';
export const idempotencyHeader = 'idempotency-key';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  /** `anyone` needs no session, but a token that is sent must be good. */
  access: 'anyone' | 'user' | 'admin';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes raw bytes, up to this many, in place of a JSON body. */
  maxUploadBytes?: number;
  response?: z.ZodType;
  /** Answers with a file of this media type in place of JSON. */
  download?: string;
  /** Answers 303, for a browser to follow. */
  redirects?: true;
  /** Answers 201. */
  creates?: true;
  /** Honours `Idempotency-Key`. */
  idempotent?: true;
}

export type Routes = Record<string, Route>;

/** One declaration gives the server its validation, the clients their types, and the OpenAPI file. */
export function defineRoutes<const Declared extends Routes>(routes: Declared): Declared {
  return routes;
}

type Part = 'params' | 'query' | 'body';

/** What a client passes to a route. */
export type RouteInput<R extends Route> = {
  [Name in Part & keyof R]: z.input<R[Name]>;
};

/** The same parts once they are validated. */
export type RouteParts<R extends Route> = {
  [Name in Part & keyof R]: z.output<R[Name]>;
};

export type RouteOutput<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : never;

type UrlValues = Record<string, string | number | boolean | undefined>;

/** The path and query of a call, from the origin on. */
export function routeUrl(route: Route, input: { params?: unknown; query?: unknown } = {}): string {
  const { params = {}, query = {} } = input as { params?: UrlValues; query?: UrlValues };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  return apiPrefix + path + (search && `?${search}`);
}

export interface Sender {
  token?: string | null;
  language?: string;
  idempotencyKey?: string;
}

export interface RouteRequest {
  /** From the origin on. */
  url: string;
  method: Route['method'];
  headers: Record<string, string>;
  body: string | undefined;
}

/** What every client sends for a call. How it travels, and what a failure does, is each one's own. */
export function routeRequest(route: Route, input: object, sender: Sender): RouteRequest {
  const { body } = input as { body?: unknown };
  const { token, language, idempotencyKey } = sender;
  return {
    url: routeUrl(route, input),
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(language && { 'accept-language': language }),
      ...(route.idempotent && idempotencyKey && { [idempotencyHeader]: idempotencyKey }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  };
}
