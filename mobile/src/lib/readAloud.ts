import { AccessibilityInfo } from 'react-native';
import { observable, useObservable } from './observable';

// A browser never tells, so react-native-web always answers yes.
const screenReaderIsOn = observable(false);
void AccessibilityInfo.isScreenReaderEnabled().then(screenReaderIsOn.set);
AccessibilityInfo.addEventListener('screenReaderChanged', screenReaderIsOn.set);

export function useMayBeReadAloud(): boolean {
  return useObservable(screenReaderIsOn);
}
