import type { ChatSubject } from '@marketplace/contract/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { Button } from '../ui/Button';

interface Props {
  contextType: ChatSubject;
  contextId: string;
  label?: string;
}

/** Opens the conversation about a record. Offline it shows what the device has of it. */
export function ChatButton({ label, ...context }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Button
      kind="outline"
      icon="chatbubble-outline"
      label={label ?? t('chat.open')}
      onPress={() => navigation.navigate('ConversationAbout', context)}
    />
  );
}
