import {
  standingPriceCents,
  type OfferParty,
  type OfferStage,
} from '@marketplace/contract/offerFlow';
import type { OfferSummary } from '@marketplace/contract/offers';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useOffers } from '../../api/offers';
import { useLocale } from '../../lib/i18n';
import { DealRow } from '../deals/DealRow';
import { PagedList } from '../ui/PagedList';
import type { EmptyStateProps } from '../ui/States';
import { otherPartyOf, standingOf } from './standing';

const OfferRow = memo(function OfferRow({ offer }: { offer: OfferSummary }): ReactNode {
  const locale = useLocale();
  const { navigate } = useNavigation();
  const isInbox = offer.role === 'store';
  // An offer is judged by its condition. Later it is found by the name of whoever walks in.
  const about =
    isInbox && offer.stage === 'needs_reply'
      ? locale.t(`offers.condition.${offer.condition}`)
      : otherPartyOf(offer);
  return (
    <DealRow
      cover={offer.cover}
      title={offer.title}
      facts={[about, locale.age(offer.updatedAt)]}
      priceCents={standingPriceCents(offer)}
      // In the inbox the filter says the same, except under Done.
      standing={isInbox && offer.stage !== 'done' ? undefined : standingOf(offer, locale)}
      onPress={() => navigate('Offer', { id: offer.id })}
    />
  );
});

const renderOffer = ({ item }: { item: OfferSummary }): ReactElement => <OfferRow offer={item} />;

interface Props {
  role: OfferParty;
  stage?: OfferStage;
  empty: EmptyStateProps;
  header?: ReactElement;
}

export function OfferList({ role, stage, ...props }: Props): ReactNode {
  return <PagedList query={useOffers(role, stage)} renderItem={renderOffer} {...props} />;
}
