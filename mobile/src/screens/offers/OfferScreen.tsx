import { canSendAgain } from '@marketplace/contract/offerFlow';
import type { Offer } from '@marketplace/contract/offers';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOffer } from '../../api/offers';
import { DealSkeleton } from '../../components/deals/DealLayout';
import { DealScreen } from '../../components/deals/DealScreen';
import { AnswerButtons } from '../../components/offers/AnswerButtons';
import { NextOffer } from '../../components/offers/NextOffer';
import { OfferDetail } from '../../components/offers/OfferDetail';
import { SettleButtons } from '../../components/offers/Settling';
import { DisputePayment } from '../../components/support/DisputePayment';
import { Button } from '../../components/ui/Button';
import { useLocale } from '../../lib/i18n';

function SendAgain({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Button
      label={t('offers.sendAgain')}
      onPress={() => navigate('Tabs', { screen: 'Sell', params: { from: id } }, { pop: true })}
    />
  );
}

function footerOf(offer: Offer): ReactNode {
  const { id, role, stage } = offer;
  if (stage === 'needs_reply' || (stage === 'waiting' && role === 'sender')) {
    return <AnswerButtons key={stage} offer={offer} />;
  }
  if (role === 'store') return <NextOffer afterId={id} />;
  if (stage === 'to_settle') return <SettleButtons offer={offer} />;
  if (offer.settlement?.method === 'in_person') return <DisputePayment offer={offer} />;
  return canSendAgain(offer) && <SendAgain id={id} />;
}

export default function OfferScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <DealScreen
      query={useOffer(route.params.id)}
      skeleton={<DealSkeleton />}
      titleOf={({ title }) => title}
      footerOf={footerOf}
    >
      {(offer) => <OfferDetail offer={offer} />}
    </DealScreen>
  );
}
