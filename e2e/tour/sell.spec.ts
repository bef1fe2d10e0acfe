import { sendOffer } from '../support/people';
import { drawnPhoto, drawnPhotos } from '../support/photos';
import {
  closeSheet,
  longNote,
  longTitle,
  pickPhotos,
  stopInSheet,
  twoSides,
} from './support/deals';
import { expect, goOffline, stop, test } from './support/tour';
import { button, t, words } from './support/words';

test('the sell form, its photos and its store picker', async ({ people, visit }) => {
  const [sender, owner] = await twoSides(people);
  const earlier = await sendOffer(sender, owner, { title: longTitle });
  await owner.api.declineOffer({ params: { id: earlier.id } });
  const page = await visit('/sell', sender);
  const sheet = page.getByRole('dialog');
  const category = page.getByRole('radiogroup', { name: t('drafts.category') }).getByRole('radio');
  await expect(category.first()).toBeVisible();
  await stop(page, 'sell-empty');
  await button(page, 'sell.send').click();
  await expect(words(page, 'media.noPhotos')).toBeVisible();
  await stop(page, 'sell-errors');

  await button(page, 'storePicker.title').click();
  await expect(words(sheet, 'storePicker.recent')).toBeVisible();
  await stop(page, 'picker');
  await button(sheet, 'storePicker.allCountries').click();
  await stop(page, 'picker-countries');
  await button(sheet, 'storePicker.allCountries').click();
  await sheet.getByLabel(t('storePicker.search')).fill('Atlantis');
  await expect(words(sheet, 'storePicker.none')).toBeVisible();
  await stop(page, 'picker-nothing-found');
  await sheet.getByLabel(t('storePicker.search')).fill(owner.store.name);
  await sheet.getByRole('button', { name: owner.store.name }).click();

  await category.first().click();
  await page.getByRole('textbox', { name: t('sell.title') }).fill(longTitle);
  await page.getByRole('radio', { name: t('offers.condition.like_new') }).click();
  await page.getByLabel(t('sell.description')).fill(longNote);
  await page.getByLabel(t('sell.askingPrice')).fill('1250');
  await pickPhotos(page, 'photos.library', await drawnPhotos(3));
  await expect(button(page, 'photos.enlarge', { number: 3 })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await stop(page, 'sell-filled');
  await stopInSheet(page, 'sell-viewer', 'photos.enlarge', { number: 2 });
  await stopInSheet(page, 'sell-discard', 'drafts.discard');

  const arrivedBefore = { code: 'reused', message: '', recordId: earlier.id };
  await page.route('**/api/offers', (route) => route.fulfill({ status: 409, json: arrivedBefore }));
  await stopInSheet(page, 'sell-already-sent', 'sell.send');

  // One upload is refused, the next never ends, and the third file is no photo.
  const refusal = { status: 400, json: { code: 'internal', message: t('errors.internal') } };
  await page.route('**/api/media', () => undefined);
  await page.route('**/api/media', (route) => route.fulfill(refusal), { times: 1 });
  const scan = { name: 'scan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('%PDF-1.7') };
  await pickPhotos(page, 'photos.library', [await drawnPhoto(4), await drawnPhoto(5), scan]);
  await expect(words(page, 'errors.internal')).toBeVisible();
  await expect(words(page, 'media.notAPhoto')).toBeVisible();
  await stop(page, 'sell-photo-trouble');

  await page.goto(`/sell?from=${earlier.id}`);
  await expect(button(sheet, 'sell.replace')).toBeVisible();
  await stop(page, 'sell-replace-draft');
  await closeSheet(page);
  await goOffline(page);
  await stop(page, 'sell-offline');
});
