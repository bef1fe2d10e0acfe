import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const notificationScreens = {
  Notifications: {
    screen: lazyScreen(() => import('./NotificationsScreen')),
    linking: 'notifications',
    options: titled('notifications.title'),
  },
};
