import { setTimeout as delay } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { paths } from '../paths';
import { drizzleOptions, type Connection, type Database, type Listener } from './database';

const migrationLock = 7_412_001;
const reconnectMs = 500;

function connectionOn(client: pg.Pool | pg.PoolClient): Connection {
  return {
    db: drizzle({ client, ...drizzleOptions }),
    executeSql: (text, values) => client.query(text, values),
  };
}

async function migrateUnderLock(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle({ client }), { migrationsFolder: paths.migrations });
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };
  await migrateUnderLock(config);

  const onLost = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  const pool = new pg.Pool(config);
  pool.on('error', onLost);
  // A connection that drops between two queries of a transaction must not end the process.
  pool.on('connect', (client) => client.on('error', onLost));

  // One Drizzle instance per pooled connection lets transactions reuse prepared statements.
  const connections = new WeakMap<pg.PoolClient, Connection>();
  const listening = new Set<pg.Client>();

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config);
    client
      .on('error', onLost)
      .on('notification', ({ payload = '' }) => listener.onMessage(payload));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    listening.add(client);
    client.once('end', () => {
      listening.delete(client);
      void listenAgain(channel, listener);
    });
  }

  async function listenAgain(channel: string, listener: Listener): Promise<void> {
    while (!pool.ending) {
      try {
        await listen(channel, listener);
        return listener.onGap();
      } catch {
        await delay(reconnectMs);
      }
    }
  }

  return {
    ...connectionOn(pool),
    listen,
    async transaction(work) {
      const client = await pool.connect();
      const connection = connections.get(client) ?? connectionOn(client);
      connections.set(client, connection);
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(connection);
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    async close() {
      await pool.end();
      await Promise.all([...listening].map((client) => client.end()));
    },
  };
}
