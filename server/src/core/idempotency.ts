import { idempotencyKeyDays } from '@marketplace/contract/limits';
import { text } from '@marketplace/contract/texts';
import { and, eq, lt, sql } from 'drizzle-orm';
import { idempotencyKeys as keys } from '../db/schema/requests';
import { given, onlyRow, prepared, secondsFromNow } from '../db/statements';
import type { ScheduledJob } from './jobs';
import { Refusal } from './refusal';
import type { Transaction } from './transaction';

export interface KeyedRequest {
  userId: string;
  route: string;
  key: string;
  requestHash: string;
}

const sameKey = and(
  eq(keys.userId, given('userId')),
  eq(keys.route, given('route')),
  eq(keys.key, given('key')),
);

// A twin request waits here until the first has committed or rolled back.
const claimKey = prepared((db) =>
  db
    .insert(keys)
    .values({
      userId: given('userId'),
      route: given('route'),
      key: given('key'),
      requestHash: given('requestHash'),
    })
    .onConflictDoNothing()
    .returning({ key: keys.key }),
);

const keepResult = prepared((db) =>
  db
    .update(keys)
    .set({ result: sql`${given('result')}::text::json`, recordId: sql`${given('recordId')}` })
    .where(sameKey),
);

const readKey = prepared((db) => db.select().from(keys).where(sameKey));

/** Does `work` once per key. The key is stored with the work's own writes, or not at all. */
export async function onceForKey<Result extends object>(
  tx: Transaction,
  request: KeyedRequest,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const claimed = await claimKey(tx.db).execute({ ...request });
  if (claimed.length > 0) {
    const result = await work(tx);
    const recordId = 'id' in result ? result.id : 'key' in result ? result.key : null;
    await keepResult(tx.db).execute({ ...request, recordId, result: JSON.stringify(result) });
    return result;
  }

  const first = onlyRow(await readKey(tx.db).execute({ ...request }));
  if (first.requestHash !== request.requestHash) {
    throw new Refusal(409, text('errors.keyReused'), { recordId: first.recordId ?? undefined });
  }
  return first.result as Result;
}

export const forgetOldKeys: ScheduledJob = {
  name: 'forget-old-idempotency-keys',
  cron: '10 3 * * *',
  async run({ db }) {
    await db.delete(keys).where(lt(keys.createdAt, secondsFromNow(-idempotencyKeyDays * 86_400)));
  },
};
