import { addressLines } from '@marketplace/contract/addresses';
import { deviceName, type Repair } from '@marketplace/contract/repairs';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { ChatButton } from '../chat/ChatButton';
import { DealLayout } from '../deals/DealLayout';
import { Gallery } from '../deals/Gallery';
import { StoreLine } from '../deals/StoreLine';
import { Timeline } from '../deals/Timeline';
import { TurnBanner } from '../deals/TurnBanner';
import { AppText, Heading } from '../ui/AppText';
import { Fact, FactsBox } from '../ui/FactsBox';
import { Figure, Figures } from '../ui/Figures';
import { Stack } from '../ui/Stack';
import { otherPartyOf, standingOf } from './standing';

function Handover({ repair }: { repair: Repair }): ReactNode {
  const { t, date } = useLocale();
  const { pickupAddress: address, preferredDate } = repair;
  return (
    <FactsBox title={t(`repairs.service.${repair.serviceType}`)}>
      {preferredDate && <Fact label={t('repairs.preferredDate')} value={date(preferredDate)} />}
      {address && (
        <AppText selectable>
          {addressLines(address, t(`countries.${address.country}`)).join('\n')}
        </AppText>
      )}
      {repair.role === 'requester' ? (
        <StoreLine store={repair.store} streetAddress={repair.storeStreetAddress} />
      ) : (
        <Fact label={t('repairs.customer')} value={repair.requesterName} />
      )}
    </FactsBox>
  );
}

export function RepairDetail({ repair }: { repair: Repair }): ReactNode {
  const locale = useLocale();
  const { t, euros } = locale;
  const { quoteCents, quoteEtaDays, role, status, storeNote } = repair;
  const platform = t('app.name');
  const names = {
    requester: repair.requesterName,
    store: repair.store.name,
    system: platform,
    admin: platform,
  };
  const words = { name: otherPartyOf(repair), price: quoteCents ?? 0 };
  const isClosed = status === 'declined' || status === 'cancelled' || status === 'completed';
  const sentence = t(
    isClosed ? `repairs.closed.${status}` : `repairs.turn.${role}.${status}`,
    words,
  );

  return (
    <>
      <TurnBanner standing={standingOf(repair, locale)} sentence={sentence} />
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
        <Stack gap="sm">
          <Heading size="heading">{deviceName(repair)}</Heading>
          <AppText selectable>{repair.issue}</AppText>
        </Stack>
        {storeNote && (
          <FactsBox title={t('offers.storeNote')}>
            <AppText selectable>{storeNote}</AppText>
          </FactsBox>
        )}
        <Handover repair={repair} />
        <ChatButton contextType="repair" contextId={repair.id} />
        <Timeline
          entries={repair.timeline}
          describe={({ move, by }) => t(`repairs.timeline.${move}`, { name: names[by] })}
        />
      </DealLayout>
    </>
  );
}
