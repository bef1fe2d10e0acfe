import type { repairRoutes } from '@marketplace/contract/repairs';
import { countAttempt, type Allowance } from '../../core/attempts';
import type { Handlers } from '../../core/handlers';
import { partyMoves } from '../../core/partyMoves';
import { repairEngine } from './engine';
import { listRepairs, readRepair } from './queries';
import { requestRepair } from './request';

const repairsPerRequester: Allowance = { name: 'repair', max: 500, perMinutes: 60 };

const making = partyMoves(repairEngine.move, readRepair);

export const repairHandlers: Handlers<typeof repairRoutes> = {
  requestRepair: ({ caller: { userId }, body, commit }) =>
    commit(async (tx) => {
      await countAttempt(tx, repairsPerRequester, userId);
      return readRepair(tx, await requestRepair(tx, userId, body), userId);
    }),

  listRepairs: ({ caller, query }, context) => listRepairs(context, caller, query),
  readRepair: ({ caller, params }, context) => readRepair(context, params.id, caller.userId),

  quoteRepair: making('quote'),
  acceptRepair: making('accept'),
  declineRepair: making('decline'),
  cancelRepair: making('cancel'),
  startRepair: making('start'),
  readyRepair: making('ready'),
  completeRepair: making('complete'),
};
