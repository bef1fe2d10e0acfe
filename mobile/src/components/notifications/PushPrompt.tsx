import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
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
    <Stack gap="md" style={styles.well}>
      <AppText size="small">
        {t(isDenied ? 'notifications.push.denied' : 'notifications.push.invite')}
      </AppText>
      <Button
        kind="ink"
        label={t(isDenied ? 'photos.openSettings' : 'notifications.push.turnOn')}
        onPress={() => void (isDenied ? openSettings() : askPushPermission())}
      />
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  well: {
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));
