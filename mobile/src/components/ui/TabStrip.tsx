import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { CountBadge } from './Badge';
import { Touchable } from './Touchable';

interface Props<Name> {
  tabs: readonly { name: Name; label: string; count?: number }[];
  active: Name;
  onChange: (name: Name) => void;
}

const centred = { flexGrow: 1, justifyContent: 'center' } as const;

/** Underlined tabs for the parts of one screen. Where they do not fit, they scroll to the active one. */
export function TabStrip<Name extends string>({ tabs, active, onChange }: Props<Name>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [middles, setMiddles] = useState<Partial<Record<Name, number>>>({});
  const middle = middles[active];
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
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    marginBottom: theme.space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
  },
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
