import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { haptics } from '../../lib/haptics';
import { AppText } from './AppText';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the knob is only its picture. */
export function SwitchRow({ label, hint, value, onChange, disabled = false }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      style={[styles.row, disabled && styles.legible]}
      onPress={() => {
        haptics.tap();
        onChange(!value);
      }}
    >
      <Stack fill gap="xs">
        <AppText color={disabled ? 'muted' : 'text'}>{label}</AppText>
        {hint && (
          <AppText size="small" color="muted">
            {hint}
          </AppText>
        )}
      </Stack>
      <View style={styles.track(value, disabled)}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.lg },
  legible: { opacity: 1 },
  track: (on: boolean, disabled: boolean) => ({
    opacity: disabled ? 0.45 : 1,
    width: 50,
    padding: 3,
    alignItems: on ? 'flex-end' : 'flex-start',
    borderRadius: theme.radius.pill,
    backgroundColor: on ? theme.colors.success : theme.colors.muted,
  }),
  knob: {
    width: 24,
    height: 24,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.background,
  },
}));
