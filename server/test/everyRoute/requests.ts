import { routeRequest, type Route } from '@marketplace/contract/route';
import { routes } from '@marketplace/contract/routes';
import { z } from 'zod';
import type { World } from './world';

export const everyRoute: [string, Route][] = Object.entries(routes);

type Values = Record<string, unknown>;
type Schema = z.core.JSONSchema.JSONSchema;

export interface Request {
  params: Values;
  query: Values;
  body?: unknown;
  headers?: Record<string, string>;
}

/** `/admin/stores/:id/verify` is about one of the `stores`. */
export function collectionOf(route: Route, param = '\\w+'): string | undefined {
  return new RegExp(`([\\w-]+)/:${param}`).exec(route.path)?.[1];
}

export function jsonSchemaOf(schema: z.ZodType): Schema {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

/** A value that the schema allows. Fields that the world knows by name get a real one. */
export function sampleOf(schema: Schema, known: Values): unknown {
  const [choice] = schema.oneOf ?? schema.anyOf ?? [];
  if (choice) return sampleOf(choice, known);
  if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => known[name] !== undefined || schema.required?.includes(name))
          .map(([name, field]) => [name, known[name] ?? sampleOf(field as Schema, known)]),
      );
    case 'array':
      return schema.minItems ? [sampleOf(schema.items as Schema, known)] : [];
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return true;
    default:
      return schema.format === 'uuid' ? crypto.randomUUID() : 'Some plain text';
  }
}

/** A request that passes validation, about the world's records, so that it reaches the handler. */
export function soundRequest(route: Route, world: World): Request {
  const params = Object.fromEntries(
    Object.keys(route.params?.shape ?? {}).map((name) => {
      const id = world.records[collectionOf(route, name) ?? ''];
      if (!id) throw new Error(`Add a record for :${name} in ${route.path} to world.ts`);
      return [name, id];
    }),
  );
  const sound = (schema?: z.ZodType, known: Values = {}) => {
    const value = schema && sampleOf(jsonSchemaOf(schema), known);
    const { error } = schema?.safeParse(value) ?? {};
    if (error) throw new Error(`Add a field for ${route.path} to world.ts: ${error.message}`);
    return value;
  };
  const body = route.maxUploadBytes
    ? world.photoBytes
    : sound(route.body, world.fieldsFor(route.path));
  return { params, query: (sound(route.query) ?? {}) as Values, body };
}

export async function send(world: World, route: Route, request: Request, token?: string) {
  const { url, method, headers, body } = routeRequest(route, request, { token });
  const response = await fetch(world.server.url + url, {
    method,
    redirect: 'manual',
    headers: { ...headers, ...request.headers },
    body: Buffer.isBuffer(request.body) ? request.body : body,
  });
  return { status: response.status, text: await response.text() };
}
