import type { notificationRoutes } from '@marketplace/contract/notifications';
import { and, eq, lte } from 'drizzle-orm';
import type { Handlers } from '../../core/handlers';
import { found } from '../../core/refusal';
import { notifications } from '../../db/schema/notifications';
import { countUnread, listNotifications, markNotificationsRead } from './list';
import { changeToggles, readToggles, registerDevice } from './push';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: ({ caller, language, query }, context) =>
    listNotifications(context, caller.userId, language, query.cursor),

  countUnreadNotifications: ({ caller }, context) => countUnread(context, caller.userId),

  markNotificationRead: ({ caller: { userId }, params, commit }) =>
    commit(async (tx) => {
      const [own] = await tx.db
        .select()
        .from(notifications)
        .where(and(eq(notifications.id, params.id), eq(notifications.userId, userId)));
      const { refId, createdAt } = found(own);
      const outdated = and(eq(notifications.refId, refId), lte(notifications.createdAt, createdAt));
      await markNotificationsRead(tx, userId, outdated);
      return { ok: true };
    }),

  markAllNotificationsRead: ({ caller, commit }) =>
    commit(async (tx) => {
      await markNotificationsRead(tx, caller.userId);
      return { ok: true };
    }),

  readPushToggles: ({ caller }, context) => readToggles(context, caller.userId),

  changePushToggles: ({ caller, body, commit }) =>
    commit(async (tx) => {
      await changeToggles(tx, caller.userId, body);
      return readToggles(tx, caller.userId);
    }),

  registerPushDevice: ({ caller, body, commit }) =>
    commit(async (tx) => {
      await registerDevice(tx, caller.sessionId, body);
      return { ok: true };
    }),
};
