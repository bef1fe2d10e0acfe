import type { CartTotals } from '@marketplace/contract/cart';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { Fact } from '../ui/FactsBox';

/** What a store's goods and their shipping cost. */
export function Subtotals({ totals }: { totals: CartTotals }): ReactNode {
  const { t, euros } = useLocale();
  const { subtotalCents, shippingCents } = totals;
  return (
    <>
      <Fact label={t('cart.subtotal')} value={euros(subtotalCents)} />
      <ShippingFact cents={shippingCents} />
    </>
  );
}

export function ShippingFact({ cents }: { cents: number }): ReactNode {
  const { t, euros } = useLocale();
  return <Fact label={t('cart.shipping')} value={cents === 0 ? t('cart.free') : euros(cents)} />;
}

export function Totals({ totals }: { totals: CartTotals }): ReactNode {
  const { t, euros } = useLocale();
  return (
    <>
      <Subtotals totals={totals} />
      <Fact bold label={t('cart.total')} value={euros(totals.totalCents)} />
    </>
  );
}
