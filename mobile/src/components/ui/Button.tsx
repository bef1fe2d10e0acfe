import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Color } from '../../styles/themes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const looks = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  ink: { fill: 'text', edge: 'text', ink: 'background' },
  outline: { edge: 'border', ink: 'text' },
  danger: { edge: 'danger', ink: 'danger' },
  link: { ink: 'tint' },
} satisfies Record<string, Look>;

const disabledLook: Look = { fill: 'surface', edge: 'surface', ink: 'muted' };

interface Look {
  fill?: Color;
  edge?: Color;
  ink: Color;
}

export type ButtonKind = keyof typeof looks;

export interface ButtonProps extends TouchableProps {
  label: string;
  /** A screen has one `primary`. */
  kind?: ButtonKind;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** For a narrow place, such as a grid's tile. */
  compact?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy = false,
  compact = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { fill, edge, ink }: Look = props.disabled ? disabledLook : looks[kind];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button(fill, edge, compact), props.disabled && styles.legible, style]}
    >
      {busy ? (
        <View aria-hidden>
          <Spinner color={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText size={compact ? 'small' : 'body'} bold centered color={ink}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: Color;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (fill: Color | undefined, edge: Color | undefined, compact: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    maxWidth: '100%',
    minHeight: compact ? theme.size.target : theme.size.control,
    paddingHorizontal: compact ? theme.space.sm : theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: edge ? theme.colors[edge] : 'transparent',
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
  }),
  // Not faded, because its label may be the only word of why, as "Sold out" is.
  legible: { opacity: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
}));
