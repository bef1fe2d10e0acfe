import type { accountRoutes } from '@marketplace/contract/accounts';
import { text } from '@marketplace/contract/texts';
import { and, eq, isNull } from 'drizzle-orm';
import { countAttempt, forgiveAttempts, type Allowance } from '../../core/attempts';
import type { Handlers } from '../../core/handlers';
import { Refusal } from '../../core/refusal';
import { sessions, users } from '../../db/schema/accounts';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions, startSession } from './sessions';
import { createUser, readUser } from './users';

// A network address may be a whole office or mobile carrier, so its limits are the loose ones.
const signUpsPerAddress: Allowance = { name: 'sign-up', max: 200, perMinutes: 60 };
const signInsPerAddress: Allowance = { name: 'sign-in', max: 600, perMinutes: 15 };
// The tight limit counts per address too, so that a stranger cannot easily lock a person out.
const guessesPerAddress: Allowance = { name: 'guess', max: 10, perMinutes: 15 };
const guessesPerAccount: Allowance = { name: 'account-guess', max: 100, perMinutes: 15 };

export const accountHandlers: Handlers<typeof accountRoutes> = {
  async signUp({ body: { password, ...details }, language, ip, commit }, context) {
    await countAttempt(context, signUpsPerAddress, ip);
    const passwordHash = await hashPassword(password);
    return commit(async (tx) => {
      const userId = await createUser(tx, {
        ...details,
        language,
        passwordHash,
        authProvider: 'password',
      });
      return startSession(tx, userId);
    });
  },

  async signIn({ body: { email, password }, ip, commit }, context) {
    await countAttempt(context, signInsPerAddress, ip);
    await countAttempt(context, guessesPerAddress, `${email} ${ip}`);
    await countAttempt(context, guessesPerAccount, email);

    const wrong = new Refusal(401, text('accounts.wrongCredentials'));
    const account = and(eq(users.email, email), isNull(users.deletionRequestedAt));
    const credentials = { id: users.id, passwordHash: users.passwordHash };
    const [user] = await context.db.select(credentials).from(users).where(account);
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw wrong;

    return commit(async (tx) => {
      // A password change or deletion during the slow check above must not leave this session alive.
      const [present] = await tx.db.select(credentials).from(users).where(account).for('share');
      if (present?.passwordHash !== user.passwordHash) throw wrong;
      await forgiveAttempts(tx, guessesPerAddress, `${email} ${ip}`);
      await forgiveAttempts(tx, guessesPerAccount, email);
      return startSession(tx, user.id);
    });
  },

  signOut: ({ caller, commit }) =>
    commit(async (tx) => {
      await endSessions(tx, eq(sessions.id, caller.sessionId));
      return { ok: true } as const;
    }),

  readAccount: ({ caller }, context) => readUser(context, caller.userId),
};
