import type { Page } from '@marketplace/contract/fields';
import type { WalletTransaction } from '@marketplace/contract/wallet';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { byTime, pageOf, rowsPerRead } from '../../core/paging';
import { walletTransactions as ledger } from '../../db/schema/wallet';

export async function listTransactions(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<WalletTransaction>> {
  const { after, order } = byTime(ledger.createdAt, ledger.id, cursor);
  const rows = await db
    .select()
    .from(ledger)
    .where(and(eq(ledger.userId, userId), after))
    .orderBy(...order)
    .limit(rowsPerRead);
  return pageOf(rows, (row) => [row.createdAt, row.id]);
}
