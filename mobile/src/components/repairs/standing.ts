import { repairFlow, type RepairStatus } from '@marketplace/contract/repairFlow';
import type { RepairSummary } from '@marketplace/contract/repairs';
import type { Locale } from '../../lib/i18n';
import type { Standing } from '../deals/TurnBanner';
import type { Tone } from '../ui/Badge';

const tones: Partial<Record<RepairStatus, Tone>> = {
  ready: 'success',
  completed: 'success',
  declined: 'muted',
  cancelled: 'muted',
};

/** It is the turn of whoever can do more than cancel. */
export function standingOf({ status, role }: RepairSummary, { t }: Locale): Standing {
  const isMyTurn = repairFlow.steps.some(
    ({ from, move, by }) => from === status && move !== 'cancel' && by.includes(role),
  );
  return {
    label: t(`repairs.status.${status}`),
    tone: isMyTurn ? 'attention' : (tones[status] ?? 'neutral'),
  };
}

export function otherPartyOf({ role, store, requesterName }: RepairSummary): string {
  return role === 'requester' ? store.name : requesterName;
}
