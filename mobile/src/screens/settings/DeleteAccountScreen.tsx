import { erasureAfterDays } from '@marketplace/contract/erasure';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { deleteAccount, useDeletionOutlook } from '../../api/settings';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { FactsBox } from '../../components/ui/FactsBox';
import { Screen } from '../../components/ui/Screen';
import { BoxesSkeleton } from '../../components/ui/Skeleton';
import { Awaiting, OfflineReason } from '../../components/ui/States';
import { currentLocale, useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { showToast } from '../../lib/toasts';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useLocale();
  const { id, storeId } = useAccount();
  const isOnline = useOnline();
  const outlook = useDeletionOutlook();
  const [isAsking, setAsking] = useState(false);

  if (!outlook.data) {
    return (
      <Screen>
        <Awaiting query={outlook} skeleton={<BoxesSkeleton />} />
      </Screen>
    );
  }

  const { blockers, lostBalanceCents, closesDeals } = outlook.data;
  const loss = lostBalanceCents > 0 && t('erasure.losesBalance', { amount: lostBalanceCents });

  async function confirm(): Promise<void> {
    await deleteAccount(id, lostBalanceCents);
    showToast(currentLocale().t('erasure.done'));
  }

  return (
    <Screen>
      {blockers.length > 0 && (
        <FactsBox title={t('erasure.notYet')}>
          {blockers.map((blocker) => (
            <AppText key={blocker} color="danger">
              {t(`erasure.blockedBy.${blocker}`)}
            </AppText>
          ))}
          <AppText color="muted">{t('erasure.askSupport')}</AppText>
        </FactsBox>
      )}
      <FactsBox title={t('erasure.whatHappens')}>
        {loss && <AppText bold>{`${loss} ${t('erasure.keepBalance')}`}</AppText>}
        <AppText>{t('erasure.signsOut')}</AppText>
        {closesDeals && <AppText>{t('erasure.closesDeals')}</AppText>}
        {storeId && <AppText>{t('erasure.hidesStore')}</AppText>}
        <AppText>{t('erasure.erases', { days: erasureAfterDays })}</AppText>
      </FactsBox>
      <Button
        kind="danger"
        label={t('erasure.title')}
        disabled={!isOnline || blockers.length > 0}
        onPress={() => setAsking(true)}
      />
      <OfflineReason />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={t('erasure.question')}
          message={[loss, t('erasure.forGood')].filter(Boolean).join(' ')}
          confirmLabel={t('erasure.confirm')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
