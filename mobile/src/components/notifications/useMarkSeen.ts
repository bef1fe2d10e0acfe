import { useEffect } from 'react';
import { markNotificationsRead, useUnreadNotifications } from '../../api/notifications';
import { useIsWatched } from './useIsWatched';

/** Whoever is looking at a record need not clear its notifications too. Give the id once it shows. */
export function useMarkSeen(recordId: string | undefined): void {
  const isWatched = useIsWatched();
  const unread = useUnreadNotifications();
  useEffect(() => {
    if (recordId && isWatched && unread > 0) markNotificationsRead(recordId);
  }, [recordId, isWatched, unread]);
}
