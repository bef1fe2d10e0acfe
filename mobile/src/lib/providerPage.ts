import type { ClientKind } from '@marketplace/contract/clients';
import { phoneSignInUrl } from '@marketplace/contract/externalSignIn';
import { openAuthSessionAsync } from 'expo-web-browser';

export const clientKind: ClientKind = 'phone';

/** Shows an outside provider's sign-in page. Gives its answer, or nothing if it was closed. */
export async function visitProviderPage(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, phoneSignInUrl);
  if (result.type !== 'success') return undefined;
  return new URL(result.url).searchParams.get('answer') ?? undefined;
}
