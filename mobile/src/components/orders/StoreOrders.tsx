import { useState, type ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { ChipGroup } from '../ui/Chips';
import { OrderList } from './OrderList';

const filters = ['paid', 'shipped', 'all'] as const;

export function StoreOrders(): ReactNode {
  const { t } = useLocale();
  const [filter, setFilter] = useState<(typeof filters)[number]>('paid');
  const options = filters.map((value) => ({ value, label: t(`orders.filter.${value}`) }));
  return (
    <OrderList
      role="store"
      status={filter === 'all' ? undefined : filter}
      header={
        <ChipGroup
          label={t('orders.title')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={{ icon: 'cube-outline', title: t('orders.noneHere'), hint: t('orders.noneHereHint') }}
    />
  );
}
