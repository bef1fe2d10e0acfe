export default {
  title: 'Notifications',
  withUnread: 'Notifications, {{number}} unread',
  unreadMark: 'Unread',
  markAll: 'Mark all as read',
  none: 'Nothing new',
  noneHint: 'News of your offers, orders, repairs and messages appears here.',
  types: {
    order: 'Orders',
    message: 'Messages',
    offer: 'Offers',
    repair: 'Repairs',
    update: 'Updates',
  },
  push: {
    title: 'Push notifications',
    hint: 'Choose what your phone tells you about. The list under the bell always shows everything.',
    invite: 'Hear of an answer as soon as it comes, even when the app is closed.',
    turnOn: 'Allow notifications',
    denied: 'This phone blocks the app’s notifications. You can allow them in its settings.',
  },
};
