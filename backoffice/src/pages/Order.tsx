import { adminDealRoutes } from '@marketplace/contract/adminDeals';
import { judgeMove } from '@marketplace/contract/flow';
import { orderFlow, type OrderMove } from '@marketplace/contract/orderFlow';
import type { Order as OrderRecord } from '@marketplace/contract/orders';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { call } from '../api/client';
import { useRecord } from '../api/queries';
import { ActionDialog, reasonForBothParties } from '../ui/ActionDialog';
import { asLabel, euros } from '../ui/format';
import { Page, RecordPage } from '../ui/Page';
import { Facts, Moment } from '../ui/Values';
import { orderState } from './Orders';

const happenings: Record<OrderMove, string> = {
  place: 'Placed',
  pay: 'Paid',
  expire: 'Not paid in time',
  ship: 'Shipped',
  deliver: 'Delivered',
  cancel: 'Cancelled',
  refund: 'Refund ordered',
  return_money: 'Money returned',
};

function Remedies({ order }: { order: OrderRecord }): ReactNode {
  const { id, number, status, totalCents } = order;
  const params = { id };
  const may = (move: OrderMove): boolean =>
    judgeMove(orderFlow, order, move, 'admin').outcome === 'allowed';
  const closing = may('deliver') ? 'Mark delivered' : may('cancel') && 'Cancel order';
  return (
    <div className="row">
      {may('refund') && (
        <ActionDialog
          opener="Refund"
          main
          title={`Refund order ${number}?`}
          fields={reasonForBothParties}
          submit={`Refund ${euros(totalCents)}`}
          send={(body, sending) => call(adminDealRoutes.refundOrder, { params, body }, sending)}
          done="The refund is ordered."
        >
          The total goes back the way it was paid, and the buyer loses the order’s loyalty points.
        </ActionDialog>
      )}
      {closing && (
        <ActionDialog
          // A dialog that is open when the status changes would promise the wrong thing.
          key={status}
          opener={closing}
          title={`Close order ${number}?`}
          fields={reasonForBothParties}
          submit={closing}
          send={({ note }, sending) =>
            call(adminDealRoutes.closeOrder, { params, body: { note, status } }, sending)
          }
          done="The order is closed."
        >
          {may('deliver')
            ? 'For a parcel that has arrived. The buyer gets the loyalty points.'
            : 'The stock returns, and whatever was paid is refunded.'}
        </ActionDialog>
      )}
    </div>
  );
}

export function Order({ id }: { id: string }): ReactNode {
  const record = useRecord(adminDealRoutes.readAnyOrder, { params: { id } });
  return (
    <RecordPage kind="Order" query={record}>
      {(order) => (
        <Page title={`Order ${order.number}`} action={<Remedies order={order} />}>
          <Facts
            facts={{
              Status: orderState(order),
              Buyer: <Link href={`/people/${order.buyerId}`}>{order.buyerName}</Link>,
              Store: order.store.name,
              Total: euros(order.totalCents),
              Shipping: euros(order.shippingCents),
              Payment: (
                <>
                  {asLabel(order.paymentMethod)}
                  <small>{order.paymentRef}</small>
                </>
              ),
              Tracking: order.trackingNumber || 'None',
            }}
          />
          <h2>Items</h2>
          <ol className="thread">
            {order.lines.map(({ productId, titleSnapshot, quantity, unitPriceCents }) => (
              <li key={productId}>
                {titleSnapshot}
                <small>{`${quantity} × ${euros(unitPriceCents)}`}</small>
              </li>
            ))}
          </ol>
          <h2>Timeline</h2>
          <ol className="thread">
            {order.timeline.map(({ move, by, note, createdAt }) => (
              <li key={move}>
                <small>
                  {asLabel(by)} · <Moment at={createdAt} />
                </small>
                <p className="typed">{note ? `${happenings[move]}: ${note}` : happenings[move]}</p>
              </li>
            ))}
          </ol>
        </Page>
      )}
    </RecordPage>
  );
}
