import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, onTestFinished } from 'vitest';
import { newInstallation, type Installation } from './installation';

export const test = base.extend<{ installation: Installation }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from the pattern
  async installation({}, use) {
    const installation = await newInstallation();
    await use(installation);
    await installation.remove();
  },
});

export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'marketplace-operations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}
