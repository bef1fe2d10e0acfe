import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// The iOS calls would run the vibration motor here, even with touch feedback switched off.
// Before Android 11 there is no feedback for success or failure, and asking for it is refused.
const feedback = (kind: AndroidHaptics) => (): void =>
  void performAndroidHapticsAsync(kind).catch(() => undefined);

export const haptics = {
  tap: feedback(AndroidHaptics.Virtual_Key),
  success: feedback(AndroidHaptics.Confirm),
  failure: feedback(AndroidHaptics.Reject),
};
