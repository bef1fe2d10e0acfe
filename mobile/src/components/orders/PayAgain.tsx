import {
  checkoutForm,
  type OpenPayment,
  type Order,
  type PaymentMethod,
} from '@marketplace/contract/orders';
import { useState, type ReactNode } from 'react';
import { usePayAgain, usePaymentMethods } from '../../api/orders';
import { ApiError } from '../../lib/apiError';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { visitPaymentPage } from '../../lib/paymentPage';
import { clientKind } from '../../lib/providerPage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { OfflineReason } from '../ui/States';
import { bind, useSchemaForm } from '../ui/useSchemaForm';
import { MethodChoice } from './MethodChoice';

interface Props {
  order: Order;
  payment: OpenPayment;
}

const methodForm = checkoutForm.pick({ paymentMethod: true });

function PaySheet({ order, payment, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const offered = usePaymentMethods().data;
  // A payment that is under way cannot be stopped, so only its own page can be opened.
  const methods = (payment.state !== 'processing' && offered) || [order.paymentMethod];
  const payAgain = usePayAgain();
  const { form, submission } = useSchemaForm({
    schema: methodForm,
    defaultValues: { paymentMethod: order.paymentMethod as PaymentMethod | '' },
    async onSubmit(chosen) {
      const body = { ...chosen, returnTo: clientKind };
      const { orders, paymentUrl } = await payAgain.mutateAsync({ params: { id: order.id }, body });
      if (!paymentUrl && orders.some((one) => one.payment))
        throw ApiError.of('checkout.providerDown');
      onClose();
      if (paymentUrl) await visitPaymentPage(paymentUrl);
    },
  });
  return (
    <Sheet title={t('orders.payAgain')} onClose={onClose}>
      <form.Field name="paymentMethod">
        {(field) => (
          <MethodChoice methods={methods} totalCents={payment.dueCents} {...bind(field)} />
        )}
      </form.Field>
      <SubmitButton
        submission={submission}
        label={t('checkout.pay', { total: payment.dueCents })}
      />
      {payment.dueCents > order.totalCents && (
        <AppText size="small" color="muted" centered>
          {t('orders.paysSiblings')}
        </AppText>
      )}
    </Sheet>
  );
}

export function PayAgain(props: Props): ReactNode {
  const { t } = useLocale();
  const [asking, setAsking] = useState(false);
  const { state } = props.payment;
  return (
    <>
      <Button
        kind={state === 'processing' ? 'outline' : 'primary'}
        label={t(state === 'failed' ? 'orders.payAgain' : 'orders.resumePayment')}
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
      />
      <OfflineReason />
      {asking && <PaySheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
