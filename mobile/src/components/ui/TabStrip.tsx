import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props<Name> {
  tabs: readonly { name: Name; label: string; count?: number }[];
  active: Name;
  onChange: (name: Name) => void;
}

const centred = { flexGrow: 1, justifyContent: 'center' } as const;

type Side = 'back' | 'forward';

/** Says that more tabs lie this way. A keyboard and a screen reader reach them without it. */
function EdgeArrow({ side, onPress }: { side: Side; onPress: () => void }): ReactNode {
  return (
    <Pressable aria-hidden tabIndex={-1} style={styles.arrow(side)} onPress={onPress}>
      <Icon name={side === 'back' ? 'chevron-back' : 'chevron-forward'} size={20} color="muted" />
    </Pressable>
  );
}

// An end this near hides only the strip's padding.
const nearEnd = 16;

/** Underlined tabs for the parts of one screen. Where they do not fit, they scroll to the active one. */
export function TabStrip<Name extends string>({ tabs, active, onChange }: Props<Name>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [middles, setMiddles] = useState<Partial<Record<Name, number>>>({});
  const middle = middles[active];
  const [shownWidth, setShownWidth] = useState(width);
  const [fullWidth, setFullWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const scrollBy = (x: number): void => scroller.current?.scrollTo({ x: Math.max(0, offset + x) });
  useEffect(() => {
    if (middle) scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={centred}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setShownWidth(nativeEvent.layout.width)}
        onContentSizeChange={setFullWidth}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ name, label, count }) => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === active}
              style={styles.tab(name === active)}
              onLayout={({ nativeEvent: { layout } }) =>
                setMiddles((known) => ({ ...known, [name]: layout.x + layout.width / 2 }))
              }
              onPress={() => onChange(name)}
            >
              <AppText
                size="small"
                bold={name === active}
                color={name === active ? 'text' : 'muted'}
              >
                {label}
              </AppText>
              <CountBadge count={count} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
      {offset > nearEnd && <EdgeArrow side="back" onPress={() => scrollBy(-shownWidth / 2)} />}
      {fullWidth - shownWidth - offset > nearEnd && (
        <EdgeArrow side="forward" onPress={() => scrollBy(shownWidth / 2)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    marginBottom: theme.space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
  },
  arrow: (side: Side) => ({
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: side === 'back' ? 0 : undefined,
    right: side === 'back' ? undefined : 0,
    width: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.background,
  }),
  tabs: { flexDirection: 'row', gap: theme.space.lg, paddingHorizontal: theme.space.lg },
  tab: (active: boolean) => ({
    flexDirection: 'row',
    gap: theme.space.xs,
    justifyContent: 'center',
    alignItems: 'center',
    borderBottomWidth: 2,
    borderColor: active ? theme.colors.accent : theme.colors.background,
  }),
}));
