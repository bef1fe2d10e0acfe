import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { People } from '../../e2e/support/people';
import { startServer } from '../../e2e/support/server';
import { freePort } from '../../scripts/support/ports.js';
import { startPostgres } from '../../scripts/support/postgres.js';
import { startSeaweedFs } from '../../scripts/support/seaweedfs.js';
import { newInstallation, type Settings } from '../support/installation';
import { temporaryFolder } from '../support/test';
import { underWorkload } from '../workload/workload';

const kills = 20;
const postgresCrashesAfter = [5, 10, 15];

const aWhile = () => sleep(1000 + Math.random() * 2000);

/** A server that is started again, at the same address, whenever it is killed. */
async function supervised(command: 'serve' | 'demo', settings: Settings) {
  const atOneAddress = { ...settings, PORT: String(await freePort()) };
  let server = await startServer(command, atOneAddress);
  onTestFinished(() => server.stop('SIGKILL'));
  const restartsMs: number[] = [];
  return {
    url: server.url,
    restartsMs,
    async killAndRestart() {
      expect(server.child.exitCode, `it ended by itself:\n${server.output()}`).toBeNull();
      await server.stop('SIGKILL');
      const killedAt = Date.now();
      server = await startServer(command, atOneAddress);
      restartsMs.push(Date.now() - killedAt);
    },
  };
}

function report(figures: Record<string, number>, restartsMs: number[]) {
  const medianRestartMs = restartsMs.toSorted((a, b) => a - b)[restartsMs.length >> 1];
  console.table({ kills: restartsMs.length, medianRestartMs, ...figures });
  // A run in which no fault met a write would prove nothing.
  expect(figures.retriedWrites).toBeGreaterThan(0);
}

test('two servers are killed, and PostgreSQL crashes', async () => {
  const seaweedFs = await startSeaweedFs();
  onTestFinished(() => seaweedFs.remove());
  const postgres = await startPostgres({ fsync: true });
  onTestFinished(() => postgres.remove());
  const installation = await newInstallation(postgres.url);
  onTestFinished(() => installation.remove());

  const settings = { ...installation.settings, ...seaweedFs.settings };
  const servers = [await supervised('serve', settings), await supervised('serve', settings)];
  const origins = servers.map(({ url }) => url);
  const people = await installation.peopleAt(origins[0]!);

  const figures = await underWorkload({ people, origins }, async () => {
    for (let kill = 1; kill <= kills; kill++) {
      await aWhile();
      await servers[kill % servers.length]!.killAndRestart();
      if (!postgresCrashesAfter.includes(kill)) continue;
      await aWhile();
      await postgres.crash();
      await aWhile();
      await postgres.start();
    }
  });
  report(
    figures,
    servers.flatMap(({ restartsMs }) => restartsMs),
  );
});

test('the demo on its embedded database is killed', async () => {
  const server = await supervised('demo', { DATA_DIR: await temporaryFolder() });
  const workload = { people: new People(server.url), origins: [server.url] };
  const figures = await underWorkload(workload, async () => {
    for (let kill = 1; kill <= kills; kill++) {
      await aWhile();
      await server.killAndRestart();
    }
  });
  report(figures, server.restartsMs);
});
