import type { CartGroup } from '@marketplace/contract/cart';
import { memo, type ReactNode } from 'react';
import { FactsBox } from '../ui/FactsBox';
import { CartRow } from './CartRow';
import { Subtotals } from './Totals';

export const StoreGroup = memo(function StoreGroup({ group }: { group: CartGroup }): ReactNode {
  const hasTotals = group.totalCents > 0;
  return (
    <FactsBox title={group.store.name}>
      {group.lines.map((line) => (
        <CartRow
          key={line.productId}
          line={line}
          isLast={!hasTotals && line === group.lines.at(-1)}
        />
      ))}
      {hasTotals && <Subtotals totals={group} />}
    </FactsBox>
  );
});
