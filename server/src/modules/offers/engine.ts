import {
  offerFlow,
  offerStage,
  settlementMethods,
  standingPriceCents,
  type OfferFacts,
  type OfferMove,
  type OfferRole,
  type SettlementMethod,
} from '@marketplace/contract/offerFlow';
import { counterProblem } from '@marketplace/contract/offers';
import { text } from '@marketplace/contract/texts';
import { eq, getTableColumns } from 'drizzle-orm';
import { flowEngine, type MadeMove } from '../../core/flowEngine';
import { invalid } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { offers, offerSettlements } from '../../db/schema/offers';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';
import { postToWallets } from '../wallet/ledger';

type OfferRow = typeof offers.$inferSelect & OfferFacts & { ownerId: string };

export interface OfferInput {
  note?: string;
  priceCents?: number;
}
type Made = MadeMove<OfferMove, OfferRole, OfferInput>;

const selectForMove = prepared((db) =>
  db
    .select({
      ...getTableColumns(offers),
      ownerId: stores.ownerId,
      store: { status: stores.status },
      settlement: { method: offerSettlements.method },
    })
    .from(offers)
    .innerJoin(stores, eq(stores.id, offers.storeId))
    .leftJoin(offerSettlements, eq(offerSettlements.offerId, offers.id))
    .where(eq(offers.id, given('id'))),
);

function settlementMethodOf(move: OfferMove): SettlementMethod | undefined {
  return settlementMethods.find((method) => move === `settle_${method}`);
}

function change(offer: OfferRow, { move, role, input }: Made): Partial<OfferRow> | undefined {
  if (move === 'allow_wallet' || move === 'forbid_wallet') {
    const walletAllowed = move === 'allow_wallet';
    return walletAllowed === offer.walletAllowed ? undefined : { walletAllowed };
  }

  const settles = settlementMethodOf(move) !== undefined;
  const changes: Partial<OfferRow> = { stage: offerStage(offer.status, settles) };
  if (role === 'store' && !settles) {
    changes.answeredAt = new Date().toISOString();
    changes.storeNote = input.note || null;
  }
  if (input.priceCents !== undefined) {
    const problem = counterProblem(input.priceCents, offer.askingPriceCents);
    if (problem) throw invalid('priceCents', problem);
    changes.counterPriceCents = input.priceCents;
  }
  return changes;
}

async function settle(
  tx: Transaction,
  offer: OfferRow,
  { move, role, input }: Made,
): Promise<void> {
  const method = settlementMethodOf(move);
  if (!method) return;
  await tx.db
    .insert(offerSettlements)
    .values({ offerId: offer.id, method, by: role, note: input.note || null });
  if (method === 'wallet') {
    const payout = { reason: 'offer_payout', refId: offer.id } as const;
    const price = standingPriceCents(offer);
    await postToWallets(tx, [
      { ...payout, userId: offer.ownerId, amountCents: -price },
      { ...payout, userId: offer.senderId, amountCents: price },
    ]);
  }
}

const movesAboutPrice: OfferMove[] = [
  'submit',
  'counter',
  'accept',
  'settle_wallet',
  'settle_in_person',
];

export const offerEngine = flowEngine<OfferRow, OfferMove, OfferRole, OfferInput>({
  kind: 'offer',
  flow: offerFlow,
  table: offers,
  changing: ['stage', 'counterPriceCents', 'storeNote', 'answeredAt', 'walletAllowed'],
  load: async ({ db }, id) => (await selectForMove(db).execute({ id }))[0],
  parties: (offer) => ({ sender: offer.senderId, store: offer.ownerId }),
  change,
  effects: settle,
  describe(offer, { move }) {
    const price = standingPriceCents(offer);
    return {
      priceCents: movesAboutPrice.includes(move) ? price : null,
      notice: text(`offers.notice.${move}`, { title: offer.title, price }),
    };
  },
});
