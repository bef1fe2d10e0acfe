import { randomUUID } from 'node:crypto';
import type { NewOffer } from '@marketplace/contract/offers';
import type { Transaction } from '../../core/transaction';
import { offers } from '../../db/schema/offers';
import { requireCategory } from '../categories/categories';
import { attachPhotos } from '../media/links';
import { requireRecipientStore } from '../stores/stores';
import { offerEngine } from './engine';

/** Returns the new offer's id. */
export async function sendOffer(
  tx: Transaction,
  senderId: string,
  { imageKeys, ...details }: NewOffer,
): Promise<string> {
  const id = randomUUID();
  await requireCategory(tx, details.categoryId, 'offer');
  const store = await requireRecipientStore(tx, details.storeId, 'offers', senderId);
  const photos = await attachPhotos(tx, {
    keys: imageKeys,
    ownerId: senderId,
    recordId: id,
    viewers: [senderId, store.ownerId],
  });
  await tx.db.insert(offers).values({ ...details, id, senderId, photos });
  await offerEngine.open(tx, id, 'submit', { userId: senderId }, {});
  return id;
}
