import { z } from 'zod';
import { done, id, page, pageQuery, timestamp } from './fields';
import { recordKinds } from './records';
import { defineRoutes } from './route';

export const notificationTypes = ['order', 'message', 'offer', 'repair', 'update'] as const;
export type NotificationType = (typeof notificationTypes)[number];

/** What a notification or a push opens. */
export const notificationTarget = z.object({ refKind: z.enum(recordKinds), refId: id });
export type NotificationTarget = z.infer<typeof notificationTarget>;

export const notification = z
  .object({
    id,
    userId: id,
    ...notificationTarget.shape,
    type: z.enum(notificationTypes),
    text: z.string().describe("In the reader's language"),
    read: z.boolean(),
    createdAt: timestamp,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notification>;

export const pushToggles = z.record(z.enum(notificationTypes), z.boolean());
export type PushToggles = z.infer<typeof pushToggles>;

export const pushPlatforms = ['ios', 'android'] as const;
export const pushDevice = z.object({
  platform: z.enum(pushPlatforms),
  token: z.string().regex(/^[!-~]{1,1000}$/),
});
export type PushDevice = z.infer<typeof pushDevice>;

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first. The messages of a conversation share one',
    access: 'user',
    query: pageQuery,
    response: page(notification),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread, counted up to 1,000',
    access: 'user',
    response: z.object({ count: z.number() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the notifications about one record as read, or all of them',
    access: 'user',
    body: z.object({ refId: id.optional() }),
    response: done,
  },
  readPushToggles: {
    method: 'GET',
    path: '/push/toggles',
    summary: 'Which types of notification are also pushed. The list always gets them all',
    access: 'user',
    response: pushToggles,
  },
  changePushToggles: {
    method: 'PATCH',
    path: '/push/toggles',
    summary: 'Turn the pushes of some types on or off',
    access: 'user',
    body: z.partialRecord(z.enum(notificationTypes), z.boolean()),
    response: pushToggles,
  },
  registerPushDevice: {
    method: 'PUT',
    path: '/push/device',
    summary: 'Push to this device for as long as this session lasts',
    access: 'user',
    body: pushDevice,
    response: done,
  },
});
