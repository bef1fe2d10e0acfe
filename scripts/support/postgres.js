import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findOnPath } from './commands.js';
import { freePort } from './ports.js';

const execute = promisify(execFile);
const debianVersions = '/usr/lib/postgresql';

/**
 * @param {string} name
 * @returns {string}
 */
export function postgresProgram(name) {
  const newest = existsSync(debianVersions) && readdirSync(debianVersions).sort().at(-1);
  const path = newest ? join(debianVersions, newest, 'bin', name) : findOnPath(name);
  if (!path) throw new Error(`Install PostgreSQL 15 or later: ${name} is not on PATH.`);
  return path;
}

/** PostgreSQL will not run as root. */
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (/** @type {string} */ flag) =>
    Number((await execute('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/**
 * A throwaway PostgreSQL on loopback.
 * @param {{ fsync: boolean, under?: string }} options
 */
export async function startPostgres({ fsync, under = tmpdir() }) {
  const folder = await mkdtemp(join(under, 'marketplace-postgres-'));
  const user = await unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const port = await freePort();

  /** @type {(program: string, ...args: string[]) => Promise<unknown>} */
  const call = (program, ...args) =>
    execute(postgresProgram(program), ['-D', 'data', ...args], { cwd: folder, ...user });
  const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 -c fsync=${fsync}`;
  const start = () => call('pg_ctl', 'start', '--wait', '--log', 'log', '-o', settings);
  /** Ends it as a crash would, so that the next start recovers from the write-ahead log. */
  const crash = () => call('pg_ctl', 'stop', '--wait', '--mode', 'immediate');

  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(folder, { recursive: true });
    },
  };
}
