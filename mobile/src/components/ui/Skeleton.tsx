import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View, type DimensionValue } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { Row, Stack } from './Stack';

/** Holds `Bone`s laid out like the content to come, and makes them pulse. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('app.loading')} style={{ opacity }}>
      <Stack>{children}</Stack>
    </Animated.View>
  );
}

interface BoneProps {
  width?: DimensionValue;
  height?: number | 'square';
}

export function Bone({ width = '100%', height = 16 }: BoneProps): ReactNode {
  return <View style={styles.bone(width, height)} />;
}

/** `leading` is the width of the picture that leads each row, 0 for none. */
export function RowsSkeleton({ leading = 75 }: { leading?: number }): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3, 4].map((row) => (
        <Row key={row} gap="md" style={row === 0 && styles.firstRow}>
          {leading > 0 && <Bone width={leading} height="square" />}
          <Stack fill gap="sm">
            <Bone width="70%" />
            <Bone width="45%" />
            <Bone width="25%" />
          </Stack>
        </Row>
      ))}
    </Skeleton>
  );
}

/** For labelled fields, and for boxes under headings. */
export function BoxesSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[120, 48, 96].map((height) => (
        <Stack key={height} gap="sm">
          <Bone width="35%" />
          <Bone height={height} />
        </Stack>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  firstRow: { marginTop: theme.space.sm },
  bone: (width: DimensionValue, height: number | 'square') => ({
    width,
    height: height === 'square' ? undefined : height,
    aspectRatio: height === 'square' ? 1 : undefined,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  }),
}));
