import type { WalletTransaction } from '@marketplace/contract/wallet';
import type { ReactElement, ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { useWalletTransactions } from '../../api/wallet';
import { Heading } from '../../components/ui/AppText';
import { Figure } from '../../components/ui/Figures';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Stack } from '../../components/ui/Stack';
import { TransactionRow } from '../../components/wallet/TransactionRow';
import { useLocale } from '../../lib/i18n';

const renderTransaction = ({ item }: { item: WalletTransaction }): ReactElement => (
  <TransactionRow transaction={item} />
);

export default function WalletScreen(): ReactNode {
  const { t, euros } = useLocale();
  const { walletBalanceCents } = useAccount();
  return (
    <Screen scrolls={false}>
      <PagedList
        query={useWalletTransactions()}
        renderItem={renderTransaction}
        skeleton={<RowsSkeleton leading={0} />}
        empty={{ icon: 'wallet-outline', title: t('wallet.empty'), hint: t('wallet.emptyHint') }}
        header={
          <Stack gap="xl">
            <Figure
              label={t('profile.balance')}
              value={euros(walletBalanceCents)}
              remark={t('wallet.purpose')}
            />
            <Heading>{t('wallet.history')}</Heading>
          </Stack>
        }
      />
    </Screen>
  );
}
