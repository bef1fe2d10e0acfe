import { offerFlow, standingPriceCents, type OfferMove } from '@marketplace/contract/offerFlow';
import { offerRoutes, type Offer } from '@marketplace/contract/offers';
import type { ReactNode } from 'react';
import { useMove } from '../../api/moves';
import { useLocale } from '../../lib/i18n';
import { allowedMoves, MoveButtons, type MoveChoice } from '../deals/MoveButtons';
import { MoveSheet } from '../deals/MoveSheet';
import { CounterSheet } from './CounterSheet';
import { otherPartyOf } from './standing';

/** The moves of an offer that is still open. */
export function AnswerButtons({ offer }: { offer: Offer }): ReactNode {
  const { t } = useLocale();
  const writes = {
    accept: useMove('offer', offerRoutes.acceptOffer),
    decline: useMove('offer', offerRoutes.declineOffer),
    withdraw: useMove('offer', offerRoutes.withdrawOffer),
  };
  const words = { price: standingPriceCents(offer), name: otherPartyOf(offer) };

  function finalMove(move: keyof typeof writes, message: string): MoveChoice<OfferMove> {
    const label = t(`offers.${move}.label`, words);
    return {
      move,
      label,
      kind: move === 'accept' ? 'primary' : 'outline',
      sheet: (onClose) => (
        <MoveSheet
          title={t(`offers.${move}.question`, words)}
          message={message}
          confirmLabel={label}
          reader={words.name}
          destructive={move !== 'accept'}
          onConfirm={(body) => writes[move].mutateAsync({ params: { id: offer.id }, body })}
          onClose={onClose}
        />
      ),
    };
  }

  return (
    <MoveButtons
      allowed={allowedMoves(offerFlow, offer)}
      choices={[
        finalMove('accept', t(`offers.accept.${offer.role}`, words)),
        {
          move: 'counter',
          label: t('offers.counter.label'),
          sheet: (onClose) => <CounterSheet offer={offer} onClose={onClose} />,
        },
        finalMove('decline', t(`offers.decline.${offer.role}`, words)),
        finalMove('withdraw', t('offers.withdraw.message', words)),
      ]}
    />
  );
}
