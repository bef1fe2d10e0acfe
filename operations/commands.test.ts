import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { expect } from 'vitest';
import { apiAt } from '../e2e/support/api';
import { People } from '../e2e/support/people';
import { drawnPhoto } from '../e2e/support/photos';
import { freePort } from '../scripts/support/ports.js';
import { bucketSettings, runCommand, type Settings } from './support/installation';
import { openSocket } from '../server/test/support/socket';
import { test } from './support/test';

test('serve names the setting at fault, and repeats no secret', async ({ installation }) => {
  const takenPort = new URL((await installation.start()).url).port;
  const nobody = `127.0.0.1:${await freePort()}`;
  const mistakes: [Settings, RegExp][] = [
    [{ DATABASE_URL: '' }, /^DATABASE_URL: must name a PostgreSQL database/],
    [{ DATABASE_URL: `postgres://shop:hunter2@${nobody}/shop` }, /^DATABASE_URL: .*ECONNREFUSED/],
    [{ PORT: takenPort }, /^PORT or HOST: .*EADDRINUSE/],
    [{ DATA_DIR: '/dev/null/data' }, /^DATA_DIR: photos cannot be stored/],
    [{ ...bucketSettings(), S3_SECRET_ACCESS_KEY: 'hunter2' }, /^S3_BUCKET_URL: .*403/],
  ];
  for (const [mistake, message] of mistakes) {
    const { exitCode, output } = await runCommand(['serve'], {
      ...installation.settings,
      ...mistake,
    });
    expect(output).toMatch(message);
    expect(output).not.toMatch(/hunter2|\n +at /);
    expect(exitCode).toBe(1);
  }
});

test('serve has categories and no demo account, and its admin signs in', async ({
  installation,
}) => {
  const { url } = await installation.start();
  expect((await apiAt(url).listCategories()).items).not.toEqual([]);
  expect(await installation.query('select from users')).toEqual([]);

  const admin = await (await installation.peopleAt(url)).admin();
  expect(admin.user.isAdmin).toBe(true);
});

test('create-admin never promotes whoever signed up with the address', async ({ installation }) => {
  const stranger = await new People((await installation.start()).url).shopper();
  const address = stranger.email.toUpperCase();
  const { exitCode, output } = await runCommand(['create-admin', address], installation.settings);
  expect(output).toContain('has an account already');
  expect(exitCode).toBe(1);
  expect((await stranger.api.readAccount()).isAdmin).toBe(false);
});

test('serve and create-admin refuse demo data', async ({ installation }) => {
  await (await installation.start({}, 'demo')).stop();
  for (const args of [['serve'], ['create-admin', 'boss@example.com']]) {
    expect(await runCommand(args, installation.settings)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('holds demo data'),
    });
  }
});

test('the demo refuses real data', async ({ installation }) => {
  await runCommand(['create-admin', 'boss@example.com'], installation.settings);
  expect(await runCommand(['demo'], installation.settings)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('holds real accounts'),
  });
});

test('a second process on an embedded database is refused', async ({ installation }) => {
  const embedded = { ...installation.settings, DATABASE_URL: '' };
  await installation.start(embedded, 'demo');
  expect(await runCommand(['demo'], embedded)).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Another server is using the data folder'),
  });
});

test('shutdown finishes the request under way and tells sockets', async ({ installation }) => {
  const server = await installation.start();
  const { token } = await new People(server.url).shopper();
  const { closed } = await openSocket(server, { token });
  const { buffer } = await drawnPhoto();

  const upload = request(`${server.url}/api/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'image/jpeg',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const stopped = server.stop('SIGTERM');
  expect(await closed).toBe(1001);

  upload.end(buffer);
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  expect(response.resume().statusCode).toBe(201);
  await stopped;
  expect(server.child.exitCode).toBe(0);
});
