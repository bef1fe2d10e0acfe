import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

export const viewports = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
} as const;

const gap = 16;
const settleMs = 500;

/**
 * With `SCREENSHOTS=name`, saves the page at phone and tablet size, light and dark, side by side in
 * one picture under the temporary folder. Without it, does nothing.
 */
export async function screenshots(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  const before = page.viewportSize()!;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

  const tiles = [];
  let left = 0;
  for (const viewport of Object.values(viewports)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(settleMs);
      tiles.push({ input: await page.screenshot(), left, top: 0 });
      left += viewport.width + gap;
    }
  }
  await page.setViewportSize(before);
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });

  const folder = join(tmpdir(), 'screenshots', process.env.SCREENSHOTS);
  const path = join(folder, `${name}.png`);
  await mkdir(folder, { recursive: true });
  const { height } = viewports.tablet;
  await sharp({ create: { width: left - gap, height, channels: 3, background: '#888' } })
    .composite(tiles)
    .toFile(path);
  console.log(path);
}
