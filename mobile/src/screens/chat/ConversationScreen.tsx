import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Thread } from '../../components/chat/Thread';

export default function ConversationScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactNode {
  return <Thread id={route.params.id} />;
}
