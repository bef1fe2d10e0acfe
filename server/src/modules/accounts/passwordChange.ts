import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../core/transaction';
import { resetLinks, sessions, users } from '../../db/schema/accounts';
import { endSessions } from './sessions';

/** Whatever was got with the old password stops working: reset links, and all sessions but one. */
export async function replacePassword(
  tx: Transaction,
  userId: string,
  passwordHash: string | null,
  keptSessionId?: string,
): Promise<void> {
  await tx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await tx.db.delete(resetLinks).where(eq(resetLinks.userId, userId));
  const others = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await endSessions(tx, and(eq(sessions.userId, userId), others)!);
}
