import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a role, a thumb-sized target and a pressed look. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // In a browser the space bar presses only buttons, unless it is taught the rest.
  const spaceBar = ['radio', 'checkbox', 'switch', 'tab'].includes(role) && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...spaceBar}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target(props.disabled ? 0.45 : pressed ? 0.6 : 1), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: (opacity: number) => ({
    minHeight: theme.size.target,
    minWidth: theme.size.target,
    opacity,
  }),
}));
