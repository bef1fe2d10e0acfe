import type { ClientKind } from '@marketplace/contract/clients';

export const clientKind: ClientKind = 'web';

/** A browser would block a pop-up here, so the page leaves. The answer comes back as a link. */
export async function visitProviderPage(url: string): Promise<string | undefined> {
  window.location.assign(url);
  return undefined;
}
