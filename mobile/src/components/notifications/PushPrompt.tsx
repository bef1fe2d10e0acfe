import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { askPushPermission, usePushPermission } from '../../api/push';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';

/** Asks for the phone's permission where its use is plain, rather than at launch. */
export function PushPrompt({ evenIfDenied = false }: { evenIfDenied?: boolean }): ReactNode {
  const { t } = useLocale();
  const permission = usePushPermission();
  const isDenied = permission === 'denied';
  if (permission !== 'undecided' && !(isDenied && evenIfDenied)) return null;
  return (
    <Stack gap="sm">
      <AppText size="small" color="muted">
        {t(isDenied ? 'notifications.push.denied' : 'notifications.push.invite')}
      </AppText>
      <Button
        kind="outline"
        icon="notifications-outline"
        label={t(isDenied ? 'photos.openSettings' : 'notifications.push.turnOn')}
        onPress={() => void (isDenied ? openSettings() : askPushPermission())}
      />
    </Stack>
  );
}
