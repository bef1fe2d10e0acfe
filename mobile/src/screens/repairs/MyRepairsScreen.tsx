import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RepairList } from '../../components/repairs/RepairList';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../lib/i18n';

export default function MyRepairsScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Screen
      scrolls={false}
      footer={<Button label={t('repairs.request')} onPress={() => navigate('NewRepair')} />}
    >
      <RepairList role="requester" />
    </Screen>
  );
}
