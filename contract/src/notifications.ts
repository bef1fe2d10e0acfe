export const notificationTypes = ['order', 'message', 'offer', 'repair', 'update'] as const;
export type NotificationType = (typeof notificationTypes)[number];
