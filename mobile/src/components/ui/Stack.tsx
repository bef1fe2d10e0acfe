import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Space } from '../../styles/themes';
import { useLargeText } from './largeText';

interface Props extends ViewProps {
  gap?: Space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Children one above the other. */
export function Stack({ gap = 'lg', fill = false, style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.spaced(gap), fill && styles.fill, style]} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the children apart. */
  spread?: boolean;
}

/** Children side by side. */
export function Row({
  gap = 'sm',
  fill = false,
  wrap = false,
  spread = false,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[styles.spaced(gap), styles.row(wrap, spread), fill && styles.fill, style]}
    />
  );
}

/** Children in columns of equal width, or one above the other when the text is large. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isLarge = useLargeText();
  return (
    <Stack gap="sm" style={!isLarge && styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={!isLarge && styles.fill}>{child}</View>,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  spaced: (gap: Space | 'none') => ({ gap: gap === 'none' ? 0 : theme.space[gap] }),
  fill: { flex: 1, minWidth: 0 },
  columns: { flexDirection: 'row' },
  row: (wrap: boolean, spread: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  }),
}));
