import {
  notificationRoutes,
  type Notification,
  type PushToggles,
} from '@marketplace/contract/notifications';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocale } from '../lib/i18n';
import { showToast } from '../lib/toasts';
import { queryClient, refresh } from './cache';
import { call } from './client';
import { usePaged, useWrite, type Paged, type Write } from './hooks';

const notificationsKey = 'notifications';
const togglesKey = ['pushToggles'];

export function refreshNotifications(): void {
  void refresh({ queryKey: [notificationsKey] });
}

export function useNotifications(): Paged<Notification> {
  const { language } = useLocale();
  return usePaged([notificationsKey, language], (cursor, signal) =>
    call(notificationRoutes.listNotifications, { query: { cursor }, signal }),
  );
}

export function useUnreadNotifications(): number {
  const { data } = useQuery({
    queryKey: [notificationsKey, 'unread'],
    queryFn: ({ signal }) => call(notificationRoutes.countUnreadNotifications, { signal }),
  });
  return data?.count ?? 0;
}

/** Offline they stay unread, which is no reason to keep the record's screen from opening. */
export function markNotificationsRead(refId: string): void {
  call(notificationRoutes.markNotificationsRead, { body: { refId } }).then(
    refreshNotifications,
    () => undefined,
  );
}

export function useMarkAllRead(): Write<typeof notificationRoutes.markNotificationsRead> {
  return useWrite(notificationRoutes.markNotificationsRead, {
    onSuccess: refreshNotifications,
    onError: ({ message }) => showToast(message, 'failure'),
  });
}

export function usePushToggles(): UseQueryResult<PushToggles> {
  return useQuery({
    queryKey: togglesKey,
    queryFn: ({ signal }) => call(notificationRoutes.readPushToggles, { signal }),
  });
}

/** The switch moves at once, and moves back if the server did not take it. */
export function useChangePushToggles(): Write<typeof notificationRoutes.changePushToggles> {
  const show = (changes: Partial<PushToggles>): void =>
    void queryClient.setQueryData<PushToggles>(togglesKey, (all) => all && { ...all, ...changes });
  return useWrite(notificationRoutes.changePushToggles, {
    // One at a time, so that the last tap is the one that counts.
    scope: { id: 'pushToggles' },
    async onMutate({ body }) {
      await queryClient.cancelQueries({ queryKey: togglesKey });
      show(body);
    },
    onError({ message }, { body }) {
      show(Object.fromEntries(Object.entries(body).map(([type, on]) => [type, !on])));
      showToast(message, 'failure');
    },
  });
}
