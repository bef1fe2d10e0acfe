import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Bone, Skeleton } from '../ui/Skeleton';

/** A detail's picture over its facts, or beside them on a tablet. */
export function DealLayout({
  picture,
  children,
}: {
  picture: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{picture}</View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

export function DealSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Bone height={64} />
      <DealLayout picture={<Bone height="square" />}>
        <Bone width="60%" height={24} />
        <Bone width="35%" height={32} />
        <Bone height={120} />
      </DealLayout>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  columns: { flexDirection: { phone: 'column', tablet: 'row' }, gap: theme.space.xl },
  column: {
    flexGrow: { phone: 0, tablet: 1 },
    flexBasis: { phone: 'auto', tablet: 0 },
    minWidth: 0,
    gap: theme.space.xl,
  },
}));
