import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import app from '../../app.json';
import { askPushPermission, keepPushRegistered, pushGateway } from '../../src/api/push';
import { online } from '../../src/lib/online';
import { pushReceiver } from '../../src/lib/push/receiver';

jest.mock('expo-notifications', () => {
  const subscribing = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    addNotificationReceivedListener: subscribing(),
    addNotificationResponseReceivedListener: subscribing(),
    addPushTokenListener: subscribing(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
  };
});

const system = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const server = jest.fn();
const settle = () => new Promise((resolve) => setTimeout(resolve));
const registered = () => server.mock.calls.map(([, { body }]) => JSON.parse(body));
const permit = (granted: boolean, canAskAgain = true) =>
  system.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

beforeEach(() => {
  jest.clearAllMocks();
  server.mockResolvedValue({ status: 200, text: async () => '{"ok":true}' });
  globalThis.fetch = server;
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'first' });
});

test('nothing is asked or registered at launch, and the token follows a yes', async () => {
  permit(false);
  const stop = keepPushRegistered();
  await settle();
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(registered()).toEqual([]);

  system.requestPermissionsAsync.mockImplementation(async () => {
    expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
    permit(true);
  });
  await askPushPermission();
  await settle();
  expect(server.mock.calls[0][0]).toMatch(/\/api\/push\/device$/);
  expect(registered()).toEqual([{ platform: Platform.OS, token: 'first' }]);
  stop();
});

test('a push that names no channel comes on the one that the app opens', async () => {
  await pushReceiver.askPermission();
  const [, { defaultChannel }] = app.expo.plugins.find(([name]) => name === 'expo-notifications');
  expect(system.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === 'android' ? [defaultChannel] : [],
  );
});

test('a refusal that cannot be asked again counts as denied, and gives no token', async () => {
  permit(false, false);
  expect(await pushReceiver.permission()).toBe('denied');
  expect(await pushReceiver.token()).toBeUndefined();
});

test('a token waits out being offline, is replaced when it changes, and is voided at sign-out', async () => {
  permit(true);
  online.set(false);
  const stop = keepPushRegistered();
  await settle();
  expect(registered()).toEqual([]);
  online.set(true);
  await settle();
  system.addPushTokenListener.mock.calls[0][0]({ type: Platform.OS, data: 'second' });
  await settle();
  expect(registered().map(({ token }) => token)).toEqual(['first', 'second']);

  stop();
  expect(system.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that launched the app is followed, then later pushes, but no foreign ones', () => {
  const id = '3f1d2c4b-5a69-4788-9a0b-1c2d3e4f5a6b';
  const target = { refKind: 'offer', refId: id };
  const push = (data: object) => ({ request: { content: { data } } });
  system.getLastNotificationResponse.mockReturnValueOnce({ notification: push(target) });
  const handler = jest.fn();
  pushGateway.onReceive(handler);
  expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  system.addNotificationReceivedListener.mock.calls[0][0](push(target));
  const tap = system.addNotificationResponseReceivedListener.mock.calls[0][0];
  tap({ notification: push({ url: 'https://example.com' }) });
  tap({ notification: push(target) });
  expect(handler.mock.calls.flat()).toEqual(
    [true, false, true].map((tapped) => ({ target, tapped })),
  );
});
