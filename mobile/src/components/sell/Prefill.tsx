import { formatAmount } from '@marketplace/contract/money';
import { canSendAgain } from '@marketplace/contract/offerFlow';
import type { Offer } from '@marketplace/contract/offers';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useOffer } from '../../api/offers';
import type { Draft } from '../../lib/drafts/draft';
import { useLocale } from '../../lib/i18n';
import { showToast } from '../../lib/toasts';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { blankOffer, type OfferValues } from './offerValues';

interface Props {
  offerId: string;
  draft: Draft<OfferValues>;
  /** Called once the draft is filled in, or is to stay as it is. */
  onDone: () => void;
}

/** Fills the draft from a closed offer, all but the store. It asks first if that would lose work. */
export function Prefill({ offerId, draft, onDone }: Props): ReactNode {
  const { t, language } = useLocale();
  const { data, error } = useOffer(offerId);
  const [mustAsk] = useState(draft.hasContent.get);
  const offer = data?.role === 'sender' && canSendAgain(data) ? data : undefined;

  function fill(from: Offer): void {
    const { categoryId, title, condition, description } = from;
    const askingPriceCents = formatAmount(from.askingPriceCents, language);
    const values = { ...blankOffer, categoryId, title, condition, description, askingPriceCents };
    draft.replace(values, from.photos);
    showToast(t('sell.prefilled'), 'info');
  }

  const settle = useEffectEvent(() => {
    if (offer && mustAsk) return;
    if (offer) fill(offer);
    else showToast(error?.message ?? t('sell.cannotResend'), 'failure');
    onDone();
  });
  const isAnswered = Boolean(data ?? error);
  useEffect(() => {
    if (isAnswered) settle();
  }, [isAnswered]);

  if (!offer || !mustAsk) return null;
  return (
    <ConfirmSheet
      worksOffline
      title={t('sell.replaceQuestion')}
      message={t('sell.replaceWarning', { title: offer.title })}
      confirmLabel={t('sell.replace')}
      onConfirm={async () => fill(offer)}
      onClose={onDone}
    />
  );
}
