import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnreadNotifications } from '../../api/notifications';
import { useLocale } from '../../lib/i18n';
import { CornerCount, countLabel } from '../ui/Badge';
import { IconButton } from '../ui/Button';

export function Bell(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const unread = useUnreadNotifications();
  const number = countLabel(unread);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? t('notifications.withUnread', { number }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <CornerCount count={unread} />
    </View>
  );
}
