import type { OrderMove } from '@marketplace/contract/orderFlow';
import { orderRoutes, shipmentForm, type Order } from '@marketplace/contract/orders';
import type { ReactNode } from 'react';
import { useMove } from '../../api/moves';
import { useLocale } from '../../lib/i18n';
import { MoveButtons } from '../deals/MoveButtons';
import { MoveSheet } from '../deals/MoveSheet';
import { SubmitButton } from '../ui/FormScreen';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { bind, useSchemaForm } from '../ui/useSchemaForm';
import { otherPartyOf } from './standing';

function ShipSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const ship = useMove('order', orderRoutes.shipOrder);
  const { form, submission } = useSchemaForm({
    schema: shipmentForm,
    defaultValues: { trackingNumber: '' },
    onSubmit: (body) => ship.mutateAsync({ params: { id }, body }).then(onClose),
  });
  return (
    <Sheet title={t('orders.ship')} onClose={onClose}>
      <form.Field name="trackingNumber">
        {(field) => (
          <TextField
            label={t('orders.trackingNumber')}
            kind="code"
            onSubmitEditing={submission.submit}
            {...bind(field)}
          />
        )}
      </form.Field>
      <SubmitButton submission={submission} label={t('orders.ship')} />
    </Sheet>
  );
}

export function OrderButtons({
  order,
  allowed,
}: {
  order: Order;
  allowed: OrderMove[];
}): ReactNode {
  const { t } = useLocale();
  const deliver = useMove('order', orderRoutes.deliverOrder);
  const cancel = useMove('order', orderRoutes.cancelOrder);
  const params = { id: order.id };
  const words = { total: order.totalCents, name: otherPartyOf(order) };
  return (
    <MoveButtons
      allowed={allowed}
      choices={[
        {
          move: 'ship',
          kind: 'primary',
          label: t('orders.ship'),
          sheet: (onClose) => <ShipSheet id={order.id} onClose={onClose} />,
        },
        {
          move: 'deliver',
          kind: 'primary',
          label: t('orders.deliver.label'),
          sheet: (onClose) => (
            <MoveSheet
              title={t('orders.deliver.question')}
              message={t('orders.deliver.message', words)}
              confirmLabel={t('orders.deliver.label')}
              reader={words.name}
              onConfirm={(body) => deliver.mutateAsync({ params, body })}
              onClose={onClose}
            />
          ),
        },
        {
          move: 'cancel',
          label: t('orders.cancel.label'),
          sheet: (onClose) => (
            <MoveSheet
              destructive
              title={t('orders.cancel.question')}
              message={t(order.paidAt ? 'orders.cancel.paid' : 'orders.cancel.unpaid', words)}
              confirmLabel={t(
                order.paidAt ? 'orders.cancel.andRefund' : 'orders.cancel.label',
                words,
              )}
              reader={words.name}
              onConfirm={(body) => cancel.mutateAsync({ params, body })}
              onClose={onClose}
            />
          ),
        },
      ]}
    />
  );
}
