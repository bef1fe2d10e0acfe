import { adminRoutes, type HandledTicket } from '@marketplace/contract/admin';
import { languageNames } from '@marketplace/contract/languages';
import type { ReactNode } from 'react';
import { call } from '../api/client';
import { useRecord } from '../api/queries';
import { ActionDialog } from '../ui/ActionDialog';
import { ActionForm } from '../ui/ActionForm';
import { asLabel } from '../ui/format';
import { Page, RecordPage } from '../ui/Page';
import { Facts, Moment, PersonLink } from '../ui/Values';

function Thread({ ticket }: { ticket: HandledTicket }): ReactNode {
  return (
    <ol className="thread">
      {[{ ...ticket, by: 'user' }, ...ticket.replies].map(({ id, by, body, createdAt }) => (
        <li key={id} className={by}>
          <small>
            {by === 'support' ? 'Support' : ticket.user.displayName} · <Moment at={createdAt} />
          </small>
          <p className="typed">{body}</p>
        </li>
      ))}
    </ol>
  );
}

export function Ticket({ id }: { id: string }): ReactNode {
  const params = { id };
  const record = useRecord(adminRoutes.readQueuedTicket, { params });
  const closing = (
    <ActionDialog
      opener="Close ticket"
      title="Close this ticket?"
      submit="Close ticket"
      send={() => call(adminRoutes.closeTicket, { params })}
      done="The ticket is closed."
    >
      The person is told, and neither of you can add to it afterwards.
    </ActionDialog>
  );
  return (
    <RecordPage kind="Ticket" query={record}>
      {(ticket) => (
        <Page title={ticket.subject} action={ticket.status !== 'closed' && closing}>
          <Facts
            facts={{
              From: <PersonLink person={ticket.user} />,
              Language: languageNames[ticket.user.language],
              Status: asLabel(ticket.status),
            }}
          />
          <Thread ticket={ticket} />
          {ticket.status !== 'closed' && (
            <ActionForm
              fields={{ body: { label: 'Answer', lines: 5 } }}
              submit="Send answer"
              send={(body, sending) => call(adminRoutes.answerTicket, { params, body }, sending)}
              done="The answer is sent."
            />
          )}
        </Page>
      )}
    </RecordPage>
  );
}
