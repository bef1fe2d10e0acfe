import type { adjustmentForm, Person } from '@marketplace/contract/admin';
import type { Page } from '@marketplace/contract/fields';
import { text } from '@marketplace/contract/texts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import { afterText, pageOf, rowsPerRead } from '../../core/paging';
import { conflict, found } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { stores } from '../../db/schema/stores';
import { holdAccount } from '../accounts/users';
import { postToWallets } from '../wallet/ledger';
import { contactColumns, recordAction } from './actions';

function selectPeople({ db }: Context, which: SQL | undefined): Promise<Person[]> {
  return db
    .select({
      ...contactColumns,
      walletBalanceCents: users.walletBalanceCents,
      loyaltyPoints: users.loyaltyPoints,
      storeName: stores.name,
      createdAt: users.createdAt,
      deletionRequestedAt: users.deletionRequestedAt,
    })
    .from(users)
    .leftJoin(stores, eq(stores.ownerId, users.id))
    .where(which)
    .orderBy(users.email)
    .limit(rowsPerRead);
}

export async function listPeople(
  context: Context,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Person>> {
  const details = sql`lower(${users.email} || ' ' || ${users.displayName})`;
  const matches = q ? sql`strpos(${details}, lower(${q})) > 0` : undefined;
  const rows = await selectPeople(context, and(matches, afterText(users.email, cursor)));
  return pageOf(rows, (person) => [person.email]);
}

export async function readPerson(context: Context, id: string): Promise<Person> {
  const [person] = await selectPeople(context, eq(users.id, id));
  return found(person);
}

/** Returns the id of the action, which the wallet transaction refers to. */
export async function adjustWallet(
  tx: Transaction,
  admin: Caller,
  userId: string,
  { amountCents, note }: z.infer<typeof adjustmentForm>,
): Promise<string> {
  await readPerson(tx, userId);
  await holdAccount(tx, userId, () => conflict(text('admin.accountDeleted')));

  const refId = await recordAction(tx, admin, { kind: 'adjust_wallet', userId, amountCents, note });
  await postToWallets(tx, [{ userId, amountCents, reason: 'adjustment', refId, note }]);
  const notice = text(amountCents > 0 ? 'admin.notice.added' : 'admin.notice.taken', {
    amount: Math.abs(amountCents),
    note,
  });
  await notify(tx, userId, {
    type: 'update',
    about: { kind: 'account', id: userId },
    text: notice,
  });
  return refId;
}
