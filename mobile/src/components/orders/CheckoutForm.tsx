import { exceedsStock, type Cart, type CartLine } from '@marketplace/contract/cart';
import { checkoutForm, type PaymentMethod } from '@marketplace/contract/orders';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCheckOut } from '../../api/orders';
import { haptics } from '../../lib/haptics';
import { useLocale } from '../../lib/i18n';
import { visitPaymentPage } from '../../lib/paymentPage';
import { clientKind } from '../../lib/providerPage';
import { AddressPicker } from '../addresses/AddressPicker';
import { Subtotals, Totals } from '../cart/Totals';
import { FactsBox } from '../ui/FactsBox';
import { FormScreen } from '../ui/FormScreen';
import { bind, useSchemaForm } from '../ui/useSchemaForm';
import { MethodChoice } from './MethodChoice';
import { PricedLine } from './PricedLine';

const choices = checkoutForm.pick({ addressId: true, paymentMethod: true });

export function CheckoutForm({
  cart,
  methods,
}: {
  cart: Cart;
  methods: PaymentMethod[];
}): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const checkOut = useCheckOut();
  const { totalCents: total, groups } = cart;
  const orderCount = groups.filter((group) => group.totalCents > 0).length;

  const { form, submission } = useSchemaForm({
    schema: choices,
    // The wallet is never chosen for someone: it pays at once, with no page to confirm on.
    defaultValues: {
      addressId: '',
      paymentMethod: (methods.includes('card') ? 'card' : '') as PaymentMethod | '',
    },
    async onSubmit(chosen) {
      const body = { ...chosen, expectedTotalCents: total, returnTo: clientKind };
      const { orders, paymentUrl } = await checkOut.mutateAsync({ body });
      navigation.dispatch(StackActions.replace('Order', { id: orders[0]?.id }));
      if (paymentUrl) await visitPaymentPage(paymentUrl);
      else if (orders[0]?.paidAt) haptics.success();
    },
  });

  function problemOf(line: CartLine): string | undefined {
    if (line.unavailable) return t('checkout.leftOut');
    return exceedsStock(line) ? t('checkout.onlyLeft', { stock: line.stock }) : undefined;
  }

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('checkout.pay', { total })}
      footnote={orderCount > 1 ? t('checkout.severalOrders', { orders: orderCount }) : undefined}
    >
      <form.Field name="addressId">
        {(field) => <AddressPicker label={t('orders.shipTo')} {...bind(field)} />}
      </form.Field>
      <form.Field name="paymentMethod">
        {(field) => <MethodChoice methods={methods} totalCents={total} {...bind(field)} />}
      </form.Field>
      {groups.map((group) => (
        <FactsBox key={group.store.id} title={group.store.name}>
          {group.lines.map((line) => (
            <PricedLine
              key={line.productId}
              title={line.title}
              line={line}
              problem={problemOf(line)}
              leftOut={line.unavailable}
            />
          ))}
          {orderCount > 1 && group.totalCents > 0 && <Subtotals totals={group} />}
        </FactsBox>
      ))}
      <FactsBox>
        <Totals totals={cart} />
      </FactsBox>
    </FormScreen>
  );
}
