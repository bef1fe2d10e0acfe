import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import { People, uploadPhoto } from '../e2e/support/people';
import { test } from './support/test';

/** Decoding 100 megapixels takes 300 MB. */
const allowedGrowthMb = 30;

async function peakMemoryMb(pid: number | undefined): Promise<number> {
  return Number(/VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'))![1]) / 1024;
}

test.runIf(process.platform === 'linux')(
  'a 100-megapixel image is refused without being decoded',
  async ({ installation }) => {
    const { url, child } = await installation.start({ NODE_OPTIONS: '--max-old-space-size=128' });
    const person = await new People(url).shopper();
    await uploadPhoto(person);
    // Forgets the peak of starting up.
    await writeFile(`/proc/${child.pid}/clear_refs`, '5');
    const before = await peakMemoryMb(child.pid);

    const huge = sharp({
      create: { width: 10_000, height: 10_000, channels: 3, background: 'teal' },
    });
    // Both of these can only be decoded whole.
    for (const image of [
      huge.clone().jpeg({ progressive: true }),
      huge.clone().png({ progressive: true }),
    ]) {
      await expect(person.api.uploadPhoto({ bytes: await image.toBuffer() })).rejects.toMatchObject(
        {
          status: 413,
          body: { code: 'media.tooManyPixels' },
        },
      );
    }
    expect((await peakMemoryMb(child.pid)) - before).toBeLessThan(allowedGrowthMb);
  },
);
