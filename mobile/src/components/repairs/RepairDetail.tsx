import { deviceName, type Repair } from '@marketplace/contract/repairs';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { ChatButton } from '../chat/ChatButton';
import { AddressText } from '../deals/AddressText';
import { DealLayout } from '../deals/DealLayout';
import { Gallery } from '../deals/Gallery';
import { StoreNote } from '../deals/Notes';
import { StoreLine } from '../deals/StoreLine';
import { Timeline } from '../deals/Timeline';
import { TurnBanner } from '../deals/TurnBanner';
import { AppText, Heading } from '../ui/AppText';
import { Fact, FactsBox } from '../ui/FactsBox';
import { Figure, Figures } from '../ui/Figures';
import { Stack } from '../ui/Stack';
import { sentenceOf, standingOf } from './standing';

function Handover({ repair }: { repair: Repair }): ReactNode {
  const { t, date } = useLocale();
  const { pickupAddress: address, preferredDate } = repair;
  return (
    <FactsBox title={t(`repairs.service.${repair.serviceType}`)}>
      {repair.role === 'requester' ? (
        <StoreLine store={repair.store} streetAddress={repair.storeStreetAddress} />
      ) : (
        <Fact label={t('repairs.customer')} value={repair.requesterName} />
      )}
      {preferredDate && <Fact label={t('repairs.preferredDate')} value={date(preferredDate)} />}
      {address && (
        <Stack gap="xs">
          <AppText color="muted">{t('repairs.pickupAddress')}</AppText>
          <AddressText address={address} />
        </Stack>
      )}
    </FactsBox>
  );
}

export function RepairDetail({ repair }: { repair: Repair }): ReactNode {
  const locale = useLocale();
  const { t, euros } = locale;
  const { quoteCents, quoteEtaDays } = repair;

  return (
    <>
      <TurnBanner standing={standingOf(repair, locale)} sentence={sentenceOf(repair, locale)} />
      <DealLayout picture={<Gallery photos={repair.photos} />}>
        {quoteCents !== null && quoteEtaDays !== null && (
          <Figures>
            <Figure label={t('repairs.quote.price')} value={euros(quoteCents)} />
            <Figure
              label={t('repairs.quote.takes')}
              value={t('repairs.days', { count: quoteEtaDays })}
            />
          </Figures>
        )}
        <StoreNote note={repair.storeNote} />
        <Stack gap="sm">
          <Heading size="heading">{deviceName(repair)}</Heading>
          <AppText selectable>{repair.issue}</AppText>
        </Stack>
        <Handover repair={repair} />
        <ChatButton contextType="repair" contextId={repair.id} />
        <Timeline
          entries={repair.timeline}
          describe={(move) => t(`repairs.timeline.${move}`)}
          parties={{ requester: repair.requesterName, store: repair.store.name }}
        />
      </DealLayout>
    </>
  );
}
