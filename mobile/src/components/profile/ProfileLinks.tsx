import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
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

/** Half the width, or more when the label needs more. */
export function ProfileLink({ icon, label, count, onPress }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} size={22} />
      <AppText bold size="small" style={styles.label}>
        {label}
      </AppText>
      <CountBadge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '48.5%',
    maxWidth: '100%',
    minHeight: 56,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.box,
  },
  label: { flexGrow: 1 },
}));
