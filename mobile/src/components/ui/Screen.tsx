import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { FieldErrors, useRevealFirstError } from './fieldErrors';

/** Inside the tabs: how much of a screen's foot lies under the tab bar. */
export const TabBarOverlap = createContext<number | undefined>(undefined);

/** The room that content leaves for the home bar or the tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarOverlap) ?? bottom;
}

export type ColumnWidth = 'form' | 'grid';

/** Content with the screen's margins, centred and no wider than a form or a grid may be. */
export function Column({
  width = 'form',
  children,
}: {
  width?: ColumnWidth;
  children: ReactNode;
}): ReactNode {
  return <View style={styles.column(width)}>{children}</View>;
}

export interface ScreenProps {
  children: ReactNode;
  width?: ColumnWidth;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  scrolls?: boolean;
  /** Whenever this number rises, the first field with an error scrolls into view. */
  refusals?: number;
  /** Whenever this changes, the content scrolls back to its start. */
  phase?: string;
}

/** The frame of a screen: safe areas, margins, scrolling and the keyboard. */
export function Screen({
  children,
  width,
  footer,
  scrolls = true,
  refusals = 0,
  phase,
}: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const { scroller, content, fieldsInError } = useRevealFirstError(refusals);
  useEffect(() => {
    if (phase) scroller.current?.scrollTo({ y: 0 });
  }, [phase, scroller]);

  return (
    <View
      ref={frame}
      role="main"
      style={styles.screen}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top - bottomInset}
        style={styles.fill}
      >
        {scrolls ? (
          <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
            <View
              ref={content}
              collapsable={false}
              style={styles.clearOf(footer ? 0 : bottomInset)}
            >
              <FieldErrors value={fieldsInError}>
                <Column width={width}>{children}</Column>
              </FieldErrors>
            </View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, styles.clearOf(bottomInset)]}>
            <View style={styles.footerColumn}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.background,
  },
  fill: { flex: 1 },
  clearOf: (inset: number) => ({ paddingBottom: inset }),
  column: (width: ColumnWidth) => ({
    width: '100%',
    maxWidth: theme.size[width],
    alignSelf: 'center',
    gap: theme.space.xl,
    padding: theme.space.lg,
  }),
  footer: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.colors.border },
  footerColumn: {
    width: '100%',
    maxWidth: theme.size.form,
    alignSelf: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
}));
