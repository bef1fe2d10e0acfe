import type { Update } from '@marketplace/contract/admin';
import { text } from '@marketplace/contract/texts';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import { enqueue, type QueuedJob } from '../../core/jobs';
import { notify } from '../../core/notify';
import { transact, type Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { updateDeliveries as deliveries } from '../../db/schema/admin';
import { recordAction } from './actions';

const readersPerBatch = 200;

/** Tells the next readers, and returns whether any are left. The delivery's row keeps the place. */
async function deliverBatch(tx: Transaction, actionId: string): Promise<boolean> {
  const thisDelivery = eq(deliveries.actionId, actionId);
  const [delivery] = await tx.db.select().from(deliveries).where(thisDelivery).for('update');
  if (!delivery) return false;

  const { wording, lastUserId } = delivery;
  const readers = await tx.db
    .select({ id: users.id, language: users.language })
    .from(users)
    .where(
      and(isNull(users.deletionRequestedAt), lastUserId ? gt(users.id, lastUserId) : undefined),
    )
    .orderBy(users.id)
    .limit(readersPerBatch);
  for (const { id, language } of readers) {
    const notice = text('admin.notice.update', { words: wording[language] || wording.en });
    await notify(tx, id, { type: 'update', about: { kind: 'account', id }, text: notice });
  }

  const last = readers[readersPerBatch - 1];
  if (last) await tx.db.update(deliveries).set({ lastUserId: last.id }).where(thisDelivery);
  else await tx.db.delete(deliveries).where(thisDelivery);
  return last !== undefined;
}

export const deliverUpdate: QueuedJob<{ actionId: string }> = {
  name: 'deliver-update',
  async run(context, { actionId }) {
    let readersLeft = true;
    while (readersLeft) readersLeft = await transact(context, (tx) => deliverBatch(tx, actionId));
  },
};

/** Returns the id of the action. */
export async function sendUpdate(tx: Transaction, admin: Caller, wording: Update): Promise<string> {
  const actionId = await recordAction(tx, admin, { kind: 'send_update', note: wording.en });
  await tx.db.insert(deliveries).values({ actionId, wording });
  await enqueue(tx, deliverUpdate, { actionId });
  return actionId;
}
