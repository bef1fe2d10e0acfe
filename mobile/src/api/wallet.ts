import { walletRoutes, type WalletTransaction } from '@marketplace/contract/wallet';
import { listKey } from './cache';
import { call } from './client';
import { usePaged, type Paged } from './hooks';

export function useWalletTransactions(): Paged<WalletTransaction> {
  return usePaged(listKey('account', 'wallet'), (cursor, signal) =>
    call(walletRoutes.listWalletTransactions, { query: { cursor }, signal }),
  );
}
