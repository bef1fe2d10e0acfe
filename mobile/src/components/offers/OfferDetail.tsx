import type { Offer } from '@marketplace/contract/offers';
import type { ReactNode } from 'react';
import { useCategories } from '../../api/categories';
import { useLocale } from '../../lib/i18n';
import { ChatButton } from '../chat/ChatButton';
import { DealLayout } from '../deals/DealLayout';
import { Gallery } from '../deals/Gallery';
import { StoreNote } from '../deals/Notes';
import { StoreLine } from '../deals/StoreLine';
import { Timeline } from '../deals/Timeline';
import { TurnBanner } from '../deals/TurnBanner';
import { AppText, Heading } from '../ui/AppText';
import { Fact, FactsBox } from '../ui/FactsBox';
import { Stack } from '../ui/Stack';
import { OfferPrices } from './OfferPrices';
import { Settling } from './Settling';
import { sentenceOf, standingOf } from './standing';

function OfferFacts({ offer }: { offer: Offer }): ReactNode {
  const { t, language } = useLocale();
  const category = useCategories('offer').data?.find(({ id }) => id === offer.categoryId);
  return (
    <FactsBox title={t('offers.details')}>
      {offer.role === 'sender' ? (
        <StoreLine store={offer.store} streetAddress={offer.storeStreetAddress} />
      ) : (
        <Fact label={t('offers.seller')} value={offer.senderName} />
      )}
      {category && <Fact label={t('drafts.category')} value={category.names[language]} />}
    </FactsBox>
  );
}

export function OfferDetail({ offer }: { offer: Offer }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { condition, role } = offer;
  const isSettling = offer.stage === 'to_settle';
  // By then both know the item, so what is left to do comes before its photos.
  const lead = (
    <>
      {isSettling && <Settling offer={offer} />}
      <Gallery photos={offer.photos} />
    </>
  );

  return (
    <>
      <TurnBanner standing={standingOf(offer, locale)} sentence={sentenceOf(offer, locale)} />
      <DealLayout picture={lead}>
        <OfferPrices offer={offer} />
        <StoreNote note={offer.storeNote} />
        <Stack gap="sm">
          <Heading size="heading">{offer.title}</Heading>
          <AppText size="small" color="muted">
            {`${t(`offers.condition.${condition}`)} · ${t(`sell.conditionMeans.${condition}`)}`}
          </AppText>
          {offer.description !== '' && <AppText selectable>{offer.description}</AppText>}
        </Stack>
        {!(isSettling && role === 'sender') && (
          <ChatButton contextType="offer" contextId={offer.id} />
        )}
        <Timeline
          entries={offer.timeline}
          describe={(move) => t(`offers.timeline.${move}`)}
          parties={{ sender: offer.senderName, store: offer.store.name }}
        />
        <OfferFacts offer={offer} />
      </DealLayout>
    </>
  );
}
