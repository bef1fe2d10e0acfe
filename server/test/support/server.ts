import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, inject } from 'vitest';
import { readSettings } from '../../src/cli/settings';
import { startServer } from '../../src/cli/start';
import { databaseOn } from '../../src/db/embedded';
import { apiClient } from './client';
import { createPostgresDatabase, onPostgres } from './database';

declare module 'vitest' {
  interface ProvidedContext {
    emptyDatabaseFile: string;
  }
}

async function openInMemory() {
  const loadDataDir = new Blob([await readFile(inject('emptyDatabaseFile'))]);
  return databaseOn(await PGlite.create({ loadDataDir }));
}

/** The real server on a database of its own. Await it at the top of a file; it stops after the file. */
export async function startTestServer(
  variables: Record<string, string> = {},
  options: Parameters<typeof startServer>[1] = {},
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'marketplace-test-'));
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    ...variables,
  });
  const server = await startServer(settings, {
    open: postgres ? undefined : openInMemory,
    ...options,
  });
  afterAll(async () => {
    await server.stop();
    await postgres?.drop();
    await rm(dataDir, { recursive: true });
  });
  return { ...server, dataDir, db: server.context.db, visitor: apiClient(server.url) };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
