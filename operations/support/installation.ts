import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { People } from '../../e2e/support/people';
import { cliPath, startServer, type RunningServer } from '../../e2e/support/server';

export type Settings = Record<string, string>;

export function required(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. "npm run test:services" starts what is needed.`);
  return value;
}

export function bucketSettings(): Settings {
  const names = ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
  return Object.fromEntries(names.map((name) => [name, required(`TEST_${name}`)]));
}

export async function query<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}

/** Runs a command of the built package to its end. */
export function runCommand(
  args: string[],
  settings: Settings,
): Promise<{ exitCode: unknown; output: string }> {
  const options = { env: { PORT: '0', ...settings }, timeout: 120_000 };
  return new Promise((resolve) =>
    execFile(process.execPath, [cliPath, ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, output: stdout + stderr }),
    ),
  );
}

/** What an operator sets up: an empty database, a data folder, and the servers that run on them. */
export async function newInstallation(postgresUrl = required('TEST_DATABASE_URL')) {
  const name = `operations_${randomUUID().replaceAll('-', '')}`;
  await query(postgresUrl, `create database ${name}`);
  const settings = {
    DATABASE_URL: new URL(`/${name}`, postgresUrl).href,
    DATA_DIR: await mkdtemp(join(tmpdir(), 'marketplace-operations-')),
  };
  const servers: RunningServer[] = [];

  return {
    settings,
    query: <Row extends object>(text: string) => query<Row>(settings.DATABASE_URL, text),

    async start(more: Settings = {}, command: 'serve' | 'demo' = 'serve') {
      const server = await startServer(command, { ...settings, ...more });
      servers.push(server);
      return server;
    },

    /** Creates an admin as an operator does, so that stores can be verified. */
    async peopleAt(origin: string) {
      const email = `admin-${randomUUID()}@example.com`;
      const { output } = await runCommand(['create-admin', email], settings);
      const password = /^Password: (.+)$/m.exec(output)?.[1];
      if (!password) throw new Error(output);
      return new People(origin, { email, password });
    },

    async remove() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await query(postgresUrl, `drop database ${name} with (force)`);
      await rm(settings.DATA_DIR, { recursive: true });
    },
  };
}

export type Installation = Awaited<ReturnType<typeof newInstallation>>;
