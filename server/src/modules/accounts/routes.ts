import type { accountRoutes } from '@marketplace/contract/accounts';
import { text } from '@marketplace/contract/texts';
import { and, eq, isNull } from 'drizzle-orm';
import { countAttempt, forgiveAttempts } from '../../core/attempts';
import { accountChanged } from '../../core/events';
import type { Handlers } from '../../core/handlers';
import { conflict, found, invalid, Refusal } from '../../core/refusal';
import { sessions, users } from '../../db/schema/accounts';
import {
  guessesPerAccount,
  guessesPerAddress,
  passwordChanges,
  resetMailsPerEmail,
  resetsPerAddress,
  signInsPerAddress,
  signUpsPerAddress,
} from './allowances';
import { replacePassword } from './passwordChange';
import { requestReset, resetPassword } from './passwordReset';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions, startSession } from './sessions';
import { createUser, holdAccount, readUser } from './users';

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

  revokeSession: ({ body: { tokenHash }, commit }) =>
    commit(async (tx) => {
      const asStored = Buffer.from(tokenHash, 'hex').toString('base64url');
      await endSessions(tx, eq(sessions.tokenHash, asStored));
      return { ok: true } as const;
    }),

  readAccount: ({ caller }, context) => readUser(context, caller.userId),

  updateAccount: ({ caller: { userId }, body, commit }) =>
    commit(async (tx) => {
      const { displayName, language } = { ...(await holdAccount(tx, userId)), ...body };
      await tx.db.update(users).set({ displayName, language }).where(eq(users.id, userId));
      tx.publish(accountChanged(userId));
      return readUser(tx, userId);
    }),

  async changePassword({ caller: { userId, sessionId }, body, commit }, context) {
    await countAttempt(context, passwordChanges, userId);
    const [user] = await context.db.select().from(users).where(eq(users.id, userId));
    if (!user?.passwordHash) throw conflict(text('accounts.noPassword'));
    // Not 401, on which the app signs out.
    const wrong = invalid('currentPassword', text('accounts.wrongPassword'));
    if (!(await passwordMatches(user.passwordHash, body.currentPassword))) throw wrong;
    const passwordHash = await hashPassword(body.newPassword);

    return commit(async (tx) => {
      // A reset during the slow steps above has made the password that was typed an old one.
      if ((await holdAccount(tx, userId)).passwordHash !== user.passwordHash) throw wrong;
      await replacePassword(tx, userId, passwordHash, sessionId);
      return { ok: true } as const;
    });
  },

  async requestPasswordReset({ body: { email }, ip, commit }, context) {
    found(context.mailer);
    await countAttempt(context, resetsPerAddress, ip);
    await countAttempt(context, resetMailsPerEmail, email);
    return commit(async (tx) => {
      await requestReset(tx, email);
      return { ok: true } as const;
    });
  },

  async resetPassword({ body, ip }, context) {
    await countAttempt(context, resetsPerAddress, ip);
    await resetPassword(context, { ...body, ip });
    return { ok: true };
  },

  listSignInMethods: async (_, { identity, mailer }) => ({
    providerName: identity?.name ?? null,
    passwordReset: mailer !== undefined,
  }),
};
