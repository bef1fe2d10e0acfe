import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FullConfig } from '@playwright/test';
import { startServer } from './server';

/** One demo server serves the whole run. Journeys stay apart by having their own people. */
export default async function globalSetup({ projects }: FullConfig): Promise<() => Promise<void>> {
  const dataDir = await mkdtemp(join(tmpdir(), 'marketplace-e2e-'));
  const server = await startServer('demo', { DATA_DIR: dataDir });
  process.env.E2E_URL = server.url;
  process.env.E2E_DATA_DIR = dataDir;

  return async () => {
    await server.stop();
    await rm(dataDir, { recursive: true });
    const { outputDir } = projects[0]!;
    await mkdir(outputDir, { recursive: true });
    await writeFile(join(outputDir, 'server.log'), server.output());
  };
}
