import type { ownStoreRoutes } from '@marketplace/contract/ownStore';
import type { storeRoutes } from '@marketplace/contract/stores';
import type { Handlers } from '../../core/handlers';
import { listRecentStores, listStores, readVerifiedStore } from './directory';
import { createStore, editStore, readOwnStore } from './ownStore';

export const storeHandlers: Handlers<typeof storeRoutes & typeof ownStoreRoutes> = {
  listStores: ({ caller, query }, context) => listStores(context, query, caller?.userId ?? null),

  listRecentStores: async ({ caller, query }, context) => ({
    items: await listRecentStores(context, query.accepts, caller.userId),
    nextCursor: null,
  }),

  readStore: ({ params }, context) => readVerifiedStore(context, params.id),

  createStore: ({ caller, body, commit }) => commit((tx) => createStore(tx, caller.userId, body)),
  readOwnStore: ({ caller }, context) => readOwnStore(context, caller.userId),
  editStore: ({ caller, body, commit }) => commit((tx) => editStore(tx, caller.userId, body)),
};
