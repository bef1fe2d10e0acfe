import { exceedsStock, linesOf } from '@marketplace/contract/cart';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useShoppingCart } from '../../api/cart';
import { StoreGroup } from '../../components/cart/StoreGroup';
import { useBrowseAction } from '../../components/search/useBrowseAction';
import { Button } from '../../components/ui/Button';
import { Fact } from '../../components/ui/FactsBox';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Awaiting, DisabledReason, EmptyState, OfflineReason } from '../../components/ui/States';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { useRefetchOnFocus } from '../../lib/useRefetchOnFocus';

export default function CartScreen(): ReactNode {
  const { t, euros } = useLocale();
  const navigation = useNavigation();
  const browse = useBrowseAction();
  const isOnline = useOnline();
  const query = useShoppingCart();
  useRefetchOnFocus(query);
  const cart = query.data;

  if (!cart?.groups.length) {
    return (
      <Screen>
        {cart ? (
          <EmptyState icon="cart-outline" title={t('cart.empty')} action={browse} />
        ) : (
          <Awaiting query={query} skeleton={<RowsSkeleton />} />
        )}
      </Screen>
    );
  }

  const hasTooMany = linesOf(cart).some(exceedsStock);
  return (
    <Screen
      footer={
        <>
          <Fact bold label={t('cart.total')} value={euros(cart.totalCents)} />
          <Button
            label={t('checkout.begin')}
            disabled={!isOnline || cart.totalCents === 0 || hasTooMany}
            onPress={() => navigation.navigate('Checkout')}
          />
          {isOnline && hasTooMany && <DisabledReason>{t('cart.lowerFirst')}</DisabledReason>}
          <OfflineReason />
        </>
      }
    >
      {cart.groups.map((group) => (
        <StoreGroup key={group.store.id} group={group} />
      ))}
    </Screen>
  );
}
