import type { walletRoutes } from '@marketplace/contract/wallet';
import type { Handlers } from '../../core/handlers';
import { listTransactions } from './statement';

export const walletHandlers: Handlers<typeof walletRoutes> = {
  listWalletTransactions: ({ caller, query }, context) =>
    listTransactions(context, caller.userId, query.cursor),
};
