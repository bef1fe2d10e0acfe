import type { Page } from '@playwright/test';
import { expect, test } from '../support/journey';

const signOutIn = { en: 'Sign out', de: 'Abmelden', fr: 'Se déconnecter', nl: 'Uitloggen' };

async function languagesFetched(page: Page): Promise<string[]> {
  const scripts = await page.evaluate(() =>
    Promise.all(
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .map(async ({ name }) => (await fetch(name)).text()),
    ),
  );
  // Scripts spell accents as escapes.
  const code = scripts.join().replaceAll('\\xe9', 'é');
  return Object.entries(signOutIn).flatMap(([name, words]) => (code.includes(words) ? name : []));
}

test('a browser fetches one language, and tries again if that fails', async ({ open }) => {
  const page = await open('/', { language: 'de' });
  await expect(page.getByLabel('Passwort', { exact: true })).toBeVisible();
  expect(await languagesFetched(page)).toEqual(['de']);

  let failures = 0;
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const fails = failures === 0 && (await response.text()).includes(signOutIn.de);
    if (fails) failures++;
    await (fails ? route.abort() : route.fulfill({ response }));
  });
  await page.reload();
  await expect(page.getByLabel('Passwort', { exact: true })).toBeVisible();
  expect(failures).toBe(1);
});

test('signing out offline returns to the device’s language', async ({ people, open }) => {
  const person = await people.shopper({ language: 'nl' });
  const page = await open('/profile', { as: person, language: 'de' });
  await expect.poll(() => languagesFetched(page)).toEqual(['de', 'nl']);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: signOutIn.nl }).click();
  await expect(page.getByLabel('Passwort', { exact: true })).toBeVisible();
});
