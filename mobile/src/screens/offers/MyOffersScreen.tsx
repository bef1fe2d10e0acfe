import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OfferList } from '../../components/offers/OfferList';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../lib/i18n';

export default function MyOffersScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <Screen scrolls={false}>
      <OfferList
        role="sender"
        empty={{
          icon: 'pricetag-outline',
          title: t('offers.empty'),
          hint: t('offers.emptyHint'),
          action: {
            label: t('offers.sellSomething'),
            onPress: () => navigate('Tabs', { screen: 'Sell' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
