import type { Conversation } from '@marketplace/contract/chat';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useConversation, useMessages } from '../../api/chat';
import { useLocale } from '../../lib/i18n';
import { useOpenRecord } from '../notifications/useOpenRecord';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Awaiting } from '../ui/States';
import { Composer } from './Composer';
import { MessageList, ThreadSkeleton } from './MessageList';
import { counterpartOf, topicOf } from './naming';

/** Says what the conversation is about, and leads there. */
function TopicLink({ conversation }: { conversation: Conversation }): ReactNode {
  const topic = topicOf(conversation, useLocale());
  const openRecord = useOpenRecord();
  const { contextType: kind, contextId: id } = conversation;
  if (kind === 'none' || id === null || !topic) return null;
  return (
    <View style={styles.topic}>
      <View style={styles.column}>
        <ListRow
          title={
            <AppText size="small" bold numberOfLines={1}>
              {topic}
            </AppText>
          }
          onPress={() => openRecord({ kind, id })}
        />
      </View>
    </View>
  );
}

interface Props {
  id: string | undefined;
  /** The query that is finding the id, where that is not known at once. */
  finding?: UseQueryResult;
}

export function Thread({ id, finding }: Props): ReactNode {
  const navigation = useNavigation();
  const query = useConversation(id);
  // The list needs them next, so they are read beside the conversation.
  useMessages(id);
  const { data: conversation } = query;
  const awaited = id === undefined && finding ? finding : query;

  const headerTitle = conversation && counterpartOf(conversation).name;
  useLayoutEffect(() => navigation.setOptions({ headerTitle }), [navigation, headerTitle]);

  const hasFailed = !conversation && awaited.isError && !awaited.isPaused;
  return (
    <Screen
      scrolls={false}
      footer={!hasFailed && <Composer key={conversation?.id} conversationId={conversation?.id} />}
    >
      {conversation ? (
        <>
          <TopicLink conversation={conversation} />
          <MessageList key={conversation.id} conversation={conversation} />
        </>
      ) : (
        <Awaiting query={awaited} skeleton={<ThreadSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  topic: { alignItems: 'center', backgroundColor: theme.colors.surface },
  column: { width: '100%', maxWidth: theme.size.form, paddingHorizontal: theme.space.lg },
}));
