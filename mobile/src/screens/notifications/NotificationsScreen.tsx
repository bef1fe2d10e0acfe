import type { Notification } from '@marketplace/contract/notifications';
import type { ReactElement, ReactNode } from 'react';
import { useMarkAllRead, useNotifications, useUnreadNotifications } from '../../api/notifications';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PushPrompt } from '../../components/notifications/PushPrompt';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Stack } from '../../components/ui/Stack';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';

const renderNotification = ({ item }: { item: Notification }): ReactElement => (
  <NotificationRow notification={item} />
);

export default function NotificationsScreen(): ReactNode {
  const { t } = useLocale();
  const isOnline = useOnline();
  const query = useNotifications();
  const unread = useUnreadNotifications();
  const markAll = useMarkAllRead();
  return (
    <Screen scrolls={false}>
      <PagedList
        query={query}
        renderItem={renderNotification}
        skeleton={<RowsSkeleton leading={44} />}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.none'),
          hint: t('notifications.noneHint'),
        }}
        header={
          <Stack gap="sm">
            <PushPrompt />
            {query.data && unread > 0 && (
              <Button
                kind="outline"
                icon="checkmark-done"
                label={t('notifications.markAll')}
                busy={markAll.isPending}
                disabled={!isOnline}
                onPress={() => markAll.mutate({ body: {} })}
              />
            )}
          </Stack>
        }
      />
    </Screen>
  );
}
