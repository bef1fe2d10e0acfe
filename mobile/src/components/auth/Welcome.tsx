import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';

export function Welcome(): ReactNode {
  const { t } = useLocale();
  return (
    <Stack gap="sm" style={styles.welcome}>
      <AppText size="display" bold>
        {t('app.name')}
      </AppText>
      <AppText color="muted">{t('auth.pitch')}</AppText>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({ welcome: { paddingVertical: theme.space.lg } }));
