import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../lib/i18n';
import type { EmptyStateProps } from '../ui/States';

/** The way from an empty screen to all products. */
export function useBrowseAction(): EmptyStateProps['action'] {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return { label: t('search.browse'), onPress: () => navigate('Search', {}) };
}
