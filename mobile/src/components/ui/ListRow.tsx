import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';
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
  const content = (
    <>
      {leading}
      <Stack fill gap="xs">
        {typeof title === 'string' ? (
          <AppText bold numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle && (
          <AppText size="small" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {children}
      </Stack>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.sm,
  },
}));
