import { decide, laptop, search, signInAtDesk } from '../backOffice/desk';
import { button } from '../offers/buttons';
import { expect, test } from '../support/journey';
import { uniqueWord } from '../support/people';
import { drawnPhotos } from '../support/photos';

test('a store is opened, verified, edited and suspended', async ({ people, open }) => {
  const owner = await people.shopper({ language: 'de' });
  const name = `Bücher & Töne ${uniqueWord()}`;
  const phone = await open('/profile', { as: owner, language: 'de' });
  await button(phone, 'Mein Geschäft').click();
  await button(phone, 'Geschäft anlegen').click();

  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Logo wählen').click();
  await (await chooser).setFiles(await drawnPhotos(1));
  const nameField = phone.getByLabel('Name des Geschäfts');
  await nameField.fill('ZWEITE runde');
  await phone.getByLabel('Ort', { exact: true }).fill('Graz');
  await button(phone, 'Land: Deutschland').click();
  await phone.getByRole('radio', { name: 'Österreich' }).click();
  await phone.getByLabel('Versandkosten').fill('4,9');
  await button(phone, 'Geschäft anlegen').click();
  await expect(phone.getByText('Ein anderes Geschäft trägt diesen Namen.')).toBeInViewport();

  await nameField.fill(name);
  await button(phone, 'Geschäft anlegen').click();
  await expect(phone.getByText('Verifizierung ausstehend')).toBeVisible();
  expect(await owner.api.readOwnStore()).toMatchObject({
    name,
    country: 'AT',
    city: 'Graz',
    shippingCents: 490,
    logoKey: expect.any(String),
  });

  const desk = await open('/admin', laptop);
  await signInAtDesk(desk, await people.admin());
  await search(desk, name);
  await decide(desk, 'Verify', 'Verify store');
  await expect(phone.getByText('Verifizierung ausstehend')).toBeHidden();

  await button(phone, 'Geschäft bearbeiten').click();
  await expect(phone.getByLabel('Versandkosten')).toHaveValue('4,90');
  await phone.getByRole('switch', { name: 'Reparaturen annehmen' }).click();
  await button(phone, 'Speichern').click();
  await expect(button(phone, 'Geschäft bearbeiten')).toBeVisible();
  expect(await owner.api.readOwnStore()).toMatchObject({
    status: 'verified',
    acceptsRepairs: true,
  });

  await button(desk, 'Verified').click();
  await decide(desk, 'Suspend', 'Suspend store', 'Mehrere Beschwerden');
  await expect(phone.getByText('Ihr Geschäft ist gesperrt')).toBeVisible();
});
