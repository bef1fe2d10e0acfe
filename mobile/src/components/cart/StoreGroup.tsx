import type { CartGroup } from '@marketplace/contract/cart';
import { memo, type ReactNode } from 'react';
import { FactsBox } from '../ui/FactsBox';
import { CartRow } from './CartRow';
import { Subtotals } from './Totals';

export const StoreGroup = memo(function StoreGroup({ group }: { group: CartGroup }): ReactNode {
  return (
    <FactsBox title={group.store.name}>
      {group.lines.map((line) => (
        <CartRow key={line.productId} line={line} />
      ))}
      {group.totalCents > 0 && <Subtotals totals={group} />}
    </FactsBox>
  );
});
