import { randomUUID } from 'node:crypto';
import type { Photo } from '@marketplace/contract/media';
import type { Transaction } from '../../core/transaction';
import { requireCategory } from '../categories/categories';
import { attachPhotos } from '../media/links';
import { requireRecipientStore } from '../stores/stores';

interface Submission {
  storeId: string;
  categoryId: string;
  imageKeys: string[];
}

/** Checks a new offer or repair, gives it an id, and shows its photos to the two parties alone. */
export async function prepareSubmission(
  tx: Transaction,
  kind: 'offer' | 'repair',
  senderId: string,
  { storeId, categoryId, imageKeys }: Submission,
): Promise<{ id: string; photos: Photo[] }> {
  await requireCategory(tx, categoryId, kind);
  const store = await requireRecipientStore(tx, storeId, `${kind}s`, senderId);
  const id = randomUUID();
  const photos = await attachPhotos(tx, {
    keys: imageKeys,
    ownerId: senderId,
    recordId: id,
    viewers: [senderId, store.ownerId],
  });
  return { id, photos };
}
