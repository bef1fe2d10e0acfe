import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { EmptyState } from '../ui/States';

export function NoStore(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('myStore.none')}
      hint={t('myStore.noneHint')}
      action={{ label: t('myStore.create'), onPress: () => navigate('StoreDetails') }}
    />
  );
}
