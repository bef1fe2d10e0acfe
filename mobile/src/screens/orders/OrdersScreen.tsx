import type { ReactNode } from 'react';
import { OrderList } from '../../components/orders/OrderList';
import { useBrowseAction } from '../../components/search/useBrowseAction';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../lib/i18n';

export default function OrdersScreen(): ReactNode {
  const { t } = useLocale();
  const browse = useBrowseAction();
  return (
    <Screen scrolls={false}>
      <OrderList
        role="buyer"
        empty={{
          icon: 'cube-outline',
          title: t('orders.empty'),
          action: browse,
        }}
      />
    </Screen>
  );
}
