import { erasureAfterDays } from '@marketplace/contract/erasure';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { ScheduledJob } from '../../core/jobs';
import { erased } from '../../core/standIns';
import { transact, type Transaction } from '../../core/transaction';
import { resetLinks, users } from '../../db/schema/accounts';
import { addresses } from '../../db/schema/addresses';
import { cartLines, wishlistItems } from '../../db/schema/catalogue';
import { photos } from '../../db/schema/media';
import { mutedPushes, notifications } from '../../db/schema/notifications';
import { stores } from '../../db/schema/stores';
import { tickets } from '../../db/schema/support';
import { walletTransactions } from '../../db/schema/wallet';
import { secondsFromNow } from '../../db/statements';
import { eraseMessages } from '../chat/erase';
import type { Party } from '../chat/parties';
import { deletePhotos } from '../media/photos';
import { eraseAsCustomer } from './asCustomer';
import { eraseAsStore } from './asStore';
import { eraseCopies } from './copies';

/** Their rows are nobody else's business, so they go whole. */
const personalTables = [
  addresses,
  cartLines,
  mutedPushes,
  notifications,
  resetLinks,
  tickets,
  wishlistItems,
];

/** The account's row stays, empty, so that deals keep two parties and the wallet its ledger. */
async function erasePerson(tx: Transaction, person: Party): Promise<void> {
  const { db } = tx;
  const { userId, storeId } = person;
  await db
    .update(users)
    .set({ displayName: erased.person, erasedAt: secondsFromNow(0) })
    .where(eq(users.id, userId));

  await eraseCopies(tx, person);
  await eraseMessages(tx, person);
  await eraseAsCustomer(tx, userId);
  if (storeId) await eraseAsStore(tx, storeId);

  await deletePhotos(tx, eq(photos.ownerId, userId));
  await db
    .update(walletTransactions)
    .set({ note: null })
    .where(eq(walletTransactions.userId, userId));
  for (const table of personalTables) await db.delete(table).where(eq(table.userId, userId));
}

/** On a timetable and not queued, so that no number of failures makes it give up on anyone. */
export const eraseDeletedAccounts: ScheduledJob = {
  name: 'erase-deleted-accounts',
  cron: '50 * * * *',
  async run(context) {
    const deadline = secondsFromNow(-erasureAfterDays * 86_400);
    const due = await context.db
      .select({ userId: users.id, storeId: stores.id })
      .from(users)
      .leftJoin(stores, eq(stores.ownerId, users.id))
      .where(and(lte(users.deletionRequestedAt, deadline), isNull(users.erasedAt)));
    for (const person of due) {
      await transact(context, (tx) => erasePerson(tx, person)).catch((error: unknown) =>
        context.log.error({ err: error, userId: person.userId }, 'erasure failed'),
      );
    }
  },
};
