import type { FastifyInstance } from 'fastify';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../core/context';
import { createQueues, startWorkers } from '../core/jobs';
import type { Database } from '../db/database';
import { createHttpServer } from '../http/server';
import { openAccountServices } from './accountServices';
import { localPush } from '../services/push/localPush';
import { jobs } from './jobs';
import { createLog } from './log';
import { openDatabase } from './openDatabase';
import { openFiles } from './openFiles';
import { openPayments } from './openPayments';
import type { Settings } from './settings';
import { blame } from './startupError';

export interface RunningServer {
  url: string;
  context: Context;
  stop: () => Promise<void>;
}

interface StartOptions {
  open?: (settings: Settings, log: Logger) => Promise<Database>;
  /** Runs on the migrated database, before the first request or job. */
  prepare?: (context: Context) => Promise<void>;
  log?: Logger;
  /** Local counterparts, for the outside services that the settings do not name. */
  standIns?: Partial<Context>;
  /** Adds the pages of a local counterpart. */
  mount?: (server: FastifyInstance, context: Context) => Promise<void>;
}

export async function startServer(
  settings: Settings,
  {
    open = openDatabase,
    prepare,
    standIns,
    mount,
    log = createLog(settings.LOG_LEVEL),
  }: StartOptions = {},
): Promise<RunningServer> {
  const files = await openFiles(settings);
  const database = await open(settings, log);
  let url = settings.PUBLIC_URL ?? '';
  const context: Context = {
    db: database.db,
    executeSql: database.executeSql,
    database,
    jobQueue: new PgBoss({ db: database }),
    files,
    push: localPush(log),
    ...standIns,
    ...(await openAccountServices(settings)),
    ...openPayments(settings),
    log,
    rateLimits: settings.RATE_LIMITS === 'on',
    publicUrl: () => url,
  };

  const server = await createHttpServer(context, {
    https: url.startsWith('https:'),
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUST_PROXY,
  });
  async function stop(): Promise<void> {
    await server.close();
    await context.jobQueue.stop();
    await database.close();
  }

  try {
    await database.underMigrationLock(() => createQueues(context, jobs));
    await prepare?.(context);
    await mount?.(server, context);
    const address = await server
      .listen({ port: settings.PORT, host: settings.HOST })
      .catch(blame('PORT or HOST', 'the server cannot listen there'));
    url ||= address;
    await startWorkers(context, jobs);
    return { url, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
