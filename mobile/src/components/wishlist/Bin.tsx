import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../ui/Icon';

/** What a swipe uncovers. */
export function Bin({ width }: { width: DimensionValue }): ReactNode {
  return (
    <View style={[styles.bin, { width }]}>
      <Icon name="trash-outline" color="background" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bin: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.danger,
  },
}));
