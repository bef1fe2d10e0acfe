import { focusManager, onlineManager } from '@tanstack/react-query';
import { forgetPdfs } from '../lib/handOverPdf';
import { deviceLanguage, setLanguage } from '../lib/i18n';
import { onComeback, onForeground, online, watchOnline } from '../lib/online';
import { runOutbox } from '../lib/outbox';
import { forgetPrivateImages } from '../lib/privateImages';
import { duringEachSession } from '../lib/session';
import { keepSocketOpen, onFrame, socketConnected } from '../lib/socket';
import { followAccountLanguage } from './account';
import { refresh, refreshRecord } from './cache';
import { placeMessage, refreshConversation } from './chat';
import { refreshNotifications } from './notifications';
import { keepPushRegistered } from './push';
import { finishSignOuts } from './signOut';
import { keepCacheStored } from './storedCache';

/** Keeps what the screens show in step with the server, for whoever is signed in. Call it once. */
export function startSync(): void {
  watchOnline();
  onlineManager.setEventListener((setOnline) => online.subscribe(setOnline));
  focusManager.setEventListener((onFocus) => onForeground(() => onFocus()));
  finishSignOuts();
  onComeback(finishSignOuts);

  onFrame('record.changed', refreshRecord);
  onFrame('notification.new', refreshNotifications);
  onFrame('notification.read', refreshNotifications);
  onFrame('conversation.read', ({ conversationId }) => refreshConversation(conversationId));
  onFrame('message.new', ({ message }) => {
    placeMessage(message);
    refreshConversation(message.conversationId);
  });
  // Whatever happened while there was no socket was missed.
  socketConnected.subscribe((connected) => connected && void refresh());

  duringEachSession(({ token, user }) => {
    const wipeCache = keepCacheStored(user.id);
    const closeSocket = keepSocketOpen(token);
    const stopFollowingLanguage = followAccountLanguage(user);
    const stopOutbox = runOutbox(user.id, placeMessage);
    const stopPushes = keepPushRegistered();
    return () => {
      stopPushes();
      stopOutbox();
      stopFollowingLanguage();
      closeSocket();
      wipeCache();
      void forgetPrivateImages();
      forgetPdfs();
      setLanguage(deviceLanguage());
    };
  });
}
