import { expect, test } from '../support/journey';

for (const path of ['/sign-in', '/admin', '/admin/stores']) {
  test(
    `${path} runs under its policy, from compressed files that browsers may keep`,
    { tag: '@package' },
    async ({ open, request }) => {
      const page = await open(path);
      await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();

      const headersOf = async (url: string) =>
        (await request.get(url, { headers: { 'accept-encoding': 'br' } })).headers();
      expect(await headersOf(path)).toMatchObject({ 'cache-control': 'no-cache' });
      const script = await page.locator('script[src]').first().getAttribute('src');
      expect(await headersOf(script!)).toMatchObject({
        'content-encoding': 'br',
        'cache-control': expect.stringContaining('immutable'),
      });
    },
  );
}

test('a missing file or route is an error, not the app', async ({ request }) => {
  for (const path of ['/_expo/static/js/web/gone.js', '/admin/assets/gone.js', '/api/nothing']) {
    expect((await request.get(path)).status(), path).toBe(404);
  }
});
