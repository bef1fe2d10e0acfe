import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOffer, useOfferCounts, useOffers } from '../../api/offers';
import { useLocale } from '../../lib/i18n';
import { countLabel } from '../ui/Badge';
import { Button } from '../ui/Button';

function OpenNext({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const { dispatch } = useNavigation();
  const waiting = useOfferCounts('store')?.needs_reply;
  // Read ahead, so that it opens at once.
  useOffer(id);
  return (
    <Button
      label={waiting ? t('offers.nextOf', { waiting: countLabel(waiting) }) : t('offers.next')}
      onPress={() => dispatch(CommonActions.setParams({ id }))}
    />
  );
}

/** Opens the oldest unanswered offer in this one's place, so that Back still leads to the inbox. */
export function NextOffer({ afterId }: { afterId: string }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const next = useOffers('store', 'needs_reply').data?.find(({ id }) => id !== afterId);
  if (next) return <OpenNext id={next.id} />;
  return (
    <Button
      kind="outline"
      label={t('offers.toInbox')}
      onPress={() => navigate('MyStore', { tab: 'offers' }, { pop: true })}
    />
  );
}
