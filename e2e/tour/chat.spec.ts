import { sendOffer, uploadPhoto } from '../support/people';
import { drawnPhotos } from '../support/photos';
import { longNote, longTitle, pickPhotos, twoSides } from './support/deals';
import { blank, expect, goOffline, stop, stopsBeforeData, test } from './support/tour';
import { button, t, words } from './support/words';

test('Messages and a conversation', async ({ people, visit }) => {
  const [sender, owner] = await twoSides(people);
  const phone = await visit('/messages', sender);
  await expect(words(phone, 'chat.none')).toBeVisible();
  await stop(phone, 'messages-empty');

  const offer = await sendOffer(sender, owner, { title: longTitle });
  const { id } = await owner.api.openConversation({
    body: { contextType: 'offer', contextId: offer.id },
  });
  const shop = await visit(blank, owner);
  const read = new RegExp(`api/conversations/${id}$`);
  await stopsBeforeData(shop, 'chat', { path: `/messages/${id}`, read });
  await expect(words(shop, 'chat.startHint', { name: sender.user.displayName })).toBeVisible();
  await stop(shop, 'chat-empty');

  const params = { id };
  await owner.api.sendMessage({ params, body: { text: 'Haben Sie ein Foto der Rückseite?' } });
  const imageKey = await uploadPhoto(sender);
  await sender.api.sendMessage({ params, body: { text: 'Bitte sehr.', imageKey } });
  await owner.api.sendMessage({ params, body: { text: longNote } });
  await expect(phone.getByText(longNote)).toBeVisible();
  await stop(phone, 'messages');
  await phone.getByText(longNote).click();
  await expect(phone.getByRole('log').getByText(longNote)).toBeVisible();
  await stop(phone, 'chat');

  await pickPhotos(shop, 'chat.attach.library', await drawnPhotos(1));
  await expect(button(shop, 'chat.removePhoto')).toBeVisible();
  await shop.getByRole('textbox', { name: t('chat.message') }).fill(longNote);
  await goOffline(shop);
  await stop(shop, 'chat-writing-offline');
});
