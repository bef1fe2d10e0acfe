import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { haptics } from '../../lib/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  selected = false,
  icon,
  onPress,
  style,
  ...props
}: ChipProps): ReactNode {
  const ink = selected ? 'background' : 'text';
  return (
    <Touchable
      {...props}
      style={[styles.chip(selected), style]}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <AppText size="small" color={ink}>
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few. Put it in a `FieldFrame` to give it a visible label and an error. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (selected: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    maxWidth: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: selected ? theme.colors.text : theme.colors.border,
    backgroundColor: selected ? theme.colors.text : 'transparent',
  }),
}));
