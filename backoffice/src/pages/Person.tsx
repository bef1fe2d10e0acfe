import {
  adjustmentCentsRange,
  adminRoutes,
  type Person as PersonRecord,
} from '@marketplace/contract/admin';
import { languageNames } from '@marketplace/contract/languages';
import type { ReactNode } from 'react';
import { call } from '../api/client';
import { useList, useRecord } from '../api/queries';
import { ActionDialog } from '../ui/ActionDialog';
import { asLabel, euros, typedCents } from '../ui/format';
import { Page, RecordPage } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Amount, Facts, Moment } from '../ui/Values';

// The button gives the sign, so a forgotten minus cannot pay someone who is cashing out.
const directions = [
  { opener: 'Add money', sign: 1, use: 'This is how a store funds its payouts.' },
  { opener: 'Take money out', sign: -1, use: 'This is how a person cashes out.' },
];

function Adjustments({ person }: { person: PersonRecord }): ReactNode {
  const { id, displayName, walletBalanceCents } = person;
  const range = { min: 1, max: adjustmentCentsRange.max };
  return (
    <div className="row">
      {directions.map(({ opener, sign, use }) => (
        <ActionDialog
          key={opener}
          opener={opener}
          main={sign > 0}
          title={`${opener}: ${displayName}`}
          fields={{
            amountCents: { label: 'Amount in euros' },
            note: { label: 'Reason', hint: `${displayName} reads it.`, lines: 2 },
          }}
          submit={opener}
          send={({ amountCents: typed, note }, sending) => {
            const body = { amountCents: sign * typedCents(typed, 'amountCents', range), note };
            return call(adminRoutes.adjustWallet, { params: { id }, body }, sending);
          }}
          done="The wallet is adjusted."
        >
          The balance is {euros(walletBalanceCents)}. {use} Make the bank transfer separately.
        </ActionDialog>
      ))}
    </div>
  );
}

export function Person({ id }: { id: string }): ReactNode {
  const params = { id };
  const record = useRecord(adminRoutes.readPerson, { params });
  const transactions = useList(adminRoutes.listPersonsTransactions, { params, query: {} });
  return (
    <RecordPage kind="Person" query={record}>
      {(person) => (
        <Page
          title={person.displayName}
          lead={person.deletionRequestedAt ? 'This account has been deleted.' : person.email}
          action={!person.deletionRequestedAt && <Adjustments person={person} />}
        >
          <Facts
            facts={{
              Balance: euros(person.walletBalanceCents),
              'Loyalty points': person.loyaltyPoints,
              Store: person.storeName ?? 'None',
              Language: languageNames[person.language],
              Joined: <Moment at={person.createdAt} />,
            }}
          />
          <h2>Wallet history</h2>
          <PagedTable
            list={transactions}
            empty="No money has moved yet."
            columns={{
              When: ({ createdAt }) => <Moment at={createdAt} />,
              Kind: ({ reason }) => asLabel(reason),
              Reason: ({ note }) => note,
              Amount: ({ amountCents }) => <Amount cents={amountCents} />,
            }}
          />
        </Page>
      )}
    </RecordPage>
  );
}
