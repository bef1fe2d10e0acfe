import { text } from '@marketplace/contract/texts';
import type { WalletReason } from '@marketplace/contract/wallet';
import { and, eq, gte, sql } from 'drizzle-orm';
import { accountChanged } from '../../core/events';
import { conflict } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { walletTransactions } from '../../db/schema/wallet';

export interface WalletEntry {
  userId: string;
  amountCents: number;
  reason: WalletReason;
  refId: string;
  note?: string;
}

/** The only way that a balance changes, so that it always equals the sum of its transactions. */
export async function postToWallets(tx: Transaction, entries: WalletEntry[]): Promise<void> {
  // One order for everybody, so that opposite transfers cannot deadlock.
  for (const entry of entries.toSorted((a, b) => a.userId.localeCompare(b.userId))) {
    const newBalance = sql`${users.walletBalanceCents} + ${entry.amountCents}`;
    const covered = await tx.db
      .update(users)
      .set({ walletBalanceCents: newBalance })
      .where(and(eq(users.id, entry.userId), gte(newBalance, 0)))
      .returning({ id: users.id });
    if (covered.length === 0) throw conflict(text('wallet.insufficient'));
    tx.publish(accountChanged(entry.userId));
  }
  await tx.db.insert(walletTransactions).values(entries);
}
