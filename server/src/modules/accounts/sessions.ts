import type { Session } from '@marketplace/contract/accounts';
import DataLoader from 'dataloader';
import { lte, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import type { ScheduledJob } from '../../core/jobs';
import { transact, type Transaction } from '../../core/transaction';
import { externalSignIns, resetLinks, sessions, users } from '../../db/schema/accounts';
import { stores } from '../../db/schema/stores';
import { given, oncePerHandle, prepared, secondsFromNow, subquery } from '../../db/statements';
import { newSecret } from './secrets';
import { readUser } from './users';

const sessionDays = 180;

export async function startSession(tx: Transaction, userId: string): Promise<Session> {
  const token = newSecret();
  await tx.db.insert(sessions).values({
    userId,
    tokenHash: sha256(token),
    expiresAt: secondsFromNow(sessionDays * 86_400),
  });
  return { token, user: await readUser(tx, userId) };
}

const callerAsked = subquery<Caller | null>(sql`
  select json_build_object(
    'userId', ${users.id},
    'sessionId', ${sessions.id},
    'language', ${users.language},
    'isAdmin', ${users.isAdmin},
    'storeId', ${stores.id}
  )
  from ${sessions}
  join ${users} on ${users.id} = ${sessions.userId}
  left join ${stores} on ${stores.ownerId} = ${users.id}
  where ${sessions.tokenHash} = asked.hash and ${sessions.expiresAt} > now()`);

// The planner cannot count the hashes inside `(select …)`, so one plan serves any number of them.
const selectCallers = prepared((db) =>
  db
    .select({ caller: callerAsked })
    .from(sql`unnest((select ${given('hashes')}::text[])) with ordinality as asked (hash, place)`)
    .orderBy(sql`place`),
);

/** Requests that arrive in one turn of the event loop share a query. No answer is kept. */
const callerLookup = oncePerHandle(
  (db) =>
    new DataLoader((hashes: readonly string[]) => selectCallers(db).execute({ hashes }), {
      cache: false,
      batchScheduleFn: setImmediate,
    }),
);

export async function callerOfToken({ db }: Context, token: string): Promise<Caller | undefined> {
  const { caller } = await callerLookup(db).load(sha256(token));
  return caller ?? undefined;
}

/** Revokes the tokens, and closes their sockets on every server process. */
export async function endSessions(tx: Transaction, which: SQL): Promise<void> {
  const ended = await tx.db
    .delete(sessions)
    .where(which)
    .returning({ sessionId: sessions.id, userId: sessions.userId });
  for (const session of ended) tx.publish({ type: 'sessionEnded', ...session });
}

/** Also forgets the reset links and outside sign-ins that were never finished. */
export const endExpiredSessions: ScheduledJob = {
  name: 'end-expired-sessions',
  cron: '30 * * * *',
  run: (context) =>
    transact(context, async (tx) => {
      await endSessions(tx, lte(sessions.expiresAt, sql`now()`));
      for (const table of [resetLinks, externalSignIns]) {
        await tx.db.delete(table).where(lte(table.expiresAt, sql`now()`));
      }
    }),
};
