import type { Page } from '@playwright/test';

async function setTextSize(page: Page, size: string): Promise<void> {
  await page.evaluate(async (fontSize) => {
    document.documentElement.style.fontSize = fontSize;
    // One frame for the app to notice, one to draw, one for lists to measure their rows.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, size);
}

/** Runs `look` while the browser's text is twice its size, which the app follows as a phone's. */
export async function withLargeText<Seen>(page: Page, look: () => Promise<Seen>): Promise<Seen> {
  await setTextSize(page, '200%');
  const seen = await look();
  await setTextSize(page, '');
  return seen;
}
