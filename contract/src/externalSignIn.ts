import { z } from 'zod';
import { session } from './accounts';
import { clientKinds, phoneUrl } from './clients';
import { defineRoutes } from './route';

/** An outside sign-in comes back to this page of the app, with `?answer=`. */
export const signInPage = 'sign-in';
export const phoneSignInUrl = phoneUrl(signInPage);

const providerValue = z.string().max(4000).optional();

export const externalSignInRoutes = defineRoutes({
  beginExternalSignIn: {
    method: 'POST',
    path: '/auth/external/begin',
    summary: "The provider's sign-in page, and a secret for this device to finish with",
    access: 'anyone',
    body: z.object({ client: z.enum(clientKinds) }),
    response: z.object({ url: z.string(), deviceSecret: z.string() }),
  },
  returnFromProvider: {
    method: 'GET',
    path: '/auth/external/return',
    summary: "Where the provider sends the browser. Passes the provider's answer on to the app",
    access: 'anyone',
    query: z.object({
      state: z
        .string()
        .regex(/^[\w-]{1,100}$/)
        .optional(),
      code: providerValue,
      iss: providerValue,
      error: providerValue,
    }),
    redirects: true,
  },
  finishExternalSignIn: {
    method: 'POST',
    path: '/auth/external',
    summary: "Exchange the provider's answer for a session. The first time creates the account",
    access: 'anyone',
    body: z.object({ answer: z.base64url().max(20_000), deviceSecret: z.string().max(200) }),
    response: session,
  },
});
