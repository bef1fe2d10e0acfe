import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { haptics } from '../../lib/haptics';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { useLargeText } from './largeText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; meaning: string; disabled?: boolean }[];
  value: Value | '';
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** One choice among a few, each with a line that says what it means. */
export function ExplainedChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: Props<Value>): ReactNode {
  const isLarge = useLargeText();
  return (
    <FieldFrame label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const chosen = option.value === value && !option.disabled;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              disabled={option.disabled}
              style={[styles.option(chosen, isLarge), option.disabled && styles.unavailable]}
              onPress={() => {
                haptics.tap();
                onChange(option.value);
              }}
            >
              <AppText
                size="small"
                bold
                color={chosen ? 'background' : option.disabled ? 'muted' : 'text'}
              >
                {option.label}
              </AppText>
              <AppText size="small" color={chosen ? 'background' : 'muted'}>
                {option.meaning}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { alignItems: 'stretch' },
  // Not faded, because its line says why it cannot be chosen.
  unavailable: { opacity: 1, borderStyle: 'dashed' },
  option: (chosen: boolean, alone: boolean) => ({
    flexGrow: 1,
    flexBasis: alone ? '100%' : '45%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 1,
    borderColor: chosen ? theme.colors.text : theme.colors.border,
    borderRadius: theme.radius.box,
    backgroundColor: chosen ? theme.colors.text : 'transparent',
  }),
}));
