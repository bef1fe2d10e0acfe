import { saveAddress } from '../orders/buying';
import { requestRepair } from '../support/repairs';
import { longNote, stopAt, stopInSheet, twoSides } from './support/deals';
import { expect, stop, test } from './support/tour';
import { button, t, words } from './support/words';

test('a repair from request to completion, on both sides', async ({ people, visit }) => {
  const [requester, owner] = await twoSides(people);
  const phone = await visit('/repairs', requester);
  await expect(words(phone, 'repairs.empty')).toBeVisible();
  await stop(phone, 'repairs-empty');
  await button(phone, 'repairs.request').click();
  await phone.getByRole('radio', { name: t('repairs.service.pickup') }).click();
  await stop(phone, 'repair-form');
  await button(phone, 'repairs.form.send').click();
  await expect(words(phone, 'media.noPhotos')).toBeVisible();
  await stop(phone, 'repair-form-errors');

  const declined = await requestRepair(requester, owner);
  await owner.api.declineRepair({ params: { id: declined.id }, body: { note: longNote } });
  await phone.goto(`/repairs/${declined.id}`);
  await stopAt(phone, 'repairs.status.declined', 'repair-declined');

  const { id } = await requestRepair(requester, owner, {
    brand: 'De’Longhi',
    model: 'Magnifica Evo Kaffeevollautomat',
    serviceType: 'pickup',
    pickupAddressId: (await saveAddress(requester)).id,
    preferredDate: '2099-03-12',
  });
  const params = { id };
  const shop = await visit(`/repairs/${id}`, owner);
  await stopAt(shop, 'deals.received', 'repair-submitted-store');
  await stopInSheet(shop, 'repair-quote', 'repairs.quote.open');

  const quote = { quoteCents: 18_900, quoteEtaDays: 3, note: longNote };
  await owner.api.quoteRepair({ params, body: quote });
  await phone.goto('/repairs');
  await expect(words(phone, 'repairs.status.quoted')).toBeVisible();
  await stop(phone, 'repairs');
  await phone.getByRole('button', { name: 'Magnifica' }).click();
  await stopAt(phone, 'repairs.status.quoted', 'repair-quoted');
  await stopInSheet(phone, 'repair-accept', 'repairs.moves.accept.label', { price: 18_900 });

  await requester.api.acceptRepair({ params });
  await stopAt(phone, 'repairs.status.accepted', 'repair-accepted');
  await owner.api.startRepair({ params });
  await stopAt(shop, 'repairs.status.in_progress', 'repair-in-progress-store');
  await owner.api.readyRepair({ params });
  await stopAt(phone, 'repairs.status.ready', 'repair-ready');
  await owner.api.completeRepair({ params });
  await stopAt(phone, 'repairs.status.completed', 'repair-completed');
  await shop.goto('/my-store/repairs');
  await expect(words(shop, 'repairs.status.completed')).toBeVisible();
  await stop(shop, 'store-repairs');
});
