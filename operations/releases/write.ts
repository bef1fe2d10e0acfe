// Keeps what this release stores, so that every later one can show that it still opens it whole.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { People } from '../../e2e/support/people';
import { version } from '../../package.json';
import { startPostgres } from '../../scripts/support/postgres.js';
import { newInstallation } from '../support/installation';
import { backUp, packFolder } from './archives';
import { makeSample, readSample } from './sample';

const folder = join(import.meta.dirname, version);
await mkdir(folder, { recursive: true });

async function writeSample(people: People, origin: string, file: string): Promise<void> {
  const accounts = await makeSample(people, origin);
  const found = await readSample(origin, accounts);
  await writeFile(join(folder, file), JSON.stringify({ accounts, found }, null, 2));
}

const postgres = await startPostgres({ fsync: false });
const [served, demo] = [await newInstallation(postgres.url), await newInstallation(postgres.url)];
try {
  const { url } = await served.start();
  await writeSample(await served.peopleAt(url), url, 'postgres.json');
  backUp(served, folder);

  const server = await demo.start({ DATABASE_URL: '' }, 'demo');
  await writeSample(new People(server.url), server.url, 'embedded.json');
  await server.stop();
  packFolder(demo.settings.DATA_DIR, join(folder, 'data.tar.br'));
  console.log(`Wrote ${folder}`);
} finally {
  await Promise.all([served.remove(), demo.remove()]);
  await postgres.remove();
}
