import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { Button } from './Button';
import { Spinner } from './Spinner';

/** A refetch that is under way goes first; paging then continues from its fresh cursor. */
async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isPlaceholderData) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

/** For reaching a list's end. A failure waits for the button, whose coming reaches the end again. */
export async function loadMore(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.isFetchNextPageError) await loadNextPage(query);
}

/** What stands at the end of a list while its next page loads, or when that failed. */
export function PagingFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useLocale();
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError) return null;
  return <Button kind="outline" label={t('app.retry')} onPress={() => void loadNextPage(query)} />;
}
