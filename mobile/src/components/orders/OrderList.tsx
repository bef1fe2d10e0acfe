import type { OrderParty, OrderStatus } from '@marketplace/contract/orderFlow';
import type { OrderSummary } from '@marketplace/contract/orders';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useOrders } from '../../api/orders';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Thumbnail } from '../ui/RemotePhoto';
import { Row } from '../ui/Stack';
import type { EmptyStateProps } from '../ui/States';
import { otherPartyOf, standingOf } from './standing';

const OrderRow = memo(function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const locale = useLocale();
  const { t, euros, date } = locale;
  const { navigate } = useNavigation();
  const { titleSnapshot: title, cover } = order.firstLine;
  const others = order.lineCount - 1;
  return (
    <ListRow
      leading={<Thumbnail isPublic photo={cover} />}
      title={others > 0 ? t('orders.andMore', { title, others }) : title}
      subtitle={`${otherPartyOf(order)} · ${date(order.createdAt)}`}
      onPress={() => navigate('Order', { id: order.id })}
    >
      <Row wrap>
        <AppText bold>{euros(order.totalCents)}</AppText>
        <Badge {...standingOf(order, locale)} />
        <AppText size="small" color="muted">
          #{order.number}
        </AppText>
      </Row>
    </ListRow>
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
