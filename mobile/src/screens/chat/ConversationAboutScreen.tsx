import type { ChatSubject } from '@marketplace/contract/chat';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useConversationId } from '../../api/chat';
import { Thread } from '../../components/chat/Thread';

type Props = StaticScreenProps<{ contextType: ChatSubject; contextId: string }>;

export default function ConversationAboutScreen({ route }: Props): ReactNode {
  const finding = useConversationId(route.params);
  return <Thread id={finding.data} finding={finding} />;
}
