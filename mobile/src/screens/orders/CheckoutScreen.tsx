import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAddresses } from '../../api/addresses';
import { useShoppingCart } from '../../api/cart';
import { usePaymentMethods } from '../../api/orders';
import { CheckoutForm } from '../../components/orders/CheckoutForm';
import { Screen } from '../../components/ui/Screen';
import { BoxesSkeleton } from '../../components/ui/Skeleton';
import { Awaiting, EmptyState } from '../../components/ui/States';
import { useLocale } from '../../lib/i18n';

export default function CheckoutScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const cart = useShoppingCart();
  const methods = usePaymentMethods();
  // The form needs them next, so they are read beside the others.
  useAddresses();

  if (!cart.data || !methods.data) {
    return (
      <Screen>
        <Awaiting query={cart.data ? methods : cart} skeleton={<BoxesSkeleton />} />
      </Screen>
    );
  }
  if (cart.data.groups.length > 0) return <CheckoutForm cart={cart.data} methods={methods.data} />;
  // Also where a checkout ends whose answer was lost.
  return (
    <Screen>
      <EmptyState
        icon="cart-outline"
        title={t('cart.empty')}
        hint={t('checkout.seeOrders')}
        action={{ label: t('orders.title'), onPress: () => navigate('Orders') }}
      />
    </Screen>
  );
}
