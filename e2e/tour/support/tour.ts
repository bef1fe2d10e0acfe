import { setTimeout } from 'node:timers/promises';
import type { TextKey } from '@marketplace/contract/texts';
import type { Page } from '@playwright/test';
import { accessibilityFaults } from '../../support/accessibility';
import { expect, test as journey } from '../../support/journey';
import type { Person } from '../../support/people';
import { cutOffSideways, untranslated } from './checks';
import { withLargeText } from './largeText';
import { savePicture } from './picture';
import { button, language, t, words } from './words';

interface Fixtures {
  /** Opens a path on a phone in the tour's language. Signed out without a person. */
  visit: (path: string, person?: Person) => Promise<Page>;
}

const pictureFolder = process.env.SCREENSHOTS;

export const test = journey.extend<Fixtures>({
  visit: async ({ open }, use) => {
    if (pictureFolder) journey.setTimeout(0);
    else journey.slow();
    await use(async (path, person) => {
      const user = await person?.api.updateAccount({ body: { language } });
      return open(path, { language, hasTouch: true, as: person && user && { ...person, user } });
    });
  },
});

// A check that meets a fade or a reflow half-way looks again. A fault stays, and fails the tour
// at its end, so that one run names them all.
async function expectNone(what: string, find: () => Promise<string[]>): Promise<void> {
  let faults = await find();
  for (let pauseMs = 100; faults.length > 0 && pauseMs < 2000; pauseMs *= 2) {
    await setTimeout(pauseMs);
    faults = await find();
  }
  expect.soft(faults, what).toEqual([]);
}

/** Checks what the page shows now and, with `SCREENSHOTS=folder`, saves a picture of it. */
export async function stop(page: Page, name: string): Promise<void> {
  if (pictureFolder) await savePicture(page, pictureFolder, name);
  await expectNone(`${name}: untranslated`, () => untranslated(page));
  await expectNone(`${name}: cut off`, () => cutOffSideways(page));
  await expectNone(`${name}: cut off at 200% text`, () =>
    withLargeText(page, () => cutOffSideways(page)),
  );
  await expectNone(`${name}: axe`, () => accessibilityFaults(page));
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectNone(`${name}: axe in the dark`, () => accessibilityFaults(page, ['color-contrast']));
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Visited in place of a screen whose first requests must be intercepted. */
export const blank = 'about:blank';

/**
 * Opens `path` and stops while its `read` is loading, has failed and is offline, then lets it
 * through. The device must not have stored that read before. `opener` is the button of a sheet
 * that makes the read.
 */
export async function stopsBeforeData(
  page: Page,
  name: string,
  { path, read, opener }: { path: string; read: RegExp; opener?: TextKey },
): Promise<void> {
  let fail = (): void => {};
  const failing = new Promise<void>((resolve) => (fail = resolve));
  await page.route(read, async (route) => {
    await failing;
    // The app would try a 500 again for seconds before it shows the same.
    await route.fulfill({ status: 400, json: { code: 'internal', message: t('errors.internal') } });
  });
  await page.goto(path);
  if (opener) await button(page, opener).click();
  await expect(page.getByRole('progressbar', { name: t('app.loading') }).first()).toBeVisible();
  await stop(page, `${name}-loading`);

  fail();
  await expect(words(page, 'app.loadFailed')).toBeVisible();
  await stop(page, `${name}-failed`);

  await goOffline(page);
  await page.unroute(read);
  await button(page, 'app.retry').first().click();
  await expect(words(page, 'app.notStored')).toBeVisible();
  await stop(page, `${name}-offline`);

  await goOnline(page);
  await expect(words(page, 'app.notStored')).toBeHidden();
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(words(page, 'app.offline')).toBeVisible();
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await expect(words(page, 'app.offline')).toBeHidden();
}

export { expect };
