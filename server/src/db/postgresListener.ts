import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Listener } from './database';

const reconnectMs = 500;

/** Listens on a connection of its own, and on a new one whenever that is lost, until it is stopped. */
export async function listenOnPostgres(
  config: pg.ClientConfig,
  channel: string,
  { onMessage, onGap }: Listener,
  onLost: (error: Error) => void,
): Promise<() => Promise<void>> {
  let stopped = false;
  let current: pg.Client;

  async function connect(): Promise<void> {
    const client = (current = new pg.Client(config));
    client.on('error', onLost).on('notification', ({ payload = '' }) => onMessage(payload));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => void reconnect());
  }

  async function reconnect(): Promise<void> {
    while (!stopped) {
      try {
        await connect();
        return onGap();
      } catch {
        await delay(reconnectMs);
      }
    }
  }

  await connect();
  return () => {
    stopped = true;
    return current.end();
  };
}
