import { otherSide, type Conversation, type Message } from '@marketplace/contract/chat';
import dayjs from 'dayjs';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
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
import { Transcript } from './Transcript';
import { useReadMarker } from './useReadMarker';

type Line = Message | Unsent;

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
  const { id, role, readUpTo } = conversation;
  const { name } = counterpartOf(conversation);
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

  const lines: Line[] = [...unsent, ...messages];
  const lastRead = own.find(({ sequence }) => sequence <= readUpTo[otherSide[role]]);

  function renderLine(line: Line, index: number): ReactElement {
    if (!('id' in line)) return <UnsentRow unsent={line} />;
    const before = messages[index - unsent.length + 1];
    return (
      <MessageRow
        message={line}
        from={line.by === role ? undefined : name}
        startsDay={!before || !dayjs(line.createdAt).isSame(before.createdAt, 'day')}
        isLastRead={line === lastRead}
      />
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
  return (
    <View role="log" aria-label={t('chat.title')} style={styles.thread}>
      <Transcript
        lines={lines}
        keyOf={(line) => ('id' in line ? line.id : line.key)}
        renderLine={renderLine}
        head={<PagingFooter query={query} />}
        onHeadReached={() => void loadMore(query)}
        justWritten={unsent[0]?.key}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  thread: { flex: 1, width: '100%', maxWidth: theme.size.form, alignSelf: 'center' },
}));
