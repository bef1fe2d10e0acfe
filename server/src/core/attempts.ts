import { text } from '@marketplace/contract/texts';
import { eq, lt, sql } from 'drizzle-orm';
import { attempts } from '../db/schema/requests';
import { onlyRow, secondsFromNow } from '../db/statements';
import type { Context } from './context';
import { sha256 } from './hash';
import type { ScheduledJob } from './jobs';
import { Refusal } from './refusal';

export interface Allowance {
  name: string;
  max: number;
  perMinutes: number;
}

// Hashed, so that the table holds no email or network address.
const bucketOf = (allowance: Allowance, subject: string): string =>
  sha256(`${allowance.name} ${subject}`);

/** Counts one attempt in the database, so that all processes share the limit, or refuses with 429. */
export async function countAttempt(
  { db, rateLimits }: Context,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  if (!rateLimits) return;
  const resetsAt = secondsFromNow(allowance.perMinutes * 60);
  const lapsed = sql`${attempts.resetsAt} <= now()`;
  const bucket = await db
    .insert(attempts)
    .values({ bucketHash: bucketOf(allowance, subject), count: 1, resetsAt })
    .onConflictDoUpdate({
      target: attempts.bucketHash,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then ${resetsAt} else ${attempts.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  if (bucket.count > allowance.max) {
    const retryAfterSeconds = Math.ceil((Date.parse(bucket.resetsAt) - Date.now()) / 1000);
    throw new Refusal(429, text('errors.tooFast'), { retryAfterSeconds });
  }
}

export async function forgiveAttempts(
  { db }: Context,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  await db.delete(attempts).where(eq(attempts.bucketHash, bucketOf(allowance, subject)));
}

export const forgetLapsedAttempts: ScheduledJob = {
  name: 'forget-lapsed-attempts',
  cron: '20 * * * *',
  async run({ db }) {
    await db.delete(attempts).where(lt(attempts.resetsAt, sql`now()`));
  },
};
