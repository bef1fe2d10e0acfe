import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { onPostgres } from './database';

/** Runs once, before all files: PGlite loads a dump in a third of the time that it takes to make one. */
export default async function dumpEmptyDatabase(project: {
  provide: (key: 'emptyDatabaseFile', file: string) => void;
}) {
  if (onPostgres) return;
  const folder = await mkdtemp(join(tmpdir(), 'marketplace-test-'));
  const file = join(folder, 'database.tar');
  const database = await PGlite.create();
  await writeFile(file, (await database.dumpDataDir('none')).stream());
  await database.close();
  project.provide('emptyDatabaseFile', file);
  return () => rm(folder, { recursive: true });
}
