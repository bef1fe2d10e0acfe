import type { ReactNode } from 'react';
import { ConversationList } from '../../components/chat/ConversationList';
import { Screen } from '../../components/ui/Screen';

export default function MessagesScreen(): ReactNode {
  return (
    <Screen scrolls={false}>
      <ConversationList />
    </Screen>
  );
}
