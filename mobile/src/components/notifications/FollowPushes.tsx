import { useEffect, type ReactNode } from 'react';
import { markNotificationsRead, refreshNotifications } from '../../api/notifications';
import { pushGateway } from '../../api/push';
import { useOpenRecord } from './useOpenRecord';

/** Opens the screen of a push that is tapped, the one that launched the app included. */
export function FollowPushes({ children }: { children: ReactNode }): ReactNode {
  const openRecord = useOpenRecord();
  useEffect(
    () =>
      pushGateway.onReceive(({ target: { refKind, refId }, tapped }) => {
        if (!tapped) return refreshNotifications();
        markNotificationsRead(refId);
        openRecord({ kind: refKind, id: refId });
      }),
    [openRecord],
  );
  return children;
}
