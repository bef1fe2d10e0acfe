import { accountRoutes, type User } from '@marketplace/contract/accounts';
import { QueryObserver, useQuery, type DefinedInitialDataOptions } from '@tanstack/react-query';
import { setLanguage } from '../lib/i18n';
import { startSession, useSession } from '../lib/session';
import { queryClient, recordKey } from './cache';
import { call } from './client';
import { useWrite, type Write } from './hooks';

function accountQuery(atSignIn: User): DefinedInitialDataOptions<User> {
  return {
    queryKey: recordKey('account', atSignIn.id),
    queryFn: ({ signal }) => call(accountRoutes.readAccount, { signal }),
    initialData: atSignIn,
    initialDataUpdatedAt: 0,
  };
}

/** The signed-in person, with their present balance, points and store. */
export function useAccount(): User {
  return useQuery(accountQuery(useSession().user)).data;
}

/** The app speaks the account's language until the returned function is called. */
export function followAccountLanguage(atSignIn: User): () => void {
  setLanguage(atSignIn.language);
  return new QueryObserver(queryClient, accountQuery(atSignIn)).subscribe(({ data }) => {
    if (data) setLanguage(data.language);
  });
}

export function useSignIn(): Write<typeof accountRoutes.signIn> {
  return useWrite(accountRoutes.signIn, { onSuccess: startSession, gcTime: 0 });
}

export function useSignUp(): Write<typeof accountRoutes.signUp> {
  return useWrite(accountRoutes.signUp, { onSuccess: startSession, gcTime: 0 });
}
