import { expect, test } from '../support/journey';
import { uploadPhoto } from '../support/people';
import { addProduct } from '../support/products';

test('a photo that failed to load comes with the connection, and stays', async ({
  people,
  open,
}) => {
  const owner = await people.owner();
  const key = await uploadPhoto(owner);
  const { id } = await addProduct(owner, { imageKeys: [key] });
  const page = await open('about:blank', { as: await people.shopper() });
  await page.route(`**/media/${key}*`, (route) => route.abort());
  const failure = page.waitForEvent('requestfailed', (request) => request.url().includes(key));
  await page.goto(`/products/${id}`);
  await failure;

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  await page.unrouteAll();
  await page.context().setOffline(false);
  const photo = page.getByRole('main').locator(`img[src*="${key}"]`).last();
  const photoWidth = () => photo.evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(photoWidth).toBeGreaterThan(0);

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  await expect(photo).toBeVisible();
});

test('the text follows the browser’s size, and the active tab stays in view', async ({
  people,
  open,
}) => {
  const page = await open('/my-store/messages', { as: await people.owner() });
  const tab = page.getByRole('main').getByRole('tab', { name: 'Messages' });
  await expect(tab.getByText('Messages')).toHaveCSS('font-size', '14px');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(tab.getByText('Messages')).toHaveCSS('font-size', '28px');
  await expect(tab).toBeInViewport({ ratio: 1 });
});

test('on a narrow phone, tab labels stay apart and arrows lead to hidden tabs', async ({
  people,
  open,
}) => {
  const owner = await people.owner();
  const user = await owner.api.updateAccount({ body: { language: 'nl' } });
  const viewport = { width: 320, height: 640 };
  const page = await open('/cart', { as: { ...owner, user }, language: 'nl', viewport });
  const label = (name: string) => page.getByRole('tab').getByText(name, { exact: true });
  await expect(async () => {
    const sell = await label('Verkopen').boundingBox();
    const cart = await label('Winkelwagen').boundingBox();
    expect(cart!.x - sell!.x - sell!.width).toBeGreaterThan(4);
  }).toPass({ timeout: 20_000 });

  await page.goto('/my-store/offers');
  const tabs = page.getByRole('main').getByRole('tab');
  await expect(tabs.first()).toBeInViewport();
  await expect(tabs.last()).not.toBeInViewport();
  const strip = await tabs.first().boundingBox();
  await page.mouse.click(viewport.width - 20, strip!.y + strip!.height / 2);
  await expect(tabs.last()).toBeInViewport();
  await expect(tabs.first()).toHaveAttribute('aria-selected', 'true');
});
