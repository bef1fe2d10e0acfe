import { randomBytes } from 'node:crypto';
import { email as emailAddress } from '@marketplace/contract/fields';
import { fallbackLanguage } from '@marketplace/contract/languages';
import { Refusal } from '../core/refusal';
import type { Connection } from '../db/database';
import { demoMarks } from '../db/schema/demo';
import { hashPassword } from '../modules/accounts/passwords';
import { createUser } from '../modules/accounts/users';
import { runUntilSignalled } from './lifetime';
import { createLog } from './log';
import { openDatabase } from './openDatabase';
import { readSettings, type Settings } from './settings';
import { startServer } from './start';
import { StartupError } from './startupError';

function productionSettings(): Settings {
  const settings = readSettings({ ...process.env, LOG_LEVEL: process.env.LOG_LEVEL || 'info' });
  if (settings.DATABASE_URL) return settings;
  throw new StartupError(
    'DATABASE_URL: must name a PostgreSQL database. To try the product without one, run "demo".',
  );
}

async function refuseDemoData({ db }: Connection): Promise<void> {
  if ((await db.$count(demoMarks)) === 0) return;
  throw new StartupError(
    'DATABASE_URL: this database holds demo data, whose passwords are public. Use an empty one.',
  );
}

export async function serve(): Promise<void> {
  const settings = productionSettings();
  const server = await startServer(settings, { prepare: refuseDemoData });
  runUntilSignalled(server);
  const { log } = server.context;
  if (!settings.PUBLIC_URL) log.warn(`PUBLIC_URL is not set, so links lead to ${server.url}`);
  if (settings.RATE_LIMITS === 'off') log.warn('RATE_LIMITS is off, so passwords can be guessed');
}

export async function createAdmin(address: string): Promise<void> {
  const email = emailAddress.safeParse(address).data;
  if (!email) throw new StartupError(`"${address}" is not an email address.`);

  const settings = productionSettings();
  const database = await openDatabase(settings, createLog('error'));
  const password = randomBytes(18).toString('base64url');
  try {
    await refuseDemoData(database);
    await createUser(database, {
      email,
      displayName: 'Admin',
      authProvider: 'password',
      passwordHash: await hashPassword(password),
      language: fallbackLanguage,
      isAdmin: true,
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Sign-up does not prove an address, so whoever holds that account may be a stranger.
    throw new StartupError(`${email} has an account already. Give the admin another address.`);
  } finally {
    await database.close();
  }
  console.log(`${email} is now an admin, and signs in at /admin.\nPassword: ${password}`);
}
