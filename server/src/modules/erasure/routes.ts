import type { erasureRoutes } from '@marketplace/contract/erasure';
import type { Handlers } from '../../core/handlers';
import { deleteAccount, previewDeletion } from './deletion';

export const erasureHandlers: Handlers<typeof erasureRoutes> = {
  previewDeletion: ({ caller }, context) => previewDeletion(context, caller),

  deleteAccount: ({ caller, query, commit }) =>
    commit(async (tx) => {
      await deleteAccount(tx, caller.userId, query.lostBalanceCents);
      return { ok: true } as const;
    }),
};
