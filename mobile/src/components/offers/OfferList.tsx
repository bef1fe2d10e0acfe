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
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Thumbnail } from '../ui/RemotePhoto';
import { Row } from '../ui/Stack';
import type { EmptyStateProps } from '../ui/States';
import { standingOf } from './situation';

const OfferRow = memo(function OfferRow({ offer }: { offer: OfferSummary }): ReactNode {
  const locale = useLocale();
  const { navigate } = useNavigation();
  const isSender = offer.role === 'sender';
  const about = isSender ? offer.store.name : locale.t(`offers.condition.${offer.condition}`);
  return (
    <ListRow
      leading={<Thumbnail photo={offer.cover} />}
      title={offer.title}
      subtitle={`${about} · ${locale.age(offer.updatedAt)}`}
      onPress={() => navigate('Offer', { id: offer.id })}
    >
      <Row wrap>
        <AppText bold>{locale.euros(standingPriceCents(offer))}</AppText>
        {/* In the inbox the filter says the same, except under Done. */}
        {(isSender || offer.stage === 'done') && <Badge {...standingOf(offer, locale)} />}
      </Row>
    </ListRow>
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
