import { adminRoutes, type AdminActionKind } from '@marketplace/contract/admin';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useList } from '../api/queries';
import { Page } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Amount, Moment, PersonLink } from '../ui/Values';

const deeds: Record<AdminActionKind, string> = {
  verify_store: 'Verified a store',
  suspend_store: 'Suspended a store',
  rename_store: 'Renamed a store',
  adjust_wallet: 'Adjusted a wallet',
  answer_ticket: 'Answered a ticket',
  close_ticket: 'Closed a ticket',
  send_update: 'Sent an update',
  refund_order: 'Refunded an order',
  retry_refund: 'Retried a refund',
  close_order: 'Closed an order',
  close_repair: 'Closed a repair',
};

const pageOfRecord: Partial<Record<AdminActionKind, string>> = {
  answer_ticket: '/tickets',
  close_ticket: '/tickets',
  refund_order: '/orders',
  retry_refund: '/orders',
  close_order: '/orders',
};

export function Actions(): ReactNode {
  const actions = useList(adminRoutes.listAdminActions, { query: {} });
  return (
    <Page title="Admin actions" lead="Everything done in the back office, newest first.">
      <PagedTable
        list={actions}
        empty="No admin has done anything yet."
        columns={{
          When: ({ createdAt, admin }) => (
            <>
              <Moment at={createdAt} />
              <small>by {admin.email}</small>
            </>
          ),
          Action: ({ kind, recordId, note }) => (
            <>
              {pageOfRecord[kind] && recordId ? (
                <Link href={`${pageOfRecord[kind]}/${recordId}`}>{deeds[kind]}</Link>
              ) : (
                deeds[kind]
              )}
              <small className="typed">{note}</small>
            </>
          ),
          Person: ({ user }) => user && <PersonLink person={user} />,
          Amount: ({ amountCents }) => amountCents !== null && <Amount cents={amountCents} />,
        }}
      />
    </Page>
  );
}
