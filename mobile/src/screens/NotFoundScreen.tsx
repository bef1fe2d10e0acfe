import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/ui/Screen';
import { NotFound } from '../components/ui/States';
import { useLocale } from '../lib/i18n';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen>
      <NotFound
        action={{
          label: t('app.notFound.leave'),
          onPress: () => navigation.dispatch(StackActions.popToTop()),
        }}
      />
    </Screen>
  );
}
