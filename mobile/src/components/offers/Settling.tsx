import {
  offerFlow,
  settlementMethods,
  standingPriceCents,
  type OfferMove,
} from '@marketplace/contract/offerFlow';
import { offerRoutes, type Offer } from '@marketplace/contract/offers';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { useMove } from '../../api/moves';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { ChatButton } from '../chat/ChatButton';
import { allowedMoves, MoveButtons } from '../deals/MoveButtons';
import { MoveSheet } from '../deals/MoveSheet';
import { StoreLine } from '../deals/StoreLine';
import { AppText, ErrorText } from '../ui/AppText';
import { FactsBox } from '../ui/FactsBox';
import { SwitchRow } from '../ui/SwitchRow';
import { otherPartyOf } from './standing';

function WalletConsent({ offer }: { offer: Offer }): ReactNode {
  const { t } = useLocale();
  const { mutate, isPending, variables, error } = useMove('offer', offerRoutes.allowWallet);
  return (
    <>
      <SwitchRow
        label={t('offers.settling.allowWallet')}
        hint={t('offers.settling.allowWalletHint')}
        value={isPending ? variables.body.allowed : offer.walletAllowed}
        disabled={!useOnline()}
        onChange={(allowed) => isPending || mutate({ params: { id: offer.id }, body: { allowed } })}
      />
      <ErrorText>{error?.message}</ErrorText>
    </>
  );
}

export function SettleButtons({ offer }: { offer: Offer }): ReactNode {
  const { t } = useLocale();
  const settle = useMove('offer', offerRoutes.settleOffer);
  const balance = useAccount().walletBalanceCents;
  const words = { price: standingPriceCents(offer), name: otherPartyOf(offer), balance };
  const likely = offer.walletAllowed ? 'wallet' : 'in_person';
  return (
    <MoveButtons<OfferMove>
      allowed={allowedMoves(offerFlow, offer)}
      choices={settlementMethods.map((method) => ({
        move: `settle_${method}`,
        label: t(`offers.settle.${method}.label`, words),
        kind: method === likely ? 'ink' : 'outline',
        sheet: (onClose) => (
          <MoveSheet
            title={t(`offers.settle.${method}.question`, words)}
            message={t(`offers.settle.${method}.message`, words)}
            confirmLabel={t(`offers.settle.${method}.label`, words)}
            reader={words.name}
            destructive={method === 'called_off'}
            requiredNoteLabel={method === 'called_off' ? t('offers.settling.reason') : undefined}
            onConfirm={({ note }) =>
              settle.mutateAsync({ params: { id: offer.id }, body: { method, note } })
            }
            onClose={onClose}
          />
        ),
      }))}
    />
  );
}

/** Between acceptance and settlement: where to bring the item, and how it is paid for. */
export function Settling({ offer }: { offer: Offer }): ReactNode {
  const { t } = useLocale();
  if (offer.role === 'store') {
    return (
      <FactsBox title={t('offers.settling.whenItArrives')}>
        <SettleButtons offer={offer} />
        {!offer.walletAllowed && (
          <AppText size="small" color="muted">
            {t('offers.walletNotAllowed')}
          </AppText>
        )}
      </FactsBox>
    );
  }
  return (
    <>
      <FactsBox title={t('offers.settling.whereToBring')}>
        <StoreLine store={offer.store} streetAddress={offer.storeStreetAddress} />
        {!offer.storeStreetAddress && (
          <AppText size="small">{t('offers.settling.noAddress')}</AppText>
        )}
        <ChatButton contextType="offer" contextId={offer.id} />
      </FactsBox>
      <FactsBox title={t('offers.settling.payment')}>
        <WalletConsent offer={offer} />
      </FactsBox>
    </>
  );
}
