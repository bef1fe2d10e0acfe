import {
  standingPriceCents,
  type OfferParty,
  type OfferStatus,
  type SettlementMethod,
} from '@marketplace/contract/offerFlow';
import type { OfferSummary } from '@marketplace/contract/offers';
import type { Locale } from '../../lib/i18n';
import type { Standing } from '../deals/TurnBanner';
import type { Tone } from '../ui/Badge';

type Situation = OfferStatus | SettlementMethod;

/** The status, or the settlement once there is one. */
function situationOf({ status, settlement }: OfferSummary): Situation {
  return settlement?.method ?? status;
}

const whoseTurn: Partial<Record<Situation, OfferParty>> = {
  submitted: 'store',
  countered: 'sender',
};

const tones: Record<Situation, Tone> = {
  submitted: 'neutral',
  countered: 'neutral',
  accepted: 'success',
  wallet: 'success',
  in_person: 'success',
  declined: 'muted',
  withdrawn: 'muted',
  called_off: 'muted',
};

export function standingOf(offer: OfferSummary, { t }: Locale): Standing {
  const situation = situationOf(offer);
  const isNew = situation === 'submitted' && offer.role === 'store';
  return {
    label: t(isNew ? 'deals.received' : `offers.situation.${situation}`),
    tone: whoseTurn[situation] === offer.role ? 'attention' : tones[situation],
  };
}

export function otherPartyOf(offer: OfferSummary): string {
  return offer.role === 'sender' ? offer.store.name : offer.senderName;
}

/** Whose turn it is, and what happens next. */
export function sentenceOf(offer: OfferSummary, { t }: Locale): string {
  const situation = situationOf(offer);
  const isHeldUp = situation in whoseTurn && offer.store.status !== 'verified';
  return t(`offers.turn.${offer.role}.${isHeldUp ? 'suspended' : situation}`, {
    name: otherPartyOf(offer),
    price: standingPriceCents(offer),
  });
}
