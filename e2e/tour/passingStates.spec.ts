import type { Page } from '@playwright/test';
import { addProduct } from '../support/products';
import { withLargeText } from './support/largeText';
import { blank, expect, stop, stopsBeforeData, test } from './support/tour';
import { button, t, words } from './support/words';

/** Drops the page's long timers, one of which would take a toast away in the middle of a stop. */
async function keepToasts(page: Page): Promise<void> {
  await page.evaluate(() => {
    const start = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (run: TimerHandler, ms = 0, ...rest: unknown[]) =>
        ms < 3000 ? start(run, ms, ...rest) : 0,
    });
  });
}

test('a marketplace without products', async ({ people, visit }) => {
  const page = await visit(blank, await people.shopper());
  await page.route(/api\/products\/featured/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.goto('/');
  await expect(words(page, 'home.empty')).toBeVisible();
  await stop(page, 'home-empty');
});

test('toasts', async ({ people, visit }) => {
  const [owner, shopper] = await Promise.all([people.owner(), people.shopper()]);
  const { id } = await addProduct(owner);
  const page = await visit(`/products/${id}`, shopper);
  await keepToasts(page);
  await button(page, 'cart.add').click();
  await expect(words(page, 'cart.added')).toBeVisible();
  await stop(page, 'toast-success');

  await page.goto('/cart');
  await keepToasts(page);
  await page.route(`**/api/cart/${id}`, (route) =>
    route.fulfill({ status: 400, json: { code: 'internal', message: t('errors.internal') } }),
  );
  await button(page, 'cart.more').click();
  await expect(words(page, 'errors.internal')).toBeVisible();
  await stop(page, 'toast-failure');

  async function expectToastAboveTotal() {
    await button(page, 'cart.more').click();
    await expect(async () => {
      const toast = await page
        .getByRole('status')
        .filter({ hasText: t('errors.internal') })
        .boundingBox();
      const total = await page.getByText(t('cart.total'), { exact: true }).boundingBox();
      expect(toast!.y + toast!.height).toBeLessThanOrEqual(total!.y);
    }).toPass({ timeout: 20_000 });
  }
  await expectToastAboveTotal();
  await withLargeText(page, expectToastAboveTotal);
});

test('the other screens before their data', async ({ people, visit }) => {
  test.skip(!process.env.SCREENSHOTS, 'They share these states with Home, product and wallet.');
  const owner = await people.owner();
  const product = await addProduct(owner);
  const ticket = await owner.api.openTicket({ body: { subject: 'Hallo', body: 'Eine Frage.' } });
  const screens = {
    search: { path: '/search', read: /api\/products\?/ },
    wishlist: { path: '/wishlist', read: /api\/wishlist/ },
    'cart-unread': { path: '/cart', read: /api\/cart/ },
    notifications: { path: '/notifications', read: /api\/notifications(\?|$)/ },
    'push-toggles': { path: '/settings', read: /api\/push\/toggles/ },
    deletion: { path: '/settings/delete', read: /api\/account\/deletion/ },
    support: { path: '/support', read: /api\/tickets/ },
    ticket: { path: `/support/${ticket.id}`, read: /api\/tickets\// },
    'own-products': { path: '/my-store/products', read: /api\/products\/mine/ },
    'product-editor': { path: `/products/${product.id}/edit`, read: /api\/products\/\w+-/ },
  };
  for (const [name, screen] of Object.entries(screens)) {
    const page = await visit(blank, owner);
    await stopsBeforeData(page, name, screen);
    await page.close();
  }
});
