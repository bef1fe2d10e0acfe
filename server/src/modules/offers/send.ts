import type { NewOffer } from '@marketplace/contract/offers';
import type { Transaction } from '../../core/transaction';
import { offers } from '../../db/schema/offers';
import { prepareSubmission } from '../submissions/submissions';
import { offerEngine } from './engine';

/** Returns the new offer's id. */
export async function sendOffer(
  tx: Transaction,
  senderId: string,
  offer: NewOffer,
): Promise<string> {
  const { id, photos } = await prepareSubmission(tx, 'offer', senderId, offer);
  await tx.db.insert(offers).values({ ...offer, id, senderId, photos });
  await offerEngine.open(tx, id, 'submit', { userId: senderId }, {});
  return id;
}
