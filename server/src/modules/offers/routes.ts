import type { offerRoutes } from '@marketplace/contract/offers';
import { countAttempt, type Allowance } from '../../core/attempts';
import type { Handlers } from '../../core/handlers';
import { partyMoves } from '../../core/partyMoves';
import { offerEngine } from './engine';
import { countOffers, listOffers, readOffer } from './queries';
import { sendOffer } from './send';

const offersPerSender: Allowance = { name: 'offer', max: 500, perMinutes: 60 };
// The only move that can be repeated, and each time it notifies the store.
const consentChangesPerOffer: Allowance = { name: 'wallet-consent', max: 20, perMinutes: 24 * 60 };

const making = partyMoves(offerEngine.move, readOffer);

export const offerHandlers: Handlers<typeof offerRoutes> = {
  sendOffer: ({ caller: { userId }, body, commit }) =>
    commit(async (tx) => {
      await countAttempt(tx, offersPerSender, userId);
      return readOffer(tx, await sendOffer(tx, userId, body), userId);
    }),

  listOffers: ({ caller, query }, context) => listOffers(context, caller, query),
  countOffers: ({ caller, query }, context) => countOffers(context, caller, query.role),
  readOffer: ({ caller, params }, context) => readOffer(context, params.id, caller.userId),

  acceptOffer: making('accept'),
  declineOffer: making('decline'),
  counterOffer: making('counter'),
  withdrawOffer: making('withdraw'),
  settleOffer: (request) => making(`settle_${request.body.method}`)(request),

  async allowWallet(request, context) {
    const { caller, params, body } = request;
    await countAttempt(context, consentChangesPerOffer, `${caller.userId} ${params.id}`);
    return making(body.allowed ? 'allow_wallet' : 'forbid_wallet')({ ...request, body: {} });
  },
};
