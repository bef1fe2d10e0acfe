import { uniqueWord } from '../support/people';
import { expect, stop, test } from './support/tour';
import { button, t, words } from './support/words';

test('My store, from none to suspended', async ({ people, visit }) => {
  const [owner, admin] = await Promise.all([people.shopper(), people.admin()]);
  const page = await visit('/my-store', owner);
  await expect(words(page, 'myStore.none')).toBeVisible();
  await stop(page, 'store-none');
  await button(page, 'myStore.create').click();
  const name = page.getByLabel(t('myStore.form.name'));
  await expect(name).toBeVisible();
  await button(page, 'myStore.create').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await stop(page, 'store-form-errors');

  await name.fill(`Elektrofachhandel Müller ${uniqueWord()}`);
  await page.getByLabel(t('myStore.form.city'), { exact: true }).fill('Mönchengladbach');
  await button(page, 'myStore.create').click();
  await expect(words(page, 'myStore.pending')).toBeVisible();
  await stop(page, 'store-pending');

  const params = { id: (await owner.api.readOwnStore()).id };
  await admin.api.verifyStore({ params });
  await expect(words(page, 'myStore.pending')).toBeHidden();
  await button(page, 'myStore.edit').click();
  await expect(words(page, 'myStore.nameFixed')).toBeVisible();
  await stop(page, 'store-details');

  await admin.api.suspendStore({ params, body: {} });
  await page.goto('/my-store/messages');
  await expect(words(page, 'myStore.suspended')).toBeVisible();
  await stop(page, 'store-suspended');
});
