import rateLimit from '@fastify/rate-limit';
import { maxJsonBodyBytes } from '@marketplace/contract/limits';
import { apiPrefix } from '@marketplace/contract/route';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import { notFound } from '../core/refusal';
import { paths } from '../paths';
import { serveApi } from './api';
import { applyBrowserRules, type BrowserRules } from './browserRules';
import { answerWithError } from './errors';
import { serveOpenApi } from './openApi';
import { servePages } from './pages';
import { serveSocket } from './socket';

const requestsPerAddress = { max: 6000, timeWindow: '1 minute' };
/** Time to send a whole request: enough for the largest photo on a slow phone. */
const requestTimeoutMs = 300_000;

interface HttpOptions extends BrowserRules {
  /** Only these addresses are believed about whom they forward for. */
  trustedProxies: string[];
}

/** Names the route, not the address, which can hold a search or a one-time code. */
function logEachRequest(server: FastifyInstance): void {
  server.addHook('onResponse', async ({ method, routeOptions, caller, log }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    const facts = { method, route: routeOptions.url, status: reply.statusCode, ms };
    log.debug({ ...facts, userId: caller?.userId }, 'request');
  });
}

/** One origin: the API, the back office and the app's web build. */
export async function createHttpServer(
  context: Context,
  { trustedProxies, ...browserRules }: HttpOptions,
): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: maxJsonBodyBytes,
    requestTimeout: requestTimeoutMs,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // A request that arrives during shutdown is still served, as its connection's last.
    return503OnClosing: false,
    frameworkErrors: answerWithError,
  });
  server.decorateRequest('caller', undefined);
  server.setErrorHandler(answerWithError);
  if (context.log.isLevelEnabled('debug')) logEachRequest(server);
  await applyBrowserRules(server, browserRules);

  // A connection that was busy when shutdown began would otherwise be kept alive after its answer.
  server.addHook('preClose', async () => {
    const closing = setInterval(() => server.server.closeIdleConnections(), 100);
    server.server.once('close', () => clearInterval(closing));
    closing.unref();
  });

  await server.register(
    async (api) => {
      if (context.rateLimits) {
        await api.register(rateLimit, { global: false, ...requestsPerAddress });
        api.addHook('onRequest', api.rateLimit());
      }
      api.setNotFoundHandler(() => {
        throw notFound();
      });
      await serveOpenApi(api);
      await serveSocket(api, context);
      await serveApi(api, context);
    },
    { prefix: apiPrefix },
  );
  await server.register((admin) => servePages(admin, paths.admin), { prefix: '/admin' });
  await server.register((web) => servePages(web, paths.web));
  return server;
}
