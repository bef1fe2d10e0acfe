import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useLargeText } from './largeText';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  /** A string is bold and cut off after two lines. */
  title: string | ReactElement;
  subtitle?: string;
  /** A thumbnail, an avatar or an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** Makes the row a button, with an arrow. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
}: Props): ReactNode {
  // Large text needs the row's whole width, and more lines to say as much.
  const isLarge = useLargeText();
  const lines = isLarge ? 4 : 2;
  const content = (
    <>
      {leading}
      <Stack fill gap="xs">
        {typeof title === 'string' ? (
          <AppText bold numberOfLines={lines}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle && (
          <AppText size="small" color="muted" numberOfLines={lines}>
            {subtitle.replace(/\n+/g, ' ')}
          </AppText>
        )}
        {children}
        {isLarge && trailing && <Row>{trailing}</Row>}
      </Stack>
      {!isLarge && trailing}
    </>
  );
  if (!onPress) return <View style={styles.row(isLarge)}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row(isLarge)}>
      {content}
      {!isLarge && <Icon name="chevron-forward" size={20} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (tall: boolean) => ({
    flexDirection: 'row',
    alignItems: tall ? 'flex-start' : 'center',
    gap: theme.space.md,
    paddingVertical: tall ? theme.space.md : theme.space.sm,
  }),
}));
