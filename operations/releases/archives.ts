import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { postgresProgram } from '../../scripts/support/postgres.js';
import type { Installation } from '../support/installation';

/** Brotli's wide window finds that PostgreSQL's template databases repeat each other. */
export function packFolder(folder: string, archive: string): void {
  const tar = execFileSync('tar', ['-c', '-f', '-', '-C', folder, '.'], { maxBuffer: Infinity });
  writeFileSync(
    archive,
    brotliCompressSync(tar, { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } }),
  );
}

export function unpackFolder(archive: string, folder: string): void {
  const input = brotliDecompressSync(readFileSync(archive));
  execFileSync('tar', ['-x', '-f', '-', '--no-same-owner', '-C', folder], { input });
}

/** The steps of docs/operating.md: the database first, then the photos. */
export function backUp({ settings }: Installation, folder: string): void {
  mkdirSync(folder, { recursive: true });
  const dump = join(folder, 'database.dump');
  execFileSync(postgresProgram('pg_dump'), [
    '--format=custom',
    `--file=${dump}`,
    settings.DATABASE_URL,
  ]);
  packFolder(settings.DATA_DIR, join(folder, 'photos.tar.br'));
}

export function restore(folder: string, { settings }: Installation): void {
  const flags = ['--no-owner', '--single-transaction', `--dbname=${settings.DATABASE_URL}`];
  execFileSync(postgresProgram('pg_restore'), [...flags, join(folder, 'database.dump')]);
  unpackFolder(join(folder, 'photos.tar.br'), settings.DATA_DIR);
}
