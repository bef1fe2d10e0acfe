import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { haptics } from './haptics';

export type ToastKind = 'success' | 'failure' | 'info';

export function showToast(message: string, kind: ToastKind = 'success'): void {
  if (kind !== 'info') haptics[kind]();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'failure' ? 6000 : 3000 });
}
