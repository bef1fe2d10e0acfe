import { repairFlow } from '@marketplace/contract/repairFlow';
import type { Repair } from '@marketplace/contract/repairs';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRepair } from '../../api/repairs';
import { DealSkeleton } from '../../components/deals/DealLayout';
import { useMarkSeen } from '../../components/notifications/useMarkSeen';
import { RepairDetail } from '../../components/repairs/RepairDetail';
import { RepairMoves } from '../../components/repairs/RepairMoves';
import { Screen } from '../../components/ui/Screen';
import { Awaiting } from '../../components/ui/States';

function hasMoves({ status, role }: Repair): boolean {
  return repairFlow.steps.some(({ from, by }) => from === status && by.includes(role));
}

export default function RepairScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useRepair(route.params.id);
  useMarkSeen(query.data?.id);
  const repair = query.data;
  const moves = repair && hasMoves(repair) && <RepairMoves key={repair.status} repair={repair} />;
  return (
    <Screen key={route.params.id} width="grid" footer={moves}>
      {repair ? (
        <RepairDetail repair={repair} />
      ) : (
        <Awaiting query={query} skeleton={<DealSkeleton />} />
      )}
    </Screen>
  );
}
