import type { Language } from '@marketplace/contract/languages';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { People, type Person } from './people';
import { storedSession } from './storedSession';

interface Visit {
  /** Signed out without one. */
  as?: Person;
  /** The device's language. */
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  timezoneId?: string;
  /** A browser with a touch screen also offers the camera. */
  hasTouch?: boolean;
}

interface Fixtures {
  people: People;
  /** Opens a path on a device of its own: a new browser context, phone-sized unless told. */
  open: (path: string, visit?: Visit) => Promise<Page>;
}

export const viewports = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
} as const;

const locales: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR', de: 'de-DE', nl: 'nl-NL' };

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  baseURL: ({}, use) => use(process.env.E2E_URL),

  people: ({ baseURL }, use) => use(new People(baseURL!)),

  open: async ({ browser, baseURL }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (path, { as: person, language = 'en', ...device } = {}) => {
      const localStorage = person ? storedSession(person) : [];
      const context = await browser.newContext({
        baseURL,
        viewport: viewports.phone,
        locale: locales[language],
        timezoneId: 'Europe/Amsterdam',
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
        ...device,
      });
      contexts.push(context);
      context.on('weberror', (uncaught) => faults.push(uncaught.error().stack ?? 'Uncaught error'));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught errors and policy violations in the pages').toEqual([]);
  },
});

export { expect };
