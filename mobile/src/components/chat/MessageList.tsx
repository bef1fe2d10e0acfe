import { otherSide, type Conversation, type Message } from '@marketplace/contract/chat';
import dayjs from 'dayjs';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useMessages } from '../../api/chat';
import { useLocale } from '../../lib/i18n';
import { useObservable } from '../../lib/observable';
import { dropMessage, outbox, type Unsent } from '../../lib/outbox';
import { loadMore, PagingFooter } from '../ui/paging';
import { Column } from '../ui/Screen';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Awaiting, EmptyState } from '../ui/States';
import { MessageRow, UnsentRow } from './MessageRows';
import { counterpartOf } from './naming';
import { useReadMarker } from './useReadMarker';

type Line = Message | Unsent;

/** Someone who has scrolled back keeps their place when a message comes. */
const keepsPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function ThreadSkeleton(): ReactNode {
  return (
    <Column>
      <Skeleton>
        <Bone width="60%" height={40} />
        <Bone width="45%" height={40} />
        <Bone width="70%" height={64} />
      </Skeleton>
    </Column>
  );
}

export function MessageList({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useLocale();
  const { theme } = useUnistyles();
  const { id, role, readUpTo } = conversation;
  const { name } = counterpartOf(conversation);
  const list = useRef<FlatList<Line>>(null);
  const query = useMessages(id);
  const messages = query.data ?? [];
  useReadMarker(conversation, messages.find(({ by }) => by !== role)?.sequence ?? 0);

  // A message can be in the thread although its confirmation was lost.
  const own = messages.filter(({ by }) => by === role);
  const arrived = new Set(own.map(({ key }) => key));
  const waiting = useObservable(outbox).filter(({ conversationId }) => conversationId === id);
  const unsent = waiting.filter(({ key }) => !arrived.has(key)).reverse();
  useEffect(() => {
    for (const { key } of waiting) if (arrived.has(key)) dropMessage(key);
  });

  const justWritten = unsent[0]?.key;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [justWritten]);

  const lines: Line[] = [...unsent, ...messages];
  const lastRead = own.find(({ sequence }) => sequence <= readUpTo[otherSide[role]]);

  function renderLine({ item, index }: { item: Line; index: number }): ReactElement {
    const before = messages[index - unsent.length + 1];
    return (
      <View>
        {'id' in item ? (
          <MessageRow
            message={item}
            from={item.by === role ? undefined : name}
            startsDay={!before || !dayjs(item.createdAt).isSame(before.createdAt, 'day')}
            isLastRead={item === lastRead}
          />
        ) : (
          <UnsentRow unsent={item} />
        )}
      </View>
    );
  }

  if (lines.length === 0) {
    const hint = t('chat.startHint', { name });
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {query.data ? (
          <EmptyState icon="chatbubbles-outline" title={t('chat.none')} hint={hint} />
        ) : (
          <Awaiting query={query} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }
  // FlashList cannot be inverted, and inverting is what keeps the newest above the keyboard.
  return (
    <View role="log" aria-label={t('chat.title')} style={styles.thread}>
      <FlatList
        ref={list}
        inverted
        data={lines}
        renderItem={renderLine}
        keyExtractor={(line) => ('id' in line ? line.id : line.key)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={keepsPlace}
        contentContainerStyle={{ padding: theme.space.lg }}
        tabIndex={0}
        onEndReached={() => void loadMore(query)}
        onEndReachedThreshold={1}
        ListFooterComponent={<PagingFooter query={query} />}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  thread: { flex: 1, width: '100%', maxWidth: theme.size.form, alignSelf: 'center' },
}));
