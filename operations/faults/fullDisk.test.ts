import { execFileSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { People, sendOffer, uploadPhoto } from '../../e2e/support/people';
import { startServer } from '../../e2e/support/server';
import { startPostgres } from '../../scripts/support/postgres.js';
import { newInstallation } from '../support/installation';
import { temporaryFolder } from '../support/test';

const canMount = process.platform === 'linux' && process.getuid?.() === 0;

/** A real file system, small enough to fill. */
async function smallDisk() {
  const folder = await temporaryFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', folder]);
  onTestFinished(() => void execFileSync('umount', [folder]));
  const ballast = join(folder, 'ballast');
  return {
    folder,
    fill: () => expect(writeFile(ballast, Buffer.alloc(200 << 20))).rejects.toThrow('ENOSPC'),
    makeRoom: () => rm(ballast),
  };
}

async function dealOn(people: People) {
  const [sender, owner] = [await people.shopper(), await people.owner()];
  const imageKeys = [await uploadPhoto(sender)];
  const acknowledged: string[] = [];
  const send = async () => {
    const description = crypto.getRandomValues(Buffer.alloc(900)).toString('hex');
    acknowledged.push((await sendOffer(sender, owner, { imageKeys, description })).id);
  };

  return {
    send,
    upload: () => uploadPhoto(sender),
    /** A database has some room left in the files that it already has. */
    async sendUntilRefused() {
      for (;;) await send();
    },
    async expectOnlyAcknowledgedOffers() {
      const stored: string[] = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const page = await sender.api.listOffers({ query: { cursor: cursor as string } });
        stored.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      }
      expect(stored.sort()).toEqual(acknowledged.sort());
    },
  };
}

async function fillAndRecover(disk: Awaited<ReturnType<typeof smallDisk>>, people: People) {
  const deal = await dealOn(people);
  await disk.fill();
  await expect(deal.upload()).rejects.toMatchObject({ status: 503 });
  await expect(deal.sendUntilRefused()).rejects.toMatchObject({
    status: 503,
    body: { code: 'errors.unavailable' },
  });

  await disk.makeRoom();
  await deal.upload();
  await deal.send();
  await deal.expectOnlyAcknowledgedOffers();
}

test.runIf(canMount)('the disk under PostgreSQL and the photo folder fills up', async () => {
  const disk = await smallDisk();
  const postgres = await startPostgres({ fsync: true, under: disk.folder });
  onTestFinished(() => postgres.remove());
  const installation = await newInstallation(postgres.url);
  onTestFinished(() => installation.remove());
  const { url } = await installation.start({ DATA_DIR: join(disk.folder, 'data') });
  await fillAndRecover(disk, await installation.peopleAt(url));
});

test.runIf(canMount)('the disk under the embedded database fills up', async () => {
  const disk = await smallDisk();
  const server = await startServer('demo', { DATA_DIR: disk.folder });
  onTestFinished(() => server.stop('SIGKILL'));
  await fillAndRecover(disk, new People(server.url));
});
