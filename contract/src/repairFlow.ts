import type { Flow } from './flow';
import type { StoreStatus } from './stores';
import { text } from './texts';

export const repairStatuses = [
  'submitted',
  'quoted',
  'accepted',
  'declined',
  'cancelled',
  'in_progress',
  'ready',
  'completed',
] as const;
export type RepairStatus = (typeof repairStatuses)[number];

export const repairParties = ['requester', 'store'] as const;
export type RepairParty = (typeof repairParties)[number];
export const repairRoles = [...repairParties, 'system', 'admin'] as const;
export type RepairRole = (typeof repairRoles)[number];

export const repairMoves = [
  'submit',
  'quote',
  'accept',
  'decline',
  'cancel',
  'start',
  'ready',
  'complete',
] as const;
export type RepairMove = (typeof repairMoves)[number];

/** What the rules need to know of a repair. */
export interface RepairFacts {
  status: RepairStatus;
  store: { status: StoreStatus };
}

export const repairFlow: Flow<RepairStatus, RepairMove, RepairRole, RepairFacts> = {
  // prettier-ignore
  steps: [
    { from: 'submitted',   move: 'quote',    by: ['store'],                        to: 'quoted' },
    { from: 'submitted',   move: 'decline',  by: ['store', 'system'],              to: 'declined' },
    { from: 'submitted',   move: 'cancel',   by: ['requester', 'system', 'admin'], to: 'cancelled' },
    { from: 'quoted',      move: 'accept',   by: ['requester'],                    to: 'accepted' },
    { from: 'quoted',      move: 'decline',  by: ['requester'],                    to: 'declined' },
    { from: 'quoted',      move: 'cancel',   by: ['requester', 'system', 'admin'], to: 'cancelled' },
    { from: 'accepted',    move: 'start',    by: ['store'],                        to: 'in_progress' },
    { from: 'accepted',    move: 'cancel',   by: ['requester', 'system', 'admin'], to: 'cancelled' },
    { from: 'in_progress', move: 'ready',    by: ['store'],                        to: 'ready' },
    { from: 'ready',       move: 'complete', by: ['store'],                        to: 'completed' },
    // The store has the device by now. Only an admin can close this, if the store goes silent.
    { from: 'in_progress', move: 'cancel',   by: ['admin'],                        to: 'cancelled' },
    { from: 'ready',       move: 'cancel',   by: ['admin'],                        to: 'cancelled' },
  ],

  obstacle(repair, move) {
    const strikesDeal = move === 'quote' || move === 'accept';
    return strikesDeal && repair.store.status !== 'verified'
      ? text('repairs.storeSuspended')
      : undefined;
  },
};

/** The statuses from which a repair can still move. */
export const openRepairStatuses: readonly RepairStatus[] = repairStatuses.filter((status) =>
  repairFlow.steps.some(({ from }) => from === status),
);

/** While the store has the device, neither party can delete their account. */
export const deviceAtShopStatuses: readonly RepairStatus[] = ['in_progress', 'ready'];
