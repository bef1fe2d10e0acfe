import { normalizeIP } from '@fastify/rate-limit';
import { errorBody } from '@marketplace/contract/errors';
import { idempotencyKeyLength } from '@marketplace/contract/limits';
import { fieldProblems } from '@marketplace/contract/problems';
import { idempotencyHeader, type Route } from '@marketplace/contract/route';
import { routes, type RouteName } from '@marketplace/contract/routes';
import { text, type TextKey } from '@marketplace/contract/texts';
import type { FastifyInstance, FastifyRequest, FastifySchema, onSendHookHandler } from 'fastify';
import { z } from 'zod';
import type { Context } from '../core/context';
import type { Commit, Download, Redirect } from '../core/handlers';
import { sha256 } from '../core/hash';
import { onceForKey } from '../core/idempotency';
import { notFound, Refusal } from '../core/refusal';
import { withStandIns } from '../core/standIns';
import { transact } from '../core/transaction';
import { translate } from '../core/translate';
import { handlers } from './handlers';
import { admit, languageOf } from './identify';

const keyHeader = z.looseObject({
  [idempotencyHeader]: z
    .string()
    .min(idempotencyKeyLength.min)
    .max(idempotencyKeyLength.max)
    .optional(),
});

const successStatus = (route: Route): number => (route.redirects ? 303 : route.creates ? 201 : 200);

function schemaOf(name: RouteName, route: Route): FastifySchema {
  const { summary, params, query, body, response, download } = route;
  const file = { content: { [download ?? '']: { schema: z.file() } } };
  return {
    operationId: name,
    summary,
    security: route.access === 'anyone' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(route.idempotent && { headers: keyHeader }),
    response: {
      [successStatus(route)]: response ?? (download ? file : z.undefined()),
      '4xx': errorBody,
    },
  };
}

export function commitFor(
  context: Context,
  request: Pick<FastifyRequest, 'caller' | 'params' | 'body' | 'headers'>,
  name: RouteName,
): Commit {
  const route: Route = routes[name];
  const { caller, params, body, headers } = request;
  const key = headers[idempotencyHeader];
  if (!route.idempotent || !caller || typeof key !== 'string') {
    return (work) => transact(context, work);
  }
  const requestHash = sha256(Buffer.isBuffer(body) ? body : JSON.stringify([params, body]));
  const keyed = { userId: caller.userId, route: name, key, requestHash };
  return (work) => transact(context, (tx) => onceForKey(tx, keyed, work));
}

const wordStandIns: onSendHookHandler = (request, _reply, payload, done) => {
  if (typeof payload !== 'string') return done();
  const inJson = (key: TextKey): string =>
    JSON.stringify(translate(text(key), languageOf(request))).slice(1, -1);
  done(null, withStandIns(payload, inJson));
};

/** Parsing drops every field that the contract does not name. A route compiles on its first answer. */
function serializerFor(schema: z.ZodType): (answer: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
}

function addRoute(server: FastifyInstance, context: Context, name: RouteName): void {
  const route: Route = routes[name];
  // `Handlers` has tied each handler to its route's schemas, which Fastify applies below.
  const handle = handlers[name] as (request: unknown, context: Context) => Promise<unknown>;
  server.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(name, route),
    bodyLimit: route.maxUploadBytes,
    onRequest: (request) => admit(context, request, route.access),
    onSend: wordStandIns,
    async handler(request, reply) {
      const { caller, params, query, headers } = request;
      // One IPv6 customer has a whole network of addresses, and gets one allowance.
      const ip = normalizeIP(request.ip ?? '');
      const body = request.body ?? Buffer.alloc(0);
      const language = languageOf(request);
      const commit = commitFor(context, request, name);
      const answer = await handle(
        { caller, params, query, body, language, ip, headers, commit },
        context,
      );

      void reply.code(successStatus(route)).header('cache-control', 'no-store');
      if (route.redirects) return reply.redirect((answer as Redirect).location);
      if (!route.download) return answer;
      const download = answer as Download;
      return reply.type(route.download).headers(download.headers).send(download.bytes);
    },
  });
}

/** Serves every route of the contract. */
export async function serveApi(server: FastifyInstance, context: Context): Promise<void> {
  server.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  server.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    if (httpPart === 'params') return { error: notFound() };
    return {
      error: new Refusal(422, text('errors.invalid'), { fields: fieldProblems(error.issues) }),
    };
  });

  // Clients declare a type on a move that needs no body: many JSON, and iOS and curl a form.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '' || request.is404) done(null, {});
    else if (request.mediaType === 'application/json') void parseJson(request, body, done);
    else done(new Refusal(422, text('errors.unreadable')));
  });

  const names = Object.keys(routes) as RouteName[];
  const takesBytes = (name: RouteName): boolean => 'maxUploadBytes' in routes[name];
  for (const name of names) if (!takesBytes(name)) addRoute(server, context, name);

  await server.register((uploads, _, done) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, use) =>
      use(null, bytes),
    );
    for (const name of names.filter(takesBytes)) addRoute(uploads, context, name);
    done();
  });
}
