import { join } from 'node:path';
import PgBoss from 'pg-boss';
import { pino, type Logger } from 'pino';
import type { Context } from '../core/context';
import { startJobs } from '../core/jobs';
import type { Database } from '../db/database';
import { createHttpServer } from '../http/server';
import { folderStore } from '../services/files/folderStore';
import { jobs } from './jobs';
import { openDatabase } from './openDatabase';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  context: Context;
  stop: () => Promise<void>;
}

interface StartOptions {
  open?: (settings: Settings, log: Logger) => Promise<Database>;
  /** Runs on the migrated database, before the first request. */
  prepare?: (context: Context) => Promise<void>;
}

export async function startServer(
  settings: Settings,
  { open = openDatabase, prepare }: StartOptions = {},
): Promise<RunningServer> {
  const log = pino({ level: settings.LOG_LEVEL });
  const database = await open(settings, log);
  let url = settings.PUBLIC_URL ?? '';
  const context: Context = {
    db: database.db,
    executeSql: database.executeSql,
    database,
    jobQueue: new PgBoss({ db: database }),
    files: folderStore(join(settings.DATA_DIR, 'photos')),
    log,
    rateLimits: settings.RATE_LIMITS === 'on',
    publicUrl: () => url,
  };

  const server = await createHttpServer(context);
  async function stop(): Promise<void> {
    await server.close();
    await context.jobQueue.stop();
    await database.close();
  }

  try {
    await startJobs(context, jobs);
    await prepare?.(context);
    const address = await server.listen({ port: settings.PORT, host: settings.HOST });
    url ||= address;
    return { url, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
