import {
  chatRoutes,
  type ChatContext,
  type ChatParty,
  type Conversation,
  type Message,
} from '@marketplace/contract/chat';
import type { Page } from '@marketplace/contract/fields';
import {
  skipToken,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listKey, queryClient, recordKey, refresh, showRecord } from './cache';
import { call } from './client';
import { usePaged, type Paged } from './hooks';

const threadKey = (id: string): QueryKey => recordKey('conversation', id, 'messages');

/** Without a role, the conversations on both sides. */
export function useConversations(role?: ChatParty): Paged<Conversation> {
  return usePaged(listKey('conversation', role), (cursor, signal) =>
    call(chatRoutes.listConversations, { query: { role, cursor }, signal }),
  );
}

export function useUnreadConversations(role?: ChatParty): number {
  const { data = { buyer: 0, store: 0 } } = useQuery({
    queryKey: listKey('conversation', 'unread'),
    queryFn: ({ signal }) => call(chatRoutes.countUnreadConversations, { signal }),
  });
  return role ? data[role] : data.buyer + data.store;
}

/** The id of a context's conversation, which is started if need be and never changes. */
export function useConversationId(context: ChatContext): UseQueryResult<string> {
  return useQuery({
    queryKey: ['conversationId', context],
    staleTime: 'static',
    async queryFn({ signal }) {
      const conversation = await call(chatRoutes.openConversation, { body: context, signal });
      showRecord('conversation', conversation);
      return conversation.id;
    },
  });
}

export function useConversation(id: string | undefined): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: recordKey('conversation', id ?? ''),
    queryFn: id
      ? ({ signal }) => call(chatRoutes.readConversation, { params: { id }, signal })
      : skipToken,
  });
}

/** Newest first. */
export function useMessages(id = ''): Paged<Message> {
  return usePaged(
    threadKey(id),
    (cursor, signal) =>
      call(chatRoutes.listMessages, { params: { id }, query: { cursor }, signal }),
    { enabled: id !== '' },
  );
}

/** Refetches the markers, counts and previews, but not the messages. */
export function refreshConversation(id: string): void {
  void refresh({ queryKey: recordKey('conversation', id), exact: true });
  void refresh({ queryKey: listKey('conversation') });
}

/** Puts a message in its place in the thread, once, and fetches any that are missing before it. */
export function placeMessage(message: Message): void {
  const queryKey = threadKey(message.conversationId);
  const state = queryClient.getQueryState<InfiniteData<Page<Message>>>(queryKey);
  const [latest, ...older] = state?.data?.pages ?? [];
  if (!state?.data || !latest) return void refresh({ queryKey });

  const { items } = latest;
  const isOlder = latest.nextCursor !== null && message.sequence < (items.at(-1)?.sequence ?? 0);
  if (isOlder || items.some(({ id }) => id === message.id)) return;

  const placed = [message, ...items].sort((a, b) => b.sequence - a.sequence);
  queryClient.setQueryData(queryKey, {
    ...state.data,
    pages: [{ ...latest, items: placed }, ...older],
  });
  const leavesGap = message.sequence > (items[0]?.sequence ?? 0) + 1;
  // A fetch that is under way would write over it, and writing has cleared the mark of staleness.
  if (leavesGap || state.isInvalidated || state.fetchStatus !== 'idle') void refresh({ queryKey });
}
