import type { RepairMove } from '@marketplace/contract/repairFlow';
import { repairRoutes, type Repair } from '@marketplace/contract/repairs';
import type { ReactNode } from 'react';
import { useMove } from '../../api/moves';
import { useLocale } from '../../lib/i18n';
import { MoveButtons, type MoveChoice } from '../deals/MoveButtons';
import { MoveSheet } from '../deals/MoveSheet';
import { QuoteSheet } from './QuoteSheet';
import { otherPartyOf } from './standing';

const onward = ['accept', 'start', 'ready', 'complete'] as const;
const ending = ['decline', 'cancel'] as const;
type PlainMove = (typeof onward | typeof ending)[number];

interface SheetProps {
  repair: Repair;
  move: PlainMove;
  label: string;
  onClose: () => void;
}

function RepairMoveSheet({ repair, move, label, onClose }: SheetProps): ReactNode {
  const { t } = useLocale();
  const write = useMove('repair', repairRoutes[`${move}Repair`]);
  const words = { name: otherPartyOf(repair), price: repair.quoteCents ?? 0 };
  return (
    <MoveSheet
      title={t(`repairs.moves.${move}.question`, words)}
      message={t(`repairs.moves.${move}.message`, words)}
      reader={words.name}
      confirmLabel={label}
      destructive={ending.some((one) => one === move)}
      onConfirm={(body) => write.mutateAsync({ params: { id: repair.id }, body })}
      onClose={onClose}
    />
  );
}

export function RepairMoves({
  repair,
  allowed,
}: {
  repair: Repair;
  allowed: RepairMove[];
}): ReactNode {
  const { t } = useLocale();

  function choice(move: PlainMove): MoveChoice<RepairMove> {
    const label = t(`repairs.moves.${move}.label`, { price: repair.quoteCents ?? 0 });
    return {
      move,
      label,
      sheet: (onClose) => <RepairMoveSheet {...{ repair, move, label, onClose }} />,
    };
  }

  return (
    <MoveButtons
      allowed={allowed}
      choices={[
        {
          move: 'quote',
          label: t('repairs.quote.open'),
          kind: 'primary',
          sheet: (onClose) => <QuoteSheet repair={repair} onClose={onClose} />,
        },
        ...onward.map((move) => ({ ...choice(move), kind: 'primary' as const })),
        ...ending.map(choice),
      ]}
    />
  );
}
