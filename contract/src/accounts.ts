import { z } from 'zod';
import { done, email, id, language, timestamp, typedText } from './fields';
import type { Range } from './limits';
import { problem } from './problems';
import { defineRoutes } from './route';

export const passwordLength: Range = { min: 8, max: 200 };
export const displayNameLength: Range = { min: 1, max: 60 };
export const authProviders = ['password', 'external'] as const;

const tooLong = problem('fields.tooLong', { max: passwordLength.max });

export const newPassword = z
  .string(problem('fields.required'))
  .min(passwordLength.min, problem('fields.tooShort', { min: passwordLength.min }))
  .max(passwordLength.max, tooLong);

export const knownPassword = z
  .string(problem('fields.required'))
  .min(1)
  .max(passwordLength.max, tooLong);

export const user = z
  .object({
    id,
    email: z.string(),
    displayName: z.string(),
    authProvider: z.enum(authProviders),
    language,
    isAdmin: z.boolean(),
    walletBalanceCents: z.number(),
    loyaltyPoints: z.number(),
    pushTokens: z.array(z.string()).describe('Of the devices that are signed in'),
    storeId: id.nullable().describe('The store that this person owns'),
    createdAt: timestamp,
    deletionRequestedAt: timestamp.nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user }).meta({ id: 'Session' });
export type Session = z.infer<typeof session>;

export const signInMethods = z.object({
  providerName: z.string().nullable().describe('The outside account provider, if there is one'),
  passwordReset: z.boolean(),
});
export type SignInMethods = z.infer<typeof signInMethods>;

export const signUpForm = z.object({
  email,
  password: newPassword,
  displayName: typedText(displayNameLength),
});

export const signInForm = z.object({ email, password: knownPassword });

export const nameForm = signUpForm.pick({ displayName: true });
export const passwordChangeForm = z.object({ currentPassword: knownPassword, newPassword });

export const resetLinkMinutes = 60;
/** The page of the app that a reset mail links to, with `?token=`. */
export const resetPasswordPage = 'reset-password';
export const forgotPasswordForm = z.object({ email });
export const passwordResetForm = z.object({ newPassword });

export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account, in the language of the request, and sign in',
    access: 'anyone',
    body: signUpForm,
    response: session,
    creates: true,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'anyone',
    body: signInForm,
    response: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session and close its sockets',
    access: 'user',
    response: done,
  },
  revokeSession: {
    method: 'POST',
    path: '/auth/revoke',
    summary: 'End a session by the SHA-256 of its token, in hex, after signing out offline',
    access: 'anyone',
    body: z.object({ tokenHash: z.string().regex(/^[\da-f]{64}$/) }),
    response: done,
  },
  readAccount: {
    method: 'GET',
    path: '/account',
    summary: 'The signed-in person',
    access: 'user',
    response: user,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    summary: 'Change the name or the language',
    access: 'user',
    body: nameForm.extend({ language }).partial(),
    response: user,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password, and end every other session',
    access: 'user',
    body: passwordChangeForm,
    response: done,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset link. The answer is the same for an unknown address',
    access: 'anyone',
    body: forgotPasswordForm,
    response: done,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with the token of a reset link, and end every session',
    access: 'anyone',
    body: passwordResetForm.extend({ token: z.string().max(200) }),
    response: done,
  },
  listSignInMethods: {
    method: 'GET',
    path: '/auth/methods',
    summary: 'What this server offers besides signing in with a password',
    access: 'anyone',
    response: signInMethods,
  },
});
