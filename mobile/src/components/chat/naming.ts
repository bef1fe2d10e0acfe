import type { Conversation } from '@marketplace/contract/chat';
import type { Locale } from '../../lib/i18n';

export function counterpartOf({ role, store, buyerName }: Conversation): {
  name: string;
  logoKey?: string | null;
} {
  return role === 'buyer' ? { name: store.name, logoKey: store.logoKey } : { name: buyerName };
}

/** Such as "Offer: Old phone". */
export function topicOf({ contextType, subject }: Conversation, { t }: Locale): string | undefined {
  return contextType === 'none' ? undefined : t(`chat.about.${contextType}`, { subject });
}
