import { phoneUrl } from '@marketplace/contract/clients';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows the provider's page until it sends the buyer back. How it ends proves nothing. */
export async function visitPaymentPage(url: string): Promise<void> {
  // Otherwise iOS first asks whether the app may use this site "to sign in".
  await openAuthSessionAsync(url, phoneUrl('orders'), { preferEphemeralSession: true });
}
