import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useMayBeReadAloud } from '../../lib/readAloud';

interface Props<Line> {
  /** Newest first. */
  lines: Line[];
  keyOf: (line: Line) => string;
  renderLine: (line: Line, index: number) => ReactElement;
  /** Stands above the oldest line. */
  head: ReactElement;
  onHeadReached: () => void;
  /** The newest line comes into view whenever this has a new value. */
  justWritten: string | undefined;
}

/** Someone who has scrolled back further than this keeps their place when a message comes. */
const followsWithin = 120;
const keepsPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: followsWithin };

const scrolling = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;

// FlashList cannot be inverted, and inverting is what keeps the newest above the keyboard.
function Inverted<Line>(props: Props<Line>): ReactNode {
  const { lines, keyOf, renderLine, head, onHeadReached, justWritten } = props;
  const { space } = useUnistyles().theme;
  const list = useRef<FlatList<Line>>(null);
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [justWritten]);
  return (
    <FlatList
      {...scrolling}
      ref={list}
      inverted
      data={lines}
      renderItem={({ item, index }) => <View>{renderLine(item, index)}</View>}
      keyExtractor={keyOf}
      initialNumToRender={20}
      contentContainerStyle={{ padding: space.lg }}
      maintainVisibleContentPosition={keepsPlace}
      onEndReached={onHeadReached}
      onEndReachedThreshold={1}
      ListFooterComponent={head}
    />
  );
}

function InReadingOrder<Line>(props: Props<Line>): ReactNode {
  const { lines, keyOf, renderLine, head, onHeadReached, justWritten } = props;
  const { space } = useUnistyles().theme;
  const scroller = useRef<ScrollView>(null);
  const place = useRef({ top: 0, height: 0, contentHeight: 0, follows: true, oldest: '' });
  const oldestLine = lines.at(-1);
  const oldest = oldestLine ? keyOf(oldestLine) : '';

  function scrollTo(top: number): void {
    place.current.top = Math.max(0, top);
    scroller.current?.scrollTo({ y: place.current.top, animated: false });
    if (top < place.current.height) onHeadReached();
  }

  function resize(size: { height: number } | { contentHeight: number }): void {
    const before = place.current;
    const now = (place.current = { ...before, ...size, oldest });
    // Either size may come first, and a thread without its content's would seem to be at its head.
    if (now.contentHeight === 0) return;
    if (now.follows) scrollTo(now.contentHeight - now.height);
    // Earlier lines have come in above, and must not push the reader's place down.
    else if (oldest !== before.oldest) scrollTo(now.top + now.contentHeight - before.contentHeight);
  }

  useEffect(() => {
    if (!justWritten) return;
    place.current.follows = true;
    scroller.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <ScrollView
      {...scrolling}
      ref={scroller}
      style={styles.scroller}
      contentContainerStyle={{ padding: space.lg, flexGrow: 1, justifyContent: 'flex-end' }}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) => resize({ height: layout.height })}
      onContentSizeChange={(_, contentHeight) => resize({ contentHeight })}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const { height, contentHeight } = place.current;
        place.current.top = contentOffset.y;
        place.current.follows = contentHeight - height - contentOffset.y < followsWithin;
        if (contentOffset.y < height) onHeadReached();
      }}
    >
      {head}
      {lines
        .map((line, index) => <View key={keyOf(line)}>{renderLine(line, index)}</View>)
        .reverse()}
    </ScrollView>
  );
}

/** A thread's lines, the newest at the foot. A screen reader would read an inverted list backwards. */
export function Transcript<Line>(props: Props<Line>): ReactNode {
  return useMayBeReadAloud() ? <InReadingOrder {...props} /> : <Inverted {...props} />;
}

// Some browsers would keep the place as well, and so move it twice.
const styles = StyleSheet.create({ scroller: { _web: { overflowAnchor: 'none' } } });
