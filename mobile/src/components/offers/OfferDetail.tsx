import { standingPriceCents } from '@marketplace/contract/offerFlow';
import type { Offer } from '@marketplace/contract/offers';
import type { ReactNode } from 'react';
import { useCategories } from '../../api/categories';
import { useLocale } from '../../lib/i18n';
import { ChatButton } from '../chat/ChatButton';
import { DealLayout } from '../deals/DealLayout';
import { Gallery } from '../deals/Gallery';
import { StoreLine } from '../deals/StoreLine';
import { Timeline } from '../deals/Timeline';
import { TurnBanner } from '../deals/TurnBanner';
import { AppText, Heading } from '../ui/AppText';
import { Fact, FactsBox } from '../ui/FactsBox';
import { Stack } from '../ui/Stack';
import { OfferPrices } from './OfferPrices';
import { Settling } from './Settling';
import { otherPartyOf, situationOf, standingOf } from './situation';

function OfferFacts({ offer }: { offer: Offer }): ReactNode {
  const { t, language } = useLocale();
  const category = useCategories('offer').data?.find(({ id }) => id === offer.categoryId);
  return (
    <FactsBox title={t('offers.details')}>
      {offer.role === 'store' && <Fact label={t('offers.seller')} value={offer.senderName} />}
      {category && <Fact label={t('offers.category')} value={category.names[language]} />}
      {offer.role === 'sender' && offer.stage !== 'to_settle' && (
        <StoreLine store={offer.store} streetAddress={offer.storeStreetAddress} />
      )}
    </FactsBox>
  );
}

export function OfferDetail({ offer }: { offer: Offer }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const names = { sender: offer.senderName, store: offer.store.name, system: t('app.name') };
  const sentence = t(`offers.turn.${offer.role}.${situationOf(offer)}`, {
    name: otherPartyOf(offer),
    price: standingPriceCents(offer),
  });

  return (
    <>
      <TurnBanner standing={standingOf(offer, locale)} sentence={sentence} />
      {/* By now both know the item, so what is left to do comes before its photos. */}
      {offer.stage === 'to_settle' && <Settling offer={offer} />}
      <DealLayout picture={<Gallery photos={offer.photos} />}>
        <OfferPrices offer={offer} />
        <Stack gap="sm">
          <Heading size="heading">{offer.title}</Heading>
          <AppText color="muted">{t(`offers.condition.${offer.condition}`)}</AppText>
          {offer.description !== '' && <AppText selectable>{offer.description}</AppText>}
        </Stack>
        {offer.storeNote && (
          <FactsBox title={t('offers.storeNote')}>
            <AppText selectable>{offer.storeNote}</AppText>
          </FactsBox>
        )}
        <ChatButton contextType="offer" contextId={offer.id} />
        <Timeline
          entries={offer.timeline}
          describe={({ move, by }) => t(`offers.timeline.${move}`, { name: names[by] })}
        />
        <OfferFacts offer={offer} />
      </DealLayout>
    </>
  );
}
