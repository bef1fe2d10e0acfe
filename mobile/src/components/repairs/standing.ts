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
  const isNew = status === 'submitted' && role === 'store';
  return {
    label: t(isNew ? 'deals.received' : `repairs.status.${status}`),
    tone: isMyTurn ? 'attention' : (tones[status] ?? 'neutral'),
  };
}

export function otherPartyOf({ role, store, requesterName }: RepairSummary): string {
  return role === 'requester' ? store.name : requesterName;
}

/** Whose turn it is, and what happens next. */
export function sentenceOf(repair: RepairSummary, { t }: Locale): string {
  const { status, role, serviceType, store } = repair;
  const words = { name: otherPartyOf(repair), price: repair.quoteCents ?? 0 };
  if (status === 'declined' || status === 'cancelled' || status === 'completed') {
    return t(`repairs.closed.${status}`);
  }
  if (status === 'accepted') return t(`repairs.handover.${role}.${serviceType}`, words);
  const isHeldUp = (status === 'submitted' || status === 'quoted') && store.status !== 'verified';
  return t(isHeldUp ? 'repairs.storeSuspended' : `repairs.turn.${role}.${status}`, words);
}
