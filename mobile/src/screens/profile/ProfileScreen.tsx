import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { signOut } from '../../api/signOut';
import { useOfferCounts } from '../../api/offers';
import { ProfileHead } from '../../components/profile/ProfileHead';
import { ProfileLink, ProfileLinks } from '../../components/profile/ProfileLinks';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../lib/i18n';

export default function ProfileScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const account = useAccount();
  const sent = useOfferCounts('sender');
  const received = useOfferCounts('store');
  return (
    <Screen>
      <ProfileHead account={account} />
      <ProfileLinks>
        <ProfileLink
          icon="cube-outline"
          label={t('orders.title')}
          onPress={() => navigate('Orders')}
        />
        <ProfileLink
          icon="pricetag-outline"
          label={t('offers.tab')}
          count={sent?.waiting}
          onPress={() => navigate('MyOffers')}
        />
        <ProfileLink
          icon="construct-outline"
          label={t('repairs.list')}
          onPress={() => navigate('MyRepairs')}
        />
        <ProfileLink
          icon="storefront-outline"
          label={t('profile.myStore')}
          count={received?.needs_reply}
          onPress={() => navigate('MyStore')}
        />
        <ProfileLink
          icon="wallet-outline"
          label={t('wallet.title')}
          onPress={() => navigate('Wallet')}
        />
        <ProfileLink
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
        <ProfileLink
          icon="help-buoy-outline"
          label={t('support.title')}
          onPress={() => navigate('Support')}
        />
        <ProfileLink
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => void signOut()}
        />
      </ProfileLinks>
    </Screen>
  );
}
