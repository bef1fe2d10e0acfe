import { accountRoutes } from '@marketplace/contract/accounts';
import type { ReactNode } from 'react';
import { call, Refused } from '../api/client';
import { setToken } from '../api/session';
import { ActionForm } from '../ui/ActionForm';
import { Page } from '../ui/Page';

async function signIn(body: { email: string; password: string }): Promise<void> {
  const { token, user } = await call(accountRoutes.signIn, { body });
  if (user.isAdmin) return setToken(token);
  await call(accountRoutes.signOut, {}, { token });
  throw new Refused('This account isn’t an administrator’s.');
}

export function SignIn(): ReactNode {
  return (
    <main className="sign-in">
      <img src="/admin/logo.svg" alt="" />
      <Page title="Sign in" lead="The back office of European Marketplace, for administrators.">
        <ActionForm
          fields={{
            email: { label: 'Email', type: 'email', autoComplete: 'username' },
            password: { label: 'Password', type: 'password', autoComplete: 'current-password' },
          }}
          submit="Sign in"
          send={signIn}
        />
      </Page>
    </main>
  );
}
