import type { Notification, NotificationType } from '@marketplace/contract/notifications';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { markNotificationsRead } from '../../api/notifications';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useOpenRecord } from './useOpenRecord';

const icons: Record<NotificationType, IconName> = {
  order: 'cube-outline',
  message: 'chatbubble-outline',
  offer: 'pricetag-outline',
  repair: 'construct-outline',
  update: 'information-circle-outline',
};

export const NotificationRow = memo(function NotificationRow({
  notification: { type, refKind, refId, text, read, createdAt },
}: {
  notification: Notification;
}): ReactNode {
  const { t, age } = useLocale();
  const openRecord = useOpenRecord();

  function open(): void {
    if (!read) markNotificationsRead(refId);
    openRecord({ kind: refKind, id: refId });
  }

  // The words are never cut short: an update has no screen that shows the rest.
  return (
    <ListRow
      title={<AppText bold={!read}>{text}</AppText>}
      subtitle={age(createdAt)}
      leading={
        <View style={styles.disc(read)}>
          <Icon
            name={icons[type]}
            size={22}
            color={read ? 'muted' : 'onAccent'}
            label={read ? undefined : t('notifications.unreadMark')}
          />
        </View>
      }
      onPress={open}
    />
  );
});

const styles = StyleSheet.create((theme) => ({
  disc: (read: boolean) => ({
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: read ? theme.colors.surface : theme.colors.accent,
  }),
}));
