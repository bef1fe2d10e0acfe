import type { TicketSummary } from '@marketplace/contract/support';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTickets } from '../../api/support';
import { TicketRow } from '../../components/support/TicketRow';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { useLocale } from '../../lib/i18n';

const renderTicket = ({ item }: { item: TicketSummary }): ReactElement => (
  <TicketRow ticket={item} />
);

export default function SupportScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Screen
      scrolls={false}
      footer={<Button label={t('support.write')} onPress={() => navigate('NewTicket')} />}
    >
      <PagedList
        query={useTickets()}
        renderItem={renderTicket}
        skeleton={<RowsSkeleton leading={0} />}
        empty={{
          icon: 'help-buoy-outline',
          title: t('support.empty'),
          hint: t('support.emptyHint'),
        }}
      />
    </Screen>
  );
}
