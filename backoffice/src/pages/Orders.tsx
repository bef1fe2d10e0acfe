import { adminDealRoutes } from '@marketplace/contract/adminDeals';
import { orderStatuses } from '@marketplace/contract/orderFlow';
import type { OrderSummary } from '@marketplace/contract/orders';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useList } from '../api/queries';
import { useSearchBox, useStatusChips } from '../ui/filters';
import { asLabel } from '../ui/format';
import { Page } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Amount, Moment } from '../ui/Values';

export function orderState({ status, refundPending }: OrderSummary): string {
  return asLabel(status) + (refundPending ? ', refund under way' : '');
}

export function Orders(): ReactNode {
  const [chosen, statusChips] = useStatusChips(['all', ...orderStatuses]);
  const [q, searchBox] = useSearchBox('Number or buyer’s email');
  const status = chosen === 'all' ? undefined : chosen;
  const orders = useList(adminDealRoutes.findOrders, { query: { q, status } });
  return (
    <Page title="Orders" lead="Open an order to refund it, or to close it if its store is silent.">
      <div className="filters">
        {statusChips}
        {searchBox}
      </div>
      <PagedTable
        list={orders}
        empty="No order matches. A search takes a whole number or email address."
        columns={{
          Order: ({ id, number, createdAt }) => (
            <>
              <Link href={`/orders/${id}`}>{number}</Link>
              <small>
                <Moment at={createdAt} />
              </small>
            </>
          ),
          Buyer: ({ buyerId, buyerName }) => <Link href={`/people/${buyerId}`}>{buyerName}</Link>,
          Store: ({ store }) => store.name,
          Status: orderState,
          Total: ({ totalCents }) => <Amount cents={totalCents} />,
        }}
      />
    </Page>
  );
}
