import { resetLinkMinutes, resetPasswordPage } from '@marketplace/contract/accounts';
import { text, type Text } from '@marketplace/contract/texts';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { forgiveAttempts } from '../../core/attempts';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { enqueue, type QueuedJob } from '../../core/jobs';
import { invalid, type Refusal } from '../../core/refusal';
import { transact, type Transaction } from '../../core/transaction';
import { translate } from '../../core/translate';
import { resetLinks, users } from '../../db/schema/accounts';
import { secondsFromNow } from '../../db/statements';
import { guessesPerAccount, guessesPerAddress } from './allowances';
import { replacePassword } from './passwordChange';
import { hashPassword } from './passwords';
import { newSecret } from './secrets';
import { holdAccount } from './users';

/** Does the same work for an unknown address, so that the time does not tell which accounts exist. */
export async function requestReset(tx: Transaction, email: string): Promise<void> {
  const [user] = await tx.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  await enqueue(tx, mailResetLink, { userId: user?.id ?? null });
}

async function linkMessage({ db, publicUrl }: Context, userId: string): Promise<Text> {
  const token = newSecret();
  await db.insert(resetLinks).values({
    userId,
    tokenHash: sha256(token),
    expiresAt: secondsFromNow(resetLinkMinutes * 60),
  });
  const link = `${publicUrl()}/${resetPasswordPage}?token=${token}`;
  return text('accounts.resetMail.withLink', { link, minutes: resetLinkMinutes });
}

/** The link is made here, so that the job's data holds neither it nor the address. */
export const mailResetLink: QueuedJob<{ userId: string | null }> = {
  name: 'mail-reset-link',
  async run(context, { userId }) {
    if (!userId || !context.mailer) return;
    const present = and(eq(users.id, userId), isNull(users.deletionRequestedAt));
    const [user] = await context.db.select().from(users).where(present);
    if (!user) return;

    // The mail leaves the name out: anyone can sign up with a stranger's address and any name.
    const message =
      user.authProvider === 'password'
        ? await linkMessage(context, userId)
        : text('accounts.resetMail.withoutPassword');
    await context.mailer.send({
      to: user.email,
      subject: translate(text('accounts.resetMail.subject'), user.language),
      text: translate(message, user.language),
    });
  },
};

const deadLink = (): Refusal => invalid('token', text('accounts.resetLinkDead'));

export async function resetPassword(
  context: Context,
  { token, newPassword, ip }: { token: string; newPassword: string; ip: string },
): Promise<void> {
  const live = and(eq(resetLinks.tokenHash, sha256(token)), gt(resetLinks.expiresAt, sql`now()`));
  const [link] = await context.db.select().from(resetLinks).where(live);
  if (!link) throw deadLink();
  const passwordHash = await hashPassword(newPassword);

  await transact(context, async (tx) => {
    const { email } = await holdAccount(tx, link.userId, deadLink);
    // Another use of a link may have won while the password was being hashed.
    if ((await tx.db.$count(resetLinks, live)) === 0) throw deadLink();
    await replacePassword(tx, link.userId, passwordHash);
    // The guesses that led here must not keep the person out now.
    await forgiveAttempts(tx, guessesPerAddress, `${email} ${ip}`);
    await forgiveAttempts(tx, guessesPerAccount, email);
  });
}
