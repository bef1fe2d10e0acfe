import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../core/transaction';
import { adminActions } from '../../db/schema/admin';
import { history } from '../../db/schema/history';
import { idempotencyKeys } from '../../db/schema/requests';
import { stores } from '../../db/schema/stores';
import { tickets } from '../../db/schema/support';
import type { Party } from '../chat/parties';
import { involving, shared } from './deals';

const unionOf = (queries: SQL[]): SQL => sql`(${sql.join(queries, sql` union `)})`;

/** The ids of the person, and of every record that shows something of theirs. */
function recordsOf(person: Party): SQL {
  return unionOf([
    sql`select unnest(array_remove(array[${person.userId}, ${person.storeId}]::uuid[], null)) as id`,
    sql`select ${tickets.id} from ${tickets} where ${eq(tickets.userId, person.userId)}`,
    ...Object.values(shared).map(
      (kind) => sql`select ${kind.table.id} from ${kind.table} where ${involving(person, kind)}`,
    ),
  ]);
}

/** Everyone who has been shown one of those records. */
function readersOf(person: Party): SQL {
  return unionOf([
    sql`select ${adminActions.adminId} from ${adminActions}`,
    ...Object.values(shared).map(
      (kind) => sql`
        select unnest(array[${kind.customerId}, ${stores.ownerId}]) from ${kind.table}
        join ${stores} on ${stores.id} = ${kind.table.storeId} where ${involving(person, kind)}`,
    ),
  ]);
}

/** Clears what was noted about the person, or stored as someone's answer. Needs their records whole. */
export async function eraseCopies({ db }: Transaction, person: Party): Promise<void> {
  const records = recordsOf(person);

  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, person.userId));
  // The other party's key stays, so that a repeat of their request is refused and not done again.
  const mentionsARecord = sql`exists (
    select from regexp_matches(${idempotencyKeys.result}::text, '"([0-9a-f-]{36})"', 'g') as mention
    where mention[1] in (select id::text from ${records} as records))`;
  await db
    .update(idempotencyKeys)
    .set({ result: null, requestHash: '' })
    .where(and(inArray(idempotencyKeys.userId, readersOf(person)), mentionsARecord));

  const theirsOrAnAdmins = or(eq(history.moverId, person.userId), eq(history.by, 'admin'));
  await db
    .update(history)
    .set({ note: null })
    .where(and(inArray(history.recordId, records), theirsOrAnAdmins));
  await db
    .update(adminActions)
    .set({ note: null })
    .where(or(eq(adminActions.userId, person.userId), inArray(adminActions.recordId, records)));
}
