import type { Page } from '@marketplace/contract/fields';
import type { WalletTransaction } from '@marketplace/contract/wallet';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pagesByTime } from '../../core/paging';
import { walletTransactions as ledger } from '../../db/schema/wallet';
import { given } from '../../db/statements';

const transactionPages = pagesByTime(ledger, ['createdAt', 'id'], ({ db, after }) =>
  db
    .select()
    .from(ledger)
    .where(and(eq(ledger.userId, given('userId')), after)),
);

export function listTransactions(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<WalletTransaction>> {
  return transactionPages(db, cursor, { userId });
}
