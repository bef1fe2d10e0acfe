import type { storeRoutes } from '@marketplace/contract/stores';
import type { Handlers } from '../../core/handlers';
import { listRecentStores, listStores, readVerifiedStore } from './directory';

export const storeHandlers: Handlers<typeof storeRoutes> = {
  listStores: ({ caller, query }, context) => listStores(context, query, caller?.userId),

  listRecentStores: async ({ caller, query }, context) => ({
    items: await listRecentStores(context, query.accepts, caller.userId),
    nextCursor: null,
  }),

  readStore: ({ params }, context) => readVerifiedStore(context, params.id),
};
