import { offerStages, type OfferStage } from '@marketplace/contract/offerFlow';
import { useState, type ReactNode } from 'react';
import { useOfferCounts } from '../../api/offers';
import { useLocale } from '../../lib/i18n';
import { ChipGroup } from '../ui/Chips';
import { OfferList } from './OfferList';

export function OfferInbox(): ReactNode {
  const { t } = useLocale();
  const [stage, setStage] = useState<OfferStage>('needs_reply');
  const counts = useOfferCounts('store');
  const options = offerStages.map((value) => ({
    value,
    label: t(`offers.stage.${value}`),
    count: counts?.[value],
  }));
  return (
    <OfferList
      role="store"
      stage={stage}
      header={
        <ChipGroup label={t('offers.show')} options={options} value={stage} onChange={setStage} />
      }
      empty={{
        icon: 'file-tray-outline',
        title: t('offers.inboxEmpty'),
        hint: t(`offers.stageHint.${stage}`),
      }}
    />
  );
}
