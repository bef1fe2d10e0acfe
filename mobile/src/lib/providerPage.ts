import { phoneSignInUrl, type ClientKind } from '@marketplace/contract/externalSignIn';
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export const clientKind: ClientKind = 'phone';

/** Shows an outside provider's sign-in page. Gives its answer, or nothing if it was closed. */
export async function visitProviderPage(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, phoneSignInUrl);
  const answer = result.type === 'success' && parse(result.url).queryParams?.answer;
  return typeof answer === 'string' ? answer : undefined;
}
