import { sendOffer, uploadPhoto } from '../support/people';
import { closeSheet, longNote, longTitle, stopAt, stopInSheet, twoSides } from './support/deals';
import { blank, expect, goOffline, goOnline, stop, stopsBeforeData, test } from './support/tour';
import { button, field, t, words } from './support/words';

test('an offer from sending to payment, on both sides', async ({ people, visit }) => {
  const [sender, owner] = await twoSides(people, 200_000);
  const { id } = await sendOffer(sender, owner, {
    title: longTitle,
    description: 'Zwei Jahre alt, regelmäßig entkalkt. Mit Anleitung und Originalkarton.',
    askingPriceCents: 125_000,
    imageKeys: [await uploadPhoto(sender), await uploadPhoto(sender, 1)],
  });
  await sendOffer(sender, owner);
  const params = { id };
  const phone = await visit(blank, sender);
  const shop = await visit(`/offers/${id}`, owner);

  await stopsBeforeData(phone, 'offer', { path: `/offers/${id}`, read: /api\/offers\// });
  await stopAt(phone, 'offers.situation.submitted', 'offer-submitted-sender');
  await stopInSheet(phone, 'offer-withdraw', 'offers.withdraw.label');
  await stopAt(shop, 'deals.received', 'offer-submitted-store');
  await stopInSheet(shop, 'offer-decline', 'offers.decline.label');

  await button(shop, 'offers.counter.label').click();
  await button(shop, 'offers.counter.sendWithoutPrice').click();
  await expect(shop.getByRole('alert')).toBeVisible();
  await stop(shop, 'offer-counter-error');
  await button(shop, 'offers.counter.percentOff', { percent: 20 }).click();
  await field(shop, 'deals.noteFor', { name: sender.user.displayName }).fill(longNote);
  await stop(shop, 'offer-counter');
  const price = { price: 100_000 };
  await button(shop, 'offers.counter.send', price).click();
  await stopAt(shop, 'offers.situation.countered', 'offer-countered-store');
  await stopAt(phone, 'offers.situation.countered', 'offer-countered-sender');
  await stopInSheet(phone, 'offer-accept', 'offers.accept.label', price);
  await goOffline(phone);
  await stop(phone, 'offer-countered-offline');
  await goOnline(phone);

  await sender.api.acceptOffer({ params });
  await stopAt(phone, 'offers.situation.accepted', 'offer-accepted-sender');
  await stopAt(shop, 'offers.situation.accepted', 'offer-accepted-store');
  await button(phone, 'offers.settle.called_off.label').click();
  await button(phone.getByRole('dialog'), 'offers.settle.called_off.label').click();
  await expect(words(phone, 'offers.calledOffNeedsNote')).toBeVisible();
  await stop(phone, 'offer-call-off');
  await closeSheet(phone);

  await sender.api.allowWallet({ params, body: { allowed: true } });
  await stopInSheet(shop, 'offer-pay', 'offers.settle.wallet.label', price);
  await owner.api.settleOffer({ params, body: { method: 'wallet' } });
  await stopAt(phone, 'offers.situation.wallet', 'offer-paid-sender');
  await stopAt(shop, 'offers.situation.wallet', 'offer-paid-store');
});

test('the other ends of an offer, and the lists of both sides', async ({ people, visit }) => {
  const [sender, owner] = await twoSides(people);
  const phone = await visit(blank, sender);
  await stopsBeforeData(phone, 'my-offers', { path: '/offers', read: /api\/offers\?/ });
  await expect(words(phone, 'offers.empty')).toBeVisible();
  await stop(phone, 'my-offers-empty');
  const shop = await visit('/my-store/offers', owner);
  await expect(words(shop, 'offers.stageHint.needs_reply')).toBeVisible();
  await stop(shop, 'inbox-empty');

  async function offer(seed: number, title: string) {
    const imageKeys = [await uploadPhoto(sender, seed)];
    return { params: { id: (await sendOffer(sender, owner, { title, imageKeys })).id } };
  }
  const ended = {
    declined: await offer(0, 'Nintendo Switch'),
    withdrawn: await offer(1, 'iPad Air'),
    in_person: await offer(2, 'Fairphone 5'),
    called_off: await offer(3, 'Canon EOS 250D'),
  };
  await owner.api.declineOffer({ ...ended.declined, body: { note: longNote } });
  await sender.api.withdrawOffer(ended.withdrawn);
  for (const method of ['in_person', 'called_off'] as const) {
    await owner.api.acceptOffer(ended[method]);
    await owner.api.settleOffer({ ...ended[method], body: { method, note: longNote } });
  }
  await owner.api.acceptOffer(await offer(4, 'Pixel 8'));
  const countered = await offer(5, 'ThinkPad X1 Carbon');
  await owner.api.counterOffer({ ...countered, body: { priceCents: 4000 } });
  await offer(6, 'Galaxy S23');
  await offer(7, longTitle);

  await expect(phone.getByText(longTitle)).toBeVisible();
  await stop(phone, 'my-offers');
  await expect(shop.getByText(longTitle)).toBeVisible();
  await stop(shop, 'inbox');
  await shop.getByRole('radio', { name: t('offers.stage.done') }).click();
  await expect(shop.getByText('iPad Air')).toBeVisible();
  await stop(shop, 'inbox-done');

  for (const ending of Object.keys(ended) as (keyof typeof ended)[]) {
    for (const [side, page] of Object.entries({ sender: phone, store: shop })) {
      await page.goto(`/offers/${ended[ending].params.id}`);
      await stopAt(page, `offers.situation.${ending}`, `offer-${ending}-${side}`);
    }
  }

  const admin = await people.admin();
  await admin.api.suspendStore({ params: { id: owner.store.id }, body: {} });
  await phone.goto(`/offers/${countered.params.id}`);
  const name = owner.store.name;
  await expect(words(phone, 'offers.turn.sender.suspended', { name })).toBeVisible();
  await expect(button(phone, 'offers.accept.label', { price: 4000 })).toBeHidden();
  await stop(phone, 'offer-store-suspended');
});
