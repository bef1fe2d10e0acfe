import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OrderList } from '../../components/orders/OrderList';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../lib/i18n';

export default function OrdersScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Screen scrolls={false}>
      <OrderList
        role="buyer"
        empty={{
          icon: 'cube-outline',
          title: t('orders.empty'),
          action: { label: t('search.browse'), onPress: () => navigate('Search', {}) },
        }}
      />
    </Screen>
  );
}
