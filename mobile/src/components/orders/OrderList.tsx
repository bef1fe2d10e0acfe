import type { OrderParty, OrderStatus } from '@marketplace/contract/orderFlow';
import type { OrderSummary } from '@marketplace/contract/orders';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useOrders } from '../../api/orders';
import { useLocale } from '../../lib/i18n';
import { DealRow } from '../deals/DealRow';
import { PagedList } from '../ui/PagedList';
import type { EmptyStateProps } from '../ui/States';
import { otherPartyOf, standingOf } from './standing';

const OrderRow = memo(function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const locale = useLocale();
  const { t, date } = locale;
  const { navigate } = useNavigation();
  const { titleSnapshot: title, cover } = order.firstLine;
  const products = order.lineCount;
  return (
    <DealRow
      isPublic
      cover={cover}
      title={products > 1 ? t('orders.severalProducts', { title, products }) : title}
      facts={[otherPartyOf(order), `#${order.number}`, date(order.createdAt)]}
      priceCents={order.totalCents}
      standing={standingOf(order, locale)}
      onPress={() => navigate('Order', { id: order.id })}
    />
  );
});

const renderOrder = ({ item }: { item: OrderSummary }): ReactElement => <OrderRow order={item} />;

interface Props {
  role: OrderParty;
  status?: OrderStatus;
  empty: EmptyStateProps;
  header?: ReactElement;
}

export function OrderList({ role, status, ...props }: Props): ReactNode {
  return <PagedList query={useOrders(role, status)} renderItem={renderOrder} {...props} />;
}
