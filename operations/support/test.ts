import { test as base } from 'vitest';
import { newInstallation, type Installation } from './installation';

export const test = base.extend<{ installation: Installation }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from the pattern
  async installation({}, use) {
    const installation = await newInstallation();
    await use(installation);
    await installation.remove();
  },
});
