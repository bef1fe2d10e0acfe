import type { OfferMove } from '@marketplace/contract/offerFlow';
import type { Offer, offerRoutes } from '@marketplace/contract/offers';
import { countAttempt, type Allowance } from '../../core/attempts';
import type { ApiRequest, Handlers } from '../../core/handlers';
import { offerEngine, type OfferInput } from './engine';
import { countOffers, listOffers, readOffer } from './queries';
import { sendOffer } from './send';

const offersPerSender: Allowance = { name: 'offer', max: 500, perMinutes: 60 };
// The only move that can be repeated, and each time it notifies the store.
const consentChangesPerOffer: Allowance = { name: 'wallet-consent', max: 20, perMinutes: 24 * 60 };

type MoveRequest = Omit<ApiRequest<typeof offerRoutes.acceptOffer>, 'body'>;

function makeMove(request: MoveRequest, move: OfferMove, input: OfferInput): Promise<Offer> {
  const { caller, params, commit } = request;
  return commit(async (tx) => {
    await offerEngine.move(tx, params.id, move, { userId: caller.userId }, input);
    return readOffer(tx, params.id, caller.userId);
  });
}

export const offerHandlers: Handlers<typeof offerRoutes> = {
  sendOffer: ({ caller: { userId }, body, commit }) =>
    commit(async (tx) => {
      await countAttempt(tx, offersPerSender, userId);
      return readOffer(tx, await sendOffer(tx, userId, body), userId);
    }),

  listOffers: ({ caller, query }, context) => listOffers(context, caller, query),
  countOffers: ({ caller, query }, context) => countOffers(context, caller, query.role),
  readOffer: ({ caller, params }, context) => readOffer(context, params.id, caller.userId),

  acceptOffer: (request) => makeMove(request, 'accept', request.body),
  declineOffer: (request) => makeMove(request, 'decline', request.body),
  counterOffer: (request) => makeMove(request, 'counter', request.body),
  withdrawOffer: (request) => makeMove(request, 'withdraw', request.body),
  settleOffer: (request) => makeMove(request, `settle_${request.body.method}`, request.body),

  async allowWallet(request, context) {
    const { caller, params, body } = request;
    await countAttempt(context, consentChangesPerOffer, `${caller.userId} ${params.id}`);
    return makeMove(request, body.allowed ? 'allow_wallet' : 'forbid_wallet', {});
  },
};
