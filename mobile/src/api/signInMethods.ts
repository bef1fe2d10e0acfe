import { accountRoutes, type SignInMethods } from '@marketplace/contract/accounts';
import { externalSignInRoutes as routes } from '@marketplace/contract/externalSignIn';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../lib/apiError';
import { clientKind, visitProviderPage } from '../lib/providerPage';
import { startSession } from '../lib/session';
import { deviceStorage } from '../lib/storage';
import { call } from './client';

/** Stored, because the page is left, or the app may be closed, while the provider's page shows. */
const secretKey = 'externalSignIn';

export function useSignInMethods(): SignInMethods | undefined {
  return useQuery({
    queryKey: ['signInMethods'],
    queryFn: ({ signal }) => call(accountRoutes.listSignInMethods, { signal }),
  }).data;
}

/** Succeeds with the provider's answer, where that does not come back as a link. */
export function useBeginExternalSignIn(): UseMutationResult<string | undefined, ApiError, void> {
  return useMutation({
    async mutationFn() {
      const body = { client: clientKind };
      const { url, deviceSecret } = await call(routes.beginExternalSignIn, { body });
      deviceStorage.set(secretKey, deviceSecret);
      return visitProviderPage(url);
    },
  });
}

export function useFinishExternalSignIn(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    async mutationFn(answer) {
      const deviceSecret = deviceStorage.getString(secretKey) ?? '';
      startSession(await call(routes.finishExternalSignIn, { body: { answer, deviceSecret } }));
      deviceStorage.remove(secretKey);
    },
  });
}
