import {
  notificationTarget,
  pushDevice,
  type PushDevice,
} from '@marketplace/contract/notifications';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
  type DevicePushToken,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { currentLocale } from '../i18n';
import type { PushPermission, PushReceiver } from './pushReceiver';

function deviceOf({ type, data }: DevicePushToken): PushDevice {
  return pushDevice.parse({ platform: type, token: data as unknown });
}

async function permission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

/** Android shows pushes, and may show its permission prompt, only once there is a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync('default', {
    name: currentLocale().t('notifications.title'),
    importance: AndroidImportance.HIGH,
  });
}

export const pushReceiver: PushReceiver = {
  permission,

  async askPermission() {
    await openChannel();
    await requestPermissionsAsync();
  },

  async token() {
    if ((await permission()) !== 'granted') return undefined;
    await openChannel();
    return deviceOf(await getDevicePushTokenAsync());
  },

  onTokenChange(listener) {
    const subscription = addPushTokenListener((token) => listener(deviceOf(token)));
    return () => subscription.remove();
  },

  onReceive(handler) {
    function receive({ request }: Notification, tapped: boolean): void {
      const { data: target } = notificationTarget.safeParse(request.content.data);
      if (target) handler({ target, tapped });
    }
    function follow({ notification }: NotificationResponse): void {
      // The system keeps the last tap, which would open its screen again after the next sign-in.
      clearLastNotificationResponse();
      receive(notification, true);
    }

    const tapThatLaunched = getLastNotificationResponse();
    if (tapThatLaunched) follow(tapThatLaunched);
    const subscriptions = [
      addNotificationReceivedListener((notification) => receive(notification, false)),
      addNotificationResponseReceivedListener(follow),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async forget() {
    await Promise.allSettled([unregisterForNotificationsAsync(), dismissAllNotificationsAsync()]);
  },
};
