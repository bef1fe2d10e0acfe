import * as system from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from '../../src/lib/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(() => Promise.reject(new Error('Not on this version'))),
}));

test('Android gives its own touch feedback, and never runs the vibration motor', () => {
  for (const feel of Object.values(haptics)) feel();
  const asked = [system.impactAsync, system.notificationAsync, system.performAndroidHapticsAsync];
  expect(asked.map((call) => jest.mocked(call).mock.calls.flat())).toEqual(
    Platform.OS === 'android'
      ? [[], [], ['virtual-key', 'confirm', 'reject']]
      : [['light'], ['success', 'error'], []],
  );
});
