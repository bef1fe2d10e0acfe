import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { viewports } from '../../support/journey';
import { withLargeText } from './largeText';
import { language } from './words';

const { phone, tablet } = viewports;
const gap = 12;
const tallest = 1600;
const settleMs = 300;

async function shoot(page: Page, viewport: { width: number; height: number }): Promise<Buffer> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(settleMs);
  return page.screenshot();
}

/** Makes the phone as tall as what scrolls in it, or in its sheet. */
async function shootWhole(page: Page): Promise<Buffer> {
  await page.setViewportSize(phone);
  await page.waitForTimeout(settleMs);
  const hidden = await page.evaluate(() => {
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const scrollers = [...front.querySelectorAll('div')].filter(
      (box) => getComputedStyle(box).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });
  return shoot(page, { ...phone, height: Math.min(tallest, phone.height + hidden) });
}

/**
 * Saves one picture under the temporary folder. From the left: the whole page on a light phone, a
 * dark phone, the whole page at 200% text, and a light over a dark tablet at half size.
 */
export async function savePicture(page: Page, folderName: string, name: string): Promise<void> {
  const halved = (shot: Buffer) =>
    sharp(shot)
      .resize(tablet.width / 2)
      .toBuffer();

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(settleMs);
  const darkPhone = await shoot(page, phone);
  const darkTablet = await halved(await shoot(page, tablet));
  await page.emulateMedia({ colorScheme: 'light' });
  const lightTablet = await halved(await shoot(page, tablet));
  const lightPhone = await shootWhole(page);
  const largeText = await withLargeText(page, () => shootWhole(page));
  await page.setViewportSize(phone);
  await page.waitForTimeout(settleMs);

  const column = phone.width + gap;
  const tiles = [
    { input: lightPhone, left: 0, top: 0 },
    { input: darkPhone, left: column, top: 0 },
    { input: largeText, left: 2 * column, top: 0 },
    { input: lightTablet, left: 3 * column, top: 0 },
    { input: darkTablet, left: 3 * column, top: tablet.height / 2 + gap },
  ];
  const feet = await Promise.all(
    tiles.map(async ({ input, top }) => top + (await sharp(input).metadata()).height),
  );
  const size = { width: 3 * column + tablet.width / 2, height: Math.max(...feet) };

  const folder = join(tmpdir(), 'screenshots', folderName, language);
  await mkdir(folder, { recursive: true });
  await sharp({ create: { ...size, channels: 3, background: '#888' } })
    .composite(tiles)
    .toFile(join(folder, `${name}.png`));
}
