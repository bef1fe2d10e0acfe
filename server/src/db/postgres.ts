import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { paths } from '../paths';
import { drizzleOptions, type Connection, type Database } from './database';
import { listenOnPostgres } from './postgresListener';

const migrationLock = 7_412_001;

// Without these, one frozen process could hold its locks against all the others for ever.
const patience = {
  statement_timeout: 60_000,
  idle_in_transaction_session_timeout: 60_000,
} satisfies pg.PoolConfig;

function connectionOn(client: pg.Pool | pg.PoolClient): Connection {
  return {
    db: drizzle({ client, ...drizzleOptions }),
    executeSql: (text, values) => client.query(text, values),
  };
}

export async function openPostgres(url: string, log: Logger, poolSize?: number): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const onLost = (error: Error): void => log.warn({ err: error }, 'database connection lost');

  /** The lock belongs to the connection, so a crash releases it. */
  async function underLock(work: (client: pg.Client) => Promise<void>): Promise<void> {
    const client = new pg.Client(config).on('error', onLost);
    await client.connect();
    try {
      await client.query('select pg_advisory_lock($1)', [migrationLock]);
      await work(client);
    } finally {
      await client.end();
    }
  }

  await underLock(async (client) => {
    const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
    if (rows[0]?.server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8');
    await migrate(drizzle({ client }), { migrationsFolder: paths.migrations });
  });

  const pool = new pg.Pool({ ...config, ...patience, max: poolSize });
  // A connection that drops, idle or between two queries, must not end the process.
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', () => undefined);

  // One Drizzle instance per pooled connection lets transactions reuse prepared statements.
  const connections = new WeakMap<pg.PoolClient, Connection>();
  const listenerStops: (() => Promise<void>)[] = [];

  return {
    ...connectionOn(pool),
    underMigrationLock: (work) => underLock(() => work()),
    async listen(channel, listener) {
      listenerStops.push(await listenOnPostgres(config, channel, listener, onLost));
    },
    async transaction(work) {
      const client = await pool.connect();
      const connection = connections.get(client) ?? connectionOn(client);
      connections.set(client, connection);
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(connection);
        // After an error that `work` swallowed, PostgreSQL answers a commit by rolling back.
        const { command } = await client.query('commit');
        if (command !== 'COMMIT') throw new Error('The transaction was rolled back');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    async close() {
      await Promise.all([pool.end(), ...listenerStops.map((stop) => stop())]);
    },
  };
}
