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
