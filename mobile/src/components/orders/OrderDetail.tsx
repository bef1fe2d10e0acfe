import type { Order, SiblingOrder } from '@marketplace/contract/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSaveReceipt } from '../../api/orders';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { Totals } from '../cart/Totals';
import { ChatButton } from '../chat/ChatButton';
import { AddressText } from '../deals/AddressText';
import { DealLayout } from '../deals/DealLayout';
import { StoreLine } from '../deals/StoreLine';
import { Timeline } from '../deals/Timeline';
import { TurnBanner } from '../deals/TurnBanner';
import { AppText, ErrorText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Fact, FactsBox } from '../ui/FactsBox';
import { ListRow } from '../ui/ListRow';
import { Stack } from '../ui/Stack';
import { PricedLine } from './PricedLine';
import { sentenceOf, standingOf } from './standing';

function ReceiptButton({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const save = useSaveReceipt();
  return (
    <>
      <Button
        kind="outline"
        icon="download-outline"
        label={t('orders.receipt.download')}
        busy={save.isPending}
        disabled={!useOnline()}
        onPress={() => save.mutate(order)}
      />
      <ErrorText centered>{save.error?.message}</ErrorText>
    </>
  );
}

function Siblings({ orders }: { orders: SiblingOrder[] }): ReactNode {
  const { t, euros } = useLocale();
  const { navigate } = useNavigation();
  return (
    <FactsBox title={t('orders.siblings')}>
      {orders.map(({ id, number, storeName, status, totalCents }) => (
        <ListRow
          key={id}
          title={storeName}
          subtitle={`${t('orders.numbered', { number })} · ${t(`orders.status.${status}`)}`}
          trailing={<AppText bold>{euros(totalCents)}</AppText>}
          onPress={() => navigate('Order', { id })}
        />
      ))}
    </FactsBox>
  );
}

function Goods({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const isBuyer = order.role === 'buyer';
  return (
    <>
      <FactsBox>
        {isBuyer && <StoreLine store={order.store} />}
        {order.lines.map((line) => (
          <PricedLine key={line.productId} title={line.titleSnapshot} line={line} />
        ))}
        <Totals totals={order} />
        <Fact label={t('checkout.method')} value={t(`orders.method.${order.paymentMethod}`)} />
        {isBuyer && order.pointsEarned > 0 && (
          <Fact label={t('orders.pointsEarned')} value={`+${order.pointsEarned}`} />
        )}
      </FactsBox>
      {order.siblings.length > 0 && <Siblings orders={order.siblings} />}
    </>
  );
}

export function OrderDetail({ order }: { order: Order }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { addressSnapshot: address, trackingNumber } = order;
  return (
    <>
      <TurnBanner standing={standingOf(order, locale)} sentence={sentenceOf(order, locale)} />
      <DealLayout picture={<Goods order={order} />}>
        <FactsBox title={t('orders.shipTo')}>
          <AddressText address={address} />
          {trackingNumber && <Fact label={t('orders.trackingNumber')} value={trackingNumber} />}
        </FactsBox>
        <Stack gap="sm">
          {order.paidAt && <ReceiptButton order={order} />}
          <ChatButton contextType="order" contextId={order.id} />
        </Stack>
        <Timeline
          entries={order.timeline}
          describe={(move) => t(`orders.timeline.${move}`)}
          parties={{ buyer: order.buyerName, store: order.store.name }}
        />
      </DealLayout>
    </>
  );
}
