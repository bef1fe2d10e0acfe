import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Whether screens reach under the tab bar and show through it. */
export const tabBarFloats: boolean = false;

export function TabBarGround(): ReactNode {
  return <View style={styles.ground} />;
}

const styles = StyleSheet.create((theme) => ({
  ground: { flex: 1, backgroundColor: theme.colors.background },
}));
