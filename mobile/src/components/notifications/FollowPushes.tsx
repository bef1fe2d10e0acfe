import { useEffect, type ReactNode } from 'react';
import { markNotificationRead, refreshNotifications } from '../../api/notifications';
import { pushGateway } from '../../api/push';
import { useOpenRecord } from './useOpenRecord';

/** Opens the screen of a push that is tapped, the one that launched the app included. */
export function FollowPushes({ children }: { children: ReactNode }): ReactNode {
  const openRecord = useOpenRecord();
  useEffect(
    () =>
      pushGateway.onReceive(({ target: { id, refKind, refId }, tapped }) => {
        if (!tapped) return refreshNotifications();
        markNotificationRead(id);
        openRecord({ kind: refKind, id: refId });
      }),
    [openRecord],
  );
  return children;
}
