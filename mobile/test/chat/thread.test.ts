import type { Message } from '@marketplace/contract/chat';
import type { Page } from '@marketplace/contract/fields';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient, recordKey } from '../../src/api/cache';
import { placeMessage } from '../../src/api/chat';

const key = recordKey('conversation', 'chat', 'messages');
const numbered = (sequence: number) =>
  ({ id: `message-${sequence}`, conversationId: 'chat', sequence }) as Message;

function hold(sequences: number[], nextCursor: string | null = null) {
  const pages = [{ items: sequences.map(numbered), nextCursor }];
  queryClient.setQueryData(key, { pages, pageParams: [null] });
}

function thread() {
  const state = queryClient.getQueryState<InfiniteData<Page<Message>>>(key);
  const sequences = state?.data?.pages[0]?.items.map(({ sequence }) => sequence);
  return { sequences, needsFetch: state?.isInvalidated };
}

afterEach(() => queryClient.clear());

test('the next message is shown once, without a fetch', () => {
  hold([2, 1]);
  [3, 3, 2].map(numbered).forEach(placeMessage);
  expect(thread()).toEqual({ sequences: [3, 2, 1], needsFetch: false });
});

test('a gap is fetched, however many messages follow it', () => {
  hold([1]);
  [4, 5, 3].map(numbered).forEach(placeMessage);
  expect(thread()).toEqual({ sequences: [5, 4, 3, 1], needsFetch: true });
});

test('the late confirmation of an old message stays out of the newest page', () => {
  hold([41, 40], 'more');
  placeMessage(numbered(7));
  expect(thread()).toEqual({ sequences: [41, 40], needsFetch: false });
});
