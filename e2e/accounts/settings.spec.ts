import { expect, test } from '../support/journey';
import { sendOffer } from '../support/people';

test('a person changes their name, password and language', async ({ people, open }) => {
  const person = await people.shopper();
  const page = await open('/settings', { as: person });
  const otherDevice = await open('/profile', {
    as: await people.signIn(person.email, person.password),
  });

  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mila de Wit');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(otherDevice.getByText('Mila de Wit')).toBeVisible();

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('a new long password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('That isn’t your current password.');
  await page.getByLabel('Current password').fill(person.password);
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page).toHaveURL('/settings');
  await expect(otherDevice.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();

  await page.getByRole('button', { name: 'Abmelden' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('deletion says what blocks it and what is lost, then leaves nothing on the device', async ({
  people,
  open,
}) => {
  const [sender, owner] = [await people.shopper({ walletCents: 1250 }), await people.owner()];
  const [accepted, waiting] = [await sendOffer(sender, owner), await sendOffer(sender, owner)];
  const params = { id: accepted.id };
  await owner.api.acceptOffer({ params });

  const page = await open('/settings/delete', { as: sender });
  const remove = page.getByRole('button', { name: 'Delete account' });
  await expect(page.getByText('An accepted offer isn’t settled')).toBeVisible();
  await expect(remove).toBeDisabled();

  await owner.api.settleOffer({ params, body: { method: 'in_person' } });
  await remove.click();
  await expect(page.getByRole('dialog')).toContainText('You lose the €12.50 in your wallet.');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await owner.api.readOffer({ params: { id: waiting.id } })).status).toBe('withdrawn');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(sender.user.id);

  // The next person on this device starts at Home, not at the screen where the last one left.
  await page.getByLabel('Email').fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});
