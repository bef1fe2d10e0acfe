import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';

async function findLink(email: string): Promise<string | undefined> {
  const folder = join(process.env.E2E_DATA_DIR!, 'mail');
  const names = await readdir(folder).catch(() => []);
  const mails = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return mails.find((mail) => mail.includes(email))?.match(/http\S+/)?.[0];
}

/** Waits for the demo's mail to this address, and gives the link in it. */
export async function mailedLink(email: string): Promise<string> {
  await expect.poll(() => findLink(email)).toBeDefined();
  return (await findLink(email))!;
}
