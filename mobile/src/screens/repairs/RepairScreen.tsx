import { repairFlow } from '@marketplace/contract/repairFlow';
import { deviceName, type Repair } from '@marketplace/contract/repairs';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRepair } from '../../api/repairs';
import { DealSkeleton } from '../../components/deals/DealLayout';
import { DealScreen } from '../../components/deals/DealScreen';
import { allowedMoves } from '../../components/deals/MoveButtons';
import { RepairDetail } from '../../components/repairs/RepairDetail';
import { RepairMoves } from '../../components/repairs/RepairMoves';

function footerOf(repair: Repair): ReactNode {
  const allowed = allowedMoves(repairFlow, repair);
  return (
    allowed.length > 0 && <RepairMoves key={repair.status} repair={repair} allowed={allowed} />
  );
}

export default function RepairScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <DealScreen
      query={useRepair(route.params.id)}
      skeleton={<DealSkeleton />}
      titleOf={deviceName}
      footerOf={footerOf}
    >
      {(repair) => <RepairDetail repair={repair} />}
    </DealScreen>
  );
}
