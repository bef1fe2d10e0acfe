import type { RepairParty } from '@marketplace/contract/repairFlow';
import { deviceName, type RepairSummary } from '@marketplace/contract/repairs';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useRepairs } from '../../api/repairs';
import { useLocale } from '../../lib/i18n';
import { DealRow } from '../deals/DealRow';
import { PagedList } from '../ui/PagedList';
import { otherPartyOf, standingOf } from './standing';

const RepairRow = memo(function RepairRow({ repair }: { repair: RepairSummary }): ReactNode {
  const locale = useLocale();
  const { navigate } = useNavigation();
  return (
    <DealRow
      cover={repair.cover}
      title={deviceName(repair)}
      facts={[otherPartyOf(repair), locale.age(repair.updatedAt)]}
      priceCents={repair.quoteCents}
      standing={standingOf(repair, locale)}
      onPress={() => navigate('Repair', { id: repair.id })}
    />
  );
});

const renderRepair = ({ item }: { item: RepairSummary }): ReactElement => (
  <RepairRow repair={item} />
);

export function RepairList({ role }: { role: RepairParty }): ReactNode {
  const { t } = useLocale();
  const empty = { title: t('repairs.empty'), hint: t(`repairs.emptyHint.${role}`) };
  return (
    <PagedList
      query={useRepairs(role)}
      renderItem={renderRepair}
      empty={{ icon: 'construct-outline', ...empty }}
    />
  );
}

export function StoreRepairs(): ReactNode {
  return <RepairList role="store" />;
}
