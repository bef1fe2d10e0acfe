import rateLimit from '@fastify/rate-limit';
import { maxJsonBodyBytes } from '@marketplace/contract/limits';
import { apiPrefix } from '@marketplace/contract/route';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import { notFound } from '../core/refusal';
import { paths } from '../paths';
import { serveApi } from './api';
import { answerWithError } from './errors';
import { serveOpenApi } from './openApi';
import { servePages } from './pages';
import { serveSocket } from './socket';

const requestsPerAddress = { max: 6000, timeWindow: '1 minute' };

/** One origin: the API, the back office and the app's web build. */
export async function createHttpServer(context: Context): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    disableRequestLogging: true,
    bodyLimit: maxJsonBodyBytes,
    frameworkErrors: answerWithError,
  });
  server.decorateRequest('caller', undefined);
  server.setErrorHandler(answerWithError);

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
