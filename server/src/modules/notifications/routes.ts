import type { notificationRoutes } from '@marketplace/contract/notifications';
import type { Handlers } from '../../core/handlers';
import { countUnread, listNotifications, markNotificationsRead } from './list';
import { changeToggles, readToggles, registerDevice } from './push';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: ({ caller, language, query }, context) =>
    listNotifications(context, caller.userId, language, query.cursor),

  countUnreadNotifications: ({ caller }, context) => countUnread(context, caller.userId),

  markNotificationsRead: ({ caller, body, commit }) =>
    commit(async (tx) => {
      await markNotificationsRead(tx, caller.userId, body.refId);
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
