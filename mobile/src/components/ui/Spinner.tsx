import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import type { Color } from '../../styles/themes';

export function Spinner({ color = 'muted' }: { color?: Color }): ReactNode {
  const { t } = useLocale();
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label={t('app.loading')} color={theme.colors[color]} />;
}
