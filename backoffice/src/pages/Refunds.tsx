import { adminDealRoutes } from '@marketplace/contract/adminDeals';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { call } from '../api/client';
import { useList } from '../api/queries';
import { ActionForm } from '../ui/ActionForm';
import { euros } from '../ui/format';
import { Page } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Moment } from '../ui/Values';

/** The provider answers a retry in its own time. */
const refetchInterval = 3000;

export function Refunds(): ReactNode {
  const refunds = useList(adminDealRoutes.listFailingRefunds, { query: {} }, { refetchInterval });
  return (
    <Page
      title="Failing refunds"
      lead="Put the cause right at the payment provider, then retry. A refund leaves this list once the money is back."
    >
      <PagedTable
        list={refunds}
        empty="No refund is stuck."
        columns={{
          For: ({ orderId, orderNumber, paymentRef }) => (
            <>
              {orderId ? (
                <Link href={`/orders/${orderId}`}>{orderNumber}</Link>
              ) : (
                'A surplus payment'
              )}
              <small>{paymentRef}</small>
            </>
          ),
          Owed: ({ amountCents, buyerId, buyerName, createdAt }) => (
            <>
              {euros(amountCents)} to <Link href={`/people/${buyerId}`}>{buyerName}</Link>
              <small>
                since <Moment at={createdAt} />
              </small>
            </>
          ),
          'Last answer': ({ lastError, failures }) => (
            <>
              {lastError}
              <small>{failures === 1 ? 'Failed once' : `Failed ${failures} times`}</small>
            </>
          ),
          Actions: ({ id }) => (
            <ActionForm
              submit="Retry"
              send={(_, sending) => call(adminDealRoutes.retryRefund, { params: { id } }, sending)}
              done="The provider is being asked again."
            />
          ),
        }}
      />
    </Page>
  );
}
