import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useOnline } from '../../lib/online';
import { loadMore, PagingFooter } from './paging';
import { useBottomInset, type ColumnWidth } from './Screen';
import { SheetParts } from './sheetParts';
import { RowsSkeleton } from './Skeleton';
import { Awaiting, EmptyState, type EmptyStateProps } from './States';

interface Props<Item> {
  /** From `usePaged`. */
  query: UseInfiniteQueryResult<Item[]>;
  /** Keep it the same between renders, so that only the rows that changed are drawn again. */
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement;
  skeleton?: ReactElement;
  columns?: number;
  width?: ColumnWidth;
}

const idOf = ({ id }: { id: string }): string => id;
const staysPut = { disabled: true };

/** A list that pages as it is scrolled, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton = <RowsSkeleton />,
  columns,
  width = 'form',
}: Props<Item>): ReactNode {
  const { theme } = useUnistyles();
  const window = useWindowDimensions();
  const bottomInset = useBottomInset();
  const isOnline = useOnline();
  const { Scroller } = use(SheetParts);
  const [listWidth, setListWidth] = useState(window.width);
  const [pulled, setPulled] = useState(false);

  // Read here, because a query redraws only for the properties that have been read.
  const { isPlaceholderData } = query;
  // The old rows of a search cannot page, and the list says only once that their end was reached.
  const endedOnOldRows = useRef(false);
  function onEndReached(): void {
    endedOnOldRows.current = isPlaceholderData;
    void loadMore(query);
  }
  useEffect(() => {
    if (endedOnOldRows.current) onEndReached();
  });

  function refresh(): void {
    setPulled(isOnline);
    void query.refetch().finally(() => setPulled(false));
  }

  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width || listWidth)}
    >
      <FlashList
        data={query.data}
        renderItem={renderItem}
        keyExtractor={idOf}
        numColumns={columns}
        renderScrollComponent={Scroller}
        // A keyboard can then scroll rows that are not buttons.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={staysPut}
        contentContainerStyle={{
          paddingHorizontal: theme.space.lg + Math.max(0, listWidth - theme.size[width]) / 2,
          paddingBottom: theme.space.lg + bottomInset,
        }}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshing={pulled}
        // In a sheet, pulling down closes it.
        onRefresh={Scroller ? undefined : refresh}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          query.data ? <EmptyState {...empty} /> : <Awaiting query={query} skeleton={skeleton} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <PagingFooter query={query} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { flex: 1 },
  header: { paddingVertical: theme.space.xs },
  footer: { paddingTop: theme.space.lg },
}));
