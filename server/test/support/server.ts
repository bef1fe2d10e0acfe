import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { readSettings } from '../../src/cli/settings';
import { startServer } from '../../src/cli/start';
import { openEmbeddedDatabase } from '../../src/db/embedded';
import { apiClient } from './client';
import { createPostgresDatabase, onPostgres } from './database';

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
    open: postgres ? undefined : () => openEmbeddedDatabase(),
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
