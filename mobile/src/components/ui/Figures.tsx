import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';

/** Holds `Figure`s side by side, for as long as they fit. */
export function Figures({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.figures}>{children}</View>;
}

interface FigureProps {
  label: string;
  value: string;
  /** A line under the value. */
  remark?: string;
  /** Another figure has taken its place. */
  superseded?: boolean;
}

/** An amount that deserves a glance: a balance, a price, a quote. */
export function Figure({ label, value, remark, superseded }: FigureProps): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <AppText size="small" color="muted">
        {label}
      </AppText>
      <AppText size="title" bold={!superseded} color={superseded ? 'muted' : 'text'}>
        {value}
      </AppText>
      {remark && <AppText size="small">{remark}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  figure: {
    flexGrow: 1,
    minWidth: '48%',
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));
