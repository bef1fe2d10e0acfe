import type { Offer } from '@marketplace/contract/offers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { Button } from '../ui/Button';

/** A payment in person is the store's word alone, so the sender can contest it. */
export function DisputePayment({ offer: { title, store } }: { offer: Offer }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const subject = t('support.disputeSubject', { title, name: store.name });
  return (
    <Button
      kind="outline"
      label={t('support.dispute')}
      onPress={() => navigate('NewTicket', { subject })}
    />
  );
}
