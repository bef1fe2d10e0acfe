import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { useLargeText } from '../ui/largeText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

export function ProfileLinks({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap spread>
      {children}
    </Row>
  );
}

interface Props {
  icon: IconName;
  label: string;
  /** How many things wait there for this person. */
  count?: number;
  onPress: () => void;
}

/** Half the width. The count sits beside the icon, so that a long label has the whole line. */
export function ProfileLink({ icon, label, count, onPress }: Props): ReactNode {
  const isLarge = useLargeText();
  return (
    <Touchable onPress={onPress} style={styles.link(isLarge)}>
      <Icon name={icon} size={22} />
      <AppText bold size="small">
        {label}
      </AppText>
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: (alone: boolean) => ({
    width: alone ? '100%' : '48.5%',
    alignItems: 'flex-start',
    gap: theme.space.xs,
    padding: theme.space.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.box,
  }),
  count: { position: 'absolute', top: theme.space.md, right: theme.space.md },
}));
