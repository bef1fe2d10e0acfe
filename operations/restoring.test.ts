import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished } from 'vitest';
import { backUp, restore, unpackFolder } from './releases/archives';
import { makeSample, readSample } from './releases/sample';
import { newInstallation } from './support/installation';
import { temporaryFolder, test } from './support/test';

test('a backup of a running server restores whole, and takes new work', async ({
  installation,
}) => {
  const original = await installation.start();
  const accounts = await makeSample(await installation.peopleAt(original.url), original.url);
  const backup = await temporaryFolder();
  backUp(installation, backup);

  const elsewhere = await newInstallation();
  onTestFinished(() => elsewhere.remove());
  restore(backup, elsewhere);
  const { url } = await elsewhere.start();
  expect(await readSample(url, accounts)).toEqual(await readSample(original.url, accounts));
  await makeSample(await elsewhere.peopleAt(url), url);
});

const releases = join(import.meta.dirname, 'releases');

for (const version of readdirSync(releases).filter((name) => /^\d/.test(name))) {
  describe(`what release ${version} stored`, () => {
    const folder = join(releases, version);

    async function expectWhole(origin: string, file: string) {
      const { accounts, found } = JSON.parse(readFileSync(join(folder, file), 'utf8'));
      expect(await readSample(origin, accounts)).toMatchObject(found);
    }

    test('opens on PostgreSQL', async ({ installation }) => {
      restore(folder, installation);
      await expectWhole((await installation.start()).url, 'postgres.json');
    });

    test('opens on the embedded database', async ({ installation }) => {
      unpackFolder(join(folder, 'data.tar.br'), installation.settings.DATA_DIR);
      await expectWhole(
        (await installation.start({ DATABASE_URL: '' }, 'demo')).url,
        'embedded.json',
      );
    });
  });
}
