import type { ChatParty, Conversation } from '@marketplace/contract/chat';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useConversations } from '../../api/chat';
import { useLocale, type Locale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { CountBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { counterpartOf, topicOf } from './naming';

function previewOf({ lastMessage, role }: Conversation, { t }: Locale): string {
  if (!lastMessage) return '';
  const text = lastMessage.text.replace(/\s+/g, ' ') || t('chat.photo');
  return lastMessage.by === role ? t('chat.ownPreview', { text }) : text;
}

const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, unreadCount, lastMessageAt } = conversation;
  const counterpart = counterpartOf(conversation);
  const topic = topicOf(conversation, locale);
  const hasUnread = unreadCount > 0;
  return (
    <ListRow
      title={counterpart.name}
      leading={<Avatar {...counterpart} size={56} />}
      trailing={
        hasUnread && (
          <View accessible role="img" aria-label={locale.t('chat.unread', { count: unreadCount })}>
            <CountBadge count={unreadCount} />
          </View>
        )
      }
      onPress={() => navigation.navigate('Conversation', { id })}
    >
      {topic && (
        <AppText size="small" color="muted" numberOfLines={1}>
          {topic}
        </AppText>
      )}
      <AppText size="small" bold={hasUnread} numberOfLines={2}>
        {previewOf(conversation, locale)}
      </AppText>
      <AppText size="small" color="muted">
        {lastMessageAt && locale.age(lastMessageAt)}
      </AppText>
    </ListRow>
  );
});

const renderConversation = ({ item }: { item: Conversation }): ReactElement => (
  <ConversationRow conversation={item} />
);

/** Without a role it lists both sides, so that an owner misses nothing. */
export function ConversationList({ role }: { role?: ChatParty }): ReactNode {
  const { t } = useLocale();
  return (
    <PagedList
      query={useConversations(role)}
      renderItem={renderConversation}
      empty={{
        icon: 'chatbubbles-outline',
        title: t('chat.none'),
        hint: t(`chat.noneHint.${role ?? 'buyer'}`),
      }}
    />
  );
}

export function StoreConversations(): ReactNode {
  return <ConversationList role="store" />;
}
