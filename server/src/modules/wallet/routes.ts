import type { walletRoutes } from '@marketplace/contract/wallet';
import { and, eq } from 'drizzle-orm';
import type { Handlers } from '../../core/handlers';
import { byTime, pageOf, rowsPerRead } from '../../core/paging';
import { walletTransactions as ledger } from '../../db/schema/wallet';

export const walletHandlers: Handlers<typeof walletRoutes> = {
  async listWalletTransactions({ caller, query }, { db }) {
    const { after, order } = byTime(ledger.createdAt, ledger.id, query.cursor);
    const rows = await db
      .select()
      .from(ledger)
      .where(and(eq(ledger.userId, caller.userId), after))
      .orderBy(...order)
      .limit(rowsPerRead);
    return pageOf(rows, (row) => [row.createdAt, row.id]);
  },
};
