import { orderFlow } from '@marketplace/contract/orderFlow';
import type { Order } from '@marketplace/contract/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOrder } from '../../api/orders';
import { DealScreen } from '../../components/deals/DealScreen';
import { allowedMoves } from '../../components/deals/MoveButtons';
import { OrderButtons } from '../../components/orders/OrderButtons';
import { OrderDetail } from '../../components/orders/OrderDetail';
import { PayAgain } from '../../components/orders/PayAgain';
import { BoxesSkeleton } from '../../components/ui/Skeleton';
import { useLocale } from '../../lib/i18n';

function footerOf(order: Order): ReactNode {
  if (order.payment) return <PayAgain order={order} payment={order.payment} />;
  const allowed = allowedMoves(orderFlow, order);
  return allowed.length > 0 && <OrderButtons key={order.status} order={order} allowed={allowed} />;
}

export default function OrderScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useLocale();
  return (
    <DealScreen
      query={useOrder(route.params.id)}
      skeleton={<BoxesSkeleton />}
      titleOf={({ number }) => t('orders.numbered', { number })}
      footerOf={footerOf}
    >
      {(order) => <OrderDetail order={order} />}
    </DealScreen>
  );
}
