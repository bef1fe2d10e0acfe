import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';
import { useTextScale } from '../../lib/textScale';
import type { ToastKind } from '../../lib/toasts';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

function toastWith(icon: IconName): (params: ToastConfigParams<unknown>) => ReactNode {
  return function ToastBody({ text1, isVisible }) {
    return (
      <Row role="status" pointerEvents="none">
        {isVisible && (
          <Row style={styles.toast}>
            <Icon name={icon} size={20} color="background" />
            <AppText size="small" color="background">
              {text1}
            </AppText>
          </Row>
        )}
      </Row>
    );
  };
}

const config = {
  success: toastWith('checkmark-circle'),
  failure: toastWith('alert-circle'),
  info: toastWith('information-circle'),
} satisfies Record<ToastKind, unknown>;

/** Clears the tab bar and a pinned button with a line of text, such as the cart's total. */
const liftFor = (textScale: number): number => 120 + 48 * textScale;

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const lift = liftFor(useTextScale());
  return <Toast config={config} position="bottom" bottomOffset={bottom + lift} swipeable={false} />;
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    flexShrink: 1,
    maxWidth: theme.size.form,
    marginHorizontal: theme.space.lg,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.text,
  },
}));
