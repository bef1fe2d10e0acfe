import type { Contact } from '@marketplace/contract/admin';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { euros } from './format';

const dateAndTime = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

export function Moment({ at }: { at: string }): ReactNode {
  return <time dateTime={at}>{dateAndTime.format(new Date(at))}</time>;
}

/** In a table's last column, where amounts line up on the right. */
export function Amount({ cents }: { cents: number }): ReactNode {
  return <span className="amount">{euros(cents)}</span>;
}

export function PersonLink({ person }: { person: Contact }): ReactNode {
  return (
    <>
      <Link href={`/people/${person.id}`}>{person.email}</Link>
      <small>{person.displayName}</small>
    </>
  );
}

export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactNode {
  return (
    <dl className="facts">
      {Object.entries(facts).map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
