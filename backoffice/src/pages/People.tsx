import { adminRoutes } from '@marketplace/contract/admin';
import type { ReactNode } from 'react';
import { useList } from '../api/queries';
import { useSearchBox } from '../ui/filters';
import { Page } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Amount, Moment, PersonLink } from '../ui/Values';

export function People(): ReactNode {
  const [q, searchBox] = useSearchBox('Email or name');
  const people = useList(adminRoutes.listPeople, { query: { q } });
  return (
    <Page title="People" lead="Open a person to see or adjust their wallet.">
      {searchBox}
      <PagedTable
        list={people}
        empty="Nobody matches. Try part of the email address."
        columns={{
          Person: (person) => <PersonLink person={person} />,
          Store: ({ storeName }) => storeName,
          Joined: ({ createdAt }) => <Moment at={createdAt} />,
          Balance: ({ walletBalanceCents }) => <Amount cents={walletBalanceCents} />,
        }}
      />
    </Page>
  );
}
