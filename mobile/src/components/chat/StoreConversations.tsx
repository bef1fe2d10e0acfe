import type { ReactNode } from 'react';
import { ConversationList } from './ConversationList';

export function StoreConversations(): ReactNode {
  return <ConversationList role="store" />;
}
