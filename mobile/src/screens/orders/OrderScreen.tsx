import type { Order } from '@marketplace/contract/orders';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useOrder } from '../../api/orders';
import { useMarkSeen } from '../../components/notifications/useMarkSeen';
import { hasButtons, OrderButtons } from '../../components/orders/OrderButtons';
import { OrderDetail } from '../../components/orders/OrderDetail';
import { PayAgain } from '../../components/orders/PayAgain';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Awaiting } from '../../components/ui/States';
import { useLocale } from '../../lib/i18n';

function footerOf(order: Order): ReactNode {
  if (order.payment) return <PayAgain order={order} payment={order.payment} />;
  return hasButtons(order) && <OrderButtons key={order.status} order={order} />;
}

export default function OrderScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useOrder(route.params.id);
  useMarkSeen(query.data?.id);
  const order = query.data;

  const headerTitle = order && t('orders.numbered', { number: order.number });
  useEffect(() => navigation.setOptions({ headerTitle }), [navigation, headerTitle]);

  return (
    <Screen key={route.params.id} width="grid" footer={order && footerOf(order)}>
      {order ? (
        <OrderDetail order={order} />
      ) : (
        <Awaiting query={query} skeleton={<RowsSkeleton />} />
      )}
    </Screen>
  );
}
