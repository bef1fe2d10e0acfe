import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect, type ReactNode } from 'react';
import { useMarkSeen } from '../notifications/useMarkSeen';
import { Screen } from '../ui/Screen';
import { Awaiting } from '../ui/States';

interface Props<Deal> {
  query: UseQueryResult<Deal>;
  skeleton: ReactNode;
  /** For the top bar, which stays in view. */
  titleOf: (deal: Deal) => string;
  /** What the reader is most likely to do next, which stays under their thumb. */
  footerOf: (deal: Deal) => ReactNode;
  children: (deal: Deal) => ReactNode;
}

/** The frame of an offer, a repair or an order. After a move, it shows what comes next. */
export function DealScreen<Deal extends { id: string; status: string; stage?: string }>({
  query,
  skeleton,
  titleOf,
  footerOf,
  children,
}: Props<Deal>): ReactNode {
  const navigation = useNavigation();
  const deal = query.data;
  useMarkSeen(deal?.id);
  const headerTitle = deal && titleOf(deal);
  useLayoutEffect(() => navigation.setOptions({ headerTitle }), [navigation, headerTitle]);

  return (
    <Screen
      key={deal?.id}
      width="grid"
      phase={deal && [deal.status, deal.stage].join()}
      footer={deal && footerOf(deal)}
    >
      {deal ? children(deal) : <Awaiting query={query} skeleton={skeleton} />}
    </Screen>
  );
}
